import { containsWholeNight, type FreePeriod } from '@/domain/duty/freePeriod';
import type { EarlyMorning } from '@/domain/roster/earlyMornings';
import type { WorkItem } from '@/domain/roster/rosterItem';
import { type CheckOutcome, type CheckRule, compareToMin, selectWorst } from './check';

/** RBAC 117, D117.29(c) and E117.29(c). */
export const checkNightOffAroundEarlyMornings: CheckRule = (item) => {
  if (item.kind === 'free') return null;
  const compareNight = (freePeriod: FreePeriod, variant: string): CheckOutcome =>
    compareToMin({
      ruleCode: 'nightOffAroundEarlyMornings',
      citationId: item.ruleSet.earlyMornings.citationId,
      unit: 'count',
      figure: Number(containsWholeNight(freePeriod)),
      limit: 1,
      variant,
    });

  const outcomes: CheckOutcome[] = [];
  const firstOfRun = getSecondOfRun(item)?.previous;
  if (firstOfRun) outcomes.push(compareNight(firstOfRun.freePeriodBefore, 'before'));
  if (getSecondOfRun(item.previous)) outcomes.push(compareNight(item.freePeriodBefore, 'after'));
  return selectWorst(outcomes);
};

function getSecondOfRun(item: WorkItem | null): EarlyMorning | null {
  return item?.kind === 'duty' && item.earlyMorning?.runLength === 2 ? item.earlyMorning : null;
}
