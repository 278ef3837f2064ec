import { parsePriorMinutes, setPriorMinutes } from './priorHours';

it.each([
  ['', undefined],
  ['0', 0],
  [' 45:30 ', 2730],
  ['45h', 2700],
  ['45', 'ambiguous'],
  ['45,5', 'invalid'],
  ['672:00', 672 * 60],
  ['672:01', 'tooLong'],
])('reads "%s" for February as %s', (text, expected) => {
  expect(parsePriorMinutes(text, '2027-02')).toBe(expected);
});

it('keeps the other figure of a month', () => {
  const field = { month: '2027-03', name: 'flightMin' } as const;

  expect(setPriorMinutes({ '2027-03': { workMin: 60 } }, field, 30)).toEqual({
    '2027-03': { workMin: 60, flightMin: 30 },
  });
});

it('removes a month whose last figure is cleared', () => {
  const field = { month: '2027-03', name: 'workMin' } as const;

  expect(setPriorMinutes({ '2027-03': { workMin: 60 } }, field, undefined)).toEqual({});
});
