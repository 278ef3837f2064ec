import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { EpochMin } from './instant';
import { findInstants, type LocalTime, toLocalTime } from './zone';

export type DaylightSavingErrorCode = 'skippedLocalTime' | 'repeatedLocalTime';

/** Returns the one instant at which `timeZone` shows `localTime`. */
export function resolveLocalTime(
  localTime: LocalTime,
  timeZone: string,
): Result<EpochMin, DaylightSavingErrorCode> {
  const [firstMin, secondMin] = findInstants(localTime, timeZone);
  if (firstMin === undefined) return createFailure('skippedLocalTime');
  if (secondMin !== undefined) return createFailure('repeatedLocalTime');
  return createSuccess(firstMin);
}

/** Returns the epochDay of the last time, at or before `nowMin`, that the zone showed `minuteOfDay`. */
export function findPastDay(minuteOfDay: number, timeZone: string, nowMin: EpochMin): number {
  const now = toLocalTime(nowMin, timeZone);
  // When daylight saving ends, a later clock time can have occurred already.
  const hasOccurred =
    minuteOfDay <= now.minuteOfDay ||
    findInstants({ epochDay: now.epochDay, minuteOfDay }, timeZone).some(
      (epochMin) => epochMin <= nowMin,
    );
  return hasOccurred ? now.epochDay : now.epochDay - 1;
}

/** Returns the epochDay of the first time, at or after `startMin`, that the zone shows `minuteOfDay`. */
export function findRolloverDay(minuteOfDay: number, timeZone: string, startMin: EpochMin): number {
  const start = toLocalTime(startMin, timeZone);
  // When daylight saving ends, an earlier clock time can occur again on the same day.
  const isStillAhead =
    minuteOfDay >= start.minuteOfDay ||
    findInstants({ epochDay: start.epochDay, minuteOfDay }, timeZone).some(
      (epochMin) => epochMin >= startMin,
    );
  return isStillAhead ? start.epochDay : start.epochDay + 1;
}
