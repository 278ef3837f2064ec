import type { Interval } from '@/domain/time/interval';
import type { StoredEntry } from '@/models/storedRoster';
import { getEntryInterval, isSameWork } from './workIntervals';

/**
 * Returns the entries of `restored` that `stored` lacks. An entry typed or imported on both phones
 * has two ids, so one that covers the same time as a stored entry is not missing. Saved work needs
 * no such test, because it joins the duty that contains it.
 */
export function selectMissingEntries(
  stored: readonly StoredEntry[],
  restored: readonly StoredEntry[],
): StoredEntry[] {
  if (stored.length === 0) return [...restored];
  const storedIds = new Set(stored.map(({ id }) => id));
  const latestFirst = stored
    .filter(({ source }) => !source)
    .map(getEntryInterval)
    .sort((a, b) => b.fromMin - a.fromMin);
  const candidates = restored
    .filter(({ id }) => !storedIds.has(id))
    .map((entry) => ({ entry, interval: getEntryInterval(entry) }))
    .sort((a, b) => a.interval.fromMin - b.interval.fromMin);

  let nearbyIntervals: Interval[] = [];
  const missingEntries: StoredEntry[] = [];
  for (const { entry, interval } of candidates) {
    while ((latestFirst.at(-1)?.fromMin ?? Infinity) < interval.toMin) {
      nearbyIntervals.push(...latestFirst.splice(-1));
    }
    nearbyIntervals = nearbyIntervals.filter(({ toMin }) => toMin > interval.fromMin);
    const isStored = !entry.source && nearbyIntervals.some((other) => isSameWork(other, interval));
    if (!isStored) missingEntries.push(entry);
  }
  return missingEntries;
}
