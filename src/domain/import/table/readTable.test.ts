import {
  describeEntries,
  describeProblems,
  parseTable,
  readSample,
} from '@test/import/importFixtures';

const LOGBOOK = readSample('logbook.csv');
const TITLES = 'Data;De;Para;Partida;Corte';
const parseLines = (lines, overrides = {}) => parseTable(lines.join('\n'), overrides);
const describeLines = (lines, overrides = {}) =>
  describeEntries(parseLines(lines, overrides).entries);
const withoutIds = ({ entries, problems }) => [entries.map(({ id, ...entry }) => entry), problems];

describe('a logbook', () => {
  it('groups the legs of the sample into duties', () => {
    expect(describeEntries(parseTable(LOGBOOK).entries)).toEqual([
      [
        'report 03-09 09:35',
        'SBGO-SBBR 03-09 10:05 to 03-09 10:46',
        'SBBR-SBCY 03-09 12:00 to 03-09 14:08',
        'SBCY-SBGO 03-09 22:40 to 03-10 00:39',
      ],
      ['report 03-11 12:30', 'SBGO-SBGO 03-11 13:00 to 03-11 13:55'],
    ]);
  });

  it("reads a leg's logbook fields", () => {
    expect(parseTable(LOGBOOK).entries[0].activities[2].log).toEqual({
      registration: 'PR-ZZA',
      takeoffUtc: '2027-03-09T22:47:00.000Z',
      landingUtc: '2027-03-10T00:33:00.000Z',
      role: 'copilot',
      landingCount: 1,
    });
  });

  it.each([
    ['commas', (text) => text.replace(/;/g, ',')],
    ['tabs', (text) => text.replace(/;/g, '\t')],
    ['quoted cells', (text) => text.replace(/[^;\r\n]+/g, '"$&"')],
    ['CR line ends', (text) => text.replace(/\r\n/g, '\r')],
    ['spaces around cells', (text) => text.replace(/;/g, ' ; ')],
    ['a separator line', (text) => `sep=;\n${text}`],
    ['a total labelled in another column', (text) => text.replace('Total;;;', ';;;Total do mês')],
    [
      'full-width digits and a full stop after a code',
      (text) => text.replace('10:05', '１０:０５').replace('CGB', 'CGB.'),
    ],
    ['serial times', (text) => text.replace('10:05', '46455,4201388889')],
    ['lower case', (text) => text.toLowerCase()],
    ['ISO dates', (text) => text.replace(/9\/3\/27/g, '2027-03-09')],
    ['month names', (text) => text.replace(/9\/3\/27/g, 'ter, 9 de março de 2027')],
    ["a spreadsheet's serial dates", (text) => text.replace(/9\/3\/27/g, '46455')],
    ['dates with a midnight time', (text) => text.replace(/9\/3\/27/g, '09/03/2027 00:00:00')],
    [
      'a date only on the first leg of its day',
      (text) => text.replace(/9\/3\/27(?=;PR-ZZA;(SBBR|CGB))/g, ''),
    ],
    [
      'times as numbers',
      (text) => text.replace(/(\d+):(\d\d)/g, (_time, hours, minutes) => Number(hours + minutes)),
    ],
    ['times with seconds', (text) => text.replace(/\d+:\d\d/g, '$&:00')],
    ['times with an h', (text) => text.replace(/(\d):(\d\d)/g, '$1h$2')],
    ['a 12-hour clock', (text) => text.replace('22:40', '10:40 PM').replace('0:39', '12:39 am')],
    [
      'repeated titles',
      (text) => text.replace(';;;;;;;;;\r\n11', `${text.split('\r\n')[2]}\r\n11`),
    ],
    [
      'English titles',
      (text) =>
        text.replace(
          /Data;.*Pousos/,
          'Date;Aircraft;From;To;TimeOut;TimeOff;TimeOn;TimeIn;Role;Landings',
        ),
    ],
    [
      'the newest row first',
      (text) => {
        const [title, blank, titles, ...rows] = text.split('\r\n');
        return [title, blank, titles, ...rows.reverse()].join('\r\n');
      },
    ],
  ])('reads the same with %s', (_name, createVariant) => {
    expect(withoutIds(parseTable(createVariant(LOGBOOK)))).toEqual(withoutIds(parseTable(LOGBOOK)));
  });

  it.each([
    ['utc', 'SBGR-SBEG 03-20 10:00 to 03-20 13:00'],
    ['base', 'SBGR-SBEG 03-20 13:00 to 03-20 16:00'],
    ['local', 'SBGR-SBEG 03-20 13:00 to 03-20 17:00'],
  ])('reads times on the %s clock', (clock, expectedLeg) => {
    expect(describeLines([TITLES, '20/3/27;GRU;MAO;10:00;13:00'], { clock })[0][1]).toBe(
      expectedLeg,
    );
  });

  it("prefers a time's own offset to the table's clock", () => {
    const row = 'GRU;MAO;2027-03-20T10:00:00-03:00;2027-03-20T17:00:00Z';

    const [duty] = describeLines(['From;To;Start;End', row], { clock: 'local' });

    expect(duty[1]).toBe('SBGR-SBEG 03-20 13:00 to 03-20 17:00');
  });

  it('reads the month first when a date proves it, whatever was remembered', () => {
    const duties = describeLines([
      TITLES,
      '3/9/27;GRU;SDU;10:00;11:00',
      '3/20/27;SDU;GRU;10:00;11:00',
    ]);

    expect(duties.map(([report]) => report)).toEqual(['report 03-09 09:30', 'report 03-20 09:30']);
  });

  it("moves a connecting leg that keeps its duty's date past midnight", () => {
    const rows = [
      '20/3/27;GRU;SDU;22:30;23:30',
      '20/3/27;SDU;GRU;00:20;01:20',
      '25/3/27;GRU;SDU;10:00;11:00',
    ];

    expect(describeLines([TITLES, ...rows])[0][2]).toBe('SBRJ-SBGR 03-21 00:20 to 03-21 01:20');
  });

  it.each([
    ['10:59 apart in one duty', '21:59', 1],
    ['11:00 apart in two duties', '22:00', 2],
  ])('puts legs %s', (_name, start, expectedCount) => {
    const rows = ['20/3/27;GRU;SDU;10:00;11:00', `20/3/27;SDU;GRU;${start};23:00`];

    expect(describeLines([TITLES, ...rows])).toHaveLength(expectedCount);
  });

  it('takes the takeoff and landing as the block times when it has no others', () => {
    const [duty] = describeLines(['Data;De;Para;Decolagem;Pouso', '20/3/27;GRU;SDU;10:10;10:50']);

    expect(duty[1]).toBe('SBGR-SBRJ 03-20 10:10 to 03-20 10:50');
  });

  it.each([
    ['0:45', 45],
    ['0,5', 30],
    ['1', 60],
    ['0:30:00', 30],
  ])('reads an IFR time of %s', (text, expectedMin) => {
    const { entries } = parseLines([`${TITLES};IFR`, `20/3/27;GRU;SDU;10:00;11:00;${text}`]);

    expect(entries[0].activities[0].log).toEqual({ ifrMin: expectedMin });
  });

  it.each([
    ['31/2/27;GRU;SDU;10:00;11:00', 'invalidDate 31/2/27'],
    ['20/3;GRU;SDU;10:00;11:00', 'invalidDate 20/3'],
    ['20/3/27;GRU;Rio;10:00;11:00', 'unknownAirport RIO'],
    ['20/3/27;GRU;;10:00;11:00', 'missingAirport'],
    ['20/3/27;GRU;SDU;10:00;', 'missingTime'],
    ['20/3/27;GRU;SDU;10:00;11:75', 'invalidTime 11:75'],
    ['20/3/27;GRU;SDU;10;11:00', 'ambiguousTime 10'],
    ['20/3/27;GRU;SDU;01:30;01:20', 'spanTooLong'],
    ['20/3/27;GRU;GRU;01:30;01:20', 'spanTooLong'],
    ['19/3/27;GRU;SDU;10:00;11:00', 'overlapsLine 2'],
    ['Férias em abril', 'unrecognisedLine'],
  ])('names the line %s and imports the others', (row, expectedProblem) => {
    const result = parseLines([TITLES, '19/3/27;GRU;SDU;10:00;11:00', row]);

    expect([describeProblems(result), result.entries.length]).toEqual([
      [`3 ${expectedProblem}`],
      1,
    ]);
  });

  it('imports a leg without a cell that it cannot read, and names the cell', () => {
    const result = parseLines([`${TITLES};Pousos`, '20/3/27;GRU;SDU;10:00;11:00;dois']);

    expect([describeProblems(result), result.entries.length]).toEqual([['2 ignoredCell dois'], 1]);
  });

  it('gives no date to the rows under a date that it cannot read', () => {
    const rows = [
      '19/3/27;GRU;SDU;10:00;11:00',
      '32/3/27;SDU;GRU;10:00;11:00',
      ';GRU;SDU;12:00;13:00',
    ];

    expect(describeProblems(parseLines([TITLES, ...rows]))).toEqual([
      '3 invalidDate 32/3/27',
      '4 missingDate',
    ]);
  });
});

describe('a roster table', () => {
  const AZUL_TITLES = 'Activity,Checkin,Start,End,Checkout,Dep,Arr';

  it("reads Azul's titles and codes", () => {
    const rows = [
      'FR,,20/03/2027 05:00,21/03/2027 05:00,,VCP,VCP',
      'SB12,,21/03/2027 06:00,21/03/2027 18:00,,VCP,VCP',
      'AD4050,22/03/2027 22:10,22/03/2027 23:00,23/03/2027 00:10,,VCP,CNF',
      'AD4051,,23/03/2027 00:50,23/03/2027 02:00,23/03/2027 02:30,CNF,VCP',
      'FP,,24/03/2027 05:00,25/03/2027 04:59,,VCP,VCP',
    ];

    expect(describeLines([AZUL_TITLES, ...rows])).toEqual([
      'dayOff 03-20 05:00 to 03-21 05:00',
      'standby 03-21 06:00 to 03-21 18:00',
      [
        'report 03-22 22:10',
        'SBKP-SBCF 03-22 23:00 to 03-23 00:10',
        'SBCF-SBKP 03-23 00:50 to 03-23 02:00',
        'release 03-23 02:30',
      ],
      'dayOff 03-24 05:00 to 03-25 05:00',
    ]);
  });

  it.each([
    [
      'on its first row only',
      ['20/3/27,AD1,23:30,00:20,01:30,,VCP,CNF', '20/3/27,AD2,,02:10,03:20,03:50,CNF,VCP'],
    ],
    [
      'on every row',
      [
        '20/3/27,AD1,23:30,00:20,01:30,03:50,VCP,CNF',
        '21/3/27,AD2,23:30,02:10,03:20,03:50,CNF,VCP',
      ],
    ],
  ])('dates a duty by a report before midnight that is %s', (_name, rows) => {
    expect(describeLines([`Date,${AZUL_TITLES}`, ...rows])).toEqual([
      [
        'report 03-20 23:30',
        'SBKP-SBCF 03-21 00:20 to 03-21 01:30',
        'SBCF-SBKP 03-21 02:10 to 03-21 03:20',
        'release 03-21 03:50',
      ],
    ]);
  });

  it('takes a day off without times as the whole day at base', () => {
    expect(describeLines([`Date,${AZUL_TITLES}`, '20/3/27,Folga,,,,,,'])).toEqual([
      'dayOff 03-20 03:00 to 03-21 03:00',
    ]);
  });

  it('assumes that an unknown code is ground work, or a flight if it changes airport', () => {
    const rows = ['20/3/27,SIM1,,08:00,12:00,,,', '22/3/27,TRL,,08:00,09:00,,VCP,CNF'];

    expect(parseLines([`Date,${AZUL_TITLES}`, ...rows]).codes).toEqual([
      { code: 'SIM1', kind: 'ground', isAssumed: true },
      { code: 'TRL', kind: 'leg', isAssumed: true },
    ]);
  });

  it("applies the user's meaning of a code", () => {
    const lines = [`Date,${AZUL_TITLES}`, '20/3/27,RHC,,08:00,14:00,,VCP,VCP'];

    const [duty] = describeLines(lines, { codeKinds: { RHC: 'reserve' } });

    expect(duty[1]).toBe('reserve 03-20 08:00 to 03-20 14:00');
  });

  it('leaves out the whole duty of a row that it cannot read', () => {
    const rows = [
      '20/3/27,AD1,08:00,08:50,10:00,,VCP,CNF',
      '20/3/27,AD2,,10:40,11:50,12:20,CNF,QQQ',
    ];

    expect(describeProblems(parseLines([`Date,${AZUL_TITLES}`, ...rows]))).toEqual([
      '2 incompleteDuty 3',
      '3 unknownAirport QQQ',
    ]);
  });
});
