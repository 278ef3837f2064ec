import { getMinuteOfDay, HOUR_MIN } from './clock';
import type { Context, Duty } from './work';

export interface Row {
  dutyMin: number;
  flightMin: number;
}

type Cell = [dutyHours: number, flightHours: number];

// prettier-ignore
const SINGLE_CREW_LINES: [fromHour: number, ...cells: Cell[]][] = [
  [0, [9, 8], [9, 8], [9, 7], [9, 7], [9, 7]],
  [6, [11, 9], [11, 9], [10, 8], [9, 8], [9, 8]],
  [7, [13, 9.5], [12, 9], [11, 9], [10, 8], [9, 8]],
  [8, [13, 10], [13, 9.5], [12, 9], [11, 9], [10, 8]],
  [12, [12, 9.5], [12, 9], [11, 9], [10, 8], [9, 8]],
  [14, [11, 9], [11, 9], [10, 8], [9, 8], [9, 8]],
  [16, [10, 8], [10, 8], [9, 8], [9, 8], [9, 8]],
  [18, [9, 8], [9, 8], [9, 7], [9, 7], [9, 7]],
];

/** Table B.2's duty hours, augmented then double, by rest class. Flight time is 1:30 less. */
// prettier-ignore
const AUGMENTED_CREW_LINES: [fromHour: number, ...hours: number[]][] = [
  [0, 14, 16, 13, 14, 12, 13],
  [6, 15, 17, 14, 16, 13, 14],
  [7, 16, 18, 15, 17, 14, 15],
  [14, 15, 17, 14, 16, 13, 14],
  [18, 14, 16, 13, 14, 12, 13],
];

const LAW_CELLS = { single: [11, 9.5], augmented: [14, 12], double: [18, 16] } satisfies Record<
  string,
  Cell
>;
const AIRLINE_CELLS = { single: [9, 8], augmented: [12, 11], double: [16, 14] } satisfies Record<
  string,
  Cell
>;

function toRow([dutyHours, flightHours]: readonly number[] = []): Row {
  return { dutyMin: Number(dutyHours) * HOUR_MIN, flightMin: Number(flightHours) * HOUR_MIN };
}

export function countOperatedLegs(duty: Duty): number {
  return duty.legs.filter((leg) => !leg.isPositioning).length;
}

/** Table E.2, and E117.13 for other crews. */
export function getAppendixERow(duty: Duty, isLong: boolean, overlapsWocl: boolean): Row {
  if (duty.entry.crewType !== 'single') return toRow([20, Infinity]);
  if (isLong) return toRow(overlapsWocl ? [12.5, 10.5] : [15, Infinity]);
  return toRow(overlapsWocl ? [11.5, 10] : [14, 10.5]);
}

/** Returns the row of any rule set but Appendix E, for aeroplanes. */
export function getRow(context: Context, duty: Duty): Row {
  const { crewType, pilotCount } = duty.entry;
  if (duty.rule === 'A') return toRow(AIRLINE_CELLS[crewType]);
  if (duty.rule === 'D' && crewType === 'single')
    return toRow(pilotCount === 2 ? [14, 11.5] : [12, 9.5]);
  if (duty.rule === 'law' || duty.rule === 'D') return toRow(LAW_CELLS[crewType]);

  const rows = [duty.reportMin - duty.delayMin, duty.startMin].map((startMin) =>
    getTableRow(context, duty, startMin),
  );
  const reductionMin = duty.acclimatisation.isKnownAtStart ? 0 : HOUR_MIN;
  const dutyMin = Math.min(...rows.map((row) => row.dutyMin)) - reductionMin;
  const flightMin = Math.min(...rows.map((row) => row.flightMin)) - reductionMin;
  const isCapped = crewType !== 'single' && countOperatedLegs(duty) >= 3 && dutyMin > 16 * HOUR_MIN;
  return isCapped ? toRow([16, 14.5]) : { dutyMin, flightMin };
}

function getTableRow({ settings }: Context, duty: Duty, startMin: number): Row {
  const { crewType, restClass = 3 } = duty.entry;
  const timeZone = duty.rule === 'B' ? duty.acclimatisation.timeZone : duty.firstAirport.tz;
  const clockHour = getMinuteOfDay(startMin, timeZone) / HOUR_MIN;
  const hour = duty.rule === 'C' && clockHour === 6 ? 5 : clockHour;
  if (crewType === 'single') {
    const [, ...cells] = SINGLE_CREW_LINES.findLast(([fromHour]) => hour >= fromHour) ?? [];
    return toRow(
      cells[[2, 4, 5, 6, Infinity].findIndex((maxCount) => countOperatedLegs(duty) <= maxCount)],
    );
  }
  // Table B.3 has B.2's class 1 cells for classes 1 and 2, and its class 2 cells for class 3.
  const classIndex = settings.crewRole === 'cabin' ? Math.max(0, restClass - 2) : restClass - 1;
  const [, ...hours] = AUGMENTED_CREW_LINES.findLast(([fromHour]) => hour >= fromHour) ?? [];
  const dutyHours = Number(hours[classIndex * 2 + (crewType === 'double' ? 1 : 0)]);
  return toRow([dutyHours, dutyHours - 1.5]);
}
