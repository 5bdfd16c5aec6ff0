import { getTransaction, updateTransaction } from "@/lib/db/transactions";
import { replaceMalformedCharacters } from "@/lib/text/replace-malformed-characters";
import { buildSearchIndexText } from "@/lib/text/search-index";
import type { UseCaseContext } from "./use-case-context";

export type NoteInput = { id: string; note: string };

/** A blank `note` removes the note. */
export function saveTransactionNote({ database }: UseCaseContext, input: NoteInput): Promise<void> {
  const note = replaceMalformedCharacters(input.note).trim() || null;
  return database.write(async (session) => {
    const transaction = await getTransaction(session, input.id);
    const searchIndexText = buildSearchIndexText({ ...transaction, note });
    await updateTransaction(session, input.id, { note, searchIndexText });
  });
}
