import { z } from 'zod';
import {
  clockTimeV1Schema,
  regulationV1Schema,
  speedV1Schema,
  sunTypeV1Schema,
  timeZoneV1Schema,
} from './common';

const postFlightSchema = z.int().min(30).max(120);
const operatorDutySchema = z.int().min(240).max(1440);
const breakSchema = z.int().min(60).max(720);

export const settingsV1Schema = z.object({
  ruleProfile: z.enum(['statutory', 'operator']),
  baseTimeZone: timeZoneV1Schema,
  isBaseTimeZoneConfirmed: z.boolean(),
  aircraftCategory: z.enum(['jet', 'turboprop', 'piston', 'helicopter']),
  applicableRegulation: regulationV1Schema.nullable(),
  postFlightDomesticMin: postFlightSchema,
  postFlightIntlMin: postFlightSchema,
  operatorDutyLimitsMin: z.object({
    single: operatorDutySchema,
    augmented: operatorDutySchema,
    double: operatorDutySchema,
  }),
  nightStart: clockTimeV1Schema,
  nightEnd: clockTimeV1Schema,
  breakCreditRatio: z.number().min(0.5).max(1),
  breakMinMin: breakSchema,
  breakMaxMin: breakSchema,
  defaultSunType: sunTypeV1Schema,
  defaultSpeedKt: speedV1Schema,
  decimalPlaces: z.literal([1, 2]),
  timeDisplay: z.enum(['utc', 'local']),
  theme: z.enum(['system', 'light', 'dark']),
});
