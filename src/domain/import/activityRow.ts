import { MAX_SPAN_MIN, MINUTES_PER_DAY } from '@/constants/time';
import { compactLegLog } from '@/domain/logbook/legLog';
import { isLegKind } from '@/domain/roster/isLegKind';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import { resolveLocalTime } from '@/domain/time/rollover';
import { isKnownTimeZone, type LocalTime } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { ActivityKind } from '@/models/importFormat';
import type { LegLog } from '@/models/legLog';
import type { Activity, PeriodEntry } from '@/models/roster';
import { isPeriodKind } from './activityCodes';
import { LineError, type LineProblem, type SourceLine } from './lineProblem';

/** A release later than this after a duty's first row is that of a later row, repeated. */
const MAX_RELEASE_DELAY_MIN = 60;

export type FindAirport = (code: string) => Airport | undefined;

export interface RowTimes {
  startMin: EpochMin;
  endMin: EpochMin;
  reportMin?: EpochMin;
  releaseMin?: EpochMin;
}

/** One line of a report or table that was understood. */
export interface ActivityRow extends RowTimes {
  line: SourceLine;
  content: Activity | Omit<PeriodEntry, 'id'>;
  /** The file says that it continues no earlier duty, although it may have no report. */
  startsEntry?: boolean;
}

/** A line that stands for an activity but was not understood. */
export interface FailedRow {
  problem: LineProblem;
  /** It has a report, or for another reason continues no earlier duty. */
  startsEntry: boolean;
}

export interface RowFields extends RowTimes {
  kind: ActivityKind;
  code?: string;
  origin?: Airport;
  destination?: Airport;
  log?: LegLog;
}

export function requireAirport(code: string, findAirport: FindAirport): Airport {
  const airport = findAirport(code);
  if (!airport) throw new LineError('unknownAirport', code);
  if (!isKnownTimeZone(airport.tz)) throw new LineError('unknownTimeZone', code);
  return airport;
}

export function requireInstant(localTime: LocalTime, timeZone: string, text: string): EpochMin {
  const instant = resolveLocalTime(localTime, timeZone);
  if (!instant.ok) throw new LineError(instant.errorCode, text);
  return instant.value;
}

/** Throws a LineError when the fields make no activity or period. */
export function createActivityRow(line: SourceLine, fields: RowFields): ActivityRow {
  const { kind, startMin, reportMin, releaseMin } = fields;
  // A day off or leave is printed to its last minute: 02:51 to 02:50 is 24 h.
  const isLastMinute =
    (kind === 'dayOff' || kind === 'leave') &&
    (fields.endMin + 1 - startMin) % MINUTES_PER_DAY === 0;
  const endMin = isLastMinute ? fields.endMin + 1 : fields.endMin;
  if (endMin <= startMin) throw new LineError('timesOutOfOrder');
  if (!isPeriodKind(kind)) {
    if ((reportMin ?? startMin) > startMin) throw new LineError('timesOutOfOrder');
    if (endMin - (reportMin ?? startMin) > MAX_SPAN_MIN) throw new LineError('spanTooLong');
  }
  const content = createRowContent({ ...fields, endMin });
  return { line, content, startMin, endMin, reportMin, releaseMin };
}

export function createRowContent(fields: RowFields): ActivityRow['content'] {
  const { kind, code, origin, destination } = fields;
  const span = { startUtc: toUtcIso(fields.startMin), endUtc: toUtcIso(fields.endMin) };
  if (isPeriodKind(kind)) return { kind, ...span };
  if (!origin) throw new LineError('missingAirport');
  if (!isLegKind(kind)) return { kind, airport: origin, ...span, ...(code && { code }) };
  if (!destination) throw new LineError('missingAirport');
  const log = compactLegLog(fields.log ?? {});
  const isPositioning = kind === 'positioning';
  return { kind: 'leg', origin, destination, ...span, isPositioning, ...(log && { log }) };
}

export function isActivity(content: ActivityRow['content']): content is Activity {
  return !isPeriodKind(content.kind);
}

/** Whether the next row may belong to the same duty as `row`. */
export function leavesDutyOpen({ content, reportMin, endMin, releaseMin }: ActivityRow): boolean {
  if (!isActivity(content)) return false;
  if (releaseMin === undefined) return true;
  return reportMin !== undefined && releaseMin - endMin > MAX_RELEASE_DELAY_MIN;
}
