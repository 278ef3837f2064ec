import { getDistanceNm } from '@/domain/flight/sphere';
import type { EpochMin } from '@/domain/time/instant';
import { countZonesBetween } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { AppSettings } from '@/models/settings';

/** Lei 13.475, art. 25: an airport within this distance of the base's belongs to the base. */
export const BASE_RADIUS_KM = 50;
const KM_PER_NM = 1.852;

/** The ICAO code for an aerodrome that has none. */
const PLACEHOLDER_CODE = 'ZZZZ';

/** The zones of Brazil, which decide the country of an airport that states none. */
const BRAZILIAN_TIME_ZONE =
  /^America\/(Araguaina|Bahia|Belem|Boa_Vista|Campo_Grande|Cuiaba|Eirunepe|Fortaleza|Maceio|Manaus|Noronha|Porto_Velho|Recife|Rio_Branco|Santarem|Sao_Paulo)$/;

export type BaseSettings = Pick<AppSettings, 'baseAirport' | 'baseTimeZone'>;

/** Stands for an airport of which only the zone is known. Its coordinates mean nothing. */
export function createPlaceholderAirport(timeZone: string): Airport {
  const code = PLACEHOLDER_CODE;
  return { id: code, icao: code, name: code, lat: 0, lon: 0, tz: timeZone, custom: false };
}

export function isPlaceholderAirport(airport: Airport): boolean {
  return airport.id === PLACEHOLDER_CODE;
}

function isInBrazil(airport: Airport): boolean {
  return airport.country ? airport.country === 'BR' : BRAZILIAN_TIME_ZONE.test(airport.tz);
}

export function isInternationalLeg(leg: { origin: Airport; destination: Airport }): boolean {
  return !isInBrazil(leg.origin) || !isInBrazil(leg.destination);
}

/**
 * Where either position is unknown, an airport in the base's zone counts as the base. That denies
 * what only a stay away allows: an interruption's credit and a reduced rest.
 */
export function isAtBase(airport: Airport, settings: BaseSettings, epochMin: EpochMin): boolean {
  const { baseAirport, baseTimeZone } = settings;
  if (!baseAirport || isPlaceholderAirport(airport)) {
    return countZonesBetween(epochMin, airport.tz, baseTimeZone) === 0;
  }
  return getDistanceNm(airport, baseAirport) * KM_PER_NM <= BASE_RADIUS_KM;
}

/** Whether `airport` belongs to the base without being its airport, as Congonhas to Guarulhos. */
export function isOtherBaseAirport(
  airport: Airport,
  settings: BaseSettings,
  epochMin: EpochMin,
): boolean {
  const { baseAirport } = settings;
  if (!baseAirport || isPlaceholderAirport(airport)) return false;
  return airport.icao !== baseAirport.icao && isAtBase(airport, settings, epochMin);
}
