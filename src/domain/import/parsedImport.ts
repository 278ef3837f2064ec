import type { RosterEntry } from '@/models/roster';
import type { CodeReading } from './activityCodes';
import type { LineProblem } from './lineProblem';

/**
 * `publishedRoster` and `flownRoster` are an operator's, and stand for their whole period.
 * `logbook` and `export` are the member's own records.
 */
export type ImportSource = 'publishedRoster' | 'flownRoster' | 'logbook' | 'export';

/** The days that a report says it covers, both included, and the totals that it prints for them. */
export interface ReportHeader {
  fromDay: number;
  toDay: number;
  flightMin?: number;
  workMin?: number;
}

export interface ParsedImport {
  source: ImportSource;
  /** In time order. */
  entries: RosterEntry[];
  /** In line order. */
  problems: LineProblem[];
  codes: CodeReading[];
  /** The flying duties whose report the file lacks. It is set to the least pre-flight time. */
  assumedReportCount: number;
  header?: ReportHeader;
}
