import { useTranslation } from "react-i18next";
import { useChangeSizeFormatter } from "@/components/analysis/change-indicator";
import { useUsualReference } from "@/components/analysis/use-usual-reference";
import { CategoryTile } from "@/components/categories/category-tile";
import type { Notice } from "@/components/ui/notice-card";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { rankCategoryChanges } from "@/lib/analysis/category-breakdown";
import { openCategory } from "@/lib/navigation";
import type { OverviewReport } from "@/lib/reports/overview-report";

/** The category that is furthest from its usual month. */
export function useCategoryInsight(report: OverviewReport): Notice | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatSize = useChangeSizeFormatter();
  const getUsualReference = useUsualReference();
  const [entry] = rankCategoryChanges(report.categories);
  const category = useCategory(entry?.categoryId);
  if (!entry || !category || entry.change.kind === "flat") return null;

  const { change } = entry;
  const { month, accountId } = report.scope;
  const { baselineCutoffDay } = report;
  const isIncrease = change.deltaMinor > 0;
  const amount = formatMoney(Math.abs(change.deltaMinor));
  const size = formatSize(change);
  // Where no percentage makes sense, the size is the amount, which the subtitle already gives.
  const titleKey = change.kind === "up" && size === amount ? "farUp" : entry.change.kind;
  const reference =
    baselineCutoffDay === null
      ? t("overview.insight.usualMonth")
      : getUsualReference(month, baselineCutoffDay);
  return {
    leading: <CategoryTile category={category} />,
    title: t(`overview.insight.${titleKey}`, { category: category.name, size }),
    subtitle: t(isIncrease ? "overview.insight.more" : "overview.insight.less", {
      amount,
      reference,
    }),
    onPress: () => openCategory(category.id, { month, accountId }),
  };
}
