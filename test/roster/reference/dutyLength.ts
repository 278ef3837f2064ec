import { getMinuteOfDay, HOUR_MIN, isInHours, listMinutes, toMin } from './clock';
import {
  type Context,
  type Duty,
  getBodyTimeZone,
  getLocalAirport,
  isAtBase,
  isOneOf,
} from './work';

export function isNightMinute(context: Context, duty: Duty, minute: number): boolean {
  if (!isOneOf(duty.rule, 'law', 'A', 'D')) return false;
  const { interruption } = duty.entry;
  if (
    interruption &&
    duty.hasValidInterruption &&
    minute >= toMin(interruption.fromUtc) &&
    minute < toMin(interruption.toUtc)
  )
    return false;
  return duty.legs.some((leg) => minute >= leg.fromMin && minute < leg.toMin)
    ? isInHours(minute, context.base.tz, 18, 6)
    : isInHours(minute, getLocalAirport(duty, minute).tz, 22, 5);
}

export function countLengthMin(context: Context, duty: Duty): number {
  const minutes = listMinutes(duty.startMin, duty.endMin);
  const nightMin = minutes.filter((minute) => isNightMinute(context, duty, minute)).length;
  return minutes.length - nightMin + Math.ceil((nightMin * 8) / 7);
}

/** Returns the first of `minutes` at which the body clock shows a time from `firstMin` to `lastMin`. */
export function findBodyClockMinute(
  context: Context,
  duty: Duty,
  minutes: number[],
  firstMin: number,
  lastMin: number,
): number | undefined {
  return minutes.find((minute) => {
    const minuteOfDay = getMinuteOfDay(minute, getBodyTimeZone(context, duty, minute));
    return minuteOfDay >= firstMin && minuteOfDay <= lastMin;
  });
}

export function overlapsWocl(context: Context, duty: Duty): boolean {
  const minutes = listMinutes(duty.startMin, duty.endMin + 1);
  return findBodyClockMinute(context, duty, minutes, 2 * HOUR_MIN, 6 * HOUR_MIN) !== undefined;
}

export function findEarlyMorningMinute(context: Context, duty: Duty): number | undefined {
  const lastMin = isOneOf(context.regulation, 'D', 'E') ? 6 * HOUR_MIN : 6 * HOUR_MIN - 1;
  return findBodyClockMinute(context, duty, listMinutes(duty.startMin, duty.endMin), 0, lastMin);
}

export function listDutiesOfLast168Hours({ duties }: Context, duty: Duty): Duty[] {
  return duties.filter(
    ({ reportMin }) => reportMin < duty.reportMin && duty.reportMin - reportMin < 168 * HOUR_MIN,
  );
}

export function hasValidInterruption(context: Context, duty: Duty): boolean {
  const { interruption, crewType } = duty.entry;
  if (!interruption || crewType !== 'single' || duty.rule === 'A') return false;
  const minutes = listMinutes(toMin(interruption.fromUtc), toMin(interruption.toUtc));
  const airport = getLocalAirport(duty, toMin(interruption.fromUtc));
  const isAway = !isAtBase(context, airport);
  if (minutes.length < 181) return false;
  if (duty.rule === 'law') return minutes.length <= 599 && isAway;

  if (!duty.acclimatisation.isKnownAtStart) return false;
  const hasRecentInterruption = listDutiesOfLast168Hours(context, duty).some(
    (earlier) => earlier.hasValidInterruption,
  );
  if (context.isAirline && (!isAway || hasRecentInterruption)) return false;
  if (minutes.length >= 360) return minutes.length <= (duty.rule === 'E' ? 480 : 600);
  const timeZone = duty.rule === 'B' ? duty.acclimatisation.timeZone : airport.tz;
  return !minutes.some((minute) => isInHours(minute, timeZone, 0, 6));
}
