import CircleCheck from "lucide-react-native/icons/circle-check";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { usePalette } from "@/hooks/use-theme";

type SortingFinishedProps = { skippedCount: number; onRestart: () => void };

export function SortingFinished({ skippedCount, onRestart }: SortingFinishedProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (skippedCount > 0) {
    return (
      <EmptyState
        icon={SkipForward}
        title={t("transactions.sort.skipped.title")}
        message={t("transactions.sort.skipped.message", { count: skippedCount })}
        action={{ label: t("transactions.sort.skipped.action"), onPress: onRestart }}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      iconColor={palette.positive}
      title={t("transactions.sort.finished.title")}
      message={t("transactions.sort.finished.message")}
    />
  );
}
