import type { Calculation } from './calculationRecord';

/** Returns the instant that a calculation starts from: report, takeoff or departure. */
export function getStartUtc(calculation: Calculation): string {
  if (calculation.kind === 'flight') return calculation.inputs.startUtc;
  return calculation.kind === 'rest' ? calculation.inputs.takeoffUtc : calculation.inputs.reportUtc;
}

/** Returns the zone that a calculation's local times are shown in. */
export function getDisplayTimeZone({ kind, inputs }: Calculation): string {
  return (kind === 'rbac117' && inputs.entryTimeZone) || inputs.timeZone;
}

/** Returns the zone of the place where a duty ends and its rest is taken. */
export function getDutyEndTimeZone(calculation: Calculation): string {
  return (
    (calculation.kind === 'duty' && calculation.inputs.cutoffTimeZone) ||
    getDisplayTimeZone(calculation)
  );
}
