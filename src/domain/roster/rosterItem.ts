import type { Duty, DutyContext } from '@/domain/duty/duty';
import type { DutyEvaluation } from '@/domain/duty/evaluateDuty';
import type { FreePeriod } from '@/domain/duty/freePeriod';
import type { RuleSet } from '@/domain/rules/ruleSet';
import type { EpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { RestPart } from '@/models/dutyOutput';
import type { DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import type { AcclimatisationState } from './acclimatisation';
import type { EarlyMorning } from './earlyMornings';
import type { Trip } from './trip';

/** An entry in minutes, as entered. A duty starts at its original report if a delay is standby. */
export type TimedEntry = Interval & { ruleSet: RuleSet } & (
    { entry: DutyEntry; duty: Duty } | { entry: PeriodEntry; duty: null }
  );

/** What lies around an entry. */
export interface Neighbours {
  previous: WorkItem | null;
  previousDuty: DutyItem | null;
  /** The days off and leave since `previous`. */
  dayOffBlock: Interval | null;
  /** The latest end of any earlier entry. */
  occupiedUntilMin: EpochMin;
  nextEntry: TimedEntry | null;
  nextWorkEntry: TimedEntry | null;
}

/** The work entries since the last weekly day off. */
export interface Series {
  startMin: EpochMin;
  hasInternationalLeg: boolean;
  hasFreePeriodAway: boolean;
  woclDutyCount: number;
}

interface ItemBase extends Interval, Neighbours {
  entry: RosterEntry;
  ruleSet: RuleSet;
  isAirline: boolean;
}

interface WorkItemBase extends ItemBase {
  freePeriodBefore: FreePeriod;
  freePeriodAfter: FreePeriod;
  /** The end of the rest that is due after it. */
  restEndMin: EpochMin;
  series: Series;
  /** When the count of madrugadas last restarted. */
  countStartMin: EpochMin;
}

export interface DutyItem extends WorkItemBase, DutyEvaluation {
  kind: 'duty';
  entry: DutyEntry;
  context: DutyContext;
  /** Earlier than `toMin` while the end is assumed. */
  enteredEndMin: EpochMin;
  startsAtBase: boolean;
  endsAtBase: boolean;
  trip: Trip;
  acclimatisationAtStart: AcclimatisationState;
  acclimatisationAtEnd: AcclimatisationState;
  /** Successive duties that started in the unknown state, this one included. */
  unknownStateCount: number;
  earlyMorning: EarlyMorning | null;
  /** The latest one up to and including this duty. */
  lastEarlyMorning: EarlyMorning | null;
  /** Successive duties with an early start, this one included. */
  earlyStartCount: number;
  restParts: RestPart[];
}

export interface StandbyItem extends WorkItemBase {
  kind: 'standby';
  isCalled: boolean;
}

/** A day off or leave. Its `dayOffBlock` is the whole block that holds it. */
export interface FreeItem extends ItemBase {
  kind: 'free';
  dayOffBlock: Interval;
}

export type WorkItem = DutyItem | StandbyItem;

/** An entry with all that the entries around it imply. The checks read nothing else. */
export type RosterItem = WorkItem | FreeItem;

/** Returns `item` and the work items before it that start after `afterMin`, latest first. */
export function listWorkSince(item: WorkItem | null, afterMin: EpochMin): WorkItem[] {
  const items: WorkItem[] = [];
  for (
    let current = item;
    current && getReportMin(current) > afterMin;
    current = current.previous
  ) {
    items.push(current);
  }
  return items;
}

export function getReportMin(item: RosterItem): EpochMin {
  return item.kind === 'duty' ? item.duty.reportMin : item.fromMin;
}

export function isEndAssumed(item: RosterItem | null): boolean {
  return item?.kind === 'duty' && item.isEndAssumed;
}
