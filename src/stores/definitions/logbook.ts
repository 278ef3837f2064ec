import { z } from 'zod';
import { airportCodeSchema, airportSchema } from '@/models/airport';
import { rememberedFlightChoicesSchema } from '@/models/flightChoices';
import { hourOperationSchema } from '@/models/hourOperation';
import { defineCollection, defineValue } from '@/stores/storeDefinition';

export const LOGBOOK_DEFINITIONS = {
  customAirports: defineCollection({ keyPrefix: 'airport:', version: 1, schema: airportSchema }),
  /** Newest first. */
  recentAirportCodes: defineValue({
    key: 'recentAirportCodes',
    version: 1,
    schema: z.array(airportCodeSchema),
    defaultValue: [],
  }),
  /** Newest first. */
  hourOperations: defineValue({
    key: 'hourOperations',
    version: 1,
    schema: z.array(hourOperationSchema),
    defaultValue: [],
  }),
  flightChoices: defineValue({
    key: 'flightChoices',
    version: 1,
    schema: rememberedFlightChoicesSchema.nullable(),
    defaultValue: null,
  }),
};
