import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryTile } from "@/components/categories/category-tile";
import { ListRow, RowValue } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useFormatters } from "@/hooks/use-formatters";
import { openTransaction } from "@/lib/navigation";
import type { RankedPayment } from "@/lib/reports/ranked-payments";

type PaymentRowProps = {
  payment: RankedPayment;
  /** Shown before the icon, such as the rank. */
  prefix?: ReactNode;
  hasYear?: boolean;
};

export function PaymentRow({ payment, prefix, hasYear = false }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const category = useCategory(payment.categoryId);
  const { cadence, unusualMultiple } = payment;
  const mark = unusualMultiple ? (
    <Text variant="caption" tone="warning">
      {t("analysis.timesUsual", {
        multiple: formatNumber(unusualMultiple, unusualMultiple < 10 ? 1 : 0),
      })}
    </Text>
  ) : (
    cadence && t(`analysis.cadence.${cadence}`)
  );
  return (
    <ListRow
      leading={
        <>
          {prefix}
          <CategoryTile category={category} />
        </>
      }
      title={payment.merchantName}
      subtitle={`${formatDate(payment.date, hasYear ? "medium" : "short")} · ${category?.name ?? ""}`}
      value={<RowValue text={formatMoney(payment.spendingMinor)} caption={mark} />}
      onPress={() => openTransaction(payment.id)}
    />
  );
}
