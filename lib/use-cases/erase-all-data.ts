import { deleteAllRows } from "@/lib/db/stored-data";
import type { AppServices } from "@/lib/services/app-services";
import type { UseCaseContext } from "./use-case-context";

/** Rejects only when nothing was deleted. */
export async function eraseAllData(
  { database }: UseCaseContext,
  { deletePickerCopies }: Pick<AppServices, "deletePickerCopies">,
): Promise<void> {
  await database.write(deleteAllRows);
  // A failure here must not report the erasure as failed: `secure_delete` has overwritten the
  // rows, and every launch deletes the picker copies again.
  await Promise.allSettled([database.vacuum(), deletePickerCopies()]);
}
