import fc from 'fast-check';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { AIRPORTS } from './generatorAirports';

const { GRU, CGH, BSB, SDU, REC, CGB, MAO, RBR, FEN, EZE, SID, MIA, LIS, CDG, LAX, DXB, DEL, AKL } =
  AIRPORTS;
const DOMESTIC_AIRPORTS = [GRU, GRU, GRU, CGH, BSB, SDU, REC, CGB, MAO, RBR, FEN];
const FOREIGN_AIRPORTS = [EZE, SID, MIA, LIS, CDG, LAX, DXB, DEL, AKL];

/** Multiples of 15 min land on the limits' boundaries; the jitter lands beside them. */
function createMinutesArbitrary(minHours, maxHours) {
  const quarterHours = fc.integer({ min: minHours * 4, max: maxHours * 4 });
  const jitterMin = fc.constantFrom(0, 0, 0, 0, 0, 0, 1, -1);
  return fc.tuple(quarterHours, jitterMin).map(([count, jitter]) => count * 15 + jitter);
}

/** Gives `arbitrary` once in `frequency` runs, and `undefined` otherwise. */
function createRareArbitrary(arbitrary, frequency) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: frequency - 1 }, arbitrary);
}

const gapArbitrary = fc.oneof(
  { arbitrary: createMinutesArbitrary(9, 20), weight: 6 },
  createMinutesArbitrary(0.25, 4),
  createMinutesArbitrary(20, 70),
);

const legArbitrary = fc.record({
  groundMin: createMinutesArbitrary(0.5, 1.25),
  blockMin: fc.oneof(
    { arbitrary: createMinutesArbitrary(0.75, 3), weight: 8 },
    createMinutesArbitrary(3, 11),
  ),
  destination: fc.oneof(
    { arbitrary: fc.constantFrom(...DOMESTIC_AIRPORTS), weight: 7 },
    fc.constantFrom(...FOREIGN_AIRPORTS),
  ),
  isPositioning: createRareArbitrary(fc.constant(true), 8),
});

const dutyArbitrary = fc.record({
  kind: fc.constant('duty'),
  gapMin: gapArbitrary,
  legs: fc.oneof(
    { arbitrary: fc.array(legArbitrary, { minLength: 1, maxLength: 3 }), weight: 5 },
    fc.array(legArbitrary, { maxLength: 7, size: 'max' }),
  ),
  openingKind: createRareArbitrary(fc.constantFrom('reserve', 'ground'), 7),
  openingMin: createMinutesArbitrary(1, 7),
  interruptionMin: createRareArbitrary(createMinutesArbitrary(2.75, 10.25), 6),
  delayMin: createRareArbitrary(createMinutesArbitrary(0.5, 11), 8),
  releaseMin: createRareArbitrary(createMinutesArbitrary(0.25, 1.5), 8),
  fields: fc.record({
    crewType: fc.constantFrom('single', 'single', 'single', 'single', 'augmented', 'double'),
    restClass: fc.constantFrom(1, 2, 3),
    pilotCount: fc.constantFrom(1, 2),
    isLongDuty: createRareArbitrary(fc.constant(true), 8),
    isTrainingFlight: createRareArbitrary(fc.constant(true), 15),
    isExtended: createRareArbitrary(fc.constant(true), 8),
  }),
});

const periodArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('standby'),
    gapMin: gapArbitrary,
    lengthMin: createMinutesArbitrary(2, 13),
  }),
  fc.record({
    kind: fc.constantFrom('dayOff', 'dayOff', 'leave'),
    gapMin: gapArbitrary,
    lengthMin: fc.constantFrom(1440, 1440, 2880),
  }),
);

function createDuty(plan, originalReportMin, firstAirport) {
  const reportMin = originalReportMin + (plan.delayMin ?? 0);
  const duty = { kind: 'duty', reportUtc: toUtcIso(reportMin), activities: [], ...plan.fields };
  let airport = firstAirport;
  let cursorMin = reportMin;

  function takeSpan(lengthMin) {
    const startUtc = toUtcIso(cursorMin);
    cursorMin += lengthMin;
    return { startUtc, endUtc: toUtcIso(cursorMin) };
  }

  if (plan.delayMin) duty.originalReportUtc = toUtcIso(originalReportMin);
  if (plan.openingKind || plan.legs.length === 0) {
    duty.activities.push({
      kind: plan.openingKind ?? 'ground',
      airport,
      ...takeSpan(plan.openingMin),
    });
  }
  for (const [
    legIndex,
    { groundMin, blockMin, destination, isPositioning = false },
  ] of plan.legs.entries()) {
    cursorMin += groundMin;
    if (legIndex === 1 && plan.interruptionMin) {
      const { startUtc, endUtc } = takeSpan(plan.interruptionMin);
      duty.interruption = { fromUtc: startUtc, toUtc: endUtc };
      cursorMin += 30;
    }
    duty.activities.push({
      kind: 'leg',
      origin: airport,
      destination,
      isPositioning,
      ...takeSpan(blockMin),
    });
    airport = destination;
  }
  if (plan.releaseMin) duty.releaseUtc = takeSpan(plan.releaseMin).endUtc;
  // 45 min is the longer post-flight time, so the next entry never overlaps.
  return { duty, airport, endMin: cursorMin + 45 };
}

function createEntries(plans, firstMin, base) {
  let airport = base;
  let cursorMin = firstMin;
  return plans.map((plan, planIndex) => {
    const id = `e${planIndex + 1}`;
    const startMin = cursorMin + plan.gapMin;
    if (plan.kind !== 'duty') {
      cursorMin = startMin + plan.lengthMin;
      return { id, kind: plan.kind, startUtc: toUtcIso(startMin), endUtc: toUtcIso(cursorMin) };
    }
    const created = createDuty(plan, startMin, airport);
    [airport, cursorMin] = [created.airport, created.endMin];
    return { id, ...created.duty };
  });
}

/** Gives `{ entries, settings }` under `regulation`: no overlaps, and many findings of each kind. */
export function createRosterArbitrary(regulation) {
  return fc
    .record({
      plans: fc.array(fc.oneof({ arbitrary: dutyArbitrary, weight: 4 }, periodArbitrary), {
        minLength: 1,
        maxLength: 24,
        size: 'max',
      }),
      // The first rosters cross the start of daylight saving in the north, and the second a year's end.
      firstUtc: fc.constantFrom('2027-03-12T03:00:00Z', '2027-12-20T03:00:00Z'),
      profile: fc.record({
        baseAirport: fc.constantFrom(GRU, GRU, MAO),
        isAirline: fc.boolean(),
        crewRole: fc.constantFrom('flight', 'cabin'),
        hasAgreementAbove12Hours: fc.boolean(),
      }),
    })
    .map(({ plans, firstUtc, profile }) => ({
      entries: createEntries(plans, toEpochMin(firstUtc), profile.baseAirport),
      settings: {
        ...DEFAULT_SETTINGS,
        ...profile,
        applicableRegulation: regulation,
        baseTimeZone: profile.baseAirport.tz,
      },
    }));
}
