import { UTC_TIME_ZONE } from '@/constants/time';
import { toEpochMin } from '@/domain/time/instant';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { AppSettings } from '@/models/settings';
import type { FlownLeg } from './flownLegs';
import { addTotals, EMPTY_TOTALS, type LogTotals, toLogTotals } from './logTotals';

export type TimeDisplay = AppSettings['timeDisplay'];

export interface LogbookDay {
  epochDay: number;
  /** In time order. */
  legs: FlownLeg[];
  totals: LogTotals;
}

/** Returns the zone in which the logbook shows and takes the times at `airport`. */
export function getLogTimeZone(airport: Airport, timeDisplay: TimeDisplay): string {
  return timeDisplay === 'local' && isKnownTimeZone(airport.tz) ? airport.tz : UTC_TIME_ZONE;
}

/** Groups `legs` by the date of their off-block, latest date first. A leg is never split. */
export function groupLegsByDay(legs: readonly FlownLeg[], timeDisplay: TimeDisplay): LogbookDay[] {
  const days = new Map<number, LogbookDay>();
  const sortedLegs = [...legs].sort(
    (a, b) => toEpochMin(a.leg.startUtc) - toEpochMin(b.leg.startUtc),
  );
  for (const flownLeg of sortedLegs) {
    const { startUtc, origin } = flownLeg.leg;
    const { epochDay } = toLocalTime(toEpochMin(startUtc), getLogTimeZone(origin, timeDisplay));
    const day = days.get(epochDay) ?? { epochDay, legs: [], totals: EMPTY_TOTALS };
    day.legs.push(flownLeg);
    day.totals = addTotals(day.totals, toLogTotals(flownLeg.times));
    days.set(epochDay, day);
  }
  return [...days.values()].sort((a, b) => b.epochDay - a.epochDay);
}
