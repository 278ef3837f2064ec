import { UTC_TIME_ZONE } from '@/constants/time';
import { findTableCodeKind, isPeriodKind } from '@/domain/import/activityCodes';
import {
  createRowContent,
  type FindAirport,
  isActivity,
  requireAirport,
} from '@/domain/import/activityRow';
import { LineError } from '@/domain/import/lineProblem';
import { compactLegLog } from '@/domain/logbook/legLog';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import { type RowDetails, rowDetailsSchema } from '@/models/exportFormat';
import type { DateOrder } from '@/models/importFormat';
import { type RosterEntry, rosterEntrySchema } from '@/models/roster';
import { type AddNote, type GetCell, readLogCells } from './readLogCells';
import { readRowTimes } from './readRowTimes';
import { readRowDay } from './tableRows';

interface ExportRowInput {
  getCell: GetCell;
  addNote: AddNote;
  details: RowDetails;
  dateOrder: DateOrder;
  findAirport: FindAirport;
}

/** A row that the user added in a spreadsheet has no details. */
export function parseDetails(text: string): RowDetails {
  try {
    return text === '' ? { entry: { id: 'added' } } : rowDetailsSchema.parse(JSON.parse(text));
  } catch {
    throw new LineError('invalidDetails');
  }
}

const toOptionalUtc = (epochMin: EpochMin | undefined): string | undefined =>
  epochMin === undefined ? undefined : toUtcIso(epochMin);

/** Returns the row as an entry that is still to be validated. A duty has this row's activity only. */
function readEntryFields({
  getCell,
  addNote,
  details,
  dateOrder,
  findAirport,
}: ExportRowInput): object {
  if (details.entry.kind === 'duty') return details.entry;
  const kind = findTableCodeKind(getCell('activity'));
  if (!kind) throw new LineError('unrecognisedLine');
  const epochDay = readRowDay(getCell, dateOrder);
  const zones = { originZone: UTC_TIME_ZONE, destinationZone: UTC_TIME_ZONE };
  const clock = { ...zones, epochDay, dateOrder, hasNumericTimes: false, isDatedByReport: false };
  const times = readRowTimes(getCell, clock, isPeriodKind(kind));
  if (times.endMin <= times.startMin) throw new LineError('timesOutOfOrder');

  function readAirport(field: 'origin' | 'destination', stored?: Airport): Airport | undefined {
    const code = getCell(field).toUpperCase();
    if (code === '') return undefined;
    return requireAirport(code, () => (stored?.icao === code ? stored : findAirport(code)));
  }

  const content = createRowContent({
    ...times,
    kind,
    code: getCell('flightNumber'),
    origin: readAirport('origin', details.airports?.[0]),
    destination: readAirport('destination', details.airports?.[1]),
  });
  if (!isActivity(content)) return { ...details.entry, ...content };
  const log = compactLegLog({
    ...readLogCells(getCell, addNote, Infinity),
    takeoffUtc: toOptionalUtc(times.takeoffMin),
    landingUtc: toOptionalUtc(times.landingMin),
    ...details.log,
  });
  if (times.reportMin === undefined) throw new LineError('missingTime');
  return {
    crewType: 'single',
    ...details.entry,
    kind: 'duty',
    reportUtc: toUtcIso(times.reportMin),
    releaseUtc: toOptionalUtc(times.releaseMin),
    activities: [{ ...details.activity, ...content, log }],
  };
}

/** Throws a LineError. */
export function readExportRow(input: ExportRowInput): RosterEntry {
  const entry = rosterEntrySchema.safeParse(readEntryFields(input));
  if (!entry.success) throw new LineError('invalidDetails');
  return entry.data;
}
