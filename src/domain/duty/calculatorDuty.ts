import { getEntryStartMin } from '@/domain/roster/entries';
import type { DutyItem } from '@/domain/roster/rosterItem';
import { createSequence } from '@/domain/roster/sequence';
import { toEpochMin } from '@/domain/time/instant';
import { isKnownTimeZone } from '@/domain/time/zone';
import { type DutyInput, LEG_COUNT_RANGE } from '@/models/dutyInput';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import { type AppSettings, isIntegerInRange } from '@/models/settings';
import { addStoredWork, findJoinedDuty } from './addStoredWork';
import { type DutyQuery, toDutyEntry } from './toDutyEntry';

export const CALCULATOR_ENTRY_ID = 'calculator';

export type DutyInputErrorCode =
  'unknownTimeZone' | 'legCountOutOfRange' | 'precedingTimeNotBeforeReport';

/** A calculator is a roster of one duty, after the stored `entries` if it is given any. */
export interface CalculatorDuty {
  entry: DutyEntry;
  settings: AppSettings;
  entries: readonly RosterEntry[];
}

export function findInputError(
  input: DutyInput & { breakTimeZone?: string },
  settings: AppSettings,
): DutyInputErrorCode | null {
  const { timeZone, cutoffTimeZone, breakTimeZone, acclimatisationTimeZone, legCount = 1 } = input;
  const timeZones = [
    timeZone,
    cutoffTimeZone,
    breakTimeZone,
    acclimatisationTimeZone,
    settings.baseTimeZone,
  ];
  if (timeZones.some((zone) => zone !== undefined && !isKnownTimeZone(zone)))
    return 'unknownTimeZone';
  if (!isIntegerInRange(legCount, LEG_COUNT_RANGE)) return 'legCountOutOfRange';

  const precedingTimes = [
    input.standby?.fromUtc,
    input.reserveStartUtc,
    input.originalReportUtc,
    input.trip?.startUtc,
  ];
  const isOutOfOrder = precedingTimes.some(
    (utc) => utc && toEpochMin(utc) >= toEpochMin(input.reportUtc),
  );
  return isOutOfOrder ? 'precedingTimeNotBeforeReport' : null;
}

/**
 * A stored duty with the same report is this duty, so it is left out. So is the one that saving a
 * performed duty would join, which gives it its legs and its interruption.
 */
export function createCalculatorDuty(
  query: DutyQuery,
  storedEntries: readonly RosterEntry[],
): CalculatorDuty {
  const entry = toDutyEntry(query, CALCULATOR_ENTRY_ID);
  const reportMin = getEntryStartMin(entry);
  const joinedDuty = findJoinedDuty(entry, storedEntries);
  const entries = storedEntries.filter(
    (stored) =>
      stored !== joinedDuty && (stored.kind !== 'duty' || getEntryStartMin(stored) !== reportMin),
  );
  return {
    entry: joinedDuty ? addStoredWork(entry, joinedDuty) : entry,
    settings: query.settings,
    entries,
  };
}

/** Evaluates the duty as the roster would. `changes` replace fields of its entry. */
export function evaluateCalculatorDuty(
  { entry, settings, entries }: CalculatorDuty,
  changes: Partial<DutyEntry> = {},
): DutyItem {
  const changedEntry = { ...entry, ...changes };
  const { items } = createSequence([...entries, changedEntry], settings, {
    fromUtc: entry.reportUtc,
  });
  const item = items.find((candidate) => candidate.entry.id === entry.id);
  if (item?.kind !== 'duty')
    throw new RangeError(`The sequence lacks the duty of reportUtc ${entry.reportUtc}`);
  return item;
}
