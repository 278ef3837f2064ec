import { z } from 'zod';
import {
  clockTimeV1Schema,
  instantV1Schema,
  minutesV1Schema,
  periodV1Schema,
  speedV1Schema,
  sunTypeV1Schema,
  timeZoneV1Schema,
} from './common';

const airportCodeSchema = z.string().regex(/^[A-Z0-9]{4}$/);

const airportSchema = z.object({
  id: z.string().min(1),
  icao: airportCodeSchema,
  iata: z.string().length(3).optional(),
  formerIcao: airportCodeSchema.optional(),
  name: z.string().min(1),
  city: z.string().optional(),
  country: z.string().length(2).optional(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  tz: timeZoneV1Schema,
  custom: z.boolean(),
});

export const flightInputV1Schema = z.object({
  basis: z.enum(['block', 'air']),
  mode: z.enum(['auto', 'manual']),
  startUtc: instantV1Schema,
  endUtc: instantV1Schema,
  timeZone: timeZoneV1Schema,
  origin: airportSchema.optional(),
  destination: airportSchema.optional(),
  speedKt: speedV1Schema.optional(),
  sunType: sunTypeV1Schema,
  sunriseLocal: clockTimeV1Schema.optional(),
  sunsetLocal: clockTimeV1Schema.optional(),
});

export const flightOutputV1Schema = z.object({
  totalMin: minutesV1Schema,
  dayMin: minutesV1Schema,
  nightMin: minutesV1Schema,
  segments: z.array(periodV1Schema.extend({ isNight: z.boolean() })).min(1),
  route: z
    .object({
      distanceNm: z.int().nonnegative(),
      groundMin: minutesV1Schema,
      isTimeBelowEstimate: z.boolean(),
      isDepartureAtNight: z.boolean(),
      isArrivalAtNight: z.boolean(),
      sunElevationsDeg: z.array(z.number()).min(2),
    })
    .optional(),
});
