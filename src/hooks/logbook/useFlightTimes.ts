import { useState } from 'react';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { TIME_STRINGS } from '@/constants/strings/time';
import { MINUTES_PER_DAY, UTC_TIME_ZONE } from '@/constants/time';
import { createZoneClock } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { formatClockTime, isPartialTime, parseClockTime } from '@/domain/time/typedTime';
import { getUtcOffsetMin, isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import type { FlightInput } from '@/models/flight';
import { getNowMin } from '@/services/clock';

export interface SunTimeField {
  value: string;
  error: string | null;
  onChangeText(text: string): void;
}

/** The start, the end, the sunrise and the sunset, which are all typed in one zone. */
export interface FlightTimes {
  timeZone: string;
  start: TimeFieldState;
  end: TimeFieldState;
  sunrise: SunTimeField;
  sunset: SunTimeField;
  /** Changes the zone and keeps the typed digits. */
  setTimeZone(timeZone: string): void;
  /** Changes the zone and keeps the instants of all four fields. */
  convertTimeZone(timeZone: string): void;
  /** Clears the start and the end. The next undated start follows the start of this leg. */
  advanceToNextLeg(): void;
}

interface PreviousLeg {
  start: TimeFieldState;
  endUtc: string;
}

export function useFlightTimes(initialTimeZone: string, draft?: FlightInput): FlightTimes {
  const { clock } = useAdapters();
  const [timeZone, setTimeZone] = useState(
    isKnownTimeZone(initialTimeZone) ? initialTimeZone : UTC_TIME_ZONE,
  );
  const [previousLeg, setPreviousLeg] = useState<PreviousLeg>();
  // Rolling over from the previous start, not its end, keeps an overlap from moving to the next day.
  const start = useTimeField({ timeZone, initialUtc: draft?.startUtc, start: previousLeg?.start });
  const end = useTimeField({ timeZone, initialUtc: draft?.endUtc, start });
  const sunrise = useSunTimeField(draft?.sunriseLocal);
  const sunset = useSunTimeField(draft?.sunsetLocal);

  function convertTimeZone(nextTimeZone: string): void {
    setTimeZone(nextTimeZone);
    // An end within a day of the start stays undated, so that it still rolls over when edited.
    const isEndDated = Boolean(
      start.utc && end.utc && toEpochMin(end.utc) - toEpochMin(start.utc) >= MINUTES_PER_DAY,
    );
    rewriteField(start, nextTimeZone, true);
    rewriteField(end, nextTimeZone, isEndDated);
    const epochMin = start.utc ? toEpochMin(start.utc) : getNowMin(clock);
    const shiftMin = getUtcOffsetMin(epochMin, nextTimeZone) - getUtcOffsetMin(epochMin, timeZone);
    shiftSunTime(sunrise, shiftMin);
    shiftSunTime(sunset, shiftMin);
  }

  function advanceToNextLeg(): void {
    if (end.utc) setPreviousLeg({ start, endUtc: end.utc });
    start.clearEntry();
    end.clearEntry();
  }

  const overlapError = previousLeg && describeOverlap(start, previousLeg);
  return {
    timeZone,
    // "+1" counts from the start of this leg, not from the previous one.
    start: { ...start, dayOffset: 0, ...(overlapError && { utc: null, error: overlapError }) },
    end,
    sunrise,
    sunset,
    setTimeZone,
    convertTimeZone,
    advanceToNextLeg,
  };
}

/** Returns the "HH:MM" of a complete sun time. */
export function readSunTime({ value }: SunTimeField): string | undefined {
  const minuteOfDay = parseSunTime(value);
  return minuteOfDay === null ? undefined : formatClockTime(minuteOfDay);
}

function describeOverlap(start: TimeFieldState, previousLeg: PreviousLeg): string | null {
  if (!start.utc || !previousLeg.start.utc) return null;
  const startMin = toEpochMin(start.utc);
  const isInside =
    startMin >= toEpochMin(previousLeg.start.utc) && startMin < toEpochMin(previousLeg.endUtc);
  if (!isInside) return null;
  const clock = createZoneClock(start.timeZone, start.utc);
  return FLIGHT_STRINGS.formatOverlap(clock.formatZonedTime(previousLeg.endUtc));
}

function rewriteField(field: TimeFieldState, timeZone: string, isDated: boolean): void {
  if (!field.utc) return;
  const { epochDay, minuteOfDay } = toLocalTime(toEpochMin(field.utc), timeZone);
  field.clearEntry();
  field.setIsUtcEntry(false);
  field.setText(formatClockTime(minuteOfDay));
  if (isDated) field.setDay(epochDay);
}

function useSunTimeField(initialText = ''): SunTimeField {
  const [value, onChangeText] = useState(initialText);
  const isInvalid = !isPartialTime(value) && parseClockTime(value) === null;
  return { value, error: isInvalid ? TIME_STRINGS.invalidClockTime : null, onChangeText };
}

function parseSunTime(text: string): number | null {
  return isPartialTime(text) ? null : parseClockTime(text);
}

function shiftSunTime(field: SunTimeField, shiftMin: number): void {
  const minuteOfDay = parseSunTime(field.value);
  if (minuteOfDay === null) return;
  field.onChangeText(
    formatClockTime((minuteOfDay + shiftMin + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY),
  );
}
