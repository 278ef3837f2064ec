import fc from 'fast-check';
import cases from '@test/fixtures/cases/solar.json';
import { MAX_SPAN_MIN } from '@/constants/time';
import { toEpochMin } from '@/domain/time/instant';
import { createSunTrack, getElevationDeg, getSubsolarPoint } from './solarElevation';
import { toUnitVector } from './sphere';

function getSolarElevationDeg(epochMin, lat, lon) {
  const sun = getSubsolarPoint(epochMin);
  return getElevationDeg(toUnitVector(lat, lon), toUnitVector(sun.lat, sun.lon));
}

it.each(cases)('is within 0.015° of the reference at $utc, $lat, $lon', (testCase) => {
  const elevationDeg = getSolarElevationDeg(toEpochMin(testCase.utc), testCase.lat, testCase.lon);

  expect(Math.abs(elevationDeg - testCase.expectedElevationDeg)).toBeLessThan(0.015);
});

it('interpolates within 0.005° of direct evaluation over any accepted span', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: toEpochMin('2000-01-01'), max: toEpochMin('2060-01-01') }),
      fc.integer({ min: 1, max: MAX_SPAN_MIN }),
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      (startMin, durationMin, lat, lon) => {
        const sun = createSunTrack(startMin, durationMin).getPoint(durationMin / 2);
        const interpolatedDeg = getElevationDeg(toUnitVector(lat, lon), sun);
        const directDeg = getSolarElevationDeg(startMin + durationMin / 2, lat, lon);

        expect(Math.abs(interpolatedDeg - directDeg)).toBeLessThan(0.005);
      },
    ),
    { numRuns: 1000 },
  );
});
