import { findBodyClockIntervals, overlapsWocl } from '@/domain/duty/bodyClock';
import type { Duty, DutyContext } from '@/domain/duty/duty';
import { containsFreeTime, type FreePeriod } from '@/domain/duty/freePeriod';
import type { WorkItem } from '@/domain/roster/rosterItem';
import { toMinutes } from '@/domain/time/duration';
import { getLengthMin } from '@/domain/time/interval';
import { createCumulativeLimit } from './cumulativeLimits';
import { createFatigueInterruption, createFatigueWorkLimits } from './fatigueRules';
import {
  createOnDemandRuleSet,
  ON_DEMAND_EARLY_MORNING_WINDOW,
  REST_AFTER_NIGHT_MIN,
} from './onDemandRules';
import { ALL_CREWS, type RestQuery, type RuleSet, SINGLE_CREW, type TableQuery } from './ruleSet';
import { addCondition, createTableLimit, type LimitCell, type TableLimit } from './tableLimit';

/** Single crews. */
export const TABLE_E2: Record<'standard' | 'long', Record<'outsideWocl' | 'inWocl', LimitCell>> = {
  standard: { outsideWocl: [14, 10.5], inWocl: [11.5, 10] },
  long: { outsideWocl: [15, null], inWocl: [12.5, 10.5] },
};

/** E117.13(a). The cockpit time is per pilot. */
export const APPENDIX_E_LARGER_CREW = { dutyHours: 20, maxCockpitMin: toMinutes(14) };

/** E117.5(b), E117.7(d) and E117.23(a)(3). */
export const APPENDIX_E_LONG_DUTY = {
  freeTimeBefore: { lengthMin: toMinutes(24), localNightCount: 1 },
  maxCountIn168Hours: 2,
  restAfterMin: toMinutes(18),
};

/** E117.23(a)(4): the free time that follows the rest at the end of a series. */
export const APPENDIX_E_SERIES_END = {
  freeTime: { lengthMin: toMinutes(36), localNightCount: 2 },
  woclDutyThreshold: 3,
  freeTimeAfterWoclDuties: { lengthMin: toMinutes(48), localNightCount: 2 },
};

/** E117.11(a). */
const MAX_INTERRUPTION_MIN = toMinutes(8);

function readTable({ duty, context, isLong }: TableQuery): TableLimit {
  if (duty.entry.crewType !== 'single') {
    const cell: LimitCell = [APPENDIX_E_LARGER_CREW.dutyHours, null];
    return createTableLimit(cell, 'E117.13', { conditionCodes: ['cockpitTimeLimit'] });
  }
  const { freeTimeBefore, maxCountIn168Hours } = APPENDIX_E_LONG_DUTY;
  const getsLongRow =
    isLong &&
    context.longDutyCountIn168Hours < maxCountIn168Hours &&
    containsFreeTime(context.freePeriodBefore, freeTimeBefore);
  const row = TABLE_E2[getsLongRow ? 'long' : 'standard'];
  const limit = overlapsWocl(duty, context)
    ? createTableLimit(row.inWocl, 'tableE2', { conditionCodes: ['woclReducesLimit'] })
    : createTableLimit(row.outsideWocl, 'tableE2');
  return isLong ? addCondition(limit, 'longDuty') : limit;
}

/** E117.7(c)(3). */
function isLongDuty(duty: Duty, context: DutyContext): boolean {
  const [dutyHours, flightHours] =
    TABLE_E2.standard[overlapsWocl(duty, context) ? 'inWocl' : 'outsideWocl'];
  return (
    duty.entry.isLongDuty === true ||
    getLengthMin(duty) > toMinutes(dutyHours) ||
    duty.flightMin > toMinutes(flightHours ?? Infinity)
  );
}

function getSingleCrewRestMin({ duty, context, isLong }: RestQuery): number {
  if (isLong) return APPENDIX_E_LONG_DUTY.restAfterMin;
  const earlyMornings = findBodyClockIntervals(ON_DEMAND_EARLY_MORNING_WINDOW, duty, context);
  return earlyMornings.length > 0 ? REST_AFTER_NIGHT_MIN : 0;
}

function endsSeries(freePeriod: FreePeriod, previous: WorkItem): boolean {
  const { freeTime, woclDutyThreshold, freeTimeAfterWoclDuties } = APPENDIX_E_SERIES_END;
  const afterRest = { ...freePeriod, fromMin: previous.restEndMin };
  const hasManyWoclDuties = previous.series.woclDutyCount >= woclDutyThreshold;
  return containsFreeTime(afterRest, hasManyWoclDuties ? freeTimeAfterWoclDuties : freeTime);
}

const SHARED = createOnDemandRuleSet('E', getSingleCrewRestMin);
const INTERRUPTION = createFatigueInterruption('E');

/** RBAC 117, Appendix E: general aviation jets with two or more pilots. */
export const APPENDIX_E: RuleSet = {
  ...SHARED,
  inputs: { ...SHARED.inputs, isLongDuty: SINGLE_CREW, isTrainingFlight: ALL_CREWS },
  readTable,
  scopeCitationId: 'tableE2',
  isLongDuty,
  excludesTrailingPositioning: true,
  isLimitedByWocl: true,
  getInterruptionRule: () => ({
    ...INTERRUPTION,
    lengthRangeMin: { ...INTERRUPTION.lengthRangeMin, max: MAX_INTERRUPTION_MIN },
  }),
  localNightRest: {
    isNeeded: ({ duty, context, isLong }) => isLong && overlapsWocl(duty, context),
    citationId: 'E117.7',
  },
  endsSeries,
  series: { exemptsTimeAway: false, citationId: 'E117.23' },
  cumulativeLimits: [
    createCumulativeLimit('flight', { unit: 'days', dayCount: 28 }, 90, 'E117.25'),
    createCumulativeLimit('flight', { unit: 'days', dayCount: 365 }, 900, 'E117.25'),
    ...createFatigueWorkLimits('E117.27'),
  ],
};
