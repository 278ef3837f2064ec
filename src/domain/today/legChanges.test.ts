import { AIRPORTS } from '@test/roster/generatorAirports';
import {
  createDayTrip,
  createLeg,
  createOpenDuty,
  createPeriod,
  createSpan,
  createThreeLegDuty,
  listTimes,
  toMin,
  toUtc,
} from '@test/today/dutyBuilders';
import {
  addLeg,
  delayRemainingLegs,
  dropLastLeg,
  dropLeg,
  listDroppableLegs,
  recordOffBlock,
  recordOnBlock,
} from './legChanges';

describe('recordOffBlock', () => {
  it('keeps the planned times beside the actual one', () => {
    const duty = recordOffBlock(createThreeLegDuty(), 0, toMin('10:00'));

    expect(duty.activities[0]).toMatchObject({
      ...createSpan('10:00', '11:45'),
      planned: createSpan('09:45', '11:30'),
      progress: 'departed',
    });
  });

  it('passes a late departure on to the remaining legs', () => {
    const duty = recordOffBlock(createThreeLegDuty(), 0, toMin('10:00'));

    expect(listTimes(duty)).toEqual(['10:00-11:45', '12:55-15:35', '18:00-21:20']);
  });

  it('moves no later leg before its published time', () => {
    const delayedDuty = delayRemainingLegs(createThreeLegDuty(), 30, toMin('09:10'));

    const duty = recordOffBlock(delayedDuty, 0, toMin('09:35'));

    expect(listTimes(duty)).toEqual(['09:35-11:20', '12:40-15:20', '17:45-21:05']);
  });

  it('ends an open interruption 30 min before the departure', () => {
    const fields = { interruption: createPeriod('09:30', '14:30'), isInterruptionOpen: true };

    const duty = recordOffBlock(createDayTrip(fields), 1, toMin('16:00'));

    expect([duty.interruption, duty.isInterruptionOpen]).toEqual([
      createPeriod('09:30', '15:30'),
      undefined,
    ]);
  });

  it('shortens an ended interruption that leaves no pre-flight time', () => {
    const endedDuty = createDayTrip({ interruption: createPeriod('09:30', '14:00') });

    const duty = recordOffBlock(endedDuty, 1, toMin('14:10'));

    expect(duty.interruption).toEqual(createPeriod('09:30', '13:40'));
  });
});

describe('recordOnBlock', () => {
  it('gives a leg that arrives in the minute it left one minute of block time', () => {
    const departedDuty = recordOffBlock(createThreeLegDuty(), 0, toMin('09:45'));

    const duty = recordOnBlock(departedDuty, 0, toMin('09:45'));

    expect(listTimes(duty)[0]).toBe('09:45-09:46');
  });

  it.each([
    ['11:30', '12:40'],
    ['11:40', '12:50'],
  ])('after an early off-block and an on-block at %s, has the next leg at %s', (onBlock, next) => {
    const departedDuty = recordOffBlock(createThreeLegDuty(), 0, toMin('09:30'));

    const { activities } = recordOnBlock(departedDuty, 0, toMin(onBlock));

    expect(activities[1].startUtc).toBe(toUtc(next));
  });

  it('keeps the first planned times after a delay and both actual times', () => {
    const delayedDuty = delayRemainingLegs(createThreeLegDuty(), 30, toMin('09:10'));
    const departedDuty = recordOffBlock(delayedDuty, 0, toMin('10:20'));

    const duty = recordOnBlock(departedDuty, 0, toMin('12:00'));

    expect(duty.activities[0]).toMatchObject({
      planned: createSpan('09:45', '11:30'),
      progress: 'arrived',
    });
  });
});

describe('delayRemainingLegs', () => {
  it('leaves the flown legs as they are', () => {
    const duty = delayRemainingLegs(createThreeLegDuty(), 45, toMin('12:00'));

    expect(listTimes(duty)).toEqual(['09:45-11:30', '13:25-16:05', '18:30-21:50']);
  });

  it('counts from now when the departure is overdue', () => {
    const duty = delayRemainingLegs(createDayTrip(), 30, toMin('15:40'));

    expect(listTimes(duty)[1]).toBe('16:10-17:40');
  });

  it('moves only the on-block of a leg in flight', () => {
    const departedDuty = recordOffBlock(createDayTrip(), 1, toMin('15:00'));

    const duty = delayRemainingLegs(departedDuty, 15, toMin('16:00'));

    expect(listTimes(duty)[1]).toBe('15:00-16:45');
  });

  it('moves the published end of duty', () => {
    const duty = delayRemainingLegs(
      createDayTrip({ releaseUtc: toUtc('17:15') }),
      60,
      toMin('12:00'),
    );

    expect(duty.releaseUtc).toBe(toUtc('18:15'));
  });

  it.each([
    ['lengthens a running interruption', '12:00', '15:30'],
    ['keeps an interruption that has ended', '14:45', '14:30'],
  ])('%s', (_title, now, expectedEnd) => {
    const interruptedDuty = createDayTrip({ interruption: createPeriod('09:30', '14:30') });

    const duty = delayRemainingLegs(interruptedDuty, 60, toMin(now));

    expect(duty.interruption).toEqual(createPeriod('09:30', expectedEnd));
  });

  it('moves a later interruption whole', () => {
    const interruptedDuty = createThreeLegDuty({ interruption: createPeriod('15:50', '17:15') });

    const duty = delayRemainingLegs(interruptedDuty, 60, toMin('09:10'));

    expect(duty.interruption).toEqual(createPeriod('16:50', '18:15'));
  });
});

describe('addLeg', () => {
  const newLeg = { origin: AIRPORTS.GRU, destination: AIRPORTS.SDU, blockMin: 60 };

  it('leaves 30 min after the last on-block', () => {
    const duty = addLeg(createDayTrip(), newLeg, toMin('12:00'));

    expect(listTimes(duty)[2]).toBe('17:00-18:00');
  });

  it('leaves no earlier than now', () => {
    const duty = addLeg(createOpenDuty('07:00'), newLeg, toMin('12:00'));

    expect(listTimes(duty)).toEqual(['12:00-13:00']);
  });

  it('leaves 30 min after a planned interruption', () => {
    const splitDuty = createOpenDuty('07:00', { interruption: createPeriod('10:00', '15:00') });

    const duty = addLeg(splitDuty, newLeg, toMin('12:00'));

    expect(listTimes(duty)).toEqual(['15:30-16:30']);
  });
});

describe('dropLastLeg', () => {
  it('removes the published end of duty with the leg', () => {
    const duty = dropLastLeg(createThreeLegDuty({ releaseUtc: toUtc('21:35') }));

    expect([listTimes(duty), duty.releaseUtc]).toEqual([['09:45-11:30', '12:40-15:20'], undefined]);
  });

  it('removes an interruption that no leg follows any more', () => {
    const duty = dropLastLeg(createDayTrip({ interruption: createPeriod('09:30', '14:30') }));

    expect(duty.interruption).toBeUndefined();
  });

  it.each([
    ['keeps', 'arrived', createPeriod('09:30', '14:30')],
    ['removes', undefined, undefined],
  ])(
    '%s the interruption of a tracked duty after a leg that is %s',
    (_verb, progress, expected) => {
      const activities = [
        createLeg('GRU-BSB', '07:30', '09:00', { progress }),
        createLeg('BSB-GRU', '15:00', '16:30'),
      ];
      const interruption = createPeriod('09:30', '14:30');

      const duty = dropLastLeg(createOpenDuty('07:00', { activities, interruption }));

      expect(duty.interruption).toEqual(expected);
    },
  );
});

describe('dropLeg', () => {
  it('keeps the times of the later legs and the published end of duty', () => {
    const duty = dropLeg(createThreeLegDuty({ releaseUtc: toUtc('21:35') }), 1);

    expect([listTimes(duty), duty.releaseUtc]).toEqual([
      ['09:45-11:30', '17:45-21:05'],
      toUtc('21:35'),
    ]);
  });

  it.each([
    [0, createPeriod('15:50', '17:15')],
    [1, undefined],
  ])('of index %i leaves an interruption after the second leg as %j', (legIndex, expected) => {
    const duty = createThreeLegDuty({ interruption: createPeriod('15:50', '17:15') });

    expect(dropLeg(duty, legIndex).interruption).toEqual(expected);
  });
});

describe('listDroppableLegs', () => {
  it('lists every leg after the one in flight', () => {
    const duty = recordOffBlock(createThreeLegDuty(), 0, toMin('09:45'));

    expect(listDroppableLegs(duty, 0).map(({ legIndex }) => legIndex)).toEqual([1, 2]);
  });

  it('leaves out the only remaining leg', () => {
    expect(listDroppableLegs(createThreeLegDuty(), 2)).toEqual([]);
  });
});
