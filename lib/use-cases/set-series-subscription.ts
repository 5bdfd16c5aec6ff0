import { saveSubscriptionChoice } from "@/lib/db/series-decisions";
import type { UseCaseContext } from "./use-case-context";

type SubscriptionInput = { seriesId: string; isSubscription: boolean };

/** Overrides what detection says about whether the series is a subscription. */
export function setSeriesSubscription(
  { database }: UseCaseContext,
  { seriesId, isSubscription }: SubscriptionInput,
): Promise<void> {
  return database.write((session) => saveSubscriptionChoice(session, seriesId, isSubscription));
}
