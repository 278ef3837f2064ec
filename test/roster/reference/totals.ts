import { getDay, getMonth, HOUR_MIN, listMinutes } from './clock';
import { isNightMinute } from './dutyLength';
import { type Context, isOneOf, type Work } from './work';

/** A minute is 21 units, so that its thirds and sevenths are whole. */
const UNITS_PER_MINUTE = 21;

type UnitsByDay = Map<number, number>;
type PeriodLimit = [isInPeriod: (otherDay: number, day: number) => boolean, maxHours: number];

const isSameMonth: PeriodLimit[0] = (otherDay, day) => getMonth(otherDay) === getMonth(day);
const isSameYear: PeriodLimit[0] = (otherDay, day) =>
  getMonth(otherDay).slice(0, 4) === getMonth(day).slice(0, 4);
/** Epoch day 4 was a Monday. */
const isSameWeek: PeriodLimit[0] = (otherDay, day) =>
  Math.floor((otherDay - 4) / 7) === Math.floor((day - 4) / 7);

function createDayWindow(dayCount: number): PeriodLimit[0] {
  return (otherDay, day) => day - otherDay < dayCount;
}

function listFlightUnits(work: Work): [minute: number, units: number][] {
  const legs = work.kind === 'duty' ? work.legs.filter((leg) => !leg.isPositioning) : [];
  return legs
    .flatMap((leg) => listMinutes(leg.fromMin, leg.toMin))
    .map((minute) => [minute, UNITS_PER_MINUTE]);
}

function listWorkUnits(context: Context, work: Work): [minute: number, units: number][] {
  return listMinutes(work.freeBefore.toMin, work.endMin).map((minute) => {
    if (work.kind === 'standby' || minute < work.startMin) return [minute, UNITS_PER_MINUTE / 3];
    return [minute, (UNITS_PER_MINUTE * (isNightMinute(context, work, minute) ? 8 : 7)) / 7];
  });
}

export function sumMinutes(unitsByDay: UnitsByDay, includesDay: (day: number) => boolean): number {
  let unitCount = 0;
  for (const [day, units] of unitsByDay) if (includesDay(day)) unitCount += units;
  return Math.ceil(unitCount / UNITS_PER_MINUTE);
}

/** Checks a jet's cumulative limits, and returns the flight and work of each day at the base. */
export function checkTotals(context: Context): { flight: UnitsByDay; work: UnitsByDay } {
  const isStatutory = isOneOf(context.regulation, 'law', 'A', 'D');
  const flightLimits: PeriodLimit[] = isStatutory
    ? [
        [isSameMonth, 80],
        [isSameYear, 800],
      ]
    : [
        [createDayWindow(28), 90],
        [createDayWindow(365), 900],
      ];
  const workLimits: PeriodLimit[] = isStatutory
    ? [
        [isSameWeek, 44],
        [isSameMonth, 176],
      ]
    : [
        [createDayWindow(7), 60],
        [createDayWindow(14), 100],
        [isSameMonth, 176],
      ];
  const totals = { flight: new Map<number, number>(), work: new Map<number, number>() };

  /** Adds `minuteUnits`, and returns whether a period of one of their days is above its limit. */
  function addUnits(
    unitsByDay: UnitsByDay,
    minuteUnits: [number, number][],
    limits: PeriodLimit[],
  ): boolean {
    const days = new Set<number>();
    for (const [minute, units] of minuteUnits) {
      const day = getDay(minute, context.base.tz);
      unitsByDay.set(day, (unitsByDay.get(day) ?? 0) + units);
      days.add(day);
    }
    return [...days].some((day) =>
      limits.some(
        ([isInPeriod, maxHours]) =>
          sumMinutes(unitsByDay, (otherDay) => otherDay <= day && isInPeriod(otherDay, day)) >
          maxHours * HOUR_MIN,
      ),
    );
  }

  for (const work of context.works) {
    if (addUnits(totals.flight, listFlightUnits(work), flightLimits))
      context.violations.add(`${work.id} cumulativeFlightTime`);
    if (addUnits(totals.work, listWorkUnits(context, work), workLimits))
      context.violations.add(`${work.id} cumulativeWork`);
  }
  return totals;
}
