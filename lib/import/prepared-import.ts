import type { CategoryRulePattern } from "@/lib/categorization/match-rule";
import type { CategorySource } from "@/lib/categorization/system-categories";
import type { IsoDate } from "@/lib/dates/iso-date";
import type { ParsedRow } from "@/lib/statement/parsed-row";

/** A parsed row with everything that is derived before Review. */
export type PreparedRow = ParsedRow & {
  normalizedMerchant: string;
  merchantName: string;
  fingerprint: string;
  categoryId: string;
  categorySource: CategorySource;
  /** The rule that chose the category. */
  ruleId: string | null;
};

/** A row that is new by its fingerprint but resembles `storedRow`. The user decides. */
export type LikelyDuplicate = {
  row: PreparedRow;
  storedRow: { date: IsoDate; merchantName: string };
};

/** Every input row is in exactly one list, and each list keeps the input order. */
export type PreparedImport = {
  newRows: PreparedRow[];
  duplicateRows: PreparedRow[];
  likelyDuplicates: LikelyDuplicate[];
  /** The stored rules, which a choice in Review competes with. */
  rules: CategoryRulePattern[];
};
