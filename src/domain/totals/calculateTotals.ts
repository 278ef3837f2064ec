import { MINUTES_PER_DAY } from '@/constants/time';
import { getLegTimes } from '@/domain/logbook/legTimes';
import { checkRoster } from '@/domain/roster/checkRoster';
import { getEntryStartMin, listLegs } from '@/domain/roster/entries';
import { createLedger, type Ledger } from '@/domain/roster/ledger';
import type { CumulativeLimit } from '@/domain/rules/cumulativeLimits';
import { getRosterRuleSet } from '@/domain/rules/ruleSets';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { type DayRange, listDays, parseMonthDays, resolveDays } from '@/domain/time/calendarRange';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { toLocalTime } from '@/domain/time/zone';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { countEarlyMornings, type EarlyMorningTotals } from './countEarlyMornings';
import { countsPriorHours, createCoverageTest } from './coverage';
import { calculateBalanceMin, type LimitProjection, projectLimit } from './projectLimit';

export type Measure = CumulativeLimit['measure'];
export const MEASURES: readonly Measure[] = ['flight', 'work'];

/** Time before the current minute is performed, and the rest is planned. */
export interface Hours {
  performedMin: number;
  plannedMin: number;
}

export interface DayTotal extends Record<Measure, Hours> {
  epochDay: number;
  isEarlyMorning: boolean;
}

export interface MeasureTotals extends Hours {
  limits: LimitProjection[];
  /** Null while a period is incomplete, and outside the current month. */
  balanceMin: number | null;
}

export interface Totals extends Record<Measure, MeasureTotals> {
  today: number;
  isCurrentMonth: boolean;
  /** Whether prior hours would complete a period of the current month. */
  needsPriorHours: boolean;
  days: DayTotal[];
  earlyMornings: EarlyMorningTotals;
  /** The logbook night of the performed legs that start in the month. */
  nightFlightMin: number;
  /** The month's duties whose block time is unknown, so is counted too low. */
  incompleteFlightCount: number;
}

/** Totals one month. `entries` must reach from 365 days before it to the end of the next month. */
export function calculateTotals(
  entries: readonly RosterEntry[],
  settings: AppSettings,
  month: CalendarMonth,
  nowMin: EpochMin,
): Totals {
  const monthDays = parseMonthDays(month);
  const { fromMin, toMin } = resolveDays(monthDays, settings.baseTimeZone);
  // A duty that reports the evening before can be the month's first madrugada.
  const options = { fromUtc: toUtcIso(fromMin - MINUTES_PER_DAY) };
  const ledger = createLedger(entries, settings, options);
  const today = toLocalTime(nowMin, settings.baseTimeZone).epochDay;
  const isCurrentMonth = today >= monthDays.fromDay && today <= monthDays.toDay;
  const isCovered = createCoverageTest(entries, settings, today);
  const source = { ledger, isCovered, monthDays, today, nowMin };

  function calculateMeasureTotals(measure: Measure): MeasureTotals {
    const limits = getRosterRuleSet(settings).cumulativeLimits.filter(
      (limit) => limit.measure === measure,
    );
    return {
      ...countHours(ledger, measure, monthDays, nowMin),
      limits: limits.map((limit) => projectLimit(limit, source)),
      balanceMin: isCurrentMonth ? calculateBalanceMin(limits, source) : null,
    };
  }

  const flight = calculateMeasureTotals('flight');
  const work = calculateMeasureTotals('work');
  const earlyMornings = countEarlyMornings(checkRoster(entries, settings, options), monthDays);
  const duties = entries
    .filter((entry) => entry.kind === 'duty')
    .filter((duty) => getEntryStartMin(duty) >= fromMin && getEntryStartMin(duty) < toMin);
  return {
    today,
    isCurrentMonth,
    flight,
    work,
    needsPriorHours:
      isCurrentMonth &&
      (flight.balanceMin === null ||
        work.limits.some(({ limit, isComplete }) => !isComplete && countsPriorHours(limit))),
    days: listDays(monthDays).map((epochDay) => {
      const day = { fromDay: epochDay, toDay: epochDay };
      return {
        epochDay,
        flight: countHours(ledger, 'flight', day, nowMin),
        work: countHours(ledger, 'work', day, nowMin),
        isEarlyMorning: earlyMornings.epochDays.includes(epochDay),
      };
    }),
    earlyMornings,
    nightFlightMin: sumNightFlightMin(entries, { fromMin, toMin }, settings, nowMin),
    incompleteFlightCount: duties.filter(hasUnknownBlockTime).length,
  };
}

export function getTotalMin({ performedMin, plannedMin }: Hours): number {
  return performedMin + plannedMin;
}

function countHours(ledger: Ledger, measure: Measure, days: DayRange, nowMin: EpochMin): Hours {
  const performedMin = ledger.countMinutes(measure, days, nowMin);
  return { performedMin, plannedMin: ledger.countMinutes(measure, days) - performedMin };
}

function sumNightFlightMin(
  entries: readonly RosterEntry[],
  { fromMin, toMin }: Interval,
  settings: AppSettings,
  nowMin: EpochMin,
): number {
  return entries
    .filter((entry) => entry.kind === 'duty')
    .flatMap(listLegs)
    .filter((leg) => toEpochMin(leg.startUtc) >= fromMin && toEpochMin(leg.startUtc) < toMin)
    .filter((leg) => !leg.isPositioning && toEpochMin(leg.endUtc) <= nowMin)
    .reduce((totalMin, leg) => totalMin + getLegTimes(leg, settings).nightMin, 0);
}

/** A summary may have no legs, and a flight saved from takeoff to landing has no taxi time. */
function hasUnknownBlockTime(duty: DutyEntry): boolean {
  const legs = listLegs(duty);
  if (duty.summary && legs.length === 0) return true;
  return legs.some(
    ({ log, startUtc, endUtc }) => log?.takeoffUtc === startUtc && log.landingUtc === endUtc,
  );
}
