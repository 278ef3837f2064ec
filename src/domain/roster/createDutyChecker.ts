import { createEntryDuty } from '@/domain/duty/createEntryDuty';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { createDutyResult } from './dutyResult';
import { getEntryStartUtc } from './entries';
import { combineCounters, createCounters } from './ledger';
import type { DutyResult, RosterCheck } from './results';
import { runChecks } from './runChecks';
import { createSequence } from './sequence';
import { createDutyItem } from './workItems';

export interface CheckedDuty {
  duty: DutyResult;
  /** Passed ones included. */
  checks: RosterCheck[];
}

export type DutyChecker = (candidate: DutyEntry) => CheckedDuty;

/**
 * Returns a function that checks a changed version of the duty `entryId` against the other entries,
 * which are evaluated only once. A candidate keeps the duty's report.
 */
export function createDutyChecker(
  entries: readonly RosterEntry[],
  entryId: string,
  settings: AppSettings,
): DutyChecker {
  const entry = entries.find(({ id }) => id === entryId);
  const sequence = createSequence(entries, settings, { fromUtc: entry && getEntryStartUtc(entry) });
  const original = sequence.items.find((item) => item.entry.id === entryId);
  if (original?.kind !== 'duty') throw new RangeError(`entryId "${entryId}" is no duty of entries`);

  const { previous, previousDuty, dayOffBlock, occupiedUntilMin, nextEntry, nextWorkEntry } =
    original;
  const neighbours = {
    previous,
    previousDuty,
    dayOffBlock,
    occupiedUntilMin,
    nextEntry,
    nextWorkEntry,
  };
  const otherItems = sequence.items.filter((item) => item !== original);
  const otherCounters = createCounters({ ...sequence, items: otherItems }, settings);
  return (candidate) => {
    const duty = createEntryDuty(candidate, settings);
    const item = createDutyItem(duty, original.ruleSet, neighbours, settings);
    const ownCounters = createCounters({ items: [item], oldEntries: [] }, settings);
    const ledger = combineCounters([otherCounters, ownCounters], settings);
    return { duty: createDutyResult(item), checks: runChecks(item, { settings, ledger }) };
  };
}
