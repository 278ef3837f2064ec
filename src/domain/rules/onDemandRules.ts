import { checkConsecutiveEarlyStarts } from '@/domain/roster/checks/consecutiveEarlyStarts';
import { checkNightOffAroundEarlyMornings } from '@/domain/roster/checks/nightOffAroundEarlyMornings';
import { toMinutes } from '@/domain/time/duration';
import { createFatigueRuleSet } from './fatigueRules';
import { EARLY_MORNING_WINDOW, EARLY_START_WINDOW } from './figures';
import {
  createTripZoneRest,
  findBandRestMin,
  type RestBand,
  STATUTORY_REST_BANDS,
} from './restParts';
import { ALL_CREWS, type RestQuery, type RuleSet, SINGLE_CREW } from './ruleSet';

/** D117.23(a)(1) and E117.23(a)(1): the law's bands, and a longer rest beyond 18 h. */
export const ON_DEMAND_REST_BANDS: readonly RestBand[] = [
  ...STATUTORY_REST_BANDS.map((band) => ({
    ...band,
    maxDutyHours: Math.min(band.maxDutyHours, 18),
  })),
  { maxDutyHours: Infinity, restHours: 30 },
];

/** D117.23(b) and E117.23(a)(2): a single crew, after the WOCL or a madrugada. */
export const REST_AFTER_NIGHT_MIN = toMinutes(15);

/** Here 06:00 is in the madrugada, because the early start begins at 06:01 (117.3(m)-II). */
export const ON_DEMAND_EARLY_MORNING_WINDOW = {
  ...EARLY_MORNING_WINDOW,
  endMin: EARLY_START_WINDOW.startMin,
};

/**
 * Returns what Appendices D and E have in common. `getSingleCrewRestMin` gives the least rest after
 * a single crew's duty with legs.
 */
export function createOnDemandRuleSet(
  appendix: 'D' | 'E',
  getSingleCrewRestMin: (query: RestQuery) => number,
): RuleSet {
  const ruleSet = createFatigueRuleSet(appendix);
  return {
    ...ruleSet,
    inputs: {
      ...ruleSet.inputs,
      zonesCrossed: ALL_CREWS,
      endsTripAtBase: ALL_CREWS,
      usesLocalWocl: SINGLE_CREW,
    },
    bodyClock: 'localOnLongTrip',
    delay: {
      maxPostponementMin: toMinutes(3),
      freshDutyMin: Infinity,
      countsAsStandbyAboveMin: Infinity,
      citationId: `${appendix}117.15`,
    },
    listRestParts(query) {
      const { duty, lengthMin, endedTripZoneCount } = query;
      const isSingleCrewFlight = duty.entry.crewType === 'single' && duty.hasLegs;
      const durationMin = Math.max(
        findBandRestMin(ON_DEMAND_REST_BANDS, lengthMin),
        isSingleCrewFlight ? getSingleCrewRestMin(query) : 0,
      );
      return [
        { code: 'base', durationMin, citationId: ruleSet.restCitationId },
        createTripZoneRest(endedTripZoneCount),
      ];
    },
    earlyMornings: { ...ruleSet.earlyMornings, window: ON_DEMAND_EARLY_MORNING_WINDOW },
    checks: [...ruleSet.checks, checkNightOffAroundEarlyMornings, checkConsecutiveEarlyStarts],
  };
}
