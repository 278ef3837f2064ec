import type { Duty } from '@/domain/duty/duty';
import { toMinutes } from '@/domain/time/duration';
import type { CrewType } from '@/models/dutyInput';
import type { AircraftCategory } from '@/models/settings';
import { LAW } from './law';
import { ALL_CREWS, type RuleSet, type TableQuery } from './ruleSet';
import { createTableLimit, type LimitCell, type TableLimit } from './tableLimit';

/** Tables A.4 and A.1. */
export const APPENDIX_A_LIMITS: Record<CrewType, { cell: LimitCell; legCount: number }> = {
  single: { cell: [9, 8], legCount: 4 },
  augmented: { cell: [12, 11], legCount: 5 },
  double: { cell: [16, 14], legCount: 4 },
};
/** Table A.1. A helicopter has no limit of landings. */
export const APPENDIX_A_HELICOPTER_FLIGHT_HOURS = 7;
/** A117.13(a)(3): the legs that a single crew gains by aeroplane category. */
export const APPENDIX_A_EXTRA_LEG_COUNTS = { jet: 0, turboprop: 2, piston: 2 };
/** A117.13(a)(1): added to the preceding rest for one more leg. */
export const EXTRA_LEG_REST_MIN = toMinutes(2);

/** Returns the legs allowed without more rest before the duty. */
function getOrdinaryLegCount(crewType: CrewType, aircraftCategory: AircraftCategory): number {
  if (aircraftCategory === 'helicopter') return Infinity;
  const extraLegCount = crewType === 'single' ? APPENDIX_A_EXTRA_LEG_COUNTS[aircraftCategory] : 0;
  return APPENDIX_A_LIMITS[crewType].legCount + extraLegCount;
}

function hasExtraLanding({ entry, aircraftCategories, operatedLegCount }: Duty): boolean {
  return (
    entry.crewType === 'single' &&
    aircraftCategories.some(
      (category) => operatedLegCount > getOrdinaryLegCount('single', category),
    )
  );
}

function readTable({ duty, aircraftCategory }: TableQuery): TableLimit {
  const { crewType } = duty.entry;
  const limit = createTableLimit(APPENDIX_A_LIMITS[crewType].cell, 'tableA4', {
    flightCitationId: 'tableA1',
    conditionCodes: hasExtraLanding(duty) ? ['extraLegNeedsRest'] : [],
  });
  if (aircraftCategory === 'helicopter') {
    return { ...limit, maxFlightMin: toMinutes(APPENDIX_A_HELICOPTER_FLIGHT_HOURS) };
  }
  const maxCount =
    getOrdinaryLegCount(crewType, aircraftCategory) + (crewType === 'single' ? 1 : 0);
  return { ...limit, landings: { maxCount, citationId: 'tableA1' } };
}

/** RBAC 117, Appendix A, for an airline: the law with an airline's limits and no split duty. */
export const APPENDIX_A: RuleSet = {
  ...LAW,
  regulation: 'A',
  isAirline: true,
  inputs: {
    legCount: ALL_CREWS,
    aircraftCategory: ALL_CREWS,
    zonesCrossed: ALL_CREWS,
    endsTripAtBase: ALL_CREWS,
  },
  readTable,
  scopeCitationId: 'tableA4',
  getInterruptionRule: () => null,
  getRestBefore: (duty) =>
    hasExtraLanding(duty)
      ? { code: 'extraLanding', durationMin: EXTRA_LEG_REST_MIN, citationId: 'art31' }
      : null,
};
