import { type DateRange, padDateRange } from "@/lib/dates/iso-date";
import { countAccounts } from "@/lib/db/accounts";
import type { Session } from "@/lib/db/database";
import {
  deleteSuggestedPairs,
  insertSuggestedPairs,
  listTransferCandidates,
} from "@/lib/db/transfer-pairs";
import { pairTransfers, TRANSFER_WINDOW_DAYS } from "@/lib/transfers/pair-transfers";

/** Pairs the transactions around `importedRange` again, inside the caller's transaction. */
export async function suggestTransfers(session: Session, importedRange: DateRange): Promise<void> {
  if ((await countAccounts(session)) < 2) return;
  const dateRange = padDateRange(importedRange, TRANSFER_WINDOW_DAYS);
  // A new transaction may be closer than the counterpart that was suggested before.
  await deleteSuggestedPairs(session, dateRange);
  const candidates = await listTransferCandidates(session, dateRange);
  await insertSuggestedPairs(session, pairTransfers(candidates));
}
