import { getDelayMin } from '@/domain/duty/measureLimit';
import { listWorkSince, type WorkItem } from '@/domain/roster/rosterItem';
import { getMonthStartDay } from '@/domain/time/calendarDay';
import { findDayStartMin, toLocalTime } from '@/domain/time/zone';
import { type CheckRule, compareToMax } from './check';

/** Lei 13.475, art. 43 §7. */
export const AIRLINE_MAX_MONTHLY_STANDBY_COUNT = 8;

function countsAsStandby(item: WorkItem): boolean {
  if (item.kind === 'standby') return true;
  return getDelayMin(item.duty) > (item.duty.ruleSet.delay?.countsAsStandbyAboveMin ?? Infinity);
}

export const checkStandbyCount: CheckRule = (item, { settings: { baseTimeZone } }) => {
  if (item.kind === 'free' || !item.isAirline || !countsAsStandby(item)) return null;
  const monthStartDay = getMonthStartDay(toLocalTime(item.fromMin, baseTimeZone).epochDay);
  const monthStartMin = findDayStartMin(monthStartDay, baseTimeZone);
  const standbys = listWorkSince(item, monthStartMin - 1).filter(
    (work) => work.fromMin >= monthStartMin && countsAsStandby(work),
  );
  return compareToMax({
    ruleCode: 'standbyCount',
    citationId: 'art43',
    unit: 'count',
    figure: standbys.length,
    limit: AIRLINE_MAX_MONTHLY_STANDBY_COUNT,
  });
};
