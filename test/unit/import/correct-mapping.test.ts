import { correctMapping, createColumnPatch } from "@/lib/import/correct-mapping";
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
