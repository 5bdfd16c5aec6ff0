import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { HeroAmount } from "@/components/ui/hero-amount";
import { Text } from "@/components/ui/text";
import { useCategory } from "@/hooks/use-categories";
import { useScheduleText } from "@/hooks/use-schedule-text";
import { useSeriesActions } from "@/hooks/use-series-actions";
import { useToday } from "@/hooks/use-today";
import type { SeriesDetail } from "@/lib/db/series-summaries";
import { openImport } from "@/lib/navigation";
import { getSeriesGroup } from "@/lib/recurring/group-series";
import { ChargeHistory } from "./charge-history";
import { PriceChangeBanner, PriceChangeList } from "./price-changes";
import { SeriesSettings } from "./series-settings";

export function SeriesContent({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation();
  const category = useCategory(series.categoryId);
  const { longText, absence } = useScheduleText(series);
  const group = getSeriesGroup(series, useToday());
  return (
    <>
      <View className="items-center gap-1 pb-2">
        <CategoryTile category={category} size="large" />
        <Text role="heading" variant="section" className="max-w-full pt-2 text-center">
          {series.merchantName}
        </Text>
        <HeroAmount amountMinor={series.typicalAmountMinor} currency={series.currency} />
        <Text variant="caption" tone="mutedForeground" className="pb-1 text-center">
          {longText}
        </Text>
        {(group === "lapsed" || group === "dismissed") && (
          <Badge label={t(`recurring.groups.${group}`)} tone="mutedForeground" />
        )}
      </View>
      {absence?.reason === "noStatement" && (
        <Banner
          icon={CalendarClock}
          tone="accent"
          message={absence.text}
          detail={t("recurring.series.noStatementDetail")}
          onPress={openImport}
        />
      )}
      {absence?.reason === "lapsed" && (
        <Banner
          icon={CalendarX}
          tone="mutedForeground"
          message={absence.text}
          detail={t("recurring.series.lapsedDetail")}
        />
      )}
      <PriceChangeBanner series={series} />
      <ChargeHistory series={series} />
      <SeriesSettings series={series} />
      <PriceChangeList series={series} />
    </>
  );
}

/** The main action of a series that is dismissed or to review. */
export function SeriesFooter({ series }: { series: SeriesDetail }): ReactNode {
  const { t } = useTranslation();
  const { confirmSeries, restoreSeries } = useSeriesActions();
  return series.status === "dismissed" ? (
    <Button label={t("recurring.restore")} onPress={() => restoreSeries(series)} />
  ) : (
    <Button label={t("recurring.confirm")} onPress={() => confirmSeries(series)} />
  );
}
