import type { DutyResult, RosterCheck } from '@/domain/roster/results';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { findLastAccepted } from '@/domain/time/search';
import type { DutyEntry } from '@/models/roster';
import { type LimitChecker, type LimitVerdict, setCutoff } from './limitChecker';

export interface LatestCutoff {
  /** Null when no cut-off is within the limits, or the regulation gives this duty none. */
  cutoffUtc: string | null;
  /** The limit that a later cut-off breaks. */
  bindingLimit: RosterCheck | null;
}

/**
 * Returns the latest cut-off of a duty whose remaining legs are unknown. It is the daily limit's,
 * unless a cumulative or other roster limit is reached first.
 */
export function findLatestCutoff(
  duty: DutyEntry,
  { latestCutoffUtc }: DutyResult,
  checkLimits: LimitChecker,
): LatestCutoff {
  if (!latestCutoffUtc) return { cutoffUtc: null, bindingLimit: null };
  const checkCutoff = (cutoffMin: number): LimitVerdict =>
    checkLimits(setCutoff({ ...duty, isExtended: false }, cutoffMin));
  const knownInstants = [duty.reportUtc, duty.interruption?.toUtc, duty.activities.at(-1)?.endUtc];
  const lastKnownMin = Math.max(...knownInstants.map((utc) => (utc ? toEpochMin(utc) : 0)));
  const cutoffMin = findLastAccepted(
    lastKnownMin,
    toEpochMin(latestCutoffUtc),
    (candidateMin) => checkCutoff(candidateMin).brokenLimit === null,
  );
  return {
    cutoffUtc: cutoffMin > lastKnownMin ? toUtcIso(cutoffMin) : null,
    bindingLimit: checkCutoff(cutoffMin + 1).brokenLimit,
  };
}
