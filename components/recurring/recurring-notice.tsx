import { router } from "expo-router";
import Repeat from "lucide-react-native/icons/repeat";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { useUnseenSeries } from "@/hooks/use-recurring-series";
import { usePalette } from "@/hooks/use-theme";
import { useToday } from "@/hooks/use-today";
import { groupSeries } from "@/lib/recurring/group-series";

/** Announces new series and price rises until the user opens the Recurring tab. */
export function RecurringNotice(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatMoney } = useFormatters();
  const { toReview, comingUp } = groupSeries(useUnseenSeries().data ?? [], useToday());
  const newSeries = toReview.filter((series) => series.isUnseen);
  const dearerSeries = [...comingUp, ...toReview].filter((series) => series.hasUnseenPriceRise);
  const featured = dearerSeries[0] ?? newSeries[0];
  if (!featured) return null;

  const hasNewSeries = newSeries.length > 0;
  const name = featured.merchantName;
  const amount = formatMoney(featured.priceChangeMinor, featured.currency);
  return (
    <ListCard>
      <ListRow
        leading={
          hasNewSeries ? (
            <IconTile icon={Repeat} />
          ) : (
            <IconTile icon={TrendingUp} color={palette.warning} />
          )
        }
        title={
          hasNewSeries
            ? t("recurring.notice.found", { count: newSeries.length })
            : t("recurring.notice.dearer", { count: dearerSeries.length })
        }
        subtitle={
          dearerSeries.length > 0
            ? t("recurring.notice.riseDetail", { count: dearerSeries.length, name, amount })
            : t("recurring.notice.foundDetail", { count: newSeries.length, name })
        }
        isMultiline
        hasChevron
        onPress={() => router.navigate("/recurring")}
      />
    </ListCard>
  );
}
