import { isEndAssumed, type WorkItem } from '@/domain/roster/rosterItem';
import type { CumulativeLimit } from '@/domain/rules/cumulativeLimits';
import { STATUTORY_WEEKLY_WORK_HOURS } from '@/domain/rules/figures';
import { getCoveredDays, getWeekStartDay, listDays } from '@/domain/time/calendarRange';
import { toMinutes } from '@/domain/time/duration';
import { getLengthMin, type Interval } from '@/domain/time/interval';
import {
  type CheckContext,
  type CheckOutcome,
  type CheckRule,
  compareToMax,
  selectWorst,
} from './check';

export const checkCumulativeFlightTime: CheckRule = (item, context) => {
  if (item.kind !== 'duty') return null;
  const legs = item.duty.activities.filter(({ isOperated }) => isOperated);
  return checkPeriods('flight', listCoveredDays(legs, context), item, context);
};

export const checkCumulativeWork: CheckRule = (item, context) => {
  if (item.kind === 'free') return null;
  const days = listCoveredDays([item], context);
  const outcome = checkPeriods('work', days, item, context);
  if (!outcome || outcome.severity) return outcome;

  // Lei 13.475, art. 41 §1: an appendix's longer week needs a collective agreement.
  const needsAgreement = days.some(
    (toDay) =>
      context.ledger.countMinutes('work', { fromDay: getWeekStartDay(toDay), toDay }, item.toMin) >
      toMinutes(STATUTORY_WEEKLY_WORK_HOURS),
  );
  return needsAgreement ? { ...outcome, variant: 'weekNeedsAgreement' } : outcome;
};

function getVariant(limit: CumulativeLimit, isUncertain: boolean): string | undefined {
  if (isUncertain) return 'priorHours';
  return limit.severity === 'warning' ? 'otherWeek' : undefined;
}

function listCoveredDays(intervals: readonly Interval[], { settings }: CheckContext): number[] {
  const days = intervals
    .filter((interval) => getLengthMin(interval) > 0)
    .flatMap((interval) => listDays(getCoveredDays(interval, settings.baseTimeZone)));
  return [...new Set(days)];
}

/** Compares the periods that end on `days`, counted up to the end of `item`. */
function checkPeriods(
  measure: CumulativeLimit['measure'],
  days: number[],
  item: WorkItem,
  { ledger }: CheckContext,
): CheckOutcome | null {
  const limits = item.ruleSet.cumulativeLimits.filter((limit) => limit.measure === measure);
  const outcomes = limits.flatMap((limit) =>
    days.map((toDay) => {
      const { totalMin, uncertainMin, limitMin } = ledger.measureLimit(limit, toDay, item.toMin);
      const isUncertain = totalMin > limitMin && totalMin - uncertainMin <= limitMin;
      return compareToMax({
        ruleCode: measure === 'flight' ? 'cumulativeFlightTime' : 'cumulativeWork',
        citationId: limit.citationId,
        unit: 'minutes',
        figure: totalMin,
        limit: limitMin,
        period: limit.period,
        isWarning:
          limit.severity === 'warning' || isUncertain || (measure === 'work' && isEndAssumed(item)),
        variant: totalMin > limitMin ? getVariant(limit, isUncertain) : undefined,
      });
    }),
  );
  return selectWorst(outcomes);
}
