import { toIsoDate } from "@/lib/dates/iso-date";
import { addMonthsToMonth, getDateInMonth, getMonth } from "@/lib/dates/iso-month";
import { listCategories } from "@/lib/db/categories";
import { listUncategorisedMerchants } from "@/lib/db/uncategorised-spending";
import { categorizeMerchant } from "@/lib/use-cases/categorize-merchant";
import { completeOnboarding } from "@/lib/use-cases/complete-onboarding";
import { saveCategory } from "@/lib/use-cases/save-category";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";
import { createAccount } from "../create-context";
import { createStatementFile } from "../create-statement-file";
import { importStatement } from "../import-statement";

type Payment = [description: string, amountMinor: number];

const CATEGORY_COUNT = 30;
const DAY_COUNT = 28;
const SALARY: Payment = ["ALDER & FINCH LTD SALARY", 392_000];

/** Imports `payments` on consecutive days of the previous month. */
async function importOneMonth(context: UseCaseContext, payments: Payment[]): Promise<void> {
  const month = addMonthsToMonth(getMonth(toIsoDate(context.getCurrentTime())), -1);
  const rows = payments.map(([description, amountMinor], index) => ({
    date: getDateInMonth(month, (index % DAY_COUNT) + 1),
    description,
    amountMinor,
  }));
  await completeOnboarding(context, "EUR");
  const file = createStatementFile("checking.csv", "EUR", rows);
  await importStatement(context, createAccount(context, "Checking", "EUR"), file);
}

export function loadIncomeOnly(context: UseCaseContext): Promise<void> {
  return importOneMonth(context, [SALARY]);
}

export function loadOneCategory(context: UseCaseContext): Promise<void> {
  return importOneMonth(context, [["GREEN BASKET SUPERMARKET", -4218]]);
}

/** Two of its three categories are each under 1% of the spending. */
export function loadSmallSlices(context: UseCaseContext): Promise<void> {
  return importOneMonth(context, [
    SALARY,
    ["HARTMANN LETTINGS RENT", -115_000],
    ["COFFEE CORNER", -460],
    ["METRO TRANSIT", -90],
  ]);
}

export async function loadManyCategories(context: UseCaseContext): Promise<void> {
  const payments = Array.from({ length: CATEGORY_COUNT }, (_, index): Payment => {
    const letters = String.fromCharCode(65 + (index % 26), 65 + Math.floor(index / 26));
    return [`ZELK${letters}OVA`, -1500 - index * 210];
  });
  await importOneMonth(context, payments);
  const { read } = context.database;
  const merchants = await read((session) => listUncategorisedMerchants(session, CATEGORY_COUNT));
  const systemCategories = await read(listCategories);
  for (const [index, { normalizedMerchant }] of merchants.entries()) {
    const name = `Project ${index + 1}`;
    const color = systemCategories[index % systemCategories.length]?.color ?? "#8A8A96";
    await saveCategory(context, { name, color, icon: "tag" });
    const categoryId = (await read(listCategories)).find((entry) => entry.name === name)?.id;
    if (categoryId) await categorizeMerchant(context, { normalizedMerchant, categoryId });
  }
}
