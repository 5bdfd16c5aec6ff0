import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { type ImportSummary, listImportSummaries } from "@/lib/db/import-batches";
import { deleteImportBatch } from "@/lib/use-cases/delete-import-batch";
import { useDatabaseQuery, useUseCase } from "./use-database";

export function useImportHistory(): UseQueryResult<ImportSummary[]> {
  return useDatabaseQuery(["importHistory"], listImportSummaries);
}

export function useDeleteImport(onDeleted: () => void): UseMutationResult<void, Error, string> {
  return useUseCase(deleteImportBatch, { onSuccess: onDeleted });
}
