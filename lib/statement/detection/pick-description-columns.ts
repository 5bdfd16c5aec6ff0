import { sumBy } from "@/lib/collections";
import type { ColumnMapping } from "../column-mapping";
import { countMatches, findBest, getMatchRatio } from "../scoring";
import type { Cell } from "../statement-table";
import { hasConcept } from "../vocabulary/header-concepts";
import { findDirection } from "../vocabulary/markers";
import { type ColumnProfile, getDistinctRatio, isConstant } from "./profile-columns";

const MAX_COLUMN_COUNT = 4;
/** Longer than a code or a flag such as "false". */
const MIN_NAME_LENGTH = 6;
const MIN_DISTINCT_RATIO = 0.3;
const MIN_ORDERED_ROW_COUNT = 10;
const MAX_SCORED_LETTER_COUNT = 24;
/** A word without digits in it; the letters of "TRX20250417AB" do not count. */
const WORD_PATTERN = /(?<![\p{L}\d])\p{L}{2,}(?![\p{L}\d])/gu;

const IDENTIFIER_PATTERN = /^(?:[A-Z]{2}\d{2}[A-Z\d ]{10,40}|[A-Z]{0,4}[\d/-]{8,40})$/;

type TextRole = "counterparty" | "payer" | "payee" | "name" | "description" | "memo";
type DescriptionColumns = Pick<ColumnMapping, "descriptionColumns" | "payerColumn" | "payeeColumn">;

function getTextRole({ concepts }: ColumnProfile): TextRole | null {
  const isDescription = concepts.has("description");
  if (concepts.has("memo") && !isDescription) return "memo";
  if (concepts.has("unrelated")) return null;
  if (!isDescription && hasConcept(concepts, "card", "currency", "amount", "date")) return null;
  if (concepts.has("counterparty") || (concepts.has("payer") && concepts.has("payee")))
    return "counterparty";
  return (
    (["payer", "payee", "description", "name"] as const).find((role) => concepts.has(role)) ?? null
  );
}

/** Scores how much a column reads like descriptions: full, varied and made of words. */
function scoreText(profile: ColumnProfile): number {
  const letterCount = sumBy(profile.values, (cell) =>
    Math.min(MAX_SCORED_LETTER_COUNT, listWords(cell).join("").length),
  );
  return (letterCount / (profile.cells.length || 1)) * getDistinctRatio(profile);
}

/**
 * Picks the counterparty, then the description and memo columns. Headings decide wherever they
 * can, so that every export of one bank gives a transaction the same description.
 */
export function pickDescriptionColumns(profiles: ColumnProfile[]): DescriptionColumns {
  const texts = profiles.filter(
    (profile) => profile.amountRatio < 0.9 && profile.dateRatio < 0.9 && !holdsIdentifiers(profile),
  );
  const listRole = (role: TextRole) => texts.filter((profile) => getTextRole(profile) === role);
  const [payer, payee] = [pickNamed(listRole("payer")), pickNamed(listRole("payee"))];
  const hasBothParties = payer !== undefined && payee !== undefined;
  const explicitParties = [
    ...listRole("counterparty"),
    ...(hasBothParties ? [] : [payee ?? payer]),
  ].filter((profile) => profile !== undefined);
  const memos = [...dropDirectionColumns(listRole("description")), ...listRole("memo")];
  // A bare "Name" that never changes is the account holder's.
  const names = listRole("name").filter(
    (name) => memos.length === 0 || !isConstant(name) || memos.every(isConstant),
  );
  const counterparties = explicitParties.filter(
    (party) => explicitParties.length === 1 || !isConstant(party),
  );
  const parties = explicitParties.length > 0 ? counterparties.slice(0, 2) : names.slice(0, 1);
  const columns = [...parties, ...memos].slice(0, MAX_COLUMN_COUNT);
  const labelled = hasBothParties ? [payer, payee, ...columns] : columns;
  const others = dropDirectionColumns(texts.filter((text) => !labelled.includes(text)));
  const guessed = coversMostRows(labelled) ? [] : guessColumns(others);
  const extras = others.filter((other) => !guessed.includes(other) && mayNameCounterparty(other));
  const ordered = [...parties, ...guessed, ...columns.slice(parties.length), ...extras];
  return {
    descriptionColumns: ordered.slice(0, MAX_COLUMN_COUNT + 1).map(({ index }) => index),
    payerColumn: hasBothParties ? payer.index : null,
    payeeColumn: hasBothParties ? payee.index : null,
  };
}

/** A column headed "Details" may hold nothing but "Debit" and "Credit"; it is the last resort. */
function dropDirectionColumns(profiles: ColumnProfile[]): ColumnProfile[] {
  const isDirection = (cell: Cell) =>
    !String(cell).includes(" ") && findDirection(String(cell)) !== null;
  const others = profiles.filter(({ values }) => getMatchRatio(values, isDirection) < 0.5);
  return others.some((profile) => scoreText(profile) > 0) ? others : profiles;
}

/** A column headed "Counterparty" may hold account numbers. */
function holdsIdentifiers({ values }: ColumnProfile): boolean {
  return getMatchRatio(values, (cell) => IDENTIFIER_PATTERN.test(String(cell))) > 0.8;
}

function pickNamed(profiles: ColumnProfile[]): ColumnProfile | undefined {
  return profiles.find(({ concepts }) => concepts.has("name")) ?? profiles[0];
}

/** Banks put a merchant's name under "Reference" or "Code", or under a heading that is unknown or blank. */
function mayNameCounterparty(profile: ColumnProfile): boolean {
  const { concepts, values } = profile;
  const isReference = concepts.has("reference") && !concepts.has("unrelated");
  const isCode = concepts.has("code") && !/\s/.test(profile.label) && !concepts.has("type");
  const isOpen = concepts.size === 0 || isReference || isCode;
  const isVaried = values.length === 1 || new Set(values).size > 1;
  return (
    isOpen &&
    isVaried &&
    getDistinctRatio(profile) > MIN_DISTINCT_RATIO &&
    getMatchRatio(values, (cell) => listWords(cell).length > 0) > 0.5 &&
    values.some((cell) => listWords(cell).join("").length >= MIN_NAME_LENGTH)
  );
}

function listWords(cell: Cell): string[] {
  return String(cell).slice(0, 100).match(WORD_PATTERN) ?? [];
}

function coversMostRows(columns: ColumnProfile[]): boolean {
  const rowIndexes = [...(columns[0]?.cells.keys() ?? [])];
  const coveredCount = countMatches(rowIndexes, (index) =>
    columns.some(({ cells }) => cells[index] !== ""),
  );
  return coveredCount * 2 > rowIndexes.length;
}

/** Takes the best column by its values, with any other that is varied and nearly as good. */
function guessColumns(texts: ColumnProfile[]): ColumnProfile[] {
  const getScore = (profile: ColumnProfile) =>
    scoreText(profile) * (hasConcept(profile.concepts, "unrelated", "card") ? 0.1 : 1);
  const hasLetters = ({ values }: ColumnProfile) =>
    values.some((cell) => /\p{L}/u.test(String(cell)));
  const best = findBest(texts.filter(hasLetters), getScore);
  if (!best) return [];
  const isRival = (profile: ColumnProfile) =>
    getDistinctRatio(profile) > 0.8 && getScore(profile) > getScore(best) * 0.5;
  const rivals = texts.filter((profile) => profile !== best && isRival(profile)).slice(0, 2);
  // With few rows any column looks varied, so the order of the file is trusted only with more.
  const columns = [best, ...rivals];
  return best.values.length < MIN_ORDERED_ROW_COUNT
    ? columns
    : texts.filter((text) => columns.includes(text));
}
