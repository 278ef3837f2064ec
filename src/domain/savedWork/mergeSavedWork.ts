import { MINUTES_PER_HOUR } from '@/constants/time';
import { listLegs, sortEntries } from '@/domain/roster/entries';
import { type Interval, toSpanInterval } from '@/domain/time/interval';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import type { RecordSource, StoredEntry } from '@/models/storedRoster';
import { addSavedLegs } from './addSavedLegs';
import { applySavedDuty } from './applySavedDuty';
import { countSharedMinutes, getEntryInterval, isSameWork } from './workIntervals';

/** No rule set has a rest this short, so a flight within it continues the duty before. */
const MAX_GROUND_TIME_MIN = 8 * MINUTES_PER_HOUR;

type StoredDuty = DutyEntry & { source?: RecordSource };

export interface MergedRoster {
  /** In time order. An entry that no saved work joined is the stored object itself. */
  entries: RosterEntry[];
  /** For each entry that holds saved work, the stored entries that it stands for. */
  partsById: Map<string, StoredEntry[]>;
}

/** The stored entries that make one duty. */
interface DutyGroup {
  duty: DutyEntry;
  interval: Interval;
  parts: StoredDuty[];
  savedLegs: Leg[];
}

interface SavedFlight {
  entry: StoredDuty;
  leg: Leg;
  interval: Interval;
  /** Every record of this flight. */
  parts: StoredDuty[];
}

/**
 * Returns the roster in which each flight and duty saved in History counts once. The result
 * depends on the stored entries alone, not on the order in which they were written.
 */
export function mergeSavedWork(storedEntries: readonly StoredEntry[]): MergedRoster {
  const sorted = sortEntries(storedEntries);
  if (!sorted.some(({ source }) => source)) return { entries: sorted, partsById: new Map() };

  const duties: StoredDuty[] = sorted.filter((entry) => entry.kind === 'duty');
  const groups = addFlights(
    groupDuties(duties.filter(({ source }) => source?.kind !== 'flight')),
    groupFlights(duties.filter(({ source }) => source?.kind === 'flight')),
  );
  const mergedDuties = groups.map(({ duty, savedLegs }) =>
    savedLegs.length > 0 ? addSavedLegs(duty, savedLegs) : duty,
  );
  return {
    entries: sortEntries([...sorted.filter(({ kind }) => kind !== 'duty'), ...mergedDuties]),
    partsById: new Map(
      groups
        .filter(({ parts }) => parts.some(({ source }) => source))
        .map(({ duty, parts }) => [duty.id, parts]),
    ),
  };
}

/** Two duties that are not saved work never join: their overlap is a finding. */
function groupDuties(duties: readonly StoredDuty[]): DutyGroup[] {
  const groups: DutyGroup[] = [];
  for (const duty of duties) {
    const last = groups.at(-1);
    const canJoin = last && (duty.source || last.parts.every(({ source }) => source));
    if (canJoin && isSameWork(last.interval, getEntryInterval(duty))) {
      const parts = [...last.parts, duty];
      groups[groups.length - 1] = createGroup(combineDuties(parts), parts);
    } else {
      groups.push(createGroup(duty.source ? removeSource(duty) : duty, [duty]));
    }
  }
  return groups;
}

function createGroup(duty: DutyEntry, parts: StoredDuty[]): DutyGroup {
  return { duty, interval: getEntryInterval(duty), parts, savedLegs: [] };
}

/** A later record corrects an earlier one, and keeps its interruption unless it has its own. */
function combineDuties(parts: readonly StoredDuty[]): DutyEntry {
  const savedDuty = parts
    .filter(({ source }) => source)
    .sort(compareSaveTimes)
    .map(removeSource)
    .reduce(({ interruption }, later) => ({ ...(interruption && { interruption }), ...later }));
  const ownDuty = parts.find(({ source }) => !source);
  return ownDuty ? applySavedDuty(ownDuty, savedDuty) : savedDuty;
}

/** Of several records of one flight, the latest counts. */
function groupFlights(entries: readonly StoredDuty[]): SavedFlight[] {
  const flights: SavedFlight[] = [];
  for (const entry of entries) {
    for (const leg of listLegs(entry)) {
      const flight = { entry, leg, interval: toSpanInterval(leg), parts: [entry] };
      const last = flights.at(-1);
      if (last && isSameWork(last.interval, flight.interval)) {
        const latest = compareSaveTimes(last.entry, entry) > 0 ? last : flight;
        flights[flights.length - 1] = { ...latest, parts: [...last.parts, entry] };
      } else {
        flights.push(flight);
      }
    }
  }
  return flights;
}

/** Gives each flight to the duty that contains or precedes it, or else starts a duty with it. */
function addFlights(
  dutyGroups: readonly DutyGroup[],
  flights: readonly SavedFlight[],
): DutyGroup[] {
  const pendingGroups = [...dutyGroups].reverse();
  const groups: DutyGroup[] = [];
  for (const { entry, leg, interval, parts } of flights) {
    let next = pendingGroups.at(-1);
    while (next && next.interval.fromMin < interval.toMin) {
      groups.push(next);
      pendingGroups.pop();
      next = pendingGroups.at(-1);
    }

    let group = groups.at(-1);
    if (!group || !acceptsFlight(group, interval)) {
      group = createGroup({ ...removeSource(entry), activities: [] }, []);
      groups.push(group);
    }
    group.savedLegs.push(leg);
    group.parts.push(...parts);
    group.interval.toMin = Math.max(group.interval.toMin, interval.toMin);
  }
  return [...groups, ...pendingGroups];
}

function acceptsFlight({ duty, interval }: DutyGroup, flight: Interval): boolean {
  if (countSharedMinutes(interval, flight) > 0) return true;
  // A summary states where the duty ends.
  return !duty.summary && flight.fromMin - interval.toMin < MAX_GROUND_TIME_MIN;
}

function compareSaveTimes(a: StoredDuty, b: StoredDuty): number {
  return Date.parse(a.source?.savedAt ?? '') - Date.parse(b.source?.savedAt ?? '');
}

function removeSource({ source, ...duty }: StoredDuty): DutyEntry {
  return duty;
}
