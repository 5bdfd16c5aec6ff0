import { importBatches } from "@/lib/db/schema/imports";
import { listSeriesSummaries } from "@/lib/db/series-summaries";
import type { SeriesStatus } from "@/lib/recurring/series-status";
import { deleteImportBatch } from "@/lib/use-cases/delete-import-batch";
import { setSeriesStatus } from "@/lib/use-cases/set-series-status";
import { createTestDatabase, type TestRow } from "../../support/test-database";

/** A test database that holds `rows`, with shortcuts that name a series by its current price. */
export async function createSeriesDatabase(rows: TestRow[]) {
  const database = await createTestDatabase();
  await database.importRows(rows);
  const listSeries = () => database.read(listSeriesSummaries);

  async function getSeries(priceMinor: number) {
    const series = (await listSeries()).find((row) => row.typicalAmountMinor === priceMinor);
    if (!series) throw new Error(`No series has typicalAmountMinor ${priceMinor}`);
    return series;
  }

  return {
    ...database,
    listSeries,
    getSeries,
    getStatusesByPrice: async () =>
      Object.fromEntries((await listSeries()).map((row) => [row.typicalAmountMinor, row.status])),
    setStatus: async (priceMinor: number, status: SeriesStatus) =>
      setSeriesStatus(database.context, { seriesIds: [(await getSeries(priceMinor)).id], status }),
    async deleteImports() {
      const batches = await database.read((session) => session.select().from(importBatches));
      for (const { id } of batches) await deleteImportBatch(database.context, id);
    },
  };
}
