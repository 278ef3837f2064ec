import { z } from 'zod';
import { mergeOperations } from '@/domain/hours/hourOperations';
import { listDistinctAircraft } from '@/domain/logbook/aircraft';
import { airportCodeSchema, airportSchema } from '@/models/airport';
import { hourOperationSchema } from '@/models/hourOperation';
import {
  aircraftClassesSchema,
  openingBalanceSchema,
  rememberedAircraftSchema,
} from '@/models/logbook';
import { flightChoicesV1Schema } from '@/models/version1/flightChoices';
import { defineCollection, defineValue } from '@/stores/storeDefinition';

export const LOGBOOK_DEFINITIONS = {
  customAirports: defineCollection({
    keyPrefix: 'airport:',
    version: 1,
    schema: airportSchema,
    getNaturalKey: ({ icao }) => icao,
  }),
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
    mergeRestored: (stored, restored) => mergeOperations(stored, restored),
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
    getNaturalKey: ({ aircraftType = '', role = '' }) => `${role} ${aircraftType}`,
  }),
  /** Null once `migrateFlightChoices` has moved it. */
  flightChoicesV1: defineValue({
    key: 'flightChoices',
    version: 1,
    schema: flightChoicesV1Schema.nullable(),
    defaultValue: null,
    isLocal: true,
  }),
};
