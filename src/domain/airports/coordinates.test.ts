import fc from 'fast-check';
import { formatCoordinate, parseCoordinate } from './coordinates';

it.each([
  ['-23.435556', 'lat', -23.435556],
  [' −23,435556 ', 'lat', -23.435556],
  ['23.435556° S', 'lat', -23.435556],
  ['23 26 08S', 'lat', -23.435556],
  ['s 23 26 08', 'lat', -23.435556],
  ['-23 26 08', 'lat', -23.435556],
  ['232608S', 'lat', -23.435556],
  ['23°26\'08"S', 'lat', -23.435556],
  ['23º 26’ 08” S', 'lat', -23.435556],
  ['23 26,5 S', 'lat', -23.441667],
  ['00 03 02N', 'lat', 0.050556],
  ['00 30 00S', 'lat', -0.5],
  ['0030S', 'lat', -0.5],
  ['2326.5S', 'lat', -23.441667],
  ['04628W', 'lon', -46.466667],
  ['00030W', 'lon', -0.5],
  ['046W', 'lon', -46],
  ['2,84', 'lat', 2.84],
  ['-0', 'lat', 0],
  ['046 28 23W', 'lon', -46.473056],
  ['0462823W', 'lon', -46.473056],
  ['46 28 23 O', 'lon', -46.473056],
  ['008 34 14L', 'lon', 8.570556],
  ['180', 'lon', 180],
])('parses %j as %s %d', (text, axis, value) => {
  expect(parseCoordinate(text, axis)).toEqual({ ok: true, value });
});

it.each([
  ['', 'lat', 'invalidFormat'],
  ['sul', 'lat', 'invalidFormat'],
  ['-23 26 08S', 'lat', 'invalidFormat'],
  ['23.5 26S', 'lat', 'invalidFormat'],
  ['-23.4, -46.4', 'lat', 'invalidFormat'],
  [`0.${'1'.repeat(40)}`, 'lat', 'invalidFormat'],
  ['030S', 'lat', 'invalidFormat'],
  ['00302N', 'lat', 'invalidFormat'],
  ['0030', 'lat', 'missingHemisphere'],
  ['23 26 08', 'lat', 'missingHemisphere'],
  ['046 28 23W', 'lat', 'wrongHemisphere'],
  ['23 26 08S', 'lon', 'wrongHemisphere'],
  ['23 60 00S', 'lat', 'invalidMinutes'],
  ['23 26 60S', 'lat', 'invalidMinutes'],
  ['90 00 01N', 'lat', 'outOfRange'],
  ['-180.1', 'lon', 'outOfRange'],
])('rejects %j as %s with %s', (text, axis, errorCode) => {
  expect(parseCoordinate(text, axis)).toEqual({ ok: false, errorCode });
});

it.each([
  [-23.435556, 'lat', '23 26 08S'],
  [-46.473056, 'lon', '046 28 23W'],
  [8.99999, 'lon', '009 00 00E'],
])('formats %d as %s %s', (valueDeg, axis, expected) => {
  expect(formatCoordinate(valueDeg, axis)).toBe(expected);
});

it('parses a formatted longitude to within half a second', () => {
  fc.assert(
    fc.property(fc.double({ min: -180, max: 180, noNaN: true }), (valueDeg) => {
      const { value } = parseCoordinate(formatCoordinate(valueDeg, 'lon'), 'lon');

      expect(Math.abs(value - valueDeg)).toBeLessThan(0.51 / 3600);
    }),
  );
});

it('returns an error or a latitude in range for arbitrary text', () => {
  const coordinateText = fc.string({ unit: fc.constantFrom(...'0123456789 .,-+°\'"NSEWe') });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), coordinateText), (text) => {
      const result = parseCoordinate(text, 'lat');
      return !result.ok || Math.abs(result.value) <= 90;
    }),
    { numRuns: 10_000 },
  );
});
