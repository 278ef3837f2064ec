import { sortEntries } from '@/domain/roster/entries';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { encodeEntry } from '@/services/storedEntries';
import {
  encodeShard,
  getShardKey,
  INDEX_FORMAT,
  INDEX_KEY,
  type RosterIndex,
} from '@/stores/definitions/roster';
import { describeShard } from './rosterIndex';
import type { Shards } from './storedChange';

/**
 * Writes `changedShards` under new keys, then the index that names them. That last write is the
 * commit, so a failure or a kill before it leaves the roster as it was. AsyncStorage's multiSet
 * cannot do this: on iOS it writes one file after another.
 */
export async function commitShards(
  storage: KeyValueStorage,
  index: RosterIndex,
  changedShards: Shards,
  revision: number,
): Promise<{ index: RosterIndex; shards: Shards }> {
  const indexEntries = Object.entries(index);
  const nextIndex = Object.fromEntries(indexEntries.filter(([month]) => !changedShards[month]));
  const shards: Shards = {};
  try {
    for (const [month, entries] of Object.entries(changedShards)) {
      const shard = encodeShard(sortEntries(entries));
      shards[month] = shard.entries;
      if (entries.length === 0) continue;
      await storage.setItem(getShardKey(month, revision), shard.text);
      nextIndex[month] = describeShard(month, revision, entries);
    }
  } catch (error) {
    await removeKeys(
      storage,
      Object.keys(shards).map((month) => getShardKey(month, revision)),
    );
    throw error;
  }

  // If this rejects, the new shards stay: iOS can still persist a value whose write has failed.
  await storage.setItem(INDEX_KEY, encodeEntry(INDEX_FORMAT.schema.parse(nextIndex), INDEX_FORMAT));

  const supersededKeys = indexEntries
    .filter(([month]) => changedShards[month])
    .map(([month, info]) => getShardKey(month, info.revision));
  await removeKeys(storage, supersededKeys);
  return { index: nextIndex, shards };
}

/** A key that stays only takes space, because the index does not name it. */
async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
}
