/** Invented payees. `#` in a description stands for a changing reference. Amounts are in cents. */
export type DemoAccountName = "Checking" | "Credit card" | "US account";

export type ScheduledPayee = {
  account: DemoAccountName;
  description: string;
  dayOfMonth: number;
  /** `monthsAgo` is 0 in the current month. Null skips the month. */
  getAmountMinor: (monthsAgo: number) => number | null;
};

export type OccasionalPayee = {
  account: DemoAccountName;
  description: string;
  visitsPerMonth: number;
  amountRange: [minimum: number, maximum: number];
};

function schedulePayee(
  account: DemoAccountName,
  description: string,
  dayOfMonth: number,
  getAmountMinor: ScheduledPayee["getAmountMinor"],
): ScheduledPayee {
  return { account, description, dayOfMonth, getAmountMinor };
}

export const SCHEDULED_PAYEES: ScheduledPayee[] = [
  schedulePayee("Checking", "ALDER & FINCH LTD SALARY #", 1, () => 392_000),
  schedulePayee("Checking", "STANDING ORDER HARTMANN LETTINGS RENT", 1, () => -115_000),
  schedulePayee(
    "Checking",
    "DIRECT DEBIT BRIGHTWATT ENERGY #",
    3,
    (age) => -8200 + (age % 4) * 130,
  ),
  schedulePayee("Checking", "DIRECT DEBIT FIBRELINE BROADBAND #", 8, () => -3500),
  schedulePayee("Checking", "DIRECT DEBIT PULSE GYM #", 28, () => -3799),
  schedulePayee("Checking", "HARBOUR INSURANCE #", 15, (age) => (age % 3 === 1 ? -9640 : null)),
  schedulePayee("Credit card", "STREAMFLIX #", 14, (age) => (age < 4 ? -1299 : -999)),
  schedulePayee("Credit card", "PAYPAL *TUNEBOX #", 21, (age) => (age < 5 ? -1099 : null)),
  schedulePayee("Credit card", "DAILY LEDGER NEWSPAPER #", 6, (age) => (age > 5 ? -850 : null)),
  schedulePayee("US account", "CLOUDNEST HOSTING #", 5, () => -1199),
  schedulePayee("US account", "INTEREST PAYMENT", 2, (age) => 412 + age * 7),
];

function visitPayee(
  account: DemoAccountName,
  description: string,
  visitsPerMonth: number,
  amountRange: OccasionalPayee["amountRange"],
): OccasionalPayee {
  return { account, description, visitsPerMonth, amountRange };
}

export const OCCASIONAL_PAYEES: OccasionalPayee[] = [
  visitPayee("Checking", "CARD PAYMENT TO GREEN BASKET SUPERMARKET #", 8, [1400, 7800]),
  visitPayee("Checking", "POS MILLSTONE BAKERY #", 4, [280, 1150]),
  visitPayee("Checking", "CARD PAYMENT COFFEE CORNER #", 11, [320, 690]),
  visitPayee("Checking", "METRO TRANSIT #", 7, [280, 640]),
  visitPayee("Checking", "ROADSTAR FUEL #", 1.5, [3800, 7200]),
  visitPayee("Checking", "LINDEN PHARMACY #", 1, [560, 3400]),
  visitPayee("Checking", "ATM CASH WITHDRAWAL #", 0.6, [4000, 4000]),
  visitPayee("Checking", "KIOSK NORD #", 1.5, [350, 2400]),
  visitPayee("Checking", "SQ *MARLOW & DAUGHTERS #", 0.7, [1800, 6400]),
  visitPayee("Credit card", "OSTERIA LUME #", 1.5, [3800, 9500]),
  visitPayee("Credit card", "SQ *NOODLE HOUSE #", 2.5, [1250, 2600]),
  visitPayee("Credit card", "SLICE & CO PIZZA #", 1.2, [1400, 3200]),
  visitPayee("Credit card", "PAPER & THREAD CLOTHING #", 1.3, [2400, 11_900]),
  visitPayee("Credit card", "VOLT ELECTRONICS #", 0.5, [1900, 32_900]),
  visitPayee("Credit card", "ORPHEUM CINEMA #", 0.9, [1150, 3100]),
  visitPayee("Credit card", "NORDRAIL TRAIN TICKETS #", 0.6, [3400, 12_900]),
  visitPayee("Credit card", "HOTEL BELVEDERE #", 0.25, [14_000, 42_000]),
  visitPayee("Credit card", "ZELKOVA #", 0.8, [900, 5200]),
  visitPayee("US account", "FOLIO BOOKSTORE #", 0.8, [1200, 4600]),
  visitPayee("US account", "BRIGHTPATH ACADEMY COURSE #", 0.3, [2900, 8900]),
];
