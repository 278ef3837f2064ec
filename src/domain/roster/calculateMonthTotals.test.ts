import { createPeriod, createSettings } from '@test/roster/ruleFixtures';
import { calculateMonthTotals } from './calculateMonthTotals';

const getMarch = (entries, settings = createSettings('B')) =>
  calculateMonthTotals(entries, settings, '2027-03');

it('counts each whole 24 h of a day off in the month where it starts', () => {
  expect(getMarch([createPeriod('dayOff', '30 12:00', '33 11:00')]).dayOffCount).toBe(2);
});

it.each([
  ['B', {}, 10],
  ['B', { ownAgreement: { hasNineDaysOff: true } }, 9],
  ['B', { isAirline: false }, 8],
  ['law', {}, 8],
])('under %s with %j needs %d days off', (regulation, overrides, minDayOffCount) => {
  expect(getMarch([], createSettings(regulation, overrides)).minDayOffCount).toBe(minDayOffCount);
});

it('needs 6 days off after 15 days of leave, rounding 5.2 up', () => {
  expect(getMarch([createPeriod('leave', '1 00:00', '16 00:00')]).minDayOffCount).toBe(6);
});

// 6 March 2027 is a Saturday.
it.each([
  ['B', '6 12:00', '8 12:00', true],
  ['B', '6 12:01', '8 12:01', false],
  ['B', '5 12:00', '7 12:00', false],
  ['law', '6 00:00', '8 00:00', true],
  ['law', '6 12:00', '8 12:00', false],
])(
  'under %s, days off from %s to %s have hasWeekendOff %s',
  (regulation, start, end, hasWeekendOff) => {
    expect(
      getMarch([createPeriod('dayOff', start, end)], createSettings(regulation)).hasWeekendOff,
    ).toBe(hasWeekendOff);
  },
);
