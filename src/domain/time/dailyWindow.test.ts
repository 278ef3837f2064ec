import fc from 'fast-check';
import { isClockBetween } from '@test/duty/referenceDuty';
import { zonedInstantArbitrary } from '@test/duty/timeArbitraries';
import { toMin } from '@test/roster/reference/clock';
import { isInDailyWindow, resolveDailyWindow } from './dailyWindow';
import { sumIntervalMinutes } from './interval';
import { formatClockTime } from './typedTime';

const NIGHT_WINDOW = { startMin: 22 * 60, endMin: 5 * 60 };

it.each([
  [1319, false],
  [1320, true],
  [0, true],
  [299, true],
  [300, false],
])('isInDailyWindow(%d) for 22:00 to 05:00 is %s', (minuteOfDay, expected) => {
  expect(isInDailyWindow(minuteOfDay, NIGHT_WINDOW)).toBe(expected);
});

it.each([
  ['2027-03-13', 6],
  ['2027-03-14', 7],
  ['2027-11-06', 8],
])('the night after %s in New York lasts %d h', (dateText, hours) => {
  const fromMin = toMin(`${dateText}T17:00Z`);
  const range = { fromMin, toMin: fromMin + 1440 };

  expect(sumIntervalMinutes(resolveDailyWindow(NIGHT_WINDOW, 'America/New_York', range))).toBe(
    hours * 60,
  );
});

it('resolves to exactly the minutes whose clock time is in the window', () => {
  const windowArbitrary = fc.record({ startMin: fc.nat(1439), endMin: fc.nat(1439) });
  fc.assert(
    fc.property(zonedInstantArbitrary, windowArbitrary, ({ epochMin, timeZone }, dailyWindow) => {
      const range = { fromMin: epochMin, toMin: epochMin + 2000 };
      const bounds = [dailyWindow.startMin, dailyWindow.endMin].map(formatClockTime);
      const expected = [];
      for (let minute = range.fromMin; minute < range.toMin; minute += 1) {
        if (!isClockBetween(minute, timeZone, ...bounds)) continue;
        if (expected.at(-1)?.toMin === minute) expected.at(-1).toMin += 1;
        else expected.push({ fromMin: minute, toMin: minute + 1 });
      }

      expect(resolveDailyWindow(dailyWindow, timeZone, range)).toEqual(expected);
    }),
  );
});
