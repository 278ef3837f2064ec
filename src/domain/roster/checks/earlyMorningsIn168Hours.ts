import { listCountedEarlyMornings } from '@/domain/roster/earlyMornings';
import { EARLY_MORNING_LIMITS } from '@/domain/rules/figures';
import { type CheckRule, compareToMax } from './check';

export const checkEarlyMorningsIn168Hours: CheckRule = (item) => {
  if (item.kind !== 'duty' || !item.earlyMorning) return null;
  return compareToMax({
    ruleCode: 'earlyMorningsIn168Hours',
    citationId: item.ruleSet.earlyMornings.citationId,
    unit: 'count',
    figure: listCountedEarlyMornings(item).length,
    limit: EARLY_MORNING_LIMITS.maxCountIn168Hours,
    isWarning: item.earlyMorning.firstMin >= item.enteredEndMin,
  });
};
