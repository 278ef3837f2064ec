import {
  createBaseDuty,
  createSettings,
  getLastCheck,
  getLastSeverity,
} from '@test/roster/ruleFixtures';

/** 1 March 2027 is a Monday. */
const createNineHourDays = (days) => days.map((day) => createBaseDuty(`${day} 08:00`, '9:00'));

it.each([
  [[1, 2, 3, 4, 5], 'violation'],
  [[5, 6, 7, 8, 9], 'warning'],
])('under the law gives 45 h on the days %j the severity %s', (days, severity) => {
  expect(getLastSeverity('cumulativeWork', createNineHourDays(days), createSettings('law'))).toBe(
    severity,
  );
});

it('under B passes a week of 45 h, and says that it needs an agreement', () => {
  expect(
    getLastCheck('cumulativeWork', createNineHourDays([1, 2, 3, 4, 5]), createSettings('B')),
  ).toMatchObject({
    severity: null,
    variant: 'weekNeedsAgreement',
  });
});

describe('prior hours, with 1 h of flight in 5 h of duty on 10 March', () => {
  const entries = [createBaseDuty('10 08:00', '5:00')];

  it.each([
    ['law', '2027-03', 79 * 60, null],
    ['law', '2027-03', 79 * 60 + 1, 'violation'],
    ['law', '2027-02', 90 * 60, null],
    ['B', '2027-02', 90 * 60, 'warning'],
    ['B', '2026-04', 900 * 60, 'violation'],
    ['B', '2026-03', 900 * 60, 'warning'],
    ['B', '2026-02', 900 * 60, null],
  ])(
    'under %s, %s with %d min of flight gives the severity %s',
    (regulation, month, flightMin, severity) => {
      const settings = createSettings(regulation, { priorHours: { [month]: { flightMin } } });

      expect(getLastSeverity('cumulativeFlightTime', entries, settings)).toBe(severity);
    },
  );

  it.each([
    [171 * 60, null],
    [171 * 60 + 1, 'violation'],
  ])('%d min of work in the month give the severity %s', (workMin, severity) => {
    const settings = createSettings('B', { priorHours: { '2027-03': { workMin } } });

    expect(getLastSeverity('cumulativeWork', entries, settings)).toBe(severity);
  });
});

it('applies the lowest limit of the categories flown in the period', () => {
  const jetDuty = createBaseDuty('1 08:00', '5:00');
  jetDuty.activities[0].log = { aircraftCategory: 'jet' };
  const settings = createSettings('law', { aircraftCategory: 'piston' });

  expect(
    getLastCheck('cumulativeFlightTime', [jetDuty, createBaseDuty('2 08:00', '5:00')], settings)
      .limit,
  ).toBe(80 * 60);
});
