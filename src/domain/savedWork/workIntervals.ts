import { MINUTES_PER_HOUR } from '@/constants/time';
import { getEntryEndMin, getEntryStartMin, isOpenDuty } from '@/domain/roster/entries';
import { clipIntervals, type Interval, sumIntervalMinutes } from '@/domain/time/interval';
import type { RosterEntry } from '@/models/roster';

/** How long a tracked duty without a cut-off takes in saved work. The next day's is not its own. */
const OPEN_DUTY_SPAN_MIN = 16 * MINUTES_PER_HOUR;

/** Merging reads no setting, so that a change of settings never regroups the roster. */
const NO_POST_FLIGHT = { postFlightDomesticMin: 0, postFlightIntlMin: 0 };

export function getEntryInterval(entry: RosterEntry): Interval {
  const fromMin = getEntryStartMin(entry);
  const assumedEndMin = isOpenDuty(entry) ? fromMin + OPEN_DUTY_SPAN_MIN : fromMin;
  return { fromMin, toMin: Math.max(assumedEndMin, getEntryEndMin(entry, NO_POST_FLIGHT)) };
}

export function countSharedMinutes(a: Interval, b: Interval): number {
  return sumIntervalMinutes(clipIntervals([a], b));
}

/** Whether two intervals describe the same work: they share over half of the shorter one. */
export function isSameWork(a: Interval, b: Interval): boolean {
  return countSharedMinutes(a, b) * 2 > Math.min(a.toMin - a.fromMin, b.toMin - b.fromMin);
}
