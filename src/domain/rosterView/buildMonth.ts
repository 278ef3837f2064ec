import { MINUTES_PER_DAY } from '@/constants/time';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { getEndAirport, getStartAirport, listLegs } from '@/domain/roster/entries';
import type { Finding, Severity } from '@/domain/roster/results';
import { addMonths, type CalendarMonth, getFirstEpochDay } from '@/domain/time/calendarMonth';
import { getSpanMin, toEpochMin } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import type { PeriodEntry, RosterEntry } from '@/models/roster';
import {
  type CheckedEntry,
  type EntryResults,
  getWorstSeverity,
  measureRest,
  type Rest,
  selectCheckedEntry,
} from './checkedEntries';
import { type ClockSettings, getEntryDay } from './entryClock';

/** In the order in which they take a day that has several entries. */
const ENTRY_DAY_KINDS = ['flight', 'reserve', 'ground', 'standby', 'dayOff', 'leave'] as const;
export type EntryDayKind = (typeof ENTRY_DAY_KINDS)[number];

/** Entries this many days around a month decide its layovers and its first rest. */
export const MONTH_MARGIN_DAY_COUNT = 7;

export interface CalendarDay {
  epochDay: number;
  /** A layover is a day with no entry between two duties away from base. */
  kind: EntryDayKind | 'layover' | null;
  /** Where the member spends the night after a flight, or on a layover. */
  airport: Airport | null;
  /** The entry that gives the day its kind. */
  entry: RosterEntry | null;
  severity: Severity | null;
}

export interface MonthRow extends CheckedEntry {
  epochDay: number;
  lastEpochDay: number;
  restBefore: Rest | null;
}

export interface RosterMonth {
  days: CalendarDay[];
  /** The entries that start in the month, after any days off or leave that reach into it. */
  rows: MonthRow[];
  findings: Finding[];
}

export function getEntryDayKind(entry: RosterEntry): EntryDayKind {
  if (entry.kind !== 'duty') return entry.kind;
  if (entry.summary || listLegs(entry).length > 0) return 'flight';
  return entry.activities.some(({ kind }) => kind === 'reserve') ? 'reserve' : 'ground';
}

/** Returns the whole 24 h of a period. */
export function countWholeDays(entry: PeriodEntry): number {
  return Math.floor(getSpanMin(entry) / MINUTES_PER_DAY);
}

/** `entries` are in time order, and `result` covers MONTH_MARGIN_DAY_COUNT days before `month`. */
export function buildMonth(
  month: CalendarMonth,
  entries: readonly RosterEntry[],
  result: EntryResults,
  settings: ClockSettings,
): RosterMonth {
  const firstDay = getFirstEpochDay(month);
  const endDay = getFirstEpochDay(addMonths(month, 1));
  const nearbyRows: MonthRow[] = [];
  for (const entry of entries.filter((entry) => isNear(entry, firstDay, endDay))) {
    const checkedEntry = selectCheckedEntry(entry, result);
    const previousRow = nearbyRows.at(-1);
    const epochDay = getEntryDay(entry, settings);
    nearbyRows.push({
      ...checkedEntry,
      epochDay,
      lastEpochDay: epochDay + countCalendarDays(entry) - 1,
      restBefore: previousRow ? measureRest(previousRow, checkedEntry) : null,
    });
  }
  const rows = nearbyRows.filter((row) => row.epochDay < endDay && row.lastEpochDay >= firstDay);
  const days = Array.from({ length: endDay - firstDay }, (_, dayIndex) =>
    buildDay(firstDay + dayIndex, nearbyRows, settings),
  );
  return { days, rows, findings: rows.flatMap((row) => row.findings) };
}

/** Compares UTC dates, so that a year of earlier entries needs no zone conversion. */
function isNear(entry: RosterEntry, firstDay: number, endDay: number): boolean {
  const [startUtc, endUtc] =
    entry.kind === 'duty' ? [entry.reportUtc, entry.reportUtc] : [entry.startUtc, entry.endUtc];
  return (
    toEpochMin(endUtc) >= (firstDay - MONTH_MARGIN_DAY_COUNT) * MINUTES_PER_DAY &&
    toEpochMin(startUtc) < (endDay + MONTH_MARGIN_DAY_COUNT) * MINUTES_PER_DAY
  );
}

/** Days off and leave fill one calendar day for each 24 h, from the day on which they start. */
export function countCalendarDays(entry: RosterEntry): number {
  if (entry.kind === 'duty' || entry.kind === 'standby') return 1;
  return Math.max(1, Math.round(getSpanMin(entry) / MINUTES_PER_DAY));
}

function buildDay(
  epochDay: number,
  rows: readonly MonthRow[],
  { baseTimeZone }: ClockSettings,
): CalendarDay {
  const dayRows = rows.filter((row) => row.epochDay <= epochDay && epochDay <= row.lastEpochDay);
  const [entry = null] = ENTRY_DAY_KINDS.flatMap(
    (kind) => dayRows.findLast((row) => getEntryDayKind(row.entry) === kind)?.entry ?? [],
  );
  if (!entry) {
    const airport = findLayoverAirport(epochDay, rows, baseTimeZone);
    return { epochDay, kind: airport && 'layover', airport, entry, severity: null };
  }
  const kind = getEntryDayKind(entry);
  const findings = dayRows.flatMap((row) => (row.epochDay === epochDay ? row.findings : []));
  const airport = kind === 'flight' ? findKnownEndAirport(entry, baseTimeZone) : null;
  return { epochDay, kind, airport, entry, severity: getWorstSeverity(findings) };
}

function findLayoverAirport(
  epochDay: number,
  rows: readonly MonthRow[],
  baseTimeZone: string,
): Airport | null {
  const previousRow = rows.findLast((row) => row.epochDay < epochDay);
  const nextEntry = rows.find((row) => row.epochDay > epochDay)?.entry;
  if (!previousRow?.duty || previousRow.duty.endsAtBase || nextEntry?.kind !== 'duty') return null;
  const airport = findKnownEndAirport(previousRow.entry, baseTimeZone);
  return airport?.id === getStartAirport(nextEntry, baseTimeZone).id ? airport : null;
}

function findKnownEndAirport(entry: RosterEntry, baseTimeZone: string): Airport | null {
  const airport = entry.kind === 'duty' ? getEndAirport(entry, baseTimeZone) : null;
  return airport && !isPlaceholderAirport(airport) ? airport : null;
}
