import { router } from "expo-router";
import Tags from "lucide-react-native/icons/tags";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useUncategorisedSummary } from "@/hooks/use-merchant-sorting";

/** Offers "Sort by merchant" while any account has uncategorised spending. */
export function UncategorisedNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: summary } = useUncategorisedSummary();
  if (!summary || summary.merchantCount === 0) return null;
  const amount = formatMoney(summary.sortableMinor);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Tags} />}
        title={t("transactions.sort.noticeTitle", { count: summary.merchantCount })}
        subtitle={t("transactions.sort.noticeSubtitle", { amount })}
        isMultiline
        hasChevron
        onPress={() => router.push("/sort-merchants")}
      />
    </ListCard>
  );
}
