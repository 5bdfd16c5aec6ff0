import type { Session } from "./database";
import { deleteSeries, type LinkedSeries, linkCharges, upsertSeries } from "./recurring-series";
import type { RecurringSeries } from "./schema/recurring";

function mapChargesToSeries(seriesList: readonly LinkedSeries[]): Map<number, string> {
  return new Map(
    seriesList.flatMap(({ row, chargeIds }) => chargeIds.map((chargeId) => [chargeId, row.id])),
  );
}

function isSameRow(row: RecurringSeries, storedRow: RecurringSeries | undefined): boolean {
  const storedValues = new Map(Object.entries(storedRow ?? {}));
  return Object.entries(row).every(([key, value]) => storedValues.get(key) === value);
}

/** Replaces `storedSeries` with `nextSeries`, and writes only the rows and links that differ. */
export async function saveSeriesChanges(
  session: Session,
  storedSeries: readonly LinkedSeries[],
  nextSeries: readonly LinkedSeries[],
): Promise<void> {
  const storedRows = new Map(storedSeries.map(({ row }) => [row.id, row]));
  const nextRows = nextSeries.map(({ row }) => row);
  const nextIds = new Set(nextRows.map(({ id }) => id));
  const storedLinks = mapChargesToSeries(storedSeries);
  const nextLinks = mapChargesToSeries(nextSeries);
  const changedChargeIds = [...new Set([...storedLinks.keys(), ...nextLinks.keys()])].filter(
    (chargeId) => storedLinks.get(chargeId) !== nextLinks.get(chargeId),
  );

  await upsertSeries(
    session,
    nextRows.filter((row) => !isSameRow(row, storedRows.get(row.id))),
  );
  await linkCharges(
    session,
    changedChargeIds.map((chargeId) => [chargeId, nextLinks.get(chargeId) ?? null]),
  );
  await deleteSeries(
    session,
    [...storedRows.keys()].filter((id) => !nextIds.has(id)),
  );
}
