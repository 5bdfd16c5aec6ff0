import { updateAccountName } from "@/lib/db/accounts";
import type { Account } from "@/lib/db/schema/accounts";
import type { UseCaseContext } from "./use-case-context";

export function renameAccount(
  { database }: UseCaseContext,
  { id, name }: Pick<Account, "id" | "name">,
): Promise<void> {
  return database.write((session) => updateAccountName(session, id, name));
}
