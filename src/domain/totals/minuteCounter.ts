import type { EpochMin } from '@/domain/time/instant';
import { type Interval, mergeIntervals } from '@/domain/time/interval';
import { findLastAccepted } from '@/domain/time/search';

/** Returns the minutes that fall within `range`. Adjacent ranges add up to their union. */
export type MinuteCounter = (range: Interval) => number;

/** Counts each minute of `intervals` once, however many of them hold it, in O(log n) per range. */
export function createMinuteCounter(intervals: readonly Interval[]): MinuteCounter {
  let runningTotalMin = 0;
  const entries = mergeIntervals(intervals).map(({ fromMin, toMin }) => {
    runningTotalMin += toMin - fromMin;
    return { fromMin, toMin, runningTotalMin };
  });

  function countMinutesBefore(epochMin: EpochMin): number {
    const startsBefore = (index: number): boolean =>
      (entries[index]?.fromMin ?? Infinity) < epochMin;
    const entry = entries[findLastAccepted(-1, entries.length - 1, startsBefore)];
    return entry ? entry.runningTotalMin - Math.max(0, entry.toMin - epochMin) : 0;
  }

  return (range) => countMinutesBefore(range.toMin) - countMinutesBefore(range.fromMin);
}
