import { toMinutes } from '@/domain/duty/limitTables';
import type { Interval } from '@/domain/time/interval';
import type { AircraftCategory } from '@/models/settings';
import { type DayRange, type DayRangeResolver, getPeriodDays, listDays } from './baseCalendar';
import type { CumulativeLimit, LimitPeriod } from './cumulativeLimits';
import type { MinuteCounter } from './minuteCounter';

export interface PeriodUsage extends DayRange {
  totalMin: number;
  limitMin: number;
  /** An upper bound, since unsaved work counts too. Negative above the limit. */
  maxRemainingMin: number;
  /** The category that sets limitMin. */
  aircraftCategory: AircraftCategory;
}

export interface LimitUsage {
  period: LimitPeriod;
  /** The period that ends on the last elapsed day of the month. */
  latest: PeriodUsage;
  /** Of the periods that end in the month, the one with the least time remaining. */
  peak: PeriodUsage;
}

export interface UsageSource {
  elapsedDays: DayRange;
  resolveDays: DayRangeResolver;
  countMinutes: MinuteCounter;
  aircraftCategory: AircraftCategory;
  findFlownCategories(range: Interval): AircraftCategory[];
}

export function calculateLimitUsage(limit: CumulativeLimit, source: UsageSource): LimitUsage {
  const usages = listDays(source.elapsedDays).map((toDay) => measurePeriod(limit, toDay, source));
  return {
    period: limit.period,
    latest: measurePeriod(limit, source.elapsedDays.toDay, source),
    peak: usages.reduce((peak, usage) =>
      usage.maxRemainingMin <= peak.maxRemainingMin ? usage : peak,
    ),
  };
}

function measurePeriod(limit: CumulativeLimit, toDay: number, source: UsageSource): PeriodUsage {
  const days = getPeriodDays(limit.period, toDay);
  const range = source.resolveDays(days);
  // Lei 13.475, art. 33 §1, and B117.25(b): with mixed categories, the lowest limit applies.
  const aircraftCategory = source
    .findFlownCategories(range)
    .reduce(
      (lowest, category) => (limit.maxHours[category] < limit.maxHours[lowest] ? category : lowest),
      source.aircraftCategory,
    );
  const totalMin = source.countMinutes(range);
  const limitMin = toMinutes(limit.maxHours[aircraftCategory]);
  return { ...days, totalMin, limitMin, maxRemainingMin: limitMin - totalMin, aircraftCategory };
}
