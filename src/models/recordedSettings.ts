import { z } from 'zod';
import {
  aircraftCategorySchema,
  type AppSettings,
  DEFAULT_SETTINGS,
  regulationSchema,
  ruleProfileSchema,
} from './settings';
import { clockTimeSchema, minutesSchema, timeZoneSchema } from './time';

/** No field is required or has a range, so no change of the settings makes a record unreadable. */
const storedSettingsSchema = z
  .object({
    baseTimeZone: timeZoneSchema,
    decimalPlaces: z.literal([1, 2]),
    aircraftCategory: aircraftCategorySchema,
    applicableRegulation: regulationSchema.nullable(),
    isAirline: z.boolean(),
    hasAgreementAbove12Hours: z.boolean().nullable(),
    postFlightDomesticMin: minutesSchema,
    postFlightIntlMin: minutesSchema,
    ruleProfile: ruleProfileSchema,
    operatorDutyLimitsMin: z.object({
      single: minutesSchema,
      augmented: minutesSchema,
      double: minutesSchema,
    }),
    nightStart: clockTimeSchema,
    nightEnd: clockTimeSchema,
    breakCreditRatio: z.number(),
    breakMinMin: minutesSchema,
    breakMaxMin: minutesSchema,
  })
  .partial();
export type StoredSettings = z.infer<typeof storedSettingsSchema>;

/** A setting that a record did not keep decided none of its figures, and reads as its default. */
export const recordedSettingsSchema = storedSettingsSchema.transform((settings): AppSettings => ({
  ...DEFAULT_SETTINGS,
  ...settings,
}));
