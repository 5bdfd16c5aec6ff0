import { readStatement } from "./read-statement";

const HEADER = "Date,Description,Amount";
const AMBIGUOUS_LINES = [HEADER, "01/01/2025,Kiosk,-1.00", "03/04/2025,Bakery,-4.50"];
const CARD_LINES = [HEADER, "2025-03-04,Bakery,4.50", "2025-03-05,Kiosk,1.00"];

describe("date order", () => {
  it("asks about the first row whose reading differs", async () => {
    expect((await readStatement(AMBIGUOUS_LINES)).questions).toEqual([
      {
        kind: "date_order",
        example: { lineNumber: 3, dateText: "03/04/2025", description: "Bakery" },
        answers: [
          { date: "2025-04-03", mappingPatch: { dateFormat: "day_first" } },
          { date: "2025-03-04", mappingPatch: { dateFormat: "month_first" } },
        ],
      },
    ]);
  });

  it("preselects month first for a USD account", async () => {
    const { rows } = await readStatement(AMBIGUOUS_LINES, { accountCurrency: "USD" });
    expect(rows[1]?.date).toBe("2025-03-04");
  });

  it.each([
    ["a skipped row", [...AMBIGUOUS_LINES, "03/31/2025,Closing balance,10.00"], "month_first"],
    [
      "a late row",
      [...AMBIGUOUS_LINES, ...Array(500).fill("03/04/2025,Kiosk,-1"), "03/14/2025,Kiosk,-1"],
      "month_first",
    ],
    ["a title line", ["Period: 01/01/2025 to 03/31/2025", ...AMBIGUOUS_LINES], "month_first"],
    [
      "another date column",
      [`${HEADER},Value date`, "03/12/2025,Bakery,-4.50,03/13/2025"],
      "month_first",
    ],
    [
      "the heading",
      ["Date (MM/DD/YYYY),Description,Amount", "03/04/2025,Bakery,-4.50"],
      "month_first",
    ],
    ["dots", [HEADER, "03.04.2025,Bakery,-4.50"], "day_first"],
    ["a month name", [HEADER, "03 Apr 25,Bakery,-4.50"], "day_first"],
    [
      "the period's length",
      [HEADER, "25-03-04,Bakery,-4.50", "25-03-28,Kiosk,-1.00"],
      "year_first",
    ],
  ])("is settled by %s", async (_, lines, dateFormat) => {
    const { mapping, questions } = await readStatement(lines);
    expect([mapping.dateFormat, questions]).toEqual([dateFormat, []]);
  });

  it("takes the format that parses most rows and lists the others as errors", async () => {
    const lines = [HEADER, "13/03/2025,A,-1", "14/03/2025,B,-1", "03/15/2025,C,-1"];
    expect((await readStatement(lines)).errors).toMatchObject([
      { lineNumber: 4, reason: "invalid_date" },
    ]);
  });
});

describe("sign", () => {
  it("asks about a file of only positive amounts and preselects spending", async () => {
    expect((await readStatement(CARD_LINES)).questions).toEqual([
      {
        kind: "sign",
        example: {
          lineNumber: 2,
          date: "2025-03-04",
          description: "Bakery",
          magnitudeMinor: 450,
          currency: "EUR",
        },
        answers: [
          { direction: "out", mappingPatch: { spendingSign: "positive" } },
          { direction: "in", mappingPatch: { spendingSign: "negative" } },
        ],
      },
    ]);
  });

  it.each([
    [
      "a salary",
      [HEADER, "2025-03-04,Salary,9", "2025-03-05,Ida,2", "2025-03-06,Kiosk,-1"],
      [900, 200, -100],
    ],
    ["plus signs", [HEADER, "2025-03-04,Ida,+9.00"], [900]],
    ["credits marked CR", [HEADER, "2025-03-04,Kiosk,9.00", "2025-03-05,Ida,2.00 CR"], [-900, 200]],
    [
      "a direction column",
      [`${HEADER},Type`, "2025-03-04,Kiosk,9,Debit", "2025-03-05,Ida,-2,Credit"],
      [-900, 200],
    ],
    [
      "a falling balance",
      [`${HEADER},Balance`, "2025-03-04,Kiosk,9,91", "2025-03-05,Bar,2,89"],
      [-900, -200],
    ],
    [
      "a rising balance",
      [`${HEADER},Balance`, "2025-03-04,Ida,9,91", "2025-03-05,Tom,2,93"],
      [900, 200],
    ],
  ])("is settled by %s", async (_, lines, expected) => {
    const { amounts, questions } = await readStatement(lines);
    expect([amounts, questions]).toEqual([expected, []]);
  });

  it("does not take a card's rising debt for income", async () => {
    const { amounts, questionKinds } = await readStatement([
      `${HEADER},Balance`,
      "2025-03-04,Kiosk,9,9",
      "2025-03-05,Bar,2,11",
      "2025-03-06,Payment - thank you,-11,0",
    ]);
    expect([amounts, questionKinds]).toEqual([[-900, -200, 1100], ["sign"]]);
  });

  it("asks about the oldest row when the balance signs the others", async () => {
    const { amounts, questions } = await readStatement([
      `${HEADER},Balance`,
      "2025-03-06,Ida,5,94",
      "2025-03-05,Bar,2,89",
      "2025-03-04,Kiosk,9,91",
    ]);
    expect([amounts, questions]).toMatchObject([
      [500, -200, -900],
      [{ example: { lineNumber: 4 } }],
    ]);
  });
});

it.each([
  [
    "a lone group of three digits",
    "EUR",
    ["Date;Text;Amount", "2025-03-04;Rent;-1.200"],
    [-120000],
  ],
  ["a three-decimal currency", "KWD", [HEADER, "2025-03-04,Cafe,-2.755"], [-2755]],
  ["amounts padded to three decimals", "EUR", [HEADER, "2025-03-04,Cafe,-13.300"], [-1330]],
  ["a currency written in thousands", "IDR", [HEADER, "2025-03-04,Cafe,-13.300"], [-1330000]],
  ["the balance", "EUR", ["Date;Text;Amount;Balance", "2025-03-04;Cafe;-1.250;98.75"], [-125]],
])("finds the decimal separator from %s", async (_, accountCurrency, lines, expected) => {
  expect((await readStatement(lines, { accountCurrency })).amounts).toEqual(expected);
});

it.each([
  ["two padded amounts", ",", ["1.250", "12.500"], ["columns"]],
  ["a tab, which suggests no separator", "\t", ["1,250"], ["columns"]],
  ["five padded amounts", ",", ["1.250", "2.300", "8.400", "9.990", "15.000"], []],
  ["dots between semicolons", ";", ["1.250", "3.100"], []],
  ["a whole amount beside them", ",", ["1.250", "45"], []],
])(
  "asks about three-digit groups only when they are open: %s",
  async (_, delimiter, amounts, expected) => {
    const rows = [
      HEADER.split(","),
      ...amounts.map((amount) => ["2025-03-04", "Cafe", `-${amount}`]),
    ];
    const { questionKinds } = await readStatement(rows.map((cells) => cells.join(delimiter)));
    expect(questionKinds).toEqual(expected);
  },
);

describe("columns", () => {
  it.each(["Reference", "Zzz", ""])("appends the words under the heading %j", async (label) => {
    const { rows } = await readStatement([
      `${HEADER},${label}`,
      "2025-03-04,Card,-4.50,Oak Bakery",
    ]);
    expect(rows[0]?.description).toBe("Card · Oak Bakery");
  });

  it("takes no column from a title line with a date and a balance", async () => {
    const lines = [
      "Account;Current;1234;20/03/2025;87,50",
      "14/03/2025;Card;Oak;-12,50",
      "15/03/2025;Card;Elm;-1,00",
    ];
    expect((await readStatement(lines)).mapping).toMatchObject({ amountColumn: 3 });
  });

  it("prefers the amount that is not followed by foreign currency codes", async () => {
    const lines = [`${HEADER},Currency,Amount`, "2025-03-04,Hotel,-100.00,USD,-91.00"];
    expect((await readStatement(lines)).rows).toMatchObject([
      { amountMinor: -9100, currency: "EUR" },
    ]);
  });

  it("asks when there is nothing to describe the rows", async () => {
    const { questions } = await readStatement(["Date,Amount", "2025-03-04,-4.50"]);
    expect(questions).toEqual([{ kind: "columns", unsettledRoles: ["description"] }]);
  });

  it("asks when unknown headings stand over two columns of amounts", async () => {
    const lines = ["Qa,Qe,Qi,Qo", "2025-03-04,Hotel,-100.00,-91.00"];
    const { questions } = await readStatement(lines);
    expect(questions).toEqual([{ kind: "columns", unsettledRoles: ["amount"] }]);
  });

  it("pairs a debit column with a credit column of whole amounts", async () => {
    const lines = ["2025-03-04,Bakery,4.50,,17.25", "2025-03-09,Ida,,20,81.10"];
    expect((await readStatement(lines)).amounts).toEqual([-450, 2000]);
  });

  it("reads a header that carries an account number", async () => {
    const { mapping } = await readStatement([
      `${HEADER},Balance,40012345`,
      "2025-03-04,Bakery,-4.50,10.00,",
    ]);
    expect(mapping).toMatchObject({ headerRowIndex: 0, balanceColumn: 3 });
  });

  it("detects the columns under the header row that the user picks", async () => {
    const lines = [
      HEADER,
      "2025-03-04,A,-1",
      "2025-03-05,B,-1",
      "Amount,Date,Text",
      "-7,2025-03-06,Kiosk",
    ];
    expect((await readStatement(lines, { headerRowIndex: 3 })).amounts).toEqual([-700]);
  });
});
