import { MINUTES_PER_DAY } from '@/constants/time';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { ActivityDraft, EntryDraft } from './entryDraft';

/** Returns `draft` on another date. The times that the form does not show move with it. */
export function moveDraft(draft: EntryDraft, epochDay: number): EntryDraft {
  const shiftMin = (epochDay - draft.epochDay) * MINUTES_PER_DAY;
  const activities = draft.activities.map((activity) => shiftActivity(activity, shiftMin));
  return { ...draft, epochDay, activities };
}

function shiftActivity(activity: ActivityDraft, shiftMin: number): ActivityDraft {
  const shiftUtc = (utc: string): string => toUtcIso(toEpochMin(utc) + shiftMin);
  const shiftedActivity = { ...activity };
  const { log, source } = activity;
  if (log) {
    shiftedActivity.log = {
      ...log,
      takeoffUtc: log.takeoffUtc && shiftUtc(log.takeoffUtc),
      landingUtc: log.landingUtc && shiftUtc(log.landingUtc),
    };
  }
  if (source?.kind === 'leg' && source.planned) {
    const { startUtc, endUtc } = source.planned;
    shiftedActivity.source = {
      ...source,
      planned: { startUtc: shiftUtc(startUtc), endUtc: shiftUtc(endUtc) },
    };
  }
  return shiftedActivity;
}
