import { checkRoster } from '@/domain/roster/checkRoster';
import { isOpenDuty } from '@/domain/roster/entries';
import type { Finding } from '@/domain/roster/results';
import { previewChange } from '@/domain/rosterForm/previewChange';
import { sortChecks } from '@/domain/rosterView/checkedEntries';
import type { RosterEntry } from '@/models/roster';
import { createCalculatorDuty } from './calculatorDuty';
import { markLayoverStart } from './markLayoverStart';
import { type DutyQuery, getQueryRegulation } from './toDutyEntry';

/**
 * Returns the findings that the roster would give the duty of a calculator. A performed duty also
 * gets those that it causes on later entries; the end of any other is only assumed.
 */
export function findCalculationFindings(
  query: DutyQuery,
  storedEntries: readonly RosterEntry[],
): Finding[] {
  const { entry: typedEntry, entries } = createCalculatorDuty(query, storedEntries);
  // Without a regulation the roster assumes the strictest, which matters only once the duty is in it.
  const isStored = entries.length < storedEntries.length;
  if (!getQueryRegulation(query) && !isStored) return [];

  const { settings } = query;
  const entry = markLayoverStart(typedEntry, storedEntries, settings);
  const findings = isOpenDuty(entry)
    ? checkRoster([...entries, entry], settings, { fromUtc: entry.reportUtc }).findings.filter(
        ({ entryId }) => entryId === entry.id,
      )
    : previewChange(entries, [entry], settings).findings;
  // A calculator's duty away from the base says nothing of how the member got there.
  return sortChecks(findings.filter(({ ruleCode }) => ruleCode !== 'travelToOtherAirport'));
}
