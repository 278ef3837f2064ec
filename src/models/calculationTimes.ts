import type { Calculation } from './calculationRecord';

/** Returns the instant that a calculation starts from: report, takeoff or departure. */
export function getStartUtc(calculation: Calculation): string {
  if (calculation.kind === 'flight') return calculation.inputs.startUtc;
  return calculation.kind === 'rest' ? calculation.inputs.takeoffUtc : calculation.inputs.reportUtc;
}

/** Returns the zone that a calculation's local times are shown in. */
export function getDisplayTimeZone({ inputs }: Calculation): string {
  return inputs.timeZone;
}

/** Returns the zone in which a duty ends and its rest is taken. */
export function getDutyEndTimeZone({ inputs }: Calculation): string {
  return ('cutoffTimeZone' in inputs && inputs.cutoffTimeZone) || inputs.timeZone;
}

/** Returns the final cut-off of a performed duty, or undefined for a look-up of its limit. */
export function getFinalCutoffUtc({ inputs }: Calculation): string | undefined {
  return 'lastCutoffUtc' in inputs ? inputs.lastCutoffUtc : undefined;
}
