import type { CitationId } from '@/constants/citations';
import { toUtcIso } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { AirTaxiInput } from '@/models/dutyInput';
import type { ConditionCode, DutyLimit } from '@/models/dutyOutput';
import type { AppSettings, Regulation } from '@/models/settings';
import { countDuty, type DutyPlan, findLatestCutoff } from './countedDuty';
import { createDutySegments } from './dutySegments';
import { EXTENSION_CITATION_IDS, EXTENSION_MIN, toMinutes } from './limitTables';
import { calculateMinimumRest } from './minimumRest';

/** Lei 13.475, art. 19 §4: a longer single-crew duty needs a collective agreement. */
export const COLLECTIVE_AGREEMENT_THRESHOLD_MIN = toMinutes(12);

/** What one rule set decides about a duty. `createDutyLimit` derives the rest of the result. */
export interface LimitRule {
  regulation: Regulation;
  plan: DutyPlan;
  maxDutyMin: number;
  maxFlightMin: number | null;
  citationIds: CitationId[];
  conditionCodes?: ConditionCode[];
  tableCell?: DutyLimit['tableCell'];
  woclIntervals?: Interval[];
  extensionMin?: number;
  /** Defaults to maxDutyMin + extensionMin. */
  extendedDutyMin?: number;
}

export function createDutyLimit(
  rule: LimitRule,
  input: AirTaxiInput,
  settings: AppSettings,
): DutyLimit {
  const { regulation, plan, maxDutyMin, extensionMin = EXTENSION_MIN } = rule;
  const cutoffMin = findLatestCutoff(plan, maxDutyMin);
  const extendedCutoffMin = findLatestCutoff(
    plan,
    rule.extendedDutyMin ?? maxDutyMin + extensionMin,
  );
  return {
    maxDutyMin,
    maxFlightMin: rule.maxFlightMin,
    postFlightMin: plan.postFlightMin,
    latestCutoffUtc: toUtcIso(cutoffMin),
    dutyEndUtc: toUtcIso(cutoffMin + plan.postFlightMin),
    statutoryCutoffUtc: null,
    countedDuty: plan.night ? countDuty(plan, cutoffMin) : null,
    tableCell: rule.tableCell ?? null,
    segments: createDutySegments(plan, cutoffMin, rule.woclIntervals),
    extension: {
      extensionMin,
      latestCutoffUtc: toUtcIso(extendedCutoffMin),
      statutoryCutoffUtc: null,
      citationId: EXTENSION_CITATION_IDS[regulation],
    },
    minimumRest: calculateMinimumRest({ ...input, regulation, cutoffMin }, settings),
    conditionCodes: [...(rule.conditionCodes ?? []), ...getSharedConditions(rule, input)],
    citationIds: [...rule.citationIds, ...(plan.night ? ['art39' as const] : []), 'art35'],
  };
}

function getSharedConditions(rule: LimitRule, input: AirTaxiInput): ConditionCode[] {
  const conditionCodes: ConditionCode[] = [];
  if (input.crewType === 'augmented' && !input.international) {
    conditionCodes.push('domesticAugmentedCrew');
  }
  if (input.crewType === 'double' && !input.international)
    conditionCodes.push('domesticDoubleCrew');
  if (input.crewType === 'single' && rule.maxDutyMin > COLLECTIVE_AGREEMENT_THRESHOLD_MIN) {
    conditionCodes.push('collectiveAgreement');
  }
  if (rule.plan.night) conditionCodes.push('strictNightReading');
  return conditionCodes;
}
