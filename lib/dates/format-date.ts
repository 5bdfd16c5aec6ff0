import { memoize } from "@/lib/collections";
import { type DateRange, getDayOfMonth, type IsoDate, isSameYear } from "./iso-date";
import { getMonth, type IsoMonth } from "./iso-month";

/** The examples are in British English; the device's locale decides the order and the words. */
const DATE_STYLES = {
  /** 31 Dec */
  short: { day: "numeric", month: "short" },
  /** 31 December */
  dayMonth: { day: "numeric", month: "long" },
  /** 31 Dec 2026 */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** Thu 31 Dec */
  weekday: { weekday: "short", day: "numeric", month: "short" },
  /** Thu 31 Dec 2026 */
  weekdayYear: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  /** Thursday 31 December 2026 */
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  /** T */
  weekdayInitial: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  /** December 2026 */
  long: { month: "long", year: "numeric" },
  /** Dec 2026 */
  short: { month: "short", year: "numeric" },
  /** December */
  name: { month: "long" },
  /** Dec */
  shortName: { month: "short" },
  /** D */
  initial: { month: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormatter = {
  formatDate: (date: IsoDate, style: keyof typeof DATE_STYLES) => string;
  formatMonth: (month: IsoMonth, style: keyof typeof MONTH_STYLES) => string;
  /** "1–12 Nov" or "3 Oct – 12 Nov", with the year in the medium style. */
  formatDateRange: (range: DateRange, style: "short" | "medium") => string;
};

/** Every month has this day, and no month has this number, so it can be found in a formatted date. */
const MARKER_DAY = 28;
const MARKER_DAY_PATTERN = new RegExp(`(?<!\\d)${MARKER_DAY}(?!\\d)`);

export function createDateFormatter(locale: string): DateFormatter {
  // Totals are per Gregorian month, whatever the locale's calendar. Hermes on iOS follows the
  // tag's extension and not the `calendar` option.
  const gregorianLocale = `${locale.split("-u-")[0]}-u-ca-gregory`;
  // An ISO date parses as midnight UTC.
  const getFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(gregorianLocale, { ...options, timeZone: "UTC" }),
  );
  const formatDate: DateFormatter["formatDate"] = (date, style) =>
    getFormat(DATE_STYLES[style]).format(Date.parse(date));

  return {
    formatDate,
    formatMonth: (month, style) => getFormat(MONTH_STYLES[style]).format(Date.parse(`${month}-01`)),
    // Hermes has no formatRange, and on iOS its formatToParts mislabels the parts in some locales.
    formatDateRange({ startDate, endDate }, style) {
      if (startDate === endDate) return formatDate(endDate, style);
      const month = getMonth(endDate);
      const markerText = formatDate(`${month}-${MARKER_DAY}`, style);
      if (getMonth(startDate) === month && MARKER_DAY_PATTERN.test(markerText)) {
        const days = `${getDayOfMonth(startDate)}–${getDayOfMonth(endDate)}`;
        return markerText.replace(MARKER_DAY_PATTERN, days);
      }
      const startStyle = isSameYear(startDate, endDate) ? "short" : style;
      return `${formatDate(startDate, startStyle)} – ${formatDate(endDate, style)}`;
    },
  };
}
