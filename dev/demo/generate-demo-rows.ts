import { sumBy } from "@/lib/collections";
import { addDaysToDate, getDayOfMonth, type IsoDate } from "@/lib/dates/iso-date";
import {
  addMonthsToMonth,
  getDateInMonth,
  getMonth,
  getMonthRange,
  listMonths,
} from "@/lib/dates/iso-month";
import { createRandom, type Random } from "../random";
import { type DemoAccountName, OCCASIONAL_PAYEES, SCHEDULED_PAYEES } from "./payees";

const MONTH_COUNT = 15;
const SEED = 11;
const REPAYMENT_DAY = 4;
const TOP_UP_AGES_IN_DAYS = [52, 131];

export const TOP_UP_MINOR = 15_000;

export type DemoRow = {
  account: DemoAccountName;
  date: IsoDate;
  description: string;
  amountMinor: number;
};

function generateMonthRows(month: string, monthsAgo: number, random: Random): DemoRow[] {
  const { startDate, endDate } = getMonthRange(month);
  const dayCount = getDayOfMonth(endDate);
  const scheduledRows = SCHEDULED_PAYEES.flatMap(({ dayOfMonth, getAmountMinor, ...payee }) => {
    const amountMinor = getAmountMinor(monthsAgo);
    const date = addDaysToDate(startDate, dayOfMonth - 1);
    return amountMinor === null ? [] : [{ ...payee, date, amountMinor }];
  });
  const occasionalRows = OCCASIONAL_PAYEES.flatMap(({ visitsPerMonth, amountRange, ...payee }) =>
    Array.from({ length: dayCount }, (_, dayIndex) => addDaysToDate(startDate, dayIndex))
      .filter(() => random.getFraction() < visitsPerMonth / dayCount)
      .map((date) => ({ ...payee, date, amountMinor: -random.getInteger(...amountRange) })),
  );
  return [...scheduledRows, ...occasionalRows];
}

/** Both sides of a transfer from the current account to the card. */
function generateCardTransfer(date: IsoDate, amountMinor: number): DemoRow[] {
  return [
    {
      account: "Checking",
      date,
      description: "CREDIT CARD REPAYMENT #",
      amountMinor: -amountMinor,
    },
    {
      account: "Credit card",
      date: addDaysToDate(date, 1),
      description: "PAYMENT RECEIVED THANK YOU",
      amountMinor,
    },
  ];
}

/** Pays off one month's card spending in the next month. */
function generateRepayment(month: string, monthRows: DemoRow[]): DemoRow[] {
  const cardRows = monthRows.filter(({ account }) => account === "Credit card");
  const date = getDateInMonth(addMonthsToMonth(month, 1), REPAYMENT_DAY);
  return generateCardTransfer(date, -sumBy(cardRows, (row) => row.amountMinor));
}

/** Returns 14 whole months and the current one up to `today`, oldest first. */
export function generateDemoRows(today: IsoDate): DemoRow[] {
  const random = createRandom(SEED);
  return listMonths(getMonth(today), MONTH_COUNT)
    .flatMap((month, index) => {
      const monthRows = generateMonthRows(month, MONTH_COUNT - 1 - index, random);
      return [...monthRows, ...generateRepayment(month, monthRows)];
    })
    .concat(
      TOP_UP_AGES_IN_DAYS.flatMap((age) =>
        generateCardTransfer(addDaysToDate(today, -age), TOP_UP_MINOR),
      ),
    )
    .filter(({ date }) => date <= today)
    .map((row) => {
      const reference = String(random.getInteger(1000, 9999));
      return { ...row, description: row.description.replace("#", reference) };
    })
    .sort((left, right) => left.date.localeCompare(right.date));
}
