import { overlapsWocl } from '@/domain/duty/bodyClock';
import { measureLength } from '@/domain/duty/dutyLength';
import { toMinutes } from '@/domain/time/duration';
import { createFatigueStandby, MAX_STANDBY_AND_DUTY_MIN } from './fatigueRules';
import { createStatutoryCumulativeLimits, HELICOPTER_FLIGHT_HOURS } from './law';
import { createOnDemandRuleSet, REST_AFTER_NIGHT_MIN } from './onDemandRules';
import { ALL_CREWS, type RuleSet, SINGLE_CREW, type TableQuery } from './ruleSet';
import { STATUTORY_NIGHT } from './statutoryNight';
import { applyLimitStep, createTableLimit, type LimitCell, type TableLimit } from './tableLimit';

/** Single crews, by number of pilots. */
export const TABLE_D2: Record<1 | 2, LimitCell> = { 1: [12, 9.5], 2: [14, 11.5] };
/** Aeroplanes only. */
export const TABLE_D3: Record<'augmented' | 'double', LimitCell> = {
  augmented: [14, 12],
  double: [18, 16],
};

/** D117.7(b): single-crew duties above thresholdMin, never two in succession. */
export const APPENDIX_D_LONG_DUTY = { thresholdMin: toMinutes(11), maxCountIn168Hours: 2 };

/** D117.19(a)(3)(i). */
export const ONE_PILOT_MAX_STANDBY_AND_DUTY_MIN = toMinutes(14);

function readTable({ duty, context, aircraftCategory }: TableQuery): TableLimit | null {
  const { crewType, pilotCount = 1 } = duty.entry;
  const isHelicopter = aircraftCategory === 'helicopter';
  if (crewType !== 'single') {
    return isHelicopter ? null : createTableLimit(TABLE_D3[crewType], 'tableD3');
  }

  const [dutyHours, flightHours] = TABLE_D2[pilotCount];
  const cell: LimitCell = [dutyHours, isHelicopter ? HELICOPTER_FLIGHT_HOURS : flightHours];
  const limit = createTableLimit(cell, 'tableD2', { conditionCodes: ['aeromedicalLongDuty'] });
  const { thresholdMin, maxCountIn168Hours } = APPENDIX_D_LONG_DUTY;
  const mayBeLong =
    !context.isPreviousDutyLong && context.longDutyCountIn168Hours < maxCountIn168Hours;
  if (mayBeLong) return limit;
  return applyLimitStep(limit, {
    code: 'longDuty',
    maxDutyMin: thresholdMin,
    citationId: 'D117.7',
  });
}

const SHARED = createOnDemandRuleSet('D', ({ duty, context }) =>
  overlapsWocl(duty, context) ? REST_AFTER_NIGHT_MIN : 0,
);

/** RBAC 117, Appendix D: aeromedical operations. */
export const APPENDIX_D: RuleSet = {
  ...SHARED,
  inputs: {
    ...SHARED.inputs,
    pilotCount: SINGLE_CREW,
    aircraftCategory: ALL_CREWS,
    standby: ALL_CREWS,
  },
  night: STATUTORY_NIGHT,
  readTable,
  scopeCitationId: 'D117.13',
  isLongDuty: (duty, { settings }) =>
    measureLength(duty, settings).lengthMin > APPENDIX_D_LONG_DUTY.thresholdMin,
  standby: createFatigueStandby('D', {
    limitsLargerCrews: true,
    getMaxTotalMin: (pilotCount) =>
      pilotCount === 1 ? ONE_PILOT_MAX_STANDBY_AND_DUTY_MIN : MAX_STANDBY_AND_DUTY_MIN,
  }),
  cumulativeLimits: createStatutoryCumulativeLimits('D117.25', 'D117.27'),
};
