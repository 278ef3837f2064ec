import type { IncrementalTask } from '@/domain/import/incrementalTask';
import {
  type Candidate,
  createTimeIndex,
  getOverlapMin,
  selectMatches,
} from '@/domain/import/timeIndex';
import { listLegs } from '@/domain/roster/entries';
import type { Interval } from '@/domain/time/interval';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import {
  compareEntries,
  type EntryChange,
  getEntryInterval,
  type PlanContext,
} from './entryChange';
import { mergeDuty, replaceActivities } from './mergeDuty';
import { hasMemberData, mergeLeg } from './mergeLeg';

/** A shared leg outweighs any overlap, and the same id any number of shared legs. */
const SHARED_LEG_SCORE = 1e6;
const SAME_ID_SCORE = 1e9;

/** What a roster says about the stored entries that it lacks. */
export interface RemovalScope {
  /** Null for a file that stands for no period. */
  period: Interval | null;
  /** Whether the entry that starts at `startMin` stays, although the file lacks it. */
  isProtected(startMin: number): boolean;
}

function* matchEntries(
  importedEntries: readonly RosterEntry[],
  storedEntries: readonly RosterEntry[],
  { source, settings, legMatches }: PlanContext,
): IncrementalTask<Map<RosterEntry, RosterEntry>> {
  const index = createTimeIndex<RosterEntry>();
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  for (const entry of storedEntries) {
    index.add(entry, getEntryInterval(entry, settings));
    yield;
  }
  const candidates: Candidate<RosterEntry, RosterEntry>[] = [];
  for (const imported of importedEntries) {
    const sameId = source === 'export' && storedById.get(imported.id);
    if (sameId) candidates.push({ imported, stored: sameId, score: SAME_ID_SCORE });
    const interval = getEntryInterval(imported, settings);
    const legs = imported.kind === 'duty' ? listLegs(imported) : [];
    for (const stored of index.findNear(interval).filter(({ kind }) => kind === imported.kind)) {
      const sharedLegCount = legs.filter((leg) => legMatches.get(leg)?.duty === stored).length;
      const overlapMin = getOverlapMin(interval, getEntryInterval(stored, settings));
      const score = sharedLegCount * SHARED_LEG_SCORE + overlapMin;
      if (score > 0) candidates.push({ imported, stored, score });
    }
    yield;
  }
  return selectMatches(candidates);
}

/** Matches whole entries: each imported one revises the stored one that it stands for. */
export function* planEntries(
  importedEntries: readonly RosterEntry[],
  storedEntries: readonly RosterEntry[],
  context: PlanContext,
  { period, isProtected }: RemovalScope,
): IncrementalTask<EntryChange[]> {
  const { source, settings, legMatches } = context;
  const matches = yield* matchEntries(importedEntries, storedEntries, context);
  const matchedLegs = new Set([...legMatches.values()].map(({ leg }) => leg));
  const listExtraLegs = (duty: DutyEntry): Leg[] =>
    listLegs(duty).filter((leg) => hasMemberData(leg) && !matchedLegs.has(leg));

  function mergeLegs(duty: DutyEntry): DutyEntry {
    const activities = duty.activities.map((activity) => {
      const match = activity.kind === 'leg' && legMatches.get(activity);
      return match ? mergeLeg(match.leg, activity, source) : activity;
    });
    return { ...duty, activities };
  }

  function planImported(imported: RosterEntry): EntryChange {
    const stored = matches.get(imported);
    const entry = imported.kind === 'duty' ? mergeLegs(imported) : imported;
    if (!stored) return { status: 'new', entry };
    if (entry.kind !== 'duty' || stored.kind !== 'duty') {
      return compareEntries(stored, { ...entry, id: stored.id });
    }
    return compareEntries(stored, mergeDuty(stored, entry, listExtraLegs(stored), source));
  }

  function planUnmatched(entry: RosterEntry): EntryChange[] {
    const isRecorded =
      entry.kind === 'duty' && (entry.summary !== undefined || listExtraLegs(entry).length > 0);
    if (entry.kind === 'duty' && listLegs(entry).some((leg) => matchedLegs.has(leg))) {
      // Its legs have moved to another duty, and must not count twice.
      if (!isRecorded) return [{ status: 'removed', entry }];
      return [compareEntries(entry, replaceActivities(entry, listExtraLegs(entry)))];
    }
    const { fromMin } = getEntryInterval(entry, settings);
    if (!period || fromMin < period.fromMin || fromMin >= period.toMin) return [];
    return [{ status: isRecorded || isProtected(fromMin) ? 'kept' : 'removed', entry }];
  }

  const changes: EntryChange[] = [];
  for (const imported of importedEntries) {
    changes.push(planImported(imported));
    yield;
  }
  const matchedEntries = new Set(matches.values());
  for (const stored of storedEntries) {
    if (!matchedEntries.has(stored)) changes.push(...planUnmatched(stored));
    yield;
  }
  return changes;
}
