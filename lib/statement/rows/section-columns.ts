import { isLabelRow } from "../cell-kinds";
import { namesDateAndMoney } from "../header-row";
import { getCell, type TableRow } from "../statement-table";
import { findHeaderConcepts, hasConcept } from "../vocabulary/header-concepts";

/** For each column of the header, its index in a later table; null where that table lacks it. */
export type SectionColumns = (number | null)[];

const getMeaning = (label: string) => [...findHeaderConcepts(label)].sort().join();

/** Matches `labels` to the headings in `row`. Returns null when `row` is not a header. */
export function findSectionColumns(labels: string[], row: TableRow): SectionColumns | null {
  // Most undated rows are notes with a figure in them, which is cheap to rule out.
  if (labels.length === 0 || /\d\d/.test(row.cells.join(" "))) return null;
  const sectionLabels = row.cells.map(String);
  if (!isLabelRow(row) || !namesDateAndMoney(sectionLabels)) return null;
  const sectionMeanings = sectionLabels.map(getMeaning);
  return labels.map((label, index) => {
    if (label === "" || sectionLabels[index] === label) return index;
    if (sectionLabels.includes(label)) return sectionLabels.indexOf(label);
    const meaning = getMeaning(label);
    if (meaning === "" || sectionMeanings[index] === meaning) return index;
    if (sectionMeanings.includes(meaning)) return sectionMeanings.indexOf(meaning);
    const concepts = findHeaderConcepts(label);
    return hasConcept(concepts, "amount", "debit", "credit", "fee", "balance") ? null : index;
  });
}

export function reorderCells(row: TableRow, columns: SectionColumns): TableRow {
  return { lineNumber: row.lineNumber, cells: columns.map((column) => getCell(row, column)) };
}
