import { useState } from 'react';
import { TIME_STRINGS } from '@/constants/strings/time';
import { UTC_TIME_ZONE } from '@/constants/time';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import { resolveLocalTime } from '@/domain/time/rollover';
import {
  createTimeEntry,
  type EntryContext,
  findAlternativeDay,
  inferDay,
  type TimeEntry,
} from '@/domain/time/timeEntry';
import { isPartialClockTime, parseClockTime } from '@/domain/time/typedTime';
import { useAdapters } from '@/hooks/appContext';
import { getNowMin } from '@/services/clock';
import { useTodayEpochDay } from './useNowMin';

interface FieldContent {
  /** Typed digits keep their value when the zone changes. A UTC string keeps its instant. */
  source: TimeEntry | string;
  /** Inference uses the time of the last edit, so that a result never changes date by itself. */
  editedAtMin: EpochMin;
}

export interface TimeFieldState {
  text: string;
  timeZone: string;
  /** The date shown: chosen, inferred, or today's while there is nothing to infer it from. */
  epochDay: number;
  todayEpochDay: number;
  /** Another plausible date for a start, offered as a chip. */
  otherEpochDay: number | null;
  /** Days after the date of `dayOrigin`, for the "+1" badge. */
  dayOffset: number;
  /** Null while the entry is empty, partial or invalid. */
  utc: string | null;
  error: string | null;
  /** Whether daylight saving makes the entry ambiguous, so that typing it in UTC would help. */
  needsUtcEntry: boolean;
  setText(text: string): void;
  setDay(epochDay: number): void;
  setNow(): void;
  /** Makes this field alone take UTC, or follow the form's zone again. */
  setIsUtcEntry(isUtcEntry: boolean): void;
  clearEntry(): void;
}

interface TimeFieldOptions extends Pick<EntryContext, 'occurrence'> {
  /** A zone that the device knows. */
  timeZone: string;
  initialUtc?: string;
  /** Makes this field an end. */
  start?: TimeFieldState;
  /** Makes this field precede another. */
  end?: TimeFieldState;
  /** The field that "+1" counts from. Defaults to `start`. */
  dayOrigin?: TimeFieldState;
}

export function useTimeField(options: TimeFieldOptions): TimeFieldState {
  const { initialUtc, start, end, dayOrigin = start, occurrence } = options;
  const { clock } = useAdapters();
  const [isUtcEntry, setIsUtcEntry] = useState(false);
  const timeZone = isUtcEntry ? UTC_TIME_ZONE : options.timeZone;
  const createContext = (nowMin: EpochMin): EntryContext => ({
    timeZone,
    nowMin,
    startUtc: start?.utc,
    endUtc: end?.utc,
    occurrence,
  });

  const [{ source, editedAtMin }, setContent] = useState((): FieldContent => {
    const nowMin = getNowMin(clock);
    return {
      source: createTimeEntry(initialUtc, createContext(nowMin)),
      editedAtMin: nowMin,
    };
  });
  const context = createContext(editedAtMin);
  const { text, chosenDay } =
    typeof source === 'string' ? createTimeEntry(source, context) : source;
  const isPartial = isPartialClockTime(text);
  const minuteOfDay = isPartial ? null : parseClockTime(text);
  const todayEpochDay = useTodayEpochDay(timeZone);
  const inferredDay =
    minuteOfDay === null
      ? ((start ?? end)?.epochDay ?? todayEpochDay)
      : inferDay(minuteOfDay, context);
  const epochDay = chosenDay ?? inferredDay;
  const instant =
    minuteOfDay === null ? null : resolveLocalTime({ epochDay, minuteOfDay }, timeZone);

  function getError(): string | null {
    if (instant) return instant.ok ? null : TIME_STRINGS.errors[instant.errorCode];
    return isPartial ? null : TIME_STRINGS.invalidClockTime;
  }

  function editEntry(changes: Partial<TimeEntry>): void {
    setContent((current) => {
      // A time typed over "Agora" has its date inferred again.
      const entry = typeof current.source === 'string' ? { text, chosenDay: null } : current.source;
      return { source: { ...entry, ...changes }, editedAtMin: getNowMin(clock) };
    });
  }

  return {
    text,
    timeZone,
    epochDay,
    todayEpochDay,
    otherEpochDay:
      minuteOfDay === null
        ? null
        : findAlternativeDay(minuteOfDay, { epochDay, inferredDay }, context),
    dayOffset: dayOrigin?.utc && instant ? epochDay - dayOrigin.epochDay : 0,
    utc: instant?.ok ? toUtcIso(instant.value) : null,
    error: getError(),
    needsUtcEntry: instant?.ok === false,
    setText: (nextText) => editEntry({ text: nextText }),
    setDay: (nextDay) => editEntry({ chosenDay: nextDay }),
    setNow: () => setContent({ source: toUtcIso(getNowMin(clock)), editedAtMin: getNowMin(clock) }),
    setIsUtcEntry,
    clearEntry: () => editEntry({ text: '', chosenDay: null }),
  };
}
