import { readBodyClock } from '@/domain/roster/earlyMornings';
import { EARLY_START_WINDOW } from '@/domain/rules/figures';
import { wrapToDay } from '@/domain/time/dailyWindow';
import { type CheckRule, compareToMax } from './check';

/** RBAC 117, D117.29(d) and E117.29(d). */
export const MAX_CONSECUTIVE_EARLY_START_COUNT = 3;

export const checkConsecutiveEarlyStarts: CheckRule = (item) => {
  if (item.kind !== 'duty' || item.earlyStartCount === 0) return null;
  const { duty, context } = item;
  const { minuteOfDay, timeZone } = readBodyClock(duty.fromMin, duty, context);
  return compareToMax({
    ruleCode: 'consecutiveEarlyStarts',
    citationId: item.ruleSet.earlyMornings.citationId,
    unit: 'count',
    figure: item.earlyStartCount,
    limit: MAX_CONSECUTIVE_EARLY_START_COUNT,
    fixMin: duty.fromMin + wrapToDay(EARLY_START_WINDOW.endMin - minuteOfDay),
    timeZone,
  });
};
