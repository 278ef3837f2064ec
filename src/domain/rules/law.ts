import type { CitationId } from '@/constants/citations';
import type { FreePeriod } from '@/domain/duty/freePeriod';
import { STATUTORY_CHECKS } from '@/domain/roster/checks/statutoryChecks';
import type { WorkItem } from '@/domain/roster/rosterItem';
import { toMinutes } from '@/domain/time/duration';
import { getLengthMin } from '@/domain/time/interval';
import type { CrewType } from '@/models/dutyInput';
import { createCumulativeLimit, type CumulativeLimit } from './cumulativeLimits';
import { DAY_OFF_MIN, EARLY_MORNING_WINDOW, STATUTORY_WEEKLY_WORK_HOURS } from './figures';
import { createTripZoneRest, findBandRestMin, STATUTORY_REST_BANDS } from './restParts';
import { ALL_CREWS, type InterruptionRule, type RuleSet, SINGLE_CREW } from './ruleSet';
import { STATUTORY_NIGHT } from './statutoryNight';
import { createTableLimit, type LimitCell } from './tableLimit';

/** Arts. 37 and 32. */
export const STATUTORY_LIMITS: Record<CrewType, LimitCell> = {
  single: [11, 9.5],
  augmented: [14, 12],
  double: [18, 16],
};
/** Art. 32, IV, and RBAC 117, Table D.2. */
export const HELICOPTER_FLIGHT_HOURS = 8;

/** Art. 38: more than 3 h and less than 10 h, of which half counts as duty. */
export const STATUTORY_INTERRUPTION: InterruptionRule = {
  lengthRangeMin: { min: 181, max: 599 },
  creditRatio: 0.5,
  excludesShortAtNight: false,
  usesAcclimatisation: false,
  caps: null,
  needsAwayFromBase: true,
  isLimitedToOneIn168Hours: false,
  citationId: 'art38',
};

/** Art. 41 §1: no agreement can raise it. */
export const MONTHLY_WORK_HOURS = 176;

/** Arts. 33 and 41. The law does not say on which day a week starts, so other weeks only warn. */
export function createStatutoryCumulativeLimits(
  flightCitationId: CitationId,
  workCitationId: CitationId,
): CumulativeLimit[] {
  const monthlyHours = { jet: 80, turboprop: 85, piston: 100, helicopter: 90 };
  const yearlyHours = { jet: 800, turboprop: 850, piston: 960, helicopter: 930 };
  const weeklyLimit = createCumulativeLimit(
    'work',
    { unit: 'week' },
    STATUTORY_WEEKLY_WORK_HOURS,
    workCitationId,
  );
  return [
    createCumulativeLimit('flight', { unit: 'month' }, monthlyHours, flightCitationId),
    createCumulativeLimit('flight', { unit: 'year' }, yearlyHours, flightCitationId),
    weeklyLimit,
    { ...weeklyLimit, period: { unit: 'days', dayCount: 7 }, severity: 'warning' },
    createCumulativeLimit('work', { unit: 'month' }, MONTHLY_WORK_HOURS, workCitationId),
  ];
}

/** Art. 50: a day off, whether or not the roster names it as one. */
function containsDayOff(freePeriod: FreePeriod, previous: WorkItem): boolean {
  const { dayOffBlock, isAtBase, toMin } = freePeriod;
  if (dayOffBlock && getLengthMin(dayOffBlock) >= DAY_OFF_MIN) return true;
  return isAtBase && toMin - previous.restEndMin >= DAY_OFF_MIN;
}

/** Lei 13.475 for air taxi, specialised and private services. Each appendix changes part of it. */
export const LAW: RuleSet = {
  regulation: 'law',
  isAirline: false,
  inputs: {
    aircraftCategory: ALL_CREWS,
    zonesCrossed: ALL_CREWS,
    endsTripAtBase: ALL_CREWS,
    ruleProfile: ALL_CREWS,
    interruption: SINGLE_CREW,
  },
  crewTypes: ALL_CREWS,
  enforcesInternationalDoubleCrew: true,

  night: STATUTORY_NIGHT,
  bodyClock: 'base',
  readTable({ duty, aircraftCategory }) {
    const [dutyHours, flightHours] = STATUTORY_LIMITS[duty.entry.crewType];
    const isHelicopter = aircraftCategory === 'helicopter';
    const cell: LimitCell = [dutyHours, isHelicopter ? HELICOPTER_FLIGHT_HOURS : flightHours];
    return createTableLimit(cell, 'art37', { flightCitationId: 'art32' });
  },
  scopeCitationId: 'art37',
  delay: null,
  getInterruptionRule: () => STATUTORY_INTERRUPTION,
  standby: { restAfterUncalledMin: toMinutes(8), citationId: 'art43' },
  needsAgreementAbove12Hours: false,
  getExtension: () => ({
    dutyMin: 60,
    flightMin: 0,
    isBoundByCumulativeLimits: false,
    citationId: 'art40',
  }),

  listRestParts: ({ lengthMin, endedTripZoneCount }) => [
    {
      code: 'base',
      durationMin: findBandRestMin(STATUTORY_REST_BANDS, lengthMin),
      citationId: 'art48',
    },
    createTripZoneRest(endedTripZoneCount),
  ],
  restCitationId: 'art48',

  endsSeries: containsDayOff,
  series: { exemptsTimeAway: true, citationId: 'art50' },
  earlyMornings: {
    window: EARLY_MORNING_WINDOW,
    runsAcrossFreeDay: false,
    restartLocalNightCount: 0,
    citationId: 'art42',
  },
  cumulativeLimits: createStatutoryCumulativeLimits('art33', 'art41'),
  checks: STATUTORY_CHECKS,
};
