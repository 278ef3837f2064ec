import { useMemo } from 'react';
import { findUnknownTimeZone } from '@/domain/roster/findUnknownTimeZone';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { calculateTotals, type Totals } from '@/domain/totals/calculateTotals';
import { type FailedRosterView, useRosterForMonth } from '@/hooks/roster/useRosterPeriod';
import { useStoredMonths } from '@/hooks/roster/useStoredMonths';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin } from '@/hooks/time/useNowMin';

export type TotalsState =
  | { status: 'ready'; totals: Totals }
  | { status: 'loading' | 'needsRegulation' | 'unknownTimeZone' | 'empty' }
  | FailedRosterView;

export function useTotals(month: CalendarMonth): TotalsState {
  const roster = useRosterForMonth(month);
  const storedMonths = useStoredMonths();
  const settings = useSettings();
  const nowMin = useNowMin();
  const entries = roster.status === 'loaded' ? roster.entries : null;
  const totals = useMemo(
    () =>
      entries && !findUnknownTimeZone(entries, settings)
        ? calculateTotals(entries, settings, month, nowMin)
        : null,
    [entries, settings, month, nowMin],
  );

  if (!settings.applicableRegulation) return { status: 'needsRegulation' };
  if (roster.status !== 'loaded') return roster;
  if (!totals) return { status: 'unknownTimeZone' };
  const isEmpty = storedMonths?.length === 0 && Object.keys(settings.priorHours).length === 0;
  return isEmpty ? { status: 'empty' } : { status: 'ready', totals };
}
