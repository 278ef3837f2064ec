import type { EpochMin } from '@/domain/time/instant';
import {
  clipIntervals,
  type Interval,
  subtractInterval,
  sumIntervalMinutes,
} from '@/domain/time/interval';
import type { AppSettings } from '@/models/settings';
import type { Duty } from './duty';

export interface DutyLength {
  /** Elapsed time, with night time converted where the rule set does so. */
  lengthMin: number;
  nightIntervals: Interval[];
}

/** The minutes of a valid interruption count in full, and are never night. */
export function measureLength(duty: Duty, settings: AppSettings): DutyLength {
  const { interruption, hasValidInterruption } = duty;
  const intervals = duty.ruleSet.night?.findIntervals(duty, settings) ?? [];
  const nightIntervals =
    interruption && hasValidInterruption ? subtractInterval(intervals, interruption) : intervals;
  return { lengthMin: measureLengthUntil(duty, nightIntervals, duty.toMin), nightIntervals };
}

/** Returns the length from the duty's start to `toMin`. */
export function measureLengthUntil(
  duty: Duty,
  nightIntervals: Interval[],
  toMin: EpochMin,
): number {
  const elapsed = { fromMin: duty.fromMin, toMin };
  const nightRawMin = sumIntervalMinutes(clipIntervals(nightIntervals, elapsed));
  const nightConvertedMin = duty.ruleSet.night?.convertMinutes(nightRawMin) ?? 0;
  return toMin - duty.fromMin - nightRawMin + nightConvertedMin;
}
