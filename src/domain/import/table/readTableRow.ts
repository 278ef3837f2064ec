import { UTC_TIME_ZONE } from '@/constants/time';
import { describeExcessiveDuration } from '@/domain/flight/excessiveDuration';
import {
  type CodeReading,
  findTableCodeKind,
  isFlightNumber,
  isPeriodKind,
} from '@/domain/import/activityCodes';
import { type FindAirport, requireAirport, type RowFields } from '@/domain/import/activityRow';
import { LineError } from '@/domain/import/lineProblem';
import { isLegKind } from '@/domain/roster/isLegKind';
import { toUtcIso } from '@/domain/time/instant';
import { findDayStartMin } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { ActivityKind, TableFormat } from '@/models/importFormat';
import type { LegLog } from '@/models/legLog';
import type { AppSettings } from '@/models/settings';
import { TIME_FIELDS } from './columnTitles';
import type { CellNotation } from './parseTimeCell';
import { type AddNote, type GetCell, isPositioningRole, readLogCells } from './readLogCells';
import { readRowTimes, type RowClock, type TableRowTimes } from './readRowTimes';

/** A report or release further than this from its row was put on another day by a mistyped time. */
const MAX_DUTY_OFFSET_MIN = 22 * 60;

export interface TableContext extends CellNotation {
  format: TableFormat;
  settings: Pick<AppSettings, 'baseAirport' | 'baseTimeZone'>;
  findAirport: FindAirport;
  addCode(reading: CodeReading): void;
}

export interface RowInput extends Pick<RowClock, 'epochDay' | 'previous'> {
  getCell: GetCell;
  addNote: AddNote;
}

/** The activity's code. A roster without such a column has it where a flight has its number. */
function getCode(getCell: GetCell): string {
  return (getCell('activity') || getCell('flightNumber')).toUpperCase();
}

function readKind(getCell: GetCell, { format, addCode }: TableContext): ActivityKind {
  const code = getCode(getCell);
  const [origin, destination] = [
    getCell('origin').toUpperCase(),
    getCell('destination').toUpperCase(),
  ];
  const legKind = isPositioningRole(getCell('role')) ? 'positioning' : 'leg';
  const isMoving = destination !== '' && origin !== destination;
  const knownKind = format.codeKinds[code] ?? findTableCodeKind(code);
  const isFlight = format.content === 'logbook' || isMoving;
  const isNumbered = getCell('activity') === '' || isFlightNumber(code);
  if (code === '' || (!knownKind && isFlight && isNumbered)) return legKind;
  const kind = knownKind ?? (isFlight ? 'leg' : 'ground');
  addCode({ code, kind, isAssumed: !knownKind });
  return kind === 'leg' ? legKind : kind;
}

function readAirTimes(times: TableRowTimes): LegLog {
  const { takeoffMin, landingMin, endMin } = times;
  const latestTakeoffMin = Math.min(landingMin ?? endMin, endMin);
  if ((takeoffMin ?? -Infinity) >= latestTakeoffMin || (landingMin ?? endMin) > endMin) {
    throw new LineError('timesOutOfOrder');
  }
  return {
    takeoffUtc: takeoffMin === undefined ? undefined : toUtcIso(takeoffMin),
    landingUtc: landingMin === undefined ? undefined : toUtcIso(landingMin),
  };
}

/** Reads one row of a table. Throws a LineError. */
export function readTableRow(row: RowInput, context: TableContext): RowFields {
  const { getCell, epochDay } = row;
  const { format, settings, findAirport } = context;
  const kind = readKind(getCell, context);
  const readAirport = (field: 'origin' | 'destination'): Airport | undefined =>
    getCell(field) === '' ? undefined : requireAirport(getCell(field).toUpperCase(), findAirport);
  const [origin, destination] = [readAirport('origin'), readAirport('destination')];
  const isPeriod = isPeriodKind(kind);

  if (isPeriod && kind !== 'standby' && TIME_FIELDS.every((field) => getCell(field) === '')) {
    if (epochDay === undefined) throw new LineError('missingDate');
    const timeZone = origin?.tz ?? settings.baseTimeZone;
    const startMin = findDayStartMin(epochDay, timeZone);
    return { kind, startMin, endMin: findDayStartMin(epochDay + 1, timeZone) };
  }

  function getZone(airport: Airport | undefined): string {
    if (format.clock === 'utc') return UTC_TIME_ZONE;
    return format.clock === 'local' && airport ? airport.tz : settings.baseTimeZone;
  }

  const clock: RowClock = {
    dateOrder: context.dateOrder,
    hasNumericTimes: context.hasNumericTimes,
    epochDay,
    originZone: getZone(origin),
    destinationZone: getZone(destination ?? origin),
    isDatedByReport: format.content === 'roster',
    previous: isPeriod ? undefined : row.previous,
  };
  const times = readRowTimes(getCell, clock, isPeriod);
  const { startMin, endMin, reportMin = startMin, releaseMin = endMin } = times;
  if (!isPeriod && Math.max(startMin - reportMin, releaseMin - endMin) > MAX_DUTY_OFFSET_MIN) {
    throw new LineError('timesOutOfOrder');
  }
  if (!isLegKind(kind)) {
    const airport = origin ?? destination ?? settings.baseAirport ?? undefined;
    return { ...times, kind, code: getCode(getCell), origin: airport };
  }

  // A flight back to its origin has no distance to judge its length by.
  const farAirport = destination?.id === origin?.id ? undefined : destination;
  if (describeExcessiveDuration(endMin - startMin, origin, farAirport)) {
    throw new LineError('spanTooLong');
  }
  const log = { ...readLogCells(getCell, row.addNote, endMin - startMin), ...readAirTimes(times) };
  log.flightNumber ??= isFlightNumber(getCell('activity')) ? getCell('activity') : undefined;
  log.registration = log.registration?.toUpperCase();
  return { ...times, kind, origin, destination, log };
}
