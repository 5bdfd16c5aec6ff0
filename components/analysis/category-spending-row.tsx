import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Sparkline } from "@/components/charts/sparkline";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import type { CategoriesReport } from "@/lib/reports/categories-report";
import { ChangeCaption } from "./change-indicator";

/** Roughly the points that a row needs beside its amount, and that one character of the amount needs. */
const SPARKLINE_ROW_WIDTH = 290;
const AMOUNT_CHARACTER_WIDTH = 8;

type CategorySpendingRowProps = {
  report: CategoriesReport;
  entry: CategoriesReport["categories"][number];
  onPress: () => void;
};

export function CategorySpendingRow({
  report,
  entry,
  onPress,
}: CategorySpendingRowProps): ReactNode {
  const { formatMoney, formatPercent } = useFormatters();
  const category = useCategory(entry.categoryId);
  const hasLargeText = useHasLargeText();
  const amountWidth =
    formatMoney(report.categories[0]?.spendingMinor ?? 0).length * AMOUNT_CHARACTER_WIDTH;
  const isSparklineBeside =
    useWindowDimensions().width >= SPARKLINE_ROW_WIDTH + amountWidth && !hasLargeText;
  const sparkline = category && (
    <Sparkline values={entry.monthlySpendingMinor} color={category.color} />
  );
  const change = <ChangeCaption change={entry.change} isAgainstUsual={report.monthCount === 1} />;
  return (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={category?.name ?? ""}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption" tone="mutedForeground" className="min-w-7">
            {formatPercent(entry.share)}
          </Text>
          {!isSparklineBeside && sparkline}
        </View>
      }
      value={
        <View className="flex-row items-center gap-2">
          {isSparklineBeside && sparkline}
          <View className="shrink" style={isSparklineBeside && { minWidth: amountWidth + 8 }}>
            <RowValue text={formatMoney(entry.spendingMinor)} caption={change} />
          </View>
        </View>
      }
      onPress={onPress}
    />
  );
}
