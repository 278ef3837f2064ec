import { MINUTES_PER_DAY } from '@/constants/time';
import { getMonthStartDay } from './calendarDay';
import { type CalendarMonth, getFirstEpochDay } from './calendarMonth';
import { toUtcIso } from './instant';
import type { Interval } from './interval';
import { findDayStartMin, toLocalTime } from './zone';

const MAX_DAYS_PER_MONTH = 31;
const DAYS_PER_WEEK = 7;
/** 1970-01-01 was a Thursday. */
const FIRST_MONDAY = 4;

/** Calendar days, as epochDay values. Both bounds are included. */
export interface DayRange {
  fromDay: number;
  toDay: number;
}

export function listDays({ fromDay, toDay }: DayRange): number[] {
  return Array.from({ length: toDay - fromDay + 1 }, (_, dayIndex) => fromDay + dayIndex);
}

export function getMonthDays(epochDay: number): DayRange {
  const fromDay = getMonthStartDay(epochDay);
  return { fromDay, toDay: getMonthStartDay(fromDay + MAX_DAYS_PER_MONTH) - 1 };
}

/** Returns the days of a "YYYY-MM" month. */
export function parseMonthDays(month: CalendarMonth): DayRange {
  return getMonthDays(getFirstEpochDay(month));
}

/** Returns the Monday at or before `epochDay`. */
export function getWeekStartDay(epochDay: number): number {
  return FIRST_MONDAY + DAYS_PER_WEEK * Math.floor((epochDay - FIRST_MONDAY) / DAYS_PER_WEEK);
}

export function getYearStartDay(epochDay: number): number {
  const yearText = toUtcIso(epochDay * MINUTES_PER_DAY).slice(0, 4);
  return getFirstEpochDay(`${yearText}-01`);
}

/** Returns the instants from the start of the first day to the end of the last, in `timeZone`. */
export function resolveDays(days: DayRange, timeZone: string): Interval {
  return {
    fromMin: findDayStartMin(days.fromDay, timeZone),
    toMin: findDayStartMin(days.toDay + 1, timeZone),
  };
}

/** Returns the days in `timeZone` that hold a minute of the non-empty `interval`. */
export function getCoveredDays(interval: Interval, timeZone: string): DayRange {
  return {
    fromDay: toLocalTime(interval.fromMin, timeZone).epochDay,
    toDay: toLocalTime(interval.toMin - 1, timeZone).epochDay,
  };
}
