import { createRuleMatcher } from "@/lib/categorization/match-rule";

function matchPattern(patterns: string[], normalizedMerchant: string): string | undefined {
  const rules = patterns.map((pattern) => ({ id: pattern, pattern, categoryId: "category" }));
  return createRuleMatcher(rules)(normalizedMerchant)?.pattern;
}

describe("createRuleMatcher", () => {
  it.each(["coffee", "corner", "coffee corner", "old coffee corner"])(
    "matches the run of tokens %j",
    (pattern) => {
      expect(matchPattern([pattern], "old coffee corner")).toBe(pattern);
    },
  );

  it.each(["corn", "old corner", "corner coffee", ""])("does not match %j", (pattern) => {
    expect(matchPattern([pattern], "old coffee corner")).toBeUndefined();
  });

  it("prefers the pattern with more tokens", () => {
    expect(matchPattern(["uber eats", "uber"], "uber eats")).toBe("uber eats");
  });

  it("prefers the leftmost of two equally long patterns", () => {
    expect(matchPattern(["corner", "coffee"], "old coffee corner")).toBe("coffee");
  });

  it("prefers the longer of two patterns with equally many tokens", () => {
    expect(matchPattern(["old", "coffee"], "old coffee corner")).toBe("coffee");
  });
});
