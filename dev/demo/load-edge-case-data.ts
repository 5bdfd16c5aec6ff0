import { toIsoDate } from "@/lib/dates/iso-date";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { createAccount } from "../create-context";
import { createStatementFile } from "../create-statement-file";
import { importStatement } from "../import-statement";
import { generateDemoRows } from "./generate-demo-rows";

const RUPIAH_SCALE = 100_000;
const LONG_NAME = "DONAUDAMPFSCHIFFFAHRTSGESELLSCHAFT INTERNATIONALE";

/** Data that strains a layout: very large amounts, long names and a currency without a rate. */
export async function loadEdgeCaseData(context: UseCaseContext): Promise<void> {
  const rows = generateDemoRows(toIsoDate(context.getCurrentTime()));
  const rupiahRows = rows
    .filter(({ account }) => account !== "US account")
    .map((row) => ({
      ...row,
      description: row.description.replace(/HARTMANN|STREAMFLIX|GREEN BASKET/, `$& ${LONG_NAME}`),
      amountMinor: row.amountMinor * RUPIAH_SCALE,
    }));
  const dinarRows = rows.filter(({ account }) => account === "US account");

  await completeOnboarding(context, "IDR");
  await importStatement(
    context,
    createAccount(context, "Joint household account at the old bank", "IDR"),
    createStatementFile("account-statement-export-all-months-final.csv", "IDR", rupiahRows),
  );
  await importStatement(
    context,
    createAccount(context, "حساب الكويت 🌴", "KWD"),
    createStatementFile("kuwait.csv", "KWD", dinarRows),
  );
}
