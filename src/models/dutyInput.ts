import { z } from 'zod';
import { crewRoleSchema, type NumberRange } from './settings';
import { minutesSchema, periodSchema, timeZoneSchema, utcInstantSchema } from './time';

export const LEG_COUNT_RANGE: NumberRange = { min: 1, max: 10 };
export const ZONES_CROSSED_RANGE: NumberRange = { min: 0, max: 12 };
export const CREW_COUNT_RANGE: NumberRange = { min: 2, max: 30 };

export const crewTypeSchema = z.enum(['single', 'augmented', 'double']);
export type CrewType = z.infer<typeof crewTypeSchema>;

export const restClassSchema = z.literal([1, 2, 3]);

const pilotCountSchema = z.literal([1, 2]);

/** The appendices behind the RBAC 117 screen. Appendix E has its own inputs. */
export const appendixSchema = z.enum(['A', 'B', 'C', 'D']);
export type Appendix = z.infer<typeof appendixSchema>;

export const serviceTypeSchema = z.enum(['taxi', 'specialised', 'private']);

/** RBAC 117, 117.5. In the unknown state, `timeZone` is that of the last acclimatisation. */
export const acclimatisationSchema = z.object({ timeZone: timeZoneSchema, isKnown: z.boolean() });
export type Acclimatisation = z.infer<typeof acclimatisationSchema>;

/** Every input of a duty calculator. Each rule set uses the optional ones that `hasInput` names. */
const dutyInputSchema = z.object({
  reportUtc: utcInstantSchema,
  /** The zone in which the member reports. */
  timeZone: timeZoneSchema,
  international: z.boolean(),
  /** The zone of the destination. Defaults to `timeZone`. */
  cutoffTimeZone: timeZoneSchema.optional(),
  /** Changes only the minimum rest. The zones between the two fields above count without it. */
  zonesCrossed: z.int().optional(),
  /** Lei 13.475, art. 49. The default is that of `assumesTripEndAtBase`. */
  endsTripAtBase: z.boolean().optional(),

  crewType: crewTypeSchema.optional(),
  legCount: z.int().optional(),
  crewRole: crewRoleSchema.optional(),
  restClass: restClassSchema.optional(),
  pilotCount: pilotCountSchema.optional(),
  isLongDuty: z.boolean().optional(),
  usesLocalWocl: z.boolean().optional(),
  isTrainingFlight: z.boolean().optional(),

  /** False is the unknown state. */
  acclimatised: z.boolean().optional(),
  /** Defaults to `timeZone`, and in the unknown state or with a `trip` to the base's zone. */
  acclimatisationTimeZone: timeZoneSchema.optional(),
  /** The report that left the base, and the rest before this duty. It decides `acclimatised`. */
  trip: z.object({ startUtc: utcInstantSchema, restMin: minutesSchema }).optional(),

  /** The standby from which the member was called. */
  standby: periodSchema.optional(),
  /** The start of a reserve that lasts until the report. The duty starts with it. */
  reserveStartUtc: utcInstantSchema.optional(),
  /** The report before a delay that was notified in time. */
  originalReportUtc: utcInstantSchema.optional(),
});
export type DutyInput = z.infer<typeof dutyInputSchema>;

export const airTaxiInputSchema = dutyInputSchema.required({ crewType: true });
export type AirTaxiInput = z.infer<typeof airTaxiInputSchema>;

export const rbac117InputSchema = airTaxiInputSchema
  .required({ legCount: true, acclimatised: true, crewRole: true, restClass: true })
  .extend({ appendix: appendixSchema });
export type Rbac117Input = z.infer<typeof rbac117InputSchema>;

export const appendixEInputSchema = airTaxiInputSchema
  .required({ legCount: true, isLongDuty: true, usesLocalWocl: true })
  .extend({ operatorAuthorised: z.boolean() });
export type AppendixEInput = z.infer<typeof appendixEInputSchema>;

/** The crew is single, and flies two legs unless `legCount` says otherwise. */
export const splitDutyInputSchema = dutyInputSchema.extend({
  serviceType: serviceTypeSchema,
  breakStartUtc: utcInstantSchema,
  breakEndUtc: utcInstantSchema,
  /** Defaults to `timeZone`. */
  breakTimeZone: timeZoneSchema.optional(),
  lastCutoffUtc: utcInstantSchema.optional(),
});
export type SplitDutyInput = z.infer<typeof splitDutyInputSchema>;

export const crewDutyInputSchema = dutyInputSchema.extend({ lastCutoffUtc: utcInstantSchema });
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
