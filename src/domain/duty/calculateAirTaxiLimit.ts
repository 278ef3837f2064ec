import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { AirTaxiInput, CrewType } from '@/models/dutyInput';
import type { DutyLimit } from '@/models/dutyOutput';
import type { AppSettings } from '@/models/settings';
import { createDutyLimit, type LimitRule } from './dutyLimit';
import { createElapsedPlan, createStatutoryPlan, hasUnknownTimeZone } from './dutyPlan';
import { HELICOPTER_FLIGHT_HOURS, STATUTORY_LIMITS, toMinutes } from './limitTables';
import { addStatutoryWarning, type StatutoryCutoffs } from './statutoryWarning';

export function calculateAirTaxiLimit(
  input: AirTaxiInput,
  settings: AppSettings,
): Result<DutyLimit, 'unknownTimeZone'> {
  if (hasUnknownTimeZone(input, settings)) return createFailure('unknownTimeZone');
  if (settings.ruleProfile === 'statutory') {
    return createSuccess(createStatutoryLimit(input, settings));
  }

  const operatorRule: LimitRule = {
    regulation: 'law',
    plan: createElapsedPlan(input, settings),
    maxDutyMin: settings.operatorDutyLimitsMin[input.crewType],
    maxFlightMin: getStatutoryFlightLimitMin(input.crewType, settings),
    citationIds: ['art37', 'art32'],
  };
  const operatorLimit = createDutyLimit(operatorRule, input, settings);
  return createSuccess(addStatutoryWarning(operatorLimit, findStatutoryCutoffs(input, settings)));
}

/** Returns art. 37's cut-offs for an uninterrupted duty, whichever profile is selected. */
export function findStatutoryCutoffs(input: AirTaxiInput, settings: AppSettings): StatutoryCutoffs {
  const { latestCutoffUtc, extension } = createStatutoryLimit(input, settings);
  return { latestCutoffUtc, extendedCutoffUtc: extension.latestCutoffUtc };
}

export function getStatutoryFlightLimitMin(crewType: CrewType, settings: AppSettings): number {
  const [, flightHours] = STATUTORY_LIMITS[crewType];
  return toMinutes(
    settings.aircraftCategory === 'helicopter' ? HELICOPTER_FLIGHT_HOURS : flightHours,
  );
}

function createStatutoryLimit(input: AirTaxiInput, settings: AppSettings): DutyLimit {
  const [dutyHours] = STATUTORY_LIMITS[input.crewType];
  const rule: LimitRule = {
    regulation: 'law',
    plan: createStatutoryPlan(input, settings),
    maxDutyMin: toMinutes(dutyHours),
    maxFlightMin: getStatutoryFlightLimitMin(input.crewType, settings),
    citationIds: ['art37', 'art32'],
  };
  return createDutyLimit(rule, input, settings);
}
