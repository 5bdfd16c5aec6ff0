import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useDispatch } from "react-redux";
import {
  type AccountSummary,
  type AccountWithCoverage,
  listAccountSummaries,
  listAccounts,
} from "@/lib/db/accounts";
import { deleteAccount } from "@/lib/use-cases/delete-account";
import { renameAccount } from "@/lib/use-cases/rename-account";
import { accountSelected } from "@/store/overview-slice";
import { useAppSelector } from "@/store/store";
import { filterChanged } from "@/store/transaction-filter-slice";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { type FormMutation, useFormUseCase } from "./use-form-use-case";

export function useAccounts(): UseQueryResult<AccountWithCoverage[]> {
  return useDatabaseQuery(["accounts"], listAccounts);
}

export function useAccountSummaries(): UseQueryResult<AccountSummary[]> {
  return useDatabaseQuery(["account-summaries"], listAccountSummaries);
}

export function useRenameAccount(onSaved: () => void): FormMutation<{ id: string; name: string }> {
  return useFormUseCase(renameAccount, onSaved);
}

/** Also clears every filter on the account, which would otherwise hide all other transactions. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const dispatch = useDispatch();
  const overviewAccountId = useAppSelector((state) => state.overview.accountId);
  const filter = useAppSelector((state) => state.transactionFilter);
  return useUseCase(deleteAccount, {
    onSuccess(_output, accountId) {
      if (overviewAccountId === accountId) dispatch(accountSelected(undefined));
      if (filter.accountId === accountId) {
        dispatch(filterChanged({ ...filter, accountId: undefined }));
      }
      onDeleted();
    },
  });
}
