import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import type { ColorName } from "@/lib/theme/tokens";
import { Icon } from "./icon";

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: ColorName;
  size?: number;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, tone, size = 22, isDisabled = false, className } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={cx(
        "h-11 w-11 items-center justify-center rounded-full active:bg-muted",
        isDisabled && "opacity-30",
        className,
      )}
    >
      <Icon icon={icon} size={size} tone={tone} />
    </Pressable>
  );
}
