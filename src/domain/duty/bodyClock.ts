import { WOCL_WINDOW } from '@/domain/rules/figures';
import { type DailyWindow, resolveZonedWindow, type ZoneSpan } from '@/domain/time/dailyWindow';
import type { Interval } from '@/domain/time/interval';
import { type Duty, type DutyContext, listLocalSpans } from './duty';

export function listBodyClockSpans(duty: Duty, { bodyClock }: DutyContext): ZoneSpan[] {
  const { fromMin, toMin } = duty;
  return [
    ...bodyClock.timeZones.map((timeZone) => ({ fromMin, toMin, timeZone })),
    ...(bodyClock.followsLocalClock ? listLocalSpans(duty) : []),
  ];
}

/** Returns the parts of the duty during which the body clock is inside `dailyWindow`. */
export function findBodyClockIntervals(
  dailyWindow: DailyWindow,
  duty: Duty,
  context: DutyContext,
): Interval[] {
  return resolveZonedWindow(dailyWindow, listBodyClockSpans(duty, context));
}

/** A duty that ends at 02:00 is in the WOCL (E117.7(c)(2)), so its last instant counts. */
export function overlapsWocl(duty: Duty, context: DutyContext): boolean {
  const withLastInstant = { ...duty, toMin: duty.toMin + 1 };
  return findBodyClockIntervals(WOCL_WINDOW, withLastInstant, context).length > 0;
}
