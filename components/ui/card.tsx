import { cx } from "class-variance-authority";
import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

const CARD_CLASSES = "overflow-hidden rounded-card border border-border bg-card";

type CardProps = { children: ReactNode; className?: string };

/** A padded surface for free-form content. */
export function Card({ children, className }: CardProps): ReactNode {
  return <View className={cx(CARD_CLASSES, "p-4", className)}>{children}</View>;
}

/** A surface for a short list of rows, with a divider between them. */
export function ListCard({ children, className }: CardProps): ReactNode {
  return (
    <View className={cx(CARD_CLASSES, className)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={cx(index > 0 && "border-border border-t")}>
            {row}
          </View>
        ))}
    </View>
  );
}

type CardSegmentProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row of a virtualised list. Consecutive segments look like one `ListCard`. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactNode {
  return (
    <View
      className={cx(
        "overflow-hidden border-border border-x border-t bg-card",
        isFirst && "rounded-t-card",
        // Equal heights: FlashList ignores a change of 1 point when it recycles a row.
        isLast ? "rounded-b-card border-b" : "pb-px",
      )}
    >
      {children}
    </View>
  );
}
