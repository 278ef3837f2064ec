import type { Airport } from '@/models/airport';
import type { DutyEntry, Leg, RosterEntry } from '@/models/roster';
import type { AppSettings, Regulation } from '@/models/settings';
import { countZones, HOUR_MIN, isWithin50Km, listLocalNightEnds, toMin } from './clock';

/** The time between two work entries. Before the first one, `fromMin` is a week earlier. */
export interface FreePeriod {
  fromMin: number;
  toMin: number;
  airport: Airport;
}

interface WorkBase {
  id: string;
  reportMin: number;
  startMin: number;
  endMin: number;
  freeBefore: FreePeriod;
  /** The end of the rest that follows. */
  restEndMin: number;
}

export interface Standby extends WorkBase {
  kind: 'standby';
  isCalled: boolean;
}

export interface Duty extends WorkBase {
  kind: 'duty';
  entry: DutyEntry;
  nextEntry: RosterEntry | undefined;
  /** Whose length, limits and rest apply. A training flight changes it. */
  rule: Regulation;
  delayMin: number;
  standbyMin: number;
  legs: (Leg & { fromMin: number; toMin: number })[];
  airports: Airport[];
  firstAirport: Airport;
  lastAirport: Airport;
  tripStartMin: number;
  tripZoneCount: number;
  endsTrip: boolean;
  acclimatisation: { timeZone: string; isKnownAtStart: boolean; isKnownAtEnd: boolean };
  hasValidInterruption: boolean;
  isLong: boolean;
  lengthMin: number;
}

export type Work = Standby | Duty;

export interface Context {
  settings: AppSettings;
  regulation: Regulation;
  base: Airport;
  isAirline: boolean;
  entries: RosterEntry[];
  works: Work[];
  duties: Duty[];
  /** Each is "<entryId> <ruleCode>". */
  violations: Set<string>;
  warnings: Set<string>;
}

export function isOneOf(regulation: Regulation, ...regulations: Regulation[]): boolean {
  return regulations.includes(regulation);
}

export function isAtBase({ base }: Context, airport: Airport): boolean {
  return isWithin50Km(base, airport);
}

export function isInternational(leg: Leg): boolean {
  return leg.origin.country !== 'BR' || leg.destination.country !== 'BR';
}

export function getPostFlightMin({ settings }: Context, leg: Leg): number {
  return isInternational(leg) ? settings.postFlightIntlMin : settings.postFlightDomesticMin;
}

export function getEntryStartMin(entry: RosterEntry): number {
  return toMin(entry.kind === 'duty' ? entry.reportUtc : entry.startUtc);
}

export function listAirports({ activities }: DutyEntry): Airport[] {
  return activities.flatMap((activity) =>
    activity.kind === 'leg' ? [activity.origin, activity.destination] : [activity.airport],
  );
}

/** Whether `free` lasts `hourCount` hours and holds `nightCount` local nights. */
export function hasFreeTime(free: FreePeriod, hourCount: number, nightCount = 0): boolean {
  if (free.toMin - free.fromMin < hourCount * HOUR_MIN) return false;
  return listLocalNightEnds(free.fromMin, free.toMin, free.airport.tz).length >= nightCount;
}

export function getLocalAirport(duty: Duty, minute: number): Airport {
  const leg = duty.legs.findLast(({ fromMin }) => minute >= fromMin);
  if (!leg) return duty.firstAirport;
  return minute < leg.toMin ? leg.origin : leg.destination;
}

export function getBodyTimeZone({ regulation, base }: Context, duty: Duty, minute: number): string {
  if (regulation === 'B') return duty.acclimatisation.timeZone;
  const isFarIntoTrip =
    duty.tripZoneCount >= 3 && duty.reportMin - duty.tripStartMin > 48 * HOUR_MIN;
  const isLocal = regulation === 'C' || (isOneOf(regulation, 'D', 'E') && isFarIntoTrip);
  return isLocal ? getLocalAirport(duty, minute).tz : base.tz;
}

/** Fills `context.works` and `context.duties` with the facts that need no limit. */
export function collectWorks(context: Context): void {
  for (const [entryIndex, entry] of context.entries.entries()) {
    if (entry.kind === 'duty') addDuty(context, entry, context.entries[entryIndex + 1]);
    if (entry.kind !== 'standby') continue;
    const startMin = toMin(entry.startUtc);
    const endMin = toMin(entry.endUtc);
    const freeBefore = getFreePeriod(context, startMin);
    const restEndMin = endMin + (isOneOf(context.regulation, 'law', 'A') ? 8 : 10) * HOUR_MIN;
    context.works.push({
      kind: 'standby',
      id: entry.id,
      reportMin: startMin,
      startMin,
      endMin,
      freeBefore,
      restEndMin,
      isCalled: false,
    });
  }
}

function getFreePeriod({ works, duties, base }: Context, endMin: number): FreePeriod {
  const fromMin = works.at(-1)?.endMin ?? endMin - 168 * HOUR_MIN;
  return { fromMin, toMin: endMin, airport: duties.at(-1)?.lastAirport ?? base };
}

function addDuty(context: Context, entry: DutyEntry, nextEntry: RosterEntry | undefined): void {
  const { regulation, base, works, duties } = context;
  const isTraining = entry.isTrainingFlight && isOneOf(regulation, 'B', 'C', 'E');
  const trainingRule = context.isAirline ? 'A' : 'law';
  const rule = isTraining ? trainingRule : regulation;

  const reportMin = toMin(entry.reportUtc);
  const enteredDelayMin = reportMin - toMin(entry.originalReportUtc ?? entry.reportUtc);
  const isFresh = isOneOf(rule, 'B', 'C') && enteredDelayMin >= 10 * HOUR_MIN;
  const delayMin = isFresh || isOneOf(rule, 'law', 'A') ? 0 : enteredDelayMin;
  const originalMin = reportMin - delayMin;

  const previous = works.at(-1);
  let standbyMin = delayMin;
  if (previous?.kind === 'standby' && originalMin - previous.endMin <= 150) {
    previous.isCalled = true;
    previous.endMin = previous.restEndMin = Math.min(previous.endMin, originalMin);
    standbyMin += previous.endMin - previous.startMin;
  }

  const legs = entry.activities
    .filter((activity) => activity.kind === 'leg')
    .map((leg) => ({ ...leg, fromMin: toMin(leg.startUtc), toMin: toMin(leg.endUtc) }));
  const airports = listAirports(entry);
  const [firstAirport = base] = airports;
  const lastAirport = airports.at(-1) ?? base;
  const trip = isAtBase(context, firstAirport) ? undefined : duties.at(-1);
  const startsNextAtBase =
    nextEntry?.kind === 'duty' && isAtBase(context, listAirports(nextEntry)[0] ?? base);

  const duty: Duty = {
    kind: 'duty',
    id: entry.id,
    entry,
    nextEntry,
    rule,
    reportMin,
    delayMin,
    standbyMin,
    legs,
    airports,
    firstAirport,
    lastAirport,
    startMin: Math.min(reportMin, originalMin + (isOneOf(rule, 'B', 'C') ? 4 : 3) * HOUR_MIN),
    endMin: Math.max(
      toMin(entry.releaseUtc ?? entry.reportUtc),
      ...entry.activities.map(({ endUtc }) => toMin(endUtc)),
      ...legs.slice(-1).map((leg) => leg.toMin + getPostFlightMin(context, leg)),
    ),
    freeBefore: getFreePeriod(context, originalMin),
    tripStartMin: trip?.tripStartMin ?? reportMin,
    tripZoneCount: Math.max(
      trip?.tripZoneCount ?? 0,
      ...airports.map(({ tz }) => countZones(base.tz, tz)),
    ),
    endsTrip: isAtBase(context, lastAirport) || nextEntry?.kind === 'dayOff' || startsNextAtBase,
    // The later passes set the remaining fields.
    acclimatisation: { timeZone: base.tz, isKnownAtStart: true, isKnownAtEnd: true },
    hasValidInterruption: false,
    isLong: false,
    lengthMin: 0,
    restEndMin: 0,
  };
  works.push(duty);
  duties.push(duty);
}
