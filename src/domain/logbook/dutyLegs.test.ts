import { createDuty, createLeg, toUtc } from '@test/logbook/legFixtures';
import { toEpochMin } from '@/domain/time/instant';
import { getLegBounds, replaceLeg } from './dutyLegs';

const toMin = (time) => toEpochMin(toUtc(`2027-03-10 ${time}`));
const FIRST_LEG = createLeg('GRU-BSB', '2027-03-10 10:00', '2027-03-10 11:30');
const LAST_LEG = createLeg('BSB-GRU', '2027-03-10 17:00', '2027-03-10 18:30');
const DUTY = createDuty(FIRST_LEG, LAST_LEG);
const LATE_LEG = { ...LAST_LEG, endUtc: toUtc('2027-03-10 18:45') };

it('bounds each leg by the report and its neighbours', () => {
  expect(DUTY.activities.map((leg) => getLegBounds(DUTY, leg))).toEqual([
    { fromMin: toMin('09:30'), toMin: toMin('17:00') },
    { fromMin: toMin('11:30'), toMin: Infinity },
  ]);
});

it('bounds each leg by an interruption', () => {
  const interruption = { fromUtc: toUtc('2027-03-10 12:00'), toUtc: toUtc('2027-03-10 16:30') };

  expect(DUTY.activities.map((leg) => getLegBounds({ ...DUTY, interruption }, leg))).toMatchObject([
    { toMin: toMin('12:00') },
    { fromMin: toMin('16:30') },
  ]);
});

it('keeps the published times of a flown leg that is corrected', () => {
  expect(replaceLeg(DUTY, LAST_LEG, LATE_LEG, toMin('20:00')).activities[1]).toMatchObject({
    endUtc: LATE_LEG.endUtc,
    planned: { endUtc: LAST_LEG.endUtc },
    progress: 'arrived',
  });
});

it('does not mark a planned leg as arrived when it is moved', () => {
  expect(replaceLeg(DUTY, LAST_LEG, LATE_LEG, toMin('12:00')).activities[1]).toEqual(LATE_LEG);
});
