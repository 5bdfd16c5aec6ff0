import {
  getCutoffDay,
  isMonthComplete,
  listLaggingAccounts,
  listRecentAccounts,
} from "@/lib/analysis/coverage";

const createAccount = (name, startDate, endDate) => ({
  id: name,
  name,
  coverage: { startDate, endDate },
});
const getNames = (accounts) => accounts.map(({ name }) => name);

describe("isMonthComplete", () => {
  it.each([
    ["2026-03-04", "2026-03-28", true],
    ["2026-03-05", "2026-03-31", false],
    ["2026-03-01", "2026-03-27", false],
    ["2025-01-20", "2027-01-02", true],
    ["2026-04-01", "2026-06-30", false],
  ])("judges March with data from %s to %s as %s", (startDate, endDate, expected) => {
    expect(isMonthComplete({ startDate, endDate }, "2026-03")).toBe(expected);
  });
});

describe("getCutoffDay", () => {
  it.each([
    ["2026-03-12", 12],
    ["2026-03-27", 27],
    ["2026-03-28", null],
    ["2026-04-02", null],
  ])("gives March, with data up to %s, the cutoff day %s", (endDate, expected) => {
    expect(getCutoffDay({ startDate: "2026-01-01", endDate }, "2026-03")).toBe(expected);
  });
});

describe("listLaggingAccounts", () => {
  const checking = createAccount("Checking", "2025-01-01", "2026-03-31");

  it("names an account whose data ends before that of the others", () => {
    const card = createAccount("Card", "2025-01-01", "2026-03-12");
    expect(getNames(listLaggingAccounts([checking, card], "2026-03"))).toEqual(["Card"]);
  });

  it("names no account in a month that all of them cover", () => {
    const card = createAccount("Card", "2025-01-01", "2026-03-12");
    expect(listLaggingAccounts([checking, card], "2026-02")).toEqual([]);
  });

  it("names no account when all end within 3 days of each other", () => {
    const accounts = [
      createAccount("A", "2026-01-01", "2026-03-12"),
      createAccount("B", "2026-01-01", "2026-03-15"),
    ];
    expect(listLaggingAccounts(accounts, "2026-03")).toEqual([]);
  });

  it("leaves out an account that ended more than 6 months earlier", () => {
    const closed = createAccount("Closed", "2025-01-01", "2025-08-20");
    expect(listLaggingAccounts([checking, closed], "2026-03")).toEqual([]);
  });
});

describe("listRecentAccounts", () => {
  it("names an account that has no complete previous month while another has", () => {
    const accounts = [
      createAccount("Checking", "2025-01-01", "2026-03-31"),
      createAccount("Card", "2026-02-20", "2026-03-31"),
    ];
    expect(getNames(listRecentAccounts(accounts, "2026-03"))).toEqual(["Card"]);
  });
});
