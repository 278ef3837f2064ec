import { ROSTER_CASES } from '@test/roster/rosterCases';
import { calculateMonthTotals, checkRoster } from '@/domain';

describe.each(ROSTER_CASES)('$name', ({ entries, settings, expected }) => {
  it('has the expected violations', () => {
    const violations = checkRoster(entries, settings)
      .findings.filter(({ severity }) => severity === 'violation')
      .map(({ entryId, ruleCode }) => `${entryId} ${ruleCode}`);

    expect(violations.sort()).toEqual([...expected.violations].sort());
  });

  it('has the expected cut-offs and rests', () => {
    expect(checkRoster(entries, settings).duties).toMatchObject(expected.duties);
  });

  it('has the expected totals', () => {
    expect(calculateMonthTotals(entries, settings, expected.month)).toMatchObject(expected.totals);
  });
});
