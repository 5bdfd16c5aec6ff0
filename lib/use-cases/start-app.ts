import { openDatabase } from "@/lib/db/open-database";
import type { Result } from "@/lib/result";
import type { AppServices } from "@/lib/services/app-services";
import { upgradeMerchantKeys } from "./upgrade-merchant-keys";
import type { UseCaseContext } from "./use-case-context";

/** Opens the database and brings it up to date. A failure never resets the stored data. */
export async function startApp(
  services: AppServices,
): Promise<Result<UseCaseContext, "newer_format">> {
  // Copies remain when the app was killed during an import. The next launch tries again.
  await services.deletePickerCopies().catch(() => undefined);
  const result = await openDatabase(await services.openConnection());
  if (!result.ok) return result;
  const { getCurrentTime, createId } = services;
  const context = { database: result.value, getCurrentTime, createId };
  await upgradeMerchantKeys(context);
  return { ok: true, value: context };
}
