import {
  COLLECTIVE_AGREEMENT_THRESHOLD_MIN,
  PRIVATE_ROOM_THRESHOLD_MIN,
} from '@/domain/rules/figures';
import { getLengthMin, type Interval } from '@/domain/time/interval';
import type { ConditionCode } from '@/models/dutyOutput';
import type { DutyEvaluation } from './evaluateDuty';

export function needsPrivateRoom(interruption: Interval): boolean {
  return getLengthMin(interruption) >= PRIVATE_ROOM_THRESHOLD_MIN;
}

/** Returns what the duty's limit holds only under. */
export function listConditions({ duty, limited }: DutyEvaluation): ConditionCode[] {
  if (!limited) return [];
  const { crewType } = duty.entry;
  const conditionCodes = [...limited.limit.conditionCodes];
  if (duty.interruption && duty.hasValidInterruption) {
    conditionCodes.push(
      needsPrivateRoom(duty.interruption) ? 'breakNeedsPrivateRoom' : 'breakNeedsRestPlace',
    );
  }
  if (crewType !== 'single' && !duty.isInternational) {
    conditionCodes.push(crewType === 'augmented' ? 'domesticAugmentedCrew' : 'domesticDoubleCrew');
  }
  // The addition of art. 38 needs no agreement. That of an appendix does.
  const exemptMin = duty.ruleSet.needsAgreementAbove12Hours ? 0 : limited.additionMin;
  if (
    crewType === 'single' &&
    limited.limit.maxDutyMin - exemptMin > COLLECTIVE_AGREEMENT_THRESHOLD_MIN
  ) {
    conditionCodes.push('collectiveAgreement');
  }
  return conditionCodes;
}
