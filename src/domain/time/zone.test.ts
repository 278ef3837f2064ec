import fc from 'fast-check';
import { readClock } from '@test/duty/referenceDuty';
import { zonedInstantArbitrary } from '@test/duty/timeArbitraries';
import { formatClockTime } from './typedTime';
import { findInstants, getUtcOffsetMin, isKnownTimeZone, toLocalTime } from './zone';

it('toLocalTime gives the clock time that Intl shows', () => {
  fc.assert(
    fc.property(zonedInstantArbitrary, ({ epochMin, timeZone }) => {
      const { minuteOfDay } = toLocalTime(epochMin, timeZone);

      expect(formatClockTime(minuteOfDay)).toBe(readClock(epochMin, timeZone));
    }),
  );
});

it('findInstants inverts toLocalTime', () => {
  fc.assert(
    fc.property(zonedInstantArbitrary, ({ epochMin, timeZone }) => {
      expect(findInstants(toLocalTime(epochMin, timeZone), timeZone)).toContain(epochMin);
    }),
  );
});

it.each([
  ['UTC', true],
  ['America/Eirunepe', true],
  ['Mars/Gale', false],
])('isKnownTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isKnownTimeZone(timeZone)).toBe(expected);
});

it('getUtcOffsetMin throws for an unknown timeZone', () => {
  expect(() => getUtcOffsetMin(0, 'Mars/Gale')).toThrow('Mars/Gale');
});
