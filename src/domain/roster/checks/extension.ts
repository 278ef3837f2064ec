import type { DutyItem } from '@/domain/roster/rosterItem';
import type { CheckContext, CheckOutcome } from './check';
import { checkCumulativeFlightTime, checkCumulativeWork } from './cumulativeLimits';

/** Turns an excess of up to `allowance` into a warning, if the commander has extended the duty. */
export function applyExtension(
  outcome: CheckOutcome,
  allowance: number,
  item: DutyItem,
  context: CheckContext,
): CheckOutcome {
  const { entry, duty } = item;
  if (!entry.isExtended || !outcome.severity || outcome.excess > allowance) return outcome;
  const isBarred =
    duty.ruleSet.getExtension(entry.crewType).isBoundByCumulativeLimits &&
    [checkCumulativeFlightTime, checkCumulativeWork].some(
      (checkRule) => checkRule(item, context)?.severity === 'violation',
    );
  return isBarred ? outcome : { ...outcome, severity: 'warning', variant: 'extended' };
}
