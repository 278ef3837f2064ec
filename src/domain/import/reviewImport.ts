import { MINUTES_PER_DAY } from '@/constants/time';
import { checkRoster } from '@/domain/roster/checkRoster';
import { getEntryStartMin, getEntryStartUtc, listLegs, sortEntries } from '@/domain/roster/entries';
import { createLedger } from '@/domain/roster/ledger';
import type { DutyResult, Finding, RosterResult } from '@/domain/roster/results';
import { getSpanMin } from '@/domain/time/instant';
import { type Interval, toPeriod } from '@/domain/time/interval';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import type { Period } from '@/models/time';
import type { IncrementalTask } from './incrementalTask';
import type { ParsedImport } from './parsedImport';
import { type EntryChange, getEntryInterval } from './plan/entryChange';
import { getImportPeriod, planImport, type PlanOptions, sortChanges } from './plan/planImport';
import { createTimeIndex, getOverlapMin } from './timeIndex';

/** The longest limit is over 365 days, counted at the base. */
const HISTORY_MIN = 367 * MINUTES_PER_DAY;
/** How long after the file's last day a stored entry can still be affected by it. */
const FOLLOW_UP_MIN = 7 * MINUTES_PER_DAY;
/** The entries checked in one unit of work, and those after them that their rules read. */
const BATCH_SIZE = 100;
const LOOKAHEAD_COUNT = 5;

export interface ReviewRow extends EntryChange {
  duty?: DutyResult;
  findings: Finding[];
}

export interface ImportTotals {
  legCount: number;
  flightMin: number;
  /** Only for a report that states its period. */
  workMin?: number;
}

export interface ImportReview {
  /** In time order. */
  rows: ReviewRow[];
  totals: ImportTotals;
  missingSettings: RosterResult['missingSettings'];
}

export interface StoredRoster {
  entries: readonly RosterEntry[];
  /** The entries that consist only of work saved in History. */
  historyEntryIds: ReadonlySet<string>;
}

function getFileInterval(parsed: ParsedImport, baseTimeZone: string): Interval {
  const ranges = [parsed, { ...parsed, header: undefined }].flatMap(
    (file) => getImportPeriod(file, baseTimeZone) ?? [],
  );
  const [first = { fromMin: 0, toMin: 0 }, second = first] = ranges;
  return {
    fromMin: Math.min(first.fromMin, second.fromMin),
    toMin: Math.max(first.toMin, second.toMin),
  };
}

/** Returns the part of the stored roster that `reviewImport` needs. */
export function getReviewPeriod(parsed: ParsedImport, baseTimeZone: string): Period {
  const { fromMin, toMin } = getFileInterval(parsed, baseTimeZone);
  return toPeriod({ fromMin: fromMin - HISTORY_MIN, toMin: toMin + FOLLOW_UP_MIN });
}

/** Totals the file alone, over the period that it states, as its own totals do. */
function* sumFile(
  { entries, header }: ParsedImport,
  settings: AppSettings,
): IncrementalTask<ImportTotals> {
  const totals = { legCount: 0, flightMin: 0 };
  for (const entry of entries) {
    for (const leg of entry.kind === 'duty' ? listLegs(entry) : []) {
      totals.legCount++;
      if (!leg.isPositioning) totals.flightMin += getSpanMin(leg);
    }
    yield;
  }
  if (!header) return totals;
  const ledger = createLedger(entries, settings);
  return {
    ...totals,
    flightMin: ledger.countMinutes('flight', header),
    workMin: ledger.countMinutes('work', header),
  };
}

/** Returns the roster as it would be after `changes`. */
function* applyChanges(
  changes: readonly EntryChange[],
  { entries, historyEntryIds }: StoredRoster,
  settings: AppSettings,
): IncrementalTask<RosterEntry[]> {
  const changedIds = new Set(changes.map(({ entry }) => entry.id));
  const remaining = changes.filter(({ status }) => status !== 'removed').map(({ entry }) => entry);
  const duties = createTimeIndex<Interval>();
  for (const entry of historyEntryIds.size > 0 ? remaining : []) {
    const interval = getEntryInterval(entry, settings);
    if (entry.kind === 'duty') duties.add(interval, interval);
    yield;
  }
  // Work saved in History joins the duty that contains it.
  function isAbsorbed(entry: RosterEntry): boolean {
    const interval = getEntryInterval(entry, settings);
    return duties.findNear(interval).some((duty) => getOverlapMin(duty, interval) > 0);
  }
  const untouched = entries.filter(
    (entry) => !changedIds.has(entry.id) && !(historyEntryIds.has(entry.id) && isAbsorbed(entry)),
  );
  return sortEntries([...untouched, ...remaining]);
}

type EntryResults = Map<RosterEntry, Pick<ReviewRow, 'duty' | 'findings'>>;

/** Checks the sorted `entries` that start from `fromMin`, each with the year before it. */
function* checkEntries(
  entries: readonly RosterEntry[],
  fromMin: number,
  settings: AppSettings,
): IncrementalTask<EntryResults> {
  const startMins = entries.map(getEntryStartMin);
  const findIndex = (epochMin: number): number =>
    startMins.findLastIndex((startMin) => startMin < epochMin) + 1;
  const results: EntryResults = new Map();
  for (let index = findIndex(fromMin); index < entries.length; index += BATCH_SIZE) {
    const batch = entries.slice(index, index + BATCH_SIZE);
    const context = entries.slice(
      findIndex((startMins[index] ?? 0) - HISTORY_MIN),
      index + BATCH_SIZE + LOOKAHEAD_COUNT,
    );
    const { duties, findings } = checkRoster(context, settings, {
      fromUtc: batch.map(getEntryStartUtc)[0],
    });
    for (const entry of batch) {
      const isOfEntry = ({ entryId }: { entryId: string }): boolean => entryId === entry.id;
      results.set(entry, { duty: duties.find(isOfEntry), findings: findings.filter(isOfEntry) });
    }
    yield index / entries.length;
  }
  return results;
}

/** Returns what importing `parsed` would change, and the findings of the roster that results. */
export function* reviewImport(
  parsed: ParsedImport,
  stored: StoredRoster,
  options: PlanOptions,
): IncrementalTask<ImportReview> {
  const { settings } = options;
  // Only an export can hold the very entry that History shows.
  const exportedIds = new Set(parsed.source === 'export' ? parsed.entries.map(({ id }) => id) : []);
  const matchable = stored.entries.filter(
    ({ id }) => !stored.historyEntryIds.has(id) || exportedIds.has(id),
  );
  const changes = yield* planImport(parsed, matchable, options);
  const entries = yield* applyChanges(changes, stored, settings);
  const { fromMin } = getFileInterval(parsed, settings.baseTimeZone);
  const firstChangeMin = changes[0] ? getEntryStartMin(changes[0].entry) : fromMin;
  const results = yield* checkEntries(entries, firstChangeMin, settings);

  // A rest that the file cuts short is a finding on the stored entry after it.
  const changedEntries = new Set(changes.map(({ entry }) => entry));
  const affected = [...results]
    .filter(([entry, { findings }]) => findings.length > 0 && !changedEntries.has(entry))
    .map(([entry]): EntryChange => ({ status: 'kept', entry }));
  const rows = sortChanges([...changes, ...affected]).map((change) => ({
    ...change,
    findings: [],
    ...results.get(change.entry),
  }));
  const { missingSettings } = checkRoster([], settings);
  return { rows, totals: yield* sumFile(parsed, settings), missingSettings };
}
