import type { LegLog } from '@/models/legLog';
import { type RememberedAircraft, rememberedAircraftSchema } from '@/models/logbook';
import { normalizeAircraftType } from './flownLegs';

const MAX_REMEMBERED_COUNT = 100;

/** Returns a registration in upper case. A Brazilian one gets its hyphen: "przza" is "PR-ZZA". */
export function normalizeRegistration(text: string | undefined): string {
  return (text ?? '')
    .trim()
    .toUpperCase()
    .replace(/^(P[PRSTU]) ?([A-Z]{3})$/, '$1-$2');
}

/** Returns the aircraft and role of `log`, or undefined if it names no aircraft. */
export function getAircraft(log: LegLog | undefined): RememberedAircraft | undefined {
  return log?.registration || log?.aircraftType ? rememberedAircraftSchema.parse(log) : undefined;
}

/** Returns the registration of `aircraft`, or its type if it has none. */
export function getAircraftName(aircraft: RememberedAircraft): string {
  return aircraft.registration ?? aircraft.aircraftType ?? '';
}

/** Returns one entry for each aircraft of `latestFirst`, with its latest data. */
export function listDistinctAircraft(
  latestFirst: readonly RememberedAircraft[],
): RememberedAircraft[] {
  const names = latestFirst.map(getAircraftName);
  return latestFirst
    .filter((aircraft, index) => names.indexOf(getAircraftName(aircraft)) === index)
    .slice(0, MAX_REMEMBERED_COUNT);
}

/** Returns `registration` with the type and category that it had, if it is remembered. */
export function completeRegistration(
  remembered: readonly RememberedAircraft[],
  registration: string,
): RememberedAircraft {
  const aircraft = remembered.find(
    (other) => other.registration === normalizeRegistration(registration),
  );
  if (!aircraft) return { registration };
  const { aircraftType, aircraftCategory } = aircraft;
  return { registration, aircraftType, aircraftCategory };
}

/** Returns `aircraftType` with its remembered category. An unknown type inherits none. */
export function completeAircraftType(
  remembered: readonly RememberedAircraft[],
  aircraftType: string,
): RememberedAircraft {
  const aircraft = remembered.find(
    (other) => other.aircraftType === normalizeAircraftType(aircraftType),
  );
  return { aircraftType, aircraftCategory: aircraft?.aircraftCategory };
}
