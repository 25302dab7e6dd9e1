import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import type { TFunction } from "i18next";

const DAYS_PER_WEEK = 7;

export function formatTime(date: Date | string): string {
  return lightFormat(date, "HH:mm");
}

/** Returns "Hoje", "Ontem", "Amanhã", the weekday within a week of `now`, or else the date. */
export function formatDay(
  t: TFunction,
  date: Date | string,
  now: Date
): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return t("common.today");
  if (dayOffset === -1) return t("common.yesterday");
  if (dayOffset === 1) return t("common.tomorrow");
  const weekday = t("common.weekdays", { returnObjects: true })[
    new Date(date).getDay()
  ];
  if (weekday && Math.abs(dayOffset) < DAYS_PER_WEEK) return weekday;
  return lightFormat(date, t("common.datePattern"));
}

/** Returns the time for today, and the day otherwise. */
export function formatTimeOrDay(
  t: TFunction,
  date: Date | string,
  now: Date
): string {
  return differenceInCalendarDays(date, now) === 0
    ? formatTime(date)
    : formatDay(t, date, now);
}

/** Returns a text such as "Amanhã, 09:00". */
export function formatDayAndTime(
  t: TFunction,
  date: Date | string,
  now: Date
): string {
  return `${formatDay(t, date, now)}, ${formatTime(date)}`;
}
