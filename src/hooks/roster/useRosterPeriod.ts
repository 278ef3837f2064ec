import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { addMonths, type CalendarMonth, getUtcMonthStart } from '@/domain/time/calendarMonth';
import { useStores } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import type { RosterEntry } from '@/models/roster';
import type { Period } from '@/models/time';
import {
  findLoadProblem,
  listPeriodMonths,
  type RosterContent,
  type RosterFailure,
  selectContent,
  selectShards,
} from '@/stores/roster/rosterSelection';

export interface FailedRosterView extends RosterFailure {
  status: 'failed';
  /** What could be read. It may be listed, but gives no balance, limit or finding. */
  readableEntries: RosterEntry[];
  retry(): void;
}

/** `entries` keeps its identity until one of its months changes. */
export type RosterView =
  { status: 'loading' } | ({ status: 'loaded' } & RosterContent) | FailedRosterView;

const LOADING_VIEW: RosterView = { status: 'loading' };
const NO_SHARDS: never[] = [];

/** Loads the entries that overlap `requestedPeriod`, or all for null. */
export function useRosterPeriod(requestedPeriod: Period | null): RosterView {
  const { roster } = useStores();
  const { postFlightDomesticMin, postFlightIntlMin } = useSettings();
  const { fromUtc, toUtc } = requestedPeriod ?? {};
  const period = useMemo(() => (fromUtc && toUtc ? { fromUtc, toUtc } : null), [fromUtc, toUtc]);

  const state = useStore(roster);
  const { index, load } = state;
  const months = useMemo(() => listPeriodMonths(index, period), [index, period]);
  const problem = findLoadProblem(state, months);
  const isLoading = problem === 'loading';
  const isLoaded = problem === null;

  // The change from loading to failed runs this again, which is one automatic retry.
  useEffect(() => {
    if (!isLoaded) void load(period);
  }, [isLoaded, isLoading, load, period]);

  const shards = useStore(
    roster,
    useShallow((current) => (isLoading ? NO_SHARDS : selectShards(current, months))),
  );
  const loadedView = useMemo(() => {
    const content = selectContent(shards, period, { postFlightDomesticMin, postFlightIntlMin });
    return { status: 'loaded', ...content } as const;
  }, [shards, period, postFlightDomesticMin, postFlightIntlMin]);

  if (isLoading) return LOADING_VIEW;
  if (isLoaded) return loadedView;
  const retry = (): void => void load(period);
  return { status: 'failed', ...problem, readableEntries: loadedView.entries, retry };
}

/** Loads what checking `month` needs: the 365 days before it in any zone, and the next month. */
export function useRosterForMonth(month: CalendarMonth): RosterView {
  return useRosterPeriod({
    fromUtc: getUtcMonthStart(addMonths(month, -13)),
    toUtc: getUtcMonthStart(addMonths(month, 2)),
  });
}

/** Loads every entry, in batches that keep the interface responsive. */
export function useWholeRoster(): RosterView {
  return useRosterPeriod(null);
}
