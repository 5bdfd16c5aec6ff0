import { getHeaderSignature } from "@/lib/statement/header-signature";
import { listColumns, listHeaderRowCandidates } from "@/lib/statement/list-columns";
import { previewRows } from "@/lib/statement/parse-rows";
import { loadTable, readStatement } from "./read-statement";

const HEADER = "Date,Description,Amount,Status";
const LEADING_LINES = [HEADER, "2025-03-03,Bakery,-4.50,Booked", "2025-03-03,Kiosk,-1.00,Booked"];

it.each([
  ["2025-03-04,Opening balance,10.00,", "balance_line"],
  ["2025-03-04,Saldo am 04.03.2025,10.00,", "balance_line"],
  ["2025-03-04,S A L D O,10.00,", "balance_line"],
  ["2025-03-04,Total debits,-5.50,", "total_line"],
  [",Total,-5.50,", "total_line"],
  [",,-5.50,", "total_line"],
  ["2025-03-04,Hotel,-90.00,Pending", "pending"],
  ["Pending,Hotel,-90.00,", "pending"],
  ["2025-03-04,Hotel,-90.00,DECLINED", "declined"],
  ["2025-03-04,Hotel,-90.00,Reverted", "reverted"],
  ["2025-03-04,New terms,0.00,", "zero_amount"],
  [HEADER, "repeated_header"],
  [",Main Street,,", "continuation"],
  ["End of statement,,,", "note"],
])("skips %j as %s", async (line, reason) => {
  const { amounts, skipped } = await readStatement([...LEADING_LINES, line]);
  expect([amounts, skipped]).toMatchObject([[-450, -100], [{ lineNumber: 4, reason }]]);
});

it.each(["TOTAL", "Total 4411", "Balance Inquiry Fee", "New Balance", "Pending Records Ltd"])(
  "keeps %j as a transaction",
  async (description) => {
    const { rows } = await readStatement([
      ...LEADING_LINES,
      `2025-03-04,${description},-9.00,Booked`,
    ]);
    expect(rows[2]).toMatchObject({ description, amountMinor: -900 });
  },
);

it.each([
  [",Hotel,-90.00,", "missing_date"],
  ["2025-02-31,Total,-90.00,", "invalid_date"],
  ["soon,Hotel,-90.00,", "invalid_date"],
  ["2025-03-04,Hotel,,", "missing_amount"],
  ["2025-03-04,Hotel,#REF!,", "invalid_amount"],
  ["2025-03-04,Hotel,-1,234.50,Booked", "misaligned_columns"],
])("lists %j as %s", async (line, reason) => {
  expect((await readStatement([...LEADING_LINES, line])).errors).toMatchObject([
    { lineNumber: 4, reason },
  ]);
});

it.each([
  ["Currency", "EUR", "Beans", "unknown_currency"],
  ["Debit/Credit", "Debit", "Other", "unknown_direction"],
])("lists a row with an unknown value under %s", async (label, known, unknown, reason) => {
  const lines = [
    `Date,Text,Amount,${label}`,
    `2025-03-03,Bakery,4.50,${known}`,
    `2025-03-04,Hotel,9.00,${unknown}`,
  ];
  expect((await readStatement(lines)).errors).toMatchObject([{ lineNumber: 3, reason }]);
});

it("appends a continued description", async () => {
  const { rows } = await readStatement([...LEADING_LINES, ",Main Street,,"]);
  expect(rows[1]?.description).toBe("Kiosk · Main Street");
});

it("names the payee of money out and the payer of money in", async () => {
  const { rows } = await readStatement([
    "Date,Payer,Payee,Memo,Amount",
    "2025-03-03,Me,Bakery,Bread,-4.50",
    "2025-03-04,Ida,Me,Lunch,9.00",
  ]);
  expect(rows.map(({ description }) => description)).toEqual(["Bakery · Bread", "Ida · Lunch"]);
});

it("reads the rarer sign in a debit column as a refund", async () => {
  const lines = [
    "Date,Text,Debit,Credit",
    "2025-03-03,A,4.50,",
    "2025-03-04,B,9.00,",
    "2025-03-05,B,-9.00,",
  ];
  expect((await readStatement(lines)).amounts).toEqual([-450, -900, 900]);
});

it("adds a fee to its row", async () => {
  const { amounts } = await readStatement(["Date,Text,Amount,Fee", "2025-03-03,Cash,-200.00,4.00"]);
  expect(amounts).toEqual([-20400]);
});

it.each([
  ["oldest first", ["-1.00,9.00", "-2.00,7.00", "-3.00,4.00"], { status: "matches" }],
  ["newest first", ["-3.00,4.00", "-2.00,7.00", "-1.00,9.00"], { status: "matches" }],
  ["with gaps", ["-1.00,9.00", "-2.00,", "-3.00,4.00"], { status: "matches" }],
  ["as a debt", ["-1.00,1.00", "-2.00,3.00"], { status: "matches" }],
  [
    "with a row missing",
    ["-1.00,9.00", "-2.00,7.00", "-3.00,1.00"],
    { status: "breaks", lineNumber: 4 },
  ],
  ["on one row", ["-1.00,9.00"], { status: "absent" }],
])("checks a balance given %s", async (_, figures, expected) => {
  const lines = [
    "Date,Text,Amount,Balance",
    ...figures.map((figure) => `2025-03-03,Kiosk,${figure}`),
  ];
  expect((await readStatement(lines)).balanceCheck).toEqual(expected);
});

it.each([
  ["a column", ["Date,Text,Amount,Currency", "2025-03-03,Kiosk,-1.00,GBP"], "GBP"],
  ["a retired code", ["Date,Text,Amount,Currency", "2012-03-03,Kiosk,-1.00,LTL"], "LTL"],
  ["a heading", ["Date,Text,Amount (GBP)", "2025-03-03,Kiosk,-1.00"], "GBP"],
  ["a symbol", ["Date,Text,Amount", "2025-03-03,Kiosk,-£1.00"], "GBP"],
  ["a title line", ["Currency:,GBP", "Date,Text,Amount", "2025-03-03,Kiosk,-1.00"], "GBP"],
  ["a symbol that the account shares", ["Date,Text,Amount", "2025-03-03,Kiosk,-$1.00"], "CAD"],
  ["nothing", ["Date,Text,Amount", "2025-03-03,Kiosk,-1.00"], null],
])("takes the currency from %s", async (_, lines, expected) => {
  const { statementCurrency, rows } = await readStatement(lines, { accountCurrency: "CAD" });
  expect([statementCurrency, rows[0]?.currency]).toEqual([expected, expected ?? "CAD"]);
});

describe("the previews and options of Mapping", () => {
  const lines = ["Statement", ...LEADING_LINES, "2025-03-04,Hotel,,", "2025-03-05,Bar,-2.00,"];

  it("previews the first transactions and errors", async () => {
    const { mapping } = await readStatement(lines);
    const { rows, errors } = previewRows(await loadTable(lines), mapping, "EUR", 3);
    expect([...rows, ...errors].map(({ lineNumber }) => lineNumber)).toEqual([3, 4, 5]);
  });

  it("lists each column with its heading and a value", async () => {
    const { mapping } = await readStatement(lines);
    expect(listColumns(await loadTable(lines), mapping)[2]).toEqual({
      index: 2,
      label: "Amount",
      sampleValue: "-4.50",
    });
  });

  it("offers the rows down to the first transaction as the header", async () => {
    const candidates = listHeaderRowCandidates(await loadTable(lines));
    expect(candidates.map(({ rowIndex }) => rowIndex)).toEqual([0, 1, 2]);
  });
});

describe("the header signature", () => {
  const getSignature = async (lines: string[]) => getHeaderSignature(await loadTable(lines));

  it("ignores title lines, letter case and the rows", async () => {
    const signature = await getSignature(["Statement", HEADER.toUpperCase(), "2026-01-01,Bar,-2,"]);
    expect(signature).toBe(await getSignature(LEADING_LINES));
  });

  it("differs when the columns are in another order", async () => {
    const signature = await getSignature(["Date,Amount,Description,Status", "2026-01-01,-2,Bar,"]);
    expect(signature).not.toBe(await getSignature(LEADING_LINES));
  });

  it("holds only the table's shape when there is no header", async () => {
    expect(await getSignature(["2025-03-03,Bakery,-4.50"])).toBe("columns:3:0");
  });
});

it("lists a row that lacks its description field", async () => {
  const lines = [
    "Date,Text,Amount,Balance",
    "2025-03-03,Oak,-1.00,9.00",
    "2025-03-04,-2.00,7.00",
    "2025-03-05,Elm,-3.00,4.00",
  ];
  expect((await readStatement(lines)).errors).toMatchObject([{ reason: "misaligned_columns" }]);
});

describe("a blank date", () => {
  const readErrorCount = async (rows: string[]) =>
    (await readStatement(["Date,Description,Amount", ...rows])).errors.length;
  const [first, last] = ["2025-03-03,Oak,-5.00", "2025-03-05,Elm,-7.00"];

  it.each([
    [
      "repeats the date above where each day is written once",
      [first, ",Ash,-1.00", ",Yew,-2.00", last],
      0,
    ],
    [
      "is an error on a row that may be a total",
      [first, ",Ash,-1.00", ",Total Fitness,-2.00", last],
      1,
    ],
    ["is an error when it is the only one", [first, ",Ash,-1.00", last], 1],
    [
      "is an error in a file that repeats dates",
      [first, first, ",Ash,-1.00", ",Yew,-2.00", last],
      2,
    ],
    ["is an error when all blanks are at the end", [first, last, ",Ash,-1.00", ",Yew,-2.00"], 2],
    [
      "is an error on rows that add up to the one above",
      [first, ",Ash,-3.00", ",Yew,-2.00", last],
      2,
    ],
  ])("%s", async (_, rows, expected) => {
    expect(await readErrorCount(rows)).toBe(expected);
  });
});

it.each([
  ["gives one date", "Downloaded 2025-04-01"],
  ["spans the date twice", "From 2024-01-01 to 2025-12-31"],
  ["does not contain the date", "From 2025-06-01 to 2025-06-30"],
])("lists a date without a year when the title %s", async (_, title) => {
  const { errors } = await readStatement([title, "Date,Description,Amount", "14/03,Oak,-5.00"]);
  expect(errors).toMatchObject([{ reason: "invalid_date" }]);
});

it("reads a lone transaction below narrower title lines and no header", async () => {
  const lines = ["Enquiry", "Name,Ida", "Product,Current", "2025-03-14,Oak,-125.00,875.00"];
  expect((await readStatement(lines)).amounts).toEqual([-12500]);
});

it("lists a last row that is cut off inside its amount", async () => {
  const lines = ["Date,Text,Amount,Balance", "2025-03-03,Oak,-1.00,9.00", "2025-03-04,Elm,-12"];
  expect((await readStatement(lines)).errors).toMatchObject([{ reason: "misaligned_columns" }]);
});
