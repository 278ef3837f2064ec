import {
  STATUTORY_BREAK_CREDIT_RATIO,
  STATUTORY_BREAK_RANGE_MIN,
} from '@/domain/duty/calculateSplitDuty';
import {
  type DutyPlan,
  getNightIntervals,
  getPostFlightInterval,
  getWorkIntervals,
} from '@/domain/duty/countedDuty';
import { convertStatutoryNight } from '@/domain/duty/dutyNight';
import { createStatutoryPlan } from '@/domain/duty/dutyPlan';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import { type Interval, mergeIntervals } from '@/domain/time/interval';
import { isIntegerInRange } from '@/models/settings';
import { createMinuteCounter, type MinuteCounter } from './minuteCounter';
import { type PerformedDuty, selectOverlapping } from './performedWork';

/** Counts duty as Lei 13.475 does, whichever rule profile each record was saved under. */
export function createCountedDutyCounter(
  duties: readonly PerformedDuty[],
  baseTimeZone: string,
): MinuteCounter {
  const workIntervals: Interval[] = [];
  const nightIntervals: Interval[] = [];
  for (const duty of duties) {
    const plan = planDuty(duty, baseTimeZone);
    const cutoffMin = duty.toMin - plan.postFlightMin;
    const night = getNightIntervals(plan, cutoffMin);
    workIntervals.push(
      ...getWorkIntervals(plan, cutoffMin),
      getPostFlightInterval(plan, cutoffMin),
    );
    nightIntervals.push(...night.work, ...night.postFlight);
  }
  const countWork = createMinuteCounter(workIntervals);
  const countNight = createMinuteCounter(nightIntervals);

  // Rounding the running total from the report makes the parts of a duty add up to its own figure.
  function countSinceReport(duty: Interval, untilMin: EpochMin): number {
    const toMin = Math.min(Math.max(untilMin, duty.fromMin), duty.toMin);
    const elapsed = { fromMin: duty.fromMin, toMin };
    const workMin = countWork(elapsed);
    const nightRawMin = countNight(elapsed);
    const breakMin = toMin - duty.fromMin - workMin;
    const breakCreditMin = Math.ceil(breakMin * STATUTORY_BREAK_CREDIT_RATIO);
    return workMin - nightRawMin + convertStatutoryNight(nightRawMin) + breakCreditMin;
  }

  const mergedDuties = mergeIntervals(duties);
  return (range) =>
    selectOverlapping(mergedDuties, range).reduce(
      (totalMin, duty) =>
        totalMin + countSinceReport(duty, range.toMin) - countSinceReport(duty, range.fromMin),
      0,
    );
}

/** An interruption that art. 38 does not accept counts as work. */
function planDuty({ record }: PerformedDuty, baseTimeZone: string): DutyPlan {
  const plan = createStatutoryPlan(record.inputs, { ...record.settings, baseTimeZone });
  if (record.kind === 'duty') return plan;
  const { breakMin, breakCreditMin } = record.outputs;
  if (!isIntegerInRange(breakMin, STATUTORY_BREAK_RANGE_MIN)) return plan;
  const fromMin = toEpochMin(record.inputs.breakStartUtc);
  return {
    ...plan,
    interruption: { fromMin, toMin: fromMin + breakMin, creditMin: breakCreditMin },
  };
}
