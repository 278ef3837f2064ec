import { checkReportAfterEarlyMornings } from '@/domain/roster/checks/reportAfterEarlyMornings';
import { toMinutes } from '@/domain/time/duration';
import { createCumulativeLimit } from './cumulativeLimits';
import {
  createFatigueInterruption,
  createFatigueRuleSet,
  createFatigueWorkLimits,
} from './fatigueRules';
import { ALL_CREWS, type InterruptionRule, type RuleSet } from './ruleSet';

/** B117.23(a) and (c), and C117.23(a) and (c). */
export const AIR_TRANSPORT_REST = {
  floorMin: toMinutes(12),
  /** Duty beyond this length is added to the rest, multiplied by excessDutyFactor. */
  dutyThresholdMin: toMinutes(12),
  excessDutyFactor: 2,
};

/** B117.11(a) and C117.11(a). */
const AIRLINE_MAX_SPLIT_DUTY_MIN = toMinutes(14);

export function getExcessDutyRestMin(lengthMin: number): number {
  const { dutyThresholdMin, excessDutyFactor } = AIR_TRANSPORT_REST;
  return excessDutyFactor * Math.max(0, lengthMin - dutyThresholdMin);
}

/** Returns what Appendices B and C have in common. */
export function createAirTransportRuleSet(appendix: 'B' | 'C'): RuleSet {
  const ruleSet = createFatigueRuleSet(appendix);
  const interruption = {
    ...createFatigueInterruption(appendix),
    usesAcclimatisation: appendix === 'B',
  };
  const airlineInterruption: InterruptionRule = {
    ...interruption,
    caps: interruption.caps && { ...interruption.caps, maxDutyMin: AIRLINE_MAX_SPLIT_DUTY_MIN },
    needsAwayFromBase: true,
    isLimitedToOneIn168Hours: true,
  };
  const hoursIn28Days = { jet: 90, turboprop: 95, piston: 96, helicopter: 93 };
  const hoursIn365Days = { jet: 900, turboprop: 950, piston: 960, helicopter: 930 };
  const flightCitationId = `${appendix}117.25` as const;
  return {
    ...ruleSet,
    isAirline: null,
    inputs: { ...ruleSet.inputs, legCount: ALL_CREWS, isTrainingFlight: ALL_CREWS },
    delay: {
      maxPostponementMin: toMinutes(4),
      freshDutyMin: toMinutes(10),
      countsAsStandbyAboveMin: toMinutes(3),
      citationId: `${appendix}117.15`,
    },
    getInterruptionRule: (isAirline) => (isAirline ? airlineInterruption : interruption),
    otherBaseAirportRest: {
      code: 'otherBaseAirport',
      durationMin: toMinutes(1),
      citationId: `${appendix}117.21`,
    },
    allowsReducedRest: true,
    cumulativeLimits: [
      createCumulativeLimit(
        'flight',
        { unit: 'days', dayCount: 28 },
        hoursIn28Days,
        flightCitationId,
      ),
      createCumulativeLimit(
        'flight',
        { unit: 'days', dayCount: 365 },
        hoursIn365Days,
        flightCitationId,
      ),
      ...createFatigueWorkLimits(`${appendix}117.27`),
    ],
    checks: [...ruleSet.checks, checkReportAfterEarlyMornings],
  };
}
