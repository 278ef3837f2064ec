import { MINUTES_PER_DAY } from '@/constants/time';
import type { FindAirport } from '@/domain/import/activityRow';
import { isSameData } from '@/domain/import/plan/entryChange';
import { getLegTimes, type NightSettings } from '@/domain/logbook/legTimes';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { getDestination, getOrigin } from '@/domain/roster/entries';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import type { Airport } from '@/models/airport';
import {
  EXPORT_KIND_LABELS,
  EXPORT_ROLE_LABELS,
  type ExportColumn,
  type RowDetails,
} from '@/models/exportFormat';
import type { Activity, DutyEntry, Leg, PeriodEntry, RosterEntry } from '@/models/roster';

export type ExportRow = Partial<Record<Exclude<ExportColumn, 'details'>, string>> & {
  details: RowDetails;
};

export interface ExportContext {
  settings: NightSettings;
  /** Looks in the bundled catalog only, which every phone has. */
  findBundledAirport: FindAirport;
}

function formatDate(utc: string): string {
  return utc.slice(0, 'YYYY-MM-DD'.length).split('-').reverse().join('/');
}

function formatClock(utc: string): string {
  return utc.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length);
}

/** Writes `utc` with its date unless `laterUtc` is within the day after `earlierUtc`. */
function formatTime(utc: string, earlierUtc: string, laterUtc: string): string {
  const differenceMin = toEpochMin(laterUtc) - toEpochMin(earlierUtc);
  const isDayImplied = differenceMin >= 0 && differenceMin < MINUTES_PER_DAY;
  return isDayImplied ? formatClock(utc) : `${formatDate(utc)} ${formatClock(utc)}`;
}

function formatTimeAfter(utc: string | undefined, anchorUtc: string): string | undefined {
  return utc && formatTime(utc, anchorUtc, utc);
}

function createSpanCells(startUtc: string, endUtc: string): Omit<ExportRow, 'details'> {
  return {
    date: formatDate(startUtc),
    start: formatClock(startUtc),
    end: formatTimeAfter(endUtc, startUtc),
  };
}

function omitIfEmpty<Fields extends object>(fields: Fields): Fields | undefined {
  return Object.values(fields).some((value) => value !== undefined) ? fields : undefined;
}

function createLegRow(
  leg: Leg,
  { settings }: ExportContext,
  entry: RowDetails['entry'],
): ExportRow {
  const {
    kind,
    startUtc,
    endUtc,
    origin,
    destination,
    isPositioning,
    log = {},
    ...otherFields
  } = leg;
  const { flightNumber, registration, aircraftType, remarks, role, ...figures } = log;
  const { takeoffUtc, landingUtc, ifrMin, takeoffCount, landingCount, ...otherLogFields } = figures;
  const { blockMin, airMin, nightMin } = getLegTimes(leg, settings);
  const isNightKnown =
    log.nightMin !== undefined || ![origin, destination].some(isPlaceholderAirport);
  return {
    activity: EXPORT_KIND_LABELS[isPositioning ? 'positioning' : 'leg'],
    flightNumber,
    destination: destination.icao,
    takeoff: formatTimeAfter(takeoffUtc, startUtc),
    landing: formatTimeAfter(landingUtc, startUtc),
    blockDuration: formatDuration(blockMin),
    airDuration: airMin === null ? undefined : formatDuration(airMin),
    nightDuration: isNightKnown ? formatDuration(nightMin) : undefined,
    ifrTime: ifrMin === undefined ? undefined : formatDuration(ifrMin),
    registration,
    aircraftType,
    role: role && EXPORT_ROLE_LABELS[role],
    takeoffCount: takeoffCount?.toString(),
    landingCount: landingCount?.toString(),
    remarks,
    details: { entry, activity: omitIfEmpty(otherFields), log: omitIfEmpty(otherLogFields) },
  };
}

function createKindRow(
  activity: Activity,
  context: ExportContext,
  entry: RowDetails['entry'],
): ExportRow {
  if (activity.kind === 'leg') return createLegRow(activity, context, entry);
  const { kind, startUtc, endUtc, airport, code, ...otherFields } = activity;
  const details = { entry, activity: omitIfEmpty(otherFields) };
  return { activity: EXPORT_KIND_LABELS[kind], flightNumber: code, details };
}

function createDutyRows(duty: DutyEntry, context: ExportContext): ExportRow[] {
  const { kind, activities, reportUtc, releaseUtc, ...otherFields } = duty;
  const isBundled = (airport: Airport): boolean =>
    isSameData(airport, context.findBundledAirport(airport.icao));
  return activities.map((activity) => {
    const { startUtc, endUtc } = activity;
    const row = createKindRow(activity, context, otherFields);
    const airports = [getOrigin(activity), getDestination(activity)];
    return {
      ...row,
      ...createSpanCells(startUtc, endUtc),
      origin: getOrigin(activity).icao,
      report: formatTime(reportUtc, reportUtc, startUtc),
      release: formatTimeAfter(releaseUtc, endUtc),
      details: { ...row.details, airports: airports.every(isBundled) ? undefined : airports },
    };
  });
}

/** A duty known only by its report and cut-off. Its cells are for the reader alone. */
function createSummaryRow(duty: DutyEntry): ExportRow {
  const { reportUtc, releaseUtc, summary } = duty;
  return {
    date: formatDate(reportUtc),
    activity: EXPORT_KIND_LABELS.duty,
    report: formatClock(reportUtc),
    end: formatTimeAfter(summary?.cutoffUtc, reportUtc),
    release: formatTimeAfter(releaseUtc, reportUtc),
    details: { entry: duty },
  };
}

function createPeriodRow({ kind, startUtc, endUtc, ...otherFields }: PeriodEntry): ExportRow {
  const activity = EXPORT_KIND_LABELS[kind];
  return { ...createSpanCells(startUtc, endUtc), activity, details: { entry: otherFields } };
}

/** Returns one row for each activity of `entry`, or one for an entry without activities. */
export function createExportRows(entry: RosterEntry, context: ExportContext): ExportRow[] {
  if (entry.kind !== 'duty') return [createPeriodRow(entry)];
  return entry.activities.length > 0 ? createDutyRows(entry, context) : [createSummaryRow(entry)];
}
