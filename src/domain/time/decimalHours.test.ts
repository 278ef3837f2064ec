import fc from 'fast-check';
import cases from '@test/fixtures/cases/conversion.json';
import { MAX_DURATION_MIN } from '@/constants/time';
import {
  formatDecimalHours,
  formatDecimalLabel,
  formatDecimalRemainder,
  parseDecimalHours,
  TENTHS_TABLE,
} from './decimalHours';
import { parseClockTime, parseDuration } from './typedTime';

const FUNCTIONS = { formatDecimalHours, parseClockTime, parseDecimalHours, parseDuration };

it.each(cases)('$functionName($arguments) is $expected', (testCase) => {
  expect(FUNCTIONS[testCase.functionName](...testCase.arguments)).toBe(testCase.expected);
});

describe('parseDecimalHours', () => {
  it.each([
    [' 2,5 ', 150],
    ['2.', 120],
    ['1.75 h', 105],
    ['0.025', 2],
    ['0.0249', 1],
    ['1.025', 62],
    ['9999.99', MAX_DURATION_MIN],
  ])('parses %j as %i minutes', (text, expected) => {
    expect(parseDecimalHours(text)).toBe(expected);
  });

  it.each(['.', 'h', '10000', '9999.999', '1e3', '1 5', '1:30', 'NaN'])('rejects %j', (text) => {
    expect(parseDecimalHours(text)).toBeNull();
  });

  it('returns null or whole minutes in range for arbitrary text', () => {
    const numericText = fc.string({ unit: fc.constantFrom(...'0123456789.,-eh ') });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), numericText), (text) => {
        const minutes = parseDecimalHours(text) ?? 0;
        return Number.isInteger(minutes) && minutes >= 0 && minutes <= MAX_DURATION_MIN;
      }),
      { numRuns: 5000 },
    );
  });

  it('inverts formatDecimalHours with two decimal places', () => {
    fc.assert(
      fc.property(fc.nat(MAX_DURATION_MIN), (minutes) => {
        expect(parseDecimalHours(formatDecimalHours(minutes, 2))).toBe(minutes);
      }),
      { numRuns: 5000 },
    );
  });
});

describe('formatDecimalHours', () => {
  it('uses the published minute ranges for one decimal place', () => {
    expect(TENTHS_TABLE.map((row) => `${row.fromMin}-${row.toMin}`).join(' ')).toBe(
      '0-3 4-9 10-15 16-21 22-27 28-33 34-39 40-45 46-51 52-57 58-60',
    );
  });

  it.each([
    [-75, 2, '−1.25'],
    [-75, 1, '−1.2'],
    [-2, 1, '0.0'],
    [119, 1, '2.0'],
    [MAX_DURATION_MIN, 2, '9999.98'],
  ])('formats %i minutes with %i places as %s', (minutes, decimalPlaces, expected) => {
    expect(formatDecimalHours(minutes, decimalPlaces)).toBe(expected);
  });
});

describe('formatDecimalLabel', () => {
  it.each([
    [105, 1, '1.7 h (1.75)'],
    [107, 1, '1.8 h'],
    [105, 2, '1.75 h'],
  ])('labels %i minutes with %i places as %s', (minutes, decimalPlaces, expected) => {
    expect(formatDecimalLabel(minutes, decimalPlaces)).toBe(expected);
  });
});

it('leaves 0.6 h of a 1.3 h total after a 0.7 h part', () => {
  expect(formatDecimalRemainder(80, 40, 1)).toBe('0.6 h');
});

it('shows a part and a remainder that add up to the total', () => {
  fc.assert(
    fc.property(fc.nat(1440), fc.nat(1440), fc.constantFrom(1, 2), (partMin, restMin, places) => {
      const totalMin = partMin + restMin;
      const sum =
        Number(formatDecimalHours(partMin, places)) +
        parseFloat(formatDecimalRemainder(totalMin, partMin, places));

      expect(sum.toFixed(places)).toBe(formatDecimalHours(totalMin, places));
    }),
  );
});
