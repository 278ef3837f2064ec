import { getReportMin, isEndAssumed } from '@/domain/roster/rosterItem';
import { type CheckRule, compareToMin } from './check';
import { isReducedRest } from './reducedRest';

export const checkMinimumRest: CheckRule = (item, context) => {
  const { previous } = item;
  if (item.kind === 'free' || !previous || (previous.kind === 'standby' && previous.isCalled))
    return null;

  const outcome = compareToMin({
    ruleCode: 'minimumRest',
    citationId:
      previous.kind === 'duty'
        ? previous.duty.ruleSet.restCitationId
        : previous.ruleSet.standby.citationId,
    unit: 'minutes',
    figure: Math.max(0, getReportMin(item) - previous.toMin),
    limit: previous.restEndMin - previous.toMin,
    fixMin: previous.restEndMin,
    isWarning: isEndAssumed(previous),
    variant: isEndAssumed(previous) ? 'assumedEnd' : undefined,
  });
  return outcome.severity === 'violation' && isReducedRest(item, context)
    ? { ...outcome, ruleCode: 'reducedRest', severity: 'warning' }
    : outcome;
};
