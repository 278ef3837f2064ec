import { z } from 'zod';
import { type Airport, airportCodeSchema, airportSchema } from '@/models/airport';
import {
  type RememberedFlightChoices,
  rememberedFlightChoicesSchema,
} from '@/models/flightChoices';
import { type HourOperation, hourOperationSchema } from '@/models/hourOperation';
import { type CollectionStore, createCollectionStore } from '@/stores/collectionStore';
import type { StoreDependencies } from '@/stores/storeDependencies';
import { createValueStore, type ValueStore } from '@/stores/valueStore';

export interface LogbookStores {
  customAirports: CollectionStore<Airport>;
  /** Newest first. */
  recentAirportCodes: ValueStore<string[]>;
  /** Newest first. */
  hourOperations: ValueStore<HourOperation[]>;
  flightChoices: ValueStore<RememberedFlightChoices | null>;
}

export function createLogbookStores(dependencies: StoreDependencies): LogbookStores {
  return {
    customAirports: createCollectionStore(
      { keyPrefix: 'airport:', schema: airportSchema },
      dependencies,
    ),
    recentAirportCodes: createValueStore(
      { key: 'recentAirportCodes', schema: z.array(airportCodeSchema), defaultValue: [] },
      dependencies,
    ),
    hourOperations: createValueStore(
      { key: 'hourOperations', schema: z.array(hourOperationSchema), defaultValue: [] },
      dependencies,
    ),
    flightChoices: createValueStore(
      {
        key: 'flightChoices',
        schema: rememberedFlightChoicesSchema.nullable(),
        defaultValue: null,
      },
      dependencies,
    ),
  };
}
