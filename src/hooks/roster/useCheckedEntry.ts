import { useMemo } from 'react';
import { checkRoster } from '@/domain/roster/checkRoster';
import { getEntryStartUtc } from '@/domain/roster/entries';
import type { RosterResult } from '@/domain/roster/results';
import {
  type CheckedEntry,
  selectCheckedEntry,
  selectNextRestChecks,
} from '@/domain/rosterView/checkedEntries';
import { useSettings } from '@/hooks/settings/useSettings';
import type { RosterEntry } from '@/models/roster';

export interface EntryResult
  extends CheckedEntry, Pick<RosterResult, 'regulation' | 'missingSettings'> {}

/** Checks `entry` among `entries`. Its checks include that of the rest which follows it. */
export function useCheckedEntry(entry: RosterEntry, entries: readonly RosterEntry[]): EntryResult {
  const settings = useSettings();
  return useMemo(() => {
    const result = checkRoster(entries, settings, { fromUtc: getEntryStartUtc(entry) });
    const checkedEntry = selectCheckedEntry(entry, result);
    return {
      ...checkedEntry,
      checks: [...checkedEntry.checks, ...selectNextRestChecks(entry, entries, result)],
      regulation: checkedEntry.duty?.regulation ?? result.regulation,
      missingSettings: result.missingSettings,
    };
  }, [entry, entries, settings]);
}
