import { correctMapping, createColumnPatch } from "@/lib/import/correct-mapping";
import { detectColumnFormats } from "@/lib/import/detect-column-formats";
import { createSavedMapping, mapStatement, openStatement } from "@/lib/import/open-statement";
import type { Result } from "@/lib/result";
import { createTask } from "@/lib/tasks/task";

const AMBIGUOUS_CSV = "Date,Description,Amount,Other\n03/04/2026,Kiosk,3.80,1.00";
/** "Żabka" in Windows-1250, too short for the encoding to be recognised. */
const LEGACY_CSV = "Date,Description,Amount\n2026-12-14,\xafabka,-3.80";

function getValue<Value>(result: Result<Value, string>): Value {
  if (!result.ok) throw new Error(`Expected a value, received errorCode ${result.errorCode}`);
  return result.value;
}

async function mapText(text: string, options = {}, textEncoding: BufferEncoding = "latin1") {
  const bytes = Uint8Array.from(Buffer.from(text, textEncoding));
  const opened = getValue(await openStatement(bytes, "EUR", createTask()));
  const mapped = getValue(
    await mapStatement(opened, { accountCurrency: "EUR", ...options }, createTask()),
  );
  return { opened, mapped };
}

describe("createColumnPatch", () => {
  it.each([
    ["debitColumn", 3, { debitColumn: 3, amountColumn: null }],
    ["amountColumn", 2, { amountColumn: 2, debitColumn: null, creditColumn: null }],
    ["creditColumn", null, { creditColumn: null }],
    ["balanceColumn", 4, { balanceColumn: 4 }],
  ] as const)("for %s %s returns %j", (field, columnIndex, expected) => {
    expect(createColumnPatch(field, columnIndex)).toEqual(expected);
  });
});

describe("correctMapping", () => {
  it("removes the sign question when the amount column changes", async () => {
    const { mapped } = await mapText(AMBIGUOUS_CSV);

    const { questions } = correctMapping(mapped, { amountColumn: 3 });

    expect(questions.map(({ kind }) => kind)).toEqual(["date_order"]);
  });
});

describe("detectColumnFormats", () => {
  async function chooseColumns(lines: string[], ...patches: object[]) {
    let { mapped } = await mapText(["Date,Description,Amount,Other", ...lines].join("\n"));
    for (const patch of patches)
      mapped = await detectColumnFormats(mapped, patch, "EUR", createTask());
    return { mapping: mapped.mapping, questionKinds: mapped.questions.map(({ kind }) => kind) };
  }

  it.each([
    [{ dateColumn: 3 }, "03/04/2026", ["date_order"]],
    [{ dateColumn: 3 }, "04/13/2026", []],
    [{ amountColumn: 3 }, "7.25", ["sign"]],
    [{ amountColumn: 3 }, "-7.25", []],
  ])("for %j over the value %s asks %j", async (patch, value, expected) => {
    const { questionKinds } = await chooseColumns([`2026-04-01,Kiosk,-3.80,${value}`], patch);

    expect(questionKinds).toEqual(expected);
  });

  it.each([
    [{ dateColumn: 3 }, "04/13/2026", { dateFormat: "month_first" }],
    [{ amountColumn: 3 }, '"-7,25"', { decimalSeparator: "," }],
  ])("for %j over the value %s detects %j", async (patch, value, expected) => {
    const { mapping } = await chooseColumns([`2026-04-01,Kiosk,-3.80,${value}`], patch);

    expect(mapping).toMatchObject(expected);
  });

  it.each([
    [{ dateColumn: 3 }, "03/04/2026", ["date_order"]],
    [{ amountColumn: 3 }, "7.25", ["sign"]],
  ])("for %j asks although the column fills fewer rows", async (patch, value, expected) => {
    const lines = [`2026-04-01,Kiosk,-3.80,${value}`, "2026-04-02,Bakery,-2.10,"];

    expect((await chooseColumns(lines, patch)).questionKinds).toEqual(expected);
  });

  it("asks about the date once the amount column is chosen after it", async () => {
    const patches = [{ amountColumn: null }, { dateColumn: 3 }, { amountColumn: 2 }];

    const { questionKinds } = await chooseColumns(
      ["2026-04-01,Kiosk,-3.80,03/04/2026"],
      ...patches,
    );

    expect(questionKinds).toEqual(["date_order"]);
  });

  it("keeps the answer about the date when the amount column changes", async () => {
    const answered = correctMapping((await mapText(AMBIGUOUS_CSV)).mapped, {
      dateFormat: "month_first",
    });

    const { mapping } = await detectColumnFormats(
      answered,
      { amountColumn: 3 },
      "EUR",
      createTask(),
    );

    expect(mapping.dateFormat).toBe("month_first");
  });
});

describe("mapStatement", () => {
  it.each([
    [false, []],
    [true, ["date_order", "sign"]],
  ])(
    "with saved answers and isFromOtherAccount %s asks %j",
    async (isFromOtherAccount, expected) => {
      const savedMapping = (await mapText(AMBIGUOUS_CSV)).mapped.mapping;

      const { mapped } = await mapText(AMBIGUOUS_CSV, { savedMapping, isFromOtherAccount });

      expect(mapped.questions.map(({ kind }) => kind)).toEqual(expected);
    },
  );
});

describe("a corrected encoding", () => {
  async function saveCorrectedMapping() {
    const { opened, mapped } = await mapText(LEGACY_CSV, { encoding: "windows-1250" });
    return createSavedMapping(opened, mapped);
  }

  it("is applied to the next file of the layout", async () => {
    const { mapped } = await mapText(LEGACY_CSV, { savedMapping: await saveCorrectedMapping() });

    expect(mapped.table.rows[1].cells[1]).toBe("Żabka");
  });

  it("is not applied to a file that is valid UTF-8", async () => {
    const text = LEGACY_CSV.replace("\xaf", "Ż");

    const { mapped } = await mapText(text, { savedMapping: await saveCorrectedMapping() }, "utf8");

    expect(mapped.table.rows[1].cells[1]).toBe("Żabka");
  });
});
