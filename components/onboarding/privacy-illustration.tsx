import { cx } from "class-variance-authority";
import EyeOff from "lucide-react-native/icons/eye-off";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import {
  FloatingCard,
  findSystemCategory,
  IllustrationCanvas,
  IllustrationText,
} from "./illustration-parts";

const BAR_HEIGHTS = [34, 52, 42, 64, 48, 78];

const GUARANTEES = [
  {
    name: "noLogin",
    icon: KeyRound,
    colorKey: "eating_out",
    className: "top-[34px] left-0",
    rotationDegrees: -4,
  },
  {
    name: "noTracking",
    icon: EyeOff,
    colorKey: "groceries",
    className: "top-[186px] right-0",
    rotationDegrees: 3,
  },
  {
    name: "offline",
    icon: WifiOff,
    colorKey: "transport",
    className: "top-[282px] left-0",
    rotationDegrees: -2,
  },
] as const;

export function PrivacyIllustration(): ReactNode {
  const { t } = useTranslation();
  return (
    <IllustrationCanvas>
      <View className="absolute top-2.5 h-[330px] w-[330px] rounded-full bg-primary/10" />
      <View className="h-full w-[184px] items-center rounded-[36px] border-4 border-chart-inactive bg-card pt-2.5 pb-14">
        <View className="h-3.5 w-14 rounded-full bg-chart-inactive" />
        <View className="mt-[72px] h-20 w-20 items-center justify-center rounded-sheet bg-primary">
          <Icon icon={ShieldCheck} size={44} tone="onPrimary" />
        </View>
        <View className="flex-1 flex-row items-end gap-2">
          {BAR_HEIGHTS.map((height, index) => (
            <View
              key={height}
              className={cx("w-4 rounded-md", index === 1 ? "bg-primary" : "bg-chart-inactive")}
              style={{ height }}
            />
          ))}
        </View>
      </View>
      {GUARANTEES.map(({ name, icon, colorKey, ...cardProps }) => (
        <FloatingCard key={name} {...cardProps}>
          <IconTile icon={icon} color={findSystemCategory(colorKey)?.color} size="small" />
          <IllustrationText variant="rowTitle">
            {t(`onboarding.illustration.${name}`)}
          </IllustrationText>
        </FloatingCard>
      ))}
    </IllustrationCanvas>
  );
}
