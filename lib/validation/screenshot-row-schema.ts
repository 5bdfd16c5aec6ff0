import { z } from "zod";
import type { IsoDate } from "@/lib/dates/iso-date";
import { getCurrencyDecimals } from "@/lib/money/currencies";
import { normalizeFigure } from "@/lib/statement/normalize-figure";
import { parseAmount } from "@/lib/statement/parse-amount";
import type { ParsedRow } from "@/lib/statement/parsed-row";

/** Has no group separators, because a typed "1.234" could be read in two ways. */
const AMOUNT_PATTERN = /^\d*(?:[.,](\d*))?$/;

/** The editable fields of a screenshot row. A field that was not recognised is "". */
export type RowValues = {
  date: IsoDate;
  description: string;
  amountText: string;
  direction: "out" | "in";
  /** Null while the category is the suggested one. */
  categoryId: string | null;
};

/** Reads a typed amount, with a decimal point or comma, as positive minor units. */
function createMagnitudeSchema(currency: string): z.ZodType<number, string> {
  const decimals = getCurrencyDecimals(currency);
  const countDecimals = (text: string): number => AMOUNT_PATTERN.exec(text)?.[1]?.length ?? 0;
  return z
    .string()
    .overwrite(normalizeFigure)
    .min(1, "screenshot.errors.amountRequired")
    .regex(AMOUNT_PATTERN, "screenshot.errors.amountInvalid")
    .refine((text) => countDecimals(text) <= decimals, "screenshot.errors.amountTooPrecise")
    .transform((text) => parseAmount(text.replace(",", "."), ".", decimals) ?? 0)
    .refine((magnitudeMinor) => magnitudeMinor > 0, "screenshot.errors.amountInvalid");
}

/** Validates a row in `currency`. Each message is an i18n key. */
export function createScreenshotRowSchema(
  currency: string,
  today: IsoDate,
): z.ZodType<Omit<ParsedRow, "lineNumber">, RowValues> {
  return z
    .object({
      date: z.iso
        .date("screenshot.errors.dateRequired")
        .refine((date) => date <= today, "screenshot.errors.dateInFuture"),
      description: z.string().trim().min(1, "screenshot.errors.descriptionRequired"),
      amountText: createMagnitudeSchema(currency),
      direction: z.enum(["out", "in"]),
      categoryId: z.string().nullable(),
    })
    .transform(({ date, description, amountText: magnitudeMinor, direction }) => ({
      date,
      description,
      amountMinor: direction === "out" ? -magnitudeMinor : magnitudeMinor,
      currency,
    }));
}
