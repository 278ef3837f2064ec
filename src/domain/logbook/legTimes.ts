import {
  centerAirInterval,
  createElevationProfile,
  estimateAirMin,
  findDayIntervals,
  NIGHT_THRESHOLDS_DEG,
} from '@/domain/flight/elevationProfile';
import { createGreatCircleArc } from '@/domain/flight/sphere';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import { type Interval, sumIntervalMinutes } from '@/domain/time/interval';
import type { Leg } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

export type NightSettings = Pick<AppSettings, 'defaultSunType' | 'defaultSpeedKt'>;

/** Logbook night, which the sun sets. */
export interface LegNight {
  nightMin: number;
  nightTakeoffCount: number;
  nightLandingCount: number;
}

export interface LegTimes extends LegNight {
  blockMin: number;
  /** Null unless both the takeoff and the landing are known. */
  airMin: number | null;
  ifrMin: number;
  takeoffCount: number;
  landingCount: number;
}

/** Returns the logbook figures of `leg`. An entered night figure replaces the computed one. */
export function getLegTimes(leg: Leg, settings: NightSettings): LegTimes {
  const { log = {} } = leg;
  const { block, takeoffMin, landingMin } = getLegInstants(leg);
  const blockMin = block.toMin - block.fromMin;
  const { takeoffCount, landingCount } = getControlCounts(leg);
  const night = computeLegNight(leg, settings);
  // An entered figure can outlive a correction that shortens the leg or lowers a count.
  return {
    blockMin,
    airMin: takeoffMin === null || landingMin === null ? null : landingMin - takeoffMin,
    ifrMin: Math.min(log.ifrMin ?? 0, blockMin),
    takeoffCount,
    landingCount,
    nightMin: Math.min(log.nightMin ?? night.nightMin, blockMin),
    nightTakeoffCount: Math.min(log.nightTakeoffCount ?? night.nightTakeoffCount, takeoffCount),
    nightLandingCount: Math.min(log.nightLandingCount ?? night.nightLandingCount, landingCount),
  };
}

/** Computes the night figures from the sun's position, whatever the log's night fields hold. */
export function computeLegNight(leg: Leg, settings: NightSettings): LegNight {
  if (!hasKnownAirports(leg)) return { nightMin: 0, nightTakeoffCount: 0, nightLandingCount: 0 };
  const { block, takeoffMin, landingMin } = getLegInstants(leg);
  const arc = createGreatCircleArc(leg.origin, leg.destination);
  const air =
    takeoffMin === null && landingMin === null
      ? centerAirInterval(block, estimateAirMin(arc, settings.defaultSpeedKt))
      : { fromMin: takeoffMin ?? block.fromMin, toMin: landingMin ?? block.toMin };
  const dayIntervals = findDayIntervals(
    createElevationProfile(arc, block, air),
    NIGHT_THRESHOLDS_DEG[settings.defaultSunType],
    block,
  );
  const isNight = (epochMin: EpochMin): boolean =>
    !dayIntervals.some(({ fromMin, toMin }) => epochMin >= fromMin && epochMin < toMin);
  const isTakeoffAtNight = isNight(takeoffMin ?? block.fromMin);
  const isLandingAtNight = isNight((landingMin ?? block.toMin) - 1);

  // Only the first takeoff and the last landing have a time. The others count when both are night.
  const { takeoffCount, landingCount } = getControlCounts(leg);
  const maxNightCount = isTakeoffAtNight && isLandingAtNight ? Infinity : 1;
  return {
    nightMin: block.toMin - block.fromMin - sumIntervalMinutes(dayIntervals),
    nightTakeoffCount: isTakeoffAtNight ? Math.min(takeoffCount, maxNightCount) : 0,
    nightLandingCount: isLandingAtNight ? Math.min(landingCount, maxNightCount) : 0,
  };
}

export function hasKnownAirports({ origin, destination }: Leg): boolean {
  return !isPlaceholderAirport(origin) && !isPlaceholderAirport(destination);
}

export interface LegInstants {
  block: Interval;
  takeoffMin: EpochMin | null;
  landingMin: EpochMin | null;
}

/** A takeoff or landing that a later change of the block times left outside them is null. */
export function getLegInstants({ startUtc, endUtc, log }: Leg): LegInstants {
  const block = { fromMin: toEpochMin(startUtc), toMin: toEpochMin(endUtc) };
  function readInstant(utc: string | undefined, earliestMin: EpochMin): EpochMin | null {
    if (utc === undefined) return null;
    const epochMin = toEpochMin(utc);
    return epochMin >= earliestMin && epochMin <= block.toMin ? epochMin : null;
  }
  const takeoffMin = readInstant(log?.takeoffUtc, block.fromMin);
  const landingMin = readInstant(log?.landingUtc, (takeoffMin ?? block.fromMin) + 1);
  return { block, takeoffMin, landingMin };
}

/** A logbook that lists only landings, as the CIV does, has as many takeoffs. */
function getControlCounts({ log }: Leg): Pick<LegTimes, 'takeoffCount' | 'landingCount'> {
  const landingCount = log?.landingCount ?? 0;
  return { takeoffCount: log?.takeoffCount ?? landingCount, landingCount };
}
