import { type ComponentProps, type ReactNode, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { type CategoryKey, SYSTEM_CATEGORIES } from "@/lib/categorization/system-categories";

/** Illustrations are laid out on a square of this side length. */
const CANVAS_SIZE = 350;
const MAX_SCALE = 1.1;

/** Scales a decorative drawing to the space that the panel's text leaves. */
export function IllustrationCanvas({ children }: { children: ReactNode }): ReactNode {
  const [scale, setScale] = useState(0);
  const fitToLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setScale(Math.min(MAX_SCALE, Math.min(layout.width, layout.height) / CANVAS_SIZE));
  return (
    <View
      aria-hidden
      onLayout={fitToLayout}
      className="min-h-44 flex-1 items-center justify-center"
    >
      <View
        className="absolute items-center"
        style={{ width: CANVAS_SIZE, height: CANVAS_SIZE, transform: [{ scale }] }}
      >
        {children}
      </View>
    </View>
  );
}

/** Text that is part of a drawing, and so scales with the canvas and not with the system's size. */
export function IllustrationText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

export function findSystemCategory(key: CategoryKey): { color: string; icon: string } | undefined {
  return SYSTEM_CATEGORIES.find((category) => category.key === key);
}

type FloatingCardProps = {
  /** Positions the card on the canvas. */
  className: string;
  rotationDegrees: number;
  children: ReactNode;
};

export function FloatingCard({
  className,
  rotationDegrees,
  children,
}: FloatingCardProps): ReactNode {
  return (
    <View
      className={`absolute flex-row items-center gap-3 rounded-card border border-border bg-card px-4 py-3 ${className}`}
      style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}
    >
      {children}
    </View>
  );
}

type PaymentCardProps = Omit<FloatingCardProps, "children"> & {
  categoryKey: CategoryKey;
  title: string;
  subtitle: string;
  amountMinor: number;
};

export function PaymentCard(props: PaymentCardProps): ReactNode {
  const { categoryKey, title, subtitle, amountMinor, ...cardProps } = props;
  const { formatMoney } = useFormatters();
  return (
    <FloatingCard {...cardProps}>
      <CategoryTile category={findSystemCategory(categoryKey)} />
      <View className="flex-1">
        <IllustrationText variant="rowTitle">{title}</IllustrationText>
        <IllustrationText variant="caption" tone="mutedForeground">
          {subtitle}
        </IllustrationText>
      </View>
      <IllustrationText variant="amount">{formatMoney(amountMinor)}</IllustrationText>
    </FloatingCard>
  );
}
