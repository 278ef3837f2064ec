import {
  AGREEMENT_SETTINGS,
  createDutyInput,
  getValue,
  toBaseUtc,
  toDurationMin,
} from '@test/duty/dutyFixtures';
import { calculateAppendixELimit } from './calculateAppendixELimit';

function getLimit(reportTime, overrides = {}) {
  const input = createDutyInput(reportTime, overrides);
  return getValue(calculateAppendixELimit(input, AGREEMENT_SETTINGS));
}

it.each([
  ['06:00', '11:30', 600, 'woclReducesLimit'],
  ['06:01', '14:00', 630, undefined],
  ['11:59', '14:00', 630, undefined],
  ['12:00', '13:59', 630, 'woclEndsDuty'],
  ['14:29', '11:30', 630, 'woclEndsDuty'],
  ['14:30', '11:30', 600, 'woclReducesLimit'],
  ['01:59', '11:30', 600, 'woclReducesLimit'],
  ['02:00', '11:30', 600, 'woclReducesLimit'],
])('limits a standard duty from %s to %s', (reportTime, duty, maxFlightMin, conditionCode) => {
  const limit = getLimit(reportTime);

  expect(limit).toMatchObject({ maxDutyMin: toDurationMin(duty), maxFlightMin });
  expect(limit.conditionCodes.find((code) => code.startsWith('wocl'))).toBe(conditionCode);
});

it.each([
  ['06:00', '12:30', 630],
  ['06:01', '15:00', null],
  ['10:59', '15:00', null],
  ['11:00', '14:59', null],
  ['13:29', '12:30', null],
  ['13:30', '12:30', 630],
])('limits a long duty from %s to %s', (reportTime, duty, maxFlightMin) => {
  expect(getLimit(reportTime, { isLongDuty: true })).toMatchObject({
    maxDutyMin: toDurationMin(duty),
    maxFlightMin,
    conditionCodes: expect.arrayContaining(['longDuty']),
  });
});

it.each([
  ['10:59', '00:29+1', '01:29+1'],
  ['11:00', '00:30+1', '01:29+1'],
  ['12:00', '01:29+1', '01:29+1'],
  ['13:29', '01:29+1', '01:29+1'],
  ['13:30', '01:29+1', '01:30+1'],
  ['14:30', '01:30+1', '02:30+1'],
])('extends a duty from %s, with cut-off %s, to %s', (reportTime, cutoffTime, extendedTime) => {
  expect(getLimit(reportTime)).toMatchObject({
    latestCutoffUtc: toBaseUtc(cutoffTime),
    extension: { latestCutoffUtc: toBaseUtc(extendedTime), citationId: 'E117.17' },
  });
});

it.each(['augmented', 'double'])('gives a %s crew 20 h through the WOCL', (crewType) => {
  expect(getLimit('20:00', { crewType, international: true })).toMatchObject({
    maxDutyMin: 1200,
    maxFlightMin: null,
    conditionCodes: ['cockpitTimeLimit'],
    extension: { latestCutoffUtc: toBaseUtc('16:15+1') },
  });
});

it('gives the same limit for 1 and 10 legs', () => {
  expect(getLimit('08:00', { legCount: 10 })).toEqual(getLimit('08:00', { legCount: 1 }));
});

it.each([0, 11])('rejects legCount %d', (legCount) => {
  const result = calculateAppendixELimit(
    createDutyInput('08:00', { legCount }),
    AGREEMENT_SETTINGS,
  );

  expect(result).toEqual({ ok: false, errorCode: 'legCountOutOfRange' });
});

it('appends the WOCL to the segments of a duty that it ends', () => {
  expect(getLimit('13:00').segments.at(-1)).toEqual({
    kind: 'wocl',
    fromUtc: toBaseUtc('02:00+1'),
    toUtc: toBaseUtc('06:00+1'),
  });
});

it('ends a duty before 03:00 on the night that daylight saving skips 02:00', () => {
  const limit = getLimit('13:00', {
    reportUtc: '2027-03-13T18:00:00.000Z',
    timeZone: 'America/New_York',
    usesLocalWocl: true,
  });

  expect(limit.dutyEndUtc).toBe('2027-03-14T06:59:00.000Z');
});
