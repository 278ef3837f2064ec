import { MINUTES_PER_DAY } from '@/constants/time';
import { toEpochMin, toUtcIso } from './instant';

/** A calendar month, as "YYYY-MM". Months sort as text. */
export type CalendarMonth = string;

export function getUtcMonth(utc: string): CalendarMonth {
  return utc.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const date = new Date(getUtcMonthStart(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getUtcMonth(date.toISOString());
}

export function getUtcMonthStart(month: CalendarMonth): string {
  return `${month}-01T00:00:00.000Z`;
}

/** Returns the month's first day, in days since 1970-01-01. */
export function getFirstEpochDay(month: CalendarMonth): number {
  return toEpochMin(getUtcMonthStart(month)) / MINUTES_PER_DAY;
}

export function getMonthOfDay(epochDay: number): CalendarMonth {
  return getUtcMonth(toUtcIso(epochDay * MINUTES_PER_DAY));
}
