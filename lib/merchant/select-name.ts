import type { Token } from "./tokenize-description";
import { LOCATION_CODES } from "./vocabulary";

export const MAXIMUM_TOKEN_COUNT = 3;
const MAXIMUM_EXTENDED_TOKEN_COUNT = 6;

/** The statement reader puts this between the counterparty and the memo. */
const COLUMN_SEPARATOR = "·";
const FIELD_SEPARATOR_PATTERN = /[,;:|/\\(•\n\t>]|\s-|-\s|\s\s/;

/** Returns the tokens that name the merchant, or none when `tokens` is only channel wording. */
export function selectName(tokens: Token[]): Token[] {
  const name: Token[] = [];
  let index = findNameStart(tokens, 0);
  for (let token = tokens[index]; token; token = tokens[index]) {
    if (isFull(name) || isNameEnd(name, token, tokens, index)) break;
    if (!isSkipped(name, token)) name.push(token);
    // In "<unlisted word> PAYMENT TO 1234 TESCO" the merchant is still to come.
    const isNameAhead = token.kind === "channel" && tokens[index + 1]?.kind === "connector";
    index = isNameAhead ? findNameStart(tokens, index) : index + 1;
  }
  while (name.length > 1 && isTrailingConnector(name.at(-1))) name.pop();
  return name;
}

/** Whether `token` is a connector or an article. */
export function isParticle(token: Token | undefined): boolean {
  return token?.kind === "connector" || token?.kind === "article";
}

/** Whether `name` takes no more tokens. "Pharmacie de la" and "Auto Posto São" take more. */
function isFull(name: Token[]): boolean {
  if (name[0]?.kind === "chain" || name.length === MAXIMUM_EXTENDED_TOKEN_COUNT) return true;
  if (name.length < MAXIMUM_TOKEN_COUNT) return false;
  const distinctiveCount = name.filter((token) => !isGeneric(token)).length;
  return distinctiveCount >= (isParticle(name.at(-1)) ? 2 : 1);
}

function isSkipped(name: Token[], token: Token): boolean {
  if (isBillingOnly(name) && (token.kind === "month" || token.kind === "billing")) return true;
  const isRepeated = token.separator.includes("*") && token.folded === name.at(-1)?.folded;
  return isRepeated || isNoise(token);
}

/** Whether `name` is only a word such as "Rent" or "Salary", which the payee's name may follow. */
function isBillingOnly(name: Token[]): boolean {
  return name.length === 1 && name[0]?.kind === "billing";
}

function isGeneric(token: Token): boolean {
  return token.kind === "generic" || isParticle(token);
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
    case "connector": {
      // The letter of "to A Smith" or "E-Center" belongs to the name.
      const isInitial =
        token.folded.length === 1 && (previous?.kind === "connector" || next?.separator === "-");
      return previous !== undefined && !isInitial;
    }
    case "city":
      return next?.kind === "chain";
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
  if (isIncomplete(name, token) || (isBillingOnly(name) && token.kind !== "label")) return false;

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
  if (!name.every(isGeneric)) return false;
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
