import { calculateMonthTotals } from '@/domain/roster/calculateMonthTotals';
import { createLedger } from '@/domain/roster/ledger';
import type { CumulativeLimit } from '@/domain/rules/cumulativeLimits';
import { getRosterRuleSet } from '@/domain/rules/ruleSets';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { listDays, parseMonthDays, resolveDays } from '@/domain/time/calendarRange';
import { toUtcIso } from '@/domain/time/instant';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

export interface LimitFigure extends Pick<CumulativeLimit, 'measure' | 'period'> {
  totalMin: number;
  limitMin: number;
}

export interface MonthSummary {
  /** Flight, then work. */
  limitFigures: LimitFigure[];
  dayOffCount: number;
  minDayOffCount: number;
  hasWeekendOff: boolean;
}

/**
 * Flight is shown against the limit that the month comes closest to. Work is shown against the
 * month's limit, since a week's is close to its limit in every ordinary month.
 */
export function summarizeMonth(
  month: CalendarMonth,
  entries: readonly RosterEntry[],
  settings: AppSettings,
): MonthSummary {
  const monthDays = parseMonthDays(month);
  const fromUtc = toUtcIso(resolveDays(monthDays, settings.baseTimeZone).fromMin);
  const ledger = createLedger(entries, settings, { fromUtc });
  const { cumulativeLimits } = getRosterRuleSet(settings);

  function findFullestPeriod(limits: readonly CumulativeLimit[]): LimitFigure[] {
    return limits
      .flatMap((limit) =>
        listDays(monthDays).map((day) => ({ ...limit, ...ledger.measureLimit(limit, day) })),
      )
      .sort((a, b) => b.totalMin / b.limitMin - a.totalMin / a.limitMin)
      .slice(0, 1);
  }

  const flightLimits = cumulativeLimits.filter(({ measure }) => measure === 'flight');
  const workLimits = cumulativeLimits.filter(({ measure }) => measure === 'work');
  const monthlyWorkLimits = workLimits.filter(({ period }) => period.unit === 'month');
  const { dayOffCount, minDayOffCount, hasWeekendOff } = calculateMonthTotals(
    entries,
    settings,
    month,
  );
  return {
    limitFigures: [
      ...findFullestPeriod(flightLimits),
      ...findFullestPeriod(monthlyWorkLimits.length > 0 ? monthlyWorkLimits : workLimits),
    ],
    dayOffCount,
    minDayOffCount,
    hasWeekendOff,
  };
}
