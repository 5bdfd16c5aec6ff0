import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { getMonth } from "@/lib/dates/iso-month";
import type { TransactionDetail } from "@/lib/db/transactions";
import { openMerchant, openSeries, openTransactionList } from "@/lib/navigation";
import { MerchantLinkRow } from "../merchant-link-row";

export function LinksCard({
  detail: { transaction, series },
}: {
  detail: TransactionDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { merchantName, normalizedMerchant, date } = transaction;
  // The merchant screen analyses spending, so a payer leads to the list instead.
  const isMoneyOut = transaction.amountMinor < 0;
  return (
    <ListCard>
      {series && series.status !== "dismissed" && (
        <ListRow
          leading={<IconTile icon={Repeat} />}
          title={t(`transactions.detail.${series.isSubscription ? "subscription" : "recurring"}`)}
          subtitle={t(`transactions.detail.cadence.${series.cadence}`)}
          hasChevron
          onPress={() => openSeries(series.id)}
        />
      )}
      <MerchantLinkRow
        merchantName={merchantName}
        subtitle={t(isMoneyOut ? "transactions.merchantTrend" : "transactions.merchantHistory")}
        onPress={() =>
          isMoneyOut
            ? openMerchant(normalizedMerchant, { month: getMonth(date) })
            : openTransactionList({ normalizedMerchant })
        }
      />
    </ListCard>
  );
}
