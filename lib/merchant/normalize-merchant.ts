import { foldText } from "@/lib/text/fold-text";

export type Merchant = {
  /** The folded key: at most 3 tokens joined by one space, never empty. */
  normalizedMerchant: string;
  /** The readable name, with its accents. */
  merchantName: string;
  /** The folded wording without references, dates and digits, for keyword matching. */
  keywordText: string;
};

export function normalizeMerchant(description: string): Merchant {
  const words = description.split(/[^\p{L}\p{M}\p{N}]+/u).filter((word) => /^\D+$/.test(word));
  const merchantName = words.slice(0, 3).join(" ") || "?";
  return {
    normalizedMerchant: foldText(merchantName),
    merchantName,
    keywordText: foldText(words.join(" ")),
  };
}
