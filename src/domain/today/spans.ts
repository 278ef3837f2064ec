import { type EpochMin, type Span, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Activity, DutyEntry, Leg } from '@/models/roster';

export function getStartMin(span: Span): EpochMin {
  return toEpochMin(span.startUtc);
}

export function getEndMin(span: Span): EpochMin {
  return toEpochMin(span.endUtc);
}

export function isLeg(activity: Activity): activity is Leg {
  return activity.kind === 'leg';
}

/** Throws a RangeError when the activity at `legIndex` is not a leg. */
export function getLeg(duty: DutyEntry, legIndex: number): Leg {
  const activity = duty.activities[legIndex];
  if (activity && isLeg(activity)) return activity;
  throw new RangeError(`Activity ${legIndex} of duty "${duty.id}" is not a leg`);
}

/** Removes the activities that start at `endMin` or later, and ends the others by then. */
export function clipActivities(activities: readonly Activity[], endMin: EpochMin): Activity[] {
  return activities
    .filter((activity) => getStartMin(activity) < endMin)
    .map((activity) =>
      getEndMin(activity) > endMin ? { ...activity, endUtc: toUtcIso(endMin) } : activity,
    );
}
