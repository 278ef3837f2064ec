import { type Airport, airportCodeSchema } from '@/models/airport';
import { type CoordinateErrorCode, parseCoordinate } from './coordinates';

/** The custom airport form, as typed. */
export interface AirportDraft {
  code: string;
  name: string;
  lat: string;
  lon: string;
  timeZone: string;
}

export type AirportErrorCode = 'required' | 'invalidCode' | 'duplicateCode' | CoordinateErrorCode;
export type AirportErrors = Partial<Record<keyof AirportDraft, AirportErrorCode>>;

export interface ParsedAirportDraft {
  /** Null unless `errors` is empty. */
  airport: Omit<Airport, 'id'> | null;
  errors: AirportErrors;
}

export function normalizeAirportCode(text: string): string {
  return text.trim().toUpperCase();
}

export function toAirportDraft({ icao, name, lat, lon, tz }: Airport): AirportDraft {
  return { code: icao, name, lat: String(lat), lon: String(lon), timeZone: tz };
}

/** Returns a draft with a search's `query` as its code or, if it is too long for one, its name. */
export function createAirportDraft(query: string): AirportDraft {
  const code = normalizeAirportCode(query);
  // The zone has no default: a wrong one would go unnoticed.
  const draft = { code: '', name: '', lat: '', lon: '', timeZone: '' };
  return /^[A-Z0-9]{0,4}$/.test(code) ? { ...draft, code } : { ...draft, name: query.trim() };
}

/** Validates `draft`. `takenCodes` are the codes of the other custom airports. */
export function parseAirportDraft(
  draft: AirportDraft,
  takenCodes: readonly string[],
): ParsedAirportDraft {
  const icao = normalizeAirportCode(draft.code);
  const name = draft.name.replace(/\s+/g, ' ').trim();
  const lat = parseCoordinate(draft.lat, 'lat');
  const lon = parseCoordinate(draft.lon, 'lon');

  const errors: AirportErrors = {};
  if (!airportCodeSchema.safeParse(icao).success) errors.code = 'invalidCode';
  if (takenCodes.includes(icao)) errors.code = 'duplicateCode';
  if (!lat.ok) errors.lat = lat.errorCode;
  if (!lon.ok) errors.lon = lon.errorCode;
  for (const field of Object.keys(draft) as (keyof AirportDraft)[]) {
    if (draft[field].trim() === '') errors[field] = 'required';
  }

  if (!lat.ok || !lon.ok || Object.keys(errors).length > 0) return { airport: null, errors };
  return {
    airport: { icao, name, lat: lat.value, lon: lon.value, tz: draft.timeZone, custom: true },
    errors,
  };
}
