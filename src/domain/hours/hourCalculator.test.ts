import fc from 'fast-check';
import { MAX_TERM_COUNT } from '@/models/hourOperation';
import {
  applyKey,
  formatExpression,
  getRunningTotalMin,
  INITIAL_CALCULATOR_STATE,
  reuseResult,
} from './hourCalculator';
import { formatHours } from './hourExpression';

const NAMED_KEYS = { '<': 'backspace', C: 'clear', D: '00' };

function pressKeys(keys, state = INITIAL_CALCULATOR_STATE) {
  return [...keys].map((key) => NAMED_KEYS[key] ?? key).reduce(applyKey, state);
}

it.each([
  ['', '', '00:00'],
  ['0130-0245=', '01:30 − 02:45', '−01:15'],
  ['130-', '01:30 −', '01:30'],
  ['130+45', '01:30 + 00:45', '02:15'],
  ['2D+1D=', '02:00 + 01:00', '03:00'],
  ['130+-30=', '01:30 − 00:30', '01:00'],
  ['-130+30=', '−01:30 + 00:30', '−01:00'],
  ['130+30+=', '01:30 + 00:30', '02:00'],
  ['130-245=+15=', '−01:15 + 00:15', '−01:00'],
  ['130+30=5', '00:05', '00:05'],
  ['999959+999959=+1=', '19999:58 + 00:01', '19999:59'],
  ['1830', '18:30', '18:30'],
  ['130+45<', '01:30 + 00:04', '01:34'],
  ['130+<', '01:30', '01:30'],
  ['130+45=<<0=', '01:30 + 00:40', '02:10'],
  ['130+45C', '', '00:00'],
])('shows after %j the expression %j and the total %s', (keys, expression, total) => {
  const state = pressKeys(keys);

  expect(formatExpression(state)).toBe(expression);
  expect(formatHours(getRunningTotalMin(state))).toBe(total);
});

it('has no running total while the minutes exceed 59', () => {
  expect(getRunningTotalMin(pressKeys('130+175'))).toBeNull();
});

it.each([
  ['175', '+', 'invalidMinutes'],
  ['1+175', '=', 'invalidMinutes'],
  ['999959', '1', 'entryTooLong'],
  [`${'1+'.repeat(MAX_TERM_COUNT - 1)}1`, '+', 'tooManyTerms'],
])('refuses a key without losing input (case %#)', (keys, refusedKey, errorCode) => {
  const state = pressKeys(keys);

  expect(pressKeys(refusedKey, state)).toEqual({ ...state, errorCode });
});

it('does not evaluate a single term', () => {
  expect(pressKeys('130=')).toEqual(pressKeys('130'));
});

it.each([
  ['', 557, '09:17'],
  ['', -75, '−01:15'],
  ['8235+', 557, '82:35 + 09:17'],
  ['200+', -75, '02:00 − 01:15'],
  ['200-', -75, '02:00 + 01:15'],
  ['1+1=', 557, '09:17'],
])('after %j reuses %i minutes as %j', (keys, resultMin, expression) => {
  expect(formatExpression(reuseResult(pressKeys(keys), resultMin))).toBe(expression);
});

it.each([
  ['', 45, '130', '01:30'],
  ['', -75, '130', '01:30'],
  ['200+', -75, '<30', '02:00 + 00:30'],
  ['200+', 45, '+130', '02:00 + 00:45 + 01:30'],
])('after %j and a reused %i, reads the keys %j as %j', (keys, resultMin, nextKeys, expression) => {
  const state = pressKeys(nextKeys, reuseResult(pressKeys(keys), resultMin));

  expect(formatExpression(state)).toBe(expression);
});

it('keeps the typed operator when a second reused result replaces a negative one', () => {
  const state = reuseResult(reuseResult(pressKeys('200+'), -75), 30);

  expect(formatExpression(state)).toBe('02:00 + 00:30');
});

it('keeps an integer total and a well-formed expression for any keys', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0123456789D+-=<C'), { size: 'medium' }), (keys) => {
      const state = pressKeys(keys);

      expect(Number.isInteger(getRunningTotalMin(state) ?? 0)).toBe(true);
      expect(formatExpression(state)).toMatch(/^−?(\d{2,}:\d\d( [+−] ?)?)*$/);
    }),
    { numRuns: 1000 },
  );
});
