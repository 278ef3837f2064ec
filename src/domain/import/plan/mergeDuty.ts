import type { ImportSource } from '@/domain/import/parsedImport';
import { spansOverlap } from '@/domain/import/timeIndex';
import { listLegs } from '@/domain/roster/entries';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { shiftUtc, toEpochMin } from '@/domain/time/instant';
import type { Activity, DutyEntry, Leg } from '@/models/roster';

/** Returns `duty` with `activities`, less any of its times that they contradict. */
export function replaceActivities(duty: DutyEntry, activities: readonly Activity[]): DutyEntry {
  const sorted = [...activities].sort((a, b) => toEpochMin(a.startUtc) - toEpochMin(b.startUtc));
  const [first] = sorted;
  const last = sorted.at(-1);
  const result = { ...duty, activities: sorted };
  if (first && toEpochMin(first.startUtc) < toEpochMin(duty.reportUtc)) {
    const preFlightMin = first.kind === 'leg' ? PRE_FLIGHT_MIN : 0;
    result.reportUtc = shiftUtc(first.startUtc, -preFlightMin);
    result.originalReportUtc = undefined;
  }
  const hasNewEnd = last && last.endUtc !== duty.activities.at(-1)?.endUtc;
  if (hasNewEnd && duty.releaseUtc && toEpochMin(duty.releaseUtc) < toEpochMin(last.endUtc)) {
    result.releaseUtc = undefined;
  }
  // An interruption that no longer fits would still extend the limit.
  const { fromUtc = '', toUtc = '' } = duty.interruption ?? {};
  const isInterrupted = (activity: Activity): boolean =>
    spansOverlap(activity, { startUtc: fromUtc, endUtc: toUtc });
  if (
    duty.interruption &&
    (sorted.some(isInterrupted) || toEpochMin(fromUtc) < toEpochMin(result.reportUtc))
  ) {
    result.interruption = undefined;
    result.isInterruptionOpen = undefined;
  }
  return result;
}

function mergeReport(
  stored: DutyEntry,
  imported: DutyEntry,
  source: ImportSource,
): Partial<DutyEntry> {
  const hasBegun = listLegs(stored).some(({ progress }) => progress);
  const keepsStored =
    [stored.reportUtc, stored.originalReportUtc].includes(imported.reportUtc) ||
    stored.summary?.cutoffUtc !== undefined ||
    (hasBegun && source === 'publishedRoster');
  const { reportUtc, originalReportUtc } = keepsStored ? stored : imported;
  return { reportUtc, originalReportUtc };
}

/**
 * Returns `stored` as revised by `imported`, whose legs have been merged with their stored ones.
 * `extraLegs` hold the member's data and are not in the file.
 */
export function mergeDuty(
  stored: DutyEntry,
  imported: DutyEntry,
  extraLegs: readonly Leg[],
  source: ImportSource,
): DutyEntry {
  // The file is older than those legs, so the reserve from which they were called stays as stored.
  const activities =
    extraLegs.length === 0
      ? imported.activities
      : [
          ...stored.activities.filter(({ kind }) => kind !== 'leg'),
          ...extraLegs,
          ...listLegs(imported).filter(
            (leg) => !extraLegs.some((extra) => spansOverlap(leg, extra)),
          ),
        ];
  if (source === 'export') {
    const duty = { ...imported, id: stored.id };
    return extraLegs.length === 0 ? duty : replaceActivities(duty, activities);
  }

  const lastLeg = listLegs(imported).at(-1);
  const isReleaseStale =
    extraLegs.length > 0 ||
    (source === 'publishedRoster' && (lastLeg?.planned ?? lastLeg?.progress));
  const duty: DutyEntry = {
    ...stored,
    ...mergeReport(stored, imported, source),
    releaseUtc: isReleaseStale ? stored.releaseUtc : imported.releaseUtc,
    summary: stored.summary?.cutoffUtc ? stored.summary : undefined,
  };
  return replaceActivities(duty, activities);
}
