import { useState } from 'react';
import { MINUTES_PER_DAY, UTC_TIME_ZONE } from '@/constants/time';
import { toEpochMin } from '@/domain/time/instant';
import { formatClockTime } from '@/domain/time/typedTime';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import type { FlightInput } from '@/models/flight';

export interface FlightTimes {
  timeZone: string;
  start: TimeFieldState;
  end: TimeFieldState;
  /** Changes the zone and keeps the typed digits. */
  setTimeZone(timeZone: string): void;
  /** Changes the zone and keeps the instants. Returns whether that rewrote a field. */
  convertTimeZone(timeZone: string): boolean;
  /** Clears both fields. The next undated start is the first occurrence after this end. */
  advanceToNextLeg(): void;
}

export function useFlightTimes(draft?: FlightInput): FlightTimes {
  const [timeZone, setTimeZone] = useState(
    draft && isKnownTimeZone(draft.timeZone) ? draft.timeZone : UTC_TIME_ZONE,
  );
  const [previousEnd, setPreviousEnd] = useState<TimeFieldState>();
  const start = useTimeField({ timeZone, initialUtc: draft?.startUtc, start: previousEnd });
  const end = useTimeField({ timeZone, initialUtc: draft?.endUtc, start });

  function convertTimeZone(nextTimeZone: string): boolean {
    if (nextTimeZone === timeZone || !isKnownTimeZone(nextTimeZone)) return false;
    setTimeZone(nextTimeZone);
    // An end within a day of the start stays undated, so that it still rolls over when edited.
    const isEndDated = Boolean(
      start.utc && end.utc && toEpochMin(end.utc) - toEpochMin(start.utc) >= MINUTES_PER_DAY,
    );
    rewriteField(start, nextTimeZone, true);
    rewriteField(end, nextTimeZone, isEndDated);
    return start.utc !== null || end.utc !== null;
  }

  function advanceToNextLeg(): void {
    if (end.utc) setPreviousEnd(end);
    start.clearEntry();
    end.clearEntry();
  }

  // "+1" counts from the start of this leg, not from the previous one.
  return {
    timeZone,
    start: { ...start, dayOffset: 0 },
    end,
    setTimeZone,
    convertTimeZone,
    advanceToNextLeg,
  };
}

function rewriteField(field: TimeFieldState, timeZone: string, isDated: boolean): void {
  if (!field.utc) return;
  const { epochDay, minuteOfDay } = toLocalTime(toEpochMin(field.utc), timeZone);
  field.clearEntry();
  field.setIsUtcEntry(false);
  field.setText(formatClockTime(minuteOfDay));
  if (isDated) field.setDay(epochDay);
}
