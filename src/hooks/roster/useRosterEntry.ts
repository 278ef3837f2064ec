import { useStore } from 'zustand';
import { useStores } from '@/hooks/appContext';
import type { RosterEntry, RosterEntryReference } from '@/models/roster';
import { type RosterView, useRosterForMonth } from './useRosterPeriod';

export interface RosterEntryView {
  /** The entries that checking this one needs. */
  roster: RosterView;
  /** Undefined while `roster` loads, and once the entry has been deleted. */
  entry: RosterEntry | undefined;
}

/** Loads one entry, and follows it when an edit moves it to another month. */
export function useRosterEntry(reference: RosterEntryReference): RosterEntryView {
  const month = useStore(useStores().roster, ({ locateEntry }) => locateEntry(reference));
  const roster = useRosterForMonth(month);
  if (roster.status === 'loading') return { roster, entry: undefined };
  const entries = roster.status === 'loaded' ? roster.entries : roster.readableEntries;
  return { roster, entry: entries.find(({ id }) => id === reference.entryId) };
}
