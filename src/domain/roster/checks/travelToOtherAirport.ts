import { isPlaceholderAirport } from '@/domain/roster/airports';
import { type CheckRule, compareToMax } from './check';

/** Lei 13.475, art. 25 §1: the travel to the other airport is duty. */
export const checkTravelToOtherAirport: CheckRule = (item) => {
  if (item.kind !== 'duty' || item.startsAtBase || !item.freePeriodBefore.isAtBase) return null;
  if (isPlaceholderAirport(item.duty.startAirport)) return null;
  return compareToMax({
    ruleCode: 'travelToOtherAirport',
    citationId: 'art25',
    unit: 'count',
    figure: 1,
    limit: 0,
    isWarning: true,
  });
};
