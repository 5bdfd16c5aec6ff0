import { setSeriesSubscription } from "@/lib/use-cases/set-series-subscription";
import { createMonthlyRows } from "../../support/recurring-rows";
import { createSeriesDatabase } from "./series-database";

const FIRST_PLAN = createMonthlyRows("STREAMFLIX", "2026-01-05", 999, 6);
const SECOND_PLAN = createMonthlyRows("STREAMFLIX", "2026-01-20", 299, 6);

describe.each(["confirmed", "dismissed"] as const)("a %s series", (status) => {
  it("keeps its status through a price change", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, status);

    await database.importRows(createMonthlyRows("STREAMFLIX", "2026-07-05", 1299, 3));

    expect(await database.getStatusesByPrice()).toEqual({ 1299: status });
  });

  it("regains its id and status when its statement is deleted and imported again", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, status);
    const { id } = await database.getSeries(999);
    await database.deleteImports();

    await database.importRows(FIRST_PLAN);

    expect(await database.listSeries()).toMatchObject([{ id, status }]);
  });

  it("regains its status from later charges alone, at a new price", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, status);
    await database.deleteImports();

    await database.importRows(createMonthlyRows("STREAMFLIX", "2026-09-05", 1499, 3));

    expect(await database.getStatusesByPrice()).toEqual({ 1499: status });
  });

  it("leaves a second plan that was already listed in review", async () => {
    const database = await createSeriesDatabase([...FIRST_PLAN, ...SECOND_PLAN]);
    await database.setStatus(999, status);

    await database.importRows([["2026-07-20", "STREAMFLIX", -299]]);

    expect(await database.getStatusesByPrice()).toEqual({ 999: status, 299: "detected" });
  });
});

describe("two plans at one merchant", () => {
  it("regain their own decisions when imported again one at a time", async () => {
    const database = await createSeriesDatabase([...FIRST_PLAN, ...SECOND_PLAN]);
    await database.setStatus(999, "confirmed");
    await database.setStatus(299, "dismissed");
    await database.deleteImports();

    await database.importRows(SECOND_PLAN);
    await database.importRows(FIRST_PLAN);

    expect(await database.getStatusesByPrice()).toEqual({ 999: "confirmed", 299: "dismissed" });
  });

  it("are told apart by their billing day when the price is the same", async () => {
    const rows = [...FIRST_PLAN, ...createMonthlyRows("STREAMFLIX", "2026-01-20", 999, 6)];
    const database = await createSeriesDatabase(rows);
    await database.setStatus(999, "confirmed");
    await database.deleteImports();

    await database.importRows([
      ...createMonthlyRows("STREAMFLIX", "2026-08-05", 999, 4),
      ...createMonthlyRows("STREAMFLIX", "2026-07-20", 999, 4),
    ]);

    expect(await database.listSeries()).toMatchObject([
      { lastDate: "2026-10-20", status: "detected" },
      { lastDate: "2026-11-05", status: "confirmed" },
    ]);
  });

  it("do not share a confirmation when only the other one is imported again", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, "confirmed");
    await database.deleteImports();

    await database.importRows(createMonthlyRows("STREAMFLIX", "2026-01-05", 1599, 6));

    expect(await database.getStatusesByPrice()).toEqual({ 1599: "detected" });
  });
});

describe("a dismissal", () => {
  it("also covers a series that appears later at that merchant and account", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, "dismissed");

    await database.importRows(SECOND_PLAN);

    expect(await database.getStatusesByPrice()).toEqual({ 999: "dismissed", 299: "dismissed" });
  });

  it("does not reach the same merchant in another account", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, "dismissed");

    await database.importRows(SECOND_PLAN, { accountName: "Card" });

    expect(await database.getStatusesByPrice()).toEqual({ 999: "dismissed", 299: "detected" });
  });

  it("has no further effect once it is undone", async () => {
    const database = await createSeriesDatabase(FIRST_PLAN);
    await database.setStatus(999, "dismissed");
    await database.setStatus(999, "detected");

    await database.importRows(SECOND_PLAN);

    expect(await database.getStatusesByPrice()).toEqual({ 999: "detected", 299: "detected" });
  });
});

it("keeps the user's subscription choice through a later decision and a new import", async () => {
  const database = await createSeriesDatabase(FIRST_PLAN);
  const { id } = await database.getSeries(999);
  await setSeriesSubscription(database.context, { seriesId: id, isSubscription: false });
  await database.setStatus(999, "confirmed");
  await database.deleteImports();

  await database.importRows(FIRST_PLAN);

  expect(await database.listSeries()).toMatchObject([{ isSubscription: false }]);
});

it("keeps the confirmation when a missing statement joins two series into one", async () => {
  const database = await createSeriesDatabase([
    ...createMonthlyRows("STREAMFLIX", "2025-01-05", 999, 3),
    ...createMonthlyRows("STREAMFLIX", "2026-01-05", 1499, 6),
  ]);
  await database.setStatus(999, "confirmed");

  await database.importRows(createMonthlyRows("STREAMFLIX", "2025-04-05", 999, 9));

  expect(await database.getStatusesByPrice()).toEqual({ 1499: "confirmed" });
});
