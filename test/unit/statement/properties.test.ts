import { format, parseISO } from "date-fns";
import fc from "fast-check";
import { addDaysToDate } from "@/lib/dates/iso-date";
import { detectMapping } from "@/lib/statement/detect-mapping";
import { parseRows } from "@/lib/statement/parse-rows";
import { readTable } from "@/lib/statement/read-table";
import { createTask } from "@/lib/tasks/task";
import { encodeLines, readStatement, writeWorkbook } from "./read-statement";

const OPTIONS = { seed: 20250304, numRuns: 300 };
const MERCHANTS = ["Alder Market", 'Bar "Sol", Rome', "Café; Müller", "TOTAL", "東京書店", "Ольха"];
const HEADINGS = [
  ["Date", "Description", "Amount", "Debit", "Credit", "Debit/Credit"],
  ["BUCHUNGSTAG", "EMPFÄNGER", "BETRAG", "SOLL", "HABEN", "SOLL/HABEN"],
  ["日付", "内容", "金額", "出金", "入金", "入出金区分"],
];

const transactionArbitrary = fc.record({
  date: fc.nat(400).map((dayCount) => addDaysToDate("2025-01-01", dayCount)),
  description: fc.constantFrom(...MERCHANTS),
  amountMinor: fc.integer({ min: -99_999_999, max: -1 }),
});

// The salary's day above 12 settles the date order, and its sign is the rarer one.
const SALARY = { date: "2025-03-25", description: "Salary", amountMinor: 250_000 };

const layoutArbitrary = fc.record({
  headings: fc.constantFrom(...HEADINGS),
  delimiter: fc.constantFrom(",", ";", "\t", "|", "xlsx"),
  datePattern: fc.constantFrom(
    "dd/MM/yyyy",
    "M/d/yyyy",
    "yyyy-MM-dd",
    "dd.MM.yy",
    "yyyyMMdd",
    "d MMM yyyy",
    "yyyy-MM-dd'T'HH:mm:ss",
  ),
  separators: fc.constantFrom(",.", ".,", " ,", "'."),
  signStyle: fc.constantFrom("minus", "trailing", "parentheses", "marker", "sides", "direction"),
  titleLineCount: fc.nat(8),
  isReversed: fc.boolean(),
});

type Layout = typeof layoutArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function formatMoneyCells(amountMinor: number, { separators, signStyle }: Layout): string[] {
  const digits = String(Math.abs(amountMinor)).padStart(3, "0");
  const integer = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, separators.charAt(0));
  const text = integer + separators.charAt(1) + digits.slice(-2);
  const [spending, income] = {
    minus: [[`-${text}`], [text]],
    trailing: [[`${text}-`], [text]],
    parentheses: [[`(${text})`], [text]],
    marker: [[`${text} DR`], [`${text} CR`]],
    sides: [
      [text, ""],
      ["", text],
    ],
    direction: [
      [text, "Debit"],
      [text, "Credit"],
    ],
  }[signStyle];
  return (amountMinor < 0 ? spending : income) ?? [];
}

function writeStatement(transactions: (typeof SALARY)[], layout: Layout): Uint8Array {
  const [date, description, amount, debit, credit, direction] = layout.headings;
  const twoColumnHeadings: Record<string, unknown[]> = {
    sides: [debit, credit],
    direction: [amount, direction],
  };
  const table = [
    [date, description, ...(twoColumnHeadings[layout.signStyle] ?? [amount])].map(String),
    ...transactions.map((row) => [
      format(parseISO(row.date), layout.datePattern),
      row.description,
      ...formatMoneyCells(row.amountMinor, layout),
    ]),
  ].map((cells) => (layout.isReversed ? cells.toReversed() : cells));
  const rows = [...Array<string[]>(layout.titleLineCount).fill(["Account history"]), ...table];
  if (layout.delimiter === "xlsx") return writeWorkbook(rows);
  const quote = (cell: string) =>
    cell.includes(layout.delimiter) || cell.includes('"')
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  return encodeLines(rows.map((cells) => cells.map(quote).join(layout.delimiter)));
}

it("reads a generated statement unchanged in any supported layout", async () => {
  const spendingArbitrary = fc.array(transactionArbitrary, { minLength: 2, maxLength: 20 });
  const property = fc.asyncProperty(
    spendingArbitrary,
    layoutArbitrary,
    async (spending, layout) => {
      const transactions = [...spending, SALARY];
      const { rows, questions } = await readStatement(writeStatement(transactions, layout));
      expect({ rows, questions }).toMatchObject({ rows: transactions, questions: [] });
    },
  );
  await fc.assert(property, OPTIONS);
});

/** Returns the line numbers of the table's data rows, and those that the result accounts for. */
async function listLineNumbers(bytes: Uint8Array): Promise<[number[], number[]]> {
  const table = await readTable(bytes, createTask());
  if (!table.ok) return [[], []];
  const { mapping } = await detectMapping(table.value, { accountCurrency: "EUR" }, createTask());
  const { rows, errors, skipped } = await parseRows(table.value, mapping, "EUR", createTask());
  const dataRows = table.value.rows.slice((mapping.headerRowIndex ?? -1) + 1);
  const listedRows = [
    ...rows,
    ...errors,
    ...skipped.filter(({ reason }) => reason !== "above_header"),
  ];
  return [
    dataRows.map(({ lineNumber }) => lineNumber),
    listedRows.map(({ lineNumber }) => lineNumber).sort((left, right) => left - right),
  ];
}

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(",", ",", ";", "\n", "\n", '"', "Date", "Amount", "Balance", "Total", "CR", "-"),
  fc.constantFrom("\n2025-03-04,", "\n03/04/25,", "-4.50", "1.234,5", "0", "45720", "Bakery"),
  fc.string({ unit: "binary", maxLength: 3 }),
);
const validFileArbitrary = layoutArbitrary.map((layout) =>
  writeStatement([SALARY, SALARY], layout),
);

it.each<[string, fc.Arbitrary<Uint8Array>]>([
  ["random bytes", fc.uint8Array({ maxLength: 300 })],
  [
    "shuffled fragments",
    fc
      .array(fragmentArbitrary, { minLength: 20, maxLength: 80 })
      .map((parts) => encodeLines([parts.join("")])),
  ],
  [
    "a file with one byte changed",
    fc
      .tuple(validFileArbitrary, fc.nat(), fc.nat(255))
      .map(([bytes, index, value]) => bytes.with(index % bytes.length, value)),
  ],
])("refuses %s or accounts for each row once", async (_, bytesArbitrary) => {
  const property = fc.asyncProperty(bytesArbitrary, async (bytes) => {
    const [expectedLines, listedLines] = await listLineNumbers(bytes);
    expect(listedLines).toEqual(expectedLines);
  });
  await fc.assert(property, OPTIONS);
});
