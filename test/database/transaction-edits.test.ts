import { recurringSeries } from "@/lib/db/schema/recurring";
import { transferPairs } from "@/lib/db/schema/transfers";
import { findTransactionDetail } from "@/lib/db/transactions";
import { categorizeTransaction } from "@/lib/use-cases/categorize-transaction";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { restoreTransaction } from "@/lib/use-cases/restore-transaction";
import { saveTransactionNote } from "@/lib/use-cases/save-transaction-note";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { undoCategoryChange } from "@/lib/use-cases/undo-category-change";
import { createTestDatabase } from "../support/test-database";

/** Three monthly charges, the fewest that form a series. `id` is the last of them. */
async function createSeriesDatabase() {
  const database = await createTestDatabase();
  await database.importRows([
    ["2026-10-14", "Streamflix", -999],
    ["2026-11-14", "Streamflix", -999],
    ["2026-12-14", "Streamflix", -999],
  ]);
  const { id } = (await database.listTransactions())[2];
  return {
    ...database,
    id,
    readDetail: () => database.read((session) => findTransactionDetail(session, id)),
    listSeries: () => database.read((session) => session.select().from(recurringSeries)),
  };
}

describe("deleting a transaction", () => {
  it("leaves no detail", async () => {
    const { context, id, readDetail } = await createSeriesDatabase();

    await deleteTransaction(context, id);

    expect(await readDetail()).toBeNull();
  });

  it("ends a series that no longer has enough charges", async () => {
    const { context, id, listSeries } = await createSeriesDatabase();

    await deleteTransaction(context, id);

    expect(await listSeries()).toEqual([]);
  });
});

describe("restoring a deleted transaction", () => {
  it("brings back every field", async () => {
    const { context, id, getCategoryId, readDetail } = await createSeriesDatabase();
    const categoryId = await getCategoryId("travel");
    await categorizeTransaction(context, { id, categoryId, appliesToSimilar: false });
    await saveTransactionNote(context, { id, note: "Shared" });
    await setTransactionExcluded(context, { id, excluded: true });
    const detailBefore = await readDetail();

    await restoreTransaction(context, await deleteTransaction(context, id));

    expect(await readDetail()).toEqual(detailBefore);
  });

  it("detects its series again", async () => {
    const { context, id, readDetail } = await createSeriesDatabase();

    await restoreTransaction(context, await deleteTransaction(context, id));

    expect((await readDetail()).series).toMatchObject({
      cadence: "monthly",
      lastDate: "2026-12-14",
    });
  });

  it("brings back its transfer pair", async () => {
    const { context, importRows, read } = await createTestDatabase();
    await importRows([["2026-12-20", "To savings", -50_000]]);
    await importRows([["2026-12-20", "From checking", 50_000]], { accountName: "Savings" });
    const listPairs = () => read((session) => session.select().from(transferPairs));
    const [pair] = await listPairs();

    await restoreTransaction(context, await deleteTransaction(context, pair.outgoingId));

    expect(await listPairs()).toEqual([pair]);
  });
});

describe("excluding a transaction", () => {
  it("takes it out of recurring detection", async () => {
    const { context, id, listSeries } = await createSeriesDatabase();

    await setTransactionExcluded(context, { id, excluded: true });

    expect(await listSeries()).toEqual([]);
  });

  it("is reversed by including it", async () => {
    const { context, id, listSeries } = await createSeriesDatabase();
    await setTransactionExcluded(context, { id, excluded: true });

    await setTransactionExcluded(context, { id, excluded: false });

    expect(await listSeries()).toHaveLength(1);
  });
});

describe("saving a note", () => {
  it.each([
    ["  Shared with Sam \n", "Shared with Sam"],
    ["   ", null],
  ])("stores %j as %j", async (note, expectedNote) => {
    const { context, id, readDetail } = await createSeriesDatabase();

    await saveTransactionNote(context, { id, note });

    expect((await readDetail()).transaction.note).toBe(expectedNote);
  });
});

describe("the subscription badge", () => {
  it.each([true, false])(
    "goes when the latest charge becomes Housing with appliesToSimilar %s",
    async (appliesToSimilar) => {
      const { context, id, getCategoryId, listSeries } = await createSeriesDatabase();
      const categoryId = await getCategoryId("housing");

      await categorizeTransaction(context, { id, categoryId, appliesToSimilar });

      expect(await listSeries()).toMatchObject([{ isSubscription: false }]);
    },
  );

  it("returns when the category change is undone", async () => {
    const { context, id, getCategoryId, listSeries } = await createSeriesDatabase();
    const input = { id, categoryId: await getCategoryId("housing"), appliesToSimilar: true };

    await undoCategoryChange(context, await categorizeTransaction(context, input));

    expect(await listSeries()).toMatchObject([{ isSubscription: true }]);
  });
});
