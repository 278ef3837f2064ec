import { SAME_DUTY_GAP_MIN } from '@/domain/import/assembleEntries';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import { createTimeIndex, getOverlapMin, spansOverlap } from '@/domain/import/timeIndex';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { toEpochMin } from '@/domain/time/instant';
import { toSpanInterval } from '@/domain/time/interval';
import type { Activity, DutyEntry } from '@/models/roster';
import {
  compareEntries,
  type EntryChange,
  getEntryInterval,
  type PlanContext,
} from './entryChange';
import { replaceActivities } from './mergeDuty';
import { mergeLeg } from './mergeLeg';

/** Whether the duty's report is only the one that an import assumes before a first leg. */
function hasAssumedReport({ reportUtc, releaseUtc, activities: [first] }: DutyEntry): boolean {
  const isAssumed = first && toEpochMin(first.startUtc) - toEpochMin(reportUtc) === PRE_FLIGHT_MIN;
  return Boolean(isAssumed) && releaseUtc === undefined;
}

/** Whether `later` may continue `earlier`: neither has an end or a report between them. */
function isContinuation(earlier: DutyEntry, later: DutyEntry): boolean {
  const last = earlier.activities.at(-1);
  const [first] = later.activities;
  if (!last || !first || earlier.releaseUtc || earlier.summary || !hasAssumedReport(later))
    return false;
  const gapMin = toEpochMin(first.startUtc) - toEpochMin(last.endUtc);
  return gapMin >= 0 && gapMin < SAME_DUTY_GAP_MIN;
}

/** Adds a logbook's legs to the stored duties that they belong to. It removes nothing. */
export function* planLogbookDuties(
  importedDuties: readonly DutyEntry[],
  storedDuties: readonly DutyEntry[],
  { source, settings, legMatches }: PlanContext,
): IncrementalTask<EntryChange[]> {
  const index = createTimeIndex<DutyEntry>();
  for (const duty of storedDuties) {
    index.add(duty, getEntryInterval(duty, settings));
    yield;
  }
  const activitiesByDuty = new Map<DutyEntry, Activity[]>();
  const getActivities = (duty: DutyEntry): Activity[] =>
    activitiesByDuty.get(duty) ?? duty.activities;

  function findRelatedDuties(imported: DutyEntry): DutyEntry[] {
    const interval = getEntryInterval(imported, settings);
    return index
      .findNear(interval)
      .filter(
        (stored) =>
          getOverlapMin(interval, getEntryInterval(stored, settings)) > 0 ||
          imported.activities.some(
            (leg) => leg.kind === 'leg' && legMatches.get(leg)?.duty === stored,
          ) ||
          isContinuation(stored, imported) ||
          isContinuation(imported, stored),
      );
  }

  function addActivity(activity: Activity, relatedDuties: readonly DutyEntry[]): void {
    const match = activity.kind === 'leg' && legMatches.get(activity);
    if (match) {
      const mergedLeg = mergeLeg(match.leg, activity, source);
      activitiesByDuty.set(
        match.duty,
        getActivities(match.duty).map((stored) => (stored === match.leg ? mergedLeg : stored)),
      );
      return;
    }
    const getOverlap = (duty: DutyEntry): number =>
      getOverlapMin(toSpanInterval(activity), getEntryInterval(duty, settings));
    const duty = relatedDuties.reduce((a, b) => (getOverlap(b) > getOverlap(a) ? b : a));
    const isStored =
      activity.kind !== 'leg' &&
      getActivities(duty).some(
        (stored) => stored.kind === activity.kind && spansOverlap(stored, activity),
      );
    activitiesByDuty.set(duty, isStored ? getActivities(duty) : [...getActivities(duty), activity]);
  }

  const changes: EntryChange[] = [];
  for (const imported of importedDuties) {
    const relatedDuties = findRelatedDuties(imported);
    if (relatedDuties.length === 0) changes.push({ status: 'new', entry: imported });
    else for (const activity of imported.activities) addActivity(activity, relatedDuties);
    yield;
  }
  for (const [duty, activities] of activitiesByDuty) {
    changes.push(compareEntries(duty, replaceActivities(duty, activities)));
    yield;
  }
  return changes;
}
