import type { Session } from "./database";
import { type ImportBatch, importBatches } from "./schema/imports";

export async function insertImportBatch(session: Session, batch: ImportBatch): Promise<void> {
  await session.insert(importBatches).values(batch);
}
