import {
  createDayTrip,
  createOpenDuty,
  createPeriod,
  createThreeLegDuty,
  listTimes,
  toMin,
} from '@test/today/dutyBuilders';
import { findAssumedLeg, listRemainingLegs, projectDuty } from './dutyProgress';
import { recordOffBlock } from './legChanges';

function listRemainingIndexes(duty, now: string) {
  return listRemainingLegs(duty, toMin(now)).map(({ legIndex }) => legIndex);
}

describe('listRemainingLegs', () => {
  it.each([
    ['11:29', [0, 1, 2]],
    ['11:30', [1, 2]],
    ['21:05', []],
  ])('follows the planned times at %s when nothing was recorded', (now, expectedIndexes) => {
    expect(listRemainingIndexes(createThreeLegDuty(), now)).toEqual(expectedIndexes);
  });

  it('waits for a late leg once an earlier one has an actual time', () => {
    expect(listRemainingIndexes(createDayTrip(), '17:00')).toEqual([1]);
  });

  it('skips the legs before one that has left', () => {
    const duty = recordOffBlock(createThreeLegDuty(), 1, toMin('12:40'));

    expect(listRemainingIndexes(duty, '13:00')).toEqual([1, 2]);
  });
});

describe('findAssumedLeg', () => {
  it('returns the last leg that passed without a record', () => {
    expect(findAssumedLeg(createThreeLegDuty(), toMin('16:00'))?.legIndex).toBe(1);
  });

  it('returns null after a recorded arrival', () => {
    expect(findAssumedLeg(createDayTrip(), toMin('12:00'))).toBeNull();
  });
});

describe('projectDuty', () => {
  it('returns the same duty while it is on time', () => {
    const duty = createDayTrip();

    expect(projectDuty(duty, toMin('15:00'))).toBe(duty);
  });

  it('moves an overdue departure to now', () => {
    expect(listTimes(projectDuty(createDayTrip(), toMin('15:20')))[1]).toBe('15:20-16:50');
  });

  it('moves an overdue arrival to now', () => {
    const duty = recordOffBlock(createDayTrip(), 1, toMin('15:00'));

    expect(listTimes(projectDuty(duty, toMin('16:50')))[1]).toBe('15:00-16:50');
  });

  it('keeps pre-flight time between an open interruption and the departure', () => {
    const fields = { interruption: createPeriod('09:30', '14:30'), isInterruptionOpen: true };

    const duty = projectDuty(createDayTrip(fields), toMin('15:00'));

    expect([duty.interruption, listTimes(duty)[1]]).toEqual([
      createPeriod('09:30', '15:00'),
      '15:30-17:00',
    ]);
  });

  it('extends the open interruption of a duty without legs to now', () => {
    const fields = { interruption: createPeriod('10:00', '10:01'), isInterruptionOpen: true };

    const duty = projectDuty(createOpenDuty('06:00', fields), toMin('15:00'));

    expect(duty.interruption).toEqual(createPeriod('10:00', '15:00'));
  });
});
