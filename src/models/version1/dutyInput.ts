import { z } from 'zod';
import { instantV1Schema, minutesV1Schema, timeZoneV1Schema } from './common';

const crewTypeSchema = z.enum(['single', 'augmented', 'double']);

const dutyStartSchema = z.object({
  reportUtc: instantV1Schema,
  timeZone: timeZoneV1Schema,
  international: z.boolean(),
  zonesCrossed: z.int().optional(),
});

export const airTaxiInputV1Schema = dutyStartSchema.extend({ crewType: crewTypeSchema });

export const rbac117InputV1Schema = airTaxiInputV1Schema.extend({
  appendix: z.enum(['A', 'B', 'C', 'D']),
  legCount: z.int(),
  acclimatised: z.boolean(),
  crewRole: z.enum(['flight', 'cabin']),
  restClass: z.literal([1, 2, 3]),
  pilotCount: z.literal([1, 2]).optional(),
  entryTimeZone: timeZoneV1Schema.optional(),
});

export const appendixEInputV1Schema = airTaxiInputV1Schema.extend({
  legCount: z.int(),
  operatorAuthorised: z.boolean(),
  isLongDuty: z.boolean(),
  usesLocalWocl: z.boolean(),
});

export const splitDutyInputV1Schema = dutyStartSchema.extend({
  serviceType: z.enum(['taxi', 'specialised', 'private']),
  breakStartUtc: instantV1Schema,
  breakEndUtc: instantV1Schema,
  lastCutoffUtc: instantV1Schema.optional(),
});

export const crewDutyInputV1Schema = dutyStartSchema.extend({
  lastCutoffUtc: instantV1Schema,
  cutoffTimeZone: timeZoneV1Schema.optional(),
  crewType: crewTypeSchema.optional(),
  acclimatised: z.boolean().optional(),
  isLongDuty: z.boolean().optional(),
  usesLocalWocl: z.boolean().optional(),
});

export const crewRestInputV1Schema = z.object({
  crewType: crewTypeSchema.exclude(['single']),
  takeoffUtc: instantV1Schema,
  timeZone: timeZoneV1Schema,
  flightMin: minutesV1Schema,
  crewCount: z.int(),
  restGroupSize: z.int(),
  excludedAfterTakeoffMin: minutesV1Schema,
  excludedBeforeLandingMin: minutesV1Schema,
  isDutyAbove16Hours: z.boolean().optional(),
});
