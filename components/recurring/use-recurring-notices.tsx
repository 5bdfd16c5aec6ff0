import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { IconTile } from "@/components/ui/icon-tile";
import type { Notice } from "@/components/ui/notice-card";
import { useFormatters } from "@/hooks/use-formatters";
import { useUnseenSeries } from "@/hooks/use-recurring-series";
import { usePalette } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { groupSeries } from "@/lib/recurring/group-series";

/** Announces new series and price rises until the user opens the Recurring tab. */
export function useRecurringNotices(): (Notice | null)[] {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatMoney } = useFormatters();
  const { toReview, comingUp } = groupSeries(useUnseenSeries().data ?? [], useToday());
  const newSeries = toReview.filter((series) => series.isUnseen);
  const priceRiseSeries = [...comingUp, ...toReview].filter((series) => series.hasUnseenPriceRise);
  const [firstNew] = newSeries;
  const [firstPriceRise] = priceRiseSeries;
  const onPress = (): void => router.navigate("/recurring");

  const newSeriesNotice = firstNew && {
    leading: <IconTile icon={Repeat} />,
    title: t("recurring.notice.found", { count: newSeries.length }),
    subtitle: t("recurring.notice.foundDetail", {
      count: newSeries.length,
      name: firstNew.merchantName,
    }),
    onPress,
  };
  const priceRiseNotice = firstPriceRise && {
    leading: <IconTile icon={TrendingUp} color={palette.warning} />,
    title: t("recurring.notice.priceRise", { count: priceRiseSeries.length }),
    subtitle: t("recurring.notice.riseDetail", {
      count: priceRiseSeries.length,
      name: firstPriceRise.merchantName,
      amount: formatMoney(firstPriceRise.priceChangeMinor, firstPriceRise.currency),
    }),
    onPress,
  };
  return [newSeriesNotice ?? null, priceRiseNotice ?? null];
}
