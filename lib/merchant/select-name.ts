import { isPrefixKind, type Token } from "./tokenize-description";
import { LOCATION_CODES } from "./vocabulary";

export const MAXIMUM_TOKEN_COUNT = 3;

const FIELD_SEPARATOR_PATTERN = /[,;:|/\\(·•\n\t>]|\s-|-\s|\s\s/;

/** Returns the tokens that name the merchant, or none when `tokens` is only channel wording. */
export function selectName(tokens: Token[]): Token[] {
  const name: Token[] = [];
  for (let index = findNameStart(tokens); name.length < MAXIMUM_TOKEN_COUNT; index++) {
    const token = tokens[index];
    if (!token || isNameEnd(name, token, tokens[index + 1])) break;
    if (!isPrefixKind(token.kind)) name.push(token);
    if (token.kind === "address") break;
  }
  while (name.length > 1 && name.at(-1)?.kind === "connector") name.pop();
  return name;
}

function findNameStart(tokens: Token[]): number {
  const start = tokens.findIndex((token, index) => !isPrefix(token, tokens, index));
  return start === -1 ? tokens.length : start;
}

function isPrefix(token: Token, tokens: Token[], index: number): boolean {
  if (token.kind === "connector") return index > 0;
  if (token.kind !== "month") return isPrefixKind(token.kind);
  // May, Jan and Marco also start names, so a month needs a day, a year or a billing word.
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  const isAfterDay = previous?.kind === "reference" && previous.folded.length <= 2;
  return isAfterDay || next?.kind === "billing" || (next !== undefined && isPrefixKind(next.kind));
}

function isNameEnd(name: Token[], token: Token, next: Token | undefined): boolean {
  if (isIncomplete(name, token)) return false;

  // A single word before channel wording or punctuation may be channel wording that no list has.
  const isFieldStart = token.kind === "channel" || FIELD_SEPARATOR_PATTERN.test(token.separator);
  if (isFieldStart && (name.length > 1 || name[0]?.kind === "name")) return true;

  switch (token.kind) {
    case "reference":
    case "label":
    case "month":
    case "billing":
    case "legalSuffix":
      return true;
    case "city":
      return name.at(-1)?.kind !== "connector";
    case "address":
      return token.separator !== "." && name.some(({ folded }) => folded === token.folded);
    default:
      return LOCATION_CODES.has(token.folded) && isLocationEnd(next);
  }
}

/** Whether ending `name` before `token` would give one key to many: "Hotel", "Café de". */
function isIncomplete(name: Token[], token: Token): boolean {
  if (!name.every(({ kind }) => kind === "generic" || kind === "connector")) return false;
  const isProperNoun = token.kind === "month" || token.kind === "city";
  return name.length <= 1 || name.at(-1)?.kind === "connector" || isProperNoun;
}

function isLocationEnd(next: Token | undefined): boolean {
  return !next || isPrefixKind(next.kind) || LOCATION_CODES.has(next.folded);
}
