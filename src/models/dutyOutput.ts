import { z } from 'zod';
import { type CitationId, CITATIONS } from '@/constants/citations';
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

export const minimumRestSchema = z.object({
  regulation: regulationSchema,
  /** The duty length that selected the rest. */
  basisDutyMin: minutesSchema,
  /** The part of restMin that is due to zones crossed. */
  zoneSupplementMin: minutesSchema,
  restMin: minutesSchema,
  earliestReportUtc: utcInstantSchema,
  citationIds: z.array(citationIdSchema),
});
export type MinimumRest = z.infer<typeof minimumRestSchema>;

export const extensionSchema = z.object({
  extensionMin: minutesSchema,
  latestCutoffUtc: utcInstantSchema.nullable(),
  statutoryCutoffUtc: utcInstantSchema.nullable(),
  citationId: citationIdSchema,
});
export type Extension = z.infer<typeof extensionSchema>;

const dutyOutputSchema = z.object({
  postFlightMin: minutesSchema,
  dutyEndUtc: utcInstantSchema,
  segments: z.array(dutySegmentSchema),
  /** Null while the user has not chosen applicableRegulation and the result names none. */
  minimumRest: minimumRestSchema.nullable(),
  conditionCodes: z.array(conditionCodeSchema),
  citationIds: z.array(citationIdSchema),
});

const limitedDutySchema = dutyOutputSchema.extend({
  maxFlightMin: minutesSchema.nullable(),
  /** Under the operator profile, the law's cut-off when it is earlier. */
  statutoryCutoffUtc: utcInstantSchema.nullable(),
  extension: extensionSchema,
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
});
export type CrewRestOutput = z.infer<typeof crewRestOutputSchema>;
