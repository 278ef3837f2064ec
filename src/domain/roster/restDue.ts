import type { Duty } from '@/domain/duty/duty';
import { findLocalNightEndMin } from '@/domain/duty/freePeriod';
import { TRIP_ENDED_AWAY_REST_MIN } from '@/domain/rules/figures';
import type { RestQuery } from '@/domain/rules/ruleSet';
import type { RestPart } from '@/models/dutyOutput';
import type { AppSettings } from '@/models/settings';
import { isOtherBaseAirport } from './airports';
import type { TimedEntry } from './rosterItem';

/** Returns the non-empty parts of the unreduced rest that follows a duty. */
export function listRestDue(
  query: RestQuery,
  endsTripAway: boolean,
  nextEntry: TimedEntry | null,
): RestPart[] {
  const { duty, context } = query;
  const { ruleSet } = duty;
  const nextDuty = nextEntry?.duty;
  const parts = ruleSet.listRestParts(query);
  if (endsTripAway) {
    parts.push({
      code: 'awayFromBase',
      durationMin: TRIP_ENDED_AWAY_REST_MIN,
      citationId: 'art25',
    });
  }

  const { otherBaseAirportRest, localNightRest } = ruleSet;
  if (otherBaseAirportRest) {
    const airportCount = countOtherBaseAirports(duty, nextEntry, context.settings);
    parts.push({
      ...otherBaseAirportRest,
      durationMin: airportCount * otherBaseAirportRest.durationMin,
    });
  }

  const restBeforeNextDuty = nextDuty?.ruleSet.getRestBefore?.(nextDuty);
  if (restBeforeNextDuty) parts.push(restBeforeNextDuty);

  if (localNightRest?.isNeeded(query)) {
    const untilNightEndMin = findLocalNightEndMin(duty.toMin, duty.endAirport.tz) - duty.toMin;
    const durationMin = untilNightEndMin - sumRestMin(parts);
    parts.push({ code: 'localNight', durationMin, citationId: localNightRest.citationId });
  }
  return parts.filter(({ durationMin }) => durationMin > 0);
}

/** Returns how many ends of the rest after `duty` are at another airport of the base. */
export function countOtherBaseAirports(
  duty: Duty,
  nextEntry: TimedEntry | null,
  settings: AppSettings,
): number {
  return [duty.endAirport, nextEntry?.duty?.startAirport].filter(
    (airport) => airport && isOtherBaseAirport(airport, settings, duty.toMin),
  ).length;
}

export function sumRestMin(parts: readonly RestPart[]): number {
  return parts.reduce((totalMin, { durationMin }) => totalMin + durationMin, 0);
}
