import { calculatePayableHours, type PayableHours } from '@/domain/logbook/payableHours';
import { selectTimeZone } from '@/domain/rosterView/entryClock';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { parseMonthDays, resolveDays } from '@/domain/time/calendarRange';
import type { RosterView } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin } from '@/hooks/time/useNowMin';
import { useMonthEntries } from './useLogbookMonth';

export interface PayableView {
  roster: RosterView;
  /** Null while the roster is unread. */
  hours: PayableHours | null;
  isMonthOver: boolean;
}

/** Counts `month` from midnight to midnight at base. */
export function usePayableHours(month: CalendarMonth): PayableView {
  const { baseTimeZone } = useSettings();
  const roster = useMonthEntries(month);
  const nowMin = useNowMin();
  const timeZone = selectTimeZone({ clock: 'base', baseTimeZone });
  const range = resolveDays(parseMonthDays(month), timeZone);
  return {
    roster,
    hours: roster.status === 'loaded' ? calculatePayableHours(roster.entries, range, nowMin) : null,
    isMonthOver: nowMin >= range.toMin,
  };
}
