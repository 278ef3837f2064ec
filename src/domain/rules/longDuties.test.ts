import {
  createBaseDuty,
  createRouteDuty,
  createSettings,
  getLastDuty,
  toMarchUtc,
} from '@test/roster/ruleFixtures';

describe('Appendix D, D117.7(b)', () => {
  const settings = createSettings('D');

  it.each([
    ['11:00', 720],
    ['11:01', 660],
  ])('limits the duty after one of %s to %d min', (length, maxDutyMin) => {
    const entries = [createBaseDuty('1 06:30', length), createBaseDuty('3 06:30', '5:00')];

    expect(getLastDuty(entries, settings).maxDutyMin).toBe(maxDutyMin);
  });

  it.each([
    ['8 06:29', 660],
    ['8 06:30', 720],
  ])('after long duties on days 1 and 3, limits a duty on %s to %d min', (report, maxDutyMin) => {
    const longDuties = ['1 06:30', '3 06:30'].map((longReport) =>
      createBaseDuty(longReport, '11:30'),
    );
    const entries = [
      ...longDuties,
      createBaseDuty('5 08:00', '5:00'),
      createBaseDuty(report, '5:00'),
    ];

    expect(getLastDuty(entries, settings).maxDutyMin).toBe(maxDutyMin);
  });

  it('allows a second long duty in 168 h after a short one', () => {
    const entries = [
      createBaseDuty('1 06:30', '11:30'),
      createBaseDuty('2 08:00', '5:00'),
      createBaseDuty('3 06:30', '11:30'),
    ];

    expect(getLastDuty(entries, settings).maxDutyMin).toBe(720);
  });

  it('states the condition for a single crew', () => {
    expect(getLastDuty([createBaseDuty('1 08:00', '5:00')], settings).conditionCodes).toContain(
      'aeromedicalLongDuty',
    );
  });
});

describe('Appendix E, E117.7(d)', () => {
  const settings = createSettings('E');
  const createLongDuty = (report) => createBaseDuty(report, '14:30');

  it.each([
    ['1 03:00', 900],
    ['1 03:01', 840],
  ])('gives a long duty on day 2 at 07:00, after 4 h from %s, %d min', (report, maxDutyMin) => {
    expect(
      getLastDuty([createBaseDuty(report, '4:00'), createLongDuty('2 07:00')], settings).maxDutyMin,
    ).toBe(maxDutyMin);
  });

  it('denies the long row after 24 h that hold no local night', () => {
    const entries = [createBaseDuty('1 20:00', '6:00'), createBaseDuty('3 02:00', '12:00')];

    expect(getLastDuty(entries, settings).maxDutyMin).toBe(690);
  });

  it('allows a second long duty in 168 h', () => {
    expect(getLastDuty(['1 07:00', '4 07:00'].map(createLongDuty), settings).maxDutyMin).toBe(900);
  });

  it.each([
    ['8 06:59', 840],
    ['8 07:00', 900],
  ])('after long duties on days 1 and 4, gives one on %s %d min', (report, maxDutyMin) => {
    expect(
      getLastDuty(['1 07:00', '4 07:00', report].map(createLongDuty), settings).maxDutyMin,
    ).toBe(maxDutyMin);
  });
});

describe('the body clock of Appendices D and E, 117.3(m)-III', () => {
  // 03:30 in São Paulo is 06:30 in Lisbon and 05:30 on Sal, two zones from the base.
  it.each([
    ['LIS', '1 03:30', 690],
    ['LIS', '1 03:29', 840],
    ['SID', '1 03:29', 690],
  ])(
    'at %s, on a trip that left on %s, gives a report on day 3 at 03:30 %d min',
    (code, tripStart, maxDutyMin) => {
      const entries = [
        createRouteDuty(tripStart, `GRU-${code} 04:00 12:00`),
        createRouteDuty('3 03:30', `${code}-${code} 04:30 06:00`),
      ];

      expect(getLastDuty(entries, createSettings('E')).maxDutyMin).toBe(maxDutyMin);
    },
  );

  it("cuts off before the destination's WOCL, although a later on-block would leave it again", () => {
    // Long by its flight time, it has 12:30 for on-blocks up to 07:00 (06:00 in Cuiabá), then 15 h.
    const entries = [
      createRouteDuty('1 08:00', 'GRU-AKL 09:00 22:00', { crewType: 'double' }),
      createRouteDuty('6 18:59', 'AKL-CGB 19:59 07:30'),
    ];

    expect(getLastDuty(entries, createSettings('E')).latestCutoffUtc).toBe(toMarchUtc('7 06:44'));
  });

  it('keeps the base clock on a long trip of two zones', () => {
    // 01:00 in São Paulo is 03:00 on Sal.
    const entries = [
      createRouteDuty('1 08:00', 'GRU-SID 09:00 15:00'),
      createRouteDuty('4 22:00', 'SID-SID 23:00 00:30'),
    ];

    expect(getLastDuty(entries, createSettings('D')).restMin).toBe(720);
  });
});
