import type { EpochMin } from '@/domain/time/instant';
import { type Interval, partitionInterval, toPeriod } from '@/domain/time/interval';
import type { DutySegment } from '@/models/dutyOutput';
import { type DutyPlan, getPostFlightInterval, getWorkIntervals } from './countedDuty';

type SegmentKind = DutySegment['kind'];

/** Returns the consecutive parts of a duty, from report to the end of post-flight time. */
export function createDutySegments(
  plan: DutyPlan,
  cutoffMin: EpochMin,
  woclIntervals: readonly Interval[] = [],
): DutySegment[] {
  const { night, interruption } = plan;
  const workSegments = getWorkIntervals(plan, cutoffMin).flatMap((work) =>
    night
      ? createSegments(work, night.workIntervals, 'night', 'day')
      : createSegments(work, woclIntervals, 'wocl', 'work'),
  );
  const breakSegments: DutySegment[] = interruption
    ? [{ ...toPeriod(interruption), kind: 'break' }]
    : [];
  const postFlight = getPostFlightInterval(plan, cutoffMin);
  return [
    ...workSegments,
    ...breakSegments,
    ...createSegments(postFlight, woclIntervals, 'wocl', 'postFlight'),
  ].sort((a, b) => (a.fromUtc < b.fromUtc ? -1 : 1));
}

function createSegments(
  range: Interval,
  intervals: readonly Interval[],
  insideKind: SegmentKind,
  outsideKind: SegmentKind,
): DutySegment[] {
  return partitionInterval(range, intervals).map((part) => ({
    ...toPeriod(part),
    kind: part.isInside ? insideKind : outsideKind,
  }));
}
