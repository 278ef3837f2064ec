import { MAX_SPAN_MIN } from '@/constants/time';
import { checkRoster } from '@/domain/roster/checkRoster';
import type { DutyResult } from '@/domain/roster/results';
import { shiftUtc, toEpochMin } from '@/domain/time/instant';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

/** Returns the duties of `entries` that share a minute with `duty`. An open duty uses its whole limit. */
export function listOverlappedDuties(
  duty: DutyEntry,
  entries: readonly RosterEntry[],
  settings: AppSettings,
): RosterEntry[] {
  const fromUtc = shiftUtc(duty.reportUtc, -MAX_SPAN_MIN);
  const { duties } = checkRoster([...entries, duty], settings, { fromUtc });
  const ownResult = duties.find(({ entryId }) => entryId === duty.id);
  const overlappedIds = duties
    .filter((result) => ownResult && result !== ownResult && isOverlapping(result, ownResult))
    .map(({ entryId }) => entryId);
  return entries.filter(({ id }) => overlappedIds.includes(id));
}

function isOverlapping(a: DutyResult, b: DutyResult): boolean {
  return (
    toEpochMin(a.startUtc) < toEpochMin(b.endUtc) && toEpochMin(b.startUtc) < toEpochMin(a.endUtc)
  );
}
