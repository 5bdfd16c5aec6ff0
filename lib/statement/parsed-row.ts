import type { IsoDate } from "@/lib/dates/iso-date";

/** One transaction read from a file or a screenshot. Both kinds of import meet at this type. */
export type ParsedRow = {
  /** 1-based position in the source; unique within one import. */
  lineNumber: number;
  date: IsoDate;
  description: string;
  /** Negative for spending; never zero. */
  amountMinor: number;
  currency: string;
};
