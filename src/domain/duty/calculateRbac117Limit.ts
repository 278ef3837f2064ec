import { createFailure, createSuccess, type Result } from '@/domain/result';
import { toLocalTime } from '@/domain/time/zone';
import { type Appendix, LEG_COUNT_RANGE, type Rbac117Input } from '@/models/dutyInput';
import type { ConditionCode, DutyLimit } from '@/models/dutyOutput';
import { type AppSettings, isIntegerInRange } from '@/models/settings';
import { createDutyLimit, type LimitRule } from './dutyLimit';
import { createElapsedPlan, createStatutoryPlan, hasUnknownTimeZone } from './dutyPlan';
import { findLimitRows } from './limitRows';
import {
  APPENDIX_A_EXTRA_LEG_COUNTS,
  APPENDIX_A_HELICOPTER_FLIGHT_HOURS,
  APPENDIX_A_LIMITS,
  APPENDIX_B_AUGMENTED_EXTENSION_MIN,
  AUGMENTED_MAX_LEG_COUNT,
  COMPLEX_OPERATION_ZONE_COUNT,
  EXTENSION_MIN,
  HELICOPTER_FLIGHT_HOURS,
  TABLE_D2,
  TABLE_D3,
  THREE_LEG_CAP,
  toMinutes,
  UNKNOWN_ACCLIMATISATION_REDUCTION_MIN,
} from './limitTables';

export type Rbac117ErrorCode = 'unknownTimeZone' | 'legCountOutOfRange' | 'noLimitRow';

/** Returns null where the appendix has no limit for the input. */
type RuleSelector = (input: Rbac117Input, settings: AppSettings) => LimitRule | null;

const RULE_SELECTORS: Record<Appendix, RuleSelector> = {
  A: selectAppendixARule,
  B: selectAppendixBRule,
  C: selectAppendixCRule,
  D: selectAppendixDRule,
};

export function calculateRbac117Limit(
  input: Rbac117Input,
  settings: AppSettings,
): Result<DutyLimit, Rbac117ErrorCode> {
  if (hasUnknownTimeZone(input, settings)) return createFailure('unknownTimeZone');
  if (!isIntegerInRange(input.legCount, LEG_COUNT_RANGE))
    return createFailure('legCountOutOfRange');
  const rule = RULE_SELECTORS[input.appendix](input, settings);
  return rule ? createSuccess(createDutyLimit(rule, input, settings)) : createFailure('noLimitRow');
}

function selectAppendixARule(input: Rbac117Input, settings: AppSettings): LimitRule | null {
  const { cell, legCount } = APPENDIX_A_LIMITS[input.crewType];
  const rule: LimitRule = {
    regulation: 'A',
    plan: createStatutoryPlan(input, settings),
    maxDutyMin: toMinutes(cell[0]),
    maxFlightMin: toMinutes(cell[1]),
    citationIds: ['tableA4', 'tableA1'],
  };
  if (settings.aircraftCategory === 'helicopter') {
    return { ...rule, maxFlightMin: toMinutes(APPENDIX_A_HELICOPTER_FLIGHT_HOURS) };
  }
  if (input.crewType !== 'single') return input.legCount <= legCount ? rule : null;

  const maxLegCount = legCount + APPENDIX_A_EXTRA_LEG_COUNTS[settings.aircraftCategory];
  if (input.legCount <= maxLegCount) return rule;
  // A117.13(a)(1): one more leg, with 2 h more rest before the duty.
  if (input.legCount === maxLegCount + 1) return { ...rule, conditionCodes: ['extraLegNeedsRest'] };
  return null;
}

function selectAppendixBRule(input: Rbac117Input, settings: AppSettings): LimitRule | null {
  const tableRule = selectTableRule('B', input, settings);
  if (!tableRule) return null;

  const isSingleCrew = input.crewType === 'single';
  const { citationIds } = tableRule;
  const conditionCodes: ConditionCode[] = [];
  let { maxDutyMin, maxFlightMin } = tableRule;
  if (!input.acclimatised) {
    maxDutyMin -= UNKNOWN_ACCLIMATISATION_REDUCTION_MIN;
    maxFlightMin -= UNKNOWN_ACCLIMATISATION_REDUCTION_MIN;
    conditionCodes.push('unknownAcclimatisation');
    citationIds.push('B117.9');
  }
  const isCapped = !isSingleCrew && input.legCount === AUGMENTED_MAX_LEG_COUNT;
  if (isCapped && maxDutyMin > toMinutes(THREE_LEG_CAP[0])) {
    maxDutyMin = toMinutes(THREE_LEG_CAP[0]);
    maxFlightMin = toMinutes(THREE_LEG_CAP[1]);
    conditionCodes.push('threeLegCap');
    citationIds.push('B117.13');
  }
  const extensionMin = isSingleCrew ? EXTENSION_MIN : APPENDIX_B_AUGMENTED_EXTENSION_MIN;
  return { ...tableRule, maxDutyMin, maxFlightMin, citationIds, conditionCodes, extensionMin };
}

function selectAppendixCRule(input: Rbac117Input, settings: AppSettings): LimitRule | null {
  const isComplex =
    !input.acclimatised || (input.zonesCrossed ?? 0) >= COMPLEX_OPERATION_ZONE_COUNT;
  const tableRule = isComplex ? null : selectTableRule('C', input, settings);
  return tableRule && { ...tableRule, conditionCodes: ['nonComplexOperation'] };
}

function selectAppendixDRule(input: Rbac117Input, settings: AppSettings): LimitRule | null {
  const { crewType, pilotCount = 1 } = input;
  const isHelicopter = settings.aircraftCategory === 'helicopter';
  const isSingleCrew = crewType === 'single';
  if (isHelicopter && !isSingleCrew) return null;

  const [dutyHours, flightHours] = isSingleCrew ? TABLE_D2[pilotCount] : TABLE_D3[crewType];
  return {
    regulation: 'D',
    plan: createStatutoryPlan(input, settings),
    maxDutyMin: toMinutes(dutyHours),
    maxFlightMin: toMinutes(isHelicopter ? HELICOPTER_FLIGHT_HOURS : flightHours),
    citationIds: [isSingleCrew ? 'tableD2' : 'tableD3'],
    conditionCodes: isSingleCrew ? ['aeromedicalLongDuty'] : [],
  };
}

/** Tables B.1 to B.3 and C.1 already include the night conversion (B117.3, C117.3). */
function selectTableRule(
  appendix: 'B' | 'C',
  input: Rbac117Input,
  settings: AppSettings,
): (LimitRule & { maxFlightMin: number }) | null {
  const plan = createElapsedPlan(input, settings);
  const reportMinuteOfDay = toLocalTime(plan.reportMin, input.timeZone).minuteOfDay;
  const [row] = findLimitRows({ ...input, appendix, reportMinuteOfDay });
  if (!row) return null;
  const { reportFrom, reportTo, maxDutyMin, maxFlightMin, citationId } = row;
  return {
    regulation: appendix,
    plan,
    maxDutyMin,
    maxFlightMin,
    citationIds: [citationId],
    tableCell: { reportFrom, reportTo, maxDutyMin },
  };
}
