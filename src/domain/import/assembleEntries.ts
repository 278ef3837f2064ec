import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import { sortEntries } from '@/domain/roster/entries';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import { type ActivityRow, type FailedRow, isActivity } from './activityRow';
import type { IncrementalTask } from './incrementalTask';
import type { LineProblem, ProblemCode } from './lineProblem';
import { createTimeIndex, toUtcDay } from './timeIndex';

/** The shortest rest of any rule set is 10 h, and pre- and post-flight time add 1 h. */
export const SAME_DUTY_GAP_MIN = 11 * MINUTES_PER_HOUR;

export interface AssembledEntries {
  entries: RosterEntry[];
  problems: LineProblem[];
  assumedReportCount: number;
}

interface DutyRows {
  rows: ActivityRow[];
  /** The first of the duty's lines that was not understood. */
  failedLineNumber?: number;
}

function createProblem(row: ActivityRow, code: ProblemCode, otherLineNumber?: number): LineProblem {
  const epochDay = toUtcDay(row.startMin);
  return { ...row.line, code, value: String(otherLineNumber ?? ''), epochDay };
}

function isReleased({ rows }: DutyRows, atMin: EpochMin): boolean {
  // A duty's first row may repeat the release of its last.
  return (rows.at(-1)?.releaseMin ?? Infinity) <= atMin;
}

function continuesDuty(duty: DutyRows, row: ActivityRow): boolean {
  const [first] = duty.rows;
  const last = duty.rows.at(-1);
  if (row.reportMin !== undefined) {
    const isCallFromReserve = last?.content.kind === 'reserve' && last.endMin === row.reportMin;
    return isCallFromReserve || duty.rows.some(({ reportMin }) => reportMin === row.reportMin);
  }
  if (row.startsEntry) return false;
  if (!first || !last) return true;
  if (isReleased(duty, row.startMin)) return false;
  const isWithinDay =
    first.reportMin !== undefined || row.endMin - first.startMin <= MINUTES_PER_DAY;
  return isWithinDay && row.startMin - last.endMin < SAME_DUTY_GAP_MIN;
}

function createDuty(
  rows: readonly ActivityRow[],
  first: ActivityRow,
  last: ActivityRow,
): DutyEntry {
  const preFlightMin = first.content.kind === 'leg' ? PRE_FLIGHT_MIN : 0;
  const releaseMin = rows
    .map((row) => row.releaseMin ?? -Infinity)
    .findLast((min) => min >= last.endMin);
  return {
    kind: 'duty',
    id: `line-${first.line.lineNumber}`,
    reportUtc: toUtcIso(first.reportMin ?? first.startMin - preFlightMin),
    crewType: 'single',
    activities: rows.map(({ content }) => content).filter(isActivity),
    ...(releaseMin !== undefined && { releaseUtc: toUtcIso(releaseMin) }),
  };
}

/**
 * Groups `rows`, which are in time order, into entries. A duty with a failed row is left out whole:
 * without one of its legs it would get too late a cut-off.
 */
export function* assembleEntries(
  rows: readonly (ActivityRow | FailedRow)[],
): IncrementalTask<AssembledEntries> {
  const result: AssembledEntries = { entries: [], problems: [], assumedReportCount: 0 };
  const acceptedRows = createTimeIndex<ActivityRow>();
  let duty: DutyRows | null = null;

  function closeDuty(): void {
    const { rows: dutyRows = [], failedLineNumber } = duty ?? {};
    const [first] = dutyRows;
    const last = dutyRows.at(-1);
    duty = null;
    if (!first || !last) return;
    if (failedLineNumber !== undefined) {
      for (const row of dutyRows) {
        result.problems.push(createProblem(row, 'incompleteDuty', failedLineNumber));
      }
      return;
    }
    result.entries.push(createDuty(dutyRows, first, last));
    if (first.reportMin === undefined && first.content.kind === 'leg') result.assumedReportCount++;
  }

  function addFailedRow({ problem, startsEntry }: FailedRow): void {
    if (startsEntry) closeDuty();
    duty ??= { rows: [] };
    duty.failedLineNumber ??= problem.lineNumber;
    result.problems.push(problem);
  }

  function addRow(row: ActivityRow): void {
    const { content, line } = row;
    // A repeated line would count twice. An overlap of different kinds is the roster's finding.
    const interval = { fromMin: row.startMin, toMin: row.endMin };
    const previous = acceptedRows
      .findNear(interval)
      .find(
        (other) =>
          other.content.kind === content.kind &&
          other.startMin < row.endMin &&
          row.startMin < other.endMin,
      );
    if (previous) {
      result.problems.push(createProblem(row, 'overlapsLine', previous.line.lineNumber));
      return;
    }
    acceptedRows.add(row, interval);
    if (!isActivity(content)) {
      closeDuty();
      result.entries.push({ ...content, id: `line-${line.lineNumber}` });
      return;
    }
    if (duty && !continuesDuty(duty, row)) closeDuty();
    duty ??= { rows: [] };
    duty.rows.push(row);
  }

  for (const row of rows) {
    if ('problem' in row) addFailedRow(row);
    else addRow(row);
    yield;
  }
  closeDuty();
  return { ...result, entries: sortEntries(result.entries) };
}
