import { readBodyClock } from '@/domain/roster/earlyMornings';
import { EARLY_MORNING_LIMITS } from '@/domain/rules/figures';
import { createDailyWindow } from '@/domain/time/dailyWindow';
import { type CheckRule, compareToMin } from './check';

/** RBAC 117, B117.29(c) and C117.29(c): 06:00 to 08:00, both included. */
export const BARRED_START_WINDOW = createDailyWindow('06:00', '08:01');

export const checkReportAfterEarlyMornings: CheckRule = (item) => {
  if (item.kind !== 'duty' || item.duty.operatedLegCount === 0) return null;
  const { duty, context } = item;
  const { epochDay, minuteOfDay, timeZone } = readBodyClock(duty.fromMin, duty, context);
  let earlier = item.previousDuty?.lastEarlyMorning;
  while (earlier && earlier.epochDay >= epochDay) earlier = earlier.previous;
  const followsRun =
    earlier?.epochDay === epochDay - 1 &&
    earlier.runLength >= EARLY_MORNING_LIMITS.maxConsecutiveCount;
  if (!followsRun || minuteOfDay < BARRED_START_WINDOW.startMin) return null;
  return compareToMin({
    ruleCode: 'reportAfterEarlyMornings',
    citationId: item.ruleSet.earlyMornings.citationId,
    unit: 'clockTime',
    figure: minuteOfDay,
    limit: BARRED_START_WINDOW.endMin,
    fixMin: duty.fromMin - minuteOfDay + BARRED_START_WINDOW.endMin,
    timeZone,
  });
};
