import { MINUTES_PER_DAY } from '@/constants/time';
import type { EpochMin } from './instant';
import { appendInterval, type Interval, mergeIntervals } from './interval';
import { findLastSatisfying } from './search';
import { toMinuteOfDay } from './typedTime';
import { getUtcOffsetMin } from './zone';

/** The minutes of day [startMin, endMin). It wraps midnight when endMin is less than startMin. */
export interface DailyWindow {
  startMin: number;
  endMin: number;
}

export interface ZoneSpan extends Interval {
  timeZone: string;
}

export function createDailyWindow(startTime: string, endTime: string): DailyWindow {
  return { startMin: toMinuteOfDay(startTime), endMin: toMinuteOfDay(endTime) };
}

export function isInDailyWindow(minuteOfDay: number, dailyWindow: DailyWindow): boolean {
  return wrapToDay(minuteOfDay - dailyWindow.startMin) < getWindowLengthMin(dailyWindow);
}

/**
 * Returns the sorted, disjoint UTC intervals of `range` during which the clock of `timeZone` is
 * inside `dailyWindow`. It reads the zone's offset a few times per day, never per minute.
 */
export function resolveDailyWindow(
  dailyWindow: DailyWindow,
  timeZone: string,
  range: Interval,
): Interval[] {
  const intervals: Interval[] = [];
  let fromMin = range.fromMin;
  while (fromMin < range.toMin) {
    // Each step ends at the next edge of the window, or earlier at a change of offset.
    const offsetMin = getUtcOffsetMin(fromMin, timeZone);
    const sinceStartMin = wrapToDay(fromMin + offsetMin - dailyWindow.startMin);
    const isInside = sinceStartMin < getWindowLengthMin(dailyWindow);
    const edgeMin =
      fromMin - sinceStartMin + (isInside ? getWindowLengthMin(dailyWindow) : MINUTES_PER_DAY);
    const toMin = findOffsetEndMin(fromMin, Math.min(edgeMin, range.toMin), offsetMin, timeZone);
    if (isInside) appendInterval(intervals, fromMin, toMin);
    fromMin = toMin;
  }
  return intervals;
}

/** Resolves `dailyWindow` on a clock that changes zone from one span to the next. */
export function resolveZonedWindow(
  dailyWindow: DailyWindow,
  spans: readonly ZoneSpan[],
): Interval[] {
  const intervals: Interval[] = [];
  for (const span of spans) intervals.push(...resolveDailyWindow(dailyWindow, span.timeZone, span));
  return mergeIntervals(intervals);
}

export function getWindowLengthMin(dailyWindow: DailyWindow): number {
  return wrapToDay(dailyWindow.endMin - dailyWindow.startMin);
}

export function wrapToDay(minutes: number): number {
  return minutes - MINUTES_PER_DAY * Math.floor(minutes / MINUTES_PER_DAY);
}

/** Returns the first minute before `toMin` whose offset is not `offsetMin`, or else `toMin`. */
function findOffsetEndMin(
  fromMin: EpochMin,
  toMin: EpochMin,
  offsetMin: number,
  timeZone: string,
): EpochMin {
  if (getUtcOffsetMin(toMin - 1, timeZone) === offsetMin) return toMin;
  return (
    1 +
    findLastSatisfying(
      fromMin,
      toMin - 1,
      (epochMin) => getUtcOffsetMin(epochMin, timeZone) === offsetMin,
    )
  );
}
