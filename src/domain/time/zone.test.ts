import fc from 'fast-check';
import { readClock } from '@test/duty/referenceDuty';
import { zonedInstantArbitrary } from '@test/duty/timeArbitraries';
import { toMin } from '@test/roster/reference/clock';
import { formatClockTime } from './typedTime';
import {
  countZonesBetween,
  findInstants,
  getUtcOffsetMin,
  isKnownTimeZone,
  toLocalTime,
} from './zone';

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

describe.each(['2027-01-15', '2027-07-15'])('countZonesBetween on %s', (dateText) => {
  // RBAC 117, 117.3(h): part of an hour is a zone, and daylight saving is ignored.
  it.each([
    ['America/Sao_Paulo', 'America/New_York', 2],
    ['America/Sao_Paulo', 'Europe/Lisbon', 3],
    ['America/Sao_Paulo', 'Asia/Kolkata', 9],
    ['America/Sao_Paulo', 'Australia/Sydney', 11],
  ])('from %s to %s is %d', (zoneA, zoneB, zoneCount) => {
    expect(countZonesBetween(toMin(`${dateText}T12:00Z`), zoneA, zoneB)).toBe(zoneCount);
  });
});
