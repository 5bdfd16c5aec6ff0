import { deleteAccountRow } from "@/lib/db/accounts";
import { deletePermanently } from "./delete-permanently";
import type { UseCaseContext } from "./use-case-context";

/** A series belongs to one account and is deleted with it, so no other series changes. */
export function deleteAccount({ database }: UseCaseContext, accountId: string): Promise<void> {
  return deletePermanently(database, (session) => deleteAccountRow(session, accountId));
}
