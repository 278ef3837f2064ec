import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { useStores } from '@/hooks/appContext';
import { listPeriodMonths } from '@/stores/roster/rosterSelection';

/** Returns the UTC months in which an entry starts, earliest first. Null until they are known. */
export function useStoredMonths(): CalendarMonth[] | null {
  const { roster } = useStores();
  const index = useStore(roster, (state) => (state.isOpen ? state.index : null));
  useEffect(() => {
    // The views of the roster report a failure.
    roster
      .getState()
      .open()
      .catch(() => undefined);
  }, [roster]);
  return useMemo(() => index && listPeriodMonths(index, null), [index]);
}
