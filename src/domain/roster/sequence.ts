import { MINUTES_PER_DAY } from '@/constants/time';
import { createEntryDuty } from '@/domain/duty/createEntryDuty';
import { isAirlineOperation } from '@/domain/rules/ruleSet';
import { getEntryRuleSet } from '@/domain/rules/ruleSets';
import { toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { getEntryStartMin, sortEntries } from './entries';
import type { DutyItem, Neighbours, RosterItem, TimedEntry, WorkItem } from './rosterItem';
import { createDutyItem, createStandbyItem } from './workItems';

/**
 * Only flight time reaches further back than this. The longest other periods are a month of work,
 * 30 days of single days off and a trip of 21 days.
 */
const SEQUENCE_LOOKBACK_MIN = 45 * MINUTES_PER_DAY;

export interface RosterOptions {
  /** Entries that end before this instant are history: they count, and get no results. */
  fromUtc?: string;
}

export interface RosterSequence {
  items: RosterItem[];
  /** The entries that are too old for anything but their flight time to matter. */
  oldEntries: RosterEntry[];
}

/** Returns the entries in time order, each with what those around it imply. */
export function createSequence(
  entries: readonly RosterEntry[],
  settings: AppSettings,
  { fromUtc }: RosterOptions = {},
): RosterSequence {
  const firstMin = fromUtc ? toEpochMin(fromUtc) - SEQUENCE_LOOKBACK_MIN : -Infinity;
  const recentEntries: RosterEntry[] = [];
  const oldEntries: RosterEntry[] = [];
  for (const entry of entries) {
    // A long leave can start before the lookback and still last.
    const lastMin = entry.kind === 'duty' ? getEntryStartMin(entry) : toEpochMin(entry.endUtc);
    (lastMin >= firstMin ? recentEntries : oldEntries).push(entry);
  }
  const timedEntries = sortEntries(recentEntries).map((entry) => toTimedEntry(entry, settings));
  return { items: createItems(timedEntries, settings), oldEntries };
}

function toTimedEntry(entry: RosterEntry, settings: AppSettings): TimedEntry {
  const ruleSet = getEntryRuleSet(entry, settings);
  if (entry.kind !== 'duty') {
    return {
      entry,
      ruleSet,
      duty: null,
      fromMin: toEpochMin(entry.startUtc),
      toMin: toEpochMin(entry.endUtc),
    };
  }
  const duty = createEntryDuty(entry, settings);
  return { entry, ruleSet, duty, fromMin: duty.originalReportMin, toMin: duty.toMin };
}

function isWork({ entry }: TimedEntry): boolean {
  return entry.kind === 'duty' || entry.kind === 'standby';
}

function createItems(timedEntries: TimedEntry[], settings: AppSettings): RosterItem[] {
  const workEntries = timedEntries.filter(isWork);
  const items: RosterItem[] = [];
  let workCount = 0;
  let previous: WorkItem | null = null;
  let previousDuty: DutyItem | null = null;
  let dayOffBlock: Interval | null = null;
  let occupiedUntilMin = -Infinity;

  for (const [index, timed] of timedEntries.entries()) {
    if (isWork(timed)) workCount += 1;
    const neighbours: Neighbours = {
      previous,
      previousDuty,
      dayOffBlock,
      occupiedUntilMin,
      nextEntry: timedEntries[index + 1] ?? null,
      nextWorkEntry: workEntries[workCount] ?? null,
    };
    const { entry, ruleSet, duty, fromMin, toMin } = timed;
    if (isWork(timed)) {
      const item: WorkItem = duty
        ? createDutyItem(duty, ruleSet, neighbours, settings)
        : createStandbyItem(timed, neighbours, settings);
      items.push(item);
      previous = item;
      if (item.kind === 'duty') previousDuty = item;
      dayOffBlock = null;
      occupiedUntilMin = Math.max(occupiedUntilMin, Math.min(toMin, item.toMin));
    } else {
      // The items of a block share one interval, which grows to the block's end.
      dayOffBlock ??= { fromMin, toMin };
      dayOffBlock.toMin = Math.max(dayOffBlock.toMin, toMin);
      const isAirline = isAirlineOperation(ruleSet, settings);
      items.push({
        kind: 'free',
        entry,
        ruleSet,
        isAirline,
        fromMin,
        toMin,
        ...neighbours,
        dayOffBlock,
      });
      occupiedUntilMin = Math.max(occupiedUntilMin, toMin);
    }
  }
  return items;
}
