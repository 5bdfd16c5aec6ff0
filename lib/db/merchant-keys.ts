import { eq, sql } from "drizzle-orm";
import { forEachChunk, type Task } from "@/lib/tasks/task";
import type { Session } from "./database";
import { seriesDecisions } from "./schema/recurring";
import { type Transaction, transactions } from "./schema/transactions";

/** The columns that depend on the merchant normaliser. */
export type DerivedFields = Pick<
  Transaction,
  "id" | "normalizedMerchant" | "merchantName" | "searchIndexText" | "fingerprint"
>;

export type DecisionKey = Pick<
  typeof seriesDecisions.$inferSelect,
  "id" | "accountId" | "normalizedMerchant" | "amountMinor"
>;

export function listAllTransactions(session: Session): Promise<Transaction[]> {
  return session.select().from(transactions).orderBy(sql`rowid`);
}

/** `rows` must hold every stored transaction. */
export async function replaceDerivedFields(
  session: Session,
  rows: readonly DerivedFields[],
  task: Task,
): Promise<void> {
  // SQLite checks uniqueness row by row, and a new fingerprint may equal another row's old one.
  await session.update(transactions).set({ fingerprint: transactions.id });
  await forEachChunk(rows, task, (chunk) => {
    const values = chunk.map((row) => [
      row.id,
      row.normalizedMerchant,
      row.merchantName,
      row.searchIndexText,
      row.fingerprint,
    ]);
    return session.run(sql`
      update transactions set
        normalized_merchant = derived.value->>1, merchant_name = derived.value->>2,
        search_index_text = derived.value->>3, fingerprint = derived.value->>4
      from json_each(${JSON.stringify(values)}) as derived
      where transactions.id = derived.value->>0`);
  });
}

export function listDecisionKeys(session: Session): Promise<DecisionKey[]> {
  const { id, accountId, normalizedMerchant, amountMinor } = seriesDecisions;
  return session.select({ id, accountId, normalizedMerchant, amountMinor }).from(seriesDecisions);
}

export async function updateDecisionMerchant(
  session: Session,
  id: string,
  normalizedMerchant: string,
): Promise<void> {
  await session
    .update(seriesDecisions)
    .set({ normalizedMerchant })
    .where(eq(seriesDecisions.id, id));
}
