import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Icon } from "./icon";
import { type StatusTone, TINT_CLASSES } from "./status-tone";
import { Text } from "./text";

type BannerProps = {
  icon: LucideIcon;
  tone: StatusTone;
  message: string;
  /** A second, lighter line. */
  detail?: string;
  onPress?: () => void;
};

/** A tinted message about the whole screen. A negative one is announced as an alert. */
export function Banner({ icon, tone, message, detail, onPress }: BannerProps): ReactNode {
  useAnnouncement(tone === "negative" ? message : undefined);
  const classes = cx("flex-row items-center gap-3 rounded-button px-4 py-3", TINT_CLASSES[tone]);
  const content = (
    <>
      <Icon icon={icon} size={18} tone={tone} />
      <View className="flex-1">
        <Text variant="rowTitle" tone={tone}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone={tone}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role={tone === "negative" ? "alert" : undefined} className={classes}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={cx(classes, "active:opacity-70")}>
      {content}
      <Icon icon={ChevronRight} size={18} tone={tone} />
    </Pressable>
  );
}
