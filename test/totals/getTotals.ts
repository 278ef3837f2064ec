import { calculateTotals } from '@/domain/totals/calculateTotals';
import { BASE_TIME_ZONE } from '../duty/dutyFixtures';
import { toMin } from '../duty/referenceDuty';
import { toBaseInstant } from './workRecords';

/** Returns the epochDay of "MM-DD" in 2027, or of "YYYY-MM-DD". */
export function toEpochDay(dateText) {
  return Math.floor(toMin(toBaseInstant(`${dateText} 12:00`)) / 1440);
}

/** Totals March 2027 under the law, for a jet crew based in São Paulo, at noon on the 20th. */
export function getTotals(records, { now = '03-20 12:00', month = '03-01', ...overrides } = {}) {
  return calculateTotals(records, {
    regulation: 'law',
    aircraftCategory: 'jet',
    baseTimeZone: BASE_TIME_ZONE,
    monthDay: toEpochDay(month),
    nowMin: toMin(toBaseInstant(now)),
    ...overrides,
  });
}
