import { MAX_DURATION_MIN, MINUTES_PER_HOUR } from '@/constants/time';

export type DecimalPlaces = 1 | 2;

export interface TenthsRow {
  fromMin: number;
  /** Inclusive. */
  toMin: number;
  /** Tenths of an hour; 10 is the next whole hour. */
  tenths: number;
}

const MINUTES_PER_TENTH = 6;

/** The one-decimal table: the nearest tenth of an hour, with ties rounded down. */
export const TENTHS_TABLE: readonly TenthsRow[] = Array.from({ length: 11 }, (_, tenths) => ({
  fromMin: Math.max(tenths * MINUTES_PER_TENTH - 2, 0),
  toMin: Math.min(tenths * MINUTES_PER_TENTH + 3, MINUTES_PER_HOUR),
  tenths,
}));

/** Ten fraction digits keep the integer arithmetic exact. */
const DECIMAL_HOURS = /^(?=.*\d)(\d{0,5})(?:[.,](\d{0,10}))?(?: ?h)?$/i;

/** Returns the minutes of hours typed as "2.5" or "2,5", halves rounded up, or null. */
export function parseDecimalHours(text: string): number | null {
  const match = DECIMAL_HOURS.exec(text.trim());
  if (!match) return null;
  const [, hours = '', fraction = ''] = match;
  const scale = 10 ** fraction.length;
  const fractionMin = Math.floor((Number(fraction) * MINUTES_PER_HOUR * 2 + scale) / (scale * 2));
  const durationMin = Number(hours) * MINUTES_PER_HOUR + fractionMin;
  return durationMin <= MAX_DURATION_MIN ? durationMin : null;
}

/** Formats minutes as "1.75", or as "1.7" by TENTHS_TABLE. Negative values use U+2212. */
export function formatDecimalHours(minutes: number, decimalPlaces: DecimalPlaces): string {
  const scaledHours = toScaledHours(Math.abs(minutes), decimalPlaces);
  const sign = minutes < 0 && scaledHours > 0 ? '−' : '';
  return sign + formatScaledHours(scaledHours, decimalPlaces);
}

/**
 * Formats what is left of `totalMin` after `partMin`, as "0.6 h". It subtracts the rounded values,
 * so that the part and the remainder add up to the total as shown.
 */
export function formatDecimalRemainder(
  totalMin: number,
  partMin: number,
  decimalPlaces: DecimalPlaces,
): string {
  const scaledHours =
    toScaledHours(totalMin, decimalPlaces) - toScaledHours(partMin, decimalPlaces);
  return `${formatScaledHours(scaledHours, decimalPlaces)} h`;
}

/** Returns non-negative `minutes` in tenths or hundredths of an hour. */
function toScaledHours(minutes: number, decimalPlaces: DecimalPlaces): number {
  return decimalPlaces === 1
    ? Math.floor(minutes / MINUTES_PER_HOUR) * 10 + findTenthsRow(minutes).tenths
    : Math.round((minutes * 100) / MINUTES_PER_HOUR);
}

function formatScaledHours(scaledHours: number, decimalPlaces: DecimalPlaces): string {
  return (scaledHours / 10 ** decimalPlaces).toFixed(decimalPlaces);
}

/** Returns the row of TENTHS_TABLE for the part of `minutes` past the whole hour. */
export function findTenthsRow(minutes: number): TenthsRow {
  const minuteOfHour = Math.abs(minutes) % MINUTES_PER_HOUR;
  const row = TENTHS_TABLE.find(({ toMin }) => minuteOfHour <= toMin);
  if (!row) throw new RangeError(`minutes ${minutes} is not a finite number`);
  return row;
}

/** Whether `minutes` lies halfway between two tenths of an hour. */
export function isTieMinute(minutes: number): boolean {
  return Math.abs(minutes) % MINUTES_PER_TENTH === MINUTES_PER_TENTH / 2;
}

/** Formats minutes as "1.75 h". One decimal place on a tie minute gives "1.7 h (1.75)". */
export function formatDecimalLabel(minutes: number, decimalPlaces: DecimalPlaces): string {
  const label = `${formatDecimalHours(minutes, decimalPlaces)} h`;
  return decimalPlaces === 1 && isTieMinute(minutes)
    ? `${label} (${formatDecimalHours(minutes, 2)})`
    : label;
}
