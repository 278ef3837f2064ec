import { z } from 'zod';
import { airportSchema } from './airport';
import { acclimatisationSchema, crewTypeSchema, restClassSchema } from './dutyInput';
import { legLogSchema } from './legLog';
import { crewRoleSchema, regulationSchema, ruleProfileSchema } from './settings';
import { minutesSchema, periodSchema, timeZoneSchema, utcInstantSchema } from './time';

const spanSchema = z.object({ startUtc: utcInstantSchema, endUtc: utcInstantSchema });

/** `startUtc` and `endUtc` are off-block and on-block: actual once recorded, otherwise expected. */
export const legSchema = spanSchema.extend({
  kind: z.literal('leg'),
  origin: airportSchema,
  destination: airportSchema,
  isPositioning: z.boolean(),
  /** The published times. Present once a delay or an actual time has replaced them. */
  planned: spanSchema.optional(),
  /** `departed`: `startUtc` is an actual time. `arrived`: both times are. */
  progress: z.enum(['departed', 'arrived']).optional(),
  log: legLogSchema.optional(),
});
export type Leg = z.infer<typeof legSchema>;

export const groundActivitySchema = spanSchema.extend({
  kind: z.enum(['ground', 'reserve']),
  airport: airportSchema,
  /** The operator's activity code, such as "CRM". */
  code: z.string().optional(),
});

export const activitySchema = z.discriminatedUnion('kind', [legSchema, groundActivitySchema]);
export type Activity = z.infer<typeof activitySchema>;

/** What is known of a flying duty whose legs are not all entered. */
export const dutySummarySchema = z.object({
  /** The zone in which the member reports. */
  timeZone: timeZoneSchema,
  /** The last engine cut-off. Absent while a tracked duty has not ended. */
  cutoffUtc: utcInstantSchema.optional(),
  /** Defaults to `timeZone`. */
  cutoffTimeZone: timeZoneSchema.optional(),
  isInternational: z.boolean(),
  legCount: z.int().positive().optional(),
  /** Defaults to `timeZone`. */
  interruptionTimeZone: timeZoneSchema.optional(),

  // What the user told a calculator. Where the roster knows better, the stricter of both applies.
  crewRole: crewRoleSchema.optional(),
  acclimatisation: acclimatisationSchema.optional(),
  /** The report of the duty that left the zone of acclimatisation. */
  tripStartUtc: utcInstantSchema.optional(),
  usesLocalWocl: z.boolean().optional(),
  zonesCrossed: z.int().nonnegative().optional(),
  startsAtBase: z.boolean().optional(),
  endsAtBase: z.boolean().optional(),
  /** The standby from which the member was called. */
  standbyMin: minutesSchema.optional(),
});
export type DutySummary = z.infer<typeof dutySummarySchema>;

export const dutyEntrySchema = z.object({
  kind: z.literal('duty'),
  id: z.string().min(1),
  reportUtc: utcInstantSchema,
  crewType: crewTypeSchema,
  /** In time order. With a `summary`, they may be any part of the duty, or none. */
  activities: z.array(activitySchema),
  summary: dutySummarySchema.optional(),
  /** A published end of duty. */
  releaseUtc: utcInstantSchema.optional(),
  interruption: periodSchema.optional(),
  /** The interruption was started on Home and has not been ended, so `toUtc` is an estimate. */
  isInterruptionOpen: z.boolean().optional(),
  /** The report before a delay that was notified in time. */
  originalReportUtc: utcInstantSchema.optional(),
  /** Defaults to 3. */
  restClass: restClassSchema.optional(),
  /** Defaults to 1. */
  pilotCount: z.literal([1, 2]).optional(),
  isLongDuty: z.boolean().optional(),
  isTrainingFlight: z.boolean().optional(),
  isExtended: z.boolean().optional(),
  /** The rule set that a calculator tracked this duty under. Defaults to `applicableRegulation`. */
  regulation: regulationSchema.optional(),
  /** The profile that a calculator tracked this duty under. No finding depends on it. */
  ruleProfile: ruleProfileSchema.optional(),
});
export type DutyEntry = z.infer<typeof dutyEntrySchema>;

export const periodEntrySchema = spanSchema.extend({
  kind: z.enum(['standby', 'dayOff', 'leave']),
  id: z.string().min(1),
});
export type PeriodEntry = z.infer<typeof periodEntrySchema>;

/** An entry holds what happened or is planned. Every result is derived from the entries. */
export const rosterEntrySchema = z.discriminatedUnion('kind', [dutyEntrySchema, periodEntrySchema]);
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** Identifies an entry in a route. `startUtc` selects the stored month that holds it. */
export interface RosterEntryReference {
  entryId: string;
  startUtc: string;
}
