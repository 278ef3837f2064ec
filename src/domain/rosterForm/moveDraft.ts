import { MINUTES_PER_DAY } from '@/constants/time';
import { shiftUtc } from '@/domain/time/instant';
import type { ActivityDraft, EntryDraft } from './entryDraft';

/** Returns `draft` on another date. The times that the form does not show move with it. */
export function moveDraft(draft: EntryDraft, epochDay: number): EntryDraft {
  const shiftMin = (epochDay - draft.epochDay) * MINUTES_PER_DAY;
  const activities = draft.activities.map((activity) => shiftActivity(activity, shiftMin));
  return { ...draft, epochDay, activities };
}

function shiftActivity(activity: ActivityDraft, shiftMin: number): ActivityDraft {
  const shiftedActivity = { ...activity };
  const { log, source } = activity;
  if (log) {
    shiftedActivity.log = {
      ...log,
      takeoffUtc: log.takeoffUtc && shiftUtc(log.takeoffUtc, shiftMin),
      landingUtc: log.landingUtc && shiftUtc(log.landingUtc, shiftMin),
    };
  }
  if (source?.kind === 'leg' && source.planned) {
    const { startUtc, endUtc } = source.planned;
    shiftedActivity.source = {
      ...source,
      planned: { startUtc: shiftUtc(startUtc, shiftMin), endUtc: shiftUtc(endUtc, shiftMin) },
    };
  }
  return shiftedActivity;
}
