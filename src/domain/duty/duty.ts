import { isInternationalLeg } from '@/domain/roster/airports';
import {
  getCutoffMin,
  getDestination,
  getEndAirport,
  getEntryEndMin,
  getOrigin,
  getPostFlightMin,
  getStartAirport,
} from '@/domain/roster/entries';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import type { RuleSet } from '@/domain/rules/ruleSet';
import type { ZoneSpan } from '@/domain/time/dailyWindow';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import { type Interval, sumIntervalMinutes, toInterval } from '@/domain/time/interval';
import { countZonesBetween } from '@/domain/time/zone';
import type { Airport } from '@/models/airport';
import type { Acclimatisation } from '@/models/dutyInput';
import type { Activity, DutyEntry } from '@/models/roster';
import type { AircraftCategory, AppSettings } from '@/models/settings';
import type { FreePeriod } from './freePeriod';

export interface TimedActivity extends Interval {
  kind: Activity['kind'];
  origin: Airport;
  destination: Airport;
  isOperated: boolean;
  aircraftCategory?: AircraftCategory;
}

/** A duty entry in minutes, from its start to its end. It depends on no other entry. */
export interface Duty extends Interval {
  entry: DutyEntry;
  /** Decides its length, limits and rest. */
  ruleSet: RuleSet;
  reportMin: EpochMin;
  /** The report before a delay that counts as standby. Without one, the duty's start. */
  originalReportMin: EpochMin;
  activities: TimedActivity[];
  /** True for a summary too. */
  hasLegs: boolean;
  /** Of a summary: the time in which any minute may be flight. */
  unknownSpan: Interval | null;
  /** The last on-block. That of an open duty is the earliest that its entries allow. */
  cutoffMin: EpochMin | null;
  postFlightMin: number;
  interruption: Interval | null;
  /** Whether `interruption` adds to the limit. Set once the duties before it are known. */
  hasValidInterruption: boolean;
  startAirport: Airport;
  endAirport: Airport;
  /** The zones of all its airports. */
  timeZones: string[];
  hasUnknownTimeZone: boolean;
  isInternational: boolean;
  flightMin: number;
  operatedLegCount: number;
  /** Those flown, or the setting's. */
  aircraftCategories: AircraftCategory[];
}

/** The fixed zones of a body clock, and whether it follows the member. Several make it strict. */
export interface BodyClock {
  timeZones: string[];
  followsLocalClock: boolean;
}

/** What the entries before a duty contribute to its limit. */
export interface DutyContext {
  settings: AppSettings;
  isAirline: boolean;
  /** The state at the start, then the one stated to a calculator if it differs. */
  acclimatisations: [Acclimatisation, ...Acclimatisation[]];
  bodyClock: BodyClock;
  freePeriodBefore: FreePeriod;
  calledStandbyMin: number;
  isPreviousDutyLong: boolean;
  longDutyCountIn168Hours: number;
  hasInterruptionIn168Hours: boolean;
}

export function toTimedActivity(activity: Activity): TimedActivity {
  const leg = activity.kind === 'leg' ? activity : null;
  return {
    kind: activity.kind,
    fromMin: toEpochMin(activity.startUtc),
    toMin: toEpochMin(activity.endUtc),
    origin: getOrigin(activity),
    destination: getDestination(activity),
    isOperated: leg?.isPositioning === false,
    aircraftCategory: leg?.log?.aircraftCategory,
  };
}

export function createDuty(entry: DutyEntry, ruleSet: RuleSet, settings: AppSettings): Duty {
  const { summary } = entry;
  const activities = entry.activities.map(toTimedActivity);
  const legs = activities.filter(({ kind }) => kind === 'leg');
  const operatedLegs = legs.filter(({ isOperated }) => isOperated);
  const reportMin = toEpochMin(entry.reportUtc);
  const interruption = entry.interruption ? toInterval(entry.interruption) : null;
  const postFlightMin = getPostFlightMin(entry, settings);
  const startAirport = getStartAirport(entry, settings.baseTimeZone);
  const endAirport = getEndAirport(entry, settings.baseTimeZone);

  const unknownSpan = summary ? getUnknownSpan(entry, activities, interruption) : null;
  const cutoffMin = unknownSpan?.toMin ?? legs.at(-1)?.toMin ?? null;
  const categories = operatedLegs.map((leg) => leg.aircraftCategory ?? settings.aircraftCategory);
  const timeZones = new Set([
    startAirport.tz,
    endAirport.tz,
    summary?.interruptionTimeZone ?? endAirport.tz,
  ]);
  for (const { origin, destination } of activities) timeZones.add(origin.tz).add(destination.tz);
  const firstMin = Math.min(reportMin, activities[0]?.fromMin ?? Infinity);
  const { fromMin, originalReportMin } = getStart(entry, ruleSet, firstMin);
  return {
    entry,
    ruleSet,
    fromMin,
    originalReportMin,
    toMin: Math.max(getEntryEndMin(entry, settings), (cutoffMin ?? -Infinity) + postFlightMin),
    reportMin,
    activities,
    hasLegs: cutoffMin !== null,
    unknownSpan,
    cutoffMin,
    postFlightMin,
    interruption,
    hasValidInterruption: false,
    startAirport,
    endAirport,
    timeZones: [...timeZones],
    hasUnknownTimeZone: false,
    isInternational: summary?.isInternational || legs.some(isInternationalLeg),
    aircraftCategories:
      categories.length > 0 ? [...new Set(categories)] : [settings.aircraftCategory],
    flightMin: sumIntervalMinutes(operatedLegs),
    operatedLegCount: Math.max(operatedLegs.length, summary ? (summary.legCount ?? 1) : 0),
  };
}

/** RBAC 117, section 117.15 of Appendices B to E. */
function getStart(
  entry: DutyEntry,
  { delay }: RuleSet,
  firstMin: EpochMin,
): Pick<Duty, 'fromMin' | 'originalReportMin'> {
  const originalReportMin = entry.originalReportUtc
    ? toEpochMin(entry.originalReportUtc)
    : firstMin;
  const delayMin = firstMin - originalReportMin;
  if (!delay || delayMin <= 0 || delayMin >= delay.freshDutyMin) {
    return { fromMin: firstMin, originalReportMin: firstMin };
  }
  const fromMin = originalReportMin + Math.min(delayMin, delay.maxPostponementMin);
  return { fromMin, originalReportMin };
}

/** Flight can start after the pre-flight time, or after ground work that opens the duty. */
function getUnknownSpan(
  entry: DutyEntry,
  [first]: TimedActivity[],
  interruption: Interval | null,
): Interval {
  const reportMin = toEpochMin(entry.reportUtc);
  const opensOnGround = first && first.kind !== 'leg' && first.fromMin <= reportMin;
  const fromMin = Math.max(reportMin + PRE_FLIGHT_MIN, opensOnGround ? first.toMin : -Infinity);
  const enteredCutoffMin = getCutoffMin(entry) ?? fromMin;
  const toMin = entry.summary?.cutoffUtc
    ? enteredCutoffMin
    : Math.max(enteredCutoffMin, interruption?.toMin ?? fromMin);
  return { fromMin: Math.min(fromMin, toMin), toMin };
}

/** Returns the duty's consecutive spans by local clock. During a leg that is the origin's. */
export function listLocalSpans(duty: Duty): (ZoneSpan & { isLeg: boolean })[] {
  const spans: (ZoneSpan & { isLeg: boolean })[] = [];
  let fromMin = duty.fromMin;
  function addSpan(toMin: EpochMin, timeZone: string, isLeg: boolean): void {
    if (toMin <= fromMin) return;
    spans.push({ fromMin, toMin, timeZone, isLeg });
    fromMin = toMin;
  }

  let timeZone = duty.startAirport.tz;
  for (const activity of duty.activities) {
    addSpan(activity.fromMin, timeZone, false);
    addSpan(activity.toMin, activity.origin.tz, activity.kind === 'leg');
    timeZone = activity.destination.tz;
  }
  // Only a summary, or a duty that is cut short, has time left between here and its cut-off.
  if (duty.cutoffMin !== null) addSpan(duty.cutoffMin, timeZone, false);
  addSpan(duty.toMin, duty.endAirport.tz, false);
  return spans;
}

export function listGroundSpans(duty: Duty): ZoneSpan[] {
  return listLocalSpans(duty).filter(({ isLeg }) => !isLeg);
}

/** Returns the most zones from `timeZone` to an airport of the duty, or more if it states so. */
export function countZonesFrom(timeZone: string, duty: Duty): number {
  const zoneCounts = duty.timeZones.map((zone) => countZonesBetween(duty.fromMin, timeZone, zone));
  return Math.max(duty.entry.summary?.zonesCrossed ?? 0, ...zoneCounts);
}
