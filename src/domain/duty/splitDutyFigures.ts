import { getAppliedRules } from '@/domain/rules/appliedRules';
import { getRuleSet } from '@/domain/rules/ruleSets';
import type { CalculationOf } from '@/models/calculationRecord';

export interface SplitDutyFigures {
  /** Whether both figures are elapsed time, with the interruption's addition in the limit. */
  isElapsed: boolean;
  dutyMin: number;
  limitMin: number;
}

/** Returns a split duty's length and limit in the terms of its own regulation. */
export function getSplitDutyFigures(calculation: CalculationOf<'split'>): SplitDutyFigures {
  const { limitSteps, limitMin, totalDutyMin, excessMin } = calculation.outputs;
  const { regulation } = getAppliedRules(calculation);
  const lastStep = limitSteps?.at(-1);
  if (!lastStep || !regulation || getRuleSet(regulation).night) {
    return { isElapsed: false, dutyMin: totalDutyMin, limitMin };
  }
  return {
    isElapsed: true,
    dutyMin: lastStep.maxDutyMin + excessMin,
    limitMin: lastStep.maxDutyMin,
  };
}
