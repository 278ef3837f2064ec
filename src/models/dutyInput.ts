import { z } from 'zod';
import { crewRoleSchema, type NumberRange } from './settings';
import { minutesSchema, timeZoneSchema, utcInstantSchema } from './time';

export const LEG_COUNT_RANGE: NumberRange = { min: 1, max: 10 };
export const ZONES_CROSSED_RANGE: NumberRange = { min: 0, max: 12 };
export const CREW_COUNT_RANGE: NumberRange = { min: 2, max: 30 };

export const crewTypeSchema = z.enum(['single', 'augmented', 'double']);
export type CrewType = z.infer<typeof crewTypeSchema>;

export const restClassSchema = z.literal([1, 2, 3]);
export type RestClass = z.infer<typeof restClassSchema>;

const pilotCountSchema = z.literal([1, 2]);

/** The appendices behind the RBAC 117 screen. Appendix E has its own inputs. */
export const appendixSchema = z.enum(['A', 'B', 'C', 'D']);
export type Appendix = z.infer<typeof appendixSchema>;

export const serviceTypeSchema = z.enum(['taxi', 'specialised', 'private']);

/** RBAC 117, 117.5. In the unknown state, `timeZone` is that of the last acclimatisation. */
export const acclimatisationSchema = z.object({ timeZone: timeZoneSchema, isKnown: z.boolean() });
export type Acclimatisation = z.infer<typeof acclimatisationSchema>;

const dutyStartSchema = z.object({
  reportUtc: utcInstantSchema,
  timeZone: timeZoneSchema,
  international: z.boolean(),
  /** Changes only the minimum rest. */
  zonesCrossed: z.int().optional(),
});
export type DutyStart = z.infer<typeof dutyStartSchema>;

export const airTaxiInputSchema = dutyStartSchema.extend({ crewType: crewTypeSchema });
export type AirTaxiInput = z.infer<typeof airTaxiInputSchema>;

export const rbac117InputSchema = airTaxiInputSchema.extend({
  appendix: appendixSchema,
  legCount: z.int(),
  acclimatised: z.boolean(),
  crewRole: crewRoleSchema,
  restClass: restClassSchema,
  pilotCount: pilotCountSchema.optional(),
  /** The zone the report time was typed in, when timeZone is another zone of acclimatisation. */
  entryTimeZone: timeZoneSchema.optional(),
});
export type Rbac117Input = z.infer<typeof rbac117InputSchema>;

export const appendixEInputSchema = airTaxiInputSchema.extend({
  legCount: z.int(),
  operatorAuthorised: z.boolean(),
  isLongDuty: z.boolean(),
  usesLocalWocl: z.boolean(),
});
export type AppendixEInput = z.infer<typeof appendixEInputSchema>;

export const splitDutyInputSchema = dutyStartSchema.extend({
  serviceType: serviceTypeSchema,
  breakStartUtc: utcInstantSchema,
  breakEndUtc: utcInstantSchema,
  lastCutoffUtc: utcInstantSchema.optional(),
});
export type SplitDutyInput = z.infer<typeof splitDutyInputSchema>;

export const crewDutyInputSchema = dutyStartSchema.extend({
  lastCutoffUtc: utcInstantSchema,
  cutoffTimeZone: timeZoneSchema.optional(),
  // The remaining fields change only the minimum rest.
  crewType: crewTypeSchema.optional(),
  acclimatised: z.boolean().optional(),
  isLongDuty: z.boolean().optional(),
  usesLocalWocl: z.boolean().optional(),
});
export type CrewDutyInput = z.infer<typeof crewDutyInputSchema>;

export const crewRestInputSchema = z.object({
  crewType: crewTypeSchema.exclude(['single']),
  takeoffUtc: utcInstantSchema,
  timeZone: timeZoneSchema,
  flightMin: minutesSchema,
  crewCount: z.int(),
  restGroupSize: z.int(),
  excludedAfterTakeoffMin: minutesSchema,
  excludedBeforeLandingMin: minutesSchema,
  isDutyAbove16Hours: z.boolean().optional(),
});
export type CrewRestInput = z.infer<typeof crewRestInputSchema>;
