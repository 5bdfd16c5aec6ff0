import { clearUnseenFlags } from "@/lib/db/recurring-series";
import type { UseCaseContext } from "./use-case-context";

/** Removes the notice about new series and price rises from Overview. */
export function markSeriesSeen({ database }: UseCaseContext): Promise<void> {
  return database.write(clearUnseenFlags);
}
