import type { EpochMin } from './instant';
import type { Interval } from './interval';
import { findLastSatisfying } from './search';

/** Returns the minutes that fall within `range`. Adjacent ranges add up to their union. */
export type MinuteCounter = (range: Interval) => number;

/** Sums the minutes of `intervals`, which may overlap, in O(log n) per range. */
export function createMinuteCounter(intervals: readonly Interval[]): MinuteCounter {
  const sumSinceStarts = createElapsedSum(intervals.map(({ fromMin }) => fromMin));
  const sumSinceEnds = createElapsedSum(intervals.map(({ toMin }) => toMin));
  const countMinutesBefore = (epochMin: EpochMin): number =>
    sumSinceStarts(epochMin) - sumSinceEnds(epochMin);
  return (range) => countMinutesBefore(range.toMin) - countMinutesBefore(range.fromMin);
}

/** Returns a function that sums the minutes elapsed since each earlier one of `instants`. */
function createElapsedSum(instants: EpochMin[]): (epochMin: EpochMin) => number {
  instants.sort((a, b) => a - b);
  let runningTotal = 0;
  const runningTotals = instants.map((instant) => (runningTotal += instant));
  return (epochMin) => {
    const isEarlier = (index: number): boolean => (instants[index] ?? Infinity) < epochMin;
    const lastIndex = findLastSatisfying(-1, instants.length - 1, isEarlier);
    return lastIndex < 0 ? 0 : (lastIndex + 1) * epochMin - (runningTotals[lastIndex] ?? 0);
  };
}
