import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { Transaction } from "@/lib/db/schema/transactions";
import {
  countSimilarTransactions,
  type SimilarTransactions,
} from "@/lib/db/transaction-categories";
import { showToast } from "@/lib/toast";
import {
  categorizeTransaction,
  type TransactionCategoryInput,
} from "@/lib/use-cases/categorize-transaction";
import { type CategoryChange, undoCategoryChange } from "@/lib/use-cases/undo-category-change";
import { useCategories } from "./use-categories";
import { useDatabaseQuery, useUseCase } from "./use-database";

export function useSimilarTransactions(
  transaction: Transaction,
  categoryId: string,
): UseQueryResult<SimilarTransactions> {
  return useDatabaseQuery(["similarTransactions", transaction.id, categoryId], (session) =>
    countSimilarTransactions(session, transaction, categoryId),
  );
}

export function useCategorizeWithUndo(
  merchantName: string,
): UseMutationResult<CategoryChange, Error, TransactionCategoryInput> {
  const { t } = useTranslation();
  const { data: categories } = useCategories();
  const { mutate: undo } = useUseCase(undoCategoryChange);
  return useUseCase(categorizeTransaction, {
    onSuccess: (change, { categoryId, appliesToSimilar }) => {
      const category = categories?.find(({ id }) => id === categoryId)?.name;
      const message = appliesToSimilar
        ? t("transactions.similar.ruleToast", { name: merchantName, category })
        : t("transactions.similar.savedToast", { category });
      showToast(message, { action: { label: t("common.undo"), onPress: () => undo(change) } });
    },
  });
}
