import { evaluateOperatorProfile } from '@/domain/roster/dutyResult';
import type { DutyItem } from '@/domain/roster/rosterItem';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import type { DutyLimit } from '@/models/dutyOutput';
import { type CalculatorDuty, evaluateCalculatorDuty } from './calculatorDuty';
import { createDutyOutput, createMinimumRest } from './calculatorOutput';
import { listConditions } from './conditions';
import type { DutyEvaluation, LimitEvaluation } from './evaluateDuty';

export interface SolvedLimit {
  /** The duty under its regulation. */
  item: DutyItem;
  /** The same, or the duty under the operator profile. */
  evaluation: DutyEvaluation;
  limited: LimitEvaluation;
  /** Null when no flight fits. */
  latestCutoffUtc: string | null;
  /** The fields that all limit results share. */
  output: Omit<DutyLimit, 'maxDutyMin' | 'latestCutoffUtc' | 'countedDuty' | 'tableCell'>;
}

/** Returns null for a duty that its rule set does not cover. */
export function solveCalculatorLimit(calculatorDuty: CalculatorDuty): SolvedLimit | null {
  const item = evaluateCalculatorDuty(calculatorDuty);
  const evaluation = evaluateOperatorProfile(item) ?? item;
  const { limited, duty } = evaluation;
  if (!limited) return null;

  const { limit } = limited;
  const { dutyMin: extensionMin, citationId } = duty.ruleSet.getExtension(duty.entry.crewType);
  const getStatutoryCutoffUtc = (addedMin: number): string | null => {
    if (evaluation === item) return null;
    const cutoffMin = findStatutoryCutoffMin(calculatorDuty, item, addedMin);
    return findCutoffUtc(limited, addedMin) && cutoffMin < limited.findCutoffMin(addedMin)
      ? toUtcIso(cutoffMin)
      : null;
  };
  const shared = createDutyOutput(item, evaluation);
  const limitCitationIds = [...limit.steps.map((step) => step.citationId), limit.flightCitationId];
  const withAgreement = solveWithAgreement(calculatorDuty, limited);
  const output: SolvedLimit['output'] = {
    ...shared,
    minimumRest: createMinimumRest(
      evaluation === item ? item : evaluateUntilCutoff(calculatorDuty, evaluation),
    ),
    maxFlightMin: limit.maxFlightMin,
    limitSteps: limit.steps,
    ...(withAgreement && { withAgreement }),
    statutoryCutoffUtc: getStatutoryCutoffUtc(0),
    extension: {
      extensionMin,
      citationId,
      latestCutoffUtc: findCutoffUtc(limited, extensionMin),
      statutoryCutoffUtc: getStatutoryCutoffUtc(extensionMin),
    },
    conditionCodes: [...listConditions(evaluation), ...shared.conditionCodes],
    citationIds: [...new Set([...limitCitationIds, ...shared.citationIds])],
  };
  return { item, evaluation, limited, latestCutoffUtc: findCutoffUtc(limited, 0), output };
}

/** Returns the longest duty allowed. In elapsed time, the WOCL can end it before the limit. */
export function getLongestDutyMin({ duty }: DutyEvaluation, limited: LimitEvaluation): number {
  if (duty.ruleSet.night) return limited.limit.maxDutyMin;
  return limited.findCutoffMin() + duty.postFlightMin - duty.fromMin;
}

function findCutoffUtc(limited: LimitEvaluation, extensionMin: number): string | null {
  const cutoffMin = limited.findCutoffMin(extensionMin);
  return cutoffMin > limited.finalLeg.offBlockMin ? toUtcIso(cutoffMin) : null;
}

/** Where the law allows no flight after the interruption, art. 37 applies without it. */
function findStatutoryCutoffMin(
  calculatorDuty: CalculatorDuty,
  item: DutyItem,
  extensionMin: number,
): EpochMin {
  const fitsFlight = item.limited && findCutoffUtc(item.limited, extensionMin);
  const { limited } = fitsFlight
    ? item
    : evaluateCalculatorDuty(calculatorDuty, { interruption: undefined });
  return limited?.findCutoffMin(extensionMin) ?? Infinity;
}

/** The law decides the rest, also after a duty that ends at the operator's cut-off. */
function evaluateUntilCutoff(calculatorDuty: CalculatorDuty, { duty }: DutyEvaluation): DutyItem {
  const { summary } = calculatorDuty.entry;
  const cutoffUtc = toUtcIso(duty.toMin - duty.postFlightMin);
  return evaluateCalculatorDuty(calculatorDuty, { summary: summary && { ...summary, cutoffUtc } });
}

function solveWithAgreement(
  calculatorDuty: CalculatorDuty,
  limited: LimitEvaluation,
): DutyLimit['withAgreement'] {
  if (limited.limit.steps.at(-1)?.code !== 'agreement') return undefined;
  const settings = { ...calculatorDuty.settings, hasAgreementAbove12Hours: true };
  const agreed = evaluateCalculatorDuty({ ...calculatorDuty, settings });
  if (!agreed.limited || agreed.limited.findCutoffMin() <= limited.findCutoffMin())
    return undefined;
  return {
    maxDutyMin: getLongestDutyMin(agreed, agreed.limited) - agreed.limited.additionMin,
    latestCutoffUtc: toUtcIso(agreed.limited.findCutoffMin()),
  };
}
