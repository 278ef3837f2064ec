import {
  createBaseDuty,
  createInterruption,
  createPeriod,
  createRouteDuty,
  createSettings,
  getLastCheck,
  getLastDuty,
  getLastSeverity,
  toMarchUtc,
} from '@test/roster/ruleFixtures';

const createShuttleRoute = (legCount) =>
  Array.from({ length: legCount }, (_, index) => `GRU-GRU ${9 + index}:00 ${9 + index}:30`).join(
    ', ',
  );

describe('dutyLimit', () => {
  it.each([
    ['13:00', false, null],
    ['13:01', false, 'violation'],
    ['14:00', true, 'warning'],
    ['14:01', true, 'violation'],
  ])(
    'gives %s from 08:00 under B, with isExtended %s, the severity %s',
    (length, isExtended, severity) => {
      expect(
        getLastSeverity(
          'dutyLimit',
          [createBaseDuty('1 08:00', length, { isExtended })],
          createSettings('B'),
        ),
      ).toBe(severity);
    },
  );

  it('bars an extension that also breaks a cumulative limit', () => {
    const settings = createSettings('B', { priorHours: { '2027-03': { workMin: 170 * 60 } } });

    expect(
      getLastSeverity(
        'dutyLimit',
        [createBaseDuty('1 08:00', '13:30', { isExtended: true })],
        settings,
      ),
    ).toBe('violation');
  });

  it('keeps the cut-off within the limit when the last leg does not fit', () => {
    const entry = createRouteDuty('1 06:00', 'GRU-BSB 07:00 09:00, BSB-GRU 17:00 19:00');

    expect(getLastDuty([entry], createSettings('B'))).toMatchObject({
      lastLegFits: false,
      latestCutoffUtc: toMarchUtc('1 16:30'),
    });
  });

  it("reads the wait for a last leg that barely fits on its origin's clock", () => {
    // 22:00 there is midnight at the base. On blocks at 00:06, it has 640 min, 133 at night.
    const entry = createRouteDuty('1 13:56', 'GRU-RBR 15:00 19:37, RBR-GRU 00:02 04:00');

    expect(getLastDuty([entry], createSettings('law')).latestCutoffUtc).toBe(toMarchUtc('2 00:06'));
  });

  it.each([
    ['B', 660],
    ['D', 660],
    ['E', 1200],
  ])('under %s leaves an augmented crew %d min after 11 h of standby', (regulation, maxDutyMin) => {
    const entries = [
      createPeriod('standby', '1 00:00', '1 11:00'),
      createBaseDuty('1 12:00', '5:00', { crewType: 'augmented' }),
    ];

    expect(getLastDuty(entries, createSettings(regulation)).maxDutyMin).toBe(maxDutyMin);
  });

  it.each([
    [1, 480],
    [2, 600],
  ])('under D leaves %d pilot(s) %d min after 6 h of standby', (pilotCount, maxDutyMin) => {
    const entries = [
      createPeriod('standby', '1 01:00', '1 07:00'),
      createBaseDuty('1 08:00', '5:00', { pilotCount }),
    ];

    expect(getLastDuty(entries, createSettings('D')).maxDutyMin).toBe(maxDutyMin);
  });
});

describe('an interruption from 09:00 to 13:00', () => {
  const createSplitDuty = (day, code, fields) =>
    createRouteDuty(`${day} 06:00`, `GRU-${code} 07:00 08:00, ${code}-GRU 14:00 15:00`, {
      ...createInterruption(`${day} 09:00`, `${day} 13:00`),
      ...fields,
    });

  it.each([
    ['law', 'BSB', {}, null],
    ['law', 'CGH', {}, 'atBase'],
    ['A', 'BSB', {}, 'notAllowed'],
    ['D', 'CGH', {}, null],
    ['B', 'BSB', { crewType: 'augmented' }, 'crewNotSingle'],
  ])('under %s at %s with %j has the rejection %s', (regulation, code, fields, rejection) => {
    expect(
      getLastDuty([createSplitDuty(1, code, fields)], createSettings(regulation)).interruption
        .rejection,
    ).toBe(rejection);
  });

  it.each([
    [7, 'secondIn168Hours'],
    [8, null],
  ])("after an airline's on day 1, has on day %d the rejection %s", (day, rejection) => {
    const entries = [createSplitDuty(1, 'BSB'), createSplitDuty(day, 'BSB')];

    expect(getLastDuty(entries, createSettings('B')).interruption.rejection).toBe(rejection);
  });
});

describe('flightTimeLimit', () => {
  it.each([
    ['B', '10:00', false, null],
    ['B', '10:01', false, 'violation'],
    ['B', '10:30', true, 'warning'],
    ['B', '10:31', true, 'violation'],
    ['law', '9:31', true, 'violation'],
  ])(
    'under %s gives %s of flight, with isExtended %s, the severity %s',
    (regulation, block, isExtended, severity) => {
      const entry = createBaseDuty('1 08:00', '12:00', { isExtended }, block);

      expect(getLastSeverity('flightTimeLimit', [entry], createSettings(regulation))).toBe(
        severity,
      );
    },
  );

  it("takes the limit of a leg's own aircraft category", () => {
    const entry = createBaseDuty('1 08:00', '10:00');
    entry.activities[0].log = { aircraftCategory: 'helicopter' };

    expect(getLastDuty([entry], createSettings('law')).maxFlightMin).toBe(480);
  });
});

describe('landingLimit', () => {
  it.each([
    ['A', 5, {}, null],
    ['A', 6, {}, 'violation'],
    ['A', 6, { isExtended: true }, 'warning'],
    ['B', 3, { crewType: 'augmented' }, null],
    ['B', 4, { crewType: 'augmented' }, 'violation'],
  ])('under %s gives %d legs with %j the severity %s', (regulation, legCount, fields, severity) => {
    const entry = createRouteDuty('1 08:00', createShuttleRoute(legCount), fields);

    expect(getLastSeverity('landingLimit', [entry], createSettings(regulation))).toBe(severity);
  });

  it.each([
    [4, 720],
    [5, 840],
  ])('under A makes the rest before %d legs %d min', (legCount, restMin) => {
    const entries = [
      createBaseDuty('1 08:00', '5:00'),
      createRouteDuty('2 08:00', createShuttleRoute(legCount)),
    ];

    expect(getLastCheck('minimumRest', entries, createSettings('A')).limit).toBe(restMin);
  });
});

it.each([
  ['C', 'GRU-LIS', {}, 'jet'],
  ['C', 'GRU-BSB', { crewType: 'augmented' }, 'jet'],
  ['D', 'GRU-BSB', { crewType: 'augmented' }, 'helicopter'],
])(
  'under %s, %s with %j by %s has no cut-off',
  (regulation, airports, fields, aircraftCategory) => {
    const entry = createRouteDuty('1 08:00', `${airports} 09:00 15:00`, fields);

    expect(getLastDuty([entry], createSettings(regulation, { aircraftCategory }))).toMatchObject({
      latestCutoffUtc: null,
      noCutoffReason: 'regulationNotApplicable',
    });
  },
);

it('warns of the travel to a duty that starts away while the member is at base', () => {
  const entry = createRouteDuty('1 08:00', 'BSB-GRU 09:00 11:00');

  expect(getLastSeverity('travelToOtherAirport', [entry], createSettings('B'))).toBe('warning');
});

it.each([
  ['B', 'GRU 08:00 14:00 reserve', null],
  ['B', 'GRU 08:00 14:01 reserve', 'violation'],
  ['law', 'GRU 08:00 18:00 reserve', null],
  ['law', 'GRU 08:00 18:01 reserve', 'violation'],
  ['B', 'GRU 08:00 10:59 reserve', 'violation'],
  ['B', 'GRU 08:00 09:00 reserve, GRU-BSB 09:00 11:00', null],
])('under %s gives "%s" the reserveLength severity %s', (regulation, route, severity) => {
  expect(
    getLastSeverity(
      'reserveLength',
      [createRouteDuty('1 08:00', route)],
      createSettings(regulation),
    ),
  ).toBe(severity);
});

it.each([
  ['1 08:59', 'violation'],
  ['1 09:00', null],
  ['1 18:00', null],
  ['1 18:01', 'violation'],
])('gives an uncalled standby from 06:00 to %s the severity %s', (end, severity) => {
  expect(
    getLastSeverity(
      'standbyLength',
      [createPeriod('standby', '1 06:00', end)],
      createSettings('B'),
    ),
  ).toBe(severity);
});

it.each([
  ['20 08:00', null],
  ['20 07:59', 'violation'],
])(
  'after eight standbys, gives a report delayed from %s to 11:00 the standbyCount severity %s',
  (original, severity) => {
    const standbys = [1, 3, 5, 7, 9, 11, 13, 15].map((day) =>
      createPeriod('standby', `${day} 06:00`, `${day} 12:00`),
    );
    const delayed = createBaseDuty('20 11:00', '5:00', { originalReportUtc: toMarchUtc(original) });

    expect(getLastSeverity('standbyCount', [...standbys, delayed], createSettings('B'))).toBe(
      severity,
    );
  },
);

describe('overlap', () => {
  it.each([
    ['1 12:59', 'violation'],
    ['1 13:00', null],
  ])('gives a day off from %s, after a duty until 13:00, the severity %s', (start, severity) => {
    const entries = [createBaseDuty('1 08:00', '5:00'), createPeriod('dayOff', start, '3 00:00')];

    expect(getLastSeverity('overlap', entries, createSettings('B'))).toBe(severity);
  });

  it('lets a call end a standby early', () => {
    const entries = [
      createPeriod('standby', '1 06:00', '1 18:00'),
      createBaseDuty('1 10:00', '5:00'),
    ];

    expect(getLastSeverity('overlap', entries, createSettings('B'))).toBeNull();
  });
});
