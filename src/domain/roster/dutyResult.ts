import { listConditions, needsPrivateRoom } from '@/domain/duty/conditions';
import { type DutyEvaluation, evaluateDuty } from '@/domain/duty/evaluateDuty';
import { createTimeline } from '@/domain/duty/timeline';
import { createOperatorRuleSet } from '@/domain/rules/operator';
import { toUtcIso } from '@/domain/time/instant';
import { usesAcclimatisation } from './acclimatisation';
import { listCountedEarlyMornings } from './earlyMornings';
import type { DutyResult, InterruptionResult } from './results';
import type { DutyItem } from './rosterItem';

type CutoffFigures = Pick<
  DutyResult,
  | 'latestCutoffUtc'
  | 'noCutoffReason'
  | 'lastLegFits'
  | 'marginMin'
  | 'operatorCutoffUtc'
  | 'extension'
>;

export function createDutyResult(item: DutyItem): DutyResult {
  const { duty, limited, context, earlyMorning, acclimatisationAtStart } = item;
  const { timeZone, isKnown } = acclimatisationAtStart;
  return {
    entryId: item.entry.id,
    regulation: duty.ruleSet.regulation,
    startUtc: toUtcIso(duty.fromMin),
    endUtc: toUtcIso(duty.toMin),
    isEndAssumed: item.isEndAssumed,
    startTimeZone: duty.startAirport.tz,
    endTimeZone: duty.endAirport.tz,
    endsAtBase: item.endsAtBase,
    postFlightMin: duty.hasLegs ? duty.postFlightMin : 0,
    lengthMin: item.lengthMin,
    countedMin: limited ? limited.lengthMin - limited.additionMin : item.lengthMin,
    maxDutyMin: limited && limited.limit.maxDutyMin - limited.additionMin,
    limitSteps: limited?.limit.steps ?? [],
    flightMin: duty.flightMin,
    maxFlightMin: limited?.limit.maxFlightMin ?? null,
    operatedLegCount: duty.operatedLegCount,
    interruption: createInterruptionResult(item),
    acclimatisation: usesAcclimatisation(item.ruleSet) ? { timeZone, isKnown } : null,
    earlyMorning: earlyMorning && {
      epochDay: earlyMorning.epochDay,
      runLength: earlyMorning.runLength,
      countIn168Hours: listCountedEarlyMornings(item).length,
    },
    conditionCodes: listConditions(item),
    segments: createTimeline(item, context),
    restMin: item.restEndMin - duty.toMin,
    restParts: item.restParts,
    earliestNextReportUtc: toUtcIso(item.restEndMin),
    ...solveCutoffs(item),
  };
}

/** Returns the duty under the operator's own limits, if it uses that profile. */
export function evaluateOperatorProfile({
  entry,
  duty,
  limited,
  context,
}: DutyItem): DutyEvaluation | null {
  if (entry.ruleProfile !== 'operator' || !duty.ruleSet.inputs.ruleProfile || !limited) return null;
  const enteredDuty = duty.unknownSpan
    ? limited.finalLeg.endDutyAt(limited.finalLeg.onBlockMin)
    : duty;
  const ruleSet = createOperatorRuleSet(context.settings, duty.interruption !== null);
  return evaluateDuty({ ...enteredDuty, ruleSet }, context);
}

function solveCutoffs(item: DutyItem): CutoffFigures {
  const { duty, limited } = item;
  if (!limited) {
    return {
      latestCutoffUtc: null,
      noCutoffReason: duty.hasLegs ? 'regulationNotApplicable' : 'noLegs',
      lastLegFits: true,
      marginMin: null,
      operatorCutoffUtc: null,
      extension: null,
    };
  }
  const operatorLimit = evaluateOperatorProfile(item)?.limited;
  const findCutoffMin = (extensionMin: number): number =>
    Math.min(
      limited.findCutoffMin(extensionMin),
      operatorLimit?.findCutoffMin(extensionMin) ?? Infinity,
    );
  const cutoffMin = findCutoffMin(0);
  const { dutyMin, flightMin, citationId } = duty.ruleSet.getExtension(item.entry.crewType);
  return {
    latestCutoffUtc: toUtcIso(cutoffMin),
    noCutoffReason: null,
    lastLegFits: cutoffMin > limited.finalLeg.offBlockMin,
    marginMin: item.isEndAssumed ? null : cutoffMin - limited.finalLeg.onBlockMin,
    operatorCutoffUtc: operatorLimit ? toUtcIso(operatorLimit.findCutoffMin()) : null,
    extension: {
      dutyMin,
      flightMin,
      citationId,
      latestCutoffUtc: toUtcIso(findCutoffMin(dutyMin)),
    },
  };
}

function createInterruptionResult(item: DutyItem): InterruptionResult | null {
  const { interruption, ruleSet } = item.duty;
  return (
    interruption && {
      rejection: item.interruptionRejection,
      additionMin: item.limited?.additionMin ?? 0,
      accommodation: needsPrivateRoom(interruption) ? 'privateRoom' : 'restRoom',
      citationId: ruleSet.getInterruptionRule(item.isAirline)?.citationId ?? 'art38',
    }
  );
}
