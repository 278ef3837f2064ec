import { type ClockSettings, selectTimeZone } from '@/domain/rosterView/entryClock';
import { toEpochMin } from '@/domain/time/instant';
import { toLocalTime } from '@/domain/time/zone';
import type { FlownLeg } from './flownLegs';
import { addTotals, EMPTY_TOTALS, type LogTotals, toLogTotals } from './logTotals';

export interface LogbookDay {
  epochDay: number;
  /** In time order. */
  legs: FlownLeg[];
  totals: LogTotals;
}

/** Groups `legs` by the date of their off-block, latest date first. A leg is never split. */
export function groupLegsByDay(
  legs: readonly FlownLeg[],
  clockSettings: ClockSettings,
): LogbookDay[] {
  const days = new Map<number, LogbookDay>();
  const sortedLegs = [...legs].sort(
    (a, b) => toEpochMin(a.leg.startUtc) - toEpochMin(b.leg.startUtc),
  );
  for (const flownLeg of sortedLegs) {
    const { startUtc, origin } = flownLeg.leg;
    const { epochDay } = toLocalTime(
      toEpochMin(startUtc),
      selectTimeZone(clockSettings, origin.tz),
    );
    const day = days.get(epochDay) ?? { epochDay, legs: [], totals: EMPTY_TOTALS };
    day.legs.push(flownLeg);
    day.totals = addTotals(day.totals, toLogTotals(flownLeg.times));
    days.set(epochDay, day);
  }
  return [...days.values()].sort((a, b) => b.epochDay - a.epochDay);
}
