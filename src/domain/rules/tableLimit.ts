import type { CitationId } from '@/constants/citations';
import { toMinutes } from '@/domain/time/duration';
import type { ConditionCode, DutyLimit, LimitStep } from '@/models/dutyOutput';

/** One cell of a limit table, in hours as printed. Null is no limit. */
export type LimitCell = readonly [dutyHours: number, flightHours: number | null];

/** The limits of one duty, and how they were reached. */
export interface TableLimit {
  maxDutyMin: number;
  steps: LimitStep[];
  maxFlightMin: number | null;
  flightCitationId: CitationId;
  landings: { maxCount: number; citationId: CitationId } | null;
  conditionCodes: ConditionCode[];
  tableCell: DutyLimit['tableCell'];
}

export function createTableLimit(
  [dutyHours, flightHours]: LimitCell,
  citationId: CitationId,
  overrides: Partial<TableLimit> = {},
): TableLimit {
  const maxDutyMin = toMinutes(dutyHours);
  return {
    maxDutyMin,
    steps: [{ code: 'table', maxDutyMin, citationId }],
    maxFlightMin: flightHours === null ? null : toMinutes(flightHours),
    flightCitationId: citationId,
    landings: null,
    conditionCodes: [],
    tableCell: null,
    ...overrides,
  };
}

/** Returns `limit` with the duty limit of `step`. A step that changes nothing is not recorded. */
export function applyLimitStep(limit: TableLimit, step: LimitStep): TableLimit {
  if (step.maxDutyMin === limit.maxDutyMin) return limit;
  return { ...limit, maxDutyMin: step.maxDutyMin, steps: [...limit.steps, step] };
}

export function addCondition(limit: TableLimit, conditionCode: ConditionCode): TableLimit {
  return { ...limit, conditionCodes: [...limit.conditionCodes, conditionCode] };
}

/** Returns the lower of each figure. The steps are those of the lower duty limit. */
export function combineLimits(first: TableLimit, second: TableLimit): TableLimit {
  const hasLessFlight = (second.maxFlightMin ?? Infinity) < (first.maxFlightMin ?? Infinity);
  const hasFewerLandings =
    (second.landings?.maxCount ?? Infinity) < (first.landings?.maxCount ?? Infinity);
  return {
    ...(second.maxDutyMin < first.maxDutyMin ? second : first),
    maxFlightMin: (hasLessFlight ? second : first).maxFlightMin,
    landings: (hasFewerLandings ? second : first).landings,
    conditionCodes: [...new Set([...first.conditionCodes, ...second.conditionCodes])],
  };
}
