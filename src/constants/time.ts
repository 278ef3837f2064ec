export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** The longest duty or flight that a calculator accepts. */
export const MAX_SPAN_MIN = 48 * MINUTES_PER_HOUR;

/** The longest duration that can be typed: 9999:59. */
export const MAX_DURATION_MIN = 9999 * MINUTES_PER_HOUR + 59;

export const UTC_TIME_ZONE = 'UTC';
