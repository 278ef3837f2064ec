import { getCutoffMin, getEntryStartMin, isOpenDuty } from '@/domain/roster/entries';
import { toUtcIso } from '@/domain/time/instant';
import type { DutyEntry } from '@/models/roster';

/**
 * Returns `duty`, which was typed, tracked or imported, with what `savedDuty` adds to it. It
 * covers the time of both, so neither can shorten the other.
 */
export function applySavedDuty(duty: DutyEntry, savedDuty: DutyEntry): DutyEntry {
  const endsLater = (getCutoffMin(savedDuty) ?? -Infinity) > (getCutoffMin(duty) ?? -Infinity);
  const summary = savedDuty.summary && { ...duty.summary, ...savedDuty.summary };
  return {
    ...duty,
    reportUtc: toUtcIso(Math.min(getEntryStartMin(duty), getEntryStartMin(savedDuty))),
    ...((endsLater || isOpenDuty(duty)) && { summary }),
    ...(savedDuty.interruption && { interruption: savedDuty.interruption }),
  };
}
