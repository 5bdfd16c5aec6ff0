import { memoize } from "@/lib/collections";
import { foldText } from "@/lib/text/fold-text";
import { formatName } from "./format-name";
import { maskReferences } from "./mask-references";
import { isParticle, MAXIMUM_TOKEN_COUNT, selectName } from "./select-name";
import { type Token, tokenizeDescription } from "./tokenize-description";
import { isListedName } from "./vocabulary";

export type Merchant = {
  /** The folded key: at most 3 tokens joined by one space, never empty. */
  normalizedMerchant: string;
  /** The readable name, with its accents. */
  merchantName: string;
  /** The folded wording without references and dates, for keyword matching. */
  keywordText: string;
};

const MAXIMUM_DESCRIPTION_LENGTH = 400;
const UNNAMED_MERCHANT: Merchant = { normalizedMerchant: "?", merchantName: "?", keywordText: "" };

/** Derives the merchant's key, name and keyword text from a bank's `description` alone. */
export function normalizeMerchant(description: string): Merchant {
  return deriveMerchant(reduceDescription(description));
}

/**
 * Returns `normalizeMerchant` with a cache that repeat visits to a shop share. The cache holds
 * transaction text, so keep the function for one job only.
 */
export function createMerchantNormalizer(): (description: string) => Merchant {
  const getMerchant = memoize(deriveMerchant);
  return (description) => getMerchant(reduceDescription(description));
}

function reduceDescription(description: string): string {
  return maskReferences(description.slice(0, MAXIMUM_DESCRIPTION_LENGTH));
}

function deriveMerchant(description: string): Merchant {
  const tokens = tokenizeDescription(description);
  if (tokens.length === 0) return UNNAMED_MERCHANT;

  const name = selectName(tokens);
  const wording = tokens.filter(
    (token, index) => isWording(token, tokens[index - 1]) || name.includes(token),
  );
  // Without a name the channel wording stands in, and without that the numbers do.
  const fallback = wording.length > 0 ? wording : tokens;
  const nameTokens = name.length > 0 ? name : fallback.slice(0, MAXIMUM_TOKEN_COUNT);
  return {
    normalizedMerchant: createKey(nameTokens),
    merchantName: formatName(nameTokens),
    keywordText: wording.map((token) => token.folded).join(" "),
  };
}

function isWording({ kind }: Token, previous: Token | undefined): boolean {
  // A merchant category code is the one number that says what a merchant sells.
  if (previous?.folded === "mcc") return true;
  return kind !== "reference" && kind !== "figure" && kind !== "month";
}

function createKey(tokens: Token[]): string {
  const words = tokens.flatMap(listKeyWords);
  if (words.length <= MAXIMUM_TOKEN_COUNT) return words.join(" ");

  // A longer name has its distinctive word last: "Pharmacie de la Gare" gives "pharmacie gare".
  return tokens
    .filter((token, index) => index === 0 || !isParticle(token))
    .slice(-MAXIMUM_TOKEN_COUNT)
    .flatMap(listKeyWords)
    .slice(0, MAXIMUM_TOKEN_COUNT)
    .join(" ");
}

/** A listed phrase is one token of several words. A listed name gives its usual spelling. */
function listKeyWords({ kind, text, folded }: Token): string[] {
  return (isListedName(kind) ? foldText(text).replace("'", "") : folded).split(" ");
}
