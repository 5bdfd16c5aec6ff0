import { describeChange } from "@/lib/analysis/describe-change";

describe("describeChange", () => {
  it.each([
    [13_800, 10_000, 10_000, { kind: "up", deltaMinor: 3800, ratio: 0.38 }],
    [9600, 10_000, 10_000, { kind: "down", deltaMinor: -400, ratio: 0.04 }],
    [10_200, 10_000, 10_000, { kind: "up", deltaMinor: 200, ratio: 0.02 }],
    [10_100, 10_000, 10_000, { kind: "flat", deltaMinor: 100, ratio: 0.01 }],
    [500, 0, 0, { kind: "new", deltaMinor: 500, ratio: null }],
    [500, 0, 900, { kind: "up", deltaMinor: 500, ratio: null }],
    [0, 700, 700, { kind: "stopped", deltaMinor: -700, ratio: 1 }],
    [0, 0, 900, null],
  ])(
    "describes %i against %i (whole months %i)",
    (currentMinor, referenceMinor, wholeReferenceMinor, expected) => {
      expect(describeChange({ currentMinor, referenceMinor, wholeReferenceMinor })).toEqual(
        expected,
      );
    },
  );
});
