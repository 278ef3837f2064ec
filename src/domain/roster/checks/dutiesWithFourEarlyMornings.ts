import { getReportMin, listWorkSince, type WorkItem } from '@/domain/roster/rosterItem';
import { EARLY_MORNING_LIMITS, ROLLING_WEEK_MIN } from '@/domain/rules/figures';
import { type CheckRule, compareToMax } from './check';

/** RBAC 117, section 117.29(a)(1) of Appendices B to E. */
export const MAX_OTHER_WORK_COUNT_WITH_FOUR_EARLY_MORNINGS = 1;

function isEarlyMorning(item: WorkItem): boolean {
  return item.kind === 'duty' && item.earlyMorning !== null;
}

/** A flying duty, a reserve or an uncalled standby that is no madrugada. */
function isOtherWork(item: WorkItem): boolean {
  if (item.kind === 'standby') return !item.isCalled;
  const { operatedLegCount, activities } = item.duty;
  return (
    !item.earlyMorning &&
    (operatedLegCount > 0 || activities.some(({ kind }) => kind === 'reserve'))
  );
}

/** A warning, because the operator decides where its periods of 168 h start. */
export const checkDutiesWithFourEarlyMornings: CheckRule = (item) => {
  if (item.kind === 'free' || !(isEarlyMorning(item) || isOtherWork(item))) return null;
  const period = listWorkSince(
    item,
    Math.max(getReportMin(item) - ROLLING_WEEK_MIN, item.countStartMin - 1),
  );
  if (period.filter(isEarlyMorning).length < EARLY_MORNING_LIMITS.maxCountIn168Hours) return null;
  return compareToMax({
    ruleCode: 'dutiesWithFourEarlyMornings',
    citationId: item.ruleSet.earlyMornings.citationId,
    unit: 'count',
    figure: period.filter(isOtherWork).length,
    limit: MAX_OTHER_WORK_COUNT_WITH_FOUR_EARLY_MORNINGS,
    isWarning: true,
  });
};
