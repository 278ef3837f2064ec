import { TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { formatDay, formatShortDay } from '@/domain/time/calendarDay';
import type { DayRange } from '@/domain/time/calendarRange';
import { formatDuration } from '@/domain/time/typedTime';
import type { Totals } from '@/domain/totals/calculateTotals';
import type { EarlyMorningCount } from '@/domain/totals/countEarlyMornings';
import type { LimitProjection } from '@/domain/totals/projectLimit';
import type { UsageBarProps } from './UsageBar';

/** The day on which a limit is passed. A warning is an excess that the roster cannot confirm. */
export interface Excess {
  epochDay: number;
  tone: 'warning' | 'error';
}

function getLimitExcess({ limit, excessDay, isExcessUncertain }: LimitProjection): Excess | null {
  if (excessDay === null) return null;
  const isCertain = limit.severity === 'violation' && !isExcessUncertain;
  return { epochDay: excessDay, tone: isCertain ? 'error' : 'warning' };
}

function getCountExcess({ excessDay }: EarlyMorningCount): Excess | null {
  return excessDay === null ? null : { epochDay: excessDay, tone: 'error' };
}

/** Returns the month's earliest error, or else its earliest warning. */
export function findFirstExcess({ flight, work, earlyMornings }: Totals): Excess | undefined {
  const excesses = [
    ...[...flight.limits, ...work.limits].map(getLimitExcess),
    ...earlyMornings.counts.map(getCountExcess),
  ]
    .filter((excess) => excess !== null)
    .sort((a, b) => a.epochDay - b.epochDay);
  return excesses.find(({ tone }) => tone === 'error') ?? excesses[0];
}

export function describeExcess({ epochDay, tone }: Excess, today: number): string {
  const day = formatShortDay(epochDay, today);
  if (tone === 'warning') return STRINGS.formatPossibleExcess(day);
  return epochDay < today ? STRINGS.formatPastExcess(day) : STRINGS.formatFutureExcess(day);
}

export function describeLimit(projection: LimitProjection, today: number): UsageBarProps {
  const { limit, period, performedMin, isComplete } = projection;
  const { totalMin, limitMin, priorMin } = period;
  const plannedMin = totalMin - performedMin;
  const excess = getLimitExcess(projection);
  const details = [
    formatDayRange(period),
    plannedMin > 0 && STRINGS.formatSplit(formatDuration(performedMin), formatDuration(plannedMin)),
    priorMin > 0 && STRINGS.formatPrior(formatDuration(priorMin)),
  ];
  return {
    label:
      limit.period.unit === 'days'
        ? STRINGS.formatDayPeriod(limit.period.dayCount)
        : STRINGS.periodLabels[limit.period.unit],
    value: formatDuration(totalMin),
    limit: STRINGS.formatHours(limitMin / MINUTES_PER_HOUR),
    performedFraction: performedMin / limitMin,
    totalFraction: totalMin / limitMin,
    details: details.filter((detail) => detail !== false),
    ...(isComplete ? {} : { status: STRINGS.incomplete }),
    ...describeStatus(totalMin >= limitMin, excess, today),
  };
}

export function describeEarlyMorningCount(count: EarlyMorningCount, today: number): UsageBarProps {
  const { ruleCode, peakCount, maxCount } = count;
  return {
    label: STRINGS.earlyMorningLabels[ruleCode],
    value: String(peakCount),
    limit: String(maxCount),
    performedFraction: peakCount / maxCount,
    totalFraction: peakCount / maxCount,
    details: [STRINGS.earlyMorningDetail],
    ...describeStatus(peakCount >= maxCount, getCountExcess(count), today),
  };
}

/** A total under its limit has no status, because a roster cannot show compliance. */
function describeStatus(
  isAtLimit: boolean,
  excess: Excess | null,
  today: number,
): Pick<UsageBarProps, 'tone' | 'status'> {
  if (excess) return { tone: excess.tone, status: describeExcess(excess, today) };
  return isAtLimit ? { tone: 'warning', status: STRINGS.limitReached } : {};
}

function formatDayRange({ fromDay, toDay }: DayRange): string {
  const pattern = formatDay(fromDay, 'y') === formatDay(toDay, 'y') ? 'd MMM' : 'd MMM y';
  return STRINGS.formatDayRange(formatDay(fromDay, pattern), formatDay(toDay, pattern));
}
