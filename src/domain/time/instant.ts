import { MAX_SPAN_MIN, MS_PER_MINUTE } from '@/constants/time';

/** Whole minutes since 1970-01-01T00:00Z. All time arithmetic uses this unit. */
export type EpochMin = number;

/** The stored times of an activity, a period entry or a flight. */
export interface Span {
  startUtc: string;
  endUtc: string;
}

export type SpanErrorCode = 'endNotAfterStart' | 'spanTooLong';

/** Converts a UTC ISO string or epoch milliseconds, and drops the seconds. */
export function toEpochMin(instant: string | number): EpochMin {
  return Math.floor(new Date(instant).getTime() / MS_PER_MINUTE);
}

export function toUtcIso(epochMin: EpochMin): string {
  return new Date(epochMin * MS_PER_MINUTE).toISOString();
}

export function shiftUtc(utc: string, shiftMin: number): string {
  return toUtcIso(toEpochMin(utc) + shiftMin);
}

export function getSpanMin({ startUtc, endUtc }: Span): number {
  return toEpochMin(endUtc) - toEpochMin(startUtc);
}

export function findSpanError(startMin: EpochMin, endMin: EpochMin): SpanErrorCode | null {
  if (endMin <= startMin) return 'endNotAfterStart';
  return endMin - startMin > MAX_SPAN_MIN ? 'spanTooLong' : null;
}
