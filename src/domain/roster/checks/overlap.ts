import { getReportMin } from '@/domain/roster/rosterItem';
import { type CheckRule, compareToMax } from './check';

export const checkOverlap: CheckRule = (item) => {
  const overlapMin = item.occupiedUntilMin - getReportMin(item);
  if (overlapMin <= 0) return null;
  return compareToMax({
    ruleCode: 'overlap',
    citationId: null,
    unit: 'minutes',
    figure: overlapMin,
    limit: 0,
    fixMin: item.occupiedUntilMin,
  });
};
