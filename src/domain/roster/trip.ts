import { type BodyClock, countZonesFrom, type Duty } from '@/domain/duty/duty';
import { FAR_ZONE_COUNT, LOCAL_BODY_CLOCK_AFTER_MIN } from '@/domain/rules/figures';
import type { RuleSet } from '@/domain/rules/ruleSet';
import type { EpochMin } from '@/domain/time/instant';
import type { Acclimatisation } from '@/models/dutyInput';
import type { AppSettings } from '@/models/settings';
import { isAtBase, isPlaceholderAirport } from './airports';
import type { DutyItem, TimedEntry } from './rosterItem';

/** A trip up to and including one of its duties. */
export interface Trip {
  startMin: EpochMin;
  /** Its greatest difference from the base. */
  zoneCount: number;
}

export function isDutyStartAtBase(duty: Duty, settings: AppSettings): boolean {
  const { startAirport, entry } = duty;
  const stated = isPlaceholderAirport(startAirport) ? entry.summary?.startsAtBase : undefined;
  return stated ?? isAtBase(startAirport, settings, duty.fromMin);
}

export function isDutyEndAtBase(duty: Duty, settings: AppSettings): boolean {
  const stated = isPlaceholderAirport(duty.endAirport) ? duty.entry.summary?.endsAtBase : undefined;
  return stated ?? isAtBase(duty.endAirport, settings, duty.fromMin);
}

export function advanceTrip(
  duty: Duty,
  previousDuty: DutyItem | null,
  settings: AppSettings,
): Trip {
  const zoneCount = countZonesFrom(settings.baseTimeZone, duty);
  // A summary may follow duties that were never entered, so an ended trip does not reach it.
  const startsTrip =
    !previousDuty ||
    isDutyStartAtBase(duty, settings) ||
    (duty.entry.summary !== undefined && previousDuty.endsAtBase);
  return startsTrip
    ? { startMin: duty.reportMin, zoneCount }
    : { ...previousDuty.trip, zoneCount: Math.max(previousDuty.trip.zoneCount, zoneCount) };
}

/** Whether `nextEntry` shows that the member has returned to the base. */
export function impliesReturnToBase(nextEntry: TimedEntry | null, settings: AppSettings): boolean {
  if (nextEntry?.duty) return isDutyStartAtBase(nextEntry.duty, settings);
  return nextEntry?.entry.kind === 'dayOff';
}

/** RBAC 117, 117.3(m)-II to (o)-I. */
export function selectBodyClock(
  { bodyClock }: RuleSet,
  duty: Duty,
  state: { trip: Trip; acclimatisations: Acclimatisation[] },
  baseTimeZone: string,
): BodyClock {
  switch (bodyClock) {
    case 'base':
      return { timeZones: [baseTimeZone], followsLocalClock: false };
    case 'acclimatisation':
      return {
        timeZones: state.acclimatisations.map(({ timeZone }) => timeZone),
        followsLocalClock: false,
      };
    case 'local':
      return { timeZones: [], followsLocalClock: true };
    case 'localOnLongTrip':
      return selectTripBodyClock(duty, state.trip, baseTimeZone);
  }
}

/** What a calculator was told stands alone only where the roster has no earlier duty of the trip. */
function selectTripBodyClock(duty: Duty, trip: Trip, baseTimeZone: string): BodyClock {
  const stated = duty.entry.summary?.usesLocalWocl;
  const elapsedMin = duty.reportMin - trip.startMin;
  const derived = trip.zoneCount >= FAR_ZONE_COUNT && elapsedMin > LOCAL_BODY_CLOCK_AFTER_MIN;
  const readings = [stated ?? derived, elapsedMin > 0 ? derived : (stated ?? derived)];
  return {
    timeZones: readings.includes(false) ? [baseTimeZone] : [],
    followsLocalClock: readings.includes(true),
  };
}
