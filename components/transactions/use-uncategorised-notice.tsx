import { router } from "expo-router";
import Tags from "lucide-react-native/icons/tags";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon-tile";
import type { Notice } from "@/components/ui/notice-card";
import { useFormatters } from "@/hooks/use-formatters";
import { useUncategorisedSummary } from "@/hooks/use-merchant-sorting";

/** Offers "Sort by merchant" while any account has uncategorised spending. */
export function useUncategorisedNotice(): Notice | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { data: summary } = useUncategorisedSummary();
  if (!summary || summary.merchantCount === 0) return null;
  const amount = formatMoney(summary.sortableMinor);
  return {
    leading: <IconTile icon={Tags} />,
    title: t("transactions.sort.noticeTitle", { count: summary.merchantCount }),
    subtitle: t("transactions.sort.noticeSubtitle", { amount }),
    onPress: () => router.navigate("/sort-merchants"),
  };
}
