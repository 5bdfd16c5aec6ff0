import type { CategoryKey } from "@/lib/categorization/system-categories";
import { groupBy } from "@/lib/collections";
import type { Session } from "@/lib/db/database";
import {
  getCategoryKeys,
  type LinkedSeries,
  listChargeGroups,
  listLinkedSeries,
  type MerchantScope,
} from "@/lib/db/recurring-series";
import type { RecurringSeries, SeriesDecision } from "@/lib/db/schema/recurring";
import { saveSeriesChanges } from "@/lib/db/series-changes";
import { listSeriesDecisions } from "@/lib/db/series-decisions";
import { type DetectedSeries, detectSeries } from "@/lib/recurring/detect-series";
import { isLikelySubscription } from "@/lib/recurring/is-likely-subscription";
import { matchSeries } from "@/lib/recurring/match-series";
import { findRecentPriceChange } from "@/lib/recurring/price-changes";
import type { SeriesStatus } from "@/lib/recurring/series-status";
import { createTask, type Task } from "@/lib/tasks/task";
import type { UseCaseContext } from "./use-case-context";

type MerchantSeries = DetectedSeries &
  Pick<RecurringSeries, "accountId" | "normalizedMerchant" | "currency"> & {
    /** The category of the last charge. */
    categoryKey: CategoryKey | null;
  };

/** What an earlier detection left of one series: its row, the user's decision, or both. */
type KnownSeries = {
  id: string;
  normalizedMerchant: string;
  chargeIds: Set<number>;
  row: RecurringSeries | undefined;
  decision: SeriesDecision | undefined;
};

async function detectScopeSeries(
  session: Session,
  scope: MerchantScope,
  task: Task,
): Promise<MerchantSeries[]> {
  const { accountId } = scope;
  const groups = await listChargeGroups(session, scope);
  const seriesList: Omit<MerchantSeries, "categoryKey">[] = [];
  for (const [index, { normalizedMerchant, listCharges }] of groups.entries()) {
    for (const [currency, charges] of groupBy(listCharges(), (charge) => charge.currency)) {
      await task.checkpoint(index / groups.length);
      for (const series of detectSeries(charges)) {
        seriesList.push({ ...series, accountId, normalizedMerchant, currency });
      }
    }
    await task.checkpoint((index + 1) / groups.length);
  }
  const getLastChargeId = ({ charges }: DetectedSeries): number => charges.at(-1)?.id ?? 0;
  const categoryKeys = await getCategoryKeys(session, seriesList.map(getLastChargeId));
  return seriesList.map((series) => ({
    ...series,
    categoryKey: categoryKeys.get(getLastChargeId(series)) ?? null,
  }));
}

function listKnownSeries(storedSeries: LinkedSeries[], decisions: SeriesDecision[]): KnownSeries[] {
  const storedById = new Map(storedSeries.map((series) => [series.row.id, series]));
  const decisionsById = new Map(decisions.map((decision) => [decision.id, decision]));
  const undecidedRows = storedSeries
    .map(({ row }) => row)
    .filter(({ id }) => !decisionsById.has(id));
  return [...decisions, ...undecidedRows].map(({ id, normalizedMerchant }) => ({
    id,
    normalizedMerchant,
    chargeIds: new Set(storedById.get(id)?.chargeIds),
    row: storedById.get(id)?.row,
    decision: decisionsById.get(id),
  }));
}

function buildSeriesRow(
  series: MerchantSeries,
  known: KnownSeries | undefined,
  defaultStatus: SeriesStatus,
): Omit<RecurringSeries, "id"> {
  const { row, decision } = known ?? {};
  const change = findRecentPriceChange(series.charges);
  const priceChangeMinor = change ? change.amountMinor - change.previousAmountMinor : 0;
  const lastReportedDate = row?.priceChangeDate ?? decision?.chargeDate ?? "";
  const isNewChange = change !== null && change.date > lastReportedDate;
  return {
    accountId: series.accountId,
    normalizedMerchant: series.normalizedMerchant,
    cadence: series.cadence,
    typicalAmountMinor: series.typicalAmountMinor,
    currency: series.currency,
    lastDate: series.lastDate,
    nextExpected: series.nextExpected,
    status: decision?.status ?? defaultStatus,
    isSubscription: decision?.isSubscription ?? isLikelySubscription(series, series.categoryKey),
    priceChangeDate: change?.date ?? null,
    priceChangeMinor,
    isUnseen: row?.isUnseen ?? decision === undefined,
    hasUnseenPriceRise: priceChangeMinor > 0 && (isNewChange || row?.hasUnseenPriceRise === true),
  };
}

/** Gives the series of one merchant their earlier ids and the user's decisions. */
function reconcileSeries(
  seriesList: MerchantSeries[],
  knownSeries: KnownSeries[],
  createId: () => string,
): LinkedSeries[] {
  const matches = matchSeries(seriesList, knownSeries);
  const hasDismissal = knownSeries.some(({ decision }) => decision?.status === "dismissed");
  return seriesList.map((series) => {
    const known = matches.get(series);
    const fields = buildSeriesRow(series, known, hasDismissal ? "dismissed" : "detected");
    return {
      row: { ...fields, id: known?.id ?? createId() },
      chargeIds: series.charges.map(({ id }) => id),
    };
  });
}

/** Detects the series of the merchants in `scope` again, inside the caller's transaction. */
export async function refreshRecurringSeries(
  { createId }: UseCaseContext,
  session: Session,
  scope: MerchantScope,
  task: Task = createTask(),
): Promise<void> {
  const detectedSeries = await detectScopeSeries(session, scope, task);
  const storedSeries = await listLinkedSeries(session, scope);
  const knownSeries = listKnownSeries(storedSeries, await listSeriesDecisions(session, scope));
  const knownByMerchant = groupBy(knownSeries, (known) => known.normalizedMerchant);
  const nextSeries = [...groupBy(detectedSeries, (series) => series.normalizedMerchant)].flatMap(
    ([merchant, seriesList]) =>
      reconcileSeries(seriesList, knownByMerchant.get(merchant) ?? [], createId),
  );
  await saveSeriesChanges(session, storedSeries, nextSeries);
}
