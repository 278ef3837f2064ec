import {
  createBaseDuty,
  createSettings,
  getLastDuty,
  getLastSeverity,
} from '@test/roster/ruleFixtures';

const createEarlyDuties = (days, clockTime = '04:00') =>
  days.map((day) => createBaseDuty(`${day} ${clockTime}`, '4:00'));

it.each([
  ['law', '05:59', true],
  ['law', '06:00', false],
  ['D', '06:00', true],
  ['D', '06:01', false],
])(
  'under %s, whether a report at %s is a madrugada is %s',
  (regulation, clockTime, isEarlyMorning) => {
    const { earlyMorning } = getLastDuty(
      createEarlyDuties([1], clockTime),
      createSettings(regulation),
    );

    expect(earlyMorning !== null).toBe(isEarlyMorning);
  },
);

it.each([
  ['law', [1, 2], null],
  ['law', [1, 2, 3], 'violation'],
  ['law', [1, 2, 4], null],
  ['B', [1, 2, 4], 'violation'],
])(
  'under %s gives the last of the madrugadas %j the consecutive severity %s',
  (regulation, days, severity) => {
    expect(
      getLastSeverity(
        'consecutiveEarlyMornings',
        createEarlyDuties(days),
        createSettings(regulation),
      ),
    ).toBe(severity);
  },
);

it.each([
  [[1, 2, 4, 5], null],
  [[1, 2, 4, 5, 7], 'violation'],
  [[1, 2, 4, 6, 8], null],
])('gives the last of the madrugadas %j the 168 h severity %s', (days, severity) => {
  expect(
    getLastSeverity('earlyMorningsIn168Hours', createEarlyDuties(days), createSettings('law')),
  ).toBe(severity);
});

it.each([
  ['3 08:00', 'violation'],
  ['3 08:01', null],
  ['4 07:00', null],
])('after madrugadas on days 1 and 2, gives a report on %s the severity %s', (report, severity) => {
  const entries = [...createEarlyDuties([1, 2]), createBaseDuty(report, '4:00')];

  expect(getLastSeverity('reportAfterEarlyMornings', entries, createSettings('B'))).toBe(severity);
});

it('bars that report also after a third madrugada on the same day', () => {
  const entries = [
    ...createEarlyDuties([1, 2]),
    createBaseDuty('3 00:30', '2:00'),
    createBaseDuty('3 07:20', '4:00'),
  ];

  expect(getLastSeverity('reportAfterEarlyMornings', entries, createSettings('B'))).toBe(
    'violation',
  );
});

it.each([
  ['3 07:59', 'violation'],
  ['3 08:00', null],
])(
  'under D, after madrugadas on days 1 and 2, gives a report on %s the night-off severity %s',
  (report, severity) => {
    const entries = [...createEarlyDuties([1, 2]), createBaseDuty(report, '4:00')];

    expect(getLastSeverity('nightOffAroundEarlyMornings', entries, createSettings('D'))).toBe(
      severity,
    );
  },
);

it.each([
  [[1, 2, 3], '07:59', null],
  [[1, 2, 3, 4], '07:59', 'violation'],
  [[1, 2, 3, 4], '08:00', null],
])(
  'under E gives the last of the days %j at %s the early-start severity %s',
  (days, clockTime, severity) => {
    expect(
      getLastSeverity(
        'consecutiveEarlyStarts',
        createEarlyDuties(days, clockTime),
        createSettings('E'),
      ),
    ).toBe(severity);
  },
);

it.each([
  [['3 12:00'], null],
  [['3 12:00', '6 12:00'], 'warning'],
])('gives four madrugadas with the other duties %j the severity %s', (reports, severity) => {
  const entries = [
    ...createEarlyDuties([1, 2, 4, 5]),
    ...reports.map((report) => createBaseDuty(report, '3:00')),
  ];
  entries.sort((a, b) => a.reportUtc.localeCompare(b.reportUtc));

  expect(getLastSeverity('dutiesWithFourEarlyMornings', entries, createSettings('B'))).toBe(
    severity,
  );
});
