import type { Period } from '@/models/time';
import { type EpochMin, type Span, toEpochMin, toUtcIso } from './instant';

/** The half-open range [fromMin, toMin). */
export interface Interval {
  fromMin: EpochMin;
  toMin: EpochMin;
}

export interface IntervalPart extends Interval {
  isInside: boolean;
}

export function toPeriod(interval: Interval): Period {
  return { fromUtc: toUtcIso(interval.fromMin), toUtc: toUtcIso(interval.toMin) };
}

export function toInterval(period: Period): Interval {
  return { fromMin: toEpochMin(period.fromUtc), toMin: toEpochMin(period.toUtc) };
}

export function toSpanInterval({ startUtc, endUtc }: Span): Interval {
  return { fromMin: toEpochMin(startUtc), toMin: toEpochMin(endUtc) };
}

export function getLengthMin(interval: Interval): number {
  return interval.toMin - interval.fromMin;
}

export function sumIntervalMinutes(intervals: readonly Interval[]): number {
  return intervals.reduce((total, interval) => total + interval.toMin - interval.fromMin, 0);
}

/** Returns the non-empty parts of `intervals` that lie within `range`. */
export function clipIntervals(intervals: readonly Interval[], range: Interval): Interval[] {
  const parts: Interval[] = [];
  for (const interval of intervals) {
    const fromMin = Math.max(interval.fromMin, range.fromMin);
    const toMin = Math.min(interval.toMin, range.toMin);
    if (fromMin < toMin) parts.push({ fromMin, toMin });
  }
  return parts;
}

/** Returns the union of `intervals`, sorted, with overlapping and adjacent ones joined. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const sorted =
    intervals.length > 1 ? [...intervals].sort((a, b) => a.fromMin - b.fromMin) : intervals;
  const merged: Interval[] = [];
  for (const { fromMin, toMin } of sorted) appendInterval(merged, fromMin, toMin);
  return merged;
}

/** Adds an interval that starts no earlier than the last of `merged`, and joins it if they touch. */
export function appendInterval(merged: Interval[], fromMin: EpochMin, toMin: EpochMin): void {
  const last = merged.at(-1);
  if (last && fromMin <= last.toMin) last.toMin = Math.max(last.toMin, toMin);
  else merged.push({ fromMin, toMin });
}

/** Returns the parts of `intervals` that lie outside `removed`. */
export function subtractInterval(intervals: readonly Interval[], removed: Interval): Interval[] {
  return [
    ...clipIntervals(intervals, { fromMin: -Infinity, toMin: removed.fromMin }),
    ...clipIntervals(intervals, { fromMin: removed.toMin, toMin: Infinity }),
  ];
}

/** Cuts `range` into consecutive parts inside and outside `intervals` (sorted and disjoint). */
export function partitionInterval(range: Interval, intervals: readonly Interval[]): IntervalPart[] {
  const parts: IntervalPart[] = [];
  let cursorMin = range.fromMin;
  for (const interval of clipIntervals(intervals, range)) {
    parts.push({ fromMin: cursorMin, toMin: interval.fromMin, isInside: false });
    parts.push({ fromMin: interval.fromMin, toMin: interval.toMin, isInside: true });
    cursorMin = interval.toMin;
  }
  parts.push({ fromMin: cursorMin, toMin: range.toMin, isInside: false });
  return parts.filter((part) => part.fromMin < part.toMin);
}
