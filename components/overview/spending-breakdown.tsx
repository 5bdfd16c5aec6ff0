import { cx } from "class-variance-authority";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChangeCaption } from "@/components/analysis/change-indicator";
import { DonutChart } from "@/components/charts/donut-chart";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useFormatters } from "@/hooks/use-formatters";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import type { OverviewReport } from "@/lib/reports/overview-report";
import { type Grouping, openFullBreakdown, useBreakdownEntries } from "./use-breakdown-entries";

/** The month's spending as a donut and a list, by category or by merchant. */
export function SpendingBreakdown({ report }: { report: OverviewReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const [grouping, setGrouping] = useState<Grouping>("categories");
  const slices = useBreakdownEntries(report, grouping).map((entry) => {
    const share = divideOrZero(entry.spendingMinor, report.summary.spendingMinor);
    const shareText = t("analysis.shareOfSpending", { percent: formatPercent(share) });
    return { ...entry, share, shareText, amountText: formatMoney(entry.spendingMinor) };
  });

  return (
    <>
      <SectionHeader
        title={t("overview.spending")}
        action={{ label: t("common.seeAll"), onPress: () => openFullBreakdown(report, grouping) }}
      />
      <Card className="gap-5">
        <SegmentedControl
          label={t("overview.grouping")}
          options={[
            { value: "categories", label: t("overview.categories") },
            { value: "merchants", label: t("overview.merchants") },
          ]}
          value={grouping}
          onChange={setGrouping}
        />
        <DonutChart key={`${grouping}${report.scope.month}`} slices={slices} />
        <View className="-m-4 -mt-2">
          {slices.map(({ key, title, icon, color, change, paymentCount, ...slice }, index) => (
            <View key={key} className={cx(index > 0 && "border-border border-t")}>
              <ListRow
                leading={<IconTile icon={icon} color={color} />}
                title={title}
                subtitle={slice.shareText}
                value={
                  <RowValue
                    text={slice.amountText}
                    caption={
                      paymentCount ? (
                        t("analysis.paymentCount", { count: paymentCount })
                      ) : (
                        <ChangeCaption change={change ?? null} />
                      )
                    }
                  />
                }
                onPress={slice.onPress}
              />
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}
