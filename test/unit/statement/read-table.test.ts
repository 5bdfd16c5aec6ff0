import { strToU8, unzipSync, zipSync } from "fflate";
import { MAX_FILE_BYTES, MAX_INFLATED_BYTES, MAX_ROW_COUNT } from "@/lib/statement/limits";
import { readTable } from "@/lib/statement/read-table";
import { createTask, TaskCancelledError } from "@/lib/tasks/task";
import { encodeLines, loadTable, readStatement, writeWorkbook } from "./read-statement";

const HEADER = "Date,Description,Amount";
const SHEET_PATH = "xl/worksheets/sheet1.xml";
const WORKBOOK = writeWorkbook([HEADER.split(","), ["2025-03-04", "Bakery", -4.5]]);

const encodeLatin1 = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const createRows = (rowCount: number) => Array<string>(rowCount).fill("2025-03-04,Bakery,-4.50");

function editSheet(edit: (xml: string) => string): Uint8Array {
  const entries = unzipSync(WORKBOOK);
  return zipSync({
    ...entries,
    [SHEET_PATH]: strToU8(edit(new TextDecoder().decode(entries[SHEET_PATH]))),
  });
}

describe("refusals", () => {
  const compoundFile = "\xd0\xcf\x11\xe0".padEnd(1024, "\0");

  it.each<[string, string, () => Uint8Array]>([
    ["an .xls", "xls", () => encodeLatin1(compoundFile)],
    ["an HTML table", "xls", () => encodeLines(["<html><body><table>"])],
    [
      "an encrypted workbook",
      "password_protected",
      () => encodeLatin1(compoundFile + [..."EncryptedPackage"].join("\0")),
    ],
    ["a PDF", "pdf", () => encodeLines(["%PDF-1.7"])],
    ["a PNG", "image", () => encodeLatin1("\x89PNG\r\n")],
    ["a JPEG", "image", () => encodeLatin1("\xff\xd8\xff\xe0")],
    ["an OFX file", "unsupported_format", () => encodeLines(["OFXHEADER:100"])],
    ["binary data", "unsupported_format", () => new Uint8Array(500)],
    ["a zip of other files", "unsupported_format", () => zipSync({ "notes.txt": strToU8("a") })],
    ["no bytes", "empty", () => new Uint8Array()],
    ["only empty rows", "empty", () => encodeLines([",,", " "])],
    ["half a workbook", "damaged", () => WORKBOOK.slice(0, WORKBOOK.length / 2)],
    ["prose", "no_table", () => encodeLines(["Dear customer,", "thank you."])],
    ["a header alone", "no_table", () => encodeLines([HEADER])],
    ["one byte too many", "too_large", () => new Uint8Array(MAX_FILE_BYTES + 1)],
    [
      "one row too many",
      "too_many_rows",
      () => encodeLines([HEADER, ...createRows(MAX_ROW_COUNT + 1)]),
    ],
    ["thousands of columns", "too_many_columns", () => encodeLines(["a,".repeat(5000)])],
    ["one 10 MB line", "line_too_long", () => new Uint8Array(MAX_FILE_BYTES).fill(0x61)],
    [
      "a cell far to the right",
      "too_many_columns",
      () => editSheet((xml) => xml.replace('r="C2"', 'r="XFD2"')),
    ],
    [
      "a workbook that inflates too far",
      "inflation_limit",
      () => zipSync({ [SHEET_PATH]: new Uint8Array(MAX_INFLATED_BYTES + 1) }, { level: 1 }),
    ],
  ])("refuses %s with %s", async (_, errorCode, createBytes) => {
    expect(await readTable(createBytes(), createTask())).toEqual({ ok: false, errorCode });
  });

  it("reads exactly the row limit, with a title and a footer", async () => {
    const { rows } = await readStatement([
      "Statement",
      HEADER,
      ...createRows(MAX_ROW_COUNT),
      "End",
    ]);
    expect(rows).toHaveLength(50_000);
  });

  it("stops when the task is cancelled", async () => {
    const task = createTask({ signal: AbortSignal.abort() });
    await expect(readTable(encodeLines([HEADER]), task)).rejects.toThrow(TaskCancelledError);
  });
});

describe("text", () => {
  const text = `${HEADER}\n2025-03-04,Café,-4.50`;

  it.each<[string, Uint8Array]>([
    ["utf-8", strToU8(`\ufeff\ufeff${text}`)],
    ["utf-16le", Buffer.from(`\ufeff${text}`, "utf16le")],
    ["utf-16be", Buffer.from(`\ufeff${text}`, "utf16le").swap16()],
    ["windows-1252", encodeLatin1(text)],
  ])("decodes %s", async (encoding, bytes) => {
    const table = await loadTable(bytes);
    expect([table.encoding, table.rows[1]?.cells[1]]).toEqual([encoding, "Café"]);
  });

  it("decodes with the encoding that the user picks", async () => {
    const result = await readTable(
      encodeLatin1(text.replace("é", "\x8e")),
      createTask(),
      "macintosh",
    );
    expect(result.ok && result.value.rows[1]?.cells[1]).toBe("Café");
  });

  it.each([
    ["semicolons and decimal commas", "04.03.2025;Bakery, Main St;-4,50", "Bakery, Main St"],
    ["tabs", "04.03.2025\tBakery\t-4,50", "Bakery"],
    ["a sep= line", "sep=|\n04.03.2025|Bakery|-4,50", "Bakery"],
    ["carriage returns", "04.03.2025;Bakery;-4,50\r05.03.2025;Kiosk;-1,00", "Bakery"],
    ["a space before a quote", '2025-03-04, "Bakery, Main St", -4.50', "Bakery, Main St"],
    ["a stray quote", '2025-03-04,"12" Pizza",-4.50\n2025-03-05,"Kiosk",-1.00', '12" Pizza'],
    ["undoubled quotes", '"2025-03-04","Bar "Sol", Rome","-4.50"', 'Bar "Sol", Rome'],
    ["an unclosed quote", '2025-03-04,"Bakery,-4.50\n2025-03-05,Kiosk,-1.00', '"Bakery'],
    ["formula guards", '2025-03-04,="Bakery",="-4.50"', "Bakery"],
    ["NUL padding", "2025-03-04,Bakery Main Street\0,-4.50", "Bakery Main Street"],
    ["lines quoted whole", '"2025-03-04,""Bakery"",-4.50"', "Bakery"],
  ])("splits a file with %s", async (_, content, description) => {
    const { rows } = await readStatement([content]);
    expect(rows[0]).toMatchObject({ date: "2025-03-04", description, amountMinor: -450 });
  });

  it("numbers rows by the line on which they start", async () => {
    const { rows } = await loadTable([
      HEADER,
      "",
      '2025-03-04,"Two',
      'lines",-1',
      "2025-03-05,Kiosk,-1",
    ]);
    expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([1, 3, 5]);
  });
});

describe("workbooks", () => {
  it.each([
    [false, 45720.5],
    [true, 44258.5],
  ])("reads a date cell when date1904 is %s", async (date1904, serial) => {
    const dateCell = { t: "n", v: serial, z: "dd/mm/yyyy hh:mm" };
    const { rows } = await readStatement(writeWorkbook([[dateCell, "Bakery", -4.5]], date1904));
    expect(rows[0]).toMatchObject({ date: "2025-03-04", amountMinor: -450 });
  });

  it("reads numeric cells among text with decimal commas", async () => {
    const bytes = writeWorkbook([
      HEADER.split(","),
      ["2025-03-04", "Rent", "-1.200,50"],
      ["2025-03-05", "Kiosk", -1.25],
    ]);
    expect((await readStatement(bytes)).amounts).toEqual([-120050, -125]);
  });

  it.each(["A1", "A1:XFD1048576"])("ignores the declared range %s", async (range) => {
    const bytes = editSheet((xml) => xml.replace('ref="A1:C2"', `ref="${range}"`));
    expect((await readStatement(bytes)).amounts).toEqual([-450]);
  });

  it("splits CSV lines that are all in the first column", async () => {
    const bytes = writeWorkbook([[HEADER], ["2025-03-04,Bakery,-4.50"]]);
    expect((await readStatement(bytes)).amounts).toEqual([-450]);
  });
});

it("reads headings in angle brackets", async () => {
  const { rows } = await loadTable(["<Date>,<Amount>", "2025-03-14,-12.50"]);
  expect(rows[0]?.cells).toEqual(["<Date>", "<Amount>"]);
});
