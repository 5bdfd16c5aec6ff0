import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { usePalette } from "@/hooks/use-theme";
import { Icon } from "./icon";
import { Text, type Tone } from "./text";

const VARIANTS = {
  primary: { className: "bg-primary", tone: "onPrimary" },
  secondary: { className: "bg-muted", tone: "foreground" },
  destructive: { className: "bg-negative", tone: "background" },
  ghost: { className: "", tone: "accent" },
  ghostDestructive: { className: "", tone: "negative" },
} satisfies Record<string, { className: string; tone: Tone }>;

/** Stays legible, because a disabled label may say what is still missing. */
const DISABLED_VARIANT = { className: "bg-muted/60", tone: "mutedForeground" } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 points high, for use inside a card. */
  isCompact?: boolean;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", isCompact, icon, isDisabled, isLoading } = props;
  const palette = usePalette();
  const { className, tone } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={cx(
        "flex-row items-center justify-center gap-2 py-2 active:opacity-70",
        isCompact ? "min-h-11 rounded-tile px-2.5" : "min-h-[52px] rounded-button px-4",
        className,
        props.className,
      )}
    >
      {isLoading && <ActivityIndicator size={18} color={palette[tone]} aria-hidden />}
      {icon && !isLoading && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant={isCompact ? "amount" : "button"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
