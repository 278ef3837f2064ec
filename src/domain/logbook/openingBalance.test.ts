import { createBalanceDraft, parseBalanceDraft, parseCareerHours } from './openingBalance';

it.each([
  ['3000', 180_000],
  ['3.000', 180_000],
  [' 3000 h', 180_000],
  ['3000:30', 180_030],
  ['3.000h30', 180_030],
  ['3000,5', 180_030],
  ['3000.25', 180_015],
  ['21500:59', 1_290_059],
])('reads %j as %i minutes', (text, minutes) => {
  expect(parseCareerHours(text)).toBe(minutes);
});

it.each(['3,000', '3000:75', '3000:3', '300000', '-1', 'muitas'])('refuses %j', (text) => {
  expect(parseCareerHours(text)).toBeNull();
});

it('returns an unedited balance as it was', () => {
  const balance = {
    aircraftType: 'B738',
    role: 'copilot',
    blockMin: 180_030,
    nightMin: 45,
    ifrMin: 0,
    landingCount: 900,
  };

  expect(parseBalanceDraft(createBalanceDraft(balance))).toEqual({ balance, errors: {} });
});

it.each([
  [{ night: '10' }, { block: 'required' }],
  [{ block: '100', night: '100:01' }, { night: 'aboveTotal' }],
  [
    { block: '100', ifr: 'x', landings: '1,5' },
    { ifr: 'invalidHours', landings: 'invalidCount' },
  ],
])('refuses the draft %j', (fields, expectedErrors) => {
  expect(parseBalanceDraft({ ...createBalanceDraft(), ...fields }).errors).toEqual(expectedErrors);
});
