import { useMemo } from 'react';
import { UTC_TIME_ZONE } from '@/constants/time';
import { listFlownLegs } from '@/domain/logbook/flownLegs';
import { groupLegsByDay, type LogbookDay } from '@/domain/logbook/logbookDays';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { parseMonthDays, resolveDays } from '@/domain/time/calendarRange';
import { toPeriod } from '@/domain/time/interval';
import { useClockSettings } from '@/hooks/roster/useRosterChoices';
import { type RosterView, useRosterPeriod } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin } from '@/hooks/time/useNowMin';

/** Loads the entries of `month` in any zone, and no other month. */
export function useMonthEntries(month: CalendarMonth): RosterView {
  const { fromDay, toDay } = parseMonthDays(month);
  const days = { fromDay: fromDay - 1, toDay: toDay + 1 };
  return useRosterPeriod(toPeriod(resolveDays(days, UTC_TIME_ZONE)));
}

/** Returns the days of `month` that have a flown leg, latest first. */
export function useLogbookMonth(month: CalendarMonth): { roster: RosterView; days: LogbookDay[] } {
  const roster = useMonthEntries(month);
  const settings = useSettings();
  const { clock, baseTimeZone } = useClockSettings();
  const nowMin = useNowMin();
  const entries = roster.status === 'loaded' ? roster.entries : null;
  const days = useMemo(() => {
    const { fromDay, toDay } = parseMonthDays(month);
    const legs = listFlownLegs(entries ?? [], settings, nowMin);
    return groupLegsByDay(legs, { clock, baseTimeZone }).filter(
      ({ epochDay }) => epochDay >= fromDay && epochDay <= toDay,
    );
  }, [entries, month, settings, nowMin, clock, baseTimeZone]);
  return { roster, days };
}
