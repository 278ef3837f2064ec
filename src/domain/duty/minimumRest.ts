import type { CitationId } from '@/constants/citations';
import { type DailyWindow, resolveDailyWindow } from '@/domain/time/dailyWindow';
import { type EpochMin, toUtcIso } from '@/domain/time/instant';
import { type Interval, sumIntervalMinutes } from '@/domain/time/interval';
import type { CrewDutyInput } from '@/models/dutyInput';
import type { MinimumRest } from '@/models/dutyOutput';
import type { AppSettings, Regulation } from '@/models/settings';
import { countDuty } from './countedDuty';
import { convertsNightTime } from './dutyNight';
import { createElapsedPlan, createStatutoryPlan } from './dutyPlan';
import { getEarlyMorningWindow, WOCL_WINDOW } from './dutyWindows';
import { TABLE_E2, toMinutes } from './limitTables';

export interface RestQuery extends Omit<CrewDutyInput, 'lastCutoffUtc'> {
  regulation: Regulation;
  cutoffMin: EpochMin;
  interruption?: Interval;
}

export interface RestBand {
  maxDutyHours: number;
  restHours: number;
}

/** Lei 13.475, art. 48. */
export const STATUTORY_REST_BANDS: readonly RestBand[] = [
  { maxDutyHours: 12, restHours: 12 },
  { maxDutyHours: 15, restHours: 16 },
  { maxDutyHours: Infinity, restHours: 24 },
];

/** RBAC 117, D117.23(a)(1) and E117.23(a)(1). */
export const APPENDIX_D_E_REST_BANDS: readonly RestBand[] = [
  { maxDutyHours: 12, restHours: 12 },
  { maxDutyHours: 15, restHours: 16 },
  { maxDutyHours: 18, restHours: 24 },
  { maxDutyHours: Infinity, restHours: 30 },
];

/** RBAC 117, B117.23(a) and (c), and C117.23(a) and (c). */
export const APPENDIX_B_C_REST = {
  acclimatisedMin: toMinutes(12),
  unknownAcclimatisationMin: toMinutes(14),
  /** Duty beyond this length is added to the rest, multiplied by excessDutyFactor. */
  dutyThresholdMin: toMinutes(12),
  excessDutyFactor: 2,
};

/** RBAC 117, D117.23(b) and E117.23(a)(2): a single crew, after the WOCL or a madrugada. */
export const REST_AFTER_NIGHT_MIN = toMinutes(15);
/** RBAC 117, E117.23(a)(3). */
export const REST_AFTER_LONG_DUTY_MIN = toMinutes(18);
/** Lei 13.475, art. 49, and RBAC 117, B117.23: 2 h per zone, from 3 zones on. */
export const REST_PER_ZONE_MIN = toMinutes(2);
export const MIN_SUPPLEMENTED_ZONE_COUNT = 3;

const REST_CITATION_IDS: Record<Regulation, CitationId> = {
  law: 'art48',
  A: 'art48',
  B: 'B117.23',
  C: 'C117.23',
  D: 'D117.23',
  E: 'E117.23',
};

/** Returns the unreduced rest that follows a duty. */
export function calculateMinimumRest(query: RestQuery, settings: AppSettings): MinimumRest {
  const { regulation } = query;
  const { reportMin, postFlightMin } = createElapsedPlan(query, settings);
  const duty = { fromMin: reportMin, toMin: query.cutoffMin + postFlightMin };
  const basisDutyMin = convertsNightTime(regulation)
    ? countWithWholeInterruption(query, settings)
    : sumIntervalMinutes([duty]);
  const zoneSupplementMin = getZoneSupplementMin(query);
  const restMin = getBaseRestMin(query, duty, basisDutyMin, settings) + zoneSupplementMin;
  const citesArticle49 = zoneSupplementMin > 0 && regulation !== 'B';
  return {
    regulation,
    basisDutyMin,
    zoneSupplementMin,
    restMin,
    earliestReportUtc: toUtcIso(duty.toMin + restMin),
    citationIds: [REST_CITATION_IDS[regulation], ...(citesArticle49 ? ['art49' as const] : [])],
  };
}

function countWithWholeInterruption(query: RestQuery, settings: AppSettings): number {
  const interruption = query.interruption && {
    ...query.interruption,
    creditMin: sumIntervalMinutes([query.interruption]),
  };
  const plan = { ...createStatutoryPlan(query, settings), interruption };
  return countDuty(plan, query.cutoffMin).totalDutyMin;
}

function getBaseRestMin(
  query: RestQuery,
  duty: Interval,
  dutyMin: number,
  settings: AppSettings,
): number {
  const { regulation, crewType = 'single', acclimatised = true } = query;
  if (regulation === 'law' || regulation === 'A') return findBandMin(STATUTORY_REST_BANDS, dutyMin);

  if (regulation === 'B' || regulation === 'C') {
    const { acclimatisedMin, unknownAcclimatisationMin, dutyThresholdMin, excessDutyFactor } =
      APPENDIX_B_C_REST;
    const floorMin =
      regulation === 'B' && !acclimatised ? unknownAcclimatisationMin : acclimatisedMin;
    return floorMin + excessDutyFactor * Math.max(0, dutyMin - dutyThresholdMin);
  }

  const bandMin = findBandMin(APPENDIX_D_E_REST_BANDS, dutyMin);
  if (crewType !== 'single') return bandMin;

  const timeZone = query.usesLocalWocl ? query.timeZone : settings.baseTimeZone;
  const overlapsWindow = (dailyWindow: DailyWindow, range: Interval): boolean =>
    resolveDailyWindow(dailyWindow, timeZone, range).length > 0;
  // A duty that ends at 02:00 is in the WOCL (E117.7(c)(2)), so its last instant counts.
  const touchesWocl = overlapsWindow(WOCL_WINDOW, { ...duty, toMin: duty.toMin + 1 });
  if (regulation === 'D') return Math.max(bandMin, touchesWocl ? REST_AFTER_NIGHT_MIN : 0);

  const [standardDutyHours] = TABLE_E2.standard[touchesWocl ? 'inWocl' : 'outsideWocl'];
  const isLongDuty = query.isLongDuty || dutyMin > toMinutes(standardDutyHours);
  return Math.max(
    bandMin,
    overlapsWindow(getEarlyMorningWindow('E'), duty) ? REST_AFTER_NIGHT_MIN : 0,
    isLongDuty ? REST_AFTER_LONG_DUTY_MIN : 0,
  );
}

function findBandMin(bands: readonly RestBand[], dutyMin: number): number {
  const band = bands.find(({ maxDutyHours }) => dutyMin <= toMinutes(maxDutyHours));
  if (!band) throw new RangeError(`No rest band covers dutyMin ${dutyMin}`);
  return toMinutes(band.restHours);
}

function getZoneSupplementMin(query: RestQuery): number {
  const { regulation, zonesCrossed = 0, acclimatised = true } = query;
  if (regulation === 'B' && !acclimatised) return zonesCrossed * REST_PER_ZONE_MIN;
  if (zonesCrossed < MIN_SUPPLEMENTED_ZONE_COUNT) return 0;
  // B117.23(a)(1)(ii) counts only the zones beyond the second. Appendix C does not cover such a
  // duty, so art. 49 applies to it as to the others.
  return (regulation === 'B' ? zonesCrossed - 2 : zonesCrossed) * REST_PER_ZONE_MIN;
}
