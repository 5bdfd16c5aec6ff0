import { foldText } from "@/lib/text/fold-text";

describe("foldText", () => {
  it.each([
    ["CAFÉ Müller", "cafe muller"],
    ["Straße Łódź Søstrene", "strasse lodz sostrene"],
    ["İSTANBUL ışık", "istanbul isik"],
    ["ΚΑΦΈΣ", "καφεσ"],
    ["ЁЛКА", "елка"],
    ["ｾﾌﾞﾝ ＡＢＣ", "セブン abc"],
    ["किराना", "किराना"],
  ])("folds %s to %s", (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it("folds Latin text the same with and without another script beside it", () => {
    const latinText = String.fromCharCode(
      ...Array.from({ length: 224 }, (_, index) => 160 + index),
    );

    expect(foldText(`${latinText} Ж`)).toBe(`${foldText(latinText)} ж`);
  });
});
