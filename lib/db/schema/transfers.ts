import { index, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { transactions } from "./transactions";

/** Two transactions that look like one transfer between the user's own accounts. */
export const transferPairs = sqliteTable(
  "transfer_pairs",
  {
    outgoingId: text("outgoing_id")
      .notNull()
      .references(() => transactions.id, { onDelete: "cascade" }),
    incomingId: text("incoming_id")
      .notNull()
      .references(() => transactions.id, { onDelete: "cascade" }),
    status: text("status", { enum: ["suggested", "confirmed", "rejected"] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.outgoingId, table.incomingId] }),
    index("transfer_pairs_incoming").on(table.incomingId),
  ],
);

export type TransferStatus = typeof transferPairs.$inferSelect.status;
