import { z } from 'zod';
import { type CitationId, CITATIONS } from '@/constants/citations';
import { acclimatisationSchema } from './dutyInput';
import { regulationSchema } from './settings';
import { clockTimeSchema, minutesSchema, periodSchema, utcInstantSchema } from './time';

const citationIdSchema = z.enum(Object.keys(CITATIONS) as CitationId[]);

/** What a result holds only under. Saved records store these codes. */
export const conditionCodeSchema = z.enum([
  'domesticAugmentedCrew',
  'domesticDoubleCrew',
  'collectiveAgreement',
  'strictNightReading',
  'extraLegNeedsRest',
  'unknownAcclimatisation',
  'threeLegCap',
  'nonComplexOperation',
  'aeromedicalLongDuty',
  'longDuty',
  'cockpitTimeLimit',
  'woclEndsDuty',
  'woclReducesLimit',
  'breakAwayFromBase',
  'breakNeedsRestPlace',
  'breakNeedsPrivateRoom',
  'breakOutsideLaw',
]);
export type ConditionCode = z.infer<typeof conditionCodeSchema>;

/** "day" and "night" are art. 39's duty night; "work" is used where night changes nothing. */
export const dutySegmentSchema = periodSchema.extend({
  kind: z.enum(['work', 'day', 'night', 'wocl', 'break', 'postFlight']),
});
export type DutySegment = z.infer<typeof dutySegmentSchema>;

export const countedDutySchema = z.object({
  dayMin: minutesSchema,
  nightRawMin: minutesSchema,
  nightConvertedMin: minutesSchema,
  breakCreditMin: minutesSchema,
  postFlightDayMin: minutesSchema,
  totalDutyMin: minutesSchema,
});
export type CountedDuty = z.infer<typeof countedDutySchema>;

/** The duty limit after one step that changed it. The first step is the table's. */
const limitStepSchema = z.object({
  code: z.enum([
    'table',
    'unknownAcclimatisation',
    'threeLegCap',
    'longDuty',
    'delay',
    'interruption',
    'standby',
    'agreement',
  ]),
  maxDutyMin: z.int(),
  citationId: citationIdSchema,
});
export type LimitStep = z.infer<typeof limitStepSchema>;

/** Why an interruption adds nothing to the limit. */
const interruptionRejectionSchema = z.enum([
  'notAllowed',
  'crewNotSingle',
  'tooShort',
  'tooLong',
  'shortAtNight',
  'atBase',
  'unknownAcclimatisation',
  'secondIn168Hours',
]);
export type InterruptionRejection = z.infer<typeof interruptionRejectionSchema>;

const restPartSchema = z.object({
  code: z.enum(['base', 'zones', 'awayFromBase', 'otherBaseAirport', 'extraLanding', 'localNight']),
  durationMin: minutesSchema,
  citationId: citationIdSchema,
});
export type RestPart = z.infer<typeof restPartSchema>;

// Records of storage version 1 lack the optional fields of the schemas below.

export const minimumRestSchema = z.object({
  regulation: regulationSchema,
  /** The duty length that selected the rest. */
  basisDutyMin: minutesSchema,
  /** The part of restMin that is due to zones crossed. */
  zoneSupplementMin: minutesSchema,
  restMin: minutesSchema,
  /** They add up to restMin. */
  parts: z.array(restPartSchema).optional(),
  earliestReportUtc: utcInstantSchema,
  citationIds: z.array(citationIdSchema),
});
export type MinimumRest = z.infer<typeof minimumRestSchema>;

const extensionSchema = z.object({
  extensionMin: minutesSchema,
  latestCutoffUtc: utcInstantSchema.nullable(),
  statutoryCutoffUtc: utcInstantSchema.nullable(),
  citationId: citationIdSchema,
});

const dutyOutputSchema = z.object({
  /** Earlier than the report after a reserve or a long delay. */
  dutyStartUtc: utcInstantSchema.optional(),
  /** The state that applied, where the rule set uses one. */
  acclimatisation: acclimatisationSchema.optional(),
  postFlightMin: minutesSchema,
  dutyEndUtc: utcInstantSchema,
  segments: z.array(dutySegmentSchema),
  /** Its regulation is the result's. Null for Crew Duty until applicableRegulation is chosen. */
  minimumRest: minimumRestSchema.nullable(),
  conditionCodes: z.array(conditionCodeSchema),
  citationIds: z.array(citationIdSchema),
});

const limitedDutySchema = dutyOutputSchema.extend({
  maxFlightMin: minutesSchema.nullable(),
  /** Under the operator profile, the law's cut-off when it is earlier. */
  statutoryCutoffUtc: utcInstantSchema.nullable(),
  extension: extensionSchema,
  limitSteps: z.array(limitStepSchema).optional(),
  /** What a collective agreement would allow. Present while the lack of one lowers the limit. */
  withAgreement: z
    .object({ maxDutyMin: minutesSchema, latestCutoffUtc: utcInstantSchema })
    .optional(),
});

/** The result of every limit screen: RBAC 117, Appendix E and Air Taxi. */
export const dutyLimitSchema = limitedDutySchema.extend({
  maxDutyMin: minutesSchema,
  latestCutoffUtc: utcInstantSchema,
  /** Present where night time is converted. */
  countedDuty: countedDutySchema.nullable(),
  /** The table cell, where the report time selects it, before any subtraction or cap. */
  tableCell: z
    .object({ reportFrom: clockTimeSchema, reportTo: clockTimeSchema, maxDutyMin: minutesSchema })
    .nullable(),
});
export type DutyLimit = z.infer<typeof dutyLimitSchema>;

/** Without a final cut-off, the counted minutes are those of a duty that ends at the limit. */
export const splitDutyOutputSchema = limitedDutySchema.extend({
  ...countedDutySchema.shape,
  breakMin: minutesSchema,
  /** Present where the interruption counts in full. */
  breakRejection: interruptionRejectionSchema.optional(),
  limitMin: minutesSchema,
  excessMin: z.int(),
  latestCutoffUtc: utcInstantSchema.nullable(),
});
export type SplitDutyOutput = z.infer<typeof splitDutyOutputSchema>;

export const crewDutyOutputSchema = dutyOutputSchema.extend({
  dutyMin: minutesSchema,
  /** Present where applicableRegulation converts night time. */
  countedDuty: countedDutySchema.nullable(),
});
export type CrewDutyOutput = z.infer<typeof crewDutyOutputSchema>;

export const crewRestOutputSchema = z.object({
  availableMin: minutesSchema,
  slotMin: minutesSchema,
  landingUtc: utcInstantSchema,
  slots: z.array(periodSchema.extend({ memberCount: z.int() })),
  minimumSlotMin: minutesSchema,
  minimumLandingPilotSlotMin: minutesSchema,
  /** The most that the user's rule set lets this crew fly, where it sets a limit. */
  maxFlightMin: minutesSchema.optional(),
});
export type CrewRestOutput = z.infer<typeof crewRestOutputSchema>;
