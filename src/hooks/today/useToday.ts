import { useMemo } from 'react';
import { MINUTES_PER_DAY, UTC_TIME_ZONE } from '@/constants/time';
import { findUnknownTimeZone } from '@/domain/roster/findUnknownTimeZone';
import { getUtcMonth } from '@/domain/time/calendarMonth';
import { toUtcIso } from '@/domain/time/instant';
import { createTodayEvaluator } from '@/domain/today/createTodayEvaluator';
import type { Today } from '@/domain/today/dayState';
import { type FailedRosterView, useRosterForMonth } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin, useTodayEpochDay } from '@/hooks/time/useNowMin';

export type TodayView =
  | { status: 'loading' }
  | FailedRosterView
  | { status: 'unknownTimeZone'; timeZone: string }
  | { status: 'loaded'; today: Today | null };

/** Derives Home's card from the roster and the settings. It re-renders the caller every minute. */
export function useToday(): TodayView {
  const nowMin = useNowMin();
  const dayStartMin = useTodayEpochDay(UTC_TIME_ZONE) * MINUTES_PER_DAY;
  const roster = useRosterForMonth(getUtcMonth(toUtcIso(dayStartMin)));
  const settings = useSettings();
  const loadedEntries = roster.status === 'loaded' ? roster.entries : null;
  const unknownZone = useMemo(
    () => (loadedEntries?.length ? findUnknownTimeZone(loadedEntries, settings) : undefined),
    [loadedEntries, settings],
  );
  const entries = loadedEntries?.length && !unknownZone ? loadedEntries : null;

  const evaluateToday = useMemo(
    () => entries && createTodayEvaluator(entries, settings, dayStartMin),
    [entries, settings, dayStartMin],
  );
  const today = useMemo(() => evaluateToday && evaluateToday(nowMin), [evaluateToday, nowMin]);
  if (unknownZone) return { status: 'unknownTimeZone', timeZone: unknownZone };
  return roster.status === 'loaded' ? { status: 'loaded', today } : roster;
}
