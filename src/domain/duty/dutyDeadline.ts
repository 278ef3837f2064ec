import { createFailure, createSuccess, type Result } from '@/domain/result';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';

/** The bounds of a limited duty, for its countdown and latest departure. */
export interface DutyDeadline {
  reportUtc: string;
  /** The end of the interruption, on a split duty. */
  breakEndUtc?: string;
  latestCutoffUtc: string;
  maxFlightMin: number | null;
}

export interface DutyProgress {
  phase: 'notStarted' | 'running' | 'nearLimit' | 'expired';
  /** Minutes to the report when not started, past the cut-off when expired, else to the cut-off. */
  countdownMin: number;
}

export type LatestDepartureErrorCode = 'legExceedsFlightLimit' | 'legDoesNotFit';

/** A countdown warns when fewer minutes than this remain. */
export const NEAR_LIMIT_MIN = 60;

export function getDutyProgress(deadline: DutyDeadline, nowMin: EpochMin): DutyProgress {
  const untilReportMin = toEpochMin(deadline.reportUtc) - nowMin;
  const remainingMin = toEpochMin(deadline.latestCutoffUtc) - nowMin;
  if (untilReportMin > 0) return { phase: 'notStarted', countdownMin: untilReportMin };
  if (remainingMin < 0) return { phase: 'expired', countdownMin: -remainingMin };
  return {
    phase: remainingMin < NEAR_LIMIT_MIN ? 'nearLimit' : 'running',
    countdownMin: remainingMin,
  };
}

/** Returns the last minute at which a leg of `blockMin` can leave and still end by the cut-off. */
export function calculateLatestDeparture(
  deadline: DutyDeadline,
  blockMin: number,
): Result<EpochMin, LatestDepartureErrorCode> {
  if (blockMin > (deadline.maxFlightMin ?? Infinity)) return createFailure('legExceedsFlightLimit');
  const departureMin = toEpochMin(deadline.latestCutoffUtc) - blockMin;
  // Pre-flight time follows the report, and follows an interruption too.
  const earliestDepartureMin =
    toEpochMin(deadline.breakEndUtc ?? deadline.reportUtc) + PRE_FLIGHT_MIN;
  return departureMin < earliestDepartureMin
    ? createFailure('legDoesNotFit')
    : createSuccess(departureMin);
}
