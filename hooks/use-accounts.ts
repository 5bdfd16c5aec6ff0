import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import {
  type AccountSummary,
  type AccountWithCoverage,
  listAccountSummaries,
  listAccounts,
} from "@/lib/db/accounts";
import { deleteAccount } from "@/lib/use-cases/delete-account";
import { renameAccount } from "@/lib/use-cases/rename-account";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { type FormMutation, useFormUseCase } from "./use-form-use-case";

export function useAccounts(): UseQueryResult<AccountWithCoverage[]> {
  return useDatabaseQuery(["accounts"], listAccounts);
}

export function useAccountSummaries(): UseQueryResult<AccountSummary[]> {
  return useDatabaseQuery(["accountSummaries"], listAccountSummaries);
}

export function useRenameAccount(onSaved: () => void): FormMutation<{ id: string; name: string }> {
  return useFormUseCase(renameAccount, onSaved);
}

export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, string> {
  return useUseCase(deleteAccount, { onSuccess: onDeleted });
}
