import { z } from 'zod';
import { airportSchema } from './airport';
import { ownAgreementSchema } from './ownAgreement';
import { priorHoursSchema } from './priorHours';
import { clockTimeSchema, timeZoneSchema } from './time';

export interface NumberRange {
  min: number;
  max: number;
}

/** Lei 13.475, art. 35 §6 sets the 30 min floor of post-flight time. */
export const POST_FLIGHT_RANGE_MIN: NumberRange = { min: 30, max: 120 };
export const SPEED_RANGE_KT: NumberRange = { min: 80, max: 600 };
export const BREAK_RANGE_MIN: NumberRange = { min: 60, max: 720 };
export const BREAK_CREDIT_RATIO_RANGE: NumberRange = { min: 0.5, max: 1 };
export const OPERATOR_DUTY_RANGE_MIN: NumberRange = { min: 240, max: 1440 };

/** Lei 13.475, art. 35 §4. A shorter value needs an SGRF (§6). */
export const STATUTORY_POST_FLIGHT_INTL_MIN = 45;

export function isIntegerInRange(value: number, range: NumberRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

export function createIntegerSchema(range: NumberRange): z.ZodInt {
  return z.int().min(range.min).max(range.max);
}

export const sunTypeSchema = z.enum(['exact', 'civil']);
export type SunType = z.infer<typeof sunTypeSchema>;

export const ruleProfileSchema = z.enum(['statutory', 'operator']);

export const crewRoleSchema = z.enum(['flight', 'cabin']);
export type CrewRole = z.infer<typeof crewRoleSchema>;

export const aircraftCategorySchema = z.enum(['jet', 'turboprop', 'piston', 'helicopter']);
export type AircraftCategory = z.infer<typeof aircraftCategorySchema>;

/** Lei 13.475 alone, or an appendix of RBAC 117. */
export const regulationSchema = z.enum(['law', 'A', 'B', 'C', 'D', 'E']);
export type Regulation = z.infer<typeof regulationSchema>;

const operatorDutySchema = createIntegerSchema(OPERATOR_DUTY_RANGE_MIN);

export const appSettingsSchema = z.object({
  ruleProfile: ruleProfileSchema,
  baseTimeZone: timeZoneSchema,
  isBaseTimeZoneConfirmed: z.boolean(),
  aircraftCategory: aircraftCategorySchema,
  applicableRegulation: regulationSchema.nullable(),
  /** Null until chosen. Its zone is `baseTimeZone`. */
  baseAirport: airportSchema.nullable(),
  crewRole: crewRoleSchema,
  /** Decides only under Appendices B and C. */
  isAirline: z.boolean(),
  /** Lei 13.475, art. 19 §4. Null until answered. */
  hasAgreementAbove12Hours: z.boolean().nullable(),
  isProfilePromptDismissed: z.boolean(),
  ownAgreement: ownAgreementSchema,
  priorHours: priorHoursSchema,
  postFlightDomesticMin: createIntegerSchema(POST_FLIGHT_RANGE_MIN),
  postFlightIntlMin: createIntegerSchema(POST_FLIGHT_RANGE_MIN),

  // The operator profile.
  operatorDutyLimitsMin: z.object({
    single: operatorDutySchema,
    augmented: operatorDutySchema,
    double: operatorDutySchema,
  }),
  nightStart: clockTimeSchema,
  nightEnd: clockTimeSchema,
  breakCreditRatio: z.number().min(BREAK_CREDIT_RATIO_RANGE.min).max(BREAK_CREDIT_RATIO_RANGE.max),
  breakMinMin: createIntegerSchema(BREAK_RANGE_MIN),
  breakMaxMin: createIntegerSchema(BREAK_RANGE_MIN),

  defaultSunType: sunTypeSchema,
  defaultSpeedKt: createIntegerSchema(SPEED_RANGE_KT),
  decimalPlaces: z.literal([1, 2]),
  timeDisplay: z.enum(['utc', 'local']),
  theme: z.enum(['system', 'light', 'dark']),
});
export type AppSettings = z.infer<typeof appSettingsSchema>;

export const DEFAULT_SETTINGS: AppSettings = {
  ruleProfile: 'statutory',
  baseTimeZone: 'America/Sao_Paulo',
  isBaseTimeZoneConfirmed: false,
  aircraftCategory: 'jet',
  applicableRegulation: null,
  baseAirport: null,
  crewRole: 'flight',
  isAirline: true,
  hasAgreementAbove12Hours: null,
  isProfilePromptDismissed: false,
  ownAgreement: {},
  priorHours: {},
  postFlightDomesticMin: 30,
  postFlightIntlMin: STATUTORY_POST_FLIGHT_INTL_MIN,
  operatorDutyLimitsMin: { single: 780, augmented: 960, double: 1200 },
  nightStart: '21:00',
  nightEnd: '05:00',
  breakCreditRatio: 0.5,
  breakMinMin: 180,
  breakMaxMin: 600,
  defaultSunType: 'civil',
  defaultSpeedKt: 400,
  decimalPlaces: 2,
  timeDisplay: 'local',
  theme: 'system',
};
