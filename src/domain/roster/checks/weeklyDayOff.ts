import { isEndAssumed } from '@/domain/roster/rosterItem';
import { toMinutes } from '@/domain/time/duration';
import { type CheckRule, compareToMax } from './check';

/** Lei 13.475, art. 50 §§1 to 3, and RBAC 117, E117.23(a)(5). */
export const SERIES_LENGTH = { maxMin: toMinutes(144), internationalExtraMin: toMinutes(36) };

export const checkWeeklyDayOff: CheckRule = (item) => {
  if (item.kind === 'free' || (item.kind === 'standby' && item.isCalled)) return null;
  const { series, ruleSet } = item;
  if (!item.isAirline && ruleSet.series.exemptsTimeAway && series.hasFreePeriodAway) return null;

  const { maxMin, internationalExtraMin } = SERIES_LENGTH;
  const figure = item.restEndMin - series.startMin;
  const mayBeExtended =
    series.hasInternationalLeg && figure > maxMin && figure <= maxMin + internationalExtraMin;
  return compareToMax({
    ruleCode: 'weeklyDayOff',
    citationId: ruleSet.series.citationId,
    unit: 'minutes',
    figure,
    limit: maxMin,
    isWarning: mayBeExtended || isEndAssumed(item),
    variant: mayBeExtended ? 'international' : undefined,
  });
};
