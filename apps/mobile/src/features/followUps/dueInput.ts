import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isExists } from "date-fns/isExists";
import { set } from "date-fns/set";

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;
// Each pattern captures the day and month in the typed order, then the optional year.
const DATE_PATTERNS = [
  /^(\d{1,2})[-/., ]+(\d{1,2})(?:[-/., ]+(\d{2}|2\d{3}))?$/,
  /^(\d{2})(\d{2})(\d{2}|2\d{3})?$/
];
const TIME_PATTERN = /^(\d{1,2})[:h.,]?(\d{2})?(?:hs?|min|([ap])m)?$/;
// "05/01" typed in December means next year; "07/01" typed on January 8 means yesterday.
const MAX_IMPLIED_PAST_DAYS = 31;

/**
 * Returns the local midnight of a typed date, or null if it is not a date. `pattern`, such as
 * "dd/MM/yyyy", gives the order of the day and the month.
 */
export function parseDateInput(
  text: string,
  pattern: string,
  now: Date
): Date | null {
  const input = text.trim();
  const isoMatch = ISO_DATE_PATTERN.exec(input);
  if (isoMatch)
    return buildDate(
      Number(isoMatch[1]),
      Number(isoMatch[2]),
      Number(isoMatch[3])
    );

  const match = DATE_PATTERNS.map(item => item.exec(input)).find(Boolean);
  if (!match) return null;
  const [, first, second, year] = match;
  const isDayFirst = pattern.startsWith("d");
  const day = Number(isDayFirst ? first : second);
  const month = Number(isDayFirst ? second : first);
  if (year) return buildDate(Number(year.padStart(4, "20")), month, day);

  const candidates = [-1, 0, 1].map(offset =>
    buildDate(now.getFullYear() + offset, month, day)
  );
  return (
    candidates.find(
      date =>
        date && differenceInCalendarDays(now, date) <= MAX_IMPLIED_PAST_DAYS
    ) ?? null
  );
}

/** Parses "9", "9h30", "14:30", "1430" or "2:30 pm". Returns null if `text` is not a time. */
export function parseTimeInput(
  text: string
): { hours: number; minutes: number } | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ""));
  if (!match) return null;
  const [, hourText, minuteText = "0", meridiem] = match;
  const hours = Number(hourText);
  const minutes = Number(minuteText);
  if (hours > (meridiem ? 12 : 23) || minutes > 59) return null;
  if (!meridiem) return { hours, minutes };
  return { hours: (hours % 12) + (meridiem === "p" ? 12 : 0), minutes };
}

/** Combines a typed date and time. Returns null if either is invalid. */
export function parseDueInput(
  input: { date: string; time: string },
  pattern: string,
  now: Date
): Date | null {
  const date = parseDateInput(input.date, pattern, now);
  const time = parseTimeInput(input.time);
  return date && time && set(date, time);
}

function buildDate(year: number, month: number, day: number): Date | null {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : null;
}
