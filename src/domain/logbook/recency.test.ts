import { createDuty, createLeg } from '@test/logbook/legFixtures';
import { toEpochMin } from '@/domain/time/instant';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { listFlownLegs } from './flownLegs';
import { calculateRecency } from './recency';

const toEpochDay = (date) => Date.parse(date) / 86_400_000;
const ONE_CIRCUIT = { aircraftType: 'C208', takeoffCount: 1, landingCount: 1 };

function flyByDay(date, log = {}) {
  return createLeg('GRU-BSB', `${date} 13:00`, `${date} 14:30`, { ...ONE_CIRCUIT, ...log });
}

/** From 20:00 to 21:30 in Brasília, which ends on the next UTC date. */
function flyByNight(date, nextDate) {
  return createLeg('GRU-BSB', `${date} 23:00`, `${nextDate} 00:30`, ONE_CIRCUIT);
}

function getRecency(legs, today, aircraftClasses = {}) {
  const duties = legs.map((leg) => createDuty(leg));
  return calculateRecency(listFlownLegs(duties, DEFAULT_SETTINGS, toEpochMin(`${today}T15:00Z`)), {
    aircraftClasses,
    timeZone: 'America/Sao_Paulo',
    todayEpochDay: toEpochDay(today),
  });
}

/** 10 January plus 90 days is 10 April: 21 + 28 + 31 + 10. */
const THREE_FLIGHTS = ['2027-01-10', '2027-02-01', '2027-03-01'].map((date) => flyByDay(date));

it('is current on the 90th day after the third latest takeoff and landing', () => {
  expect(getRecency(THREE_FLIGHTS, '2027-04-10')[0].day).toEqual({
    isCurrent: true,
    lastEpochDay: toEpochDay('2027-04-10'),
    takeoffCount: 3,
    landingCount: 3,
  });
});

it('has lapsed on the day after', () => {
  expect(getRecency(THREE_FLIGHTS, '2027-04-11')[0].day).toEqual({
    isCurrent: false,
    lastEpochDay: toEpochDay('2027-04-10'),
    takeoffCount: 2,
    landingCount: 2,
  });
});

it('lapses with the older of the takeoffs and the landings', () => {
  const legs = [...THREE_FLIGHTS, flyByDay('2027-03-05', { takeoffCount: 0, landingCount: 3 })];

  expect(getRecency(legs, '2027-03-10')[0].day.lastEpochDay).toBe(toEpochDay('2027-04-10'));
});

it('gives no night recency for flights by day', () => {
  expect(getRecency(THREE_FLIGHTS, '2027-03-10')[0].night).toMatchObject({
    isCurrent: false,
    lastEpochDay: null,
  });
});

describe('three night flights', () => {
  const legs = [
    flyByNight('2027-03-01', '2027-03-02'),
    flyByNight('2027-03-03', '2027-03-04'),
    flyByNight('2027-03-05', '2027-03-06'),
  ];

  it.each([
    ['2027-05-30', true],
    ['2027-05-31', false],
  ])('count by day and by night from their dates at base: on %s, %s', (today, isCurrent) => {
    expect(getRecency(legs, today)[0]).toMatchObject({ day: { isCurrent }, night: { isCurrent } });
  });
});

it('does not count a planned flight', () => {
  expect(getRecency(THREE_FLIGHTS, '2027-02-20')[0].day.isCurrent).toBe(false);
});

it('does not count positioning', () => {
  const legs = THREE_FLIGHTS.map((leg) => ({ ...leg, isPositioning: true }));

  expect(getRecency(legs, '2027-03-10')).toEqual([]);
});

describe('two aircraft types', () => {
  const legs = [
    flyByDay('2027-03-01', { aircraftType: 'c172 ', takeoffCount: 2, landingCount: 2 }),
    flyByDay('2027-03-02'),
  ];

  it('count apart', () => {
    expect(getRecency(legs, '2027-03-10')).toMatchObject([
      { rating: 'C208', day: { isCurrent: false } },
      { rating: 'C172', day: { isCurrent: false } },
    ]);
  });

  it('count together when they are of one class', () => {
    expect(getRecency(legs, '2027-03-10', { C172: 'MNTE', C208: 'MNTE' })).toMatchObject([
      { rating: 'MNTE', aircraftTypes: ['C208', 'C172'], day: { isCurrent: true } },
    ]);
  });
});
