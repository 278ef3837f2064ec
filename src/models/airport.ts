import { z } from 'zod';
import { timeZoneSchema } from './time';

export const MAX_LATITUDE_DEG = 90;
export const MAX_LONGITUDE_DEG = 180;
export const MAX_AIRPORT_NAME_LENGTH = 80;

/** Four letters or digits: small Brazilian sites have codes such as SD00. */
export const airportCodeSchema = z.string().regex(/^[A-Z0-9]{4}$/);

export const airportSchema = z.object({
  /** The code of a bundled airport, or a generated identifier of a custom one. */
  id: z.string().min(1),
  icao: airportCodeSchema,
  iata: z.string().length(3).optional(),
  /** A code that the airport no longer has, kept as a search alias. */
  formerIcao: airportCodeSchema.optional(),
  name: z.string().min(1),
  city: z.string().optional(),
  /** ISO 3166-1 alpha-2. */
  country: z.string().length(2).optional(),
  lat: z.number().min(-MAX_LATITUDE_DEG).max(MAX_LATITUDE_DEG),
  lon: z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG),
  tz: timeZoneSchema,
  custom: z.boolean(),
});
export type Airport = z.infer<typeof airportSchema>;
