import type { Finding } from '@/domain/roster/results';
import { previewChange } from '@/domain/rosterForm/previewChange';
import type { RosterEntry } from '@/models/roster';
import { createCalculatorDuty } from './calculatorDuty';
import { type DutyQuery, getQueryRegulation } from './toDutyEntry';

/**
 * Returns the findings that the roster would give the duty of a calculator. A performed duty also
 * gets those that it causes on later entries; the end of any other is only assumed.
 */
export function findCalculationFindings(
  query: DutyQuery,
  storedEntries: readonly RosterEntry[],
): Finding[] {
  const { entry, entries } = createCalculatorDuty(query, storedEntries);
  // Without a regulation the roster assumes the strictest, which matters only once the duty is in it.
  const isStored = entries.length < storedEntries.length;
  if (!getQueryRegulation(query) && !isStored) return [];

  const isPerformed = entry.summary?.cutoffUtc !== undefined;
  return previewChange(entries, [entry], query.settings).findings.filter(
    ({ entryId, ruleCode }) =>
      // A look-up away from the base says nothing of how the member got there.
      ruleCode !== 'travelToOtherAirport' && (isPerformed || entryId === entry.id),
  );
}
