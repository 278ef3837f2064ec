import { createDuty } from '@/domain/duty/duty';
import { getDutyRuleSet } from '@/domain/rules/ruleSets';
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
  const original = sequence.items.find((item) => item.entry === entry);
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
    const duty = createDuty(candidate, getDutyRuleSet(candidate, settings), settings);
    const item = createDutyItem(duty, original.ruleSet, neighbours, settings);
    const ownCounters = createCounters({ items: [item], oldEntries: [] }, settings);
    const ledger = combineCounters([otherCounters, ownCounters], settings);
    return { duty: createDutyResult(item), checks: runChecks(item, { settings, ledger }) };
  };
}
