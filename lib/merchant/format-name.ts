import type { Token } from "./tokenize-description";
import { isListedName } from "./vocabulary";

const KEPT_SEPARATORS = new Set(["&", " & ", "-", "+", " + "]);
const TITLE_PATTERN = /^(?:st|rd|mr|mrs|ms|dr)$/;
const INITIALS_PATTERN = /^[b-df-hj-np-tv-xz]{1,5}$|[&.]/i;
// The first letter of each word, and the letter after the apostrophe of O'Neil or L'Atelier.
const CAPITAL_PATTERN = /(?:^| )(?:[dlo]['’])?./gu;

/** Joins `tokens` into a readable name, in title case unless the bank wrote mixed case. */
export function formatName(tokens: Token[]): string {
  let name = "";
  for (const [index, token] of tokens.entries()) {
    if (index > 0) name += KEPT_SEPARATORS.has(token.separator) ? token.separator : " ";
    name += formatToken(token, tokens[index - 1]);
  }
  return name;
}

function formatToken({ kind, text, folded }: Token, previous: Token | undefined): string {
  const upperCase = text.toUpperCase();
  const isMixedCase = text !== upperCase && text !== text.toLowerCase();
  if (isListedName(kind) || isMixedCase) return text;

  // Lower-casing the Turkish İ would leave a combining dot.
  const lowerCase = text.replaceAll("İ", "i").toLowerCase();
  const isParticle = kind === "connector" || (kind === "article" && previous?.kind === "connector");
  if (isParticle && previous && folded.length > 1) return lowerCase;

  const isInitials = INITIALS_PATTERN.test(text) || (kind === "word" && folded.length <= 2);
  if (isInitials && !TITLE_PATTERN.test(folded)) return upperCase;
  return lowerCase.replace(CAPITAL_PATTERN, (letters, offset: number) =>
    upperCase.slice(offset, offset + letters.length),
  );
}
