import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findAirportByCode } from '@/domain/airports/findAirportByCode';
import { runToCompletion } from '@/domain/import/incrementalTask';
import { isExport, readExport } from '@/domain/import/table/readExport';
import { readTable } from '@/domain/import/table/readTable';
import { splitTable } from '@/domain/import/table/splitTable';
import { guessTableFormat } from '@/domain/import/table/tableFormat';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');

export const findAirport = (code) => findAirportByCode(getAirportCatalog(), [], code);

export const IMPORT_SETTINGS = {
  ...DEFAULT_SETTINGS,
  applicableRegulation: 'B' as const,
  baseAirport: findAirport('GRU') ?? null,
  isBaseTimeZoneConfirmed: true,
  crewRole: 'cabin' as const,
  hasAgreementAbove12Hours: false,
};

export const readSample = (fileName) =>
  readFileSync(join(FIXTURE_DIRECTORY, 'roster-samples', fileName), 'utf8');

/** The cases that have a report, named after its file. */
export const REPORT_CASES = JSON.parse(
  readFileSync(join(FIXTURE_DIRECTORY, 'cases/roster.json'), 'utf8'),
).filter(({ reportFile }) => reportFile);

/** Returns `entries` with only the fields of the case files, where an airport is its ICAO code. */
export function toCaseEntries(entries) {
  const omittedKeys = ['id', 'log', 'code', 'progress'];
  const text = JSON.stringify(entries, (key, value) =>
    omittedKeys.includes(key) ? undefined : (value?.icao ?? value),
  );
  return JSON.parse(text);
}

export function splitText(text) {
  const outcome = runToCompletion(splitTable(text));
  if (!outcome.ok) throw new Error(`splitTable failed with errorCode ${outcome.errorCode}`);
  return outcome.value;
}

/** Reads a table with its guessed format, in UTC and day first unless `overrides` say otherwise. */
export function parseTable(text, overrides = {}) {
  const table = splitText(text);
  if (isExport(table)) return runToCompletion(readExport(table, findAirport));
  const format = {
    ...guessTableFormat(table),
    clock: 'utc',
    dateOrder: 'dayFirst',
    ...overrides,
  } as const;
  return runToCompletion(readTable(table, format, IMPORT_SETTINGS, findAirport));
}

/** "03-09 10:05" */
const formatUtc = (utc) => utc.slice(5, 16).replace('T', ' ');

function describeActivity(activity) {
  const label =
    activity.kind === 'leg'
      ? `${activity.origin.icao}-${activity.destination.icao}`
      : activity.kind;
  return `${label} ${formatUtc(activity.startUtc)} to ${formatUtc(activity.endUtc)}`;
}

/** Returns one short text for each period, and a list of them for each duty. */
export function describeEntries(entries) {
  return entries.map((entry) =>
    entry.kind === 'duty'
      ? [
          `report ${formatUtc(entry.reportUtc)}`,
          ...entry.activities.map(describeActivity),
          ...(entry.releaseUtc ? [`release ${formatUtc(entry.releaseUtc)}`] : []),
        ]
      : describeActivity(entry),
  );
}

export const describeProblems = ({ problems }) =>
  problems.map(({ lineNumber, code, value }) => `${lineNumber} ${code} ${value}`.trim());
