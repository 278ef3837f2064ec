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
  const judgedDuty = { ...enteredDuty, hasValidInterruption };
  const isEndAssumed = isOpenDuty(entry);

  const finalLeg = findFinalLeg(judgedDuty, context.settings);
  if (!finalLeg) {
    const length = measureLength(judgedDuty, context.settings);
    return {
      ...length,
      duty: judgedDuty,
      isEndAssumed,
      isLong: false,
      interruptionRejection,
      limited: null,
    };
  }

  const isLongDuty = (duty: Duty): boolean =>
    entry.crewType === 'single' && (ruleSet.isLongDuty?.(duty, context) ?? false);
  const enteredPart = ruleSet.excludesTrailingPositioning
    ? finalLeg.endDutyAt(finalLeg.onBlockMin)
    : judgedDuty;
  const isLongAsEntered = isLongDuty(enteredPart);
  const findCutoffMin = memoizeByExtension((extensionMin) =>
    findLatestCutoffMin(finalLeg, context, isLongAsEntered, extensionMin),
  );

  const assumedDuty =
    isEndAssumed && findCutoffMin() > finalLeg.onBlockMin
      ? finalLeg.endDutyAt(findCutoffMin())
      : null;
  const duty = assumedDuty ?? judgedDuty;
  const limitedPart = assumedDuty ?? enteredPart;
  const measure = measureLimit(limitedPart, context, isLongAsEntered);
  const { lengthMin, nightIntervals } =
    measure && limitedPart === duty ? measure : measureLength(duty, context.settings);
  return {
    duty,
    lengthMin,
    nightIntervals,
    isEndAssumed,
    isLong: assumedDuty ? isLongDuty(assumedDuty) : isLongAsEntered,
    interruptionRejection,
    limited: measure && { ...measure, finalLeg, findCutoffMin },
  };
}

function memoizeByExtension(
  findCutoffMin: (extensionMin: number) => EpochMin,
): LimitEvaluation['findCutoffMin'] {
  const cutoffs = new Map<number, EpochMin>();
  return (extensionMin = 0) => {
    const cutoffMin = cutoffs.get(extensionMin) ?? findCutoffMin(extensionMin);
    cutoffs.set(extensionMin, cutoffMin);
    return cutoffMin;
  };
}
