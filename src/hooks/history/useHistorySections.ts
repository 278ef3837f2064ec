import { useMemo } from 'react';
import { formatMonth, getMonthStartDay } from '@/domain/time/calendarDay';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { findDayStartMin, toLocalTime } from '@/domain/time/zone';
import type { CalculationKind, CalculationRecord } from '@/models/calculationRecord';

export const HISTORY_FILTERS = ['all', 'limits', 'duties', 'flights', 'rests'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const FILTER_BY_KIND: Record<CalculationKind, HistoryFilter> = {
  rbac117: 'limits',
  appE: 'limits',
  taxi: 'limits',
  split: 'duties',
  duty: 'duties',
  flight: 'flights',
  rest: 'rests',
};

export interface HistorySection {
  title: string;
  data: CalculationRecord[];
}

/** Returns the records that pass `filter`, newest first, by the month in `timeZone` they were saved. */
export function useHistorySections(
  records: readonly CalculationRecord[],
  filter: HistoryFilter,
  timeZone: string,
): HistorySection[] {
  return useMemo(() => {
    const newestFirst = records
      .filter((record) => filter === 'all' || FILTER_BY_KIND[record.kind] === filter)
      .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    return groupByMonth(newestFirst, timeZone);
  }, [records, filter, timeZone]);
}

/** Reads the zone's offset per month rather than per record, since each read is a native call. */
function groupByMonth(
  newestFirst: readonly CalculationRecord[],
  timeZone: string,
): HistorySection[] {
  const sections: (HistorySection & { startUtc: string })[] = [];
  for (const record of newestFirst) {
    const section = sections.at(-1);
    if (section && record.createdAt >= section.startUtc) {
      section.data.push(record);
      continue;
    }
    const { epochDay } = toLocalTime(toEpochMin(record.createdAt), timeZone);
    const startUtc = toUtcIso(findDayStartMin(getMonthStartDay(epochDay), timeZone));
    sections.push({ title: formatMonth(epochDay), startUtc, data: [record] });
  }
  return sections;
}
