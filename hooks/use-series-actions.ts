import { useTranslation } from "react-i18next";
import type { SeriesSummary } from "@/lib/db/series-summaries";
import { playSelectionHaptic } from "@/lib/haptics";
import type { SeriesStatus } from "@/lib/recurring/series-status";
import { showToast } from "@/lib/toast";
import { setSeriesStatus } from "@/lib/use-cases/set-series-status";
import { setSeriesSubscription } from "@/lib/use-cases/set-series-subscription";
import { useUseCase } from "./use-database";
import { useSingleTap } from "./use-single-tap";

export type SeriesActions = {
  confirmSeries: (series: SeriesSummary) => void;
  confirmAllSeries: (seriesList: readonly SeriesSummary[]) => void;
  dismissSeries: (series: SeriesSummary) => void;
  restoreSeries: (series: SeriesSummary) => void;
  setSubscription: (series: SeriesSummary, isSubscription: boolean) => void;
};

type StatusChange = {
  seriesIds: string[];
  status: SeriesStatus;
  previousStatus: SeriesStatus;
  message: string;
};

/** The user's decisions about series. Each change of status shows a toast with Undo. */
export function useSeriesActions(): SeriesActions {
  const { t } = useTranslation();
  const { mutate: saveSubscription } = useUseCase(setSeriesSubscription);
  const { mutate: revertStatus } = useUseCase(setSeriesStatus);
  const { mutate: saveStatus } = useUseCase<StatusChange, void>(setSeriesStatus, {
    onSuccess: (_, { seriesIds, previousStatus, message }) => {
      playSelectionHaptic();
      const onPress = (): void => revertStatus({ seriesIds, status: previousStatus });
      showToast(message, { action: { label: t("common.undo"), onPress } });
    },
  });

  const changeStatus = useSingleTap((series: SeriesSummary, status: SeriesStatus): void => {
    const message = t(`recurring.toast.${status}`, { name: series.merchantName });
    saveStatus({ seriesIds: [series.id], status, previousStatus: series.status, message });
  });

  return {
    confirmSeries: (series) => changeStatus(series, "confirmed"),
    dismissSeries: (series) => changeStatus(series, "dismissed"),
    restoreSeries: (series) => changeStatus(series, "detected"),
    confirmAllSeries: (seriesList) =>
      saveStatus({
        seriesIds: seriesList.map(({ id }) => id),
        status: "confirmed",
        previousStatus: "detected",
        message: t("recurring.toast.confirmedAll", { count: seriesList.length }),
      }),
    setSubscription: ({ id }, isSubscription) => saveSubscription({ seriesId: id, isSubscription }),
  };
}
