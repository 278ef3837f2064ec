import { readSample, splitText } from '@test/import/importFixtures';
import { runToCompletion } from '@/domain/import/incrementalTask';
import { splitTable } from './splitTable';
import { findDateEvidence, guessTableFormat, listFormatGaps } from './tableFormat';

const TITLES = 'Data;De;Para;Partida;Corte\n';
const ROW = '20/3/27;GRU;SDU;10:00;11:00\n';

function listGaps(text) {
  const table = splitText(text);
  const format = guessTableFormat(table);
  return listFormatGaps(table, format, findDateEvidence(table, format.columns));
}

describe('splitTable', () => {
  it('numbers rows as the spreadsheet does', () => {
    const { rows } = splitText(readSample('logbook.csv'));

    expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([4, 5, 6, 8, 9]);
  });

  it('keeps quoted line breaks and every row across chunks', () => {
    const { rows } = splitText(TITLES + '20/3/27;"a\r\n;b";SDU;10:00;"11:00"\r\n'.repeat(9000));

    expect([rows.length, new Set(rows.map(({ cells }) => cells.join('|')))]).toEqual([
      9000,
      new Set(['20/3/27|a\r\n;b|SDU|10:00|11:00']),
    ]);
  });

  it('keeps the first row of a table without titles', () => {
    expect(splitText(ROW + ROW).rows).toHaveLength(2);
  });

  it('accepts 100,000 rows', () => {
    expect(splitText(TITLES + ROW.repeat(100_000)).rows).toHaveLength(100_000);
  });

  it.each([
    ['100,001 rows', TITLES + ROW.repeat(100_001), { errorCode: 'tooManyRows' }],
    ['prose', 'Bom dia\nSegue a escala', { errorCode: 'notRecognised' }],
    ['an empty file', '', { errorCode: 'notRecognised' }],
    [
      'an unclosed quote',
      `${TITLES}${ROW}"${ROW}${ROW}`,
      { errorCode: 'unbalancedQuotes', lineNumber: 3 },
    ],
  ])('refuses %s', (_name, text, expectedFailure) => {
    expect(runToCompletion(splitTable(text))).toEqual({ ok: false, ...expectedFailure });
  });
});

describe('guessTableFormat', () => {
  it('tells an airport from a time under titles that fit both', () => {
    const table = splitText('Date,Departure,Arrival,Dep,Arr\n20/3/27,GRU,SDU,10:00,11:00');

    expect(guessTableFormat(table).columns).toEqual({
      date: 0,
      origin: 1,
      destination: 2,
      start: 3,
      end: 4,
    });
  });

  it.each([
    ['Partida (UTC);Corte (UTC)', 'utc'],
    ['Partida local;Corte local', 'local'],
    ['Partida UTC;Corte local', null],
    ['Partida;Corte', null],
  ])('reads the clock of %s as %s', (titles, expectedClock) => {
    expect(guessTableFormat(splitText(`Data;De;Para;${titles}\n${ROW}`)).clock).toBe(expectedClock);
  });
});

describe('listFormatGaps', () => {
  it.each([
    [
      'the clock and the date order of the sample',
      readSample('logbook.csv'),
      ['clock', 'dateOrder'],
    ],
    ['no date order once a day is above 12', TITLES + ROW, ['clock']],
    [
      'the date order when dates prove both',
      `${TITLES}${ROW}3/20/27;GRU;SDU;10:00;11:00`,
      ['clock', 'dateOrder'],
    ],
    [
      'no date column when the times have dates',
      'De;Para;Partida UTC;Corte\nGRU;SDU;20/3/27 9:00;11:00',
      [],
    ],
    ['every column of unknown titles', `A;B;C;D;E\n${ROW}`, ['date', 'times', 'airports', 'clock']],
  ])('asks for %s', (_name, text, expectedGaps) => {
    expect(listGaps(text)).toEqual(expectedGaps);
  });
});
