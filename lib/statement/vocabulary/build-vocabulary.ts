import type { Task } from "@/lib/tasks/task";
import { getMonthsByWord } from "../month-names";
import { getCodesByLocalName, getCurrenciesBySymbol } from "./currency-names";
import { getHeaderIndex } from "./header-concepts";
import { getMarkerIndex } from "./markers";
import { getSummaryPrefixes } from "./summary-phrases";

const TABLE_GETTERS = [
  getHeaderIndex,
  getMarkerIndex,
  getMonthsByWord,
  getCodesByLocalName,
  getCurrenciesBySymbol,
  getSummaryPrefixes,
];

/** Builds the lookup tables one by one. Their first use would build most of them in one block. */
export async function buildVocabulary(task: Task): Promise<void> {
  for (const [index, getTable] of TABLE_GETTERS.entries()) {
    await task.checkpoint(index / TABLE_GETTERS.length);
    getTable();
  }
  await task.checkpoint(1);
}
