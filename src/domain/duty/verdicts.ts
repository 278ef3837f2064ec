import { toEpochMin } from '@/domain/time/instant';
import type { CalculationOf } from '@/models/calculationRecord';

export interface SplitDutyVerdict {
  /** `beyondLaw`: within the operator's limit, and past the law's cut-off. */
  status: 'exceeded' | 'beyondLaw' | 'atLimit' | 'within';
  /** When exceeded, the counted excess. Otherwise the clock time left to the cut-off. */
  durationMin: number;
}

export type CrewRestWarning = 'belowMinimum' | 'belowLandingMinimum' | 'flightAboveLimit';

/** Returns null without a final cut-off. */
export function getSplitDutyVerdict({
  inputs,
  outputs,
}: Pick<CalculationOf<'split'>, 'inputs' | 'outputs'>): SplitDutyVerdict | null {
  const { excessMin, latestCutoffUtc, statutoryCutoffUtc } = outputs;
  if (!inputs.lastCutoffUtc) return null;
  if (excessMin > 0 || !latestCutoffUtc) return { status: 'exceeded', durationMin: excessMin };

  const cutoffMin = toEpochMin(inputs.lastCutoffUtc);
  const durationMin = toEpochMin(latestCutoffUtc) - cutoffMin;
  if (statutoryCutoffUtc && cutoffMin > toEpochMin(statutoryCutoffUtc))
    return { status: 'beyondLaw', durationMin };
  return { status: durationMin === 0 ? 'atLimit' : 'within', durationMin };
}

export function listCrewRestWarnings({
  inputs,
  outputs,
}: Pick<CalculationOf<'rest'>, 'inputs' | 'outputs'>): CrewRestWarning[] {
  const { slotMin, minimumSlotMin, minimumLandingPilotSlotMin, maxFlightMin = Infinity } = outputs;
  const warnings: CrewRestWarning[] = inputs.flightMin > maxFlightMin ? ['flightAboveLimit'] : [];
  if (slotMin < minimumSlotMin) warnings.push('belowMinimum');
  else if (slotMin < minimumLandingPilotSlotMin) warnings.push('belowLandingMinimum');
  return warnings;
}
