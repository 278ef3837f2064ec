import fc from 'fast-check';
import { MINUTES_PER_DAY } from '@/constants/time';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import { type AppSettings, DEFAULT_SETTINGS } from '@/models/settings';
import { AIRPORTS } from './generatorAirports';

export const CAREER_SETTINGS: AppSettings = {
  ...DEFAULT_SETTINGS,
  applicableRegulation: 'B',
  baseAirport: AIRPORTS.GRU,
  isBaseTimeZoneConfirmed: true,
  hasAgreementAbove12Hours: true,
};

/** Midnight at the base after the last generated day. */
const CAREER_END_MIN = toEpochMin('2027-04-01T03:00:00Z');
/** Each day of an 11-day cycle: a duty's leg count, or 0 for a day off. An even sum ends at base. */
const CYCLE_LEG_COUNTS = [3, 4, 3, 2, 0, 3, 4, 3, 4, 0, 0];
const OUTSTATIONS = [AIRPORTS.SDU, AIRPORTS.CNF, AIRPORTS.BSB, AIRPORTS.POA, AIRPORTS.CGB];

const dayArbitrary = fc.record({
  reportMinuteOfDay: fc.integer({ min: 330, max: 690 }),
  blockMin: fc.integer({ min: 45, max: 70 }),
  turnaroundMin: fc.integer({ min: 35, max: 70 }),
  outstation: fc.constantFrom(...OUTSTATIONS),
});
type Day = typeof dayArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/**
 * Returns an airline roster that ends with March 2027: about 265 duties and 860 legs a year, with
 * an occasional finding. The last year is the same for every `yearCount`.
 */
export function generateCareer(yearCount: number, seed = 117): RosterEntry[] {
  const cycleCount = Math.ceil((yearCount * 365) / CYCLE_LEG_COUNTS.length);
  const dayCount = cycleCount * CYCLE_LEG_COUNTS.length;
  const days = fc.sample(dayArbitrary, { numRuns: dayCount, seed, unbiased: true }).reverse();

  let airport = AIRPORTS.GRU;
  return days.map((day, dayIndex) => {
    const dayStartMin = CAREER_END_MIN - (dayCount - dayIndex) * MINUTES_PER_DAY;
    const id = `career-${dayStartMin}`;
    const legCount = CYCLE_LEG_COUNTS[dayIndex % CYCLE_LEG_COUNTS.length] ?? 0;
    if (legCount === 0) {
      const startMin = dayStartMin + 330;
      const endUtc = toUtcIso(startMin + MINUTES_PER_DAY);
      return { kind: 'dayOff', id, startUtc: toUtcIso(startMin), endUtc };
    }
    const reportMin = dayStartMin + day.reportMinuteOfDay;
    const legs = createLegs(airport, legCount, reportMin + 45, day);
    airport = legs.at(-1)?.destination ?? airport;
    const reportUtc = toUtcIso(reportMin);
    return {
      kind: 'duty',
      id,
      reportUtc,
      crewType: 'single',
      activities: legs,
    } satisfies DutyEntry;
  });
}

function createLegs(firstOrigin: Airport, legCount: number, offBlockMin: number, day: Day): Leg[] {
  const legs: Leg[] = [];
  for (let legIndex = 0; legIndex < legCount; legIndex += 1) {
    const origin = legs.at(-1)?.destination ?? firstOrigin;
    const startMin = offBlockMin + legIndex * (day.blockMin + day.turnaroundMin);
    legs.push({
      kind: 'leg',
      origin,
      destination: origin === AIRPORTS.GRU ? day.outstation : AIRPORTS.GRU,
      isPositioning: false,
      startUtc: toUtcIso(startMin),
      endUtc: toUtcIso(startMin + day.blockMin),
    });
  }
  return legs;
}
