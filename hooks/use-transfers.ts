import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { listTransferSuggestions, type TransferSuggestion } from "@/lib/db/transfer-suggestions";
import { playSelectionHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import type { TransferPair } from "@/lib/transfers/pair-transfers";
import { setTransferStatus } from "@/lib/use-cases/set-transfer-status";
import { useDatabaseQuery, useUseCase } from "./use-database";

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
  const { mutate: revertStatus } = useUseCase(setTransferStatus);
  const { mutate: saveStatus } = useUseCase(setTransferStatus, {
    onSuccess: (_, { pairs, status }) => {
      playSelectionHaptic();
      const message =
        status === "confirmed"
          ? t("transfers.toast.excluded", { count: pairs.length })
          : t("transfers.toast.rejected");
      const onPress = (): void => revertStatus({ pairs, status: "suggested" });
      showToast(message, { action: { label: t("common.undo"), onPress } });
    },
  });
  return {
    excludePairs: (pairs) => saveStatus({ pairs, status: "confirmed" }),
    rejectPair: (pair) => saveStatus({ pairs: [pair], status: "rejected" }),
  };
}
