import { DEFAULT_SETTINGS } from '@/models/settings';

export const BASE_TIME_ZONE = 'America/Sao_Paulo';
/** The tables' own figures apply above 12 h only under a collective agreement. */
export const AGREEMENT_SETTINGS = { ...DEFAULT_SETTINGS, hasAgreementAbove12Hours: true };
export const OPERATOR_SETTINGS = { ...DEFAULT_SETTINGS, ruleProfile: 'operator' };

/** Returns the instant of "HH:MM" or "HH:MM+1" in São Paulo (UTC-3), on 10 March 2027. */
export function toBaseUtc(clockText) {
  const [clockTime, dayOffset = 0] = clockText.split('+');
  return addMinutes(`2027-03-10T${clockTime}:00-03:00`, Number(dayOffset) * 1440);
}

export function addMinutes(instant, minutes) {
  return new Date(Date.parse(instant) + minutes * 60_000).toISOString();
}

/** Returns the minutes of "H:MM". */
export function toDurationMin(durationText) {
  const [hours, minutes] = durationText.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns an input that every limit function accepts: a domestic single crew at its base. */
export function createDutyInput(reportTime, overrides = {}) {
  return {
    reportUtc: toBaseUtc(reportTime),
    timeZone: BASE_TIME_ZONE,
    international: false,
    crewType: 'single',
    crewRole: 'flight',
    restClass: 3,
    legCount: 2,
    acclimatised: true,
    operatorAuthorised: true,
    isLongDuty: false,
    usesLocalWocl: false,
    ...overrides,
  };
}

export function getValue(result) {
  if (!result.ok) throw new Error(`Expected a success, received errorCode ${result.errorCode}`);
  return result.value;
}
