import { isOpenDuty } from '@/domain/roster/entries';
import type { EpochMin } from '@/domain/time/instant';
import type { InterruptionRejection } from '@/models/dutyOutput';
import type { Duty, DutyContext } from './duty';
import { type DutyLength, measureLength } from './dutyLength';
import { findInterruptionRejection } from './interruption';
import { type FinalLeg, findFinalLeg, findLatestCutoffMin } from './latestCutoff';
import { type LimitMeasure, measureLimit } from './measureLimit';

export interface LimitEvaluation extends LimitMeasure {
  finalLeg: FinalLeg;
  /** Solves for the cut-off with `extensionMin` added to the limit. */
  findCutoffMin(extensionMin?: number): EpochMin;
}

export interface DutyEvaluation extends DutyLength {
  /** An open duty is taken to use its whole limit. */
  duty: Duty;
  isEndAssumed: boolean;
  isLong: boolean;
  interruptionRejection: InterruptionRejection | null;
  /** Null without legs, and for a duty that its rule set does not cover. */
  limited: LimitEvaluation | null;
}

/** Measures one duty against its rule set, after the entries that `context` stands for. */
export function evaluateDuty(enteredDuty: Duty, context: DutyContext): DutyEvaluation {
  const { interruption, ruleSet, entry } = enteredDuty;
  const interruptionRejection =
    interruption && findInterruptionRejection(interruption, enteredDuty, context);
  const hasValidInterruption = interruption !== null && interruptionRejection === null;
  const duty = hasValidInterruption ? { ...enteredDuty, hasValidInterruption } : enteredDuty;
  const isEndAssumed = isOpenDuty(entry);

  const finalLeg = findFinalLeg(duty, context.settings);
  const limitedPart =
    finalLeg && ruleSet.excludesTrailingPositioning
      ? finalLeg.endDutyAt(finalLeg.onBlockMin)
      : duty;
  const isLong = isLongDuty(limitedPart, context);
  const limited = finalLeg && evaluateLimit(limitedPart, finalLeg, context, isLong);
  const { lengthMin, nightIntervals } =
    limited && limitedPart === duty ? limited : measureLength(duty, context.settings);
  const evaluation = {
    duty,
    lengthMin,
    nightIntervals,
    isEndAssumed,
    isLong,
    interruptionRejection,
    limited,
  };
  return isEndAssumed ? extendToLimit(evaluation, context) : evaluation;
}

function isLongDuty(duty: Duty, context: DutyContext): boolean {
  const isSingleCrewFlight = duty.hasLegs && duty.entry.crewType === 'single';
  return isSingleCrewFlight && (duty.ruleSet.isLongDuty?.(duty, context) ?? false);
}

function evaluateLimit(
  duty: Duty,
  finalLeg: FinalLeg,
  context: DutyContext,
  isLong: boolean,
): LimitEvaluation | null {
  const measure = measureLimit(duty, context, isLong);
  if (!measure) return null;

  const { limit, lengthMin, nightIntervals, additionMin } = measure;
  const cutoffs = new Map<number, EpochMin>();
  function findCutoffMin(extensionMin = 0): EpochMin {
    const estimateMin =
      (cutoffs.get(0) ?? finalLeg.onBlockMin + limit.maxDutyMin - lengthMin) + extensionMin;
    const cutoffMin =
      cutoffs.get(extensionMin) ??
      findLatestCutoffMin(finalLeg, context, isLong, extensionMin, estimateMin);
    cutoffs.set(extensionMin, cutoffMin);
    return cutoffMin;
  }
  return { limit, lengthMin, nightIntervals, additionMin, finalLeg, findCutoffMin };
}

/** The cut-off stays that of the duty as entered, although the longer one may count as long. */
function extendToLimit(evaluation: DutyEvaluation, context: DutyContext): DutyEvaluation {
  const { limited, isLong } = evaluation;
  if (!limited || limited.findCutoffMin() <= limited.finalLeg.onBlockMin) return evaluation;
  const duty = limited.finalLeg.endDutyAt(limited.findCutoffMin());
  const measure = measureLimit(duty, context, isLong) ?? limited;
  return {
    ...evaluation,
    duty,
    lengthMin: measure.lengthMin,
    nightIntervals: measure.nightIntervals,
    isLong: isLongDuty(duty, context),
    limited: { ...limited, ...measure },
  };
}
