import { readStatement } from "./read-statement";

const HEADER = "Date,Description,Amount";
const AMBIGUOUS_LINES = [HEADER, "01/01/2025,Kiosk,-1.00", "03/04/2025,Bakery,-4.50"];
const CARD_LINES = [HEADER, "2025-03-04,Bakery,4.50", "2025-03-05,Kiosk,1.00"];

describe("a saved mapping", () => {
  const detect = async (lines: string[]) => (await readStatement(lines)).mapping;

  it("answers the date question", async () => {
    const savedMapping = { ...(await detect(AMBIGUOUS_LINES)), dateFormat: "month_first" as const };
    expect(await readStatement(AMBIGUOUS_LINES, { savedMapping })).toMatchObject({
      mapping: savedMapping,
      questions: [],
      isSavedMappingApplied: true,
    });
  });

  it("answers the sign question", async () => {
    const savedMapping = { ...(await detect(CARD_LINES)), spendingSign: "negative" as const };
    expect(await readStatement(CARD_LINES, { savedMapping })).toMatchObject({
      amounts: [450, 100],
      questions: [],
    });
  });

  it("does not answer a sign question that was never asked", async () => {
    const { questionKinds } = await readStatement(CARD_LINES, {
      savedMapping: await detect(AMBIGUOUS_LINES),
    });
    expect(questionKinds).toEqual(["sign"]);
  });

  it("gives way to the file's own dates, separator and sign", async () => {
    const lines = ["Date;Description;Amount", "03/14/2025;Bakery;-4,50"];
    expect(await readStatement(lines, { savedMapping: await detect(CARD_LINES) })).toMatchObject({
      rows: [{ date: "2025-03-14", amountMinor: -450 }],
      isSavedMappingApplied: false,
    });
  });

  it("is dropped when its columns do not fit", async () => {
    const savedMapping = await detect(["2025-03-04,Bakery,-4.50"]);
    expect(await readStatement(["2025-03-04,-4.50,Bakery"], { savedMapping })).toMatchObject({
      amounts: [-450],
      isSavedMappingApplied: false,
    });
  });

  it("keeps a corrected column when the number of title lines changes", async () => {
    const lines = [`${HEADER},Extra`, "2025-03-04,Card,-4.50,Bakery"];
    const savedMapping = { ...(await detect(lines)), descriptionColumns: [3] };
    const { rows } = await readStatement(["Statement", ...lines], { savedMapping });
    expect(rows[0]?.description).toBe("Bakery");
  });

  it("gains a direction column that was empty when it was saved", async () => {
    const savedMapping = await detect([`${HEADER},`, "2025-03-04,Bakery,4.50,"]);
    const lines = [`${HEADER},`, "2025-04-04,Bakery,4.50,", "2025-04-05,Ida,9.00,CR"];
    expect((await readStatement(lines, { savedMapping })).amounts).toEqual([-450, 900]);
  });
});
