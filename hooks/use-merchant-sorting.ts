import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import type { MerchantSpending } from "@/lib/db/merchant-ranking";
import {
  getSortingSummary,
  getUncategorisedSummary,
  listUncategorisedMerchants,
  type SortingSummary,
  type UncategorisedSummary,
} from "@/lib/db/uncategorised-spending";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { type CategoryChange, undoCategoryChange } from "@/lib/use-cases/undo-category-change";
import { useDatabaseQuery, useUseCase } from "./use-database";
import { useSingleTap } from "./use-single-tap";

const QUEUE_LENGTH = 20;

/** A step without a `change` is a skip. */
export type SortingStep = { merchant: MerchantSpending; change?: CategoryChange };

export type MerchantSorting = {
  query: UseQueryResult<{ summary: SortingSummary; merchants: MerchantSpending[] }>;
  /** Undefined when every merchant is sorted or skipped. */
  currentMerchant: MerchantSpending | undefined;
  nextMerchants: MerchantSpending[];
  lastStep: SortingStep | undefined;
  selectMerchant: (normalizedMerchant: string) => void;
  chooseCategory: (categoryId: string) => void;
  skipMerchant: () => void;
  undoLastStep: () => void;
  clearSkips: () => void;
};

export function useUncategorisedSummary(): UseQueryResult<UncategorisedSummary> {
  return useDatabaseQuery(["uncategorisedSummary"], getUncategorisedSummary);
}

/** The queue of "Sort by merchant", with an undo history for as long as the screen is open. */
export function useMerchantSorting(): MerchantSorting {
  const [steps, setSteps] = useState<SortingStep[]>([]);
  const [selectedKey, setSelectedKey] = useState<string>();
  const skips = steps.filter(({ change }) => !change);
  const skippedKeys = new Set(skips.map(({ merchant }) => merchant.normalizedMerchant));
  const limit = QUEUE_LENGTH + skippedKeys.size;
  const query = useDatabaseQuery(["uncategorisedMerchants", limit], async (session) => ({
    summary: await getSortingSummary(session),
    merchants: await listUncategorisedMerchants(session, limit),
  }));
  const categorize = useUseCase(categorizeMerchant);
  const undo = useUseCase(undoCategoryChange);

  const queue = query.data?.merchants.filter((item) => !skippedKeys.has(item.normalizedMerchant));
  const merchant = queue?.find((item) => item.normalizedMerchant === selectedKey) ?? queue?.[0];
  const lastStep = steps.at(-1);
  // Until the queue is read again it still shows the merchant that the last press sorted.
  const isBusy = categorize.isPending || undo.isPending || query.isFetching;

  const chooseCategory = useSingleTap((categoryId: string): void => {
    if (isBusy || !merchant) return;
    categorize.mutate(
      { normalizedMerchant: merchant.normalizedMerchant, categoryId },
      { onSuccess: (change) => setSteps([...steps, { merchant, change }]) },
    );
  });

  function removeStep(step: SortingStep): void {
    setSteps(steps.filter((candidate) => candidate !== step));
    setSelectedKey(step.merchant.normalizedMerchant);
  }

  return {
    query,
    currentMerchant: merchant,
    nextMerchants: queue?.filter((item) => item !== merchant) ?? [],
    lastStep,
    selectMerchant: setSelectedKey,
    chooseCategory,
    skipMerchant() {
      if (!isBusy && merchant) setSteps([...steps, { merchant }]);
    },
    undoLastStep() {
      if (isBusy || !lastStep) return;
      if (lastStep.change) undo.mutate(lastStep.change, { onSuccess: () => removeStep(lastStep) });
      else removeStep(lastStep);
    },
    clearSkips: () => setSteps(steps.filter(({ change }) => change)),
  };
}
