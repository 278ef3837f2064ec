import { toBaseUtc } from '@test/duty/dutyFixtures';
import { toMin } from '@test/roster/reference/clock';
import { calculateLatestDeparture, getDutyProgress } from './dutyDeadline';

const DEADLINE = {
  reportUtc: toBaseUtc('06:00'),
  latestCutoffUtc: toBaseUtc('16:30'),
  maxFlightMin: 570,
};

it.each([
  ['05:59', 'notStarted', 1],
  ['06:00', 'running', 630],
  ['15:30', 'running', 60],
  ['15:31', 'nearLimit', 59],
  ['16:30', 'nearLimit', 0],
  ['16:31', 'expired', 1],
])('getDutyProgress at %s is %s with countdownMin %d', (clockTime, phase, countdownMin) => {
  expect(getDutyProgress(DEADLINE, toMin(toBaseUtc(clockTime)))).toEqual({ phase, countdownMin });
});

describe.each([
  ['maxFlightMin', DEADLINE, 570, '07:00', 'legExceedsFlightLimit'],
  ['pre-flight time', { ...DEADLINE, maxFlightMin: null }, 600, '06:30', 'legDoesNotFit'],
  [
    'pre-flight time after breakEndUtc',
    { ...DEADLINE, breakEndUtc: toBaseUtc('14:00') },
    120,
    '14:30',
    'legDoesNotFit',
  ],
])('calculateLatestDeparture bounded by %s', (_, deadline, blockMin, departureTime, errorCode) => {
  it(`leaves at ${departureTime} for a leg of ${blockMin} min`, () => {
    expect(calculateLatestDeparture(deadline, blockMin)).toEqual({
      ok: true,
      value: toMin(toBaseUtc(departureTime)),
    });
  });

  it(`fails with ${errorCode} for one more minute`, () => {
    expect(calculateLatestDeparture(deadline, blockMin + 1)).toEqual({ ok: false, errorCode });
  });
});
