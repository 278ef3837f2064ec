import type { CitationId } from '@/constants/citations';
import { MINUTES_PER_HOUR } from '@/constants/time';
import type { CrewType } from '@/models/dutyInput';
import type { AircraftCategory } from '@/models/settings';

/** One cell of a limit table, in hours as printed: [duty, flight time]. */
export type LimitCell = readonly [dutyHours: number, flightHours: number];

/** One printed line of a table. reportFrom and reportTo are both inclusive. */
export interface TableLine {
  reportFrom: string;
  reportTo: string;
  cells: readonly LimitCell[];
}

export function toMinutes(hours: number): number {
  return hours * MINUTES_PER_HOUR;
}

function createLine(reportFrom: string, reportTo: string, ...cells: LimitCell[]): TableLine {
  return { reportFrom, reportTo, cells };
}

/** Lei 13.475, arts. 37 and 32: air taxi, specialised and private services. */
export const STATUTORY_LIMITS: Record<CrewType, LimitCell> = {
  single: [11, 9.5],
  augmented: [14, 12],
  double: [18, 16],
};
/** Lei 13.475, art. 32, IV, and RBAC 117, Table D.2. */
export const HELICOPTER_FLIGHT_HOURS = 8;

/** RBAC 117, Tables A.4 and A.1: airlines. */
export const APPENDIX_A_LIMITS: Record<CrewType, { cell: LimitCell; legCount: number }> = {
  single: { cell: [9, 8], legCount: 4 },
  augmented: { cell: [12, 11], legCount: 5 },
  double: { cell: [16, 14], legCount: 4 },
};
/** RBAC 117, Table A.1. */
export const APPENDIX_A_HELICOPTER_FLIGHT_HOURS = 7;
/** RBAC 117, A117.13(a)(3): the legs that a single crew gains by aeroplane category. */
export const APPENDIX_A_EXTRA_LEG_COUNTS: Record<
  Exclude<AircraftCategory, 'helicopter'>,
  number
> = {
  jet: 0,
  turboprop: 2,
  piston: 2,
};

/** The columns of Tables B.1 and C.1, as inclusive leg counts. "7+" ends at the input limit. */
export const LEG_COLUMNS: readonly (readonly [legsFrom: number, legsTo: number])[] = [
  [1, 2],
  [3, 4],
  [5, 5],
  [6, 6],
  [7, 10],
];

/** Tables B.1 and C.1 differ only in which line holds 06:00. */
function createSingleCrewTable(morningFrom: string, nightTo: string): TableLine[] {
  return [
    createLine(morningFrom, '06:59', [11, 9], [11, 9], [10, 8], [9, 8], [9, 8]),
    createLine('07:00', '07:59', [13, 9.5], [12, 9], [11, 9], [10, 8], [9, 8]),
    createLine('08:00', '11:59', [13, 10], [13, 9.5], [12, 9], [11, 9], [10, 8]),
    createLine('12:00', '13:59', [12, 9.5], [12, 9], [11, 9], [10, 8], [9, 8]),
    createLine('14:00', '15:59', [11, 9], [11, 9], [10, 8], [9, 8], [9, 8]),
    createLine('16:00', '17:59', [10, 8], [10, 8], [9, 8], [9, 8], [9, 8]),
    createLine('18:00', nightTo, [9, 8], [9, 8], [9, 7], [9, 7], [9, 7]),
  ];
}

export const TABLE_B1 = createSingleCrewTable('06:00', '05:59');
export const TABLE_C1 = createSingleCrewTable('06:01', '06:00');

/** RBAC 117, 117.3(q)(2): from this many zones on, a duty is complex and outside Appendix C. */
export const COMPLEX_OPERATION_ZONE_COUNT = 3;

/** Flight crew. Columns: augmented then double, for rest class 1, 2 and 3. */
// prettier-ignore
export const TABLE_B2: readonly TableLine[] = [
  createLine('06:00', '06:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5]),
  createLine('07:00', '13:59', [16, 14.5], [18, 16.5], [15, 13.5], [17, 15.5], [14, 12.5], [15, 13.5]),
  createLine('14:00', '17:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5]),
  createLine('18:00', '05:59', [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5], [12, 10.5], [13, 11.5]),
];

/** Cabin crew. Columns: augmented then double, for rest class 1 or 2, then class 3. */
export const TABLE_B3: readonly TableLine[] = [
  createLine('06:00', '06:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5]),
  createLine('07:00', '13:59', [16, 14.5], [18, 16.5], [15, 13.5], [17, 15.5]),
  createLine('14:00', '17:59', [15, 13.5], [17, 15.5], [14, 12.5], [16, 14.5]),
  createLine('18:00', '05:59', [14, 12.5], [16, 14.5], [13, 11.5], [14, 12.5]),
];

/** RBAC 117, B117.13(c) and (d): an augmented or double crew flies at most 3 legs, within 16 h. */
export const AUGMENTED_MAX_LEG_COUNT = 3;
export const THREE_LEG_CAP: LimitCell = [16, 14.5];
/** RBAC 117, B117.9(a). */
export const UNKNOWN_ACCLIMATISATION_REDUCTION_MIN = 60;

/** Single crews, by number of pilots. */
export const TABLE_D2: Record<1 | 2, LimitCell> = { 1: [12, 9.5], 2: [14, 11.5] };
/** Aeroplanes only. */
export const TABLE_D3: Record<'augmented' | 'double', LimitCell> = {
  augmented: [14, 12],
  double: [18, 16],
};

/** Single crews. A long duty outside the WOCL has no flight time limit. */
export const TABLE_E2: Record<
  'standard' | 'long',
  { outsideWocl: readonly [dutyHours: number, flightHours: number | null]; inWocl: LimitCell }
> = {
  standard: { outsideWocl: [14, 10.5], inWocl: [11.5, 10] },
  long: { outsideWocl: [15, null], inWocl: [12.5, 10.5] },
};
/** RBAC 117, E117.13(a). */
export const APPENDIX_E_AUGMENTED_DUTY_HOURS = 20;

/** The section that lets the commander extend a duty, by regulation. */
export const EXTENSION_CITATION_IDS = {
  law: 'art40',
  A: 'art40',
  B: 'B117.17',
  C: 'C117.17',
  D: 'D117.17',
  E: 'E117.17',
} as const satisfies Record<string, CitationId>;
export const EXTENSION_MIN = 60;
/** RBAC 117, B117.17(b)(1)(ii). */
export const APPENDIX_B_AUGMENTED_EXTENSION_MIN = 120;
