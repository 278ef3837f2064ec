import { createFailure, createSuccess, type Result } from '@/domain/result';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import type { Interval } from '@/domain/time/interval';
import { toMinuteOfDay } from '@/domain/time/typedTime';
import { isKnownTimeZone } from '@/domain/time/zone';
import type { FlightInput } from '@/models/flight';
import type { DayNightSplit } from './automaticDayNight';

export type ManualErrorCode = 'missingSunTimes' | 'sunriseEqualsSunset' | 'unknownTimeZone';

/** Finds the minutes of `flight` in the daily window [sunriseLocal, sunsetLocal) of `timeZone`. */
export function splitBySunTimes(
  { sunriseLocal, sunsetLocal, timeZone }: FlightInput,
  flight: Interval,
): Result<DayNightSplit, ManualErrorCode> {
  if (!sunriseLocal || !sunsetLocal) return createFailure('missingSunTimes');
  if (sunriseLocal === sunsetLocal) return createFailure('sunriseEqualsSunset');
  if (!isKnownTimeZone(timeZone)) return createFailure('unknownTimeZone');
  const daylight = { startMin: toMinuteOfDay(sunriseLocal), endMin: toMinuteOfDay(sunsetLocal) };
  return createSuccess({ dayIntervals: resolveDailyWindow(daylight, timeZone, flight) });
}
