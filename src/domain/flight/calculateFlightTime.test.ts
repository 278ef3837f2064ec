import fc from 'fast-check';
import cases from '@test/fixtures/cases/flight.json';
import { MAX_SPAN_MIN } from '@/constants/time';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { formatClockTime } from '@/domain/time/typedTime';
import { flightOutputSchema } from '@/models/flight';
import { calculateFlightTime } from './calculateFlightTime';
import { createSunTrack, getElevationDeg } from './solarElevation';
import { createGreatCircleArc } from './sphere';

const findInput = (name) => cases.find((testCase) => testCase.name === name).input;
const AUTO_INPUT = findInput('westbound dusk, block basis');
const MANUAL_INPUT = cases[0].input;

const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((n) => n / 100);
const coordinates = fc.record({ lat: degrees(90), lon: degrees(180) });
const clockTime = fc.nat(1439).map(formatClockTime);
const span = fc
  .tuple(
    fc.integer({ min: toEpochMin('2015-01-01'), max: toEpochMin('2040-01-01') }),
    fc.integer({ min: 1, max: MAX_SPAN_MIN }),
  )
  .map(([startMin, totalMin]) => ({
    startUtc: toUtcIso(startMin),
    endUtc: toUtcIso(startMin + totalMin),
  }));

function createInputArbitrary(fields) {
  return fc
    .tuple(span, fc.record(fields))
    .map(([times, values]) => ({ ...times, ...values }))
    .filter((input) => calculateFlightTime(input).ok);
}

const autoInput = createInputArbitrary({
  mode: fc.constant('auto'),
  basis: fc.constantFrom('block', 'air'),
  origin: coordinates,
  destination: coordinates,
  speedKt: fc.integer({ min: 80, max: 600 }),
  sunType: fc.constantFrom('exact', 'civil'),
});
const manualInput = createInputArbitrary({
  mode: fc.constant('manual'),
  timeZone: fc.constantFrom('UTC', 'America/Sao_Paulo', 'Europe/Lisbon', 'Asia/Kathmandu'),
  sunriseLocal: clockTime,
  sunsetLocal: clockTime,
});
const anyInput = fc.oneof(autoInput, manualInput);

/** Evaluates every minute, as the definition of night time reads. */
function countNightMinutes(input) {
  const startMin = toEpochMin(input.startUtc);
  const totalMin = toEpochMin(input.endUtc) - startMin;
  const arc = createGreatCircleArc(input.origin, input.destination);
  const sunTrack = createSunTrack(startMin, totalMin);
  const estimatedAirMin = ((arc.angleRad * 3440.065) / input.speedKt) * 60;
  const groundMin = input.basis === 'block' ? Math.max(totalMin - estimatedAirMin, 0) : 0;
  let nightMin = 0;
  for (let elapsedMin = 0.5; elapsedMin < totalMin; elapsedMin += 1) {
    const fraction = (elapsedMin - groundMin / 2) / (totalMin - groundMin) || 0;
    const position = arc.getPoint(Math.min(Math.max(fraction, 0), 1));
    const elevationDeg = getElevationDeg(position, sunTrack.getPoint(elapsedMin));
    if (elevationDeg < (input.sunType === 'civil' ? -6 : -0.833)) nightMin += 1;
  }
  return nightMin;
}

it.each(cases)('$name', ({ input, expected, toleranceMin = 0 }) => {
  const { value } = calculateFlightTime(input);

  expect(value.totalMin).toBe(expected.totalMin);
  expect(Math.abs(value.dayMin - expected.dayMin)).toBeLessThanOrEqual(toleranceMin);
  expect(Math.abs(value.nightMin - expected.nightMin)).toBeLessThanOrEqual(toleranceMin);
});

describe('route', () => {
  it('reports distance, ground time and the light at both ends', () => {
    expect(calculateFlightTime(AUTO_INPUT).value.route).toMatchObject({
      distanceNm: 1532,
      groundMin: 30,
      isTimeBelowEstimate: false,
      isDepartureAtNight: false,
      isArrivalAtNight: true,
    });
  });

  it.each(['block', 'air'])('flags a time below distance / speedKt on the %s basis', (basis) => {
    const { route } = calculateFlightTime({ ...AUTO_INPUT, basis, speedKt: 300 }).value;

    expect(route).toMatchObject({ groundMin: 0, isTimeBelowEstimate: true });
  });

  it('is absent in manual mode', () => {
    expect(calculateFlightTime(MANUAL_INPUT).value.route).toBeUndefined();
  });
});

it('accepts a daylight window that wraps midnight', () => {
  const input = { ...MANUAL_INPUT, timeZone: 'UTC', sunriseLocal: '21:00', sunsetLocal: '09:00' };

  expect(calculateFlightTime(input).value).toMatchObject({ nightMin: 60, dayMin: 90 });
});

it.each([
  ['endNotAfterStart', { ...AUTO_INPUT, endUtc: AUTO_INPUT.startUtc }],
  ['spanTooLong', { ...AUTO_INPUT, endUtc: '2026-06-23T19:31:00.000Z' }],
  ['missingAirport', { ...AUTO_INPUT, destination: undefined }],
  ['speedOutOfRange', { ...AUTO_INPUT, speedKt: 79 }],
  ['speedOutOfRange', { ...AUTO_INPUT, speedKt: 601 }],
  ['speedOutOfRange', { ...AUTO_INPUT, speedKt: NaN }],
  ['antipodalAirports', { ...AUTO_INPUT, destination: { lat: 8.127, lon: 145.077 } }],
  ['missingSunTimes', { ...MANUAL_INPUT, sunsetLocal: undefined }],
  ['sunriseEqualsSunset', { ...MANUAL_INPUT, sunsetLocal: '06:00' }],
  ['unknownTimeZone', { ...MANUAL_INPUT, timeZone: 'America/Atlantis' }],
])('fails with %s', (errorCode, input) => {
  expect(calculateFlightTime(input)).toEqual({ ok: false, errorCode });
});

describe('properties', () => {
  it('sums the day and night segments to dayMin, nightMin and totalMin', () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        const { totalMin, dayMin, nightMin, segments } = calculateFlightTime(input).value;
        const sumMinutes = (isNight) =>
          segments
            .filter((segment) => segment.isNight === isNight)
            .reduce((sum, { fromUtc, toUtc }) => sum + toEpochMin(toUtc) - toEpochMin(fromUtc), 0);

        expect([sumMinutes(false), sumMinutes(true)]).toEqual([dayMin, nightMin]);
        expect(dayMin + nightMin).toBe(totalMin);
      }),
    );
  });

  it('covers the flight exactly with alternating segments', () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        const { segments } = calculateFlightTime(input).value;

        expect([...segments.map(({ fromUtc }) => fromUtc), input.endUtc]).toEqual([
          input.startUtc,
          ...segments.map(({ toUtc }) => toUtc),
        ]);
        expect(segments.some(({ isNight }, i) => isNight === segments[i + 1]?.isNight)).toBe(false);
      }),
    );
  });

  it('never has more civil night than exact night', () => {
    fc.assert(
      fc.property(autoInput, (input) => {
        const getNightMin = (sunType) => calculateFlightTime({ ...input, sunType }).value.nightMin;

        expect(getNightMin('civil')).toBeLessThanOrEqual(getNightMin('exact'));
      }),
    );
  });

  it('equals an evaluation of every minute', () => {
    fc.assert(
      fc.property(autoInput, (input) => {
        expect(calculateFlightTime(input).value.nightMin).toBe(countNightMinutes(input));
      }),
      { numRuns: 500 },
    );
  });

  it('returns an output that is unchanged by JSON and schema validation', () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        const { value } = calculateFlightTime(input);

        expect(flightOutputSchema.parse(JSON.parse(JSON.stringify(value)))).toEqual(value);
      }),
    );
  });
});
