import type { CitationId } from '@/constants/citations';
import type { AircraftCategory } from '@/models/settings';

/** A week from Monday to Sunday, a calendar month or year, or any `dayCount` consecutive days. */
export type LimitPeriod =
  { unit: 'week' } | { unit: 'month' } | { unit: 'year' } | { unit: 'days'; dayCount: number };

export interface CumulativeLimit {
  measure: 'flight' | 'work';
  period: LimitPeriod;
  maxHours: Record<AircraftCategory, number>;
  /** Of an excess. A warning where the text does not say that this period is the one meant. */
  severity: 'violation' | 'warning';
  citationId: CitationId;
}

export function createCumulativeLimit(
  measure: CumulativeLimit['measure'],
  period: LimitPeriod,
  hours: number | Record<AircraftCategory, number>,
  citationId: CitationId,
): CumulativeLimit {
  const maxHours =
    typeof hours === 'number'
      ? { jet: hours, turboprop: hours, piston: hours, helicopter: hours }
      : hours;
  return { measure, period, maxHours, severity: 'violation', citationId };
}
