import type { RosterResult } from '@/domain/roster/results';
import type { ReferenceResult } from './reference/checkReferenceRoster';

/** Reduces a result of `checkRoster` to the fields that the reference computes. */
export function summarizeRosterResult({
  duties,
  findings,
}: RosterResult): Pick<ReferenceResult, 'duties' | 'violations'> {
  const violations = findings
    .filter(({ severity }) => severity === 'violation')
    .map(({ entryId, ruleCode }) => `${entryId} ${ruleCode}`);
  return {
    duties: duties.map((duty) => ({
      entryId: duty.entryId,
      flightMin: duty.flightMin,
      latestCutoffUtc: duty.lastLegFits ? duty.latestCutoffUtc : null,
      earliestNextReportUtc: duty.earliestNextReportUtc,
    })),
    violations: [...new Set(violations)].sort(),
  };
}
