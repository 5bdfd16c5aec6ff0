import { groupBy, memoize } from "@/lib/collections";
import { listCategoryRules, replaceCategoryRules } from "@/lib/db/category-rules";
import {
  type DecisionKey,
  type DerivedFields,
  listAllTransactions,
  listDecisionKeys,
  replaceDerivedFields,
  updateDecisionMerchant,
} from "@/lib/db/merchant-keys";
import type { CategoryRule } from "@/lib/db/schema/categories";
import type { Transaction } from "@/lib/db/schema/transactions";
import { findSettings, updateSettings } from "@/lib/db/settings";
import { createFingerprinter } from "@/lib/import/fingerprint";
import type { Merchant } from "@/lib/merchant/normalize-merchant";
import { NORMALIZER_VERSION } from "@/lib/merchant/normalizer-version";
import { createTask, forEachChunk, type Task } from "@/lib/tasks/task";
import { buildSearchIndexText } from "@/lib/text/search-index";
import { refreshRecurringSeries } from "./refresh-recurring-series";
import type { UseCaseContext } from "./use-case-context";

type GetMerchant = (description: string) => Merchant;

type KeyMigration = {
  rowsByOldKey: ReadonlyMap<string, Transaction[]>;
  getNewKey: (description: string) => string;
};

async function deriveFields(
  rows: readonly Transaction[],
  getMerchant: GetMerchant,
  task: Task,
): Promise<DerivedFields[]> {
  const getAccountFingerprinter = memoize((_accountId: string) => createFingerprinter());
  const derivedRows: DerivedFields[] = [];
  await forEachChunk(rows, task, (chunk) => {
    for (const { id, accountId, date, description, note, amountMinor, currency } of chunk) {
      const { normalizedMerchant, merchantName } = getMerchant(description);
      const searchableFields = { merchantName, description, note, amountMinor, currency };
      derivedRows.push({
        id,
        normalizedMerchant,
        merchantName,
        searchIndexText: buildSearchIndexText(searchableFields),
        fingerprint: getAccountFingerprinter(accountId)({ date, amountMinor, normalizedMerchant }),
      });
    }
  });
  return derivedRows;
}

/**
 * Gives a rule one pattern for each key that its transactions now have. The result is oldest
 * first, so of two rules whose keys merged, the newer is stored last and replaces the other.
 */
function migrateRules(
  rules: readonly CategoryRule[],
  { rowsByOldKey, getNewKey }: KeyMigration,
  createId: () => string,
): CategoryRule[] {
  return [...rules]
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
    .flatMap((rule) => {
      const descriptions = rowsByOldKey.get(rule.pattern)?.map((row) => row.description);
      const patterns = new Set((descriptions ?? [rule.pattern]).map(getNewKey));
      return [...patterns].map((pattern, index) =>
        index === 0 ? { ...rule, pattern } : { ...rule, pattern, id: createId(), hits: 0 },
      );
    });
}

/** An old key may split into several merchants; the charge nearest in price tells which is meant. */
function getDecisionKey(decision: DecisionKey, { rowsByOldKey, getNewKey }: KeyMigration): string {
  const getDistance = (row: Transaction): number =>
    Math.abs(row.amountMinor + decision.amountMinor);
  const [nearestRow] = (rowsByOldKey.get(decision.normalizedMerchant) ?? [])
    .filter(({ accountId }) => accountId === decision.accountId)
    .sort((left, right) => getDistance(left) - getDistance(right));
  return getNewKey(nearestRow?.description ?? decision.normalizedMerchant);
}

/** Derives everything that depends on merchant keys again, when another normaliser stored them. */
export async function upgradeMerchantKeys(context: UseCaseContext): Promise<void> {
  const settings = await context.database.read(findSettings);
  if (!settings || settings.normalizerVersion === NORMALIZER_VERSION) return;

  const { createMerchantNormalizer } = await import("@/lib/merchant/normalize-merchant");
  const getMerchant = createMerchantNormalizer();
  const getNewKey = (description: string): string => getMerchant(description).normalizedMerchant;
  const task = createTask();

  await context.database.write(async (session) => {
    const rows = await listAllTransactions(session);
    await replaceDerivedFields(session, await deriveFields(rows, getMerchant, task), task);

    const migration = { rowsByOldKey: groupBy(rows, (row) => row.normalizedMerchant), getNewKey };
    const rules = await listCategoryRules(session);
    await replaceCategoryRules(session, migrateRules(rules, migration, context.createId));
    for (const decision of await listDecisionKeys(session)) {
      await updateDecisionMerchant(session, decision.id, getDecisionKey(decision, migration));
    }

    for (const [accountId, accountRows] of groupBy(rows, (row) => row.accountId)) {
      // The old keys are in scope so that the series stored under them are removed.
      const keys = accountRows.flatMap((row) => [
        row.normalizedMerchant,
        getNewKey(row.description),
      ]);
      const scope = { accountId, normalizedMerchants: [...new Set(keys)] };
      await refreshRecurringSeries(context, session, scope, task);
    }
    await updateSettings(session, { normalizerVersion: NORMALIZER_VERSION });
  });
}
