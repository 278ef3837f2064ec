import { MAX_SPAN_MIN, MINUTES_PER_HOUR } from '@/constants/time';
import { getCutoffMin, getEntryStartMin, isOpenDuty } from '@/domain/roster/entries';
import type { DutyResult, RosterResult, StandbyResult } from '@/domain/roster/results';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import { listRemainingLegs } from './dutyProgress';

/** How long Home waits for a missing actual time after the duty should have ended. */
export const RECORD_TIMEOUT_MIN = 3 * MINUTES_PER_HOUR;

/** A duty replaces the rest on the card this long before its report. */
const REPORT_LEAD_MIN = 3 * MINUTES_PER_HOUR;

/** The entry that Home's card is about. */
export type Focus =
  | { kind: 'duty' | 'upcoming' | 'unfinished'; entry: DutyEntry }
  | { kind: 'standby' | 'period'; entry: PeriodEntry }
  | {
      kind: 'rest';
      entry: RosterEntry;
      result: DutyResult | StandbyResult;
      nextEntry: RosterEntry | null;
    };

/** `entries` are sorted by start, and `roster` holds the results of the recent and later ones. */
export function selectFocus(
  entries: readonly RosterEntry[],
  roster: RosterResult,
  nowMin: EpochMin,
): Focus | null {
  const laterEntries = entries.filter((entry) => getEntryStartMin(entry) > nowMin);
  const startedEntries = entries.slice(0, entries.length - laterEntries.length);
  const lastEntry = startedEntries.filter(isWorkEntry).at(-1);
  const nextEntry = laterEntries.find(isWorkEntry) ?? null;

  const focus = lastEntry ? selectStartedFocus(lastEntry, nextEntry, roster, nowMin) : null;
  const isAtWork = focus?.kind === 'duty' || focus?.kind === 'standby';
  const isReportNear =
    nextEntry?.kind === 'duty' && getEntryStartMin(nextEntry) - nowMin <= REPORT_LEAD_MIN;
  if (focus && (isAtWork || !isReportNear)) return focus;

  const entry = nextEntry ?? laterEntries[0];
  if (!entry) return null;
  return entry.kind === 'duty' ? { kind: 'upcoming', entry } : { kind: 'period', entry };
}

function selectStartedFocus(
  entry: RosterEntry,
  nextEntry: RosterEntry | null,
  roster: RosterResult,
  nowMin: EpochMin,
): Focus | null {
  const result = [...roster.duties, ...roster.standbys].find(({ entryId }) => entryId === entry.id);
  if (!result) return null;

  if (entry.kind === 'duty' && 'latestCutoffUtc' in result) {
    const hasTimedOut = nowMin > getLatestPlausibleEndMin(result) + RECORD_TIMEOUT_MIN;
    if (!hasTimedOut && !isFinished(entry, nowMin)) return { kind: 'duty', entry };
    if (isOpenDuty(entry)) {
      return nowMin - getEntryStartMin(entry) <= MAX_SPAN_MIN
        ? { kind: 'unfinished', entry }
        : null;
    }
  } else if (entry.kind === 'standby' && 'isCalled' in result) {
    if (result.isCalled) return null;
    if (nowMin < toEpochMin(result.endUtc)) return { kind: 'standby', entry };
  }
  const isResting = nowMin < toEpochMin(result.earliestNextReportUtc);
  return isResting ? { kind: 'rest', entry, result, nextEntry } : null;
}

function isWorkEntry({ kind }: RosterEntry): boolean {
  return kind === 'duty' || kind === 'standby';
}

/** The time between the last on-block and the end of a flying duty needs no action. */
function isFinished(duty: DutyEntry, nowMin: EpochMin): boolean {
  if (isOpenDuty(duty) || listRemainingLegs(duty, nowMin).length > 0) return false;
  const lastActivity = duty.activities.at(-1);
  const groundEndUtc = lastActivity?.kind === 'leg' ? undefined : lastActivity?.endUtc;
  const summaryEndMin = duty.summary ? getCutoffMin(duty) : null;
  return nowMin >= Math.max(groundEndUtc ? toEpochMin(groundEndUtc) : 0, summaryEndMin ?? 0);
}

function getLatestPlausibleEndMin(result: DutyResult): EpochMin {
  const { endUtc, extension, operatorCutoffUtc } = result;
  const instants = [endUtc, extension?.latestCutoffUtc ?? endUtc, operatorCutoffUtc ?? endUtc];
  return Math.max(...instants.map(toEpochMin));
}
