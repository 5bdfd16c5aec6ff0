import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { listTransferSuggestions, type TransferSuggestion } from "@/lib/db/transfer-suggestions";
import { playSelectionHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import type { TransferPair } from "@/lib/transfers/pair-transfers";
import { setTransferStatus, undoTransferDecision } from "@/lib/use-cases/set-transfer-status";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { useSingleTap } from "./use-single-tap";

export type TransferActions = {
  excludePairs: (pairs: readonly TransferPair[]) => void;
  rejectPair: (pair: TransferPair) => void;
};

export function useTransferSuggestions(): UseQueryResult<TransferSuggestion[]> {
  return useDatabaseQuery(["transfers"], listTransferSuggestions);
}

/** The user's decisions about suggested pairs. Each shows a toast with Undo. */
export function useTransferActions(): TransferActions {
  const { t } = useTranslation();
  const { mutate: undoDecision } = useUseCase(undoTransferDecision);
  const { mutate: saveStatus } = useUseCase(setTransferStatus, {
    onSuccess: (decision, { pairs, status }) => {
      playSelectionHaptic();
      const message =
        status === "confirmed"
          ? t("transfers.toast.excluded", { count: pairs.length })
          : t("transfers.toast.rejected");
      const onPress = (): void => undoDecision(decision);
      showToast(message, { action: { label: t("common.undo"), onPress } });
    },
  });
  const decide = useSingleTap(saveStatus);
  return {
    excludePairs: (pairs) => decide({ pairs, status: "confirmed" }),
    rejectPair: (pair) => decide({ pairs: [pair], status: "rejected" }),
  };
}
