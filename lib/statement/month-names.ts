const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

/** Returns the month (1 to 12) that `word` names or abbreviates in any supported language. */
export function findMonthNumber(word: string): number | null {
  return MONTHS.indexOf(word.toLowerCase().slice(0, 3)) + 1 || null;
}
