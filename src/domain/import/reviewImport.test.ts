import { generateLogbookCsv } from '@test/import/generatedFiles';
import {
  findAirport,
  IMPORT_SETTINGS,
  parseTable,
  readSample,
  REPORT_CASES,
} from '@test/import/importFixtures';
import { createDuty, createLeg } from '@test/roster/entryBuilders';
import { checkRoster } from '@/domain/roster/checkRoster';
import { runToCompletion } from './incrementalTask';
import { parseRosterReport } from './report/parseRosterReport';
import { reviewImport } from './reviewImport';

/** A duty from 10:00 to 12:30 UTC on 20 March. */
const ROSTER = parseRosterReport(
  '20-Mar-2027 07:00 LA1 OP GRU 08:00 SDU 09:00 09:30 320',
  findAirport,
);

function review(parsed, entries = [], historyEntryIds = []) {
  let idCount = 0;
  const options = {
    settings: IMPORT_SETTINGS,
    nowMin: 0,
    keepsMissing: false,
    createId: () => `new-${idCount++}`,
  };
  return runToCompletion(
    reviewImport(parsed, { entries, historyEntryIds: new Set(historyEntryIds) }, options),
  );
}

const describeRows = ({ rows }) =>
  rows.map(({ status, findings }) => [status, ...findings.map(({ ruleCode }) => ruleCode)]);

describe('reviewImport', () => {
  it.each(REPORT_CASES)('gives the totals and no violation for $name', ({ name, expected }) => {
    const { totals, rows } = review(parseRosterReport(readSample(name), findAirport));

    expect(totals).toMatchObject({
      flightMin: expected.totals.flightMin,
      workMin: expected.totals.workMin,
    });
    expect(
      rows.flatMap(({ findings }) => findings).filter(({ severity }) => severity === 'violation'),
    ).toEqual([]);
  });

  it('finds a short rest after a stored duty', () => {
    const leg = createLeg('2027-03-20T00:00', '2027-03-20T01:00', {
      origin: findAirport('SDU'),
      destination: findAirport('GRU'),
    });

    const rows = describeRows(review(ROSTER, [createDuty('stored', '2027-03-19T23:00', [leg])]));

    expect(rows).toEqual([['new', 'minimumRest']]);
  });

  it('lists the stored duty whose rest the file cuts short', () => {
    const roster = parseRosterReport(
      '20-Mar-2027 19:00 LA1 OP GRU 20:00 SDU 21:00 21:30 320',
      findAirport,
    );
    const leg = createLeg('2027-03-21T08:00', '2027-03-21T09:00', {
      origin: findAirport('SDU'),
      destination: findAirport('GRU'),
    });

    const rows = describeRows(review(roster, [createDuty('stored', '2027-03-21T07:00', [leg])]));

    expect(rows).toEqual([['new'], ['kept', 'minimumRest']]);
  });

  it('neither removes nor overlaps a flight saved in History', () => {
    const saved = createDuty('saved', '2027-03-20T10:30', [
      createLeg('2027-03-20T11:00', '2027-03-20T12:00'),
    ]);

    expect(describeRows(review(ROSTER, [saved], ['saved']))).toEqual([['new']]);
  });

  it('gives three years, checked in batches, the findings of a single check', () => {
    const { rows } = review(parseTable(generateLogbookCsv(2200)));

    const { findings } = checkRoster(
      rows.map(({ entry }) => entry),
      IMPORT_SETTINGS,
    );

    expect(findings.length).toBeGreaterThan(0);
    expect(rows.flatMap((row) => row.findings)).toEqual(findings);
  });
});
