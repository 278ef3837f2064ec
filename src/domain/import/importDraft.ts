import type { Airport } from '@/models/airport';
import {
  type CodeKinds,
  type ImportFormats,
  MAX_IMPORT_ROW_COUNT,
  type TableFormat,
} from '@/models/importFormat';
import type { AppSettings } from '@/models/settings';
import type { FindAirport } from './activityRow';
import type { IncrementalTask } from './incrementalTask';
import type { ParsedImport } from './parsedImport';
import { readRosterReport } from './report/parseRosterReport';
import { isRosterReport, splitLines } from './report/splitReport';
import { isExport, readExport } from './table/readExport';
import { readTable } from './table/readTable';
import { type SplitOutcome, splitTable, type Table } from './table/splitTable';
import { guessTableFormat } from './table/tableFormat';

export type ImportInput =
  | { kind: 'report'; text: string; codeKinds: CodeKinds }
  | { kind: 'table'; table: Table; format: TableFormat; isFormatKnown: boolean }
  | { kind: 'export'; table: Table };

export type TableInput = Extract<ImportInput, { kind: 'table' }>;

/** A file that has been read, with the user's answers about it. Nothing of it is stored yet. */
export interface ImportDraft {
  input: ImportInput;
  /** The airports that the user chose for codes that the catalog lacks. */
  airportChoices: Record<string, Airport>;
}

export type InputOutcome = { ok: true; value: ImportInput } | Extract<SplitOutcome, { ok: false }>;

/** Tells a report from a table, and applies what the user said about earlier files like it. */
export function* identifyInput(
  text: string,
  formats: ImportFormats,
): IncrementalTask<InputOutcome> {
  if (isRosterReport(text)) {
    if (splitLines(text).length > MAX_IMPORT_ROW_COUNT)
      return { ok: false, errorCode: 'tooManyRows' };
    return { ok: true, value: { kind: 'report', text, codeKinds: formats.reportCodeKinds } };
  }
  const outcome = yield* splitTable(text);
  if (!outcome.ok) return outcome;
  const table = outcome.value;
  if (isExport(table)) return { ok: true, value: { kind: 'export', table } };
  const knownFormat = formats.tableFormats[table.signature];
  const format = knownFormat ?? guessTableFormat(table);
  return {
    ok: true,
    value: { kind: 'table', table, format, isFormatKnown: knownFormat !== undefined },
  };
}

export function parseDraft(
  { input, airportChoices }: ImportDraft,
  settings: Pick<AppSettings, 'baseAirport' | 'baseTimeZone'>,
  findKnownAirport: FindAirport,
): IncrementalTask<ParsedImport> {
  // A file names few airports many times.
  const airports = new Map<string, Airport | undefined>(Object.entries(airportChoices));
  function findAirport(code: string): Airport | undefined {
    if (!airports.has(code)) airports.set(code, findKnownAirport(code));
    return airports.get(code);
  }
  switch (input.kind) {
    case 'report':
      return readRosterReport(input.text, findAirport, input.codeKinds);
    case 'table':
      return readTable(input.table, input.format, settings, findAirport);
    case 'export':
      return readExport(input.table, findAirport);
  }
}

export function addCodeKinds(input: ImportInput, codeKinds: CodeKinds): ImportInput {
  if (input.kind === 'export') return input;
  if (input.kind === 'report') return { ...input, codeKinds: { ...input.codeKinds, ...codeKinds } };
  return {
    ...input,
    format: { ...input.format, codeKinds: { ...input.format.codeKinds, ...codeKinds } },
  };
}

/** Returns `formats` with the user's answers about `input`. */
export function rememberFormat(formats: ImportFormats, input: ImportInput): ImportFormats {
  if (input.kind === 'export') return formats;
  if (input.kind === 'report')
    return { ...formats, reportCodeKinds: { ...formats.reportCodeKinds, ...input.codeKinds } };
  return {
    ...formats,
    tableFormats: { ...formats.tableFormats, [input.table.signature]: input.format },
  };
}
