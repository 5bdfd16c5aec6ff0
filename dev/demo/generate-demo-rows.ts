import { sumBy } from "@/lib/collections";
import { addDaysToDate, getDayOfMonth, type IsoDate } from "@/lib/dates/iso-date";
import { addMonthsToMonth, getMonth, getMonthRange, listMonths } from "@/lib/dates/iso-month";
import { createRandom, type Random } from "../random";
import { type DemoAccountName, OCCASIONAL_PAYEES, SCHEDULED_PAYEES } from "./payees";

const MONTH_COUNT = 15;
const SEED = 11;
const REPAYMENT_DAY = 4;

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

/** Both sides of the transfer that pays off one month's card spending in the next month. */
function generateRepayment(month: string, monthRows: DemoRow[]): DemoRow[] {
  const cardRows = monthRows.filter(({ account }) => account === "Credit card");
  const amountMinor = sumBy(cardRows, (row) => row.amountMinor);
  const date = addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, REPAYMENT_DAY - 1);
  return [
    { account: "Checking", date, description: "CREDIT CARD REPAYMENT #", amountMinor },
    {
      account: "Credit card",
      date: addDaysToDate(date, 1),
      description: "PAYMENT RECEIVED THANK YOU",
      amountMinor: -amountMinor,
    },
  ];
}

/** Returns 14 whole months and the current one up to `today`, oldest first. */
export function generateDemoRows(today: IsoDate): DemoRow[] {
  const random = createRandom(SEED);
  return listMonths(getMonth(today), MONTH_COUNT)
    .flatMap((month, index) => {
      const monthRows = generateMonthRows(month, MONTH_COUNT - 1 - index, random);
      return [...monthRows, ...generateRepayment(month, monthRows)];
    })
    .filter(({ date }) => date <= today)
    .map((row) => {
      const reference = String(random.getInteger(1000, 9999));
      return { ...row, description: row.description.replace("#", reference) };
    })
    .sort((left, right) => left.date.localeCompare(right.date));
}
