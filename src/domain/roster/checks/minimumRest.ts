import { type DutyItem, getReportMin, isEndAssumed } from '@/domain/roster/rosterItem';
import { findBandRestMin, STATUTORY_REST_BANDS } from '@/domain/rules/restParts';
import type { EpochMin } from '@/domain/time/instant';
import { type CheckRule, compareToMin } from './check';
import { isReducedRest, SHORT_REDUCED_REST } from './reducedRest';

export const checkMinimumRest: CheckRule = (item, context) => {
  const { previous } = item;
  if (item.kind === 'free' || !previous || (previous.kind === 'standby' && previous.isCalled))
    return null;

  const isUncertain = previous.kind === 'duty' && canStillFitRest(previous, getReportMin(item));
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
    isWarning: isUncertain,
    variant: isEndAssumed(previous) ? 'assumedEnd' : undefined,
  });
  return outcome.severity === 'violation' && isReducedRest(item, context)
    ? { ...outcome, ruleCode: 'reducedRest', severity: 'warning' }
    : outcome;
};

/** Whether an open duty can still end early enough for the shortest rest before `reportMin`. */
function canStillFitRest(item: DutyItem, reportMin: EpochMin): boolean {
  const mayBeReduced = item.duty.ruleSet.allowsReducedRest && !item.endsAtBase;
  const shortestRestMin = mayBeReduced
    ? SHORT_REDUCED_REST.rest.lengthMin
    : findBandRestMin(STATUTORY_REST_BANDS, 0);
  return item.isEndAssumed && reportMin - item.enteredEndMin >= shortestRestMin;
}
