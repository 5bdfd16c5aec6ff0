import fc from "fast-check";
import { addDaysToDate } from "@/lib/dates/iso-date";
import { pairTransfers, type TransferCandidate } from "@/lib/transfers/pair-transfers";

function createOutgoing(fields: Partial<TransferCandidate> = {}): TransferCandidate {
  return {
    id: "out",
    accountId: "checking",
    date: "2026-03-10",
    amountMinor: -5000,
    currency: "EUR",
    wasRejected: false,
    ...fields,
  };
}

function createIncoming(fields: Partial<TransferCandidate> = {}): TransferCandidate {
  return createOutgoing({ id: "in", accountId: "savings", amountMinor: 5000, ...fields });
}

describe("pairTransfers", () => {
  it.each(["2026-03-06", "2026-03-10", "2026-03-14"])(
    "pairs money that left on 10 March with the same amount arriving on %s",
    (date) => {
      expect(pairTransfers([createOutgoing(), createIncoming({ date })])).toEqual([
        { outgoingId: "out", incomingId: "in" },
      ]);
    },
  );

  it.each([
    ["five days earlier", { date: "2026-03-05" }],
    ["five days later", { date: "2026-03-15" }],
    ["in the same account", { accountId: "checking" }],
    ["in another currency", { currency: "USD" }],
    ["one cent larger", { amountMinor: 5001 }],
    ["that also goes out", { amountMinor: -5000 }],
  ])("does not pair with an amount %s", (_, fields) => {
    expect(pairTransfers([createOutgoing(), createIncoming(fields)])).toEqual([]);
  });

  it("gives a contested counterpart to the closest date", () => {
    const candidates = [
      createOutgoing({ id: "far", date: "2026-03-07" }),
      createOutgoing({ id: "near", date: "2026-03-09" }),
      createIncoming(),
    ];

    expect(pairTransfers(candidates)).toEqual([{ outgoingId: "near", incomingId: "in" }]);
  });

  it("prefers a later arrival to an equally distant earlier one", () => {
    const candidates = [
      createOutgoing(),
      createIncoming({ id: "earlier", date: "2026-03-09" }),
      createIncoming({ id: "later", date: "2026-03-11" }),
    ];

    expect(pairTransfers(candidates)).toEqual([{ outgoingId: "out", incomingId: "later" }]);
  });

  it("looks past a refund in the same account", () => {
    const refund = createIncoming({ id: "a-refund", accountId: "checking" });

    expect(pairTransfers([createOutgoing(), refund, createIncoming()])).toEqual([
      { outgoingId: "out", incomingId: "in" },
    ]);
  });

  const candidateLists = fc
    .array(fc.tuple(fc.constantFrom("a", "b", "c"), fc.nat(12), fc.constantFrom(-100, 100)), {
      minLength: 10,
    })
    .map((tuples) =>
      tuples.map(([accountId, dayOffset, amountMinor], index) => {
        const date = addDaysToDate("2026-03-01", dayOffset);
        return createOutgoing({ id: String(index), accountId, date, amountMinor });
      }),
    );

  it("uses each transaction at most once", () => {
    const property = fc.property(candidateLists, (candidates) => {
      const ids = pairTransfers(candidates).flatMap((pair) => [pair.outgoingId, pair.incomingId]);
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, { seed: 7 });
  });

  it("does not depend on the order of its input", () => {
    const property = fc.property(candidateLists, (candidates) => {
      expect(pairTransfers([...candidates].reverse())).toEqual(pairTransfers(candidates));
    });
    fc.assert(property, { seed: 7 });
  });
});
