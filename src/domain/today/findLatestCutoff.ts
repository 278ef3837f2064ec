import type { DutyResult, RosterCheck } from '@/domain/roster/results';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import { findLastSatisfying } from '@/domain/time/search';
import type { DutyEntry } from '@/models/roster';
import { type LimitChecker, setCutoff } from './limitChecker';

export interface LatestCutoff {
  /** Null when no cut-off is within the limits, or the regulation gives this duty none. */
  cutoffUtc: string | null;
  /** The same with the commander's extension. */
  extendedCutoffUtc: string | null;
  /** The limit that a minute after `cutoffUtc` breaks. */
  bindingLimit: RosterCheck | null;
}

/**
 * Returns the latest cut-off of a duty whose remaining legs are unknown. It is the daily limit's,
 * unless a cumulative or other roster limit is reached first.
 */
export function findLatestCutoff(
  duty: DutyEntry,
  { latestCutoffUtc, extension }: DutyResult,
  checkLimits: LimitChecker,
): LatestCutoff {
  if (!latestCutoffUtc) return { cutoffUtc: null, extendedCutoffUtc: null, bindingLimit: null };
  const knownInstants = [duty.reportUtc, duty.interruption?.toUtc, duty.activities.at(-1)?.endUtc];
  const lastKnownMin = Math.max(...knownInstants.map((utc) => (utc ? toEpochMin(utc) : 0)));

  function findBrokenLimit(cutoffMin: EpochMin, isExtended: boolean): RosterCheck | null {
    return checkLimits(setCutoff({ ...duty, isExtended }, cutoffMin)).brokenLimit;
  }

  function solveCutoffUtc(dailyLimitUtc: string, isExtended: boolean): string | null {
    const isAccepted = (cutoffMin: EpochMin): boolean => !findBrokenLimit(cutoffMin, isExtended);
    const dailyLimitMin = toEpochMin(dailyLimitUtc);
    const cutoffMin = isAccepted(dailyLimitMin)
      ? dailyLimitMin
      : findLastSatisfying(lastKnownMin, dailyLimitMin, isAccepted);
    return cutoffMin > lastKnownMin ? toUtcIso(cutoffMin) : null;
  }

  const cutoffUtc = solveCutoffUtc(latestCutoffUtc, false);
  return {
    cutoffUtc,
    extendedCutoffUtc: extension && solveCutoffUtc(extension.latestCutoffUtc, true),
    bindingLimit: findBrokenLimit((cutoffUtc ? toEpochMin(cutoffUtc) : lastKnownMin) + 1, false),
  };
}
