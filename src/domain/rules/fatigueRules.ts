import type { CitationId } from '@/constants/citations';
import { checkDutiesWithFourEarlyMornings } from '@/domain/roster/checks/dutiesWithFourEarlyMornings';
import { checkSingleDayOffReport } from '@/domain/roster/checks/singleDayOffReport';
import { toMinutes } from '@/domain/time/duration';
import { createCumulativeLimit, type CumulativeLimit } from './cumulativeLimits';
import { LAW, MONTHLY_WORK_HOURS, STATUTORY_INTERRUPTION } from './law';
import {
  ALL_CREWS,
  type InterruptionRule,
  type RuleSet,
  SINGLE_CREW,
  type StandbyRule,
} from './ruleSet';

/** The appendices that need fatigue risk management (GRF). They number their sections alike. */
export type FatigueAppendix = 'B' | 'C' | 'D' | 'E';

/** Section 117.19: a single crew's standby and duty together. */
export const MAX_STANDBY_AND_DUTY_MIN = toMinutes(16);
/** B117.19(a)(6) and D117.19(a)(5): a larger crew loses the standby beyond this length. */
export const LARGER_CREW_FREE_STANDBY_MIN = toMinutes(8);

/** Section 117.11, for an operator that is not an airline. */
export function createFatigueInterruption(appendix: FatigueAppendix): InterruptionRule {
  return {
    ...STATUTORY_INTERRUPTION,
    lengthRangeMin: { ...STATUTORY_INTERRUPTION.lengthRangeMin, max: toMinutes(10) },
    excludesShortAtNight: true,
    caps: { maxDutyMin: toMinutes(16), maxRemainingMin: toMinutes(6) },
    needsAwayFromBase: false,
    citationId: `${appendix}117.11`,
  };
}

/** Section 117.19. `getMaxTotalMin` limits a single crew's standby and duty together. */
export function createFatigueStandby(
  appendix: FatigueAppendix,
  options: { limitsLargerCrews: boolean; getMaxTotalMin?(pilotCount: 1 | 2): number },
): StandbyRule {
  return {
    restAfterUncalledMin: toMinutes(10),
    limitDuty(maxDutyMin, standbyMin, { entry }) {
      if (entry.crewType === 'single') {
        const maxTotalMin =
          options.getMaxTotalMin?.(entry.pilotCount ?? 1) ?? MAX_STANDBY_AND_DUTY_MIN;
        return Math.min(maxDutyMin, maxTotalMin - standbyMin);
      }
      const excessMin = Math.max(0, standbyMin - LARGER_CREW_FREE_STANDBY_MIN);
      return options.limitsLargerCrews ? maxDutyMin - excessMin : maxDutyMin;
    },
    citationId: `${appendix}117.19`,
  };
}

/** B117.27, C117.27 and E117.27. */
export function createFatigueWorkLimits(citationId: CitationId): CumulativeLimit[] {
  return [
    createCumulativeLimit('work', { unit: 'days', dayCount: 7 }, 60, citationId),
    createCumulativeLimit('work', { unit: 'days', dayCount: 14 }, 100, citationId),
    createCumulativeLimit('work', { unit: 'month' }, MONTHLY_WORK_HOURS, citationId),
  ];
}

/** Returns the law with the changes that Appendices B to E have in common. */
export function createFatigueRuleSet(appendix: FatigueAppendix): RuleSet {
  const interruption = createFatigueInterruption(appendix);
  return {
    ...LAW,
    regulation: appendix,
    inputs: {
      delay: ALL_CREWS,
      standby: SINGLE_CREW,
      interruption: SINGLE_CREW,
      agreement: SINGLE_CREW,
    },
    night: null,
    getInterruptionRule: () => interruption,
    standby: createFatigueStandby(appendix, { limitsLargerCrews: false }),
    needsAgreementAbove12Hours: true,
    getExtension: () => ({
      dutyMin: 60,
      flightMin: 30,
      isBoundByCumulativeLimits: true,
      citationId: `${appendix}117.17`,
    }),
    restCitationId: `${appendix}117.23`,
    earlyMornings: {
      ...LAW.earlyMornings,
      runsAcrossFreeDay: true,
      restartLocalNightCount: 2,
      citationId: `${appendix}117.29`,
    },
    checks: [...LAW.checks, checkSingleDayOffReport, checkDutiesWithFourEarlyMornings],
  };
}
