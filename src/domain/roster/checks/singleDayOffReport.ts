import { DAY_OFF_MIN } from '@/domain/rules/figures';
import { toMinutes } from '@/domain/time/duration';
import { getLengthMin, type Interval } from '@/domain/time/interval';
import { toLocalTime } from '@/domain/time/zone';
import { type CheckRule, compareToMin } from './check';

/** RBAC 117, section 117.23 of Appendices B to E. */
export const EARLIEST_REPORT_AFTER_SINGLE_DAY_OFF_MIN = toMinutes(10);

export function isSingleDayOff(dayOffBlock: Interval): boolean {
  return getLengthMin(dayOffBlock) < 2 * DAY_OFF_MIN;
}

export const checkSingleDayOffReport: CheckRule = (item, { settings: { baseTimeZone } }) => {
  if (item.kind !== 'duty' || !item.dayOffBlock || !isSingleDayOff(item.dayOffBlock)) return null;
  const { reportMin, hasLegs, activities } = item.duty;
  const isFlyingOrReserve = hasLegs || activities.some(({ kind }) => kind === 'reserve');
  if (!isFlyingOrReserve || reportMin - item.dayOffBlock.toMin >= DAY_OFF_MIN) return null;

  const { minuteOfDay } = toLocalTime(reportMin, baseTimeZone);
  return compareToMin({
    ruleCode: 'singleDayOffReport',
    citationId: item.ruleSet.restCitationId,
    unit: 'clockTime',
    figure: minuteOfDay,
    limit: EARLIEST_REPORT_AFTER_SINGLE_DAY_OFF_MIN,
    fixMin: reportMin - minuteOfDay + EARLIEST_REPORT_AFTER_SINGLE_DAY_OFF_MIN,
    timeZone: baseTimeZone,
  });
};
