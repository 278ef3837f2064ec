import { getCoveredDays } from '@/domain/time/calendarRange';
import { type CheckRule, compareToMax } from './check';

/** Lei 13.475, art. 41 §2. */
export const MAX_TRIP_DAY_COUNT = 21;

export const checkDaysAwayFromBase: CheckRule = (item, { settings }) => {
  if (item.kind !== 'duty' || item.isAirline || item.startsAtBase) return null;
  const { fromDay, toDay } = getCoveredDays(
    { fromMin: item.trip.startMin, toMin: item.toMin },
    settings.baseTimeZone,
  );
  return compareToMax({
    ruleCode: 'daysAwayFromBase',
    citationId: 'art41',
    unit: 'count',
    figure: toDay - fromDay + 1,
    limit: MAX_TRIP_DAY_COUNT,
    // Where only the zone is known, a return to the base may be missing from the roster.
    isWarning: item.entry.summary !== undefined,
  });
};
