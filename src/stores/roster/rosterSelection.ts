import { getEntryEndMin, getEntryStartMin, type PostFlightSettings } from '@/domain/roster/entries';
import { mergeSavedWork } from '@/domain/savedWork/mergeSavedWork';
import { sumValues } from '@/domain/sumValues';
import { addMonths, type CalendarMonth, getUtcMonth } from '@/domain/time/calendarMonth';
import { toEpochMin } from '@/domain/time/instant';
import type { RosterEntry } from '@/models/roster';
import type { StoredEntry } from '@/models/storedRoster';
import type { Period } from '@/models/time';
import type { RosterIndex } from '@/stores/definitions/roster';
import type { RosterState } from './rosterStore';

export interface RosterContent {
  /** In time order, with the work saved in History merged in. */
  entries: RosterEntry[];
  /** The entries that consist only of work saved in History. */
  historyEntryIds: ReadonlySet<string>;
}

export interface RosterFailure {
  /** UTC months. Empty when the roster could not be opened. */
  unreadMonths: CalendarMonth[];
  /** 0 when the number is unknown. */
  unreadEntryCount: number;
  /** Whether some of them are damaged, which no retry repairs. */
  isDamaged: boolean;
}

/** Returns the stored months that can affect an entry of `period`, or all for null. */
export function listPeriodMonths(
  index: RosterIndex | null,
  period: Period | null,
): CalendarMonth[] {
  if (!index) return [];
  const months = Object.keys(index).sort();
  if (!period) return months;
  // A duty, and the saved work that joins it, can cross a month's end.
  const fromMonth = addMonths(getUtcMonth(period.fromUtc), -1);
  const toMonth = addMonths(getUtcMonth(period.toUtc), 1);
  return months.filter(
    (month) => month <= toMonth && (index[month]?.lastMonth ?? month) >= fromMonth,
  );
}

/** Returns null when every month of `months` has been read. */
export function findLoadProblem(
  state: RosterState,
  months: readonly CalendarMonth[],
): RosterFailure | 'loading' | null {
  const { isOpen, openError, index, shards, failures } = state;
  if (openError) {
    const isDamaged = openError.damagedKeys.length > 0;
    return { unreadMonths: [], unreadEntryCount: openError.entryCount, isDamaged };
  }
  const unreadMonths = months.filter((month) => !shards[month]);
  if (!isOpen || unreadMonths.some((month) => !failures[month])) return 'loading';
  if (unreadMonths.length === 0) return null;
  return {
    unreadMonths,
    unreadEntryCount: sumValues(unreadMonths.map((month) => index?.[month]?.entryCount ?? 0)),
    isDamaged: unreadMonths.some((month) => failures[month] === 'damaged'),
  };
}

/** Returns the entries of `shards` that overlap `period`, or all for null. */
export function selectContent(
  shards: readonly StoredEntry[][],
  period: Period | null,
  settings: PostFlightSettings,
): RosterContent {
  const { entries, partsById } = mergeSavedWork(shards.flat());
  const historyEntryIds = new Set(
    [...partsById].filter(([, parts]) => parts.every(({ source }) => source)).map(([id]) => id),
  );
  if (!period) return { entries, historyEntryIds };

  const fromMin = toEpochMin(period.fromUtc);
  const toMin = toEpochMin(period.toUtc);
  const overlapsPeriod = (entry: RosterEntry): boolean => {
    const startMin = getEntryStartMin(entry);
    return startMin < toMin && (startMin >= fromMin || getEntryEndMin(entry, settings) > fromMin);
  };
  return { entries: entries.filter(overlapsPeriod), historyEntryIds };
}

/** Loads `period` outside a component. Resolves to null if part of it could not be read. */
export async function readRosterPeriod(
  roster: { getState(): RosterState },
  period: Period | null,
  settings: PostFlightSettings,
): Promise<RosterContent | null> {
  await roster.getState().load(period);
  const state = roster.getState();
  const months = listPeriodMonths(state.index, period);
  if (findLoadProblem(state, months)) return null;
  return selectContent(selectShards(state, months), period, settings);
}

export function selectShards(
  { isOpen, shards }: RosterState,
  months: readonly CalendarMonth[],
): StoredEntry[][] {
  return isOpen ? months.map((month) => shards[month]).filter((shard) => shard !== undefined) : [];
}
