import type { DutyDeadline } from '@/domain/duty/dutyDeadline';
import type { CutoffCalculation } from '@/models/calculationRecord';

/** Returns null for a split duty whose limit leaves no time after the interruption. */
export function getDeadline({ kind, inputs, outputs }: CutoffCalculation): DutyDeadline | null {
  const { latestCutoffUtc, maxFlightMin } = outputs;
  if (!latestCutoffUtc) return null;
  const breakEndUtc = kind === 'split' ? inputs.breakEndUtc : undefined;
  return { reportUtc: inputs.reportUtc, breakEndUtc, latestCutoffUtc, maxFlightMin };
}
