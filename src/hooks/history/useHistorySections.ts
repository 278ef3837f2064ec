import { useMemo } from 'react';
import { UTC_TIME_ZONE } from '@/constants/time';
import { formatMonth, getMonthStartDay } from '@/domain/time/calendarDay';
import { toEpochMin } from '@/domain/time/instant';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import { useSettings } from '@/hooks/settings/useSettings';
import type { CalculationKind, CalculationRecord } from '@/models/calculationRecord';
import { getDisplayTimeZone, getStartUtc } from '@/models/calculationTimes';
import type { AppSettings } from '@/models/settings';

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

export interface DatedRecord {
  record: CalculationRecord;
  startMin: number;
  /** The day on which the duty or flight starts, on the clock that its row shows. */
  epochDay: number;
}

export interface HistorySection {
  title: string;
  data: DatedRecord[];
}

/** Returns the records that pass `filter`, by the month of their duty or flight, latest first. */
export function useHistorySections(
  records: readonly CalculationRecord[],
  filter: HistoryFilter,
): HistorySection[] {
  const { timeDisplay } = useSettings();
  return useMemo(() => {
    const latestFirst = records
      .filter((record) => filter === 'all' || FILTER_BY_KIND[record.kind] === filter)
      .map((record) => toDatedRecord(record, timeDisplay))
      .sort(compareLatestFirst);
    return groupByMonth(latestFirst);
  }, [records, filter, timeDisplay]);
}

function toDatedRecord(
  record: CalculationRecord,
  timeDisplay: AppSettings['timeDisplay'],
): DatedRecord {
  const startMin = toEpochMin(getStartUtc(record));
  const timeZone = getDisplayTimeZone(record);
  const isLocal = timeDisplay === 'local' && isKnownTimeZone(timeZone);
  const { epochDay } = toLocalTime(startMin, isLocal ? timeZone : UTC_TIME_ZONE);
  return { record, startMin, epochDay };
}

function compareLatestFirst(a: DatedRecord, b: DatedRecord): number {
  return (
    b.epochDay - a.epochDay ||
    b.startMin - a.startMin ||
    Date.parse(b.record.createdAt) - Date.parse(a.record.createdAt)
  );
}

function groupByMonth(latestFirst: readonly DatedRecord[]): HistorySection[] {
  const sections: (HistorySection & { startDay: number })[] = [];
  for (const item of latestFirst) {
    const { epochDay } = item;
    const section = sections.at(-1);
    if (section && epochDay >= section.startDay) {
      section.data.push(item);
    } else {
      const startDay = getMonthStartDay(epochDay);
      sections.push({ title: formatMonth(epochDay), startDay, data: [item] });
    }
  }
  return sections;
}
