import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { getCategoryIcon } from "@/components/categories/category-icons";
import { useCategories } from "@/hooks/use-categories";
import { usePalette } from "@/hooks/use-theme";
import type { PeriodChange } from "@/lib/analysis/describe-change";
import { sumBy } from "@/lib/collections";
import {
  openCategories,
  openMerchant,
  openTopExpenses,
  openTransactionList,
} from "@/lib/navigation";
import { getPeriodFilter } from "@/lib/reports/analysis-scope";
import type { OverviewReport } from "@/lib/reports/overview-report";

const MAX_ENTRY_COUNT = 6;

export type Grouping = "categories" | "merchants";

/** One slice of the donut and its row in the list. */
export type BreakdownEntry = {
  key: string;
  title: string;
  icon: LucideIcon;
  color: string;
  spendingMinor: number;
  change?: PeriodChange | null;
  paymentCount?: number;
  onPress: () => void;
};

export function openFullBreakdown({ scope }: OverviewReport, grouping: Grouping): void {
  const parameters = { month: scope.month, accountId: scope.accountId };
  if (grouping === "categories") openCategories(parameters);
  else openTopExpenses({ ...parameters, grouping });
}

/** Returns the largest categories or merchants and one entry for the rest; they add up to the month. */
export function useBreakdownEntries(report: OverviewReport, grouping: Grouping): BreakdownEntry[] {
  const { t } = useTranslation();
  const palette = usePalette();
  const { data: categories = [] } = useCategories();
  const { scope, summary } = report;

  const getAppearance = (categoryId: string): Pick<BreakdownEntry, "title" | "icon" | "color"> => {
    const category = categories.find(({ id }) => id === categoryId);
    const color = category?.color ?? palette.mutedForeground;
    return { title: category?.name ?? "", icon: getCategoryIcon(category?.icon), color };
  };

  const categoryEntries = report.categories
    .filter(({ spendingMinor }) => spendingMinor > 0)
    .map(({ categoryId, spendingMinor, change }) => ({
      ...getAppearance(categoryId),
      key: categoryId,
      spendingMinor,
      change,
      onPress: () =>
        openTransactionList({ ...getPeriodFilter(scope), categoryId, direction: "out" }),
    }));
  const merchantEntries = report.topMerchants.map((merchant) => ({
    ...getAppearance(merchant.categoryId),
    key: merchant.normalizedMerchant,
    title: merchant.merchantName,
    spendingMinor: merchant.spendingMinor,
    paymentCount: merchant.paymentCount,
    onPress: () =>
      openMerchant(merchant.normalizedMerchant, { month: scope.month, accountId: scope.accountId }),
  }));

  const allEntries: BreakdownEntry[] =
    grouping === "categories" ? categoryEntries : merchantEntries;
  const entries =
    allEntries.length > MAX_ENTRY_COUNT ? allEntries.slice(0, MAX_ENTRY_COUNT - 1) : allEntries;
  const remainingMinor = summary.spendingMinor - sumBy(entries, (entry) => entry.spendingMinor);
  if (remainingMinor === 0) return entries;
  const remainder: BreakdownEntry = {
    key: "*",
    title:
      grouping === "categories"
        ? t("overview.moreCategories", { count: allEntries.length - entries.length })
        : t("overview.otherMerchants"),
    icon: Ellipsis,
    color: palette.mutedForeground,
    spendingMinor: remainingMinor,
    onPress: () => openFullBreakdown(report, grouping),
  };
  return [...entries, remainder];
}
