import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const NEWEST_FIRST_CSV = `Date,Description,Amount
2026-03-13,Streamflix,-999
2026-02-20,Bakery,-420
2026-02-13,Streamflix,-999
2026-01-13,Streamflix,-999
`;

describe("statement:inspect", () => {
  let importedReport: { transactions: object[]; recurringSeries: object[] };
  let rejectedReport: object;

  beforeAll(() => {
    const directory = mkdtempSync(join(tmpdir(), "inspect-"));
    const [csvPath, pdfPath] = ["statement.csv", "statement.pdf"].map((name) =>
      join(directory, name),
    );
    writeFileSync(csvPath, NEWEST_FIRST_CSV);
    writeFileSync(pdfPath, "%PDF-1.7\n");
    const command = ["run", "--silent", "statement:inspect", "--", `JPY:${csvPath}`, pdfPath];
    const output = execFileSync("npm", command, { encoding: "utf8" });
    rmSync(directory, { recursive: true });
    [importedReport, rejectedReport] = output
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line));
  });

  it("prints the transactions in file order, in the given currency", () => {
    expect(importedReport.transactions).toMatchObject([
      { date: "2026-03-13", amountMinor: -999, currency: "JPY" },
      { date: "2026-02-20" },
      { date: "2026-02-13" },
      { date: "2026-01-13" },
    ]);
  });

  it("identifies a series' transactions by their index", () => {
    expect(importedReport.recurringSeries).toEqual([
      {
        cadence: "monthly",
        isSubscription: true,
        nextExpected: "2026-04-13",
        transactionIndexes: [0, 2, 3],
      },
    ]);
  });

  it("prints the user's message for a rejected file", () => {
    expect(rejectedReport).toEqual({
      status: "rejected",
      message: expect.stringContaining("This is a PDF"),
    });
  });
});
