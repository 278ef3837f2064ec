/** The calculations, as pure functions. The app imports each from its own module. */
export { calculateAirTaxiLimit } from './duty/calculateAirTaxiLimit';
export { calculateAppendixELimit } from './duty/calculateAppendixELimit';
export { calculateCrewDuty } from './duty/calculateCrewDuty';
export { calculateCrewRest } from './duty/calculateCrewRest';
export { calculateRbac117Limit } from './duty/calculateRbac117Limit';
export { calculateSplitDuty } from './duty/calculateSplitDuty';
export { calculateFlightTime } from './flight/calculateFlightTime';
export { formatDecimalHours, parseDecimalHours } from './time/decimalHours';
export { parseClockTime, parseDuration } from './time/typedTime';
export { DEFAULT_SETTINGS } from '@/models/settings';
export { calculateMonthTotals } from './roster/calculateMonthTotals';
export { checkRoster } from './roster/checkRoster';
