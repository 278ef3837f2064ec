import { RULE_EDITION } from '@/constants/citations';
import { calculateCrewDuty } from '@/domain/duty/calculateCrewDuty';
import { calculateSplitDuty } from '@/domain/duty/calculateSplitDuty';
import { calculateFlightTime } from '@/domain/flight/calculateFlightTime';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { addMinutes, BASE_TIME_ZONE, getValue, toDurationMin } from '../duty/dutyFixtures';

let recordCount = 0;

/** Returns the instant of "MM-DD HH:MM" in 2027, or of "YYYY-MM-DD HH:MM", in São Paulo. */
export function toBaseInstant(dateTimeText) {
  const fullText = dateTimeText.length === 11 ? `2027-${dateTimeText}` : dateTimeText;
  return new Date(`${fullText.replace(' ', 'T')}:00-03:00`).toISOString();
}

export function createRecord(kind, calculate, inputs, settingOverrides = {}) {
  const settings = { ...DEFAULT_SETTINGS, ...settingOverrides };
  recordCount += 1;
  return {
    id: `record-${recordCount}`,
    kind,
    title: `Registro ${recordCount}`,
    inputs,
    outputs: getValue(calculate(inputs, settings)),
    settings,
    ruleEdition: RULE_EDITION,
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

/** A flight of `duration` ("H:MM"), with sunrise at 06:00 and sunset at 18:00. */
export function createFlightRecord(start, duration, inputOverrides = {}, settings = {}) {
  const startUtc = toBaseInstant(start);
  const inputs = {
    basis: 'block',
    mode: 'manual',
    startUtc,
    endUtc: addMinutes(startUtc, toDurationMin(duration)),
    timeZone: BASE_TIME_ZONE,
    sunType: 'civil',
    sunriseLocal: '06:00',
    sunsetLocal: '18:00',
    ...inputOverrides,
  };
  return createRecord('flight', calculateFlightTime, inputs, settings);
}

function createDutyInputs(report, duration) {
  const reportUtc = toBaseInstant(report);
  const lastCutoffUtc = addMinutes(reportUtc, toDurationMin(duration) - 30);
  return { reportUtc, lastCutoffUtc, timeZone: BASE_TIME_ZONE, international: false };
}

/** A domestic duty whose `duration` ("H:MM") includes the 30 min after the cut-off. */
export function createDutyRecord(report, duration, inputOverrides = {}, settings = {}) {
  const inputs = { ...createDutyInputs(report, duration), ...inputOverrides };
  return createRecord('duty', calculateCrewDuty, inputs, settings);
}

/** As `createDutyRecord`, with an interruption of `breakMin` from 2 h after the report. */
export function createSplitRecord(report, duration, breakMin, inputOverrides = {}, settings = {}) {
  const dutyInputs = createDutyInputs(report, duration);
  const inputs = {
    ...dutyInputs,
    serviceType: 'taxi',
    breakStartUtc: addMinutes(dutyInputs.reportUtc, 120),
    breakEndUtc: addMinutes(dutyInputs.reportUtc, 120 + breakMin),
    ...inputOverrides,
  };
  return createRecord('split', calculateSplitDuty, inputs, settings);
}
