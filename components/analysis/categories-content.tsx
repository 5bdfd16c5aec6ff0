import ChartPie from "lucide-react-native/icons/chart-pie";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Sparkline } from "@/components/charts/sparkline";
import { Card, ListCard } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { GroupLabel } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-theme";
import { type CategoryChange, rankCategoryChanges } from "@/lib/analysis/category-breakdown";
import { getMonthRange } from "@/lib/dates/iso-month";
import { openCategory, openTransactionList } from "@/lib/navigation";
import type { CategoriesReport } from "@/lib/reports/categories-report";
import { ArrowText, ChangeCaption } from "./change-indicator";
import { CoverageNotes } from "./coverage-notes";

const CHANGE_CARD_COUNT = 2;
/** Roughly the points that a row needs beside its amount, and that one character of the amount needs. */
const SPARKLINE_ROW_WIDTH = 290;
const AMOUNT_CHARACTER_WIDTH = 8;

type ReportProps = { report: CategoriesReport };

/** The category's screen shows one month, so a longer period opens its transactions instead. */
function openCategoryDetails({ scope, monthCount }: CategoriesReport, categoryId: string): void {
  const { month, accountId } = scope;
  if (monthCount === 1) openCategory(categoryId, { month, accountId });
  else
    openTransactionList({
      categoryId,
      accountId,
      direction: "out",
      ...getMonthRange(month, monthCount),
    });
}

function ChangeCard({ report, entry }: ReportProps & { entry: CategoryChange }): ReactNode {
  const { formatMoney } = useFormatters();
  const category = useCategory(entry.categoryId);
  return (
    <Pressable
      role="button"
      onPress={() => openCategoryDetails(report, entry.categoryId)}
      className="min-w-[45%] grow active:opacity-70"
    >
      <Card className="grow">
        <CategoryTile category={category} size="small" />
        <View className="pt-3">
          <ArrowText
            variant="amount"
            change={entry.change}
            text={formatMoney(Math.abs(entry.change.deltaMinor))}
          />
        </View>
        <Text variant="caption" tone="mutedForeground" numberOfLines={1}>
          {category?.name}
        </Text>
      </Card>
    </Pressable>
  );
}

function CategoryRow({
  report,
  entry,
}: ReportProps & { entry: CategoriesReport["categories"][number] }): ReactNode {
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
      onPress={() => openCategoryDetails(report, entry.categoryId)}
    />
  );
}

function ComparisonNote({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { scope, monthCount, isCompared, cutoffDay } = report;
  const basis =
    monthCount === 1
      ? t("analysis.categories.comparedWithUsual")
      : t("analysis.categories.comparedWithPrevious", { count: monthCount });
  const cutoff =
    cutoffDay === null
      ? ""
      : ` ${t("analysis.categories.comparedSoFar", { day: cutoffDay, month: formatMonth(scope.month, "name") })}`;
  return (
    <Text variant="caption" tone="mutedForeground" className="px-1">
      {isCompared ? basis + cutoff : t("analysis.categories.notCompared")}
    </Text>
  );
}

export function CategoriesContent({ report }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (report.categories.length === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t("analysis.categories.emptyTitle")}
        message={t("analysis.categories.emptyMessage")}
      />
    );
  }
  const changes = rankCategoryChanges(report.categories).slice(0, CHANGE_CARD_COUNT);
  return (
    <>
      {changes.length > 0 && (
        <>
          <GroupLabel title={t("analysis.categories.biggestChanges")} />
          <View className="flex-row flex-wrap gap-3">
            {changes.map((entry) => (
              <ChangeCard key={entry.categoryId} report={report} entry={entry} />
            ))}
          </View>
        </>
      )}
      <ComparisonNote report={report} />
      <CoverageNotes scope={report.scope} />
      <GroupLabel title={t("analysis.categories.all")} detail={formatMoney(report.spendingMinor)} />
      <ListCard>
        {report.categories.map((entry) => (
          <CategoryRow key={entry.categoryId} report={report} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
