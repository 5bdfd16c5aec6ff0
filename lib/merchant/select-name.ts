import type { Token } from "./tokenize-description";
import { LOCATION_CODES } from "./vocabulary";

export const MAXIMUM_TOKEN_COUNT = 3;

/** The statement reader puts this between the counterparty and the memo. */
const COLUMN_SEPARATOR = "·";
const FIELD_SEPARATOR_PATTERN = /[,;:|/\\(•\n\t>]|\s-|-\s|\s\s/;

/** Returns the tokens that name the merchant, or none when `tokens` is only channel wording. */
export function selectName(tokens: Token[]): Token[] {
  const name: Token[] = [];
  let index = findNameStart(tokens, 0);
  for (let token = tokens[index]; token; token = tokens[index]) {
    if (name.length === MAXIMUM_TOKEN_COUNT || isNameEnd(name, token, tokens, index)) break;
    if (!isNoise(token)) name.push(token);
    // In "<unlisted word> PAYMENT TO 1234 TESCO" the merchant is still to come.
    const isNameAhead = token.kind === "channel" && tokens[index + 1]?.kind === "connector";
    index = isNameAhead ? findNameStart(tokens, index) : index + 1;
  }
  while (name.length > 1 && isTrailingConnector(name.at(-1))) name.pop();
  return name;
}

/** A single letter stays, as in "Triple Z". */
function isTrailingConnector(token: Token | undefined): boolean {
  return token?.kind === "connector" && token.folded.length > 1;
}

/** Whether `token` is never part of a name. */
function isNoise(token: Token | undefined): boolean {
  const kind = token?.kind;
  return kind === "channel" || kind === "label" || kind === "reference" || kind === "figure";
}

function findNameStart(tokens: Token[], startIndex: number): number {
  let index = startIndex;
  while (isPrefix(tokens, index)) index++;
  return index;
}

function isPrefix(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  switch (token?.kind) {
    case "connector":
      return previous !== undefined;
    case "article":
      return previous !== undefined && isNoise(next);
    case "month": {
      // May, Jan and Marco also start names, so a month needs a day, a year or a billing word.
      const isAfterDay = previous?.kind === "reference" && previous.folded.length <= 2;
      return isAfterDay || next?.kind === "billing" || isNoise(next);
    }
    default:
      return isNoise(token);
  }
}

function isNameEnd(name: Token[], token: Token, tokens: Token[], index: number): boolean {
  if (name.length > 0 && token.separator.includes(COLUMN_SEPARATOR)) return true;
  if (isIncomplete(name, token)) return false;

  // A single word before channel wording or punctuation may be channel wording that no list has.
  const isNameCertain = name.length > 1 || name[0]?.kind === "name";
  if (
    isNameCertain &&
    (token.kind === "channel" || FIELD_SEPARATOR_PATTERN.test(token.separator))
  ) {
    return true;
  }

  switch (token.kind) {
    case "reference":
    case "label":
    case "month":
    case "billing":
    case "legalSuffix":
      return true;
    case "city":
      return name.at(-1)?.kind !== "connector";
    default:
      return isTrailingLocation(tokens, index);
  }
}

/** Whether ending `name` before `token` would give one key to many: "Hotel", "Café de". */
function isIncomplete(name: Token[], token: Token): boolean {
  const isGeneric = name.every(
    ({ kind }) => kind === "generic" || kind === "article" || kind === "connector",
  );
  if (!isGeneric) return false;
  const isProperNoun = token.kind === "month" || token.kind === "city";
  return name.length <= 1 || name.at(-1)?.kind !== "generic" || isProperNoun;
}

/** Whether only state and country codes stand between `index` and the end of the field. */
function isTrailingLocation(tokens: Token[], index: number): boolean {
  let endIndex = index;
  while (LOCATION_CODES.has(tokens[endIndex]?.folded ?? "")) endIndex++;
  const next = tokens[endIndex];
  return endIndex > index && (!next || isNoise(next) || next.kind === "city");
}
