import { memoize } from "@/lib/collections";
import { type ColumnMapping, type DateFormat, isSignedByBalanceColumn } from "../column-mapping";
import { getDateText } from "../date-text";
import type { DateOrderQuestion, MappingQuestion, SignQuestion } from "../mapping-question";
import { parseDate } from "../parse-date";
import { createRowReader } from "../rows/read-row";
import { findAmountsByBalance } from "../rows/sign-by-balance";

import { type DetectionContext, readSampleEntries } from "./detection-context";

/** Asks about the first row that `formats` read differently. */
export function createDateOrderQuestion(
  context: DetectionContext,
  mapping: ColumnMapping,
  formats: DateFormat[],
): DateOrderQuestion | null {
  const orderedFormats = [
    mapping.dateFormat,
    ...formats.filter((format) => format !== mapping.dateFormat),
  ];
  const listAnswers = memoize((dateText: string) =>
    orderedFormats.flatMap((dateFormat) => {
      const date = parseDate(dateText, dateFormat);
      return date ? [{ date, mappingPatch: { dateFormat } }] : [];
    }),
  );
  for (const row of context.dataRows) {
    const dateText = getDateText(row, mapping.dateColumn);
    const answers = listAnswers(dateText);
    if (new Set(answers.map(({ date }) => date)).size < 2) continue;
    const outcome = createRowReader(context.table, mapping, context.accountCurrency)(row);
    const description = "date" in outcome ? outcome.description : "";
    return {
      kind: "date_order",
      example: { lineNumber: row.lineNumber, dateText, description },
      answers,
    };
  }
  return null;
}

/** Asks about the first amount whose direction nothing in the file gives, a positive one if any. */
export function createSignQuestion(
  context: DetectionContext,
  mapping: ColumnMapping,
): SignQuestion | null {
  const entries = readSampleEntries(context, {
    ...mapping,
    spendingSign: "negative",
    feeColumn: null,
  });
  const knownAmounts = isSignedByBalanceColumn(mapping) ? findAmountsByBalance(entries) : null;
  const openEntries = entries.filter(({ lineNumber }) => !knownAmounts?.has(lineNumber));
  const entry =
    openEntries.find(({ amountMinor }) => amountMinor > 0) ??
    openEntries.find(({ amountMinor }) => amountMinor < 0);
  if (!entry) return null;
  const { lineNumber, date, description, amountMinor, currency } = entry;
  const writtenSign = amountMinor > 0 ? "positive" : "negative";
  const otherSign = amountMinor > 0 ? "negative" : "positive";
  const answers: SignQuestion["answers"] = [
    { direction: "out", mappingPatch: { spendingSign: writtenSign } },
    { direction: "in", mappingPatch: { spendingSign: otherSign } },
  ];
  return {
    kind: "sign",
    example: { lineNumber, date, description, magnitudeMinor: Math.abs(amountMinor), currency },
    answers: mapping.spendingSign === writtenSign ? answers : answers.toReversed(),
  };
}

/** Asks for the columns that are missing, or that were only guessed. */
export function createColumnsQuestion(
  mapping: ColumnMapping,
  isAmountSettled: boolean,
): MappingQuestion | null {
  const isUnsettled = {
    date: mapping.dateColumn === null,
    description: mapping.descriptionColumns.length === 0 && mapping.payeeColumn === null,
    amount: !isAmountSettled,
  };
  const unsettledRoles = (["date", "description", "amount"] as const).filter(
    (role) => isUnsettled[role],
  );
  return unsettledRoles.length > 0 ? { kind: "columns", unsettledRoles } : null;
}
