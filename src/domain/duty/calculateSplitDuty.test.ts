import {
  addMinutes,
  createDutyInput,
  getValue,
  OPERATOR_SETTINGS,
  toBaseUtc,
} from '@test/duty/dutyFixtures';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { calculateSplitDuty } from './calculateSplitDuty';

/** Reports at 06:00 and interrupts the duty at 08:00. */
function calculateSplit(breakMin, overrides = {}, settings = DEFAULT_SETTINGS) {
  const breakStartUtc = toBaseUtc('08:00');
  const interruption = { breakStartUtc, breakEndUtc: addMinutes(breakStartUtc, breakMin) };
  const input = createDutyInput('06:00', { serviceType: 'taxi', ...interruption, ...overrides });
  return calculateSplitDuty(input, settings);
}

function getSplit(...args) {
  return getValue(calculateSplit(...args));
}

it.each([
  ['statutory', 180, 'breakTooShort'],
  ['statutory', 181, undefined],
  ['statutory', 599, undefined],
  ['statutory', 600, 'breakTooLong'],
  ['operator', 179, 'breakTooShort'],
  ['operator', 180, undefined],
  ['operator', 600, undefined],
  ['operator', 601, 'breakTooLong'],
])('under %s, %d min of interruption has errorCode %s', (ruleProfile, breakMin, errorCode) => {
  const result = calculateSplit(breakMin, {}, { ...DEFAULT_SETTINGS, ruleProfile });

  expect(result.errorCode).toBe(errorCode);
});

it.each([
  ['reportUtc', '08:00', 'breakStartNotAfterReport'],
  ['reportUtc', '07:59', undefined],
  ['breakEndUtc', '08:00', 'breakEndNotAfterStart'],
  ['lastCutoffUtc', '12:00', 'cutoffNotAfterBreak'],
  ['lastCutoffUtc', '12:01', undefined],
  ['lastCutoffUtc', '06:00+2', undefined],
  ['lastCutoffUtc', '06:01+2', 'spanTooLong'],
])('%s at %s has errorCode %s', (fieldName, clockTime, errorCode) => {
  expect(calculateSplit(240, { [fieldName]: toBaseUtc(clockTime) }).errorCode).toBe(errorCode);
});

it.each([
  [359, 'breakNeedsRestPlace'],
  [360, 'breakNeedsPrivateRoom'],
])('states for %d min of interruption the condition %s', (breakMin, conditionCode) => {
  expect(getSplit(breakMin).conditionCodes).toEqual([
    'breakAwayFromBase',
    conditionCode,
    'strictNightReading',
  ]);
});

it.each([
  ['18:00', 0],
  ['18:01', 2],
])('gives a cut-off at %s an excessMin of %d', (cutoffTime, excessMin) => {
  // 181 min of interruption count as 91, so the duty grows by 90 min.
  expect(getSplit(181, { lastCutoffUtc: toBaseUtc(cutoffTime) })).toMatchObject({
    excessMin,
    latestCutoffUtc: toBaseUtc('18:00'),
  });
});

it('converts the night time of the extension', () => {
  expect(getSplit(181).extension.latestCutoffUtc).toBe(toBaseUtc('18:52'));
});

it.each([
  ['14:28', '18:29'],
  ['14:29', null],
])('after an interruption from %s for 4 h, latestCutoffUtc is %s', (breakStart, cutoffTime) => {
  const breakStartUtc = toBaseUtc(breakStart);
  const { latestCutoffUtc } = getSplit(240, {
    breakStartUtc,
    breakEndUtc: addMinutes(breakStartUtc, 240),
  });

  expect(latestCutoffUtc).toBe(cutoffTime && toBaseUtc(cutoffTime));
});

it('ignores the operator settings under the statutory profile', () => {
  const settings = { ...DEFAULT_SETTINGS, breakCreditRatio: 1, nightStart: '12:00' };

  expect(getSplit(240, {}, settings)).toEqual(getSplit(240));
});

it('selects the rest band with the whole interruption', () => {
  const settings = { ...DEFAULT_SETTINGS, applicableRegulation: 'law' };
  const getRest = (cutoffTime) =>
    getSplit(240, { lastCutoffUtc: toBaseUtc(cutoffTime) }, settings).minimumRest;

  expect(getRest('17:30').restMin).toBe(720);
  expect(getRest('17:31').restMin).toBe(960);
});

describe('operator profile', () => {
  it('credits an exact product without rounding it up', () => {
    const settings = { ...OPERATOR_SETTINGS, breakCreditRatio: 0.55 };

    expect(getSplit(200, {}, settings).breakCreditMin).toBe(110);
  });

  it('never credits less than breakCreditRatio', () => {
    const settings = { ...OPERATOR_SETTINGS, breakCreditRatio: 0.664 };

    expect(getSplit(500, {}, settings).breakCreditMin).toBe(332);
  });

  it('warns with the credited statutory cut-off when the law accepts the interruption', () => {
    const split = getSplit(181, {}, OPERATOR_SETTINGS);

    expect(split.statutoryCutoffUtc).toBe(toBaseUtc('18:00'));
    expect(split.conditionCodes).not.toContain('breakOutsideLaw');
  });

  it.each([180, 600])('warns with the uncredited cut-off for %d min', (breakMin) => {
    expect(getSplit(breakMin, {}, OPERATOR_SETTINGS)).toMatchObject({
      statutoryCutoffUtc: toBaseUtc('16:30'),
      extension: { statutoryCutoffUtc: toBaseUtc('17:30') },
      conditionCodes: expect.arrayContaining(['breakOutsideLaw']),
    });
  });

  it('warns with the uncredited cut-off when the law allows no flight after the interruption', () => {
    const interruption = { breakStartUtc: toBaseUtc('15:00'), breakEndUtc: toBaseUtc('19:00') };

    expect(getSplit(240, interruption, OPERATOR_SETTINGS)).toMatchObject({
      latestCutoffUtc: toBaseUtc('20:30'),
      statutoryCutoffUtc: toBaseUtc('16:30'),
    });
  });
});
