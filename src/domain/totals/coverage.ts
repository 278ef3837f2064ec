import { getEntryStartMin } from '@/domain/roster/entries';
import type { CumulativeLimit } from '@/domain/rules/cumulativeLimits';
import { getMonthStartDay } from '@/domain/time/calendarDay';
import { type DayRange, getMonthDays, parseMonthDays } from '@/domain/time/calendarRange';
import { toLocalTime } from '@/domain/time/zone';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

/** Whether the roster and the prior hours account for every past day of `days` under `limit`. */
export type CoverageTest = (limit: CumulativeLimit, days: DayRange) => boolean;

/** A month's work says nothing about any one of its weeks. */
export function countsPriorHours({ measure, period }: CumulativeLimit): boolean {
  return measure === 'flight' || period.unit === 'month';
}

/**
 * The roster covers a month in which an entry starts: from its first day if the month before has
 * an entry too, and otherwise from its first entry. Prior hours cover the rest of their month, for
 * the limits that count them.
 */
export function createCoverageTest(
  entries: readonly RosterEntry[],
  { baseTimeZone, priorHours }: AppSettings,
  today: number,
): CoverageTest {
  const firstEntryDays = new Map<number, number>();
  for (const entry of entries) {
    const { epochDay } = toLocalTime(getEntryStartMin(entry), baseTimeZone);
    const monthStartDay = getMonthStartDay(epochDay);
    firstEntryDays.set(
      monthStartDay,
      Math.min(epochDay, firstEntryDays.get(monthStartDay) ?? Infinity),
    );
  }
  const priorMonths = new Map(
    Object.entries(priorHours).map(([month, hours]) => [parseMonthDays(month).fromDay, hours]),
  );

  function isCoveredByRoster(fromDay: number): boolean {
    const monthStartDay = getMonthStartDay(fromDay);
    const firstEntryDay = firstEntryDays.get(monthStartDay);
    if (firstEntryDay === undefined) return false;
    return firstEntryDay <= fromDay || firstEntryDays.has(getMonthStartDay(monthStartDay - 1));
  }

  function hasPriorHours(limit: CumulativeLimit, epochDay: number): boolean {
    const hours = priorMonths.get(getMonthStartDay(epochDay));
    const priorMin = limit.measure === 'flight' ? hours?.flightMin : hours?.workMin;
    return countsPriorHours(limit) && priorMin !== undefined;
  }

  return (limit, { fromDay, toDay }) => {
    for (let day = fromDay; day <= Math.min(toDay, today - 1); day = getMonthDays(day).toDay + 1) {
      if (!isCoveredByRoster(day) && !hasPriorHours(limit, day)) return false;
    }
    return true;
  };
}
