import type { DaylightSavingErrorCode } from '@/domain/time/rollover';

export interface SourceLine {
  /** From 1. In a table it is the spreadsheet's row. */
  lineNumber: number;
  text: string;
}

export type ProblemCode =
  | 'unrecognisedLine'
  | 'missingDate'
  | 'invalidDate'
  | 'missingTime'
  | 'invalidTime'
  | 'ambiguousTime'
  | 'missingAirport'
  | 'unknownAirport'
  | 'unknownTimeZone'
  | 'timesOutOfOrder'
  | 'spanTooLong'
  | 'overlapsLine'
  | 'incompleteDuty'
  | 'invalidDetails'
  | DaylightSavingErrorCode
  // With these two, the rest of the line is imported.
  | 'ignoredCell'
  | 'shortenedRemarks';

export interface LineProblem extends SourceLine {
  code: ProblemCode;
  /** The text at fault, or the number of the other line involved. */
  value: string;
  /** The day of the line, where it could be read. */
  epochDay?: number;
}

/** Thrown while one line is read. Its reader turns it into a `LineProblem`. */
export class LineError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly value = '',
  ) {
    super(`Line rejected with code ${code} and value "${value}"`);
  }
}

export function toLineProblem(error: unknown, line: SourceLine, epochDay?: number): LineProblem {
  if (!(error instanceof LineError)) throw error;
  return { ...line, code: error.code, value: error.value, epochDay };
}

export function isLineSkipped({ code }: LineProblem): boolean {
  return code !== 'ignoredCell' && code !== 'shortenedRemarks';
}

export function sortProblems(problems: readonly LineProblem[]): LineProblem[] {
  return [...problems].sort((a, b) => a.lineNumber - b.lineNumber);
}
