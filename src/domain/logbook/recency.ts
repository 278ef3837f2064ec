import { toLocalTime } from '@/domain/time/zone';
import type { AircraftClasses } from '@/models/logbook';
import { type FlownLeg, normalizeAircraftType } from './flownLegs';
import { getLegInstants } from './legTimes';

/** RBAC 61.21(a): takeoffs and landings at the controls, in the days that precede the flight. */
export const RECENCY_EVENT_COUNT = 3;
export const RECENCY_DAY_COUNT = 90;

export interface RecencyStatus {
  /** Whether the takeoffs and landings suffice on `todayEpochDay`. */
  isCurrent: boolean;
  /** The last day that the given legs cover, past or future. Null if they never sufficed. */
  lastEpochDay: number | null;
  /** Within the period that ends today. */
  takeoffCount: number;
  landingCount: number;
}

export interface Recency {
  /** A class, or an aircraft type that has none. */
  rating: string;
  aircraftTypes: string[];
  /** Counts takeoffs and landings by day and by night. */
  day: RecencyStatus;
  night: RecencyStatus;
}

export interface RecencyContext {
  aircraftClasses: AircraftClasses;
  /** The zone whose calendar dates the events and today. */
  timeZone: string;
  todayEpochDay: number;
}

interface DatedCount {
  epochDay: number;
  count: number;
}

/** Returns the recency of each rating in `legs`, latest flown first. A leg with no type has none. */
export function calculateRecency(legs: readonly FlownLeg[], context: RecencyContext): Recency[] {
  const legsByRating = new Map<string, FlownLeg[]>();
  const latestFirst = [...legs].sort((a, b) => (a.leg.startUtc < b.leg.startUtc ? 1 : -1));
  for (const flownLeg of latestFirst) {
    const aircraftType = getAircraftType(flownLeg);
    if (aircraftType === '') continue;
    const rating = context.aircraftClasses[aircraftType] ?? aircraftType;
    const ratingLegs = legsByRating.get(rating) ?? [];
    ratingLegs.push(flownLeg);
    legsByRating.set(rating, ratingLegs);
  }
  return [...legsByRating].map(([rating, ratingLegs]) => ({
    rating,
    aircraftTypes: [...new Set(ratingLegs.map(getAircraftType))],
    day: getStatus(ratingLegs, 'takeoffCount', 'landingCount', context),
    night: getStatus(ratingLegs, 'nightTakeoffCount', 'nightLandingCount', context),
  }));
}

function getAircraftType({ leg }: FlownLeg): string {
  return normalizeAircraftType(leg.log?.aircraftType);
}

function getStatus(
  latestFirst: readonly FlownLeg[],
  takeoffField: 'takeoffCount' | 'nightTakeoffCount',
  landingField: 'landingCount' | 'nightLandingCount',
  { timeZone, todayEpochDay }: RecencyContext,
): RecencyStatus {
  const takeoffs: DatedCount[] = [];
  const landings: DatedCount[] = [];
  for (const { leg, times } of latestFirst) {
    const { block, takeoffMin, landingMin } = getLegInstants(leg);
    const takeoffDay = toLocalTime(takeoffMin ?? block.fromMin, timeZone).epochDay;
    const landingDay = toLocalTime(landingMin ?? block.toMin, timeZone).epochDay;
    takeoffs.push({ epochDay: takeoffDay, count: times[takeoffField] });
    landings.push({ epochDay: landingDay, count: times[landingField] });
  }
  const lastDay =
    Math.min(findOldestRequiredDay(takeoffs), findOldestRequiredDay(landings)) + RECENCY_DAY_COUNT;
  const countRecent = (events: readonly DatedCount[]): number =>
    events
      .filter(({ epochDay }) => epochDay + RECENCY_DAY_COUNT >= todayEpochDay)
      .reduce((sum, { count }) => sum + count, 0);
  return {
    isCurrent: lastDay >= todayEpochDay,
    lastEpochDay: Number.isFinite(lastDay) ? lastDay : null,
    takeoffCount: countRecent(takeoffs),
    landingCount: countRecent(landings),
  };
}

/** Returns the day of the event that completes RECENCY_EVENT_COUNT, or -Infinity. */
function findOldestRequiredDay(latestFirst: readonly DatedCount[]): number {
  let totalCount = 0;
  for (const { epochDay, count } of latestFirst) {
    totalCount += count;
    if (totalCount >= RECENCY_EVENT_COUNT) return epochDay;
  }
  return -Infinity;
}
