import { createDutyInput, getValue, toBaseUtc } from '@test/duty/dutyFixtures';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { calculateCrewDuty } from './calculateCrewDuty';

function calculateDuty(cutoffTime, applicableRegulation = null, overrides = {}) {
  const input = createDutyInput('12:00', { lastCutoffUtc: toBaseUtc(cutoffTime), ...overrides });
  return calculateCrewDuty(input, { ...DEFAULT_SETTINGS, applicableRegulation });
}

it.each([
  ['12:00', 'endNotAfterStart'],
  ['12:01', undefined],
  ['12:00+2', undefined],
  ['12:01+2', 'spanTooLong'],
])('a cut-off at %s after a 12:00 report has errorCode %s', (cutoffTime, errorCode) => {
  expect(calculateDuty(cutoffTime).errorCode).toBe(errorCode);
});

it('rejects an unknown cutoffTimeZone', () => {
  const result = calculateDuty('18:00', null, { cutoffTimeZone: 'Mars/Gale' });

  expect(result.errorCode).toBe('unknownTimeZone');
});

it('gives no rest while applicableRegulation is unset', () => {
  expect(getValue(calculateDuty('18:00')).minimumRest).toBeNull();
});

it.each(['law', 'A', 'D'])('adds counted duty to the elapsed time under %s', (regulation) => {
  expect(getValue(calculateDuty('19:45', regulation))).toMatchObject({
    dutyMin: 495,
    countedDuty: { nightRawMin: 105, totalDutyMin: 510 },
  });
});

it.each([null, 'B', 'C', 'E'])('gives no counted duty under %s', (regulation) => {
  expect(getValue(calculateDuty('19:45', regulation)).countedDuty).toBeNull();
});

it.each([
  ['America/Sao_Paulo', 0],
  ['America/Manaus', 30],
])('reads the post-flight ground window in cutoffTimeZone %s', (cutoffTimeZone, dayMin) => {
  const duty = getValue(calculateDuty('22:00', 'law', { cutoffTimeZone }));

  expect(duty.countedDuty.postFlightDayMin).toBe(dayMin);
});
