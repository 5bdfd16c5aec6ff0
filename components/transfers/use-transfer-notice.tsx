import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon-tile";
import type { Notice } from "@/components/ui/notice-card";
import { useFormatters } from "@/hooks/use-formatters";
import { useTransferSuggestions } from "@/hooks/use-transfers";
import { sumBy } from "@/lib/collections";

/** Says how much the suggested pairs add to the totals, until the user has decided on each. */
export function useTransferNotice(): Notice | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const suggestions = useTransferSuggestions().data ?? [];
  const count = suggestions.length;
  if (count === 0) return null;

  const totalMinor = sumBy(suggestions, (pair) => pair.baseAmountMinor ?? 0);
  return {
    leading: <IconTile icon={ArrowLeftRight} />,
    title: t("transfers.notice.title", { count }),
    subtitle:
      totalMinor > 0
        ? t("transfers.notice.detail", { amount: formatMoney(totalMinor) })
        : t("transfers.notice.detailWithoutRate"),
    onPress: () => router.navigate("/transfers"),
  };
}
