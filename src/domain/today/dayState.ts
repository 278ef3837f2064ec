import type { DutyResult, Finding } from '@/domain/roster/results';
import type { DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import type { IndexedLeg } from './dutyProgress';
import type { LatestCutoff } from './findLatestCutoff';
import type { DeparturePlan } from './planDeparture';

export interface DutyForecast {
  /** As stored. */
  entry: DutyEntry;
  /** With every overdue time moved to now. */
  forecast: DutyEntry;
  /** `forecast`, with an open duty ended by its last leg, or now once its cut-off has passed. */
  checkedEntry: DutyEntry;
  /** Of `checkedEntry`. */
  result: DutyResult;
  isInterruptionRunning: boolean;
  hasInterruptionEnded: boolean;
}

/** The duty that a call at this minute would start. */
export interface CallForecast extends LatestCutoff {
  reportUtc: string;
  result: DutyResult;
}

export interface UpcomingState extends DutyForecast, LatestCutoff {
  phase: 'upcoming';
}

/** A duty with a leg that has not arrived. */
export interface LegState extends DutyForecast {
  phase: 'leg';
  /** The leg in flight, or else the next one, with its stored times. */
  currentLeg: IndexedLeg;
  /** Whether the current leg's expected off-block, or on-block in flight, has passed. */
  isOverdue: boolean;
  /** Null in flight on the last leg. */
  departure: DeparturePlan | null;
  assumedLeg: IndexedLeg | null;
}

/** A flying duty whose remaining legs are not entered. */
export interface OpenState extends DutyForecast, LatestCutoff {
  phase: 'open';
}

export interface GroundState extends DutyForecast {
  phase: 'ground';
}

export interface ReserveState extends DutyForecast {
  phase: 'reserve';
  call: CallForecast;
}

export interface StandbyState {
  phase: 'standby';
  entry: PeriodEntry;
  call: CallForecast;
}

export interface RestState {
  phase: 'rest';
  /** The duty or standby that the rest follows. */
  entry: RosterEntry;
  /** Null after a standby. */
  result: DutyResult | null;
  startUtc: string;
  earliestReportUtc: string;
  /** The last leg, when the rest is counted from an on-block that was never recorded. */
  unconfirmedLeg: IndexedLeg | null;
  /** Whether the duty ended so recently that it may in fact be going on. */
  isRecent: boolean;
  nextEntry: RosterEntry | null;
}

/** A state with no figure. */
export interface EntryState {
  /** `unfinished` is a tracked duty that was never ended. `period` is the next entry of another kind. */
  phase: 'unfinished' | 'period' | 'needsProfile';
  entry: RosterEntry;
}

export type DutyState = LegState | OpenState | GroundState | ReserveState;
export type DayState = DutyState | UpcomingState | StandbyState | RestState | EntryState;

export interface EntryFinding {
  entry: RosterEntry;
  finding: Finding;
  /** Whether `entry` is over, so that the finding's fix no longer applies. */
  hasEnded: boolean;
}

/** What Home shows. It holds no current time, so it stays equal while nothing else changes. */
export interface Today {
  state: DayState;
  /** The findings that the card does not show, of its own entry and then of later ones. */
  findings: EntryFinding[];
}
