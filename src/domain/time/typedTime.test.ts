import fc from 'fast-check';
import { formatClockTime, formatDuration, parseClockTime, parseDuration } from './typedTime';

/** Reads a duration by splitting the text, without the parser's patterns. */
function parseReferenceDuration(text) {
  const parts = text.trim().toLowerCase().split(/[:h]/);
  const [hours, minutes] =
    parts.length === 1 ? [parts[0].slice(0, -2) || '0', parts[0].slice(-2)] : parts;
  const isDigits = (part) =>
    part !== '' && [...part].every((digit) => '0123456789'.includes(digit));
  const isWholeHours = minutes === '' && text.toLowerCase().includes('h');
  if (parts.length > 2 || !isDigits(hours) || hours.length > 5 || Number(hours) > 9999) return null;
  if (isWholeHours) return Number(hours) * 60;
  const hasMinutes = isDigits(minutes) && minutes.length === 2 && Number(minutes) < 60;
  return hasMinutes ? Number(hours) * 60 + Number(minutes) : null;
}

const typedTextArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'0123456789012345:hH'), maxLength: 8 }),
  fc.string({ unit: fc.constantFrom(...'0123459:h .,-+e\n\u00a0\u0663'), maxLength: 8 }),
  fc.string({ unit: 'grapheme' }),
);

it('parseDuration agrees with the reference on arbitrary text', () => {
  fc.assert(
    fc.property(typedTextArbitrary, (text) => {
      expect(parseDuration(text)).toBe(parseReferenceDuration(text));
    }),
    { numRuns: 10_000 },
  );
});

it('parseClockTime accepts exactly the durations below 24:00', () => {
  fc.assert(
    fc.property(typedTextArbitrary, (text) => {
      const durationMin = parseReferenceDuration(text);

      expect(parseClockTime(text)).toBe(durationMin < 1440 ? durationMin : null);
    }),
    { numRuns: 10_000 },
  );
});

it('parseDuration reads every spelling of a formatted duration', () => {
  const separatorArbitrary = fc.constantFrom(':', 'h', 'H', '');
  const paddingArbitrary = fc.constantFrom('', ' ', '\t', '\u00a0');
  fc.assert(
    fc.property(
      fc.nat(599_999),
      separatorArbitrary,
      paddingArbitrary,
      (minutes, separator, padding) => {
        const text = padding + formatDuration(minutes).replace(':', separator) + padding;

        expect(parseDuration(text)).toBe(minutes);
      },
    ),
  );
});

it('parseClockTime inverts formatClockTime for every minute of the day', () => {
  const minutes = Array.from({ length: 1440 }, (_, minuteOfDay) => minuteOfDay);

  expect(minutes.map((minute) => parseClockTime(formatClockTime(minute)))).toEqual(minutes);
});

it('parseDuration rejects a million digits', () => {
  expect(parseDuration('1'.repeat(1_000_000))).toBeNull();
});

it.each([
  [545, 1, '9:05'],
  [545, 2, '09:05'],
  [-75, 2, '−01:15'],
  [0, 1, '0:00'],
])('formatDuration(%d, %d) is %s', (minutes, hourDigitCount, expected) => {
  expect(formatDuration(minutes, hourDigitCount)).toBe(expected);
});
