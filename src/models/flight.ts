import { z } from 'zod';
import { airportSchema } from './airport';
import { createIntegerSchema, SPEED_RANGE_KT, sunTypeSchema } from './settings';
import {
  clockTimeSchema,
  minutesSchema,
  periodSchema,
  timeZoneSchema,
  utcInstantSchema,
} from './time';

/** `block` runs from engine start to cut-off, `air` from takeoff to landing. */
export const flightBasisSchema = z.enum(['block', 'air']);

export const flightModeSchema = z.enum(['auto', 'manual']);

export const flightInputSchema = z.object({
  basis: flightBasisSchema,
  mode: flightModeSchema,
  startUtc: utcInstantSchema,
  endUtc: utcInstantSchema,
  /** The zone that every time was entered in, `sunriseLocal` and `sunsetLocal` included. */
  timeZone: timeZoneSchema,
  /** The airports are copies, so that a record outlives a custom airport. */
  origin: airportSchema.optional(),
  destination: airportSchema.optional(),
  speedKt: createIntegerSchema(SPEED_RANGE_KT).optional(),
  sunType: sunTypeSchema,
  sunriseLocal: clockTimeSchema.optional(),
  sunsetLocal: clockTimeSchema.optional(),
});
export type FlightInput = z.infer<typeof flightInputSchema>;

export const flightSegmentSchema = periodSchema.extend({ isNight: z.boolean() });
export type FlightSegment = z.infer<typeof flightSegmentSchema>;

export const flightRouteSchema = z.object({
  distanceNm: z.int().nonnegative(),
  /** Estimated time on the ground, at both ends together. */
  groundMin: minutesSchema,
  /** Whether totalMin is less than the distance takes at speedKt. */
  isTimeBelowEstimate: z.boolean(),
  isDepartureAtNight: z.boolean(),
  isArrivalAtNight: z.boolean(),
  /** Equally spaced samples from start to end, both included, to 0.1°. */
  sunElevationsDeg: z.array(z.number()).min(2),
});
export type FlightRoute = z.infer<typeof flightRouteSchema>;

/** Night here is logbook night, set by the sun. It is unrelated to the night of duty limits. */
export const flightOutputSchema = z.object({
  totalMin: minutesSchema,
  dayMin: minutesSchema,
  nightMin: minutesSchema,
  segments: z.array(flightSegmentSchema).min(1),
  /** Present in automatic mode only. */
  route: flightRouteSchema.optional(),
});
export type FlightOutput = z.infer<typeof flightOutputSchema>;
