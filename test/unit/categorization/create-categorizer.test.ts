import { createCategorizer } from "@/lib/categorization/create-categorizer";
import { SYSTEM_CATEGORIES } from "@/lib/categorization/system-categories";
import { normalizeMerchant } from "@/lib/merchant/normalize-merchant";

type Options = Partial<Parameters<typeof createCategorizer>[0]>;

const MONEY_OUT = -500;
const MONEY_IN = 500;

function categorize(description: string, options: Options = {}, amountMinor = MONEY_OUT) {
  return createCategorizer({
    rules: [],
    manualAssignments: [],
    categoryIdsByKey: new Map(SYSTEM_CATEGORIES.map(({ key }) => [key, key])),
    accountCurrency: "EUR",
    ...options,
  })(normalizeMerchant(description), amountMinor);
}

function createAssignments(counts: Record<string, number>) {
  return Object.entries(counts).map(([categoryId, assignmentCount]) => ({
    normalizedMerchant: "coffee corner",
    categoryId,
    assignmentCount,
  }));
}

describe("the order of sources", () => {
  it("puts a rule before a learned category", () => {
    const rules = [{ id: "rule-1", pattern: "coffee corner", categoryId: "treats" }];
    const manualAssignments = createAssignments({ work: 5 });
    expect(categorize("Coffee Corner 12", { rules, manualAssignments })).toEqual({
      categoryId: "treats",
      categorySource: "rule",
      ruleId: "rule-1",
    });
  });

  it("puts the most frequent manual category before a keyword", () => {
    const manualAssignments = createAssignments({ treats: 1, work: 2 });
    expect(categorize("Coffee Corner 12", { manualAssignments })).toEqual({
      categoryId: "work",
      categorySource: "learned",
      ruleId: null,
    });
  });

  it.each([
    { work: 1, treats: 0 },
    { work: 2, treats: 2 },
  ])("learns nothing from %j", (counts) => {
    const manualAssignments = createAssignments(counts);
    expect(categorize("Coffee Corner 12", { manualAssignments })).toEqual({
      categoryId: "eating_out",
      categorySource: "default",
      ruleId: null,
    });
  });

  it("ends with Uncategorised", () => {
    expect(categorize("Zorblat 12")).toEqual({
      categoryId: "uncategorised",
      categorySource: "default",
      ruleId: null,
    });
  });

  it("gives Uncategorised for a keyword of a deleted category", () => {
    const categoryIdsByKey = new Map([["uncategorised", "id-17"] as const]);
    expect(categorize("Coffee Corner", { categoryIdsByKey }).categoryId).toBe("id-17");
  });
});

describe("keywords", () => {
  it.each([
    ["Hilltop Pharmacy", "health"],
    ["BOULANGERIE DU PORT", "eating_out"],
    ["Freie Tankstelle Nord", "transport"],
    ["Marktapotheke", "health"],
    ["Kotivakuutus", "insurance"],
    ["ŞİFA ECZANESİ", "health"],
    ["ΦΑΡΜΑΚΕΙΟ ΝΙΚΟΥ", "health"],
    ["Аптека №5", "health"],
    ["מסעדת הנמל", "eating_out"],
    ["الصيدلية الحديثة", "health"],
    ["さくら薬局本店", "health"],
    ["행복약국", "health"],
    ["幸福超市一店", "groceries"],
    ["ZORBLAT MCC: 5411", "groceries"],
  ])("match in any language, also inside compounds: %s", (description, expectedKey) => {
    expect(categorize(description).categoryId).toBe(expectedKey);
  });

  it.each([
    ["BURGERKING 12", "eating_out"],
    ["CARREFOURLYON", "groceries"],
    ["HARBOUR RESTAURAN", "eating_out"],
    ["TEXAS ROADHO 12", "eating_out"],
  ])("match run-together and truncated spellings: %s", (description, expectedKey) => {
    expect(categorize(description).categoryId).toBe(expectedKey);
  });

  it.each(["BUSINESS PARTNERS", "FEELGOOD", "ZORBLAT MARKET STREET", "ZORBLAT (APPLE PAY)"])(
    "do not match part of a word, an address or a wallet: %s",
    (description) => {
      expect(categorize(description).categoryId).toBe("uncategorised");
    },
  );

  it.each([
    ["UBER *TRIP", "transport"],
    ["UBER *EATS", "eating_out"],
    ["SCHOOL FEES", "education"],
    ["TESCO MOBILE", "utilities"],
  ])("prefer the longer phrase: %s", (description, expectedKey) => {
    expect(categorize(description).categoryId).toBe(expectedKey);
  });

  it.each([
    ["TESCO ATM 0042", "cash"],
    ["NETFLIX FOREIGN TRANSACTION FEE", "fees"],
    ["ATM FEE", "fees"],
  ])("prefer cash and fee wording to a brand: %s", (description, expectedKey) => {
    expect(categorize(description).categoryId).toBe(expectedKey);
  });

  it.each([
    ["TRANSFER TO A SMITH", "transfers"],
    ["TRANSFER TO HILLTOP DENTAL", "health"],
  ])("take a transfer as the channel when a merchant is known: %s", (description, expectedKey) => {
    expect(categorize(description).categoryId).toBe(expectedKey);
  });

  it.each([
    "VIR PAUL MARTIN",
    "VIR NICOLAS PICARD",
    "TRANSFER TO BEN MORRISON",
    "TRANSFER TO ANN MCDONALD",
  ])("do not take a person for a brand of the same name: %s", (description) => {
    expect(categorize(description).categoryId).toBe("transfers");
  });

  it("match a brand that is also a given name when it is the whole name", () => {
    expect(categorize("CB PAUL 0042").categoryId).toBe("eating_out");
  });

  it.each([
    ["TOTAL 0042", "EUR", "transport"],
    ["TOTAL 0042", "USD", "uncategorised"],
    ["ZORBLAT TOTAL", "EUR", "uncategorised"],
    ["DU 0042", "AED", "utilities"],
    ["DU 0042", "EUR", "uncategorised"],
    ["DELTA 0042", "EUR", "uncategorised"],
    ["DELTA 0042", "USD", "travel"],
    ["DELTA ZORBLAT", "USD", "uncategorised"],
    ["DELTA AIR LINES", "EUR", "travel"],
    ["METRO PIZZA", "CAD", "eating_out"],
  ])("need a region or a second word for %s in %s", (description, accountCurrency, expectedKey) => {
    expect(categorize(description, { accountCurrency }).categoryId).toBe(expectedKey);
  });

  it.each([
    ["REFUND LIDL 0042", MONEY_IN, "groceries"],
    ["LIDL SALARY", MONEY_IN, "income"],
    ["SALARY", MONEY_OUT, "uncategorised"],
    ["INTEREST", MONEY_IN, "income"],
    ["INTEREST", MONEY_OUT, "fees"],
  ])("follow the direction: %s of %d", (description, amountMinor, expectedKey) => {
    expect(categorize(description, {}, amountMinor).categoryId).toBe(expectedKey);
  });
});
