import { type TimedActivity, toTimedActivity } from '@/domain/duty/duty';
import type { CumulativeLimit, LimitPeriod } from '@/domain/rules/cumulativeLimits';
import { STANDBY_WORK_DIVISOR } from '@/domain/rules/figures';
import { toConvertedNightMin } from '@/domain/rules/statutoryNight';
import { sumValues } from '@/domain/sumValues';
import { getMonthStartDay } from '@/domain/time/calendarDay';
import {
  type DayRange,
  getWeekStartDay,
  getYearStartDay,
  parseMonthDays,
  resolveDays,
} from '@/domain/time/calendarRange';
import { toMinutes } from '@/domain/time/duration';
import type { EpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { createMinuteCounter, type MinuteCounter } from '@/domain/time/minuteCounter';
import type { RosterEntry } from '@/models/roster';
import type { AircraftCategory, AppSettings } from '@/models/settings';
import type { RosterItem } from './rosterItem';
import { createSequence, type RosterOptions, type RosterSequence } from './sequence';

type Measure = CumulativeLimit['measure'];

export interface PeriodUsage extends DayRange {
  /** `priorMin` included. */
  totalMin: number;
  /** The prior hours of every month that the period touches, since their days are unknown. */
  priorMin: number;
  /** The part of `priorMin` from a month that began before the period, so may lie outside it. */
  uncertainMin: number;
  limitMin: number;
  /** The category that sets `limitMin`. */
  aircraftCategory: AircraftCategory;
}

/** Flight and work minutes by day at the base. Minutes from `untilMin` on are left out. */
export interface Ledger {
  /** Without prior hours. Only the sum of work is rounded up. */
  countMinutes(measure: Measure, days: DayRange, untilMin?: EpochMin): number;
  /** Measures the period of `limit` up to and including `toDay`. */
  measureLimit(limit: CumulativeLimit, toDay: number, untilMin?: EpochMin): PeriodUsage;
}

/** The sums over one set of entries. A ledger adds up several. */
export interface Counters {
  flight: Map<AircraftCategory, MinuteCounter>;
  duty: MinuteCounter;
  night: MinuteCounter;
  standby: MinuteCounter;
}

/** With `fromUtc`, work is complete only for the periods that end from then on. */
export function createLedger(
  entries: readonly RosterEntry[],
  settings: AppSettings,
  options?: RosterOptions,
): Ledger {
  return combineCounters(
    [createCounters(createSequence(entries, settings, options), settings)],
    settings,
  );
}

export function createCounters(
  { items, oldEntries }: RosterSequence,
  settings: AppSettings,
): Counters {
  const duties = items.filter((item) => item.kind === 'duty');
  const legsByCategory = new Map<AircraftCategory, Interval[]>();
  function addActivity(activity: TimedActivity): void {
    if (!activity.isOperated) return;
    const category = activity.aircraftCategory ?? settings.aircraftCategory;
    const legs = legsByCategory.get(category) ?? [];
    legs.push(activity);
    legsByCategory.set(category, legs);
  }
  for (const entry of oldEntries) {
    if (entry.kind === 'duty') entry.activities.map(toTimedActivity).forEach(addActivity);
  }
  for (const { duty } of duties) duty.activities.forEach(addActivity);
  return {
    flight: new Map(
      [...legsByCategory].map(([category, legs]) => [category, createMinuteCounter(legs)]),
    ),
    duty: createMinuteCounter(duties.map(({ duty }) => duty)),
    night: createMinuteCounter(duties.flatMap(({ nightIntervals }) => nightIntervals)),
    standby: createMinuteCounter(items.flatMap(listStandbyIntervals)),
  };
}

/** The part of a delay before the duty's start is standby, as is what a calculator was told. */
function listStandbyIntervals(item: RosterItem): Interval[] {
  if (item.kind !== 'duty') return item.kind === 'standby' ? [item] : [];
  const isStandbyEntered = item.previous?.kind === 'standby' && item.previous.isCalled;
  const statedMin = isStandbyEntered ? 0 : item.context.calledStandbyMin;
  return [{ fromMin: item.fromMin - statedMin, toMin: item.duty.fromMin }];
}

export function combineCounters(counterSets: readonly Counters[], settings: AppSettings): Ledger {
  const flightCounters = counterSets.flatMap(({ flight }) => [...flight]);
  const priorMonths = Object.entries(settings.priorHours).map(([month, minutes]) => ({
    ...parseMonthDays(month),
    ...minutes,
  }));

  function resolveRange(days: DayRange, untilMin = Infinity): Interval {
    const { fromMin, toMin } = resolveDays(days, settings.baseTimeZone);
    return { fromMin, toMin: Math.max(fromMin, Math.min(toMin, untilMin)) };
  }

  function countRange(measure: Measure, range: Interval): number {
    if (measure === 'flight') return sumValues(flightCounters.map(([, count]) => count(range)));
    const count = (name: 'duty' | 'night' | 'standby'): number =>
      sumValues(counterSets.map((counters) => counters[name](range)));
    const nightMin = count('night');
    const workMin =
      count('duty') -
      nightMin +
      toConvertedNightMin(nightMin) +
      count('standby') / STANDBY_WORK_DIVISOR;
    // The exact sum is a multiple of 1/21, so the tolerance drops only floating-point error.
    return Math.max(0, Math.ceil(workMin - 1e-6));
  }

  /** A month's prior work would swamp a week's limit, so only the month's limit counts it. */
  function sumPriorMin({ measure, period }: CumulativeLimit, months: typeof priorMonths): number {
    if (measure === 'flight') return sumValues(months.map(({ flightMin }) => flightMin ?? 0));
    return period.unit === 'month' ? sumValues(months.map(({ workMin }) => workMin ?? 0)) : 0;
  }

  return {
    countMinutes: (measure, days, untilMin) => countRange(measure, resolveRange(days, untilMin)),
    measureLimit(limit, toDay, untilMin) {
      const fromDay = getPeriodStartDay(limit.period, toDay);
      const range = resolveRange({ fromDay, toDay }, untilMin);
      const months = priorMonths.filter(
        (month) => month.fromDay <= toDay && month.toDay >= fromDay,
      );
      const priorMin = sumPriorMin(limit, months);
      // Lei 13.475, art. 33 §1, and B117.25(b): with mixed categories, the lowest limit applies.
      const aircraftCategory = flightCounters.reduce(
        (lowest, [category, count]) =>
          limit.maxHours[category] < limit.maxHours[lowest] && count(range) > 0 ? category : lowest,
        settings.aircraftCategory,
      );
      return {
        fromDay,
        toDay,
        totalMin: countRange(limit.measure, range) + priorMin,
        priorMin,
        uncertainMin: sumPriorMin(
          limit,
          months.filter((month) => month.fromDay < fromDay),
        ),
        limitMin: toMinutes(limit.maxHours[aircraftCategory]),
        aircraftCategory,
      };
    },
  };
}

function getPeriodStartDay(period: LimitPeriod, toDay: number): number {
  switch (period.unit) {
    case 'days':
      return toDay - period.dayCount + 1;
    case 'week':
      return getWeekStartDay(toDay);
    case 'month':
      return getMonthStartDay(toDay);
    case 'year':
      return getYearStartDay(toDay);
  }
}
