import type { Airport } from '@/models/airport';
import { countZones, getZoneShift, HOUR_MIN } from './clock';
import { type Context, type Duty, hasFreeTime, isAtBase } from './work';

/** RBAC 117, 117.5: [most zones, hours after going west, hours after going east]. */
const ADAPTATION_HOURS = [
  [3, 36, 45],
  [6, 48, 60],
  [9, 72, 90],
  [12, 96, 120],
] as const;

export function assignAcclimatisation(context: Context): void {
  let timeZone = context.base.tz;
  let isKnown = true;
  let greatestShift = 0;
  let acclimatisedReportMin = context.duties[0]?.reportMin ?? 0;
  let unknownDutyCount = 0;

  /** Returns whether the member is acclimatised at `airport`. */
  function updateState(airport: Airport, nowMin: number, startingDuty?: Duty): boolean {
    const shift = getZoneShift(timeZone, airport.tz);
    if (Math.abs(shift) > Math.abs(greatestShift)) greatestShift = shift;
    const isNear = isKnown && Math.abs(shift) < 3;
    if (isNear || (startingDuty && hasAdapted(context, startingDuty, greatestShift))) {
      [timeZone, isKnown, greatestShift] = [airport.tz, true, 0];
      return true;
    }
    if (nowMin - acclimatisedReportMin >= 36 * HOUR_MIN) isKnown = false;
    return false;
  }

  for (const duty of context.duties) {
    if (updateState(duty.firstAirport, duty.reportMin, duty))
      acclimatisedReportMin = duty.reportMin;
    const startState = { timeZone, isKnownAtStart: isKnown };
    unknownDutyCount = isKnown ? 0 : unknownDutyCount + 1;
    if (unknownDutyCount >= 3) context.violations.add(`${duty.id} unknownAcclimatisation`);
    updateState(duty.lastAirport, duty.endMin);
    duty.acclimatisation = { ...startState, isKnownAtEnd: isKnown };
  }
}

function hasAdapted(context: Context, duty: Duty, shift: number): boolean {
  const [, westHours, eastHours] =
    ADAPTATION_HOURS.find(([zoneCount]) => Math.abs(shift) <= zoneCount) ?? ADAPTATION_HOURS[3];
  let hourCount: number = shift > 0 ? eastHours : westHours;
  if (!isAtBase(context, duty.firstAirport)) {
    for (const { freeBefore } of context.works.slice(1, context.works.indexOf(duty)).reverse()) {
      const isNear = countZones(freeBefore.airport.tz, duty.firstAirport.tz) < 3;
      if (!isNear || !hasFreeTime(freeBefore, 0, 1)) break;
      hourCount -= 12;
    }
  }
  return hasFreeTime(duty.freeBefore, hourCount);
}
