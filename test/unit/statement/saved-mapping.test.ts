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

  it("is dropped when its debit and credit columns are an amount and a balance", async () => {
    const savedMapping = await detect(["2025-03-04,Bakery,4.50,", "2025-03-05,Ida,,9.00"]);
    const lines = ["2025-03-04,Bakery,-4.50,95.50"];
    expect((await readStatement(lines, { savedMapping })).amounts).toEqual([-450]);
  });

  it("is dropped when only other columns add up to the balance", async () => {
    const savedMapping = await detect(["2025-03-04,Ida,-4.50,95.50", "2025-03-05,Ida,-1.00,94.50"]);
    const lines = ["2025-03-04,Ida,95.50,-4.50", "2025-03-05,Ida,94.50,-1.00"];
    expect((await readStatement(lines, { savedMapping })).amounts).toEqual([-450, -100]);
  });

  it("is dropped when its description column holds no words", async () => {
    const savedMapping = await detect(["2025-03-04,-4.50,Bakery,17"]);
    const { rows } = await readStatement(["2025-03-04,-4.50,17,Bakery"], { savedMapping });
    expect(rows[0]?.description).toBe("Bakery");
  });

  it("does not turn whole thousands into decimals", async () => {
    const savedMapping = await detect(["Date;Description;Amount", "2025-03-04;Bakery;-4,50"]);
    const lines = [HEADER, '2025-03-04,Rent,"-1,250"', "2025-03-05,Kiosk,-4"];
    expect((await readStatement(lines, { savedMapping })).amounts).toEqual([-125000, -400]);
  });

  it("answers the question about an amount such as 1.250", async () => {
    const lines = [HEADER, "2025-03-04,Rent,-1.250"];
    const savedMapping = { ...(await detect(lines)), decimalSeparator: "," as const };
    expect(await readStatement(lines, { savedMapping })).toMatchObject({
      amounts: [-125000],
      questions: [],
    });
  });

  it("answers nothing when it is from another account", async () => {
    const options = { savedMapping: await detect(CARD_LINES), isFromOtherAccount: true };
    expect((await readStatement(CARD_LINES, options)).questionKinds).toEqual(["sign"]);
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
