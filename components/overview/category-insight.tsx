import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useChangeSizeFormatter } from "@/components/analysis/change-indicator";
import { useUsualReference } from "@/components/analysis/use-usual-reference";
import { CategoryTile } from "@/components/categories/category-tile";
import { ListCard } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { rankCategoryChanges } from "@/lib/analysis/category-breakdown";
import { openCategory } from "@/lib/navigation";
import type { OverviewReport } from "@/lib/reports/overview-report";

/** The category that is furthest from its usual month. */
export function CategoryInsight({ report }: { report: OverviewReport }): ReactNode {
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
  return (
    <ListCard>
      <ListRow
        leading={<CategoryTile category={category} />}
        title={t(`overview.insight.${entry.change.kind}`, {
          category: category.name,
          size: formatSize(change),
        })}
        subtitle={t(change.deltaMinor > 0 ? "overview.insight.more" : "overview.insight.less", {
          amount: formatMoney(Math.abs(change.deltaMinor)),
          reference:
            baselineCutoffDay === null
              ? t("overview.insight.usualMonth")
              : getUsualReference(month, baselineCutoffDay),
        })}
        isMultiline
        hasChevron
        onPress={() => openCategory(category.id, { month, accountId })}
      />
    </ListCard>
  );
}
