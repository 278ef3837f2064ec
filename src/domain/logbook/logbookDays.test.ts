import { createDuty, createLeg, toUtc } from '@test/logbook/legFixtures';
import { toEpochMin } from '@/domain/time/instant';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { listFlownLegs } from './flownLegs';
import { groupLegsByDay } from './logbookDays';

const DUTY = createDuty(
  createLeg('GRU-BSB', '2027-03-10 21:00', '2027-03-10 22:40', {
    takeoffUtc: toUtc('2027-03-10 21:10'),
    landingUtc: toUtc('2027-03-10 22:35'),
  }),
  createLeg('BSB-GRU', '2027-03-11 00:30', '2027-03-11 02:00'),
);

function listDayTotals(clock, now = '2027-03-12 00:00') {
  const legs = listFlownLegs([DUTY], DEFAULT_SETTINGS, toEpochMin(toUtc(now)));
  return groupLegsByDay(legs, { clock, baseTimeZone: 'America/Sao_Paulo' }).map(
    ({ totals }) => totals,
  );
}

it("sums the legs of a date at the origin's clock, with the air time of those that have it", () => {
  expect(listDayTotals('local')).toMatchObject([
    { legCount: 2, blockMin: 190, airMin: 85, airLegCount: 1 },
  ]);
});

it('dates legs in UTC when times are shown in UTC, latest first', () => {
  expect(listDayTotals('utc')).toMatchObject([{ blockMin: 90 }, { blockMin: 100 }]);
});

it('leaves out a leg until its on-block time', () => {
  expect(listDayTotals('local', '2027-03-11 01:59')).toMatchObject([{ blockMin: 100 }]);
});
