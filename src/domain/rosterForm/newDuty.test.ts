import { AIRPORTS } from '@test/roster/generatorAirports';
import {
  applyActions,
  CONTEXT,
  createNewDraft,
  getDuty,
  getErrors,
  toEpochDay,
  typeAirport,
  typeLeg,
  typeTime,
} from '@test/rosterForm/draftDriver';

const REPORTED = applyActions(createNewDraft(), typeTime('report', '09:00'));
const ONE_LEG = applyActions(REPORTED, typeLeg(0, '09:45 BSB 11:30'));

describe('airports', () => {
  it('starts the first leg where the member is, and the next at the last destination', () => {
    const draft = applyActions(ONE_LEG, typeLeg(1, '12:40 REC 15:20'));

    expect(getDuty(draft).activities).toMatchObject([
      { origin: AIRPORTS.GRU, destination: AIRPORTS.BSB },
      { origin: AIRPORTS.BSB, destination: AIRPORTS.REC },
    ]);
  });

  it('keeps a typed origin that differs from the last destination', () => {
    const draft = applyActions(ONE_LEG, typeLeg(1, 'CGH 14:00 SDU 15:00'));

    expect(getDuty(draft).activities[1]).toMatchObject({ origin: AIRPORTS.CGH });
  });

  it('takes the kind of code from the last one typed', () => {
    expect(applyActions(ONE_LEG, typeAirport('0.destination', 'SBBR')).airportCodeKind).toBe(
      'icao',
    );
  });

  it('names an unknown code', () => {
    const draft = applyActions(ONE_LEG, typeAirport('0.destination', 'QQQ'));

    expect(getErrors(draft)).toEqual({ '0.destination': 'unknownAirport' });
  });

  it('takes three letters in the focused field as unfinished', () => {
    const draft = applyActions(ONE_LEG, typeAirport('0.destination', 'SBB'));

    expect(getErrors(draft, { ...CONTEXT, focusedField: '0.destination' })).toEqual({
      '0.destination': 'missingAirport',
    });
  });
});

describe('clocks', () => {
  it('counts 11:30 from Frankfurt 10:40 to Los Angeles 13:10 in July', () => {
    const draft = applyActions(
      createNewDraft('2027-07-15'),
      typeTime('report', '09:10'),
      typeLeg(0, 'FRA 10:40 LAX 13:10'),
    );

    expect(getDuty(draft)).toMatchObject({
      reportUtc: '2027-07-15T07:10:00.000Z',
      activities: [{ startUtc: '2027-07-15T08:40:00.000Z', endUtc: '2027-07-15T20:10:00.000Z' }],
    });
  });

  it.each([
    ['local', '2027-03-10T17:00:00.000Z'],
    ['base', '2027-03-10T16:00:00.000Z'],
    ['utc', '2027-03-10T13:00:00.000Z'],
  ] as const)('reads 13:00 in Manaus on the %s clock', (clock, endUtc) => {
    const draft = applyActions(REPORTED, typeLeg(0, '09:45 MAO 13:00'), {
      type: 'setClock',
      clock,
    });

    expect(getDuty(draft).activities[0].endUtc).toBe(endUtc);
  });

  it('rolls a time after midnight over to the next day', () => {
    const draft = applyActions(
      createNewDraft(),
      typeTime('report', '22:00'),
      typeLeg(0, '22:45 BSB 00:30'),
    );

    expect(getDuty(draft).activities[0].endUtc).toBe('2027-03-11T03:30:00.000Z');
  });

  it('accepts an arrival whose local time is before the departure', () => {
    const draft = applyActions(REPORTED, typeLeg(0, 'BSB 10:00 CGB 09:55'));

    expect(getDuty(draft).activities[0].endUtc).toBe('2027-03-10T13:55:00.000Z');
  });

  it.each([
    ['2027-03-28', '01:30', 'skippedLocalTime'],
    ['2027-10-31', '01:30', 'repeatedLocalTime'],
  ])('refuses %s %s in Lisbon as %s', (date, time, errorCode) => {
    const draft = applyActions(
      createNewDraft(date),
      typeTime('report', time),
      typeLeg(0, 'LIS 03:00 CDG 06:30'),
    );

    expect(getErrors(draft)).toEqual({ report: errorCode });
  });

  it('takes one time in UTC when daylight saving repeats it', () => {
    const draft = applyActions(
      createNewDraft('2027-10-31'),
      typeLeg(0, 'LIS 03:00 CDG 06:30'),
      { type: 'switchTimeToUtc', field: 'report' },
      typeTime('report', '00:30'),
    );

    expect(getDuty(draft).reportUtc).toBe('2027-10-31T00:30:00.000Z');
  });
});

describe('errors', () => {
  it.each([
    ['a departure before the report', [typeTime('0.start', '08:45')], { '0.start': 'outOfOrder' }],
    [
      'a departure before the last arrival',
      typeLeg(1, '11:10 REC 14:00'),
      { '1.start': 'outOfOrder' },
    ],
    ['a leg of no length', [typeTime('0.end', '09:45')], { '0.end': 'endNotAfterStart' }],
    ['a bare number', [typeTime('report', '9')], { report: 'ambiguousTime' }],
    ['a time above 23:59', [typeTime('0.end', '25:00')], { '0.end': 'invalidTime' }],
    ['a release before the report', [typeTime('release', '08:00')], { release: 'outOfOrder' }],
    [
      'an original report equal to the report',
      [typeTime('originalReport', '09:00')],
      { originalReport: 'notBeforeReport' },
    ],
    [
      'half an interruption',
      [typeTime('interruptionStart', '12:00')],
      { interruptionEnd: 'missingTime' },
    ],
    [
      'an interruption during a leg',
      [typeTime('interruptionStart', '11:00'), typeTime('interruptionEnd', '15:00')],
      { interruptionEnd: 'interruptionOverlap' },
    ],
  ])('marks the field of %s', (_, actions, expectedErrors) => {
    expect(getErrors(applyActions(ONE_LEG, actions))).toEqual(expectedErrors);
  });

  it('accepts a long wait once its date is chosen', () => {
    const draft = applyActions(ONE_LEG, typeLeg(1, '01:00 REC 03:40'), {
      type: 'setTimeDate',
      field: '1.start',
      epochDay: toEpochDay('2027-03-11'),
    });

    expect(getDuty(draft).activities[1].endUtc).toBe('2027-03-11T06:40:00.000Z');
  });

  it('does not read three digits in the focused field, which may become four', () => {
    const draft = applyActions(ONE_LEG, typeTime('0.start', '1:00'));

    expect(getErrors(draft, { ...CONTEXT, focusedField: '0.start' })).toEqual({
      '0.start': 'missingTime',
    });
  });

  it('asks for the report and a leg in an empty form', () => {
    expect(Object.keys(getErrors(createNewDraft()))).toEqual([
      'report',
      '0.start',
      '0.destination',
      '0.end',
    ]);
  });
});

describe('activities', () => {
  it('leaves a blank last leg out', () => {
    const draft = applyActions(ONE_LEG, { type: 'addActivity', kind: 'leg' });

    expect([getErrors(draft), getDuty(draft).activities.length]).toEqual([{}, 1]);
  });

  it('holds the finished legs while another is being typed', () => {
    const draft = applyActions(
      ONE_LEG,
      { type: 'addActivity', kind: 'leg' },
      typeTime('1.start', '12:40'),
    );

    expect(getDuty(draft).activities).toHaveLength(1);
  });

  it('reports at the start of a reserve when the report is left out', () => {
    const draft = applyActions(
      createNewDraft(),
      { type: 'addActivity', kind: 'reserve' },
      typeTime('0.start', '15:00'),
      typeTime('0.end', '21:00'),
    );

    expect(getDuty(draft)).toMatchObject({
      reportUtc: '2027-03-10T18:00:00.000Z',
      activities: [{ kind: 'reserve', airport: AIRPORTS.GRU, endUtc: '2027-03-11T00:00:00.000Z' }],
    });
  });

  it('marks a positioning leg', () => {
    const draft = applyActions(ONE_LEG, { type: 'setActivityKind', key: 0, kind: 'positioning' });

    expect(getDuty(draft).activities).toMatchObject([{ kind: 'leg', isPositioning: true }]);
  });

  it('joins the legs around a removed one', () => {
    const draft = applyActions(
      ONE_LEG,
      typeLeg(1, '12:40 REC 15:20'),
      typeLeg(2, '17:45 GRU 21:05'),
      { type: 'removeActivity', key: 1 },
    );

    expect(getDuty(draft).activities[1]).toMatchObject({
      origin: AIRPORTS.BSB,
      destination: AIRPORTS.GRU,
    });
  });

  it('reads an interruption on the clock of the airport where the member waits', () => {
    const draft = applyActions(
      REPORTED,
      typeLeg(0, '09:45 CGB 11:00'),
      typeLeg(1, '17:00 GRU 20:15'),
      typeTime('interruptionStart', '12:00'),
      typeTime('interruptionEnd', '16:00'),
    );

    expect(getDuty(draft).interruption).toEqual({
      fromUtc: '2027-03-10T16:00:00.000Z',
      toUtc: '2027-03-10T20:00:00.000Z',
    });
  });

  it('dates an original report on the evening before a delayed one', () => {
    const draft = applyActions(ONE_LEG, typeTime('originalReport', '23:30'));

    expect(getDuty(draft).originalReportUtc).toBe('2027-03-10T02:30:00.000Z');
  });

  it('takes a duty known only by its report and cut-off', () => {
    const draft = applyActions(
      REPORTED,
      { type: 'setHasSummary', hasSummary: true },
      typeTime('cutoff', '18:00'),
    );

    expect([getErrors(draft), getDuty(draft).summary]).toEqual([
      {},
      {
        timeZone: 'America/Sao_Paulo',
        isInternational: false,
        cutoffUtc: '2027-03-10T21:00:00.000Z',
      },
    ]);
  });
});
