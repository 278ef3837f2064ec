import { createDutyInput, getValue, toBaseUtc } from '@test/duty/dutyFixtures';
import { createSettings, getLastDuty } from '@test/roster/ruleFixtures';
import { calculateSplitDuty } from '@/domain';
import { toDutyEntry } from './toDutyEntry';
import { getSplitDutyVerdict } from './verdicts';

// Times are São Paulo's, on 10 March 2027.

function createSplitInput(report, breakStart, breakEnd, overrides = {}) {
  const interruption = { breakStartUtc: toBaseUtc(breakStart), breakEndUtc: toBaseUtc(breakEnd) };
  return createDutyInput(report, { serviceType: 'taxi', ...interruption, ...overrides });
}

describe("Split Duty under the user's own rule set", () => {
  it.each([
    ['B', '20:00', '23:00', '03:00+1', '04:30+1', 'shortAtNight'],
    ['B', '06:00', '08:00', '12:00', '17:30', undefined],
    ['A', '06:00', '08:00', '12:00', '14:30', 'notAllowed'],
  ])(
    'under %s, from %s with a break from %s to %s, cuts off at %s',
    (regulation, report, breakStart, breakEnd, cutoff, breakRejection) => {
      const split = getValue(
        calculateSplitDuty(
          createSplitInput(report, breakStart, breakEnd),
          createSettings(regulation),
        ),
      );

      expect([split.latestCutoffUtc, split.breakRejection]).toEqual([
        toBaseUtc(cutoff),
        breakRejection,
      ]);
    },
  );

  it.each(['law', null])("takes the law's limit and its 16 h of rest under %s", (regulation) => {
    const input = createSplitInput('06:00', '10:00', '15:00', {
      lastCutoffUtc: toBaseUtc('18:00'),
    });

    expect(getValue(calculateSplitDuty(input, createSettings(regulation)))).toMatchObject({
      limitMin: 660,
      minimumRest: { regulation: 'law', restMin: 960 },
    });
  });

  it.each([
    ['law', 'jet', 570],
    ['law', 'helicopter', 480],
    ['B', 'jet', 540],
  ])(
    'under %s limits the flight time of a %s to %d min',
    (regulation, aircraftCategory, maxFlightMin) => {
      const settings = createSettings(regulation, { aircraftCategory });

      expect(
        getValue(calculateSplitDuty(createSplitInput('06:00', '08:00', '12:00'), settings))
          .maxFlightMin,
      ).toBe(maxFlightMin);
    },
  );

  it.each([
    [undefined, undefined],
    ['America/Noronha', 'shortAtNight'],
  ])(
    'under D gives a break until 23:30, in the zone %s, the rejection %s',
    (breakTimeZone, breakRejection) => {
      const input = createSplitInput('16:00', '19:30', '23:30', { breakTimeZone });

      expect(getValue(calculateSplitDuty(input, createSettings('D'))).breakRejection).toBe(
        breakRejection,
      );
    },
  );

  it('keeps the interruption when the tracked duty ends at 18:00', () => {
    const settings = createSettings('law');
    const tracked = toDutyEntry(
      { kind: 'split', inputs: createSplitInput('06:00', '10:00', '15:00'), settings },
      'tracked',
    );
    const ended = { ...tracked, summary: { ...tracked.summary, cutoffUtc: toBaseUtc('18:00') } };

    expect(getLastDuty([ended], settings)).toMatchObject({ countedMin: 600, maxDutyMin: 660 });
  });

  it.each([
    ['18:00', 'within', 52],
    ['18:52', 'atLimit', 0],
    ['19:00', 'exceeded', 9],
  ])('with the limit at 18:52, a cut-off at %s is %s by %d min', (cutoff, status, durationMin) => {
    const inputs = createSplitInput('06:00', '10:00', '15:00', {
      lastCutoffUtc: toBaseUtc(cutoff),
    });
    const outputs = getValue(calculateSplitDuty(inputs, createSettings('law')));

    expect(getSplitDutyVerdict({ inputs, outputs })).toEqual({ status, durationMin });
  });
});
