import type { CitationId } from '@/constants/citations';
import type { Duty, DutyContext } from '@/domain/duty/duty';
import type { FreePeriod } from '@/domain/duty/freePeriod';
import type { CheckRule } from '@/domain/roster/checks/check';
import type { WorkItem } from '@/domain/roster/rosterItem';
import type { DailyWindow } from '@/domain/time/dailyWindow';
import type { EpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { Acclimatisation, CrewType } from '@/models/dutyInput';
import type { RestPart } from '@/models/dutyOutput';
import type { AircraftCategory, AppSettings, NumberRange, Regulation } from '@/models/settings';
import type { CumulativeLimit } from './cumulativeLimits';
import type { TableLimit } from './tableLimit';

/** The inputs that only some rule sets use. Screens ask `hasInput` before they show one. */
export type RuleInput =
  | 'legCount'
  | 'crewRole'
  | 'restClass'
  | 'pilotCount'
  | 'aircraftCategory'
  | 'acclimatisation'
  | 'zonesCrossed'
  | 'endsTripAtBase'
  | 'usesLocalWocl'
  | 'isLongDuty'
  | 'isTrainingFlight'
  | 'delay'
  | 'standby'
  | 'interruption'
  | 'agreement'
  | 'ruleProfile';

export interface NightRule {
  /** Returns the sorted, disjoint night intervals of the duty, its interruption included. */
  findIntervals(duty: Duty, settings: AppSettings): Interval[];
  convertMinutes(nightRawMin: number): number;
  /** Whether minutes of unknown kind count as night in either of two windows. */
  hasStrictReading: boolean;
}

export interface TableQuery {
  duty: Duty;
  context: DutyContext;
  /** The instant that selects the row. */
  startMin: EpochMin;
  aircraftCategory: AircraftCategory;
  acclimatisation: Acclimatisation;
  isLong: boolean;
}

export interface InterruptionRule {
  lengthRangeMin: NumberRange;
  /** The fraction of the interruption that counts as duty. */
  creditRatio: number;
  /** Whether one that is too short for a private room must lie outside the madrugada. */
  excludesShortAtNight: boolean;
  /** Whether it needs a known acclimatisation, whose zone is then its clock. */
  usesAcclimatisation: boolean;
  /** The longest duty that the addition can give, and the longest time after the interruption. */
  caps: { maxDutyMin: number; maxRemainingMin: number } | null;
  needsAwayFromBase: boolean;
  isLimitedToOneIn168Hours: boolean;
  citationId: CitationId;
}

export interface DelayRule {
  /** The duty starts this long after the original report at the latest. */
  maxPostponementMin: number;
  /** A delay of this length makes a fresh duty. */
  freshDutyMin: number;
  /** A longer delay counts as one of the month's standbys. */
  countsAsStandbyAboveMin: number;
  citationId: CitationId;
}

export interface StandbyRule {
  restAfterUncalledMin: number;
  /** Returns the duty limit after `standbyMin` of called standby and delay. */
  limitDuty?(maxDutyMin: number, standbyMin: number, duty: Duty): number;
  citationId: CitationId;
}

export interface ExtensionRule {
  dutyMin: number;
  flightMin: number;
  isBoundByCumulativeLimits: boolean;
  citationId: CitationId;
}

export interface EarlyMorningRule {
  window: DailyWindow;
  /** Whether successive duties continue a run across a free day. */
  runsAcrossFreeDay: boolean;
  /** The local nights that a free period needs to restart the count. */
  restartLocalNightCount: number;
  citationId: CitationId;
}

export interface RestQuery {
  duty: Duty;
  context: DutyContext;
  lengthMin: number;
  isLong: boolean;
  /** Whether the acclimatisation is known at both the start and the end. */
  isAcclimatised: boolean;
  /** The trip's greatest difference from the base if this duty ends the trip, otherwise 0. */
  endedTripZoneCount: number;
}

/** All that one regulation decides. Code outside this directory never compares `regulation`. */
export interface RuleSet {
  regulation: Regulation;
  /** Null where the `isAirline` setting decides. */
  isAirline: boolean | null;
  /** The crew types for which each input changes the result. */
  inputs: Partial<Record<RuleInput, readonly CrewType[]>>;
  crewTypes: readonly CrewType[];
  /** Lei 13.475, art. 17. False where a domestic double crew is only a warning. */
  enforcesInternationalDoubleCrew: boolean;

  /** Null where the limits are elapsed time. */
  night: NightRule | null;
  /** The zone of the madrugada, the WOCL and the early start. */
  bodyClock: 'base' | 'acclimatisation' | 'local' | 'localOnLongTrip';
  /** Returns null for a duty that the regulation does not cover. */
  readTable(query: TableQuery): TableLimit | null;
  /** The section that says which duties it covers. */
  scopeCitationId: CitationId;
  isLongDuty?(duty: Duty, context: DutyContext): boolean;
  /** Whether, for its limit, a duty ends with the last operated leg. */
  excludesTrailingPositioning?: boolean;
  /** Whether the WOCL selects the limit, and so appears on the timeline. */
  isLimitedByWocl?: boolean;
  delay: DelayRule | null;
  getInterruptionRule(isAirline: boolean): InterruptionRule | null;
  standby: StandbyRule;
  /** Whether a single crew needs a collective agreement to pass 12 h. */
  needsAgreementAbove12Hours: boolean;
  getExtension(crewType: CrewType): ExtensionRule;

  /** Returns the rest for the duty's length, then any supplement for zones. */
  listRestParts(query: RestQuery): RestPart[];
  restCitationId: CitationId;
  /** Where a rest must also last until a local night is complete. */
  localNightRest?: { isNeeded(query: RestQuery): boolean; citationId: CitationId };
  /** Returns what `duty` adds to the rest that precedes it. */
  getRestBefore?(duty: Duty): RestPart | null;
  /** Added before and after a duty at another airport of the base. */
  otherBaseAirportRest?: RestPart;
  allowsReducedRest?: boolean;

  /** Whether the free period after `previous` closes a series of duties. */
  endsSeries(freePeriod: FreePeriod, previous: WorkItem): boolean;
  series: { exemptsTimeAway: boolean; citationId: CitationId };
  earlyMornings: EarlyMorningRule;
  cumulativeLimits: readonly CumulativeLimit[];
  checks: readonly CheckRule[];
}

export const SINGLE_CREW: readonly CrewType[] = ['single'];
export const LARGER_CREWS: readonly CrewType[] = ['augmented', 'double'];
export const ALL_CREWS: readonly CrewType[] = [...SINGLE_CREW, ...LARGER_CREWS];

export function hasInput(ruleSet: RuleSet, input: RuleInput, crewType: CrewType): boolean {
  return ruleSet.inputs[input]?.includes(crewType) ?? false;
}

/** Whether choosing `crewType` makes the flight international. */
export function requiresInternational(ruleSet: RuleSet, crewType: CrewType): boolean {
  return crewType === 'double' && ruleSet.enforcesInternationalDoubleCrew;
}

export function isAirlineOperation(ruleSet: RuleSet, settings: AppSettings): boolean {
  return ruleSet.isAirline ?? settings.isAirline;
}
