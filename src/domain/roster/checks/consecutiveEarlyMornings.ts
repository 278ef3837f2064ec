import { EARLY_MORNING_LIMITS } from '@/domain/rules/figures';
import { type CheckRule, compareToMax } from './check';

export const checkConsecutiveEarlyMornings: CheckRule = (item) => {
  if (item.kind !== 'duty' || !item.earlyMorning) return null;
  const { activities, operatedLegCount } = item.duty;
  // Lei 13.475, art. 42 §1.
  const isPositioningToBase =
    item.endsAtBase && operatedLegCount === 0 && activities.every(({ kind }) => kind === 'leg');
  return compareToMax({
    ruleCode: 'consecutiveEarlyMornings',
    citationId: item.ruleSet.earlyMornings.citationId,
    unit: 'count',
    figure: item.earlyMorning.runLength,
    limit: EARLY_MORNING_LIMITS.maxConsecutiveCount + (isPositioningToBase ? 1 : 0),
    isWarning: item.earlyMorning.firstMin >= item.enteredEndMin,
  });
};
