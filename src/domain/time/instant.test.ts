import { findSpanError, toEpochMin, toUtcIso } from './instant';

it('toEpochMin drops the seconds', () => {
  expect(toUtcIso(toEpochMin('2027-03-10T11:00:59.999Z'))).toBe('2027-03-10T11:00:00.000Z');
});

it.each([
  [-1, 'endNotAfterStart'],
  [0, 'endNotAfterStart'],
  [1, null],
  [2880, null],
  [2881, 'spanTooLong'],
])('findSpanError for a span of %d min is %s', (spanMin, errorCode) => {
  expect(findSpanError(100, 100 + spanMin)).toBe(errorCode);
});
