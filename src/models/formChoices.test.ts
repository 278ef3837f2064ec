import { removeOverriddenChoices } from './formChoices';

const choices = { flight: { basis: 'air', speedKt: 250, sunType: 'exact' } } as const;

it('removes only the choice whose setting changed', () => {
  const remainingChoices = removeOverriddenChoices(choices, { defaultSpeedKt: 400 });

  expect(remainingChoices).toEqual({ flight: { basis: 'air', sunType: 'exact' } });
});

it('returns the same object when no changed setting has a choice', () => {
  expect(removeOverriddenChoices(choices, { theme: 'dark', crewRole: 'cabin' })).toBe(choices);
});
