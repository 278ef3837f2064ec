import { z } from 'zod';
import {
  airTaxiInputSchema,
  appendixEInputSchema,
  crewDutyInputSchema,
  crewRestInputSchema,
  rbac117InputSchema,
  splitDutyInputSchema,
} from './dutyInput';
import {
  crewDutyOutputSchema,
  crewRestOutputSchema,
  dutyLimitSchema,
  splitDutyOutputSchema,
} from './dutyOutput';
import { flightInputSchema, flightOutputSchema } from './flight';
import { recordedSettingsSchema } from './recordedSettings';
import { utcInstantSchema } from './time';

export const MAX_TITLE_LENGTH = 80;

/** A calculation keeps the settings that decided its figures, so later ones never change them. */
const calculationBaseSchema = z.object({ settings: recordedSettingsSchema });

const cutoffCalculationSchema = z.discriminatedUnion('kind', [
  calculationBaseSchema.extend({
    kind: z.literal('rbac117'),
    inputs: rbac117InputSchema,
    outputs: dutyLimitSchema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('appE'),
    inputs: appendixEInputSchema,
    outputs: dutyLimitSchema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('taxi'),
    inputs: airTaxiInputSchema,
    outputs: dutyLimitSchema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('split'),
    inputs: splitDutyInputSchema,
    outputs: splitDutyOutputSchema,
  }),
]);

const crewDutyCalculationSchema = calculationBaseSchema.extend({
  kind: z.literal('duty'),
  inputs: crewDutyInputSchema,
  outputs: crewDutyOutputSchema,
});

const calculationSchema = z.discriminatedUnion('kind', [
  cutoffCalculationSchema,
  crewDutyCalculationSchema,
  calculationBaseSchema.extend({
    kind: z.literal('rest'),
    inputs: crewRestInputSchema,
    outputs: crewRestOutputSchema,
  }),
  calculationBaseSchema.extend({
    kind: z.literal('flight'),
    inputs: flightInputSchema,
    outputs: flightOutputSchema,
  }),
]);

export type Calculation = z.infer<typeof calculationSchema>;
export type CalculationKind = Calculation['kind'];
export type CalculationOf<Kind extends CalculationKind> = Extract<Calculation, { kind: Kind }>;

/** The result of any of the five duty calculators. */
export type DutyCalculation = CalculationOf<'rbac117' | 'appE' | 'taxi' | 'split' | 'duty'>;
/** Any calculation with a latest cut-off. */
export type CutoffCalculation = z.infer<typeof cutoffCalculationSchema>;

export const calculationRecordSchema = calculationSchema.and(
  z.object({
    id: z.string().min(1),
    title: z.string().min(1).max(MAX_TITLE_LENGTH),
    ruleEdition: z.string(),
    createdAt: utcInstantSchema,
  }),
);
export type CalculationRecord = z.infer<typeof calculationRecordSchema>;
