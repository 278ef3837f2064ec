import { hasInput } from '@/domain/rules/ruleSet';
import { getRuleSet } from '@/domain/rules/ruleSets';
import type { LegState, OpenState } from '@/domain/today/dayState';
import { findActivityAfterInterruption } from '@/domain/today/interruptionChanges';
import type { DayAction, DutyActions } from './useDayActions';

/** A duty has one interruption. Once it has ended, it can be resumed until the next leg leaves. */
export function selectInterruptionAction(
  state: LegState | OpenState,
  actions: DutyActions,
): DayAction | null {
  const { entry, result, isInterruptionRunning, hasInterruptionEnded } = state;
  const isAllowed = hasInput(getRuleSet(result.regulation), 'interruption', entry.crewType);
  if (!isAllowed || isInterruptionRunning) return null;
  if (!hasInterruptionEnded) return actions.startInterruption;
  const nextLegIndex = state.phase === 'leg' ? state.currentLeg.legIndex : -1;
  return findActivityAfterInterruption(entry) === nextLegIndex ? actions.resumeInterruption : null;
}
