import { WOCL_WINDOW } from '@/domain/rules/figures';
import { toUtcIso } from '@/domain/time/instant';
import {
  type Interval,
  partitionInterval,
  subtractInterval,
  toPeriod,
} from '@/domain/time/interval';
import type { DutySegment } from '@/models/dutyOutput';
import { findBodyClockIntervals } from './bodyClock';
import type { DutyContext } from './duty';
import type { DutyEvaluation } from './evaluateDuty';

type SegmentKind = DutySegment['kind'];

/** Returns the consecutive parts of a duty, from its start to its end. */
export function createTimeline(evaluation: DutyEvaluation, context: DutyContext): DutySegment[] {
  const { duty, nightIntervals } = evaluation;
  const { ruleSet, interruption, cutoffMin } = duty;
  const woclIntervals = ruleSet.isLimitedByWocl
    ? findBodyClockIntervals(WOCL_WINDOW, duty, context)
    : [];
  const splitWork = (work: Interval): DutySegment[] =>
    ruleSet.night
      ? createSegments(work, nightIntervals, 'night', 'day')
      : createSegments(work, woclIntervals, 'wocl', 'work');

  const postFlight =
    cutoffMin === null ? null : { fromMin: cutoffMin, toMin: cutoffMin + duty.postFlightMin };
  const beforeBreak = postFlight ? subtractInterval([duty], postFlight) : [duty];
  const work = interruption ? subtractInterval(beforeBreak, interruption) : beforeBreak;
  const segments = work.flatMap(splitWork);
  if (interruption) segments.push({ ...toPeriod(interruption), kind: 'break' });
  if (postFlight) segments.push(...createSegments(postFlight, woclIntervals, 'wocl', 'postFlight'));
  return segments.sort((a, b) => (a.fromUtc < b.fromUtc ? -1 : 1));
}

function createSegments(
  range: Interval,
  intervals: readonly Interval[],
  insideKind: SegmentKind,
  outsideKind: SegmentKind,
): DutySegment[] {
  return partitionInterval(range, intervals).map((part) => ({
    fromUtc: toUtcIso(part.fromMin),
    toUtc: toUtcIso(part.toMin),
    kind: part.isInside ? insideKind : outsideKind,
  }));
}
