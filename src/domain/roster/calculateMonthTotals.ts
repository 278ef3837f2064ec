import type { CitationId } from '@/constants/citations';
import { MINUTES_PER_DAY } from '@/constants/time';
import { AIRLINE_WEEKEND_START, DAY_OFF_MIN, MONTHLY_DAYS_OFF } from '@/domain/rules/figures';
import { isAirlineOperation } from '@/domain/rules/ruleSet';
import { getRosterRuleSet } from '@/domain/rules/ruleSets';
import { sumValues } from '@/domain/sumValues';
import {
  type DayRange,
  getWeekStartDay,
  listDays,
  parseMonthDays,
  resolveDays,
} from '@/domain/time/calendarRange';
import { toUtcIso } from '@/domain/time/instant';
import {
  clipIntervals,
  getLengthMin,
  type Interval,
  mergeIntervals,
  sumIntervalMinutes,
  toSpanInterval,
} from '@/domain/time/interval';
import { findDayStartMin } from '@/domain/time/zone';
import type { PeriodEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { createLedger } from './ledger';

const SATURDAY_INDEX = 5;

export interface MonthTotals {
  /** Neither includes prior hours. */
  flightMin: number;
  workMin: number;
  dayOffCount: number;
  /** Proportional after leave. An unfinished month that is below it breaks no rule. */
  minDayOffCount: number;
  /** Whether two of the days off cover a Saturday and its Sunday. */
  hasWeekendOff: boolean;
  dayOffCitationId: CitationId;
}

/** Totals the "YYYY-MM" `month` at the base. Lei 13.475, arts. 33, 41, 51 and 52. */
export function calculateMonthTotals(
  entries: readonly RosterEntry[],
  settings: AppSettings,
  month: string,
): MonthTotals {
  const days = parseMonthDays(month);
  const range = resolveDays(days, settings.baseTimeZone);
  const ledger = createLedger(entries, settings, { fromUtc: toUtcIso(range.fromMin) });
  const isAirline = isAirlineOperation(getRosterRuleSet(settings), settings);
  const daysOff = listPeriods(entries, 'dayOff');
  return {
    flightMin: ledger.countMinutes('flight', days),
    workMin: ledger.countMinutes('work', days),
    dayOffCount: sumValues(daysOff.map((dayOff) => countDaysStartingIn(range, dayOff))),
    minDayOffCount: getMinDayOffCount(
      isAirline,
      settings,
      days,
      clipIntervals(listPeriods(entries, 'leave'), range),
    ),
    hasWeekendOff: hasWeekendOff(mergeIntervals(daysOff), days, isAirline, settings),
    dayOffCitationId: isAirline ? 'art51' : 'art52',
  };
}

function listPeriods(entries: readonly RosterEntry[], kind: PeriodEntry['kind']): Interval[] {
  return entries.flatMap((entry) => (entry.kind === kind ? [toSpanInterval(entry)] : []));
}

/** Each whole 24 h of `dayOff` counts in the month where it starts. */
function countDaysStartingIn(range: Interval, dayOff: Interval): number {
  const dayCount = Math.floor(getLengthMin(dayOff) / DAY_OFF_MIN);
  return Array.from(
    { length: dayCount },
    (_, dayIndex) => dayOff.fromMin + dayIndex * DAY_OFF_MIN,
  ).filter((startMin) => startMin >= range.fromMin && startMin < range.toMin).length;
}

/** Art. 51 §2: in proportion to the days outside leave, rounded up. */
function getMinDayOffCount(
  isAirline: boolean,
  settings: AppSettings,
  days: DayRange,
  leaves: Interval[],
): number {
  const { airline, airlineByAgreement, other } = MONTHLY_DAYS_OFF;
  const airlineCount = settings.ownAgreement.hasNineDaysOff ? airlineByAgreement : airline;
  const monthDayCount = days.toDay - days.fromDay + 1;
  const leaveDayCount = Math.floor(sumIntervalMinutes(mergeIntervals(leaves)) / MINUTES_PER_DAY);
  return Math.ceil(
    ((isAirline ? airlineCount : other) * (monthDayCount - leaveDayCount)) / monthDayCount,
  );
}

/** An airline's two days may start as late as noon on Saturday. Others' start by midnight. */
function hasWeekendOff(
  daysOff: Interval[],
  days: DayRange,
  isAirline: boolean,
  settings: AppSettings,
): boolean {
  const { timeZone, minuteOfDay } = isAirline
    ? AIRLINE_WEEKEND_START
    : { timeZone: settings.baseTimeZone, minuteOfDay: 0 };
  return listDays(days)
    .filter((epochDay) => epochDay - getWeekStartDay(epochDay) === SATURDAY_INDEX)
    .map((saturday) => findDayStartMin(saturday, timeZone))
    .some((saturdayMin) =>
      daysOff.some(
        ({ fromMin, toMin }) =>
          fromMin <= saturdayMin + minuteOfDay &&
          toMin >= Math.max(fromMin, saturdayMin) + 2 * DAY_OFF_MIN,
      ),
    );
}
