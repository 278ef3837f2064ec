import { z } from 'zod';
import { instantV1Schema } from './common';
import {
  airTaxiInputV1Schema,
  appendixEInputV1Schema,
  crewDutyInputV1Schema,
  crewRestInputV1Schema,
  rbac117InputV1Schema,
  splitDutyInputV1Schema,
} from './dutyInput';
import {
  crewDutyOutputV1Schema,
  crewRestOutputV1Schema,
  dutyLimitV1Schema,
  splitDutyOutputV1Schema,
} from './dutyOutput';
import { flightInputV1Schema, flightOutputV1Schema } from './flight';
import { settingsV1Schema } from './settings';

const calculationBaseSchema = z.object({ settings: settingsV1Schema });

const limitedCalculationSchema = z.discriminatedUnion('kind', [
  calculationBaseSchema.extend({
    kind: z.literal('rbac117'),
    inputs: rbac117InputV1Schema,
    outputs: dutyLimitV1Schema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('appE'),
    inputs: appendixEInputV1Schema,
    outputs: dutyLimitV1Schema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('taxi'),
    inputs: airTaxiInputV1Schema,
    outputs: dutyLimitV1Schema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('split'),
    inputs: splitDutyInputV1Schema,
    outputs: splitDutyOutputV1Schema,
  }),
]);

const crewDutyCalculationSchema = calculationBaseSchema.extend({
  kind: z.literal('duty'),
  inputs: crewDutyInputV1Schema,
  outputs: crewDutyOutputV1Schema,
});

const calculationSchema = z.discriminatedUnion('kind', [
  limitedCalculationSchema,
  crewDutyCalculationSchema,
  calculationBaseSchema.extend({
    kind: z.literal('rest'),
    inputs: crewRestInputV1Schema,
    outputs: crewRestOutputV1Schema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('flight'),
    inputs: flightInputV1Schema,
    outputs: flightOutputV1Schema,
  }),
]);

export const calculationRecordV1Schema = calculationSchema.and(
  z.object({
    id: z.string().min(1),
    title: z.string().min(1).max(80),
    ruleEdition: z.string(),
    createdAt: instantV1Schema,
  }),
);

/** The value of the `activeDuty` key, unless it is null. */
export const activeDutyV1Schema = z.object({
  calculation: limitedCalculationSchema,
  performedDuty: crewDutyCalculationSchema.nullable(),
});
export type ActiveDutyV1 = z.infer<typeof activeDutyV1Schema>;
