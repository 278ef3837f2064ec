import { containsFreeTime } from '@/domain/duty/freePeriod';
import type { DutyItem, WorkItem } from '@/domain/roster/rosterItem';
import { toMinutes } from '@/domain/time/duration';
import type { CheckContext } from './check';
import { checkDutyLimit } from './dutyLimit';

/** RBAC 117, B117.23(b) and C117.23(b). */
export const SHORT_REDUCED_REST = {
  rest: { lengthMin: toMinutes(10), localNightCount: 1 },
  maxDutyMin: toMinutes(10),
  /** Before the duty that precedes the rest, and after the entry that follows it. */
  adjacentFreeTime: { lengthMin: toMinutes(12), localNightCount: 1 },
};

/** RBAC 117, B117.23(d) and C117.23(d). */
export const LONG_REDUCED_REST = {
  rest: { lengthMin: toMinutes(14), localNightCount: 0 },
  followingFreeTime: { lengthMin: toMinutes(36), localNightCount: 2 },
};

/** Whether the rest before `item` meets the conditions of a reduced rest. */
export function isReducedRest(item: WorkItem, context: CheckContext): boolean {
  const { previous } = item;
  if (previous?.kind !== 'duty' || !previous.duty.ruleSet.allowsReducedRest || previous.endsAtBase)
    return false;
  // Section 117.11(g).
  const adjoinsSplitDuty = [previous, item].some(
    (work) => work.kind === 'duty' && work.duty.hasValidInterruption,
  );
  if (item.isAirline && adjoinsSplitDuty) return false;
  return isShortReducedRest(previous, item) || isLongReducedRest(previous, item, context);
}

function isShortReducedRest(previous: DutyItem, item: WorkItem): boolean {
  const { rest, maxDutyMin, adjacentFreeTime } = SHORT_REDUCED_REST;
  return (
    previous.lengthMin <= maxDutyMin &&
    previous.acclimatisationAtEnd.isKnown &&
    containsFreeTime(previous.freePeriodBefore, adjacentFreeTime) &&
    containsFreeTime(item.freePeriodBefore, rest) &&
    containsFreeTime(item.freePeriodAfter, adjacentFreeTime)
  );
}

function isLongReducedRest(previous: DutyItem, item: WorkItem, context: CheckContext): boolean {
  const acclimatisation =
    item.kind === 'duty' ? item.acclimatisationAtStart : previous.acclimatisationAtEnd;
  return (
    acclimatisation.isKnown &&
    !checkDutyLimit(previous, context)?.severity &&
    containsFreeTime(item.freePeriodBefore, LONG_REDUCED_REST.rest) &&
    containsFreeTime(item.freePeriodAfter, LONG_REDUCED_REST.followingFreeTime)
  );
}
