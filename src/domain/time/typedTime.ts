import { MAX_DURATION_MIN, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';

/** "1:45", "1h45", "145" and "45": optional hours, then two digits of minutes. */
const HOURS_AND_MINUTES = /^(?:(\d{1,5})[:h]?)?([0-5]\d)$/i;
const WHOLE_HOURS = /^(\d{1,5})h$/i;

/** Returns the minutes of a typed duration up to 9999:59, or null. */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  const match = HOURS_AND_MINUTES.exec(trimmedText) ?? WHOLE_HOURS.exec(trimmedText);
  if (!match) return null;
  const [, hours = '0', minutes = '0'] = match;
  const durationMin = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return durationMin <= MAX_DURATION_MIN ? durationMin : null;
}

/** Returns the minute of day of a typed clock time up to 23:59, or null. */
export function parseClockTime(text: string): number | null {
  const minuteOfDay = parseDuration(text);
  return minuteOfDay !== null && minuteOfDay < MINUTES_PER_DAY ? minuteOfDay : null;
}

/** Returns the minute of day of an "HH:MM" value from a limit table or a validated schema. */
export function toMinuteOfDay(clockTime: string): number {
  const minuteOfDay = parseClockTime(clockTime);
  if (minuteOfDay === null) throw new RangeError(`clockTime "${clockTime}" is not HH:MM`);
  return minuteOfDay;
}

/** Whether `text` is a time still being typed, such as "06", "6:3", or "1:83" before "18:30". */
export function isPartialTime(text: string): boolean {
  return /^(\d{0,2}|\d+:\d?|\d+h\d|\d+:[6-9]\d)$/i.test(text.trim());
}

/** The same for a clock time, which is complete, valid or not, at four digits. */
export function isPartialClockTime(text: string): boolean {
  return isPartialTime(text) && text.replace(/\D/g, '').length < 4;
}

/** Whether `text` is a bare number up to 23, which could mean hours as well as minutes. */
export function isAmbiguousTime(text: string): boolean {
  return /^\d{1,2}$/.test(text.trim()) && Number(text) < 24;
}

/** Formats minutes as "9:05", or as "09:05" with `hourDigitCount` 2. Negative values use U+2212. */
export function formatDuration(minutes: number, hourDigitCount = 1): string {
  const magnitudeMin = Math.abs(minutes);
  const hoursText = String(Math.floor(magnitudeMin / MINUTES_PER_HOUR)).padStart(
    hourDigitCount,
    '0',
  );
  const minutesText = String(magnitudeMin % MINUTES_PER_HOUR).padStart(2, '0');
  return `${minutes < 0 ? '−' : ''}${hoursText}:${minutesText}`;
}

export function formatClockTime(minuteOfDay: number): string {
  return formatDuration(minuteOfDay, 2);
}
