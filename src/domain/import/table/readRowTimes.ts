import { MINUTES_PER_DAY, UTC_TIME_ZONE } from '@/constants/time';
import { requireInstant, type RowTimes } from '@/domain/import/activityRow';
import { SAME_DUTY_GAP_MIN } from '@/domain/import/assembleEntries';
import { LineError } from '@/domain/import/lineProblem';
import type { EpochMin } from '@/domain/time/instant';
import { findPastDay, findRolloverDay } from '@/domain/time/rollover';
import type { TimeField } from './columnTitles';
import { type CellNotation, parseTimeCell, type TimeCell } from './parseTimeCell';
import type { GetCell } from './readLogCells';

export interface RowClock extends CellNotation {
  /** The row's date, or that of the row above when its cell is empty. */
  epochDay: number | undefined;
  originZone: string;
  destinationZone: string;
  /** A roster dates a duty by its report. A logbook dates a leg by its departure. */
  isDatedByReport: boolean;
  /** The row above, if this one may continue its duty past midnight under the same date. */
  previous?: RowTimes & { isSameDate: boolean };
}

export interface TableRowTimes extends RowTimes {
  takeoffMin?: EpochMin;
  landingMin?: EpochMin;
}

/** Where a time without a date falls: at or after an instant, or at or before one. */
type Anchor = { afterMin: EpochMin } | { beforeMin: EpochMin };

function resolveCell(
  cell: TimeCell,
  zone: string,
  rowDay: number | undefined,
  anchor?: Anchor,
): EpochMin {
  const { text, minuteOfDay, utcOffsetMin: offsetMin = 0 } = cell;
  const timeZone = cell.utcOffsetMin === undefined ? zone : UTC_TIME_ZONE;

  function findDay(): number {
    if (anchor && !hasDay(cell)) {
      return 'afterMin' in anchor
        ? findRolloverDay(minuteOfDay, timeZone, anchor.afterMin + offsetMin)
        : findPastDay(minuteOfDay, timeZone, anchor.beforeMin + offsetMin);
    }
    const epochDay = cell.epochDay ?? rowDay;
    if (epochDay === undefined) throw new LineError('missingDate');
    return epochDay + (cell.dayOffset ?? 0);
  }

  return requireInstant({ epochDay: findDay(), minuteOfDay }, timeZone, text) - offsetMin;
}

function hasDay({ epochDay, dayOffset }: TimeCell): boolean {
  return epochDay !== undefined || dayOffset !== undefined;
}

function resolveStart(start: TimeCell, report: TimeCell | undefined, clock: RowClock): EpochMin {
  const { epochDay, originZone, previous } = clock;
  const resolveAfter = (afterMin: EpochMin): EpochMin =>
    resolveCell(start, originZone, epochDay, { afterMin });
  if (hasDay(start)) return resolveCell(start, originZone, epochDay);
  if (report && hasDay(report) && (clock.isDatedByReport || epochDay === undefined)) {
    return resolveAfter(resolveCell(report, originZone, epochDay));
  }

  const datedMin = resolveCell(start, originZone, epochDay);
  if (previous) {
    const nextMin = resolveAfter(previous.startMin);
    const isSameDuty = nextMin - previous.endMin < SAME_DUTY_GAP_MIN;
    if (isSameDuty && (previous.isSameDate || nextMin === datedMin)) return nextMin;
  }
  const isAfterMidnight = report && report.minuteOfDay - start.minuteOfDay > MINUTES_PER_DAY / 2;
  return isAfterMidnight && clock.isDatedByReport
    ? resolveAfter(resolveCell(report, originZone, epochDay))
    : datedMin;
}

/** Resolves a row's times, each on the day that keeps them in order. Throws a LineError. */
export function readRowTimes(getCell: GetCell, clock: RowClock, isPeriod: boolean): TableRowTimes {
  const { epochDay, originZone, destinationZone } = clock;
  const readCell = (field: TimeField): TimeCell | undefined =>
    getCell(field) === '' ? undefined : parseTimeCell(getCell(field), clock);
  const [report, takeoff, landing, release] = (
    ['report', 'takeoff', 'landing', 'release'] as const
  ).map(readCell);
  const start = readCell('start') ?? takeoff ?? (isPeriod ? report : undefined);
  const end = readCell('end') ?? landing ?? (isPeriod ? release : undefined);
  if (!start || !end) throw new LineError('missingTime');

  const startMin = resolveStart(start, report, clock);
  const resolveAtDestination = (cell: TimeCell, afterMin: EpochMin): EpochMin =>
    resolveCell(cell, destinationZone, epochDay, { afterMin });
  // A day off from 10:00 to 10:00 lasts a day.
  const endMin = resolveAtDestination(end, isPeriod ? startMin + 1 : startMin);
  return {
    startMin,
    endMin,
    reportMin: report && resolveCell(report, originZone, epochDay, { beforeMin: startMin }),
    releaseMin: release && resolveAtDestination(release, endMin),
    takeoffMin: takeoff && resolveCell(takeoff, originZone, epochDay, { afterMin: startMin }),
    landingMin: landing && resolveAtDestination(landing, startMin),
  };
}
