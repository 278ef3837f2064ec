import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { formatDay } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import type { DayRange } from '@/domain/totals/baseCalendar';
import { EARLY_MORNING_LIMITS } from '@/domain/totals/cumulativeLimits';
import type { CountUsage, EarlyMorningUsage } from '@/domain/totals/earlyMornings';
import type { LimitUsage, PeriodUsage } from '@/domain/totals/limitUsage';
import type { UsageBarProps } from './UsageBar';

/** From this share of a limit on, its bar takes the warning colour. */
const NEAR_LIMIT_SHARE = 0.9;

type UsageStatus = Pick<UsageBarProps, 'share' | 'tone' | 'status'>;

/** Returns the period that ends today in the current month, and the peak in a past one. */
export function selectShownPeriod(usage: LimitUsage, isCurrentMonth: boolean): PeriodUsage {
  return isCurrentMonth ? usage.latest : usage.peak;
}

export function describeLimitUsage(usage: LimitUsage, isCurrentMonth: boolean): UsageBarProps {
  const { period, peak } = usage;
  const shown = selectShownPeriod(usage, isCurrentMonth);
  const hasEarlierExcess = peak.maxRemainingMin < Math.min(0, shown.maxRemainingMin);
  return {
    label:
      period.unit === 'days'
        ? TOTALS_STRINGS.formatDayPeriod(period.dayCount)
        : TOTALS_STRINGS.periodLabels[period.unit],
    detail: formatDayRange(shown),
    value: formatDuration(shown.totalMin),
    limit: TOTALS_STRINGS.formatHours(shown.limitMin / MINUTES_PER_HOUR),
    ...describeStatus(shown.totalMin, shown.limitMin, formatDuration, isCurrentMonth),
    earlierExcess: hasEarlierExcess
      ? TOTALS_STRINGS.formatEarlierExcess(
          formatDuration(-peak.maxRemainingMin),
          formatDayRange(peak),
        )
      : undefined,
  };
}

export function describeEarlyMornings(
  usage: EarlyMorningUsage,
  isCurrentMonth: boolean,
): UsageBarProps[] {
  const monthKind = isCurrentMonth ? 'current' : 'past';
  return [
    {
      label: TOTALS_STRINGS.consecutiveLabel,
      detail: TOTALS_STRINGS.consecutiveDetails[monthKind],
      ...describeCount(usage.consecutiveCount, isCurrentMonth),
    },
    {
      label: TOTALS_STRINGS.formatHourPeriod(EARLY_MORNING_LIMITS.periodMin / MINUTES_PER_HOUR),
      detail: TOTALS_STRINGS.periodCountDetails[monthKind],
      ...describeCount(usage.earlyMorningDutyCount, isCurrentMonth),
    },
  ];
}

function describeCount(
  { latest, peak, limit }: CountUsage,
  isCurrentMonth: boolean,
): Omit<UsageBarProps, 'label' | 'detail'> {
  const count = isCurrentMonth ? latest : peak;
  return {
    value: String(count),
    limit: String(limit),
    ...describeStatus(count, limit, String, isCurrentMonth),
    earlierExcess:
      peak > Math.max(limit, count) ? TOTALS_STRINGS.formatEarlierCount(peak) : undefined,
  };
}

/** A past period under its limit has no status: saved records cannot show that it was compliant. */
function describeStatus(
  total: number,
  limit: number,
  formatAmount: (amount: number) => string,
  isCurrentMonth: boolean,
): UsageStatus {
  const share = total / limit;
  if (total > limit) {
    return {
      share,
      tone: 'error',
      status: TOTALS_STRINGS.formatExcess(formatAmount(total - limit)),
    };
  }
  if (total === limit) return { share, tone: 'warning', status: TOTALS_STRINGS.limitReached };
  if (!isCurrentMonth) return { share };
  return {
    share,
    tone: share >= NEAR_LIMIT_SHARE ? 'warning' : undefined,
    status: TOTALS_STRINGS.formatMaxRemaining(formatAmount(limit - total)),
  };
}

function formatDayRange({ fromDay, toDay }: DayRange): string {
  const pattern = formatDay(fromDay, 'y') === formatDay(toDay, 'y') ? 'd MMM' : 'd MMM y';
  return TOTALS_STRINGS.formatDayRange(formatDay(fromDay, pattern), formatDay(toDay, pattern));
}
