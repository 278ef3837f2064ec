import type { Ledger, PeriodUsage } from '@/domain/roster/ledger';
import type { CumulativeLimit } from '@/domain/rules/cumulativeLimits';
import { type DayRange, listDays } from '@/domain/time/calendarRange';
import type { EpochMin } from '@/domain/time/instant';
import type { CoverageTest } from './coverage';

/** Reaches the end of any month or 28-day period that holds today. */
const BALANCE_HORIZON_DAY_COUNT = 30;

export interface ProjectionSource {
  ledger: Ledger;
  isCovered: CoverageTest;
  monthDays: DayRange;
  today: number;
  nowMin: EpochMin;
}

export interface LimitProjection {
  limit: CumulativeLimit;
  /** Of the periods that end in the rest of the month, or in a past month, the fullest. */
  period: PeriodUsage;
  /** The part of `period.totalMin` that is in the past, prior hours included. */
  performedMin: number;
  /** False when part of the period is before the roster, so the total may be too low. */
  isComplete: boolean;
  /** The first day of the month that adds time above the limit. */
  excessDay: number | null;
  /** Whether that excess may be due only to prior hours whose days are unknown. */
  isExcessUncertain: boolean;
}

export function projectLimit(limit: CumulativeLimit, source: ProjectionSource): LimitProjection {
  const { ledger, monthDays, today, nowMin } = source;
  const periods = listDays(monthDays).map((toDay) => ledger.measureLimit(limit, toDay));
  const firstShownDay = today > monthDays.toDay ? monthDays.fromDay : today;
  const period = periods
    .filter(({ toDay }) => toDay >= firstShownDay)
    .reduce((fullest, next) =>
      getRemainingMin(next) <= getRemainingMin(fullest) ? next : fullest,
    );
  const excessPeriods = periods.filter(
    ({ toDay, ...usage }) =>
      getRemainingMin(usage) < 0 &&
      ledger.countMinutes(limit.measure, { fromDay: toDay, toDay }) > 0,
  );
  return {
    limit,
    period,
    performedMin: ledger.measureLimit(limit, period.toDay, nowMin).totalMin,
    isComplete: source.isCovered(limit, period),
    excessDay: excessPeriods[0]?.toDay ?? null,
    isExcessUncertain:
      excessPeriods.length > 0 &&
      excessPeriods.every((usage) => getRemainingMin(usage) + usage.uncertainMin >= 0),
  };
}

/**
 * Returns the most minutes that could be added today, on top of what is planned, without passing
 * any of `limits`. Returns null while a period that holds today is not covered.
 */
export function calculateBalanceMin(
  limits: readonly CumulativeLimit[],
  { ledger, isCovered, today }: ProjectionSource,
): number | null {
  if (!limits.every((limit) => isCovered(limit, ledger.measureLimit(limit, today)))) return null;
  const endDays = listDays({ fromDay: today, toDay: today + BALANCE_HORIZON_DAY_COUNT });
  const remainders = limits
    .flatMap((limit) => endDays.map((toDay) => ledger.measureLimit(limit, toDay)))
    .filter(({ fromDay }) => fromDay <= today)
    .map(getRemainingMin);
  return Math.max(0, Math.min(...remainders));
}

function getRemainingMin(usage: Pick<PeriodUsage, 'limitMin' | 'totalMin'>): number {
  return usage.limitMin - usage.totalMin;
}
