import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  type DeletedTransaction,
  findTransactionDetail,
  type TransactionDetail,
} from "@/lib/db/transactions";
import { showToast } from "@/lib/toast";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { restoreTransaction } from "@/lib/use-cases/restore-transaction";
import { type NoteInput, saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import {
  type ExclusionInput,
  setTransactionExcluded,
} from "@/lib/use-cases/set-transaction-excluded";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { type FormMutation, useFormUseCase } from "./use-form-use-case";

export function useTransactionDetail(id: string): UseQueryResult<TransactionDetail | null> {
  return useDatabaseQuery(["transactionDetail", id], (session) =>
    findTransactionDetail(session, id),
  );
}

export function useSaveNote(onSaved: () => void): FormMutation<NoteInput> {
  return useFormUseCase(saveTransactionNote, onSaved);
}

export function useSetExcluded(): UseMutationResult<void, Error, ExclusionInput> {
  return useUseCase(setTransactionExcluded);
}

export function useSetExcludedWithUndo(): UseMutationResult<void, Error, ExclusionInput> {
  const { t } = useTranslation();
  const { mutate: setExcluded } = useSetExcluded();
  return useUseCase(setTransactionExcluded, {
    onSuccess: (_, { id, excluded }) =>
      showToast(t(excluded ? "transactions.excludedToast" : "transactions.includedToast"), {
        action: {
          label: t("common.undo"),
          onPress: () => setExcluded({ id, excluded: !excluded }),
        },
      }),
  });
}

export function useDeleteWithUndo(): UseMutationResult<DeletedTransaction, Error, string> {
  const { t } = useTranslation();
  const { mutate: restore } = useUseCase(restoreTransaction);
  return useUseCase(deleteTransaction, {
    onSuccess: (deleted) =>
      showToast(t("transactions.deletedToast"), {
        action: { label: t("common.undo"), onPress: () => restore(deleted) },
      }),
  });
}
