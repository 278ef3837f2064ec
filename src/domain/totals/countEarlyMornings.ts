import type { RosterResult } from '@/domain/roster/results';
import { EARLY_MORNING_LIMITS } from '@/domain/rules/figures';
import type { DayRange } from '@/domain/time/calendarRange';

export interface EarlyMorningCount {
  ruleCode: 'consecutiveEarlyMornings' | 'earlyMorningsIn168Hours';
  /** The highest count that a duty of the month reaches. */
  peakCount: number;
  maxCount: number;
  /** The day of the first duty that breaks the rule. */
  excessDay: number | null;
}

export interface EarlyMorningTotals {
  epochDays: number[];
  counts: EarlyMorningCount[];
}

export function countEarlyMornings(roster: RosterResult, days: DayRange): EarlyMorningTotals {
  const earlyMornings = roster.duties
    .flatMap(({ entryId, earlyMorning }) => (earlyMorning ? [{ entryId, ...earlyMorning }] : []))
    .filter(({ epochDay }) => epochDay >= days.fromDay && epochDay <= days.toDay);

  function createCount(
    ruleCode: EarlyMorningCount['ruleCode'],
    counts: number[],
    maxCount: number,
  ): EarlyMorningCount {
    const violatingIds = roster.findings
      .filter((finding) => finding.ruleCode === ruleCode && finding.severity === 'violation')
      .map(({ entryId }) => entryId);
    const excess = earlyMornings.find(({ entryId }) => violatingIds.includes(entryId));
    return {
      ruleCode,
      peakCount: Math.max(0, ...counts),
      maxCount,
      excessDay: excess?.epochDay ?? null,
    };
  }

  return {
    epochDays: [...new Set(earlyMornings.map(({ epochDay }) => epochDay))],
    counts: [
      createCount(
        'consecutiveEarlyMornings',
        earlyMornings.map(({ runLength }) => runLength),
        EARLY_MORNING_LIMITS.maxConsecutiveCount,
      ),
      createCount(
        'earlyMorningsIn168Hours',
        earlyMornings.map(({ countIn168Hours }) => countIn168Hours),
        EARLY_MORNING_LIMITS.maxCountIn168Hours,
      ),
    ],
  };
}
