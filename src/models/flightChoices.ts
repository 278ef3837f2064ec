import type { z } from 'zod';
import { flightInputSchema } from './flight';
import { appSettingsSchema } from './settings';

export const flightChoicesSchema = flightInputSchema
  .pick({ basis: true, mode: true, speedKt: true, sunType: true })
  .required();
export type FlightChoices = z.infer<typeof flightChoicesSchema>;

/** The last choices and the defaults then in force, so that a later change of default wins. */
export const rememberedFlightChoicesSchema = flightChoicesSchema.extend(
  appSettingsSchema.pick({ defaultSpeedKt: true, defaultSunType: true }).shape,
);
export type RememberedFlightChoices = z.infer<typeof rememberedFlightChoicesSchema>;
