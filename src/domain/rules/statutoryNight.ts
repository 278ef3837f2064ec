import { type Duty, listGroundSpans } from '@/domain/duty/duty';
import { resolveZonedWindow } from '@/domain/time/dailyWindow';
import { type Interval, mergeIntervals } from '@/domain/time/interval';
import type { AppSettings } from '@/models/settings';
import { FLIGHT_NIGHT_WINDOW, GROUND_NIGHT_WINDOW, NIGHT_HOUR_MIN } from './figures';
import type { NightRule } from './ruleSet';

export function toConvertedNightMin(nightRawMin: number): number {
  return (nightRawMin * 60) / NIGHT_HOUR_MIN;
}

/** Lei 13.475, art. 39. It rounds up, so that a cut-off is never late. */
export const STATUTORY_NIGHT: NightRule = {
  findIntervals: findNightIntervals,
  convertMinutes: (nightRawMin) => Math.ceil(toConvertedNightMin(nightRawMin)),
  hasStrictReading: true,
};

/** Where leg times are unknown, a minute is night if it lies in the window of any stated zone. */
function findNightIntervals(duty: Duty, settings: AppSettings): Interval[] {
  const { unknownSpan } = duty;
  const flightIntervals: Interval[] = duty.activities.filter(({ kind }) => kind === 'leg');
  const groundSpans = listGroundSpans(duty);
  if (unknownSpan) {
    flightIntervals.push(unknownSpan);
    groundSpans.push(...duty.timeZones.map((timeZone) => ({ ...unknownSpan, timeZone })));
  }
  const timeZone = settings.baseTimeZone;
  const flightSpans = flightIntervals.map(({ fromMin, toMin }) => ({ fromMin, toMin, timeZone }));
  return mergeIntervals([
    ...resolveZonedWindow(GROUND_NIGHT_WINDOW, groundSpans),
    ...resolveZonedWindow(FLIGHT_NIGHT_WINDOW, flightSpans),
  ]);
}
