import { MINUTES_PER_DAY } from '@/constants/time';
import { clipIntervals, type Interval, mergeIntervals } from './interval';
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

interface OffsetSpan extends Interval {
  offsetMin: number;
}

export function createDailyWindow(startTime: string, endTime: string): DailyWindow {
  return { startMin: toMinuteOfDay(startTime), endMin: toMinuteOfDay(endTime) };
}

export function isInDailyWindow(minuteOfDay: number, dailyWindow: DailyWindow): boolean {
  const sinceStartMin = (minuteOfDay - dailyWindow.startMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return sinceStartMin < getWindowLengthMin(dailyWindow);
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
  const lengthMin = getWindowLengthMin(dailyWindow);
  const intervals = splitByUtcOffset(range, timeZone).flatMap((span) => {
    const startOnDayZeroMin = dailyWindow.startMin - span.offsetMin;
    const firstDay = Math.floor((span.fromMin - startOnDayZeroMin) / MINUTES_PER_DAY);
    const occurrences = [firstDay, firstDay + 1].map((day) => {
      const fromMin = startOnDayZeroMin + day * MINUTES_PER_DAY;
      return { fromMin, toMin: fromMin + lengthMin };
    });
    return clipIntervals(occurrences, span);
  });
  return mergeIntervals(intervals);
}

/** Resolves `dailyWindow` on a clock that changes zone from one span to the next. */
export function resolveZonedWindow(
  dailyWindow: DailyWindow,
  spans: readonly ZoneSpan[],
): Interval[] {
  return mergeIntervals(
    spans.flatMap((span) => resolveDailyWindow(dailyWindow, span.timeZone, span)),
  );
}

export function getWindowLengthMin(dailyWindow: DailyWindow): number {
  return (dailyWindow.endMin - dailyWindow.startMin + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Cuts `range` into spans of at most one day, each with a constant UTC offset. */
function splitByUtcOffset(range: Interval, timeZone: string): OffsetSpan[] {
  const spans: OffsetSpan[] = [];
  let fromMin = range.fromMin;
  while (fromMin < range.toMin) {
    const offsetMin = getUtcOffsetMin(fromMin, timeZone);
    const hasSameOffset = (epochMin: number): boolean =>
      getUtcOffsetMin(epochMin, timeZone) === offsetMin;
    const lastMin = Math.min(fromMin + MINUTES_PER_DAY, range.toMin) - 1;
    const toMin =
      (hasSameOffset(lastMin) ? lastMin : findLastSatisfying(fromMin, lastMin, hasSameOffset)) + 1;
    spans.push({ fromMin, toMin, offsetMin });
    fromMin = toMin;
  }
  return spans;
}
