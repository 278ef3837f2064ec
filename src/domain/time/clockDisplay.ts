import { TIME_STRINGS } from '@/constants/strings/time';
import { UTC_TIME_ZONE } from '@/constants/time';
import { getTimeZoneLabel } from '@/constants/timeZones';
import type { AppSettings } from '@/models/settings';
import type { Period } from '@/models/time';
import { formatShortDay } from './calendarDay';
import { type EpochMin, toEpochMin } from './instant';
import { formatClockTime, formatDuration } from './typedTime';
import { getUtcOffsetMin, isKnownTimeZone, toLocalTime } from './zone';

export interface ZoneClock {
  timeZone: string;
  zoneLabel: string;
  /** "01:30" */
  formatDigits(utc: string): string;
  /** "+1" when the date is after the reference's, else "". */
  formatDayOffset(utc: string): string;
  /** "01:30 +1" */
  formatTime(utc: string): string;
  /** "01:30 +1 Brasília" */
  formatZonedTime(utc: string): string;
  /** "22:30 a 01:30 +1 Brasília" */
  formatPeriod(period: Period): string;
  /** "11 mar", or "11 mar 2026" outside the current year. */
  formatDate(utc: string): string;
  /** "11 mar, 01:30 Brasília" */
  formatDateTime(utc: string): string;
}

export interface ClockDisplay extends ZoneClock {
  /** The clock that the user did not choose, for secondary text. Null when both are UTC. */
  otherClock: ZoneClock | null;
}

export function createClockDisplay(
  timeZone: string,
  referenceUtc: string,
  timeDisplay: AppSettings['timeDisplay'],
  todayEpochDay?: number,
): ClockDisplay {
  const utcClock = createZoneClock(UTC_TIME_ZONE, referenceUtc, todayEpochDay);
  // A record restored to another phone can name a zone which that phone lacks.
  if (timeZone === UTC_TIME_ZONE || !isKnownTimeZone(timeZone)) {
    return { ...utcClock, otherClock: null };
  }
  const localClock = createZoneClock(timeZone, referenceUtc, todayEpochDay);
  return timeDisplay === 'utc'
    ? { ...utcClock, otherClock: localClock }
    : { ...localClock, otherClock: utcClock };
}

/** Days are counted from `referenceUtc`. Without `todayEpochDay`, its year is the current one. */
export function createZoneClock(
  timeZone: string,
  referenceUtc: string,
  todayEpochDay?: number,
): ZoneClock {
  const zoneLabel = getTimeZoneLabel(timeZone);
  const referenceDay = toLocalTime(toEpochMin(referenceUtc), timeZone).epochDay;

  const formatDigits = (utc: string): string =>
    formatClockTime(toLocalTime(toEpochMin(utc), timeZone).minuteOfDay);
  const formatDayOffset = (utc: string): string =>
    formatDayCount(toLocalTime(toEpochMin(utc), timeZone).epochDay - referenceDay);
  const formatTime = (utc: string): string => `${formatDigits(utc)} ${formatDayOffset(utc)}`.trim();
  const formatZonedTime = (utc: string): string => `${formatTime(utc)} ${zoneLabel}`;
  const formatPeriod = ({ fromUtc, toUtc }: Period): string =>
    TIME_STRINGS.formatPeriod(formatTime(fromUtc), formatZonedTime(toUtc));
  const formatDate = (utc: string): string =>
    formatShortDay(toLocalTime(toEpochMin(utc), timeZone).epochDay, todayEpochDay ?? referenceDay);
  const formatDateTime = (utc: string): string =>
    `${formatDate(utc)}, ${formatDigits(utc)} ${zoneLabel}`;
  return {
    timeZone,
    zoneLabel,
    formatDigits,
    formatDayOffset,
    formatTime,
    formatZonedTime,
    formatPeriod,
    formatDate,
    formatDateTime,
  };
}

/** Returns "+1" for a later date, "−1" for an earlier one, and "" for the same date. */
export function formatDayCount(dayCount: number): string {
  if (dayCount === 0) return '';
  return dayCount > 0 ? `+${dayCount}` : `−${-dayCount}`;
}

/** "UTC−3" or "UTC+5:30". */
export function formatUtcOffset(epochMin: EpochMin, timeZone: string): string {
  const offsetMin = getUtcOffsetMin(epochMin, timeZone);
  return `UTC${offsetMin < 0 ? '' : '+'}${formatDuration(offsetMin).replace(':00', '')}`;
}

/** The text beside a headline time: "Brasília · 23:11 UTC". */
export function formatClockCaption(clock: ClockDisplay, utc: string): string {
  return clock.otherClock
    ? `${clock.zoneLabel} · ${clock.otherClock.formatZonedTime(utc)}`
    : clock.zoneLabel;
}
