import { MINUTES_PER_DAY } from '@/constants/time';
import type { IncrementalTask } from '@/domain/import/incrementalTask';
import { isLineSkipped } from '@/domain/import/lineProblem';
import type { ParsedImport } from '@/domain/import/parsedImport';
import { getOverlapMin, toUtcDay } from '@/domain/import/timeIndex';
import { getEntryStartMin } from '@/domain/roster/entries';
import { type DayRange, listDays, resolveDays } from '@/domain/time/calendarRange';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { toLocalTime } from '@/domain/time/zone';
import type { DutyEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { type EntryChange, getEntryInterval, type PlanContext } from './entryChange';
import { matchLegs } from './matchLegs';
import { planEntries, type RemovalScope } from './planEntries';
import { planLogbookDuties } from './planLogbookDuties';

const MAX_REMOVAL_DISTANCE_DAYS = 7;
const NO_REMOVAL: RemovalScope = { period: null, isProtected: () => true };

export interface PlanOptions {
  settings: AppSettings;
  nowMin: EpochMin;
  /** Keeps the stored entries that a roster lacks. */
  keepsMissing: boolean;
  createId(): string;
}

/** Returns the days at base that the file covers, or null when it has no entry. */
export function getImportDays(
  { header, entries }: ParsedImport,
  baseTimeZone: string,
): DayRange | null {
  const [first] = entries;
  const last = entries.at(-1);
  if (!first || !last) return null;
  const getDay = (entry: RosterEntry): number =>
    toLocalTime(getEntryStartMin(entry), baseTimeZone).epochDay;
  return header ?? { fromDay: getDay(first), toDay: getDay(last) };
}

export function getImportPeriod(parsed: ParsedImport, baseTimeZone: string): Interval | null {
  const days = getImportDays(parsed, baseTimeZone);
  return days && resolveDays(days, baseTimeZone);
}

/** The times of a logbook or flown roster are actual ones once they have passed. */
function markArrivedLegs(entry: RosterEntry, nowMin: EpochMin): RosterEntry {
  if (entry.kind !== 'duty') return entry;
  const activities = entry.activities.map((activity) =>
    activity.kind === 'leg' && toEpochMin(activity.endUtc) <= nowMin
      ? { ...activity, progress: 'arrived' as const }
      : activity,
  );
  return { ...entry, activities };
}

function createRemovalScope(
  { header, entries, problems }: ParsedImport,
  period: Interval | null,
  keepsMissing: boolean,
): RemovalScope {
  const problemDays = new Set(problems.filter(isLineSkipped).map(({ epochDay }) => epochDay));
  const entryDays = new Set(entries.map((entry) => toUtcDay(getEntryStartMin(entry))));
  function isProtected(startMin: EpochMin): boolean {
    const listNearDays = (dayCount: number): number[] =>
      listDays({ fromDay: toUtcDay(startMin) - dayCount, toDay: toUtcDay(startMin) + dayCount });
    // A line that was not understood may stand for a stored entry of its day, in any zone.
    const isNearProblem = listNearDays(1).some((day) => problemDays.has(day));
    // One mistyped year would stretch the period of a file that states none.
    const isInGap =
      !header && !listNearDays(MAX_REMOVAL_DISTANCE_DAYS).some((day) => entryDays.has(day));
    return keepsMissing || isNearProblem || isInGap;
  }
  return { period, isProtected };
}

function* planRoster(
  parsed: ParsedImport,
  storedEntries: readonly RosterEntry[],
  context: PlanContext,
  { settings, keepsMissing }: PlanOptions,
): IncrementalTask<EntryChange[]> {
  const period = getImportPeriod(parsed, settings.baseTimeZone);
  // A file lists only its own days of a longer leave, which must not be cut down to them.
  const longPeriods = storedEntries.filter((entry) => {
    if (entry.kind === 'duty' || !period) return false;
    const { fromMin, toMin } = getEntryInterval(entry, settings);
    const insideMin = getOverlapMin({ fromMin, toMin }, period);
    return insideMin > 0 && toMin - fromMin - insideMin > MINUTES_PER_DAY;
  });
  const isInLongPeriod = (entry: RosterEntry): boolean =>
    longPeriods.some(
      (stored) =>
        stored.kind === entry.kind &&
        getOverlapMin(getEntryInterval(stored, settings), getEntryInterval(entry, settings)) > 0,
    );
  const changes = yield* planEntries(
    parsed.entries.filter((entry) => !isInLongPeriod(entry)),
    storedEntries.filter((entry) => !longPeriods.includes(entry)),
    context,
    createRemovalScope(parsed, period, keepsMissing),
  );
  return [...changes, ...longPeriods.map((entry): EntryChange => ({ status: 'kept', entry }))];
}

function* planLogbook(
  entries: readonly RosterEntry[],
  storedEntries: readonly RosterEntry[],
  context: PlanContext,
): IncrementalTask<EntryChange[]> {
  const listDuties = (list: readonly RosterEntry[]): DutyEntry[] =>
    list.filter((entry) => entry.kind === 'duty');
  const listPeriods = (list: readonly RosterEntry[]): RosterEntry[] =>
    list.filter((entry) => entry.kind !== 'duty');
  return [
    ...(yield* planLogbookDuties(listDuties(entries), listDuties(storedEntries), context)),
    ...(yield* planEntries(listPeriods(entries), listPeriods(storedEntries), context, NO_REMOVAL)),
  ];
}

/** Returns what importing `parsed` would do to `storedEntries`, in time order. */
export function* planImport(
  parsed: ParsedImport,
  storedEntries: readonly RosterEntry[],
  options: PlanOptions,
): IncrementalTask<EntryChange[]> {
  const { source } = parsed;
  const hasActualTimes = source === 'logbook' || source === 'flownRoster';
  const entries: RosterEntry[] = [];
  for (const entry of parsed.entries) {
    const identified = source === 'export' ? entry : { ...entry, id: options.createId() };
    entries.push(hasActualTimes ? markArrivedLegs(identified, options.nowMin) : identified);
    yield;
  }
  const legMatches = yield* matchLegs(entries, storedEntries);
  const context = { source, settings: options.settings, legMatches };

  function planChanges(): IncrementalTask<EntryChange[]> {
    if (source === 'export') return planEntries(entries, storedEntries, context, NO_REMOVAL);
    if (source === 'logbook') return planLogbook(entries, storedEntries, context);
    return planRoster({ ...parsed, entries }, storedEntries, context, options);
  }

  return sortChanges(yield* planChanges());
}

export function sortChanges<Change extends EntryChange>(changes: readonly Change[]): Change[] {
  return changes
    .map((change) => ({ change, startMin: getEntryStartMin(change.entry) }))
    .sort((a, b) => a.startMin - b.startMin)
    .map(({ change }) => change);
}
