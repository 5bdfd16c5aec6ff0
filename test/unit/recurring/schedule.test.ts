import { measureInterval, toTimedCharge } from "@/lib/recurring/schedule";
import { createCharge } from "./charge-builders";

const createTimedCharge = (date: string) => toTimedCharge(createCharge(date, 999));

it.each([
  ["2026-01-12", { skippedPeriodCount: 0, shiftDays: 0 }],
  ["2026-01-27", { skippedPeriodCount: 2, shiftDays: 1 }],
  ["2026-02-02", null],
])("a weekly charge on %s follows one on 2026-01-05 with the interval %j", (date, expected) => {
  const interval = measureInterval(
    createTimedCharge("2026-01-05"),
    createTimedCharge(date),
    "weekly",
  );
  expect(interval).toEqual(expected);
});
