import { useState } from 'react';
import { TIME_STRINGS } from '@/constants/strings/time';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import { findPastDay, findRolloverDay, resolveLocalTime } from '@/domain/time/rollover';
import { formatClockTime, isPartialClockTime, parseClockTime } from '@/domain/time/typedTime';
import { toLocalTime } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';

/** What the user has entered. The date is inferred while `chosenDay` is null. */
interface TimeEntry {
  text: string;
  chosenDay: number | null;
  /** Inference uses the time of the last edit, so that a result never changes date by itself. */
  editedAtMin: EpochMin;
}

export interface TimeFieldState {
  text: string;
  timeZone: string;
  /** The date shown: chosen, inferred, or today's while there is nothing to infer it from. */
  epochDay: number;
  todayEpochDay: number;
  /** The other occurrence of an undated start, when the form allows for either. */
  otherEpochDay: number | null;
  /** Days after the start's date, for the "+1" badge. */
  dayOffset: number;
  /** Null while the entry is empty, partial or invalid. */
  utc: string | null;
  error: string | null;
  /** Whether daylight saving makes the entry ambiguous, so that typing it in UTC would help. */
  needsUtcEntry: boolean;
  setText(text: string): void;
  setDay(epochDay: number): void;
  setNow(): void;
  /** Replaces the entry with an instant, or clears it. */
  reset(utc?: string): void;
}

export interface TimeFieldOptions {
  /** A zone that the device knows. */
  timeZone: string;
  initialUtc?: string;
  /** Makes this field an end: undated, it is the first occurrence at or after this start. */
  start?: TimeFieldState;
  /**
   * An undated start is its most recent past occurrence. With this option it is so only until the
   * instant returned for that occurrence, and the next occurrence afterwards.
   */
  getRunningUntilUtc?(pastUtc: string): string;
}

export function useTimeField(options: TimeFieldOptions): TimeFieldState {
  const { timeZone, initialUtc, start, getRunningUntilUtc } = options;
  const { clock } = useAdapters();
  const getNowMin = (): EpochMin => toEpochMin(clock.getNowMs());

  function createEntry(utc?: string): TimeEntry {
    const editedAtMin = getNowMin();
    if (!utc) return { text: '', chosenDay: null, editedAtMin };
    const { epochDay, minuteOfDay } = toLocalTime(toEpochMin(utc), timeZone);
    const isInferable = inferDay(options, minuteOfDay, editedAtMin) === epochDay;
    return {
      text: formatClockTime(minuteOfDay),
      chosenDay: isInferable ? null : epochDay,
      editedAtMin,
    };
  }

  const [entry, setEntry] = useState(() => createEntry(initialUtc));
  const { text, chosenDay, editedAtMin } = entry;
  const isPartial = isPartialClockTime(text);
  const minuteOfDay = isPartial ? null : parseClockTime(text);
  const todayEpochDay = toLocalTime(editedAtMin, timeZone).epochDay;
  const epochDay =
    chosenDay ??
    (minuteOfDay === null
      ? (start?.epochDay ?? todayEpochDay)
      : inferDay(options, minuteOfDay, editedAtMin));
  const instant =
    minuteOfDay === null ? null : resolveLocalTime({ epochDay, minuteOfDay }, timeZone);

  function getError(): string | null {
    if (instant) return instant.ok ? null : TIME_STRINGS.errors[instant.errorCode];
    return isPartial ? null : TIME_STRINGS.invalidClockTime;
  }

  function getOtherDay(): number | null {
    if (!getRunningUntilUtc || minuteOfDay === null) return null;
    const pastDay = findPastDay(minuteOfDay, timeZone, editedAtMin);
    if (epochDay === pastDay) return pastDay + 1;
    return epochDay === pastDay + 1 ? pastDay : null;
  }

  return {
    text,
    timeZone,
    epochDay,
    todayEpochDay,
    otherEpochDay: getOtherDay(),
    dayOffset: start?.utc && instant ? epochDay - start.epochDay : 0,
    utc: instant?.ok ? toUtcIso(instant.value) : null,
    error: getError(),
    needsUtcEntry: instant?.ok === false,
    setText: (nextText) =>
      setEntry((current) => ({ ...current, text: nextText, editedAtMin: getNowMin() })),
    setDay: (nextDay) => setEntry((current) => ({ ...current, chosenDay: nextDay })),
    setNow: () => setEntry(createEntry(toUtcIso(getNowMin()))),
    reset: (utc) => setEntry(createEntry(utc)),
  };
}

function inferDay(options: TimeFieldOptions, minuteOfDay: number, nowMin: EpochMin): number {
  const { timeZone, start, getRunningUntilUtc } = options;
  if (start?.utc) return findRolloverDay(minuteOfDay, timeZone, toEpochMin(start.utc));

  const pastDay = findPastDay(minuteOfDay, timeZone, nowMin);
  const past = resolveLocalTime({ epochDay: pastDay, minuteOfDay }, timeZone);
  if (!getRunningUntilUtc || !past.ok) return pastDay;
  return nowMin <= toEpochMin(getRunningUntilUtc(toUtcIso(past.value))) ? pastDay : pastDay + 1;
}
