// Hermes lacks these APIs. Removing them makes code that uses one fail in tests, not on a phone.
// Some exist only from Node 22. `Buffer` and `TextDecoder` stay, because Jest and better-sqlite3
// run on Node's versions; lint bans both in app code.
const iteratorPrototype: object = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ["crypto", "Iterator"]],
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
  [RegExp, ["escape"]],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [
    Intl,
    [
      "DisplayNames",
      "DurationFormat",
      "ListFormat",
      "Locale",
      "PluralRules",
      "RelativeTimeFormat",
      "Segmenter",
      "supportedValuesOf",
    ],
  ],
  [Intl.NumberFormat.prototype, ["formatToParts"]],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
