import fc from 'fast-check';
import { calculateMonthTotals, checkRoster } from '@/domain';
import { regulationSchema } from '@/models/settings';
import { checkReferenceRoster } from './reference/checkReferenceRoster';
import { createRosterArbitrary } from './rosterArbitrary';
import { summarizeRosterResult } from './summarizeRosterResult';

describe.each(regulationSchema.options)('under regulation %s', (regulation) => {
  const rosterArbitrary = fc.noBias(createRosterArbitrary(regulation));

  it('gives the cut-offs, rests and violations of the minute-by-minute reference', () => {
    const property = fc.property(rosterArbitrary, ({ entries, settings }) => {
      const { duties, violations } = checkReferenceRoster(entries, settings);

      expect(summarizeRosterResult(checkRoster(entries, settings))).toEqual({ duties, violations });
    });

    fc.assert(property, { numRuns: 25 });
  });

  it('gives the month totals of the minute-by-minute reference', () => {
    const property = fc.property(rosterArbitrary, ({ entries, settings }) => {
      const month = (entries[0].reportUtc ?? entries[0].startUtc).slice(0, 7);
      const expected = checkReferenceRoster(entries, settings).getMonthTotals(month);

      expect(calculateMonthTotals(entries, settings, month)).toMatchObject(expected);
    });

    fc.assert(property, { numRuns: 5 });
  });
});
