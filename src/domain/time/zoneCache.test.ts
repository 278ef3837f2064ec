import { tzOffset } from '@date-fns/tz/tzOffset';
import { createDutyInput } from '@test/duty/dutyFixtures';
import { readClock } from '@test/duty/referenceDuty';
import { CAREER_SETTINGS, generateCareer } from '@test/roster/generateCareer';
import { toMin } from '@test/roster/reference/clock';
import { toMarchUtc } from '@test/roster/ruleFixtures';
import { calculateAirTaxiLimit, checkRoster } from '@/domain';
import { formatClockTime } from './typedTime';
import { toLocalTime } from './zone';

// Each call of tzOffset is one call of Intl.
jest.mock('@date-fns/tz/tzOffset', () => ({
  tzOffset: jest.fn(jest.requireActual('@date-fns/tz/tzOffset').tzOffset),
}));

beforeEach(() => tzOffset.mockClear());

it('calls Intl at most 100 times for a month with a year behind it, from a cold cache', () => {
  checkRoster(generateCareer(13 / 12), CAREER_SETTINGS, { fromUtc: toMarchUtc('1 00:00') });

  expect(tzOffset.mock.calls.length).toBeLessThanOrEqual(100);
});

it('calls Intl at most 10 times for a cut-off in a new zone and year', () => {
  const input = createDutyInput('00:00', {
    reportUtc: '2031-06-10T12:00:00.000Z',
    timeZone: 'Asia/Seoul',
  });

  calculateAirTaxiLimit(input, CAREER_SETTINGS);

  expect(tzOffset.mock.calls.length).toBeLessThanOrEqual(10);
});

it.each(['Africa/Casablanca', 'Africa/Cairo', 'America/Santiago', 'Asia/Gaza'])(
  'misses no change of offset in %s from 2020 to 2030',
  (timeZone) => {
    const instants = Array.from(
      { length: 3650 },
      (_, dayIndex) => toMin('2020-01-01T00:30Z') + dayIndex * 1440,
    );

    const clockTimes = instants.map((epochMin) =>
      formatClockTime(toLocalTime(epochMin, timeZone).minuteOfDay),
    );

    expect(clockTimes).toEqual(instants.map((epochMin) => readClock(epochMin, timeZone)));
  },
);
