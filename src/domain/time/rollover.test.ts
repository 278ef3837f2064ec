import fc from 'fast-check';
import { readClock } from '@test/duty/referenceDuty';
import { zonedInstantArbitrary } from '@test/duty/timeArbitraries';
import cases from '@test/fixtures/cases/rollover.json';
import { toMin } from '@test/roster/reference/clock';
import { findPastDay, findRolloverDay, resolveLocalTime } from './rollover';
import { formatClockTime, toMinuteOfDay } from './typedTime';

function toEpochDay(dateText) {
  return toMin(`${dateText}T00:00Z`) / 1440;
}

function resolveEnd(minuteOfDay, timeZone, startMin) {
  const epochDay = findRolloverDay(minuteOfDay, timeZone, startMin);
  return resolveLocalTime({ epochDay, minuteOfDay }, timeZone);
}

it.each(cases)('$name', ({ startUtc, endLocalTime, endTimeZone, expectedDurationMin }) => {
  expect(resolveEnd(toMinuteOfDay(endLocalTime), endTimeZone, toMin(startUtc))).toEqual({
    ok: true,
    value: toMin(startUtc) + expectedDurationMin,
  });
});

it('resolves an end to the first minute from the start on that shows it', () => {
  fc.assert(
    fc.property(zonedInstantArbitrary, fc.nat(1439), ({ epochMin, timeZone }, minuteOfDay) => {
      const result = resolveEnd(minuteOfDay, timeZone, epochMin);
      fc.pre(result.ok);

      let expectedMin = epochMin;
      while (readClock(expectedMin, timeZone) !== formatClockTime(minuteOfDay)) expectedMin += 1;
      expect(result.value).toBe(expectedMin);
    }),
  );
});

it.each([
  ['2027-03-14', '01:59', undefined],
  ['2027-03-14', '02:00', 'skippedLocalTime'],
  ['2027-03-14', '02:59', 'skippedLocalTime'],
  ['2027-03-14', '03:00', undefined],
  ['2027-11-07', '00:59', undefined],
  ['2027-11-07', '01:00', 'repeatedLocalTime'],
  ['2027-11-07', '01:59', 'repeatedLocalTime'],
  ['2027-11-07', '02:00', undefined],
])('%s %s in New York has errorCode %s', (dateText, clockTime, errorCode) => {
  const localTime = { epochDay: toEpochDay(dateText), minuteOfDay: toMinuteOfDay(clockTime) };

  expect(resolveLocalTime(localTime, 'America/New_York').errorCode).toBe(errorCode);
});

it('reports an earlier clock time that the end of daylight saving repeats after the start', () => {
  const result = resolveEnd(toMinuteOfDay('01:10'), 'America/New_York', toMin('2027-11-07T05:40Z'));

  expect(result.errorCode).toBe('repeatedLocalTime');
});

it.each([
  ['22:00', '2027-03-10'],
  ['22:01', '2027-03-09'],
])('findPastDay of %s, at 22:00 on 10 March in São Paulo, is %s', (clockTime, dateText) => {
  const nowMin = toMin('2027-03-11T01:00Z');

  expect(findPastDay(toMinuteOfDay(clockTime), 'America/Sao_Paulo', nowMin)).toBe(
    toEpochDay(dateText),
  );
});

it('findPastDay keeps today for a later clock time that occurred before daylight saving ended', () => {
  const epochDay = findPastDay(
    toMinuteOfDay('01:40'),
    'America/New_York',
    toMin('2027-11-07T06:10Z'),
  );

  expect(epochDay).toBe(toEpochDay('2027-11-07'));
});
