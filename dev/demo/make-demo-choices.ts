import type { CategoryKey } from "@/lib/categorization/system-categories";
import { listCategories } from "@/lib/db/categories";
import { transactions } from "@/lib/db/schema/transactions";
import { listSeriesSummaries } from "@/lib/db/series-summaries";
import { listTransferSuggestions } from "@/lib/db/transfer-suggestions";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import { setSeriesStatus } from "@/lib/use-cases/set-series-status";
import { setTransferStatus } from "@/lib/use-cases/set-transfer-status";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { TOP_UP_MINOR } from "./generate-demo-rows";

/** Each `payee` is a part of a description. */
const RULES: { payee: string; categoryKey: CategoryKey }[] = [
  { payee: "COFFEE CORNER", categoryKey: "eating_out" },
  { payee: "MILLSTONE BAKERY", categoryKey: "groceries" },
  { payee: "FOLIO BOOKSTORE", categoryKey: "education" },
  { payee: "STREAMFLIX", categoryKey: "entertainment" },
  { payee: "TUNEBOX", categoryKey: "entertainment" },
  { payee: "NORDRAIL", categoryKey: "travel" },
];
const NOTES = [
  { payee: "OSTERIA LUME", note: "Birthday dinner with Sam" },
  { payee: "VOLT ELECTRONICS", note: "Two-year guarantee, receipt in the drawer" },
];
const UNREVIEWED_SERIES_PATTERN = /tunebox/i;

/** Leaves the small top-ups of the card as the transfers that are still to review. */
async function excludeCardRepayments(context: UseCaseContext): Promise<void> {
  const suggestions = await context.database.read(listTransferSuggestions);
  const pairs = suggestions.filter(({ incoming }) => incoming.amountMinor !== TOP_UP_MINOR);
  await setTransferStatus(context, { pairs, status: "confirmed" });
}

async function addRulesAndNotes(context: UseCaseContext): Promise<void> {
  const { read } = context.database;
  const categories = await read(listCategories);
  const rows = await read((session) =>
    session.select().from(transactions).orderBy(transactions.date),
  );
  const findLatestRow = (payee: string) => rows.findLast((row) => row.description.includes(payee));

  for (const { payee, categoryKey } of RULES) {
    const normalizedMerchant = findLatestRow(payee)?.normalizedMerchant;
    const categoryId = categories.find(({ key }) => key === categoryKey)?.id;
    if (normalizedMerchant && categoryId) {
      await categorizeMerchant(context, { normalizedMerchant, categoryId });
    }
  }
  for (const { payee, note } of NOTES) {
    const id = findLatestRow(payee)?.id;
    if (id) await saveTransactionNote(context, { id, note });
  }
}

async function confirmSeries(context: UseCaseContext): Promise<void> {
  const seriesIds = (await context.database.read(listSeriesSummaries))
    .filter(({ merchantName }) => !UNREVIEWED_SERIES_PATTERN.test(merchantName))
    .map(({ id }) => id);
  await setSeriesStatus(context, { seriesIds, status: "confirmed" });
}

/** Makes the choices of a regular user, and leaves a few of each kind to make. */
export async function makeDemoChoices(context: UseCaseContext): Promise<void> {
  await excludeCardRepayments(context);
  await addRulesAndNotes(context);
  await confirmSeries(context);
}
