import { deleteAccountRow } from "@/lib/db/accounts";
import type { UseCaseContext } from "./use-case-context";

/** A series belongs to one account and is deleted with it, so no other series changes. */
export function deleteAccount({ database }: UseCaseContext, accountId: string): Promise<void> {
  return database.write((session) => deleteAccountRow(session, accountId));
}
