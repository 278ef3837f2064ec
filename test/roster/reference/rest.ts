import type { Airport } from '@/models/airport';
import { countZones, DAY_MIN, HOUR_MIN, listLocalNightEnds } from './clock';
import { findEarlyMorningMinute, overlapsWocl } from './dutyLength';
import { countExtraLandings } from './dutyLimit';
import { countOperatedLegs } from './tables';
import { type Context, type Duty, hasFreeTime, isAtBase, isOneOf, type Work } from './work';

function getBaseRestHours(context: Context, duty: Duty): number {
  const { rule, acclimatisation } = duty;
  const lengthHours = duty.lengthMin / HOUR_MIN;
  if (isOneOf(rule, 'B', 'C')) {
    const excessHours = 2 * Math.max(0, lengthHours - 12);
    if (rule === 'C') return 12 + excessHours;
    const zoneCount = Math.max(
      ...duty.airports.map(({ tz }) => countZones(duty.firstAirport.tz, tz)),
    );
    const isKnown = acclimatisation.isKnownAtStart && acclimatisation.isKnownAtEnd;
    return excessHours + (isKnown ? 12 + 2 * Math.max(0, zoneCount - 2) : 14 + 2 * zoneCount);
  }
  if (lengthHours > 18 && isOneOf(rule, 'D', 'E')) return 30;
  if (lengthHours > 15) return 24;
  const isSingleCrewFlight = duty.entry.crewType === 'single' && duty.legs.length > 0;
  if (rule === 'E' && duty.isLong) return 18;
  if (lengthHours > 12) return 16;
  if (isSingleCrewFlight && rule === 'D' && overlapsWocl(context, duty)) return 15;
  return isSingleCrewFlight && rule === 'E' && findEarlyMorningMinute(context, duty) ? 15 : 12;
}

export function findRestEndMin(context: Context, duty: Duty): number {
  const { rule, lastAirport } = duty;
  const nextDuty = context.duties.find(({ entry }) => entry === duty.nextEntry);
  const isOtherBaseAirport = (airport: Airport): boolean =>
    isAtBase(context, airport) && airport.icao !== context.base.icao;

  let restHours = getBaseRestHours(context, duty);
  if (rule !== 'B' && duty.endsTrip && duty.tripZoneCount >= 3) restHours += 2 * duty.tripZoneCount;
  if (duty.endsTrip && !isAtBase(context, lastAirport)) restHours += 2;
  if (isOneOf(rule, 'B', 'C')) {
    if (isOtherBaseAirport(lastAirport)) restHours += 1;
    if (nextDuty && isOtherBaseAirport(nextDuty.firstAirport)) restHours += 1;
  }
  if (
    nextDuty?.rule === 'A' &&
    nextDuty.entry.crewType === 'single' &&
    countExtraLandings('A', 'single', countOperatedLegs(nextDuty)) > 0
  )
    restHours += 2;

  const restEndMin = duty.endMin + Math.round(restHours * HOUR_MIN);
  if (rule !== 'E' || !duty.isLong || !overlapsWocl(context, duty)) return restEndMin;
  const [nightEndMin = 0] = listLocalNightEnds(
    duty.endMin,
    duty.endMin + 2 * DAY_MIN,
    lastAirport.tz,
  );
  return Math.max(restEndMin, nightEndMin);
}

function isReducedRest(
  context: Context,
  duty: Work,
  next: Work,
  afterNext: Work | undefined,
): boolean {
  if (duty.kind !== 'duty' || !isOneOf(duty.rule, 'B', 'C') || isAtBase(context, duty.lastAirport))
    return false;
  const nextDuty = next.kind === 'duty' ? next : undefined;
  if (context.isAirline && (duty.hasValidInterruption || nextDuty?.hasValidInterruption))
    return false;

  const rest = next.freeBefore;
  const isFollowedBy = (hourCount: number, nightCount: number): boolean =>
    !afterNext || hasFreeTime(afterNext.freeBefore, hourCount, nightCount);
  const meetsTenHourColumn =
    duty.lengthMin <= 10 * HOUR_MIN &&
    hasFreeTime(duty.freeBefore, 12, 1) &&
    hasFreeTime(rest, 10, 1) &&
    duty.acclimatisation.isKnownAtEnd &&
    isFollowedBy(12, 1);
  const hasLimitFinding = [context.violations, context.warnings].some((findings) =>
    findings.has(`${duty.id} dutyLimit`),
  );
  const isKnownAtRestEnd =
    nextDuty?.acclimatisation.isKnownAtStart ?? duty.acclimatisation.isKnownAtEnd;
  const meetsFourteenHourColumn =
    !hasLimitFinding && hasFreeTime(rest, 14) && isKnownAtRestEnd && isFollowedBy(36, 2);
  return meetsTenHourColumn || meetsFourteenHourColumn;
}

export function checkRests(context: Context): void {
  for (const [workIndex, work] of context.works.entries()) {
    const [next, afterNext] = context.works.slice(workIndex + 1, workIndex + 3);
    if (!next || next.reportMin >= work.restEndMin) continue;
    if (isReducedRest(context, work, next, afterNext))
      context.warnings.add(`${next.id} reducedRest`);
    else context.violations.add(`${next.id} minimumRest`);
  }
}
