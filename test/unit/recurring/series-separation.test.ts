import { detectSeries } from "@/lib/recurring/detect-series";
import {
  createCharge,
  createMonthlyCharges,
  createSpacedCharges,
  detectChargeGroups,
  repeatAmount,
} from "./charge-builders";

describe("two plans at one merchant", () => {
  it.each([
    [299, "2026-01-19"],
    [1049, "2026-01-19"],
    [999, "2026-01-19"],
    [999, "2026-01-07"],
    [1049, "2026-01-05"],
  ])("separates 999 on the 5th from %i since %s", (amountMinor, firstDate) => {
    const firstPlan = createMonthlyCharges("2026-01-05", repeatAmount(999, 6));
    const secondPlan = createMonthlyCharges(firstDate, repeatAmount(amountMinor, 6));
    expect(detectChargeGroups([...firstPlan, ...secondPlan])).toEqual([firstPlan, secondPlan]);
  });

  it("separates two identical plans billed on the same day", () => {
    const plan = createMonthlyCharges("2026-01-05", repeatAmount(999, 4));
    expect(detectChargeGroups([...plan, ...plan])).toEqual([plan, plan]);
  });

  it("follows a plan that rises to the former price of the other", () => {
    const firstPlan = createMonthlyCharges("2026-01-05", [699, 699, 699, 999, 999, 999]);
    const secondPlan = createMonthlyCharges("2026-01-19", [999, 999, 999, 1299, 1299, 1299]);
    expect(detectChargeGroups([...firstPlan, ...secondPlan])).toEqual([firstPlan, secondPlan]);
  });

  it("separates a yearly plan from a monthly one", () => {
    const monthlyPlan = createMonthlyCharges("2024-01-05", repeatAmount(999, 30));
    const yearlyPlan = createSpacedCharges("2024-03-20", 365, repeatAmount(1099, 3));
    expect(detectChargeGroups([...monthlyPlan, ...yearlyPlan])).toEqual([monthlyPlan, yearlyPlan]);
  });
});

describe("chance", () => {
  it.each([1, 2, 10, 14])("finds no series in one fare paid every %i days", (intervalDays) => {
    const fares = createSpacedCharges("2026-01-05", intervalDays, repeatAmount(280, 40));
    expect(detectSeries(fares)).toEqual([]);
  });

  it("finds no series in a coffee on two weekdays", () => {
    const mondays = createSpacedCharges("2026-01-05", 7, repeatAmount(320, 12));
    const thursdays = createSpacedCharges("2026-01-08", 7, repeatAmount(340, 12));
    expect(detectSeries([...mondays, ...thursdays])).toEqual([]);
  });

  it.each([
    [["2026-01-17"], 1],
    [["2026-01-17", "2026-02-26"], 0],
  ])("three monthly charges with others of that size on %j form %i series", (dates, expected) => {
    const charges = createMonthlyCharges("2026-01-05", repeatAmount(5500, 3));
    const purchases = dates.map((date) => createCharge(date, 5700));
    expect(detectSeries([...charges, ...purchases])).toHaveLength(expected);
  });

  it("finds no series in three evenly spaced orders from a menu", () => {
    const coffees = createSpacedCharges("2026-01-05", 3, repeatAmount(320, 30));
    const lunches = createSpacedCharges("2026-01-09", 29, repeatAmount(900, 3));
    expect(detectSeries([...coffees, ...lunches])).toEqual([]);
  });

  it("finds no series in three evenly spaced purchases of a similar size among others", () => {
    const similarPurchases = createMonthlyCharges("2026-01-05", [2010, 2135, 1990]);
    const otherPurchases = createSpacedCharges("2026-01-09", 19, [640, 4480, 7725, 1210]);
    expect(detectSeries([...similarPurchases, ...otherPurchases])).toEqual([]);
  });
});
