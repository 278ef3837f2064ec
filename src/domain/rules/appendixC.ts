import { countZonesFrom, type Duty } from '@/domain/duty/duty';
import { countZonesBetween, toLocalTime } from '@/domain/time/zone';
import type { Acclimatisation } from '@/models/dutyInput';
import {
  AIR_TRANSPORT_REST,
  createAirTransportRuleSet,
  getExcessDutyRestMin,
} from './airTransportRules';
import { FAR_ZONE_COUNT } from './figures';
import { getLegColumnIndex, readReportTable, TABLE_C1 } from './reportTables';
import { createTripZoneRest } from './restParts';
import { type RuleSet, SINGLE_CREW, type TableQuery } from './ruleSet';
import { addCondition, type TableLimit } from './tableLimit';

/** 117.3(q). */
function isComplexOperation({ duty, context }: TableQuery): boolean {
  const { crewType, summary } = duty.entry;
  const stated = summary?.acclimatisation;
  return (
    crewType !== 'single' ||
    (stated !== undefined && !isAcclimatisedNear(stated, duty)) ||
    countZonesFrom(context.settings.baseTimeZone, duty) >= FAR_ZONE_COUNT
  );
}

function isAcclimatisedNear({ isKnown, timeZone }: Acclimatisation, duty: Duty): boolean {
  return (
    isKnown && countZonesBetween(duty.fromMin, timeZone, duty.startAirport.tz) < FAR_ZONE_COUNT
  );
}

function readTable(query: TableQuery): TableLimit | null {
  if (isComplexOperation(query)) return null;
  const { duty, startMin } = query;
  const { minuteOfDay } = toLocalTime(startMin, duty.startAirport.tz);
  const columnIndex = getLegColumnIndex(Math.max(1, duty.operatedLegCount));
  const limit = readReportTable(TABLE_C1, 'tableC1', minuteOfDay, columnIndex);
  return addCondition(limit, 'nonComplexOperation');
}

const SHARED = createAirTransportRuleSet('C');

/** RBAC 117, Appendix C: air transport with a GRF, without complex operations. */
export const APPENDIX_C: RuleSet = {
  ...SHARED,
  inputs: { ...SHARED.inputs, acclimatisation: SINGLE_CREW },
  crewTypes: SINGLE_CREW,
  bodyClock: 'local',
  readTable,
  scopeCitationId: 'C117.1',
  listRestParts: ({ lengthMin, endedTripZoneCount }) => [
    {
      code: 'base',
      durationMin: AIR_TRANSPORT_REST.floorMin + getExcessDutyRestMin(lengthMin),
      citationId: 'C117.23',
    },
    createTripZoneRest(endedTripZoneCount),
  ],
};
