import { createFailure, createSuccess, type Result } from '@/domain/result';
import { findSpanError, type SpanErrorCode, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { CrewDutyInput } from '@/models/dutyInput';
import type { CrewDutyOutput } from '@/models/dutyOutput';
import type { AppSettings } from '@/models/settings';
import { countDuty } from './countedDuty';
import { convertsNightTime } from './dutyNight';
import { createElapsedPlan, createStatutoryPlan, hasUnknownTimeZone } from './dutyPlan';
import { createDutySegments } from './dutySegments';
import { calculateMinimumRest } from './minimumRest';

export type CrewDutyErrorCode = 'unknownTimeZone' | SpanErrorCode;

export function calculateCrewDuty(
  input: CrewDutyInput,
  settings: AppSettings,
): Result<CrewDutyOutput, CrewDutyErrorCode> {
  if (hasUnknownTimeZone(input, settings)) return createFailure('unknownTimeZone');
  const cutoffMin = toEpochMin(input.lastCutoffUtc);
  const spanErrorCode = findSpanError(toEpochMin(input.reportUtc), cutoffMin);
  if (spanErrorCode) return createFailure(spanErrorCode);

  const regulation = settings.applicableRegulation;
  const isCounted = convertsNightTime(regulation);
  const plan = (isCounted ? createStatutoryPlan : createElapsedPlan)(input, settings);
  const dutyEndMin = cutoffMin + plan.postFlightMin;
  return createSuccess({
    dutyMin: dutyEndMin - plan.reportMin,
    postFlightMin: plan.postFlightMin,
    dutyEndUtc: toUtcIso(dutyEndMin),
    countedDuty: isCounted ? countDuty(plan, cutoffMin) : null,
    segments: createDutySegments(plan, cutoffMin),
    minimumRest: regulation && calculateMinimumRest({ ...input, regulation, cutoffMin }, settings),
    conditionCodes: isCounted ? ['strictNightReading'] : [],
    citationIds: isCounted ? ['art35', 'art39'] : ['art35'],
  });
}
