import { cx } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const ACTION_WIDTH = 76;

export type RowAction = {
  name: string;
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
};

function ActionButton({ label, icon, isDestructive, onPress }: RowAction): ReactNode {
  const tone = isDestructive ? "background" : "onPrimary";
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cx(
        "flex-1 items-center justify-center gap-1 active:opacity-70",
        isDestructive ? "bg-negative" : "bg-primary",
      )}
    >
      <Icon icon={icon} size={18} tone={tone} />
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

type SwipeableRowProps = {
  actions: RowAction[];
  /** The list owns this, so a view that is recycled for another item closes. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** Reveals `actions` on a swipe. The buttons exist only while open, which keeps scrolling cheap. */
export function SwipeableRow(props: SwipeableRowProps): ReactNode {
  const { actions, isOpen, onOpen, onClose, children } = props;
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (isOpen) return () => swipeableRef.current?.close();
  }, [isOpen]);

  const renderActions = (): ReactNode => (
    <View className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {isOpen &&
        actions.map((action) => (
          <ActionButton
            key={action.name}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableClose={onClose}
    >
      <View className="bg-card">{children}</View>
    </Swipeable>
  );
}
