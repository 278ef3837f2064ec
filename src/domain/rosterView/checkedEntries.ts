import { getEntryStartMin } from '@/domain/roster/entries';
import type {
  DutyResult,
  Finding,
  RosterCheck,
  RosterResult,
  Severity,
  StandbyResult,
} from '@/domain/roster/results';
import { toEpochMin } from '@/domain/time/instant';
import type { RosterEntry } from '@/models/roster';

/** An entry with its part of a `RosterResult`. */
export interface CheckedEntry {
  entry: RosterEntry;
  duty?: DutyResult;
  standby?: StandbyResult;
  checks: RosterCheck[];
  /** Violations first. */
  findings: Finding[];
}

export type EntryResults = Pick<RosterResult, 'duties' | 'standbys' | 'checks' | 'findings'>;

const SEVERITY_ORDER = ['violation', 'warning', null];

/** Returns `checks` with violations first, then warnings, then those that passed. */
export function sortChecks<Check extends RosterCheck>(checks: readonly Check[]): Check[] {
  return SEVERITY_ORDER.flatMap((severity) =>
    checks.filter((check) => check.severity === severity),
  );
}

export function getWorstSeverity(findings: readonly Finding[]): Severity | null {
  return sortChecks(findings)[0]?.severity ?? null;
}

export function selectCheckedEntry(entry: RosterEntry, result: EntryResults): CheckedEntry {
  const isOfEntry = ({ entryId }: { entryId: string }): boolean => entryId === entry.id;
  return {
    entry,
    duty: result.duties.find(isOfEntry),
    standby: result.standbys.find(isOfEntry),
    checks: result.checks.filter(isOfEntry),
    findings: sortChecks(result.findings.filter(isOfEntry)),
  };
}

/** The free period between two work entries. */
export interface Rest {
  durationMin: number;
  minimumMin: number;
  severity: Severity | null;
}

/** Whether `check` measures the rest before its entry. */
export function isRestCheck({ ruleCode }: RosterCheck): boolean {
  return ['minimumRest', 'reducedRest', 'dayOffBeforeRestEnds'].includes(ruleCode);
}

/** Returns null unless both are work entries, and the second does not answer a standby's call. */
export function measureRest(previous: CheckedEntry, next: CheckedEntry): Rest | null {
  const work = previous.duty ?? previous.standby;
  if (!work || previous.standby?.isCalled || !(next.duty ?? next.standby)) return null;
  const endMin = toEpochMin(work.endUtc);
  const durationMin = getEntryStartMin(next.entry) - endMin;
  if (durationMin < 0) return null;
  return {
    durationMin,
    minimumMin: toEpochMin(work.earliestNextReportUtc) - endMin,
    severity: getWorstSeverity(next.findings.filter(isRestCheck)),
  };
}

/** Returns the checks that compare the start of the next entry with the rest due after `entry`. */
export function selectNextRestChecks(
  entry: RosterEntry,
  entries: readonly RosterEntry[],
  { checks }: RosterResult,
): RosterCheck[] {
  if (entry.kind !== 'duty' && entry.kind !== 'standby') return [];
  const nextId = entries[entries.indexOf(entry) + 1]?.id;
  return checks.filter((check) => check.entryId === nextId && isRestCheck(check));
}
