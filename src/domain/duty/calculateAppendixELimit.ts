import { MINUTES_PER_DAY } from '@/constants/time';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { resolveDailyWindow } from '@/domain/time/dailyWindow';
import { toPeriod } from '@/domain/time/interval';
import { type AppendixEInput, LEG_COUNT_RANGE } from '@/models/dutyInput';
import type { ConditionCode, DutyLimit } from '@/models/dutyOutput';
import { type AppSettings, isIntegerInRange } from '@/models/settings';
import { createDutyLimit, type LimitRule } from './dutyLimit';
import { createElapsedPlan, hasUnknownTimeZone } from './dutyPlan';
import { WOCL_WINDOW } from './dutyWindows';
import { APPENDIX_E_AUGMENTED_DUTY_HOURS, EXTENSION_MIN, TABLE_E2, toMinutes } from './limitTables';

export type AppendixEErrorCode = 'operatorNotAuthorised' | 'unknownTimeZone' | 'legCountOutOfRange';

export function calculateAppendixELimit(
  input: AppendixEInput,
  settings: AppSettings,
): Result<DutyLimit, AppendixEErrorCode> {
  if (!input.operatorAuthorised) return createFailure('operatorNotAuthorised');
  if (hasUnknownTimeZone(input, settings)) return createFailure('unknownTimeZone');
  if (!isIntegerInRange(input.legCount, LEG_COUNT_RANGE))
    return createFailure('legCountOutOfRange');

  const plan = createElapsedPlan(input, settings);
  const woclIntervals = resolveDailyWindow(
    WOCL_WINDOW,
    input.usesLocalWocl ? input.timeZone : settings.baseTimeZone,
    { fromMin: plan.reportMin, toMin: plan.reportMin + 2 * MINUTES_PER_DAY },
  );
  const rule = { regulation: 'E', plan, woclIntervals } as const;
  if (input.crewType === 'single') return createSuccess(limitSingleCrew(rule, input, settings));

  const augmentedRule: LimitRule = {
    ...rule,
    maxDutyMin: toMinutes(APPENDIX_E_AUGMENTED_DUTY_HOURS),
    maxFlightMin: null,
    citationIds: ['E117.13'],
    conditionCodes: ['cockpitTimeLimit'],
  };
  return createSuccess(createDutyLimit(augmentedRule, input, settings));
}

function limitSingleCrew(
  rule: Required<Pick<LimitRule, 'regulation' | 'plan' | 'woclIntervals'>>,
  input: AppendixEInput,
  settings: AppSettings,
): DutyLimit {
  const [nextWocl] = rule.woclIntervals;
  if (!nextWocl) throw new RangeError(`No WOCL follows reportUtc ${input.reportUtc}`);

  const { outsideWocl, inWocl } = TABLE_E2[input.isLongDuty ? 'long' : 'standard'];
  // Ending at 02:00 already touches the WOCL (E117.7(c)(2)), so a duty outside it ends by 01:59.
  const untilWoclMin = nextWocl.fromMin - 1 - rule.plan.reportMin;
  const findLongestDutyMin = (extensionMin: number): number =>
    Math.max(
      toMinutes(inWocl[0]) + extensionMin,
      Math.min(toMinutes(outsideWocl[0]) + extensionMin, untilWoclMin),
    );

  const maxDutyMin = findLongestDutyMin(0);
  const touchesWocl = maxDutyMin > untilWoclMin;
  const isEndedByWocl = !touchesWocl && maxDutyMin < toMinutes(outsideWocl[0]);
  const [, flightHours] = touchesWocl ? inWocl : outsideWocl;

  const conditionCodes: ConditionCode[] = [];
  if (touchesWocl) conditionCodes.push('woclReducesLimit');
  if (isEndedByWocl) conditionCodes.push('woclEndsDuty');
  if (input.isLongDuty) conditionCodes.push('longDuty');

  const singleCrewRule: LimitRule = {
    ...rule,
    maxDutyMin,
    maxFlightMin: flightHours === null ? null : toMinutes(flightHours),
    extendedDutyMin: findLongestDutyMin(EXTENSION_MIN),
    citationIds: ['tableE2'],
    conditionCodes,
  };
  const limit = createDutyLimit(singleCrewRule, input, settings);
  if (!isEndedByWocl) return limit;
  // The timeline goes on through the WOCL, to show what ends the duty.
  const woclPeriod = toPeriod({ ...nextWocl, toMin: nextWocl.toMin - 1 });
  return { ...limit, segments: [...limit.segments, { ...woclPeriod, kind: 'wocl' }] };
}
