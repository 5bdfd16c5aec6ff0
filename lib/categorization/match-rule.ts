export type CategoryRulePattern = { id: string; pattern: string; categoryId: string };

/**
 * Returns a function that finds the rule whose pattern is a run of whole tokens in
 * `normalizedMerchant`. The pattern with most tokens wins, then the one with most characters, then
 * the leftmost. Of two `rules` with one pattern, the later wins.
 */
export function createRuleMatcher(
  rules: CategoryRulePattern[],
): (normalizedMerchant: string) => CategoryRulePattern | undefined {
  const rulesByPattern = new Map(rules.map((rule) => [rule.pattern, rule]));

  return (normalizedMerchant) => {
    const tokens = normalizedMerchant.split(" ");
    for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
      let longestRule: CategoryRulePattern | undefined;
      for (let start = 0; start + tokenCount <= tokens.length; start++) {
        const rule = rulesByPattern.get(tokens.slice(start, start + tokenCount).join(" "));
        if (rule && rule.pattern.length > (longestRule?.pattern.length ?? 0)) longestRule = rule;
      }
      if (longestRule) return longestRule;
    }
    return undefined;
  };
}

/** Returns a predicate for the merchants for which a new rule with `pattern` wins over `rules`. */
export function createRuleScope(
  rules: readonly CategoryRulePattern[],
  pattern: string,
): (normalizedMerchant: string) => boolean {
  const matchRule = createRuleMatcher([...rules, { id: "", pattern, categoryId: "" }]);
  return (normalizedMerchant) =>
    normalizedMerchant.includes(pattern) && matchRule(normalizedMerchant)?.pattern === pattern;
}
