describe("the test environment", () => {
  it.each([
    ["Array.prototype.toSorted", Array.prototype, "toSorted"],
    ["Object.groupBy", Object, "groupBy"],
    ["iterator helpers", new Map().values(), "map"],
    ["the crypto global", globalThis, "crypto"],
    ["Intl.PluralRules", Intl, "PluralRules"],
    ["Intl.NumberFormat's formatToParts", new Intl.NumberFormat(), "formatToParts"],
  ])("lacks %s, as Hermes does", (_description, owner, name) => {
    expect(Reflect.get(owner, name)).toBeUndefined();
  });
});
