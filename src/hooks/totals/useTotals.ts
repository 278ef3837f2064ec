import { useMemo, useState } from 'react';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import { calculateTotals, type Totals } from '@/domain/totals/calculateTotals';
import { useStores } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin } from '@/hooks/time/useNowMin';
import { useLoadedStore } from '@/hooks/useLoadedStore';
import type { Regulation } from '@/models/settings';

export interface TotalsMonth {
  status: 'ready';
  totals: Totals;
  regulation: Regulation;
  /** Absent in the month of the first record. */
  showPreviousMonth?(): void;
  /** Absent in the current month. */
  showNextMonth?(): void;
}

export type TotalsState =
  | TotalsMonth
  | { status: 'loading' | 'needsRegulation' | 'unknownTimeZone' }
  | { status: 'failed'; retryLoad(): void }
  | { status: 'empty'; unfinishedCount: number };

export function useTotals(): TotalsState {
  const { items, status, load } = useLoadedStore(useStores().history);
  const { applicableRegulation: regulation, aircraftCategory, baseTimeZone } = useSettings();
  const nowMin = useNowMin();
  const [selectedDay, setSelectedDay] = useState<number | null>(null);

  const totals = useMemo(() => {
    if (status !== 'loaded' || !regulation || !isKnownTimeZone(baseTimeZone)) return null;
    const today = toLocalTime(nowMin, baseTimeZone).epochDay;
    const monthDay = Math.min(selectedDay ?? today, today);
    return calculateTotals(items, { regulation, aircraftCategory, baseTimeZone, monthDay, nowMin });
  }, [status, items, regulation, aircraftCategory, baseTimeZone, selectedDay, nowMin]);

  if (!regulation) return { status: 'needsRegulation' };
  if (status === 'loading') return { status };
  if (status === 'failed') return { status, retryLoad: () => void load() };
  if (!totals) return { status: 'unknownTimeZone' };

  const { firstWorkDay, monthDays, isCurrentMonth, unfinishedCount } = totals;
  if (firstWorkDay === null) return { status: 'empty', unfinishedCount };
  return {
    status: 'ready',
    totals,
    regulation,
    showPreviousMonth:
      firstWorkDay < monthDays.fromDay ? () => setSelectedDay(monthDays.fromDay - 1) : undefined,
    showNextMonth: isCurrentMonth ? undefined : () => setSelectedDay(monthDays.toDay + 1),
  };
}
