import { MINUTES_PER_HOUR } from '@/constants/time';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { getEntryStartMin, listLegs } from '@/domain/roster/entries';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { toSpanInterval } from '@/domain/time/interval';
import type { DutyEntry, Leg } from '@/models/roster';
import { countSharedMinutes, isSameWork } from './workIntervals';

/** A flight on a planned leg's route, at most this far from its time, is that leg. */
const MAX_LEG_SHIFT_MIN = 3 * MINUTES_PER_HOUR;

/** Returns `duty` with each saved leg in it once: as a new leg, or as a planned leg's outcome. */
export function addSavedLegs(duty: DutyEntry, savedLegs: readonly Leg[]): DutyEntry {
  const unmatchedLegs = new Set(listLegs(duty));
  const resultingLegs: Leg[] = [];
  for (const savedLeg of savedLegs) {
    const leg = findMatchingLeg([...unmatchedLegs], savedLeg);
    if (leg) unmatchedLegs.delete(leg);
    resultingLegs.push(leg ? applySavedLeg(leg, savedLeg) : savedLeg);
  }

  const groundActivities = duty.activities.filter(({ kind }) => kind !== 'leg');
  const activities = [...groundActivities, ...unmatchedLegs, ...resultingLegs].sort(
    (a, b) => toEpochMin(a.startUtc) - toEpochMin(b.startUtc),
  );
  const startMins = activities.map(({ startUtc }) => toEpochMin(startUtc));
  const reportUtc = toUtcIso(Math.min(getEntryStartMin(duty), ...startMins));
  return { ...duty, reportUtc, activities };
}

function findMatchingLeg(legs: readonly Leg[], savedLeg: Leg): Leg | undefined {
  const saved = toSpanInterval(savedLeg);
  const getShiftMin = (leg: Leg): number => Math.abs(toEpochMin(leg.startUtc) - saved.fromMin);
  const isSameFlight = (leg: Leg): boolean =>
    leg.origin.icao === savedLeg.origin.icao &&
    leg.destination.icao === savedLeg.destination.icao &&
    (leg.progress === 'arrived'
      ? countSharedMinutes(toSpanInterval(leg), saved) > 0
      : getShiftMin(leg) <= MAX_LEG_SHIFT_MIN);

  const nearestFirst = [...legs].sort((a, b) => getShiftMin(a) - getShiftMin(b));
  return (
    nearestFirst.find(isSameFlight) ??
    nearestFirst.find((leg) => isSameWork(toSpanInterval(leg), saved))
  );
}

/** Actual times of the roster stay. Planned ones give way to the saved flight's. */
function applySavedLeg(leg: Leg, savedLeg: Leg): Leg {
  if (leg.progress === 'arrived') return leg;
  const log = { ...savedLeg.log, ...leg.log };
  if (isAirTimeWithin(savedLeg, leg)) return { ...leg, log };

  const { startUtc, endUtc, origin, destination, progress } = savedLeg;
  return {
    ...leg,
    startUtc,
    endUtc,
    origin: isPlaceholderAirport(origin) ? leg.origin : origin,
    destination: isPlaceholderAirport(destination) ? leg.destination : destination,
    planned: leg.planned ?? { startUtc: leg.startUtc, endUtc: leg.endUtc },
    ...(progress && { progress }),
    log,
  };
}

/** Whether `savedLeg` runs from takeoff to landing, inside the block time of `leg`. */
function isAirTimeWithin(savedLeg: Leg, leg: Leg): boolean {
  const saved = toSpanInterval(savedLeg);
  const sharedMin = countSharedMinutes(saved, toSpanInterval(leg));
  return savedLeg.log?.takeoffUtc !== undefined && sharedMin === saved.toMin - saved.fromMin;
}
