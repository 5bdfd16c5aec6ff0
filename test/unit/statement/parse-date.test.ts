import type { DateFormat } from "@/lib/statement/column-mapping";
import { findMonthNumber } from "@/lib/statement/month-names";
import { parseDate } from "@/lib/statement/parse-date";

it.each<[string | number, DateFormat]>([
  ["04/03/2025", "day_first"],
  ["4.3.25", "day_first"],
  ["4. 3. 2025", "day_first"],
  ["04032025", "day_first"],
  ["04-03-2025 23:59", "day_first"],
  ["04/03/2025-14.05.09", "day_first"],
  ["04Mar2025", "day_first"],
  ["4 de marzo de 2025", "day_first"],
  ["mar. 4 mars 2025", "day_first"],
  ["4 марта 2025 г.", "day_first"],
  ["Tuesday, March 4th, 2025", "day_first"],
  ["03/04/2025", "month_first"],
  ["3/4/25 11:50 PM", "month_first"],
  ["Mar 4, 2025", "month_first"],
  ["2025-03-04", "year_first"],
  ["2025.03.04.", "year_first"],
  [20250304, "year_first"],
  ["2025-03-04T00:20:00+05:30", "year_first"],
  ["2025-03-04T23:50:00.000-08:00", "year_first"],
  ["2025-03-04 23:59:59 EDT", "year_first"],
  ["2025年3月4日", "year_first"],
  ["2025. március 4.", "year_first"],
  ["R7.3.4", "year_first"],
  ["114/03/04", "year_first"],
  ["04/03/2568", "day_first"],
  [45720.99, "excel_serial"],
])("reads %j as %s", (cell, format) => {
  expect(parseDate(cell, format)).toBe("2025-03-04");
});

it("counts a serial from 1904 when the workbook does", () => {
  expect(parseDate(44258, "excel_serial", 1904)).toBe("2025-03-04");
});

it.each([
  "",
  "31/02/2025",
  "29/02/2025",
  "04/13/2025",
  "04/03",
  "2025-03-04",
  "1,04.25",
  "Bakery 4 Mar 25",
])("refuses %j as day first", (cell) => {
  expect(parseDate(cell, "day_first")).toBeNull();
});

it.each<[string, number | null]>([
  ["Sept", 9],
  ["févr.", 2],
  ["MÄRZ", 3],
  ["października", 10],
  ["července", 7],
  ["Ağustos", 8],
  ["Δεκ", 12],
  ["mar", 3],
  ["jui", null],
  ["market", null],
])("finds the month of %j", (word, expected) => {
  expect(findMonthNumber(word)).toBe(expected);
});
