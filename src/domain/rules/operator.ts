import { createDailyWindow, resolveDailyWindow } from '@/domain/time/dailyWindow';
import type { AppSettings } from '@/models/settings';
import { LAW, STATUTORY_INTERRUPTION } from './law';
import type { NightRule, RuleSet } from './ruleSet';
import { toConvertedNightMin } from './statutoryNight';

/** The operator's own window, in the zone of the report. Post-flight time is never night. */
const OPERATOR_NIGHT: NightRule = {
  findIntervals(duty, { nightStart, nightEnd }) {
    const work = { fromMin: duty.fromMin, toMin: duty.cutoffMin ?? duty.toMin };
    return resolveDailyWindow(createDailyWindow(nightStart, nightEnd), duty.startAirport.tz, work);
  },
  convertMinutes: (nightRawMin) => Math.round(toConvertedNightMin(nightRawMin)),
  hasStrictReading: false,
};

/**
 * The law with the duty limits and counting of the operator's settings, which convert night time
 * only in a split duty. No finding and no rest depends on it.
 */
export function createOperatorRuleSet(settings: AppSettings, isSplitDuty: boolean): RuleSet {
  return {
    ...LAW,
    enforcesInternationalDoubleCrew: false,
    night: isSplitDuty ? OPERATOR_NIGHT : null,
    readTable(query) {
      const limit = LAW.readTable(query);
      const maxDutyMin = settings.operatorDutyLimitsMin[query.duty.entry.crewType];
      return (
        limit && {
          ...limit,
          maxDutyMin,
          steps: [{ code: 'table', maxDutyMin, citationId: 'art37' }],
        }
      );
    },
    getInterruptionRule: () => ({
      ...STATUTORY_INTERRUPTION,
      lengthRangeMin: { min: settings.breakMinMin, max: settings.breakMaxMin },
      creditRatio: settings.breakCreditRatio,
    }),
  };
}
