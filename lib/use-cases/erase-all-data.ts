import { deleteAllRows } from "@/lib/db/stored-data";
import type { AppServices } from "@/lib/services/app-services";
import { deletePermanently } from "./delete-permanently";
import type { UseCaseContext } from "./use-case-context";

/** Rejects only when nothing was deleted. */
export async function eraseAllData(
  { database }: UseCaseContext,
  { deletePickerCopies }: Pick<AppServices, "deletePickerCopies">,
): Promise<void> {
  await deletePermanently(database, deleteAllRows);
  // After a failure, the next launch deletes the copies.
  await deletePickerCopies().catch(() => undefined);
}
