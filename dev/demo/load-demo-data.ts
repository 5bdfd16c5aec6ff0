import { toIsoDate } from "@/lib/dates/iso-date";
import { upsertExchangeRate } from "@/lib/db/exchange-rates";
import { listTransferSuggestions } from "@/lib/db/transfer-suggestions";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import { setTransferStatus } from "@/lib/use-cases/set-transfer-status";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { createAccount } from "../create-context";
import { createStatementFile } from "../create-statement-file";
import { importStatement } from "../import-statement";
import { generateDemoRows, TOP_UP_MINOR } from "./generate-demo-rows";
import type { DemoAccountName } from "./payees";

const DEMO_ACCOUNTS: { name: DemoAccountName; currency: string; fileName: string }[] = [
  { name: "Checking", currency: "EUR", fileName: "checking.csv" },
  { name: "Credit card", currency: "EUR", fileName: "card-statement.csv" },
  { name: "US account", currency: "USD", fileName: "us-account.csv" },
];

/** Leaves the small top-ups of the card as the transfers that are still to review. */
async function excludeCardRepayments(context: UseCaseContext): Promise<void> {
  const suggestions = await context.database.read(listTransferSuggestions);
  const pairs = suggestions.filter(({ incoming }) => incoming.amountMinor !== TOP_UP_MINOR);
  await setTransferStatus(context, { pairs, status: "confirmed" });
}

/** Fills an empty database through the app's own import code. */
export async function loadDemoData(context: UseCaseContext): Promise<void> {
  const now = context.getCurrentTime();
  const rows = generateDemoRows(toIsoDate(now));
  await completeOnboarding(context, "EUR");
  for (const { name, currency, fileName } of DEMO_ACCOUNTS) {
    const accountRows = rows.filter(({ account }) => account === name);
    const file = createStatementFile(fileName, currency, accountRows);
    await importStatement(context, createAccount(context, name, currency), file);
  }
  await context.database.write((session) =>
    upsertExchangeRate(session, {
      currency: "USD",
      ratePerBase: 1.1,
      updatedAt: now.toISOString(),
    }),
  );
  await excludeCardRepayments(context);
}
