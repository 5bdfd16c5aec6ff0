import { cx } from "class-variance-authority";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { TINT_CLASSES } from "@/components/ui/status-tone";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import type { PeriodChange } from "@/lib/analysis/describe-change";

/** Above this ratio a percentage says less than the amount does. */
const MAX_PERCENT_RATIO = 9.99;

/** Returns a function that gives a change's size: a percentage where one makes sense, else the amount. */
export function useChangeSizeFormatter(): (change: PeriodChange) => string {
  const { formatMoney, formatPercent } = useFormatters();
  return ({ ratio, deltaMinor }) =>
    ratio === null || ratio > MAX_PERCENT_RATIO
      ? formatMoney(Math.abs(deltaMinor))
      : formatPercent(ratio);
}

function getChangeTone({ deltaMinor }: PeriodChange): "negative" | "positive" {
  return deltaMinor > 0 ? "negative" : "positive";
}

type ArrowTextProps = {
  change: PeriodChange;
  text: string;
  variant?: "caption" | "captionStrong" | "amount";
};

/** `text` after an arrow, so that the direction does not rest on colour alone. */
export function ArrowText({ change, text, variant = "caption" }: ArrowTextProps): ReactNode {
  const { t } = useTranslation();
  const iconScale = useHasLargeText() ? 1.5 : 1;
  const isIncrease = change.deltaMinor > 0;
  const tone = getChangeTone(change);
  return (
    <View
      role="img"
      aria-label={t(isIncrease ? "analysis.change.up" : "analysis.change.down", { size: text })}
      className="flex-row items-center gap-0.5"
    >
      <Icon
        icon={isIncrease ? ArrowUp : ArrowDown}
        size={(variant === "amount" ? 15 : 13) * iconScale}
        tone={tone}
      />
      <Text variant={variant} tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

type ChangeCaptionProps = {
  change: PeriodChange | null;
  /** False when the comparison is with one earlier period and not with the usual month. */
  isAgainstUsual?: boolean;
};

/** The change below an amount in a row. */
export function ChangeCaption({ change, isAgainstUsual = true }: ChangeCaptionProps): ReactNode {
  const { t } = useTranslation();
  const formatSize = useChangeSizeFormatter();
  if (!change) return null;
  if (change.kind === "up" || change.kind === "down") {
    return <ArrowText change={change} text={formatSize(change)} />;
  }
  const key = change.kind === "flat" && !isAgainstUsual ? "same" : change.kind;
  return (
    <Text variant="caption" tone="mutedForeground">
      {t(`analysis.change.${key}`)}
    </Text>
  );
}

type ChangeBadgeProps = { change: PeriodChange; reference: string };

/** The change beside a large figure: "8% vs November". */
export function ChangeBadge({ change, reference }: ChangeBadgeProps): ReactNode {
  const { t } = useTranslation();
  const formatSize = useChangeSizeFormatter();
  const isFlat = change.kind === "flat";
  const tintClass = TINT_CLASSES[isFlat ? "mutedForeground" : getChangeTone(change)];
  return (
    <View className={cx("shrink rounded-full px-2.5 py-0.5", tintClass)}>
      {isFlat ? (
        <Text variant="captionStrong" tone="mutedForeground">
          {t("analysis.change.sameAs", { reference })}
        </Text>
      ) : (
        <ArrowText
          change={change}
          variant="captionStrong"
          text={t("analysis.change.against", { size: formatSize(change), reference })}
        />
      )}
    </View>
  );
}
