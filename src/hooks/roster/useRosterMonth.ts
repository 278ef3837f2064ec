import { useMemo } from 'react';
import { MINUTES_PER_DAY } from '@/constants/time';
import { checkRoster } from '@/domain/roster/checkRoster';
import type { RosterResult } from '@/domain/roster/results';
import {
  buildMonth,
  MONTH_MARGIN_DAY_COUNT,
  type RosterMonth,
} from '@/domain/rosterView/buildMonth';
import { type MonthSummary, summarizeMonth } from '@/domain/rosterView/summarizeMonth';
import { type CalendarMonth, getFirstEpochDay } from '@/domain/time/calendarMonth';
import { toUtcIso } from '@/domain/time/instant';
import { useSettings } from '@/hooks/settings/useSettings';
import { useClockSettings } from './useRosterChoices';
import { type RosterView, useRosterForMonth } from './useRosterPeriod';

export interface CheckedMonth extends RosterMonth {
  summary: MonthSummary;
  missingSettings: RosterResult['missingSettings'];
}

export interface RosterMonthView {
  roster: RosterView;
  /** Null until every entry that can affect the month has been read. */
  checkedMonth: CheckedMonth | null;
  /** After a failed read: the entries that could be read, with no limit or finding. */
  uncheckedMonth: RosterMonth | null;
}

const NO_RESULTS = { duties: [], standbys: [], checks: [], findings: [] };

export function useRosterMonth(month: CalendarMonth): RosterMonthView {
  const roster = useRosterForMonth(month);
  const settings = useSettings();
  const { clock, baseTimeZone } = useClockSettings();
  const entries = roster.status === 'loaded' ? roster.entries : null;
  const checkedMonth = useMemo(() => {
    if (!entries) return null;
    const fromUtc = toUtcIso((getFirstEpochDay(month) - MONTH_MARGIN_DAY_COUNT) * MINUTES_PER_DAY);
    const result = checkRoster(entries, settings, { fromUtc });
    return {
      ...buildMonth(month, entries, result, { clock, baseTimeZone }),
      summary: summarizeMonth(month, entries, settings),
      missingSettings: result.missingSettings,
    };
  }, [month, entries, settings, clock, baseTimeZone]);
  const uncheckedMonth =
    roster.status === 'failed'
      ? buildMonth(month, roster.readableEntries, NO_RESULTS, { clock, baseTimeZone })
      : null;
  return { roster, checkedMonth, uncheckedMonth };
}
