import { countZonesFrom } from '@/domain/duty/duty';
import { checkUnknownAcclimatisation } from '@/domain/roster/checks/unknownAcclimatisation';
import { toMinutes } from '@/domain/time/duration';
import { toLocalTime } from '@/domain/time/zone';
import type { RestPart } from '@/models/dutyOutput';
import {
  AIR_TRANSPORT_REST,
  createAirTransportRuleSet,
  getExcessDutyRestMin,
} from './airTransportRules';
import { createFatigueStandby } from './fatigueRules';
import { FAR_ZONE_COUNT } from './figures';
import { getLegColumnIndex, readReportTable, TABLE_B1, TABLE_B2, TABLE_B3 } from './reportTables';
import { REST_PER_ZONE_MIN } from './restParts';
import { ALL_CREWS, LARGER_CREWS, type RestQuery, type RuleSet, type TableQuery } from './ruleSet';
import { addCondition, applyLimitStep, type TableLimit } from './tableLimit';

/** B117.9(a): subtracted from duty and flight time. */
export const UNKNOWN_ACCLIMATISATION_REDUCTION_MIN = 60;
/** B117.23(a)(2). */
export const UNKNOWN_ACCLIMATISATION_REST_FLOOR_MIN = toMinutes(14);

/** B117.13(c) and (d): a larger crew flies at most 3 legs, and 3 only in a duty of up to 16 h. */
export const THREE_LEG_CAP = { legCount: 3, dutyMin: toMinutes(16), flightMin: toMinutes(14.5) };

/** B117.13(c) and (d): the least rest on board, in a duty up to the cap's length and above it. */
export const IN_FLIGHT_REST_MINIMUMS = {
  upTo16Hours: { minimumSlotMin: 90, minimumLandingPilotSlotMin: 120 },
  above16Hours: { minimumSlotMin: 120, minimumLandingPilotSlotMin: 180 },
};

/** B117.17(b)(1)(ii) and (c)(2). */
const LARGER_CREW_EXTENSION = { dutyMin: 120, flightMin: 60 };

function readCell({ duty, context, startMin, acclimatisation }: TableQuery): TableLimit {
  const { crewType, restClass = 3, summary } = duty.entry;
  const { minuteOfDay } = toLocalTime(startMin, acclimatisation.timeZone);
  if (crewType === 'single') {
    const columnIndex = getLegColumnIndex(Math.max(1, duty.operatedLegCount));
    return readReportTable(TABLE_B1, 'tableB1', minuteOfDay, columnIndex);
  }
  const crewIndex = LARGER_CREWS.indexOf(crewType);
  const limit =
    (summary?.crewRole ?? context.settings.crewRole) === 'flight'
      ? readReportTable(TABLE_B2, 'tableB2', minuteOfDay, 2 * (restClass - 1) + crewIndex)
      : readReportTable(TABLE_B3, 'tableB3', minuteOfDay, (restClass === 3 ? 2 : 0) + crewIndex);
  return { ...limit, landings: { maxCount: THREE_LEG_CAP.legCount, citationId: 'B117.13' } };
}

function reduceForUnknownState(limit: TableLimit): TableLimit {
  const reduced = applyLimitStep(limit, {
    code: 'unknownAcclimatisation',
    maxDutyMin: limit.maxDutyMin - UNKNOWN_ACCLIMATISATION_REDUCTION_MIN,
    citationId: 'B117.9',
  });
  const maxFlightMin =
    limit.maxFlightMin && limit.maxFlightMin - UNKNOWN_ACCLIMATISATION_REDUCTION_MIN;
  return addCondition({ ...reduced, maxFlightMin }, 'unknownAcclimatisation');
}

function readTable(query: TableQuery): TableLimit {
  const cell = readCell(query);
  const limit = query.acclimatisation.isKnown ? cell : reduceForUnknownState(cell);
  const { legCount, dutyMin, flightMin } = THREE_LEG_CAP;
  if (query.duty.operatedLegCount < legCount || limit.maxDutyMin <= dutyMin) return limit;

  const capped = applyLimitStep(limit, {
    code: 'threeLegCap',
    maxDutyMin: dutyMin,
    citationId: 'B117.13',
  });
  return addCondition({ ...capped, maxFlightMin: flightMin }, 'threeLegCap');
}

/** B117.23(a) and (c). An acclimatised member counts only the zones beyond the second. */
function listRestParts({ duty, lengthMin, isAcclimatised }: RestQuery): RestPart[] {
  const floorMin = isAcclimatised
    ? AIR_TRANSPORT_REST.floorMin
    : UNKNOWN_ACCLIMATISATION_REST_FLOOR_MIN;
  const crossedZoneCount = countZonesFrom(duty.startAirport.tz, duty);
  const zoneCount = Math.max(0, crossedZoneCount - (isAcclimatised ? FAR_ZONE_COUNT - 1 : 0));
  return [
    {
      code: 'base',
      durationMin: floorMin + getExcessDutyRestMin(lengthMin),
      citationId: 'B117.23',
    },
    { code: 'zones', durationMin: zoneCount * REST_PER_ZONE_MIN, citationId: 'B117.23' },
  ];
}

const SHARED = createAirTransportRuleSet('B');

/** RBAC 117, Appendix B: air transport with a GRF, complex operations included. */
export const APPENDIX_B: RuleSet = {
  ...SHARED,
  inputs: {
    ...SHARED.inputs,
    crewRole: LARGER_CREWS,
    restClass: LARGER_CREWS,
    acclimatisation: ALL_CREWS,
    zonesCrossed: ALL_CREWS,
    standby: ALL_CREWS,
  },
  bodyClock: 'acclimatisation',
  readTable,
  scopeCitationId: 'tableB1',
  standby: createFatigueStandby('B', { limitsLargerCrews: true }),
  getExtension: (crewType) => ({
    ...SHARED.getExtension(crewType),
    ...(crewType !== 'single' && LARGER_CREW_EXTENSION),
  }),
  listRestParts,
  checks: [...SHARED.checks, checkUnknownAcclimatisation],
};
