import type { CategoryRulePattern } from "@/lib/categorization/match-rule";
import { padDateRange } from "@/lib/dates/iso-date";
import { listCategories } from "@/lib/db/categories";
import { listCategoryRules, listManualAssignments } from "@/lib/db/category-rules";
import { listFingerprints, listStoredPayments } from "@/lib/db/imported-transactions";
import type { Account } from "@/lib/db/schema/accounts";
import type { ImportBatch } from "@/lib/db/schema/imports";
import { findDateRange } from "@/lib/import/find-date-range";
import { createFingerprinter } from "@/lib/import/fingerprint";
import {
  LIKELY_DUPLICATE_WINDOW_DAYS,
  matchLikelyDuplicates,
} from "@/lib/import/likely-duplicates";
import type { PreparedImport, PreparedRow } from "@/lib/import/prepared-import";
import type { ParsedRow } from "@/lib/statement/parsed-row";
import { forEachChunk, type Task } from "@/lib/tasks/task";
import { replaceMalformedCharacters } from "@/lib/text/replace-malformed-characters";
import type { UseCaseContext } from "./use-case-context";

type PrepareImportInput = {
  /** The account need not be stored yet. */
  account: Account;
  source: ImportBatch["source"];
  rows: readonly ParsedRow[];
};

/** Loads the word lists on first use, which keeps them out of start-up. */
async function createRowPreparer(
  { database }: UseCaseContext,
  accountCurrency: string,
  rules: CategoryRulePattern[],
  reservedFingerprints?: ReadonlySet<string>,
): Promise<(row: ParsedRow) => PreparedRow> {
  const { createMerchantNormalizer } = await import("@/lib/merchant/normalize-merchant");
  const { createCategorizer } = await import("@/lib/categorization/create-categorizer");
  const categorize = await database.read(async (session) => {
    const categories = await listCategories(session);
    return createCategorizer({
      rules,
      manualAssignments: await listManualAssignments(session),
      categoryIdsByKey: new Map(categories.flatMap(({ key, id }) => (key ? [[key, id]] : []))),
      accountCurrency,
    });
  });
  const getMerchant = createMerchantNormalizer();
  const getFingerprint = createFingerprinter(reservedFingerprints);

  // Fields are listed because object spread is slow on Hermes, and this runs once per row.
  return ({ lineNumber, date, description: sourceText, amountMinor, currency }) => {
    const description = replaceMalformedCharacters(sourceText);
    const merchant = getMerchant(description);
    const { normalizedMerchant, merchantName } = merchant;
    const { categoryId, categorySource, ruleId } = categorize(merchant, amountMinor);
    return {
      lineNumber,
      date,
      description,
      amountMinor,
      currency,
      normalizedMerchant,
      merchantName,
      categoryId,
      categorySource,
      ruleId,
      fingerprint: getFingerprint({ date, amountMinor, normalizedMerchant }),
    };
  };
}

/** Categorises `rows` and separates the new ones from those already stored. Writes nothing. */
export async function prepareImport(
  context: UseCaseContext,
  { account, source, rows }: PrepareImportInput,
  task: Task,
): Promise<PreparedImport> {
  const dateRange = await findDateRange(rows, task);
  if (!dateRange) return { newRows: [], duplicateRows: [], likelyDuplicates: [], rules: [] };

  const isScreenshot = source === "screenshot";
  const accountRange = {
    accountId: account.id,
    ...padDateRange(dateRange, LIKELY_DUPLICATE_WINDOW_DAYS),
  };
  const { rules, storedFingerprints, similarRows } = await context.database.read(
    async (session) => ({
      rules: await listCategoryRules(session),
      storedFingerprints: await listFingerprints(session, accountRange),
      // A screenshot row may repeat any stored row; a file row only one from a screenshot.
      similarRows: await listStoredPayments(
        session,
        accountRange,
        isScreenshot ? undefined : "screenshot",
      ),
    }),
  );

  // A confirmed screenshot row is always imported, so it needs a fingerprint that is still free.
  const reservedFingerprints = isScreenshot ? storedFingerprints : undefined;
  const prepareRow = await createRowPreparer(
    context,
    account.currency,
    rules,
    reservedFingerprints,
  );
  await task.checkpoint(0);
  const unseenRows: PreparedRow[] = [];
  const duplicateRows: PreparedRow[] = [];
  await forEachChunk(rows, task, (chunk) => {
    for (const row of chunk.map(prepareRow)) {
      (storedFingerprints.has(row.fingerprint) ? duplicateRows : unseenRows).push(row);
    }
  });

  const matchedFingerprints = new Set(duplicateRows.map(({ fingerprint }) => fingerprint));
  const matches = matchLikelyDuplicates(
    unseenRows,
    similarRows.filter(({ fingerprint }) => !matchedFingerprints.has(fingerprint)),
  );
  return {
    newRows: unseenRows.filter((row) => !matches.has(row)),
    duplicateRows,
    likelyDuplicates: [...matches]
      .map(([row, storedRow]) => ({ row, storedRow }))
      .sort((left, right) => left.row.lineNumber - right.row.lineNumber),
    rules,
  };
}
