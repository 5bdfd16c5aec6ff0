import { toIsoDate } from "@/lib/dates/iso-date";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import { setExchangeRate } from "@/lib/use-cases/set-exchange-rate";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { createAccount } from "../create-context";
import { createStatementFile } from "../create-statement-file";
import { importStatement } from "../import-statement";
import { generateDemoRows } from "./generate-demo-rows";
import { makeDemoChoices } from "./make-demo-choices";
import type { DemoAccountName } from "./payees";

const DEMO_ACCOUNTS: { name: DemoAccountName; currency: string; fileName: string }[] = [
  { name: "Checking", currency: "EUR", fileName: "checking.csv" },
  { name: "Credit card", currency: "EUR", fileName: "card-statement.csv" },
  { name: "US account", currency: "USD", fileName: "us-account.csv" },
];

/** Fills an empty database through the app's own import code. */
export async function loadDemoData(context: UseCaseContext): Promise<void> {
  const rows = generateDemoRows(toIsoDate(context.getCurrentTime()));
  await completeOnboarding(context, "EUR");
  for (const { name, currency, fileName } of DEMO_ACCOUNTS) {
    const accountRows = rows.filter(({ account }) => account === name);
    const file = createStatementFile(fileName, currency, accountRows);
    await importStatement(context, createAccount(context, name, currency), file);
  }
  await setExchangeRate(context, { currency: "USD", ratePerBase: 1.1 });
  await makeDemoChoices(context);
}
