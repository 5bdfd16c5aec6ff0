import { foldText } from "@/lib/text/fold-text";
import type { StatementTable } from "./statement-table";

export function getHeaderSignature(table: StatementTable): string {
  return foldText(table.rows[0]?.cells.join("|") ?? "");
}
