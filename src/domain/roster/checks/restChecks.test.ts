import {
  createBaseDuty,
  createInterruption,
  createPeriod,
  createRouteDuty,
  createSettings,
  getLastCheck,
  getLastSeverity,
} from '@test/roster/ruleFixtures';

describe('reducedRest', () => {
  const createReturn = (report) => createRouteDuty(report, 'BSB-GRU 10:00 12:00');

  it.each([
    ['B', 'BSB', '2 07:00', 'reducedRest', 'warning'],
    ['B', 'BSB', '2 06:59', 'minimumRest', 'violation'],
    ['B', 'GRU', '2 07:00', 'minimumRest', 'violation'],
    ['law', 'BSB', '2 07:00', 'minimumRest', 'violation'],
  ])(
    'under %s, a rest at %s from 21:00 to %s is a %s %s',
    (regulation, code, report, ruleCode, severity) => {
      const entries = [createRouteDuty('1 14:00', `GRU-${code} 18:00 20:30`), createReturn(report)];

      expect(getLastSeverity(ruleCode, entries, createSettings(regulation))).toBe(severity);
    },
  );

  it("is no option after an airline's split duty", () => {
    const splitDuty = createRouteDuty(
      '1 12:00',
      'GRU-CNF 13:00 14:00, CNF-BSB 19:00 20:30',
      createInterruption('1 14:30', '1 18:30'),
    );

    expect(
      getLastSeverity('minimumRest', [splitDuty, createReturn('2 07:00')], createSettings('B')),
    ).toBe('violation');
  });
});

it.each([
  ['law', 480],
  ['B', 600],
])('under %s follows an uncalled standby with %d min of rest', (regulation, restMin) => {
  const entries = [
    createPeriod('standby', '1 06:00', '1 12:00'),
    createBaseDuty('1 18:00', '5:00'),
  ];

  expect(getLastCheck('minimumRest', entries, createSettings(regulation)).limit).toBe(restMin);
});

describe('weeklyDayOff', () => {
  const fiveDays = [1, 2, 3, 4, 5].map((day) => createBaseDuty(`${day} 10:00`, '5:00'));

  it.each([
    ['GRU-GRU 18:00 21:30', null],
    ['GRU-GRU 18:00 21:31', 'violation'],
    ['GRU-EZE 18:00 21:31', 'warning'],
  ])('gives a sixth duty with %s the severity %s', (route, severity) => {
    // The series began on day 1 at 10:00, so 12 h of rest must start by 22:00 on day 6.
    expect(
      getLastSeverity(
        'weeklyDayOff',
        [...fiveDays, createRouteDuty('6 14:00', route)],
        createSettings('B'),
      ),
    ).toBe(severity);
  });

  it.each([
    ['law', null],
    ['E', 'violation'],
  ])('under %s gives a seventh duty away from base the severity %s', (regulation, severity) => {
    const entries = [1, 2, 3, 4, 5, 6, 7].map((day) =>
      createRouteDuty(`${day} 10:00`, 'BSB-BSB 11:00 12:00'),
    );

    expect(getLastSeverity('weeklyDayOff', entries, createSettings(regulation))).toBe(severity);
  });
});

it.each([
  ['2 00:00', '2 09:59', 'violation'],
  ['2 00:00', '2 10:00', null],
  ['3 00:00', '3 07:00', null],
])(
  'after days off from day 1 to %s, gives a report on %s the severity %s',
  (end, report, severity) => {
    const entries = [createPeriod('dayOff', '1 00:00', end), createBaseDuty(report, '5:00')];

    expect(getLastSeverity('singleDayOffReport', entries, createSettings('B'))).toBe(severity);
  },
);

describe("the member's own agreement", () => {
  const settings = createSettings('B', {
    ownAgreement: {
      maxGroundTimeByDayMin: 180,
      maxGroundTimeByNightMin: 120,
      restAfterStandbyMin: 720,
      longDutyRest: { dutyThresholdMin: 600, extraRestMin: 60 },
      otherBaseAirportExtraRestMin: 120,
      maxSingleDayOffCountIn30Days: 1,
    },
  });

  it.each([
    ['14:00', '17:00', null],
    ['14:00', '17:01', 'warning'],
    ['20:00', '22:00', null],
    ['20:00', '22:01', 'warning'],
  ])('gives a stop from %s to %s the severity %s', (onBlock, offBlock, severity) => {
    const entry = createRouteDuty('1 12:00', `GRU-BSB 13:00 ${onBlock}, BSB-GRU ${offBlock} 23:30`);

    expect(getLastSeverity('agreementGroundTime', [entry], settings)).toBe(severity);
  });

  it.each([
    ['an uncalled standby', createPeriod('standby', '1 14:00', '1 20:00'), 720],
    ['a duty of 10:01', createBaseDuty('1 10:00', '10:01'), 780],
    ['a duty that ends at Congonhas', createRouteDuty('1 14:00', 'GRU-CGH 19:00 19:30'), 840],
  ])('warns of a short rest after %s', (_, entry, restMin) => {
    const check = getLastCheck(
      'agreementRest',
      [entry, createBaseDuty('2 07:00', '5:00')],
      settings,
    );

    expect(check).toMatchObject({ severity: 'warning', limit: restMin });
  });

  it('adds no rest after a duty of exactly 10 h', () => {
    const entries = [createBaseDuty('1 10:00', '10:00'), createBaseDuty('2 08:00', '5:00')];

    expect(getLastCheck('agreementRest', entries, settings)).toBeUndefined();
  });

  it.each([
    [30, 'warning'],
    [31, null],
  ])('gives a second single day off on day %d the severity %s', (day, severity) => {
    const entries = [
      createPeriod('dayOff', '1 00:00', '2 00:00'),
      createBaseDuty('2 12:00', '5:00'),
      createPeriod('dayOff', `${day} 00:00`, `${day + 1} 00:00`),
    ];

    expect(getLastSeverity('agreementSingleDaysOff', entries, settings)).toBe(severity);
  });
});
