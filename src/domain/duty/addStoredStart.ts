import { shiftUtc, toEpochMin } from '@/domain/time/instant';
import type { DutyInput } from '@/models/dutyInput';
import type { DutyEntry, RosterEntry } from '@/models/roster';

/**
 * Returns `input` with the reserve, delay or standby of the stored duty that it stands for: the one
 * with the same report, or the one on reserve at that time. What the user typed takes precedence.
 */
export function addStoredStart(input: DutyInput, entries: readonly RosterEntry[]): DutyInput {
  const reportMin = toEpochMin(input.reportUtc);
  const storedDuty = entries
    .filter((entry) => entry.kind === 'duty')
    .find((duty) => toEpochMin(duty.reportUtc) === reportMin || isOnReserve(duty, reportMin));
  if (!storedDuty) return input;

  const { reportUtc, originalReportUtc, summary } = storedDuty;
  const standbyEndUtc = originalReportUtc ?? reportUtc;
  const standby = summary?.standbyMin
    ? { fromUtc: shiftUtc(standbyEndUtc, -summary.standbyMin), toUtc: standbyEndUtc }
    : undefined;
  const reserveStartUtc = toEpochMin(reportUtc) < reportMin ? reportUtc : undefined;
  return {
    ...input,
    reserveStartUtc: input.reserveStartUtc ?? reserveStartUtc,
    originalReportUtc: input.originalReportUtc ?? originalReportUtc,
    standby: input.standby ?? standby,
  };
}

function isOnReserve({ activities }: DutyEntry, epochMin: number): boolean {
  return activities.some(
    ({ kind, startUtc, endUtc }) =>
      kind === 'reserve' && toEpochMin(startUtc) <= epochMin && epochMin <= toEpochMin(endUtc),
  );
}
