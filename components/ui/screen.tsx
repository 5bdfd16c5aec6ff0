import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/lib/navigation";
import { SCREEN_MARGIN } from "@/lib/theme/tokens";
import { IconButton } from "./icon-button";
import { Text } from "./text";

/** Clears the raised button of the tab bar. */
const CONTENT_BOTTOM_PADDING = 36;

type ScreenProps = {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Stays at the bottom, above the home bar; usually the screen's main button. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen. Its content is a `ScrollContent` or a virtualised list. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {header}
      <View className="flex-1">{children}</View>
      {footer && (
        <View className="gap-2 px-5 pt-3" style={{ paddingBottom: Math.max(bottom, 16) }}>
          {footer}
        </View>
      )}
    </View>
  );
}

type HeaderProps = { title?: string; accessory?: ReactNode };

export function TabHeader({ title, accessory }: HeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-x-3 px-5 pt-3 pb-2">
      <Text role="heading" variant="title" className="py-1.5">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

type StackHeaderProps = HeaderProps & {
  /** Replaces the back button. */
  leading?: ReactNode;
};

export function StackHeader({ title, accessory, leading }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-start pt-3 pr-5 pb-2 pl-2">
      {leading ?? <IconButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} />}
      {/* The accessory wraps below a title that it would otherwise break in mid-word. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="min-h-11 max-w-full justify-center">
          {title !== undefined && (
            <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}

/** The `contentContainerStyle` of a screen's scrolling content. */
export function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottom + CONTENT_BOTTOM_PADDING };
}

/** Scrolling content inside the screen margins, with the standard gap between its children. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={[useContentStyle(), { flexGrow: 1, gap: 12 }]}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
