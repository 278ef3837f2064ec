import { z } from 'zod';
import { listDistinctAircraft } from '@/domain/logbook/aircraft';
import { airportCodeSchema, airportSchema } from '@/models/airport';
import { rememberedFlightChoicesSchema } from '@/models/flightChoices';
import { hourOperationSchema } from '@/models/hourOperation';
import {
  aircraftClassesSchema,
  openingBalanceSchema,
  rememberedAircraftSchema,
} from '@/models/logbook';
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
  /** Latest first. */
  rememberedAircraft: defineValue({
    key: 'rememberedAircraft',
    version: 1,
    schema: z.array(rememberedAircraftSchema),
    defaultValue: [],
    mergeRestored: (stored, restored) => listDistinctAircraft([...stored, ...restored]),
  }),
  aircraftClasses: defineValue({
    key: 'aircraftClasses',
    version: 1,
    schema: aircraftClassesSchema,
    defaultValue: {},
    mergeRestored: (stored, restored) => ({ ...restored, ...stored }),
  }),
  openingBalances: defineCollection({
    keyPrefix: 'openingBalance:',
    version: 1,
    schema: openingBalanceSchema,
  }),
  flightChoices: defineValue({
    key: 'flightChoices',
    version: 1,
    schema: rememberedFlightChoicesSchema.nullable(),
    defaultValue: null,
  }),
};
