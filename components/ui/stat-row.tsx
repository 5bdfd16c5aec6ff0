import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useHasLargeText } from "@/hooks/use-theme";
import { sumBy } from "@/lib/collections";
import { estimateTextWidth } from "@/lib/theme/estimate-text-width";
import { CARD_INSET } from "@/lib/theme/tokens";
import { Text, type Tone } from "./text";

/** In points: the mean character of a label, and one unit of `estimateTextWidth` in a value. */
const LABEL_CHARACTER_WIDTH = 6.5;
const VALUE_UNIT_WIDTH = 13.6;
const COLUMN_GAP = 8;

export type Stat = { label: string; value: string; tone?: Tone; onPress?: () => void };

function estimateStatWidth({ label, value }: Stat): number {
  return Math.max(
    label.length * LABEL_CHARACTER_WIDTH,
    estimateTextWidth(value) * VALUE_UNIT_WIDTH,
  );
}

function StatItem({ stat, isListed }: { stat: Stat; isListed: boolean }): ReactNode {
  const { label, value, tone, onPress } = stat;
  const listedClasses = useHasLargeText()
    ? "py-2"
    : "flex-row flex-wrap items-center justify-between gap-x-3 py-3";
  const classes = isListed ? listedClasses : "py-1";
  const content = (
    <>
      <Text variant="caption" tone="mutedForeground">
        {label}
      </Text>
      <Text variant="amount" tone={tone}>
        {value}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible className={classes}>
        {content}
      </View>
    );
  return (
    <Pressable role="button" onPress={onPress} className={cx(classes, "active:opacity-60")}>
      {content}
    </Pressable>
  );
}

/** The small figures at the foot of a card: side by side where they fit, else one to a line. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const requiredWidth =
    sumBy(stats, estimateStatWidth) * fontScale + (stats.length - 1) * COLUMN_GAP;
  const isListed = requiredWidth > width - CARD_INSET;
  return (
    <View
      className={cx(
        "mt-4 border-border border-t",
        isListed ? "-mb-3 pt-1" : "-mb-1 flex-row flex-wrap justify-between gap-x-2 pt-3",
      )}
    >
      {stats.map((stat) => (
        <StatItem key={stat.label} stat={stat} isListed={isListed} />
      ))}
    </View>
  );
}
