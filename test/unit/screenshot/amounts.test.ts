import { readRows } from "./create-lines";

const createItems = (amounts: string[]) => ["Today", ...amounts.map((text) => `Bakery | ${text}`)];
const readDirections = (amounts: string[]) =>
  readRows(createItems(amounts)).map((row) => [row.direction, row.isDirectionAssumed]);
const readMagnitudes = (amounts: string[]) =>
  readRows(createItems(amounts)).map(({ magnitudeMinor }) => magnitudeMinor);

describe("amounts in a screenshot", () => {
  describe.each([" | ", " "])("with %j between merchant and amount", (separator) => {
    it.each([
      ["-1,234.56", "EUR", 123456],
      ["-1.234,56 €", "EUR", 123456],
      ["- 1 234,56 €", "EUR", 123456],
      ["-€1,234", "EUR", 123400],
      ["CHF -1’234.56", "CHF", 123456],
      ["-R$ 45,90", "BRL", 4590],
      ["-129 kr", "SEK", 12900],
      ["-45,90 zł", "PLN", 4590],
      ["-Rp 45.000", "IDR", 4500000],
      ["-¥1,200", "JPY", 1200],
      ["-12.500 KWD", "KWD", 12500],
      ["12.50-", "EUR", 1250],
      ["12.50 DR", "EUR", 1250],
      ["(12.50)", "EUR", 1250],
      ["—12.50", "EUR", 1250],
      ["_12.50", "EUR", 1250],
      ["~12.50", "EUR", 1250],
      ["-12.5O", "EUR", 1250],
      ["-12, 50 €", "EUR", 1250],
      ["-12.50 >", "EUR", 1250],
    ])("reads %s in %s as spending of %i", (text, currency, magnitudeMinor) => {
      expect(readRows(["Today", `Bakery${separator}${text}`], currency)).toMatchObject([
        {
          description: "Bakery",
          magnitudeMinor,
          currency,
          direction: "out",
          isDirectionAssumed: false,
        },
      ]);
    });
  });

  it.each([
    ["-£5.00", "EUR", "GBP"],
    ["-5.00 USD", "EUR", "USD"],
    ["-$5.00", "CAD", "CAD"],
  ])("reads %s on an account in %s as %s", (text, accountCurrency, currency) => {
    expect(readRows(createItems([text]), accountCurrency)).toMatchObject([{ currency }]);
  });

  it.each(["+25.00", "25.00 CR"])("reads %s as income", (text) => {
    expect(readDirections([text])).toEqual([["in", false]]);
  });

  it("assumes that an unsigned amount is spending when income has a plus sign", () => {
    expect(readDirections(["4.50", "+25.00"])[0]).toEqual(["out", true]);
  });

  it("assumes that an unsigned amount is spending when no amount has a sign", () => {
    expect(readDirections(["4.50"])).toEqual([["out", true]]);
  });

  it("assumes that an unsigned amount is income when spending has a minus sign", () => {
    expect(readDirections(["25.00", "-4.50"])[0]).toEqual(["in", true]);
  });

  it("assumes that a rare minus among unsigned amounts is a card repayment", () => {
    expect(readDirections(["4.50", "8.00", "9.00", "-300.00"]).slice(2)).toEqual([
      ["out", true],
      ["in", true],
    ]);
  });

  it("restores a lost separator on a screen that always prints decimals", () => {
    expect(readMagnitudes(["-€1490", "-€5.00"])).toEqual([1490, 500]);
  });

  it("keeps a whole amount on a screen that omits zero decimals", () => {
    expect(readMagnitudes(["-€250", "-€5.20"])).toEqual([25000, 520]);
  });

  it("leaves an amount empty when it may have lost its separator", () => {
    expect(readMagnitudes(["-€9473", "-€5.20"])).toEqual([null, 520]);
  });

  it("leaves a zero amount empty", () => {
    expect(readMagnitudes(["0.00"])).toEqual([null]);
  });

  it("keeps a row whose amount is illegible", () => {
    expect(readMagnitudes(["-4.50", "-#/.&", "-8.00"])).toEqual([450, null, 800]);
  });

  it.each([
    "Hotel | -94.73\n | 1,200.00",
    "Hotel | -94.73\nTravel | Balance 1,200.00",
    "Hotel -94.73 1,200.00",
    "Hotel | -94.73\n15:10 | -£82.00",
    "Hotel GBP 82.00 | -94.73",
  ])("ignores the second amount in %j", (item) => {
    expect(readRows(["Today", item])).toMatchObject([
      { description: "Hotel", magnitudeMinor: 9473 },
    ]);
  });
});
