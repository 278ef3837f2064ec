import { countZonesFrom } from '@/domain/duty/duty';
import { toLocalTime } from '@/domain/time/zone';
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
  return (
    crewType !== 'single' ||
    summary?.acclimatisation?.isKnown === false ||
    countZonesFrom(context.settings.baseTimeZone, duty) >= FAR_ZONE_COUNT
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

/** RBAC 117, Appendix C: air transport with a GRF, without complex operations. */
export const APPENDIX_C: RuleSet = {
  ...createAirTransportRuleSet('C'),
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
