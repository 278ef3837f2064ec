import { z } from 'zod';
import { legLogSchema, pilotRoleSchema } from './legLog';
import { minutesSchema } from './time';

/** For a registration or a type. */
export const MAX_AIRCRAFT_TEXT_LENGTH = 12;

/** What the leg form remembers of an aircraft, with the role last flown in it. */
export const rememberedAircraftSchema = legLogSchema.pick({
  registration: true,
  aircraftType: true,
  aircraftCategory: true,
  role: true,
});
export type RememberedAircraft = z.infer<typeof rememberedAircraftSchema>;

/** ANAC's class ratings. Recency counts the types of one class together. */
export const aircraftClassSchema = z.enum(['MNTE', 'MLTE', 'MNAF', 'MLAF', 'HMNC', 'HMNT', 'HMLT']);
export type AircraftClass = z.infer<typeof aircraftClassSchema>;

/** The class of each aircraft type that has no type rating of its own. */
export const aircraftClassesSchema = z.record(z.string(), aircraftClassSchema);
export type AircraftClasses = z.infer<typeof aircraftClassesSchema>;

/** Hours of one type and role, flown before the first leg of the roster. */
export const openingBalanceSchema = z.object({
  id: z.string().min(1),
  aircraftType: z.string().optional(),
  role: pilotRoleSchema.optional(),
  blockMin: minutesSchema,
  nightMin: minutesSchema,
  ifrMin: minutesSchema,
  landingCount: z.int().nonnegative(),
});
export type OpeningBalance = z.infer<typeof openingBalanceSchema>;
