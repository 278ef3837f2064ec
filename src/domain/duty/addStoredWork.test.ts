import { createDutyInput, getValue } from '@test/duty/dutyFixtures';
import {
  AIR_TAXI_SETTINGS,
  createDuty,
  createLeg,
  createPeriod,
  toUtc,
} from '@test/today/dutyBuilders';
import { calculateCrewDuty } from './calculateCrewDuty';
import { findCalculationFindings } from './findCalculationFindings';

/** From 06:00 to 18:00 with its post-flight time, 5 h of which are an interruption. */
function createStoredDuty(outboundRoute = 'GRU-BSB', returnRoute = 'BSB-GRU') {
  const legs = [
    createLeg(outboundRoute, '08:00', '09:30'),
    createLeg(returnRoute, '16:00', '17:30'),
  ];
  return createDuty('06:00', legs, { interruption: createPeriod('10:00', '15:00') });
}

function createInput(reportTime, cutoffTime) {
  return createDutyInput(reportTime, { lastCutoffUtc: toUtc(cutoffTime) });
}

function getCountedMin(input, storedDuty) {
  return getValue(calculateCrewDuty(input, AIR_TAXI_SETTINGS, [storedDuty])).countedDuty
    .totalDutyMin;
}

it('counts half of the interruption of the stored duty', () => {
  expect(getCountedMin(createInput('06:00', '17:30'), createStoredDuty())).toBe(570);
});

it('counts the whole of a stored interruption at the base', () => {
  const storedDuty = createStoredDuty('BSB-GRU', 'GRU-BSB');

  expect(getCountedMin(createInput('06:00', '17:30'), storedDuty)).toBe(720);
});

it('ignores the legs and the interruption that end after the typed cut-off', () => {
  expect(getCountedMin(createInput('06:00', '14:00'), createStoredDuty())).toBe(510);
});

it.each(['06:00', '05:50', '06:10'])('gives the stored duty, typed from %s, no finding', (time) => {
  const query = { kind: 'duty', inputs: createInput(time, '17:30'), settings: AIR_TAXI_SETTINGS };

  expect(findCalculationFindings(query, [createStoredDuty()])).toEqual([]);
});
