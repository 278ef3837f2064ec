import { AGREEMENT_SETTINGS, createDutyInput, getValue } from '@test/duty/dutyFixtures';
import { calculateRbac117Limit } from '@/domain/duty/calculateRbac117Limit';
import { isInDailyWindow } from '@/domain/time/dailyWindow';
import * as reportTables from './reportTables';

// Transcribed from RBAC 117 Emenda 01, in its notation: duty hours (flight hours).
const TABLE_B1 = `
  06h00-06h59  11 (9)    11 (9)    10 (8)  9 (8)   9 (8)
  07h00-07h59  13 (9,5)  12 (9)    11 (9)  10 (8)  9 (8)
  08h00-11h59  13 (10)   13 (9,5)  12 (9)  11 (9)  10 (8)
  12h00-13h59  12 (9,5)  12 (9)    11 (9)  10 (8)  9 (8)
  14h00-15h59  11 (9)    11 (9)    10 (8)  9 (8)   9 (8)
  16h00-17h59  10 (8)    10 (8)    9 (8)   9 (8)   9 (8)
  18h00-05h59  9 (8)     9 (8)     9 (7)   9 (7)   9 (7)`;
const TABLE_C1 = `
  06h01-06h59  11 (9)    11 (9)    10 (8)  9 (8)   9 (8)
  07h00-07h59  13 (9,5)  12 (9)    11 (9)  10 (8)  9 (8)
  08h00-11h59  13 (10)   13 (9,5)  12 (9)  11 (9)  10 (8)
  12h00-13h59  12 (9,5)  12 (9)    11 (9)  10 (8)  9 (8)
  14h00-15h59  11 (9)    11 (9)    10 (8)  9 (8)   9 (8)
  16h00-17h59  10 (8)    10 (8)    9 (8)   9 (8)   9 (8)
  18h00-06h00  9 (8)     9 (8)     9 (7)   9 (7)   9 (7)`;
const TABLE_B2 = `
  06h00-06h59  15 (13,5)  17 (15,5)  14 (12,5)  16 (14,5)  13 (11,5)  14 (12,5)
  07h00-13h59  16 (14,5)  18 (16,5)  15 (13,5)  17 (15,5)  14 (12,5)  15 (13,5)
  14h00-17h59  15 (13,5)  17 (15,5)  14 (12,5)  16 (14,5)  13 (11,5)  14 (12,5)
  18h00-05h59  14 (12,5)  16 (14,5)  13 (11,5)  14 (12,5)  12 (10,5)  13 (11,5)`;
const TABLE_B3 = `
  06h00-06h59  15 (13,5)  17 (15,5)  14 (12,5)  16 (14,5)
  07h00-13h59  16 (14,5)  18 (16,5)  15 (13,5)  17 (15,5)
  14h00-17h59  15 (13,5)  17 (15,5)  14 (12,5)  16 (14,5)
  18h00-05h59  14 (12,5)  16 (14,5)  13 (11,5)  14 (12,5)`;

// A column is the list of inputs that select it.
const LEG_COLUMNS = [[1, 2], [3, 4], [5], [6], [7, 8, 9, 10]].map((legCounts) =>
  legCounts.map((legCount) => ({ legCount })),
);

function createClassColumns(crewRole, classGroups) {
  return classGroups.flatMap((restClasses) =>
    ['augmented', 'double'].map((crewType) =>
      restClasses.map((restClass) => ({ crewRole, crewType, restClass })),
    ),
  );
}

function parseHours(hoursText) {
  return Number(hoursText.replace(',', '.')) * 60;
}

describe.each([
  ['tableB1', 'B', TABLE_B1, LEG_COLUMNS],
  ['tableB2', 'B', TABLE_B2, createClassColumns('flight', [[1], [2], [3]])],
  ['tableB3', 'B', TABLE_B3, createClassColumns('cabin', [[1, 2], [3]])],
  ['tableC1', 'C', TABLE_C1, LEG_COLUMNS],
])('%s', (citationId, appendix, tableText, columns) => {
  const lines = tableText.trim().split(/\n\s*/);

  it.each(lines)('gives every cell at the first and last minute of %s', (line) => {
    const reportTimes = line.slice(0, 11).replaceAll('h', ':').split('-');
    const cells = [...line.matchAll(/(\d+) \(([\d,]+)\)/g)];
    expect(cells).toHaveLength(columns.length);

    for (const [columnIndex, [, dutyText, flightText]] of cells.entries()) {
      const inputs = reportTimes.flatMap((reportTime) =>
        columns[columnIndex].map((column) => createDutyInput(reportTime, { appendix, ...column })),
      );
      for (const input of inputs) {
        expect(getValue(calculateRbac117Limit(input, AGREEMENT_SETTINGS))).toMatchObject({
          maxDutyMin: parseHours(dutyText),
          maxFlightMin: parseHours(flightText),
          citationIds: [citationId, 'art35'],
        });
      }
    }
  });
});

it.each(['TABLE_B1', 'TABLE_B2', 'TABLE_B3', 'TABLE_C1'])(
  '%s has exactly one line for every minute',
  (tableName) => {
    const lineCounts = Array.from(
      { length: 1440 },
      (_, minuteOfDay) =>
        reportTables[tableName].filter(({ window }) => isInDailyWindow(minuteOfDay, window)).length,
    );

    expect(new Set(lineCounts)).toEqual(new Set([1]));
  },
);
