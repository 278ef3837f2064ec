import { formatDuration } from '@/domain/time/typedTime';
import type { HourTerm } from '@/models/hourOperation';

export const SIGN_SYMBOLS: Record<HourTerm['sign'], string> = { '+': '+', '-': '−' };

export function sumTerms(terms: readonly HourTerm[]): number {
  return terms.reduce(
    (sum, { sign, minutes }) => (sign === '+' ? sum + minutes : sum - minutes),
    0,
  );
}

/** Formats minutes as "01:30" or "−01:15". */
export function formatHours(minutes: number): string {
  return formatDuration(minutes, 2);
}

/** Formats terms as "01:30 − 02:45". */
export function formatTerms(terms: readonly HourTerm[]): string {
  return terms
    .map(({ sign, minutes }, index) => formatTerm(sign, formatHours(minutes), index))
    .join(' ');
}

/** Prefixes `valueText` with its operator. The term at `index` 0 shows only a minus sign. */
export function formatTerm(sign: HourTerm['sign'], valueText: string, index: number): string {
  if (index > 0) return `${SIGN_SYMBOLS[sign]} ${valueText}`.trimEnd();
  return sign === '-' ? SIGN_SYMBOLS[sign] + valueText : valueText;
}
