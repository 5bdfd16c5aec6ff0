import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import ChartPie from "lucide-react-native/icons/chart-pie";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text, type Tone } from "@/components/ui/text";
import { openImport } from "@/lib/navigation";

const ITEM_CLASSES = "h-14 min-w-11 grow items-center justify-end gap-1 pb-1.5 active:opacity-70";

const TAB_ICONS = {
  index: ChartPie,
  transactions: List,
  recurring: Repeat,
  settings: Settings,
} satisfies Record<string, LucideIcon>;

type TabName = keyof typeof TAB_ICONS;

function TabLabel({ name, tone }: { name: TabName | "import"; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  // Five labels share the width, so like the system's tab bars they keep their size.
  return (
    <Text variant="micro" tone={tone} allowFontScaling={false}>
      {t(`common.tabs.${name}`)}
    </Text>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const renderTab = (name: TabName): ReactNode => {
    const isSelected = state.routes[state.index]?.name === name;
    const tone = isSelected ? "accent" : "mutedForeground";
    return (
      <Pressable
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        className={ITEM_CLASSES}
      >
        <Icon icon={TAB_ICONS[name]} size={22} tone={tone} />
        <TabLabel name={name} tone={tone} />
      </Pressable>
    );
  };

  return (
    <View
      className="flex-row border-border border-t bg-card px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      <View role="tablist" className="flex-[2] flex-row">
        {renderTab("index")}
        {renderTab("transactions")}
      </View>
      <Pressable role="button" onPress={openImport} className={`${ITEM_CLASSES} basis-0`}>
        <View className="absolute bottom-6 h-[52px] w-[52px] items-center justify-center rounded-full bg-primary">
          <Icon icon={Plus} size={26} tone="onPrimary" />
        </View>
        <TabLabel name="import" tone="mutedForeground" />
      </Pressable>
      <View role="tablist" className="flex-[2] flex-row">
        {renderTab("recurring")}
        {renderTab("settings")}
      </View>
    </View>
  );
}
