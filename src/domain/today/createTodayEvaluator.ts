import { MINUTES_PER_DAY } from '@/constants/time';
import { checkRoster } from '@/domain/roster/checkRoster';
import { createDutyChecker, type DutyChecker } from '@/domain/roster/createDutyChecker';
import { listLegs, sortEntries } from '@/domain/roster/entries';
import type { RosterResult } from '@/domain/roster/results';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import type { DayState, RestState, StandbyState, Today } from './dayState';
import { callFromStandby } from './dutyChanges';
import type { IndexedLeg } from './dutyProgress';
import { forecastCall, getDutyState, getUpcomingState } from './dutyStates';
import { listFindings } from './listFindings';
import { type Focus, RECORD_TIMEOUT_MIN, selectFocus } from './selectFocus';

/** Longer than any duty with the rest after it. */
const LOOKBACK_MIN = 7 * MINUTES_PER_DAY;

const CALLED_DUTY_ID = 'calledDuty';

/** Returns null when the roster has nothing current or to come. */
export type TodayEvaluator = (nowMin: EpochMin) => Today | null;

/**
 * Checks the roster once, and returns a function that derives Home's card from it at any minute
 * from `firstMin` on. `unsortedEntries` must hold the year before, for the cumulative limits.
 */
export function createTodayEvaluator(
  unsortedEntries: readonly RosterEntry[],
  settings: AppSettings,
  firstMin: EpochMin,
): TodayEvaluator {
  const entries = sortEntries(unsortedEntries);
  const checkOptions = { fromUtc: toUtcIso(firstMin - LOOKBACK_MIN) };
  const roster = checkRoster(entries, settings, checkOptions);
  const dutyCheckers = new Map<string, DutyChecker>();

  function getDutyChecker({ id }: DutyEntry): DutyChecker {
    const checkDuty = dutyCheckers.get(id) ?? createDutyChecker(entries, id, settings);
    dutyCheckers.set(id, checkDuty);
    return checkDuty;
  }

  function getStandbyState(entry: PeriodEntry, nowMin: EpochMin): StandbyState {
    const { standby, duty } = callFromStandby(entry, nowMin, CALLED_DUTY_ID, settings);
    const calledEntries = [...replaceEntry(entries, standby), duty];
    const call = forecastCall(duty, nowMin, createDutyChecker(calledEntries, duty.id, settings));
    return { phase: 'standby', entry, call };
  }

  function getState(focus: Focus, nowMin: EpochMin): DayState {
    const { entry } = focus;
    const hasRegulation =
      settings.applicableRegulation ??
      (entry.kind === 'duty' && (entry.regulation ?? entry.ruleProfile));
    if (!hasRegulation) return { phase: 'needsProfile', entry };
    switch (focus.kind) {
      case 'duty':
        return getDutyState(focus.entry, nowMin, getDutyChecker(focus.entry));
      case 'upcoming':
        return getUpcomingState(focus.entry, nowMin, getDutyChecker(focus.entry));
      case 'standby':
        return getStandbyState(focus.entry, nowMin);
      case 'rest':
        return getRestState(focus, nowMin);
      default:
        return { phase: focus.kind, entry };
    }
  }

  /** A delay that nobody has recorded yet already breaks a later entry. */
  function checkForecast(state: DayState): RosterResult {
    if (!('checkedEntry' in state) || state.checkedEntry === state.entry) return roster;
    return checkRoster(replaceEntry(entries, state.checkedEntry), settings, checkOptions);
  }

  return (nowMin) => {
    const focus = selectFocus(entries, roster, nowMin);
    if (!focus) return null;
    const state = getState(focus, nowMin);
    return { state, findings: listFindings(state, entries, checkForecast(state)) };
  };
}

function replaceEntry(entries: readonly RosterEntry[], changedEntry: RosterEntry): RosterEntry[] {
  return entries.map((entry) => (entry.id === changedEntry.id ? changedEntry : entry));
}

function getRestState(focus: Extract<Focus, { kind: 'rest' }>, nowMin: EpochMin): RestState {
  const { entry, result, nextEntry } = focus;
  return {
    phase: 'rest',
    entry,
    result: 'restMin' in result ? result : null,
    startUtc: result.endUtc,
    earliestReportUtc: result.earliestNextReportUtc,
    unconfirmedLeg: entry.kind === 'duty' ? findUnconfirmedLeg(entry) : null,
    isRecent: nowMin <= toEpochMin(result.endUtc) + RECORD_TIMEOUT_MIN,
    nextEntry,
  };
}

/** A summary states its cut-off, so its legs need no actual time. */
function findUnconfirmedLeg(duty: DutyEntry): IndexedLeg | null {
  const leg = listLegs(duty).at(-1);
  if (!leg || leg.progress === 'arrived' || duty.summary) return null;
  return { leg, legIndex: duty.activities.indexOf(leg) };
}
