import { z } from 'zod';
import { aircraftCategorySchema } from './settings';
import { minutesSchema, utcInstantSchema } from './time';

export const MAX_REMARKS_LENGTH = 500;

const countSchema = z.int().nonnegative();

export const pilotRoleSchema = z.enum(['pilotInCommand', 'copilot', 'instructor', 'student']);
export type PilotRole = z.infer<typeof pilotRoleSchema>;

/** The logbook fields of a leg. Only `aircraftCategory` affects a limit. */
export const legLogSchema = z.object({
  flightNumber: z.string().optional(),
  takeoffUtc: utcInstantSchema.optional(),
  landingUtc: utcInstantSchema.optional(),
  registration: z.string().optional(),
  aircraftType: z.string().optional(),
  /** When absent, the `aircraftCategory` setting applies. */
  aircraftCategory: aircraftCategorySchema.optional(),
  role: pilotRoleSchema.optional(),
  ifrMin: minutesSchema.optional(),
  /** Takeoffs and landings at the controls, by day and by night together. */
  takeoffCount: countSchema.optional(),
  landingCount: countSchema.optional(),
  /** The three night fields override the values computed from the sun's position. */
  nightMin: minutesSchema.optional(),
  nightTakeoffCount: countSchema.optional(),
  nightLandingCount: countSchema.optional(),
  remarks: z.string().max(MAX_REMARKS_LENGTH).optional(),
});
export type LegLog = z.infer<typeof legLogSchema>;
