import { z } from "zod";
import { normalizeFigure } from "@/lib/statement/normalize-figure";

// Every pair of real currencies lies within these bounds. A far smaller rate could make a total
// overflow SQLite's integers.
const MIN_RATE = 0.000_000_1;
const MAX_RATE = 10_000_000;

const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

/** Reads a typed rate, with a decimal point or comma. Each message is an i18n key. */
export const rateSchema = z
  .string()
  .overwrite(normalizeFigure)
  .min(1, "settings.rates.errors.required")
  .regex(DECIMAL_PATTERN, "settings.rates.errors.notNumber")
  .transform((text) => Number(text.replace(",", ".")))
  .pipe(
    z
      .number("settings.rates.errors.outOfRange")
      .positive("settings.rates.errors.notPositive")
      .min(MIN_RATE, "settings.rates.errors.outOfRange")
      .max(MAX_RATE, "settings.rates.errors.outOfRange"),
  );
