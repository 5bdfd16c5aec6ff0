import { getSortingSummary, listUncategorisedMerchants } from "@/lib/db/uncategorised-spending";
import { setTransactionExcluded } from "@/lib/use-cases/set-transaction-excluded";
import { createLearningDatabase } from "../support/learning-database";
import { createTestDatabase } from "../support/test-database";

describe("uncategorised spending", () => {
  const DESCRIPTIONS = ["Zelkova", "Zelkova", "Olmar", "Vrint", "Linden Pharmacy"];
  const AMOUNTS = [-1500, -1500, -2000, 9000, -5000];
  const listMerchants = (session) => listUncategorisedMerchants(session, 10);

  it("lists money out by merchant, largest total first", async () => {
    const { read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    expect(await read(listMerchants)).toMatchObject([
      { merchantName: "Zelkova", spendingMinor: 3000, paymentCount: 2, lastDate: "2026-12-14" },
      { merchantName: "Olmar", spendingMinor: 2000, paymentCount: 1, lastDate: "2026-12-15" },
    ]);
  });

  it("leaves out an excluded transaction", async () => {
    const { context, rows, read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    await setTransactionExcluded(context, { id: rows[2].id, excluded: true });

    expect(await read(listMerchants)).toMatchObject([{ merchantName: "Zelkova" }]);
  });

  it("leaves out a transaction that the user chose to keep uncategorised", async () => {
    const { categorizeRow, read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    await categorizeRow(2, "uncategorised");

    expect(await read(listMerchants)).toMatchObject([{ merchantName: "Zelkova" }]);
  });

  it("measures progress as the share of spending that has a category", async () => {
    const { createRule, read } = await createLearningDatabase(DESCRIPTIONS, AMOUNTS);

    await createRule("zelkova", "health");

    expect(await read(getSortingSummary)).toEqual({
      merchantCount: 1,
      sortableMinor: 2000,
      categorisedShare: 0.8,
    });
  });

  it("has nothing to sort in an empty database", async () => {
    const { read } = await createTestDatabase();

    expect(await read(getSortingSummary)).toEqual({
      merchantCount: 0,
      sortableMinor: 0,
      categorisedShare: 1,
    });
  });
});
