import { AGREEMENT_SETTINGS } from '@test/duty/dutyFixtures';
import cases from '@test/fixtures/cases/duty.json';
import {
  calculateAirTaxiLimit,
  calculateAppendixELimit,
  calculateCrewDuty,
  calculateCrewRest,
  calculateRbac117Limit,
  calculateSplitDuty,
  DEFAULT_SETTINGS,
} from '@/domain';

const ZONED_FUNCTIONS = {
  calculateAirTaxiLimit,
  calculateAppendixELimit,
  calculateCrewDuty,
  calculateRbac117Limit,
  calculateSplitDuty,
};
const FUNCTIONS = { ...ZONED_FUNCTIONS, calculateCrewRest };

it.each(cases)('$functionName: $name', (testCase) => {
  const { functionName, input, settings, expected, expectedErrorCode } = testCase;

  expect(FUNCTIONS[functionName](input, { ...AGREEMENT_SETTINGS, ...settings })).toMatchObject(
    expected ? { ok: true, value: expected } : { ok: false, errorCode: expectedErrorCode },
  );
});

describe.each(Object.entries(ZONED_FUNCTIONS))('%s', (functionName, calculate) => {
  const { input } = cases.find((testCase) => testCase.functionName === functionName);
  const failure = { ok: false, errorCode: 'unknownTimeZone' };

  it('rejects an unknown timeZone', () => {
    expect(calculate({ ...input, timeZone: 'Mars/Gale' }, DEFAULT_SETTINGS)).toEqual(failure);
  });

  it('rejects an unknown baseTimeZone', () => {
    expect(calculate(input, { ...DEFAULT_SETTINGS, baseTimeZone: 'Mars/Gale' })).toEqual(failure);
  });
});
