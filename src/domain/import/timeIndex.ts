import { MINUTES_PER_DAY } from '@/constants/time';
import { listDays } from '@/domain/time/calendarRange';
import type { EpochMin, Span } from '@/domain/time/instant';
import { type Interval, toSpanInterval } from '@/domain/time/interval';

/** Negative when the intervals are apart: then it is minus the gap between them. */
export function getOverlapMin(a: Interval, b: Interval): number {
  return Math.min(a.toMin, b.toMin) - Math.max(a.fromMin, b.fromMin);
}

export function spansOverlap(a: Span, b: Span): boolean {
  return getOverlapMin(toSpanInterval(a), toSpanInterval(b)) > 0;
}

export interface TimeIndex<Item> {
  add(item: Item, interval: Interval): void;
  /** Returns at least the items within a day of `interval`. */
  findNear(interval: Interval): Item[];
}

export function toUtcDay(epochMin: EpochMin): number {
  return Math.floor(epochMin / MINUTES_PER_DAY);
}

function listUtcDays({ fromMin, toMin }: Interval, marginDayCount: number): number[] {
  return listDays({
    fromDay: toUtcDay(fromMin) - marginDayCount,
    toDay: toUtcDay(toMin) + marginDayCount,
  });
}

/** Buckets items by day, which keeps matching linear. */
export function createTimeIndex<Item>(): TimeIndex<Item> {
  const itemsByDay = new Map<number, Item[]>();
  return {
    add(item, interval) {
      for (const day of listUtcDays(interval, 0))
        itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
    },
    findNear: (interval) => [
      ...new Set(listUtcDays(interval, 1).flatMap((day) => itemsByDay.get(day) ?? [])),
    ],
  };
}

export interface Candidate<Imported, Stored> {
  imported: Imported;
  stored: Stored;
  score: number;
}

/** Pairs each item at most once, the highest score first. */
export function selectMatches<Imported, Stored>(
  candidates: readonly Candidate<Imported, Stored>[],
): Map<Imported, Stored> {
  const matches = new Map<Imported, Stored>();
  const matchedStored = new Set<Stored>();
  for (const { imported, stored } of [...candidates].sort((a, b) => b.score - a.score)) {
    if (matches.has(imported) || matchedStored.has(stored)) continue;
    matches.set(imported, stored);
    matchedStored.add(stored);
  }
  return matches;
}
