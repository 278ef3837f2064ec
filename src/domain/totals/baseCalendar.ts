import { MINUTES_PER_DAY } from '@/constants/time';
import { getMonthStartDay } from '@/domain/time/calendarDay';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { findDayStartMin } from '@/domain/time/zone';
import type { LimitPeriod } from './cumulativeLimits';

const MAX_DAYS_PER_MONTH = 31;

/** Calendar days, as epochDay values. Both bounds are included. */
export interface DayRange {
  fromDay: number;
  toDay: number;
}

export type DayRangeResolver = (days: DayRange) => Interval;

/** Returns a function from calendar days in `timeZone` to instants, which resolves each day once. */
export function createDayRangeResolver(timeZone: string): DayRangeResolver {
  const dayStarts = new Map<number, EpochMin>();
  function getDayStartMin(epochDay: number): EpochMin {
    const startMin = dayStarts.get(epochDay) ?? findDayStartMin(epochDay, timeZone);
    dayStarts.set(epochDay, startMin);
    return startMin;
  }
  return (days) => ({
    fromMin: getDayStartMin(days.fromDay),
    toMin: getDayStartMin(days.toDay + 1),
  });
}

export function getMonthDays(epochDay: number): DayRange {
  const fromDay = getMonthStartDay(epochDay);
  return { fromDay, toDay: getMonthStartDay(fromDay + MAX_DAYS_PER_MONTH) - 1 };
}

export function listDays({ fromDay, toDay }: DayRange): number[] {
  return Array.from({ length: toDay - fromDay + 1 }, (_, dayIndex) => fromDay + dayIndex);
}

/** Returns the days of `period` up to and including `toDay`. */
export function getPeriodDays(period: LimitPeriod, toDay: number): DayRange {
  if (period.unit === 'days') return { fromDay: toDay - period.dayCount + 1, toDay };
  if (period.unit === 'month') return { fromDay: getMonthStartDay(toDay), toDay };
  const yearText = toUtcIso(toDay * MINUTES_PER_DAY).slice(0, 4);
  return { fromDay: toEpochMin(`${yearText}-01-01T00:00:00Z`) / MINUTES_PER_DAY, toDay };
}
