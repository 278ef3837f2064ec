import { type EpochMin, toEpochMin, toUtcIso } from './instant';
import { findPastDay, findRolloverDay, resolveLocalTime } from './rollover';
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
  /**
   * An undated start is its most recent past occurrence. With this function it is so only until
   * the instant returned for that occurrence, and the next occurrence afterwards.
   */
  getRunningUntilUtc?(pastUtc: string): string;
}

export function inferDay(minuteOfDay: number, context: EntryContext): number {
  const { timeZone, nowMin, startUtc, getRunningUntilUtc } = context;
  if (startUtc) return findRolloverDay(minuteOfDay, timeZone, toEpochMin(startUtc));

  const pastDay = findPastDay(minuteOfDay, timeZone, nowMin);
  const past = resolveLocalTime({ epochDay: pastDay, minuteOfDay }, timeZone);
  if (!getRunningUntilUtc || !past.ok) return pastDay;
  return nowMin <= toEpochMin(getRunningUntilUtc(toUtcIso(past.value))) ? pastDay : pastDay + 1;
}

/** Returns the entry that resolves to `utc`, undated where inference gives the same day. */
export function createTimeEntry(utc: string | undefined, context: EntryContext): TimeEntry {
  if (!utc) return { text: '', chosenDay: null };
  const { epochDay, minuteOfDay } = toLocalTime(toEpochMin(utc), context.timeZone);
  const chosenDay = inferDay(minuteOfDay, context) === epochDay ? null : epochDay;
  return { text: formatClockTime(minuteOfDay), chosenDay };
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
  if (context.startUtc) return null;
  if (epochDay !== inferredDay) return inferredDay;
  if (!context.getRunningUntilUtc) return null;
  const pastDay = findPastDay(minuteOfDay, context.timeZone, context.nowMin);
  return epochDay === pastDay ? pastDay + 1 : pastDay;
}
