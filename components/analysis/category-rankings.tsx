import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ShareBar } from "@/components/charts/share-bar";
import { ListCard } from "@/components/ui/card";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { useFormatters } from "@/hooks/use-formatters";
import { divideOrZero } from "@/lib/analysis/divide-or-zero";
import type { Category } from "@/lib/db/schema/categories";
import { openMerchant, openTransactionList } from "@/lib/navigation";
import type { CategoryReport } from "@/lib/reports/category-report";
import { PaymentRow } from "./payment-row";

type CategoryRankingsProps = { category: Category; report: CategoryReport };

/** The largest merchants and payments of one category in the selected month. */
export function CategoryRankings({ category, report }: CategoryRankingsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { scope, summary, filter, topMerchants, topPayments } = report;
  const largestMinor = topMerchants[0]?.spendingMinor ?? 0;
  return (
    <>
      <SectionHeader
        title={t("analysis.category.topMerchants")}
        action={{
          label: t("common.transactionCount", { count: summary.paymentCount }),
          onPress: () => openTransactionList({ ...filter, direction: "out" }),
        }}
      />
      <ListCard>
        {topMerchants.map(({ normalizedMerchant, merchantName, spendingMinor, paymentCount }) => (
          <ListRow
            key={normalizedMerchant}
            title={merchantName}
            subtitle={
              <View className="pt-1.5 pb-1">
                <ShareBar
                  segments={[
                    {
                      key: normalizedMerchant,
                      share: divideOrZero(spendingMinor, largestMinor),
                      color: category.color,
                    },
                  ]}
                />
              </View>
            }
            value={
              <View className="min-w-[88px]">
                <RowValue
                  text={formatMoney(spendingMinor)}
                  caption={t("analysis.paymentCount", { count: paymentCount })}
                />
              </View>
            }
            onPress={() =>
              openMerchant(normalizedMerchant, { month: scope.month, accountId: scope.accountId })
            }
          />
        ))}
      </ListCard>
      <SectionHeader title={t("analysis.category.largestPayments")} />
      <ListCard>
        {topPayments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
    </>
  );
}
