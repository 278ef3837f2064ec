import { MINUTES_PER_DAY } from '@/constants/time';
import { type EpochMin, toEpochMin } from './instant';
import { findPastDay, findRolloverDay } from './rollover';
import { formatClockTime } from './typedTime';
import { toLocalTime } from './zone';

/** The content of a time field. The date is inferred while `chosenDay` is null. */
export interface TimeEntry {
  text: string;
  chosenDay: number | null;
}

/** What the date of an undated entry is inferred from. */
export interface EntryContext {
  timeZone: string;
  nowMin: EpochMin;
  /** Makes the entry an end: it is the first occurrence at or after this instant. */
  startUtc?: string | null;
  /** Makes the entry precede another: it is the last occurrence at or before this instant. */
  endUtc?: string | null;
  /** Which occurrence an undated start means. Defaults to the most recent past one. */
  occurrence?: 'past' | 'nearest';
}

export function inferDay(minuteOfDay: number, context: EntryContext): number {
  const { timeZone, nowMin, startUtc, endUtc, occurrence } = context;
  if (startUtc) return findRolloverDay(minuteOfDay, timeZone, toEpochMin(startUtc));
  if (endUtc) return findPastDay(minuteOfDay, timeZone, toEpochMin(endUtc));

  const pastDay = findPastDay(minuteOfDay, timeZone, nowMin);
  if (occurrence !== 'nearest') return pastDay;
  const now = toLocalTime(nowMin, timeZone);
  const elapsedMin = (now.epochDay - pastDay) * MINUTES_PER_DAY + now.minuteOfDay - minuteOfDay;
  return elapsedMin <= MINUTES_PER_DAY / 2 ? pastDay : pastDay + 1;
}

/**
 * Returns the entry that resolves to `utc`. One that depends on another field is undated where
 * inference gives the same day, so that it still follows that field. A start keeps its day.
 */
export function createTimeEntry(utc: string | undefined, context: EntryContext): TimeEntry {
  if (!utc) return { text: '', chosenDay: null };
  const { epochDay, minuteOfDay } = toLocalTime(toEpochMin(utc), context.timeZone);
  const isInferred =
    (context.startUtc ?? context.endUtc) && inferDay(minuteOfDay, context) === epochDay;
  return { text: formatClockTime(minuteOfDay), chosenDay: isInferred ? null : epochDay };
}

/**
 * Returns the day that a start on `epochDay` most plausibly means instead: the inferred one when
 * another was chosen, or the other of its past and next occurrences where both are possible.
 */
export function findAlternativeDay(
  minuteOfDay: number,
  { epochDay, inferredDay }: { epochDay: number; inferredDay: number },
  context: EntryContext,
): number | null {
  if (context.startUtc ?? context.endUtc) return null;
  if (epochDay !== inferredDay) return inferredDay;
  if (context.occurrence !== 'nearest') return null;
  const pastDay = findPastDay(minuteOfDay, context.timeZone, context.nowMin);
  return epochDay === pastDay ? pastDay + 1 : pastDay;
}
