import { listSeriesSummaries } from "@/lib/db/series-summaries";
import { listTransferSuggestions } from "@/lib/db/transfer-suggestions";
import { deleteTransaction } from "@/lib/use-cases/delete-transaction";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { setTransferStatus, undoTransferDecision } from "@/lib/use-cases/set-transfer-status";
import { createMonthlyRows } from "../support/recurring-rows";
import { createTestDatabase, type TestRow } from "../support/test-database";

const OUTGOING: TestRow = ["2026-03-10", "TO SAVINGS", -50_000];
const INCOMING: TestRow = ["2026-03-12", "FROM CHECKING", 50_000];
const NEARBY_PURCHASE: TestRow = ["2026-03-11", "BAKERY", -350];

async function importAccounts(checkingRows = [OUTGOING], savingsRows = [INCOMING]) {
  const database = await createTestDatabase();
  await database.importRows(checkingRows);
  await database.importRows(savingsRows, { accountName: "Savings" });
  const listPairs = () => database.read(listTransferSuggestions);
  return {
    ...database,
    listPairs,
    listPairDates: async () =>
      (await listPairs()).map(({ outgoing, incoming }) => [outgoing.date, incoming.date]),
    listExclusions: async () => (await database.listTransactions()).map((row) => row.excluded),
    decideAll: async (status: "confirmed" | "rejected") =>
      setTransferStatus(database.context, { pairs: await listPairs(), status }),
  };
}

describe("an import", () => {
  it("suggests a pair with a counterpart outside its own dates", async () => {
    const database = await importAccounts([OUTGOING], [["2026-03-14", "DEPOSIT", 50_000]]);

    expect(await database.listPairs()).toMatchObject([
      {
        outgoing: { date: "2026-03-10" },
        incoming: { date: "2026-03-14" },
        baseAmountMinor: 50_000,
      },
    ]);
  });

  it("excludes nothing by itself", async () => {
    const database = await importAccounts();

    expect(await database.listExclusions()).toEqual([false, false]);
  });

  it("replaces a suggestion when it brings a closer counterpart", async () => {
    const database = await importAccounts();

    await database.importRows([["2026-03-10", "TOP UP", 50_000]], { accountName: "Card" });

    expect(await database.listPairDates()).toEqual([["2026-03-10", "2026-03-10"]]);
  });

  it("does not pair a transaction again whose suggested counterpart lies outside its dates", async () => {
    const database = await importAccounts();

    await database.importRows([["2026-03-16", "TO SAVINGS", -50_000]]);

    expect(await database.listPairDates()).toEqual([["2026-03-10", "2026-03-12"]]);
  });

  it.each(["confirmed", "rejected"] as const)(
    "does not suggest a %s pair again",
    async (status) => {
      const database = await importAccounts();
      await database.decideAll(status);

      await database.importRows([NEARBY_PURCHASE]);

      expect(await database.listPairs()).toEqual([]);
    },
  );

  it("pairs one side of a rejected pair with its true counterpart", async () => {
    const database = await importAccounts();
    await database.decideAll("rejected");

    await database.importRows([["2026-03-13", "TOP UP", 50_000]], { accountName: "Card" });

    expect(await database.listPairDates()).toEqual([["2026-03-10", "2026-03-13"]]);
  });
});

describe("a suggestion", () => {
  it.each([
    [1, 1],
    [2, 0],
  ])("with %i of its sides excluded leaves %i to review", async (excludedCount, expectedCount) => {
    const database = await importAccounts();

    for (const { id } of (await database.listTransactions()).slice(0, excludedCount)) {
      await setTransactionExcluded(database.context, { id, excluded: true });
    }

    expect(await database.listPairs()).toHaveLength(expectedCount);
  });

  it("returns when one side of a confirmed pair is deleted and imported again", async () => {
    const database = await importAccounts();
    const { excludedIds } = await database.decideAll("confirmed");
    for (const id of excludedIds.slice(0, 1)) await deleteTransaction(database.context, id);

    await database.importRows([OUTGOING]);
    await database.importRows([INCOMING], { accountName: "Savings" });

    expect(await database.listPairDates()).toEqual([["2026-03-10", "2026-03-12"]]);
  });

  it("disappears when one side is deleted", async () => {
    const database = await importAccounts();

    for (const { outgoingId } of await database.listPairs()) {
      await deleteTransaction(database.context, outgoingId);
    }

    expect(await database.listPairs()).toEqual([]);
  });
});

describe("a decision", () => {
  it.each([
    ["confirmed", [true, false, true]],
    ["rejected", [false, false, false]],
  ] as const)("of %s leaves the exclusions at %j", async (status, expectedExclusions) => {
    const database = await importAccounts([OUTGOING, NEARBY_PURCHASE]);

    await database.decideAll(status);

    expect(await database.listExclusions()).toEqual(expectedExclusions);
  });

  it.each(["confirmed", "rejected"] as const)("of %s can be undone", async (status) => {
    const database = await importAccounts();
    const decision = await database.decideAll(status);

    await undoTransferDecision(database.context, decision);

    expect(await database.listPairDates()).toEqual([["2026-03-10", "2026-03-12"]]);
  });

  it("leaves a side that was excluded before it excluded when it is undone", async () => {
    const database = await importAccounts();
    const [outgoing] = await database.listTransactions();
    await setTransactionExcluded(database.context, { id: outgoing.id, excluded: true });

    await undoTransferDecision(database.context, await database.decideAll("confirmed"));

    expect(await database.listExclusions()).toEqual([true, false]);
  });

  it("to exclude a standing order ends its series", async () => {
    const database = await importAccounts(
      createMonthlyRows("RAINY DAY FUND", "2026-01-10", 20_000, 3),
      createMonthlyRows("DEPOSIT", "2026-01-11", -20_000, 3),
    );
    expect(await database.read(listSeriesSummaries)).toHaveLength(1);

    await database.decideAll("confirmed");

    expect(await database.read(listSeriesSummaries)).toEqual([]);
  });
});
