import { findBodyClockIntervals, listBodyClockSpans } from '@/domain/duty/bodyClock';
import type { Duty, DutyContext } from '@/domain/duty/duty';
import { containsFreeTime, type FreePeriod } from '@/domain/duty/freePeriod';
import { EARLY_MORNING_LIMITS, EARLY_START_WINDOW, ROLLING_WEEK_MIN } from '@/domain/rules/figures';
import type { EarlyMorningRule } from '@/domain/rules/ruleSet';
import type { EpochMin } from '@/domain/time/instant';
import { type LocalTime, toLocalTime } from '@/domain/time/zone';
import type { DutyItem } from './rosterItem';

/** A duty that works in the madrugada. */
export interface EarlyMorning {
  /** Its first minute in the madrugada, and that minute's day on the body clock. */
  firstMin: EpochMin;
  epochDay: number;
  reportMin: EpochMin;
  /** Successive madrugadas, this one included. */
  runLength: number;
  freePeriodBefore: FreePeriod;
  previous: EarlyMorning | null;
}

export function findEarlyMorning(
  rule: EarlyMorningRule,
  duty: Duty,
  context: DutyContext,
  previousDuty: DutyItem | null,
): EarlyMorning | null {
  const [interval] = findBodyClockIntervals(rule.window, duty, context);
  if (!interval) return null;

  const firstMin = interval.fromMin;
  const { epochDay } = readBodyClock(firstMin, duty, context);
  const previous = previousDuty?.lastEarlyMorning ?? null;
  const continuesRun =
    previous !== null &&
    (epochDay - previous.epochDay <= 1 ||
      (rule.runsAcrossFreeDay &&
        previousDuty?.earlyMorning === previous &&
        isSuccessive(previousDuty, duty)));
  return {
    firstMin,
    epochDay,
    reportMin: duty.reportMin,
    runLength: continuesRun ? previous.runLength + 1 : 1,
    freePeriodBefore: context.freePeriodBefore,
    previous,
  };
}

/** Returns the duty's madrugada and those that count with it in 168 h, latest first. */
export function listCountedEarlyMornings({
  earlyMorning,
  countStartMin,
}: DutyItem): EarlyMorning[] {
  if (!earlyMorning) return [];
  const afterMin = Math.max(earlyMorning.firstMin - ROLLING_WEEK_MIN, countStartMin - 1);
  const counted = [earlyMorning];
  for (
    let earlier = earlyMorning.previous;
    earlier && earlier.reportMin > afterMin;
    earlier = earlier.previous
  ) {
    counted.push(earlier);
  }
  return counted;
}

export function restartsCount(freePeriod: FreePeriod, rule: EarlyMorningRule): boolean {
  return containsFreeTime(freePeriod, {
    lengthMin: EARLY_MORNING_LIMITS.restartMin,
    localNightCount: rule.restartLocalNightCount,
  });
}

export function countEarlyStarts(
  duty: Duty,
  context: DutyContext,
  previousDuty: DutyItem | null,
): number {
  if (findBodyClockIntervals(EARLY_START_WINDOW, duty, context).length === 0) return 0;
  return 1 + (previousDuty && isSuccessive(previousDuty, duty) ? previousDuty.earlyStartCount : 0);
}

/** Returns what the body clock shows at `epochMin`, which lies within the duty. */
export function readBodyClock(
  epochMin: EpochMin,
  duty: Duty,
  context: DutyContext,
): LocalTime & { timeZone: string } {
  const span = listBodyClockSpans(duty, context).find(({ toMin }) => epochMin < toMin);
  const timeZone = span?.timeZone ?? duty.endAirport.tz;
  const { epochDay, minuteOfDay } = toLocalTime(epochMin, timeZone);
  return { epochDay, minuteOfDay, timeZone };
}

function isSuccessive(previousDuty: DutyItem, duty: Duty): boolean {
  return duty.fromMin - previousDuty.toMin < EARLY_MORNING_LIMITS.restartMin;
}
