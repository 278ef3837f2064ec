import fc from 'fast-check';
import { BASE_TIME_ZONE, getValue, toBaseUtc } from '@test/duty/dutyFixtures';
import { toMin } from '@test/roster/reference/clock';
import { calculateCrewRest } from './calculateCrewRest';

const INPUT = {
  crewType: 'augmented',
  takeoffUtc: toBaseUtc('22:00'),
  timeZone: BASE_TIME_ZONE,
  flightMin: 660,
  crewCount: 3,
  restGroupSize: 1,
  excludedAfterTakeoffMin: 30,
  excludedBeforeLandingMin: 50,
};

it.each([
  [{ flightMin: 82 }, 'noRestAvailable'],
  [{ flightMin: 83 }, undefined],
  [{ flightMin: 2880 }, undefined],
  [{ flightMin: 2881 }, 'spanTooLong'],
  [{ crewCount: 1 }, 'crewCountOutOfRange'],
  [{ crewCount: 2 }, undefined],
  [{ crewCount: 30 }, undefined],
  [{ crewCount: 31 }, 'crewCountOutOfRange'],
  [{ restGroupSize: 0 }, 'restGroupSizeOutOfRange'],
  [{ restGroupSize: 2 }, undefined],
  [{ restGroupSize: 3 }, 'restGroupSizeOutOfRange'],
])('%j has errorCode %s', (overrides, errorCode) => {
  expect(calculateCrewRest({ ...INPUT, ...overrides }).errorCode).toBe(errorCode);
});

it.each([
  [false, 90, 120],
  [true, 120, 180],
])('with isDutyAbove16Hours %s, the minimums are %d and %d', (isAbove, slotMin, landingMin) => {
  expect(getValue(calculateCrewRest({ ...INPUT, isDutyAbove16Hours: isAbove }))).toMatchObject({
    minimumSlotMin: slotMin,
    minimumLandingPilotSlotMin: landingMin,
  });
});

describe('slots', () => {
  const inputArbitrary = fc
    .record({
      flightMin: fc.integer({ min: 300, max: 1200 }),
      crewCount: fc.integer({ min: 2, max: 30 }),
      restGroupSize: fc.integer({ min: 1, max: 15 }),
      excludedAfterTakeoffMin: fc.nat(120),
      excludedBeforeLandingMin: fc.nat(120),
    })
    .filter(({ crewCount, restGroupSize }) => restGroupSize < crewCount)
    .map((overrides) => ({ ...INPUT, ...overrides }));

  it('are equal, consecutive and as long as the available period allows', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const { slots, slotMin } = getValue(calculateCrewRest(input));
        const takeoffMin = toMin(input.takeoffUtc);

        let cursorMin = takeoffMin + input.excludedAfterTakeoffMin;
        for (const slot of slots) {
          expect([toMin(slot.fromUtc), toMin(slot.toUtc)]).toEqual([
            cursorMin,
            cursorMin + slotMin,
          ]);
          cursorMin += slotMin;
        }
        const unusedMin = takeoffMin + input.flightMin - input.excludedBeforeLandingMin - cursorMin;
        expect(unusedMin).toBeGreaterThanOrEqual(0);
        expect(unusedMin).toBeLessThan(slots.length);
      }),
    );
  });

  it('give each crew member one rest, in groups of at most restGroupSize', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const memberCounts = getValue(calculateCrewRest(input)).slots.map(
          (slot) => slot.memberCount,
        );

        expect(memberCounts.reduce((total, count) => total + count)).toBe(input.crewCount);
        expect(Math.max(...memberCounts)).toBe(input.restGroupSize);
        expect(Math.min(...memberCounts)).toBeGreaterThan(0);
      }),
    );
  });
});
