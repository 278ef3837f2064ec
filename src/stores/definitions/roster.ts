import { z } from 'zod';
import { type Airport, airportSchema } from '@/models/airport';
import {
  type Activity,
  dutyEntrySchema,
  groundActivitySchema,
  legSchema,
  periodEntrySchema,
} from '@/models/roster';
import { recordSourceSchema, type StoredEntry } from '@/models/storedRoster';
import { calendarMonthSchema } from '@/models/time';
import { encodeEntry, type StoredFormat } from '@/services/storedEntries';

export const INDEX_KEY = 'rosterIndex';
export const SHARD_KEY_PREFIX = 'roster:';

/** A shard holds the entries that start in one UTC month. A new revision takes a new key. */
export function getShardKey(month: string, revision: number): string {
  return `${SHARD_KEY_PREFIX}${month}:${revision}`;
}

const shardInfoSchema = z.object({
  revision: z.int(),
  entryCount: z.int(),
  /** Present when a period of the shard ends in a later month. */
  lastMonth: calendarMonthSchema.optional(),
});
export type ShardInfo = z.infer<typeof shardInfoSchema>;

const indexSchema = z.record(calendarMonthSchema, shardInfoSchema);
export type RosterIndex = z.infer<typeof indexSchema>;

export const INDEX_FORMAT: StoredFormat<RosterIndex> = { version: 1, schema: indexSchema };

const airportIndexSchema = z.int().nonnegative();

const compactActivitySchema = z.discriminatedUnion('kind', [
  legSchema.extend({ origin: airportIndexSchema, destination: airportIndexSchema }),
  groundActivitySchema.extend({ airport: airportIndexSchema }),
]);
type CompactActivity = z.infer<typeof compactActivitySchema>;

/** Each airport is stored once, and an activity holds its index in `airports`. */
const compactShardSchema = z.object({
  airports: z.array(airportSchema),
  entries: z.array(
    z.discriminatedUnion('kind', [
      dutyEntrySchema.extend({
        activities: z.array(compactActivitySchema),
        source: recordSourceSchema.optional(),
      }),
      periodEntrySchema,
    ]),
  ),
});
type CompactShard = z.infer<typeof compactShardSchema>;

export const SHARD_FORMAT: StoredFormat<StoredEntry[]> = {
  version: 1,
  schema: compactShardSchema.transform(expandShard),
};

/** Returns the shard's text, and its entries as a later read gives them. Throws a ZodError. */
export function encodeShard(entries: readonly StoredEntry[]): {
  text: string;
  entries: StoredEntry[];
} {
  const shard = compactShardSchema.parse(compactShard(entries));
  return { text: encodeEntry(shard, SHARD_FORMAT), entries: expandShard(shard) };
}

function compactShard(entries: readonly StoredEntry[]): CompactShard {
  const airports: Airport[] = [];
  const indexByJson = new Map<string, number>();

  // Two copies with one id differ after a custom airport is corrected, so the whole is compared.
  function getAirportIndex(airport: Airport): number {
    const json = JSON.stringify(airport);
    const index = indexByJson.get(json) ?? airports.push(airport) - 1;
    indexByJson.set(json, index);
    return index;
  }

  const compactActivity = (activity: Activity): CompactActivity =>
    activity.kind === 'leg'
      ? {
          ...activity,
          origin: getAirportIndex(activity.origin),
          destination: getAirportIndex(activity.destination),
        }
      : { ...activity, airport: getAirportIndex(activity.airport) };

  const compactEntries = entries.map((entry) =>
    entry.kind === 'duty' ? { ...entry, activities: entry.activities.map(compactActivity) } : entry,
  );
  return { airports, entries: compactEntries };
}

function expandShard({ airports, entries }: CompactShard): StoredEntry[] {
  function getAirport(index: number): Airport {
    const airport = airports[index];
    if (!airport) throw new RangeError(`Airport index ${index} is outside the shard's airports`);
    return airport;
  }

  const expandActivity = (activity: CompactActivity): Activity =>
    activity.kind === 'leg'
      ? {
          ...activity,
          origin: getAirport(activity.origin),
          destination: getAirport(activity.destination),
        }
      : { ...activity, airport: getAirport(activity.airport) };

  return entries.map((entry) =>
    entry.kind === 'duty' ? { ...entry, activities: entry.activities.map(expandActivity) } : entry,
  );
}
