import type { SqlConnection } from "@/lib/db/database";
import { openDatabase } from "@/lib/db/open-database";
import type { Account } from "@/lib/db/schema/accounts";
import type { UseCaseContext } from "@/lib/use-cases/use-case-context";

/** Opens the app's database on `connection`, for scripts and tests that call use cases directly. */
export async function createContext(
  connection: SqlConnection,
  services: Omit<UseCaseContext, "database">,
): Promise<UseCaseContext> {
  const result = await openDatabase(connection);
  if (!result.ok) throw new Error(`openDatabase failed with errorCode ${result.errorCode}`);
  const { getCurrentTime, createId } = services;
  return { database: result.value, getCurrentTime, createId };
}

/** Returns an account that its first import will store. */
export function createAccount(context: UseCaseContext, name: string, currency: string): Account {
  const createdAt = context.getCurrentTime().toISOString();
  return { id: context.createId(), name, currency, createdAt };
}
