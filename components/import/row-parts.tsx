import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RowValue } from "@/components/ui/list-row";
import { Text, type Tone } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import type { ParsedRow } from "@/lib/statement/parsed-row";

export function RowAmount({ row }: { row: ParsedRow }): ReactNode {
  const { formatSignedMoney } = useFormatters();
  return (
    <RowValue
      text={formatSignedMoney(row.amountMinor, row.currency)}
      tone={row.amountMinor > 0 ? "positive" : "foreground"}
    />
  );
}

type RejectedLineProps = { lineNumber: number; text: string; reason: string; tone: Tone };

/** A line of the file that is not imported, with the reason. */
export function RejectedLine({ lineNumber, text, reason, tone }: RejectedLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <Text variant="rowTitle" tone={tone}>
        {t("import.lineReason", { lineNumber, reason })}
      </Text>
      <Text variant="caption" tone="mutedForeground" numberOfLines={4}>
        {text}
      </Text>
    </View>
  );
}
