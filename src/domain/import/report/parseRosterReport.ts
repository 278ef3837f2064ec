import {
  type CodeReading,
  findReportCodeKind,
  isFlightNumber,
  isPeriodKind,
} from '@/domain/import/activityCodes';
import {
  type ActivityRow,
  createActivityRow,
  type FailedRow,
  type FindAirport,
  leavesDutyOpen,
  requireAirport,
  requireInstant,
} from '@/domain/import/activityRow';
import { assembleEntries } from '@/domain/import/assembleEntries';
import { type IncrementalTask, runToCompletion } from '@/domain/import/incrementalTask';
import {
  LineError,
  type LineProblem,
  sortProblems,
  type SourceLine,
  toLineProblem,
} from '@/domain/import/lineProblem';
import { parseDate } from '@/domain/import/parseDate';
import type { ParsedImport } from '@/domain/import/parsedImport';
import type { EpochMin } from '@/domain/time/instant';
import { parseClockTime } from '@/domain/time/typedTime';
import type { Airport } from '@/models/airport';
import type { ActivityKind, CodeKinds } from '@/models/importFormat';
import { type ActivityCells, countTimes } from './reportLine';
import { type DataLine, splitReport } from './splitReport';

/** The published layout prints flight and duty hours on a duty's first row, flight hours after it. */
const FIRST_ROW_HOUR_CELL_COUNT = 2;
const LATER_ROW_HOUR_CELL_COUNT = 1;

/** Reads a "Roster Report" in either layout. `findAirport` takes an IATA code. */
export function parseRosterReport(
  text: string,
  findAirport: FindAirport,
  codeKinds: CodeKinds = {},
): ParsedImport {
  return runToCompletion(readRosterReport(text, findAirport, codeKinds));
}

export function* readRosterReport(
  text: string,
  findAirport: FindAirport,
  codeKinds: CodeKinds,
): IncrementalTask<ParsedImport> {
  const { header, dataLines } = yield* splitReport(text);
  const isPublished = dataLines.some(({ hasWeekday }) => hasWeekday);
  const codes = new Map<string, CodeReading>();
  const rows: (ActivityRow | FailedRow)[] = [];
  const strayProblems: LineProblem[] = [];
  let epochDay: number | null = null;
  let isDutyOpen = false;

  function readKind({ code, role }: ActivityCells): ActivityKind {
    if (role) return role === 'PS' ? 'positioning' : 'leg';
    const knownKind = codeKinds[code] ?? findReportCodeKind(code);
    codes.set(code, { code, kind: knownKind ?? 'ground', isAssumed: !knownKind });
    return knownKind ?? 'ground';
  }

  function readRow({ line, cells, date, isCarryOver }: DataLine): ActivityRow {
    const hasLostRole =
      cells && !cells.role && cells.origin !== cells.destination && isFlightNumber(cells.code);
    if (!cells || hasLostRole) throw new LineError('unrecognisedLine');
    if (epochDay === null) throw new LineError(date ? 'invalidDate' : 'missingDate', date);
    const kind = readKind(cells);
    const startsEntry = isPublished && (date !== undefined || isCarryOver);
    const isFirstRow = startsEntry || !isDutyOpen || isPeriodKind(kind) || Boolean(cells.report);
    const hourCellCount = isFirstRow ? FIRST_ROW_HOUR_CELL_COUNT : LATER_ROW_HOUR_CELL_COUNT;
    const hasRelease = cells.trailingTimes.length > (isPublished ? hourCellCount : 0);
    const release = hasRelease ? cells.trailingTimes[0] : undefined;
    return { ...createRow(line, { ...cells, kind, release, epochDay }, findAirport), startsEntry };
  }

  for (const [index, dataLine] of dataLines.entries()) {
    const { line, cells, date, isCarryOver } = dataLine;
    if (date || isCarryOver) epochDay = readLineDay(dataLine);
    try {
      const row = readRow(dataLine);
      rows.push(row);
      isDutyOpen = leavesDutyOpen(row);
    } catch (error) {
      const dayOffset = getDayOffset(line.text);
      const problem = toLineProblem(
        error,
        line,
        epochDay === null ? undefined : epochDay + dayOffset,
      );
      const startsEntry = !isDutyOpen || Boolean(cells?.report) || (isPublished && Boolean(date));
      if (countTimes(line.text) < 2) strayProblems.push({ ...problem, epochDay: undefined });
      else rows.push({ problem, startsEntry });
    }
    yield index / dataLines.length;
  }

  const { entries, problems, assumedReportCount } = yield* assembleEntries(rows);
  return {
    source: isPublished ? 'publishedRoster' : 'flownRoster',
    entries,
    problems: sortProblems([...problems, ...strayProblems]),
    codes: [...codes.values()],
    assumedReportCount,
    header,
  };
}

/** A pairing that began before the period has its date only in its name, as ddmmyy. */
function readLineDay({ date, cells }: DataLine): number | null {
  const pairingDate = cells?.pairingDate?.replace(/(..)(..)/, '$1/$2/');
  return parseDate(date ?? pairingDate ?? '', 'dayFirst');
}

function getDayOffset(text: string): number {
  return Number(/\(([+-]\d+)\)/.exec(text)?.[1] ?? 0);
}

type RowCells = ActivityCells & { kind: ActivityKind; release?: string; epochDay: number };

/** Each time is local at its airport. */
function createRow(line: SourceLine, cells: RowCells, findAirport: FindAirport): ActivityRow {
  const { kind, code, report, release } = cells;
  const origin = requireAirport(cells.origin, findAirport);
  const destination = requireAirport(cells.destination, findAirport);

  function readInstant(text: string, { tz }: Airport): EpochMin {
    const minuteOfDay = parseClockTime(text.replace(/\(.*/, ''));
    if (minuteOfDay === null) throw new LineError('invalidTime', text);
    return requireInstant({ epochDay: cells.epochDay + getDayOffset(text), minuteOfDay }, tz, text);
  }

  return createActivityRow(line, {
    kind,
    code,
    origin,
    destination,
    reportMin: report ? readInstant(report, origin) : undefined,
    startMin: readInstant(cells.start, origin),
    endMin: readInstant(cells.end, destination),
    releaseMin: release ? readInstant(release, destination) : undefined,
    log: { flightNumber: code, aircraftType: cells.aircraft },
  });
}
