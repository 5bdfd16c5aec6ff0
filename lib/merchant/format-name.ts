import type { Token } from "./tokenize-description";

const KEPT_SEPARATORS = new Set(["&", " & ", "-", "+", " + "]);
const INITIALS_PATTERN = /^(?!st$|mr$|mrs$|dr$)[b-df-hj-np-tv-xz]{1,5}$/;
// The first letter, and the letter after the apostrophe of O'Neil or L'Atelier.
const CAPITAL_PATTERN = /^(?:[dlo]['’])?./u;

/** Joins `tokens` into a readable name, in title case unless the bank wrote mixed case. */
export function formatName(tokens: Token[]): string {
  let name = "";
  for (const token of tokens) {
    if (name !== "") name += KEPT_SEPARATORS.has(token.separator) ? token.separator : " ";
    name += formatToken(token, name === "");
  }
  return name;
}

function formatToken({ kind, text, folded }: Token, isFirst: boolean): string {
  if (kind === "name") return text;
  if (INITIALS_PATTERN.test(folded)) return text.toUpperCase();

  // Lower-casing the Turkish İ leaves a combining dot.
  const lowerCase = text.toLowerCase().replaceAll("i\u0307", "i");
  if (text !== lowerCase && text !== text.toUpperCase()) return text;
  if (kind === "connector" && !isFirst) return lowerCase;
  if (kind === "word" && folded.length <= 2 && !/^(?:st|mr|dr)$/.test(folded)) return text;

  const capitalLength = CAPITAL_PATTERN.exec(lowerCase)?.[0].length ?? 0;
  return text.slice(0, capitalLength).toUpperCase() + lowerCase.slice(capitalLength);
}
