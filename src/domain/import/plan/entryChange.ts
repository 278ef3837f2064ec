import type { ImportSource } from '@/domain/import/parsedImport';
import { getEntryEndMin, getEntryStartMin, type PostFlightSettings } from '@/domain/roster/entries';
import type { Interval } from '@/domain/time/interval';
import type { RosterEntry } from '@/models/roster';
import type { LegMatches } from './matchLegs';

/** `kept` is a stored entry that the file lacks but that stays. */
export type ChangeStatus = 'new' | 'changed' | 'unchanged' | 'removed' | 'kept';

export interface EntryChange {
  status: ChangeStatus;
  /** As it will be stored, or as it was if removed. */
  entry: RosterEntry;
  /** Of a changed entry. */
  previous?: RosterEntry;
}

export interface PlanContext {
  source: ImportSource;
  settings: PostFlightSettings;
  legMatches: LegMatches;
}

export function getEntryInterval(entry: RosterEntry, settings: PostFlightSettings): Interval {
  return { fromMin: getEntryStartMin(entry), toMin: getEntryEndMin(entry, settings) };
}

/** Compares JSON data. An undefined property equals an absent one. */
export function isSameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  return Object.keys({ ...a, ...b }).every((key) =>
    isSameData(Reflect.get(a, key), Reflect.get(b, key)),
  );
}

export function compareEntries(previous: RosterEntry, entry: RosterEntry): EntryChange {
  return isSameData(previous, entry)
    ? { status: 'unchanged', entry: previous }
    : { status: 'changed', entry, previous };
}
