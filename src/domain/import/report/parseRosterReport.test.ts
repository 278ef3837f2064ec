import {
  describeEntries,
  describeProblems,
  findAirport,
  readSample,
  REPORT_CASES,
  toCaseEntries,
} from '@test/import/importFixtures';
import { parseRosterReport } from './parseRosterReport';
import { isRosterReport } from './splitReport';

const parseLines = (...lines) => parseRosterReport(lines.join('\n'), findAirport);
const parseEntries = (text) => toCaseEntries(parseRosterReport(text, findAirport).entries);

const PAIRING = '04-Mar-2027 Thu LA1/040327/ JJCP320-P';

describe.each(REPORT_CASES)('$name', ({ name, entries }) => {
  const text = readSample(name);
  const expectedEntries = toCaseEntries(entries);

  it('gives the entries of its case', () => {
    expect(parseEntries(text)).toEqual(expectedEntries);
  });

  it('has no problem', () => {
    expect(parseRosterReport(text, findAirport).problems).toEqual([]);
  });

  it("keeps the member's name and number out of the result", () => {
    expect(JSON.stringify(parseRosterReport(text, findAirport))).not.toMatch(/TRIPULANTE|00000000/);
  });

  it.each([
    ['CRLF and blank lines', () => text.replace(/\n/g, '\r\n\r\n')],
    ['tabs and no-break spaces', () => text.replace(/ OP /g, '\tOP\u00a0 ')],
    ['a space before each day offset', () => text.replace(/\(\+/g, ' (+')],
    ['a line break in each wrapped pairing name', () => text.replace(/\/ JJ/g, '/\nJJ')],
    [
      'update cells',
      () => text.replace(/^(.*:\d\d.* [A-Z]{3} .*)$/gm, '$1 CREWPLAN 20-Feb-2027 14:32'),
    ],
    [
      'a page break',
      () =>
        text.replace(
          /^(?=LA9021)/m,
          `Page 1 of 2\n${text.split('\n')[0]}\nDate Pairing/Activity Duty Report Item Dep Stn / Time Arr Stn / Time Updated By\n`,
        ),
    ],
  ])('reads the same with %s', (_name, createVariant) => {
    const { entries: variantEntries, problems } = parseRosterReport(createVariant(), findAirport);

    expect([toCaseEntries(variantEntries), problems]).toEqual([expectedEntries, []]);
  });

  it('is recognised without its header', () => {
    expect(isRosterReport(text.replace(/^.*\n/, ''))).toBe(true);
  });
});

describe('parseRosterReport', () => {
  it("reads the header's period and totals", () => {
    expect(parseRosterReport(readSample('published.txt'), findAirport).header).toEqual({
      fromDay: Date.UTC(2027, 2, 1) / 86_400_000,
      toDay: Date.UTC(2027, 2, 18) / 86_400_000,
      flightMin: 33 * 60 + 5,
      workMin: 75 * 60 + 34,
    });
  });

  it('keeps the flight number and aircraft of a leg', () => {
    const [duty] = parseLines('04-Mar-2027 16:40 LA9020 OP GRU 17:41 BSB 19:22 19:52 31R').entries;

    expect(duty.activities[0].log).toEqual({ flightNumber: 'LA9020', aircraftType: '31R' });
  });

  it('reads each time on the clock of its airport, across a year', () => {
    const { entries } = parseLines(
      '31-Dec-2026 Thu LA8/311226/ JJCP777-P 21:30 LA8084 OP GRU 23:00 LHR 13:20(+1) 14:05(+1) 11:20 13:35 773',
    );

    expect(describeEntries(entries)).toEqual([
      ['report 01-01 00:30', 'SBGR-EGLL 01-01 02:00 to 01-01 13:20', 'release 01-01 14:05'],
    ]);
  });

  it('keeps a flown duty together when its next leg has a new date', () => {
    const { entries } = parseLines(
      '04-Mar-2027 21:00 LA1 OP GRU 22:00 BSB 23:40 320',
      '05-Mar-2027 LA2 OP BSB 00:30 GRU 02:10 02:40 320',
    );

    expect(entries.map(({ activities }) => activities.length)).toEqual([2]);
  });

  it('starts a duty at a lone published row that closely follows another', () => {
    const { entries } = parseLines(
      '09-Mar-2027 Tue ASB GRU 15:00 GRU 21:00 00:00 06:00',
      '10-Mar-2027 Wed ASB2 GRU 06:00 GRU 12:00 00:00 06:00',
    );

    expect(describeEntries(entries)).toEqual([
      ['report 03-09 18:00', 'reserve 03-09 18:00 to 03-10 00:00'],
      ['report 03-10 09:00', 'reserve 03-10 09:00 to 03-10 15:00'],
    ]);
  });

  it.each([
    ...['DO', 'DOF', 'DOP', 'DOA', 'DOB', 'DR', 'DRC', 'DB', 'DC', 'DW'].map((code) => [
      code,
      'dayOff',
      false,
    ]),
    ['HSBE', 'standby', false],
    ['ASB1', 'reserve', false],
    ['VC', 'leave', false],
    ['DOC', 'ground', true],
    ['R320', 'ground', true],
  ])('reads %s as %s', (code, kind, isAssumed) => {
    const { codes } = parseLines(`02-Mar-2027 Tue ${code} GRU 08:00 GRU 14:00 00:00 00:00`);

    expect(codes).toEqual([{ code, kind, isAssumed }]);
  });

  it("applies the user's meaning of a code", () => {
    const text = '02-Mar-2027 Tue DMO GRU 02:51 GRU 02:50(+1) 00:00 00:00';

    const { entries } = parseRosterReport(text, findAirport, { DMO: 'dayOff' });

    expect(describeEntries(entries)).toEqual(['dayOff 03-02 05:51 to 03-03 05:51']);
  });

  it('leaves out the whole duty of an unknown airport, and names each of its lines', () => {
    const result = parseLines(
      `${PAIRING} 16:40 LA1 OP GRU 17:30 BSB 19:15 01:45 08:10 328`,
      'LA2 OP BSB 21:20 QQQ 23:20 23:50 03:00 328',
      '14:05(+1) LA3 OP MAO 14:35(+1) BEL 17:45(+1) 18:15(+1) 02:10 03:10 31R',
    );

    expect(describeProblems(result)).toEqual(['1 incompleteDuty 2', '2 unknownAirport QQQ']);
    expect(result.entries.map(({ reportUtc }) => reportUtc)).toEqual(['2027-03-05T18:05:00.000Z']);
  });

  it('dates a pairing by its first row even when that row is damaged', () => {
    const result = parseLines(
      '02-Mar-2027 Tue DO GRU 02:51 GRU 02:50(+1) 00:00 00:00',
      `${PAIRING} 16:40 LA1 OP GRU 17:30 19:15 19:45 01:45 03:05 328`,
      '14:05(+1) LA3 OP BSB 14:35(+1) GRU 16:15(+1) 16:45(+1) 01:40 02:40 31R',
    );

    expect(describeProblems(result)).toEqual(['2 unrecognisedLine']);
    expect(result.entries[1].reportUtc).toBe('2027-03-05T17:05:00.000Z');
  });

  it.each([
    ['a row before any date', '16:40 LA1 OP GRU 17:30 BSB 19:15 19:45 320', 'missingDate'],
    [
      'a day that does not exist',
      '30-Feb-2027 DO GRU 02:51 GRU 02:50(+1)',
      'invalidDate 30-Feb-2027',
    ],
    [
      'a time that does not exist',
      '04-Mar-2027 16:40 LA1 OP GRU 25:30 BSB 19:15 320',
      'invalidTime 25:30',
    ],
    [
      'an arrival before its departure',
      '04-Mar-2027 22:40 LA1 OP GRU 23:30 BSB 01:15 320',
      'timesOutOfOrder',
    ],
    [
      'a flight without OP or PS',
      '04-Mar-2027 16:40 LA1 GRU 17:30 BSB 19:15 320',
      'unrecognisedLine',
    ],
    [
      'a time that daylight saving skips',
      '14-Mar-2027 01:30 LA1 OP JFK 02:30 GRU 13:15 773',
      'skippedLocalTime 02:30',
    ],
    [
      'two rows on one line',
      '04-Mar-2027 16:40 LA1 OP GRU 17:30 BSB 19:15 320 LA2 OP BSB 20:00 GRU 21:40 22:10 320',
      'unrecognisedLine',
    ],
  ])('names %s', (_name, line, expectedProblem) => {
    expect(describeProblems(parseLines(line))).toEqual([`1 ${expectedProblem}`]);
  });

  it('names a stray line between rows without dropping their duty', () => {
    const result = parseLines(
      '04-Mar-2027 16:40 LA1 OP GRU 17:30 BSB 19:15 320',
      'Hotel Nacional',
      'LA2 OP BSB 20:00 GRU 21:40 22:10 320',
    );

    expect([describeProblems(result), result.entries.length]).toEqual([['2 unrecognisedLine'], 1]);
  });

  it('counts a report that was pasted twice once', () => {
    const text = readSample('published.txt');

    expect(parseEntries(text + text)).toEqual(parseEntries(text));
  });
});
