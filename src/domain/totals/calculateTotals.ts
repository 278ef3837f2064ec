import { convertsNightTime } from '@/domain/duty/dutyNight';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { toLocalTime } from '@/domain/time/zone';
import type { Calculation } from '@/models/calculationRecord';
import { type AircraftCategory, aircraftCategorySchema, type Regulation } from '@/models/settings';
import { createDayRangeResolver, type DayRange, getMonthDays, listDays } from './baseCalendar';
import { CUMULATIVE_RULES } from './cumulativeLimits';
import { createCountedDutyCounter } from './dutyCounter';
import { calculateEarlyMorningUsage, type EarlyMorningUsage } from './earlyMornings';
import { calculateLimitUsage, type LimitUsage } from './limitUsage';
import { createMinuteCounter } from './minuteCounter';
import { collectPerformedWork, type PerformedFlight, selectOverlapping } from './performedWork';

/** Days before the month that its longest duty period and its longest flight period can reach. */
const DUTY_LOOKBACK_DAY_COUNT = 14;
const FLIGHT_LOOKBACK_DAY_COUNT = 365;

export interface TotalsQuery {
  regulation: Regulation;
  aircraftCategory: AircraftCategory;
  /** Days start at midnight in this zone, which the device must know. */
  baseTimeZone: string;
  /** Any epochDay of the month to total, up to today. */
  monthDay: number;
  nowMin: EpochMin;
}

export interface WorkTotal {
  flightMin: number;
  /** The part of flightMin that is logbook night. */
  nightFlightMin: number;
  /** Counted duty where the regulation converts night time, else elapsed time. */
  dutyMin: number;
}

export interface DayTotal extends WorkTotal {
  epochDay: number;
  isEarlyMorning: boolean;
}

export interface Totals {
  monthDays: DayRange;
  isCurrentMonth: boolean;
  /** Null when no flight or duty has been performed. */
  firstWorkDay: number | null;
  month: WorkTotal;
  days: DayTotal[];
  flightLimits: LimitUsage[];
  dutyLimits: LimitUsage[];
  earlyMornings: EarlyMorningUsage;
  /** Whether any limit was exceeded in the month. False does not show compliance. */
  hasExcess: boolean;
  /** The month's flights that were saved from takeoff to landing, which understates block time. */
  airBasisFlightCount: number;
  unfinishedCount: number;
}

/** Totals one month of `records` against the cumulative limits of `query.regulation`. */
export function calculateTotals(records: readonly Calculation[], query: TotalsQuery): Totals {
  const { regulation, aircraftCategory, baseTimeZone, nowMin } = query;
  const resolveDays = createDayRangeResolver(baseTimeZone);
  const monthDays = getMonthDays(query.monthDay);
  const today = toLocalTime(nowMin, baseTimeZone).epochDay;
  const elapsedDays = { ...monthDays, toDay: Math.min(monthDays.toDay, today) };
  const selectSince = <Work extends Interval>(works: Work[], lookbackDayCount: number): Work[] =>
    selectOverlapping(
      works,
      resolveDays({ ...monthDays, fromDay: monthDays.fromDay - lookbackDayCount }),
    );

  const work = collectPerformedWork(records, nowMin);
  const duties = selectSince(work.duties, DUTY_LOOKBACK_DAY_COUNT);
  const flights = selectSince(work.flights, FLIGHT_LOOKBACK_DAY_COUNT);
  const monthFlights = selectSince(flights, 0);

  const countFlight = createMinuteCounter(flights);
  const countNightFlight = createMinuteCounter(monthFlights.flatMap(getNightFlightIntervals));
  const countDuty = convertsNightTime(regulation)
    ? createCountedDutyCounter(duties, baseTimeZone)
    : createMinuteCounter(duties);
  const sumWork = (days: DayRange): WorkTotal => ({
    flightMin: countFlight(resolveDays(days)),
    nightFlightMin: countNightFlight(resolveDays(days)),
    dutyMin: countDuty(resolveDays(days)),
  });

  const earlyMornings = calculateEarlyMorningUsage({
    ...query,
    monthDays,
    duties,
    flights: selectSince(flights, DUTY_LOOKBACK_DAY_COUNT),
  });
  const findFlownCategories = createCategoryFinder(flights);
  const source = { elapsedDays, resolveDays, aircraftCategory, findFlownCategories };
  const rules = CUMULATIVE_RULES[regulation];
  const flightLimits = rules.flight.limits.map((limit) =>
    calculateLimitUsage(limit, { ...source, countMinutes: countFlight }),
  );
  const dutyLimits = rules.duty.limits.map((limit) =>
    calculateLimitUsage(limit, { ...source, countMinutes: countDuty }),
  );
  return {
    monthDays,
    isCurrentMonth: today <= monthDays.toDay,
    firstWorkDay: findFirstDay([...work.flights, ...work.duties], baseTimeZone),
    month: sumWork(monthDays),
    days: listDays(monthDays).map((epochDay) => ({
      ...sumWork({ fromDay: epochDay, toDay: epochDay }),
      epochDay,
      isEarlyMorning: earlyMornings.epochDays.includes(epochDay),
    })),
    flightLimits,
    dutyLimits,
    earlyMornings,
    hasExcess: hasExcess([...flightLimits, ...dutyLimits], earlyMornings),
    airBasisFlightCount: monthFlights.filter(({ record }) => record.inputs.basis === 'air').length,
    unfinishedCount: work.unfinishedCount,
  };
}

function hasExcess(limits: readonly LimitUsage[], earlyMornings: EarlyMorningUsage): boolean {
  const counts = [earlyMornings.consecutiveCount, earlyMornings.earlyMorningDutyCount];
  return (
    limits.some(({ peak }) => peak.maxRemainingMin < 0) ||
    counts.some(({ peak, limit }) => peak > limit)
  );
}

function getNightFlightIntervals({ record }: PerformedFlight): Interval[] {
  return record.outputs.segments
    .filter((segment) => segment.isNight)
    .map(({ fromUtc, toUtc }) => ({ fromMin: toEpochMin(fromUtc), toMin: toEpochMin(toUtc) }));
}

/** A flight's category is the aircraftCategory setting that it was saved with. */
function createCategoryFinder(
  flights: readonly PerformedFlight[],
): (range: Interval) => AircraftCategory[] {
  const counters = aircraftCategorySchema.options.map((category) => ({
    category,
    countMinutes: createMinuteCounter(
      flights.filter(({ record }) => record.settings.aircraftCategory === category),
    ),
  }));
  return (range) =>
    counters.filter(({ countMinutes }) => countMinutes(range) > 0).map(({ category }) => category);
}

function findFirstDay(works: readonly Interval[], timeZone: string): number | null {
  const firstMin = works.reduce((earliest, work) => Math.min(earliest, work.fromMin), Infinity);
  return works.length > 0 ? toLocalTime(firstMin, timeZone).epochDay : null;
}
