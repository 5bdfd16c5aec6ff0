import fc from "fast-check";
import { createMerchantNormalizer, normalizeMerchant } from "@/lib/merchant/normalize-merchant";

const getKey = (description: string) => normalizeMerchant(description).normalizedMerchant;

describe("the merchant key", () => {
  it.each([
    "Coffee Corner 1234",
    "COFFEE CORNER #77",
    "COFFEE CORNER0042",
    "CARD PAYMENT TO COFFEE CORNER ON 12/03/2026 ****4821",
    "RECURRING CARD PAYMENT COFFEE CORNER",
    "POS COFFEE CORNER 0042 SMALLTOWN REF 9041ZK3A",
    "POS12MAR COFFEE CORNER",
    "12 MAR COFFEE CORNER",
    "SQ *COFFEE CORNER #12345, SMALLTOWN",
    "PAYPAL *COFFEE CORNER 123456789",
    "IZ *Coffee Corner",
    "COFFEE CORNER*AB3CD4EF5",
    "COFFEE CORNER LONDON XXXX4821 12.03 AUTH 123456",
    "COFFEE CORNER NY US",
    "Coffee Corner Ltd",
    "SARL COFFEE CORNER",
    "Coffee Corner S.A.R.L. order of the week",
    "PRLV SEPA COFFEE CORNER ECH/120326",
    "FACTURE CARTE DU 120326 COFFEE CORNER CARTE 4974XXXXXXXX1234",
    "PAIEMENT LE 12/03 COFFEE CORNER",
    "Kartenzahlung Coffee Corner//Kleinstadt/DE",
    "UPI/DR/123456789012/Coffee Corner/BANK/coffee@bank",
    "Оплата Coffee Corner",
  ])("is the same for any store number, reference or channel: %s", (description) => {
    expect(getKey(description)).toBe("coffee corner");
  });

  it.each([
    "FIBRELINE MAY BILL",
    "FIBRELINE DECEMBER BILL",
    "Fibreline März 2026",
    "FIBRELINE.COM",
  ])("leaves out billing months and domain suffixes: %s", (description) => {
    expect(getKey(description)).toBe("fibreline");
  });

  it.each(["Fibreline · first bill", "Fibreline · thanks for staying", "Direct debit · Fibreline"])(
    "takes one column of a counterparty and a memo: %s",
    (description) => {
      expect(getKey(description)).toBe("fibreline");
    },
  );

  it.each(["TESCO SMALLTOWN", "TESCO STORES 3021", "POS 1203 LONDON TESCO", "TESCO EXTRA HIGH ST"])(
    "is the same for every branch of a listed chain: %s",
    (description) => {
      expect(getKey(description)).toBe("tesco");
    },
  );

  it("tells a chain from its other businesses", () => {
    expect(getKey("TESCO MOBILE 0042")).toBe("tesco mobile");
  });

  it("leaves out a subscription's reference of letters alone", () => {
    expect(getKey("SPOTIFY PABCDEFGH")).toBe("spotify");
  });

  it.each([
    ["STANDING ORDER TO A SMITH", "a smith"],
    ["RENT MARCH J SMITH", "rent j smith"],
    ["Miete 03/2026 Hans Becker", "miete hans becker"],
    ["VIR SEPA M OU MME JEAN DUPONT", "jean dupont"],
    ["SEPA Overboeking IBAN: NL12ABCD0123456789 BIC: ABCDNL2A Naam: Els Smit", "els smit"],
  ])("keeps what tells one payee from another: %s", (description, expectedKey) => {
    expect(getKey(description)).toBe(expectedKey);
  });

  it.each([
    ["PHARMACIE DE LA GARE", "pharmacie gare"],
    ["AUTO POSTO SAO JORGE", "posto sao jorge"],
    ["CITY OF SAN DIEGO", "city san diego"],
  ])("reaches the distinctive word after generic ones: %s", (description, expectedKey) => {
    expect(getKey(description)).toBe(expectedKey);
  });

  it("keeps at most three tokens", () => {
    expect(getKey("Green Valley Farm Produce Stall")).toBe("green valley farm");
  });

  it.each([
    ["CAFÉ ÉTOILE", "cafe etoile"],
    ["Bäckerei Groß", "backerei gross"],
    ["Оплата ООО ПЯТЁРОЧКА 123", "пятерочка"],
    ["ΑΓΟΡΆ ΦΟΎΡΝΟΣ ΕΛΈΝΗ", "φουρνοσ ελενη"],
    ["شراء مطعم النخيل 123", "مطعم النخيل"],
    ["ﾃﾞﾋﾞｯﾄ ｾﾌﾞﾝｲﾚﾌﾞﾝ123", "セブンイレブン"],
    ["支付宝-美团外卖", "美团外卖"],
    ["株式会社サンプル", "サンプル"],
    ["(주)스타벅스", "스타벅스"],
  ])("ignores case, accents and width in any script: %s", (description, expectedKey) => {
    expect(getKey(description)).toBe(expectedKey);
  });

  it.each([
    ["O2 123456", "o2"],
    ["7-ELEVEN 1234", "7-eleven"],
    ["7 Eleven", "7-eleven"],
    ["H & M 0123", "h&m"],
    ["CARD PAYMENT TO AT&T", "at&t"],
    ["CAR2GO 5521", "car2go"],
    ["CARD FACTORY 12", "card factory"],
    ["JAN NOVAK", "jan novak"],
    ["CAFE DEL MAR", "cafe del mar"],
    ["HOTEL PARIS", "hotel paris"],
    ["TRANSPORT FOR LONDON", "transport for london"],
  ])("keeps digits and listed words that belong to the name: %s", (description, expectedKey) => {
    expect(getKey(description)).toBe(expectedKey);
  });

  it("reaches the merchant behind channel wording that no list has", () => {
    expect(getKey("XFERWORD PAYMENT TO 120326 BOOKNOOK")).toBe("xferword booknook");
  });

  it.each([
    ["CARD PAYMENT 1234", "card payment"],
    ["PRLV SEPA", "prlv sepa"],
    ["123456", "123456"],
    ["", "?"],
    ["***", "?"],
  ])("falls back on what there is when %j names no merchant", (description, expectedKey) => {
    expect(getKey(description)).toBe(expectedKey);
  });

  it("has one to three tokens for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (description) => {
        expect(getKey(description)).toMatch(/^[^ ]+( [^ ]+){0,2}$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("the merchant name", () => {
  it.each([
    ["COFFEE CORNER 1234", "Coffee Corner"],
    ["CB CAFÉ DE L'ÉTOILE", "Café de L'Étoile"],
    ["O'NEIL PIZZA", "O'Neil Pizza"],
    ["ŞİRİN FIRIN", "Şirin Firin"],
    ["h&m", "H&M"],
    ["MARKS & SPENCER PLC", "Marks & Spencer"],
    ["ikea 445", "IKEA"],
    ["KFC 0231", "KFC"],
    ["MC DONALDS 12", "McDonald's"],
    ["AMZN Mktp US*2K4AB12", "Amazon"],
    ["BookNook", "BookNook"],
    ["SLICE & CO PIZZA 1234", "Slice & Co Pizza"],
    ["Muster GmbH & Co. KG", "Muster"],
    ["PHARMACIE DE LA GARE", "Pharmacie de la Gare"],
    ["Kartenzahlung E-CENTER 12", "E-Center"],
    ["BOOKNOOK *BOOKNOOK", "Booknook"],
    ["PREMIER INN44012345", "Premier Inn"],
  ])("of %s reads %s", (description, expectedName) => {
    expect(normalizeMerchant(description).merchantName).toBe(expectedName);
  });
});

describe("the keyword text", () => {
  it("keeps channel wording and drops references and dates", () => {
    const { keywordText } = normalizeMerchant("ATM WITHDRAWAL 12 MAR 0042 High St REF 77AB12C");
    expect(keywordText).toBe("atm withdrawal high st ref");
  });

  it("keeps a merchant category code", () => {
    expect(normalizeMerchant("BOOKNOOK 0042; MCC: 5942").keywordText).toBe("booknook mcc 5942");
  });

  it("reads only the start of a very long description", () => {
    expect(normalizeMerchant(`Booknook${" ".repeat(100_000)}fee`).keywordText).toBe("booknook");
  });
});

describe("createMerchantNormalizer", () => {
  it("derives repeat visits to a shop once", () => {
    const getMerchant = createMerchantNormalizer();
    expect(getMerchant("POS BOOKNOOK 0042 12/03 REF 1A")).toBe(
      getMerchant("POS BOOKNOOK 7731 28/11 REF 9ZZ"),
    );
  });

  it("derives visits whose references start with letters once", () => {
    const getMerchant = createMerchantNormalizer();
    expect(getMerchant("POS BOOKNOOK REF AB123456")).toBe(getMerchant("POS BOOKNOOK REF C7K2"));
  });

  it("keeps a word that starts a reference for the keywords", () => {
    const { keywordText } = createMerchantNormalizer()("ZELKOVA LETTINGS REF RENT2026");
    expect(keywordText).toBe("zelkova lettings ref rent");
  });

  it("agrees with normalizeMerchant", () => {
    const getMerchant = createMerchantNormalizer();
    const word = fc.constantFrom("POS", "REF", "MCC", "Booknook", "O2", "5411", "0042", "12/03");
    fc.assert(
      fc.property(fc.array(word), (words) => {
        expect(getMerchant(words.join(" "))).toEqual(normalizeMerchant(words.join(" ")));
      }),
      { seed: 1 },
    );
  });
});
