import { createDuty, createLeg, toUtc } from '@test/logbook/legFixtures';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { toEpochMin } from '@/domain/time/instant';
import { calculatePayableHours } from './payableHours';

const toMin = (dateTime) => toEpochMin(toUtc(dateTime));
/** March 2027 in Brasília. */
const MARCH = { fromMin: toMin('2027-03-01 03:00'), toMin: toMin('2027-04-01 03:00') };

function calculateMarch(entries, now = '2027-04-10 12:00') {
  return calculatePayableHours(entries, MARCH, toMin(now));
}

function createReserve(start, end) {
  return { kind: 'reserve', airport: AIRPORTS.GRU, startUtc: toUtc(start), endUtc: toUtc(end) };
}

function createStandby(start, end) {
  return { kind: 'standby', id: 'standby', startUtc: toUtc(start), endUtc: toUtc(end) };
}

it.each([
  ['20:00', '22:45', { dayMin: 60, nightRawMin: 105, nightConvertedMin: 120 }],
  ['07:15', '10:00', { dayMin: 60, nightRawMin: 105, nightConvertedMin: 120 }],
  ['09:00', '21:00', { dayMin: 720, nightRawMin: 0, nightConvertedMin: 0 }],
])('splits a flight from %s to %s UTC at 21:00 and 09:00 UTC', (start, end, expected) => {
  const duty = createDuty(createLeg('GRU-LIS', `2027-03-10 ${start}`, `2027-03-10 ${end}`));

  expect(calculateMarch([duty]).flight).toEqual(expected);
});

it('keeps positioning apart from flight, and adds both to the total', () => {
  const duty = createDuty(
    { ...createLeg('GRU-BSB', '2027-03-10 12:00', '2027-03-10 13:30'), isPositioning: true },
    createLeg('BSB-GRU', '2027-03-10 14:10', '2027-03-10 15:50'),
  );

  expect(calculateMarch([duty])).toMatchObject({
    flight: { dayMin: 100 },
    positioning: { dayMin: 90 },
    groundMin: 40,
    totalMin: 190,
  });
});

it('pays an uncalled reserve in full', () => {
  const duty = createDuty(createReserve('2027-03-10 10:00', '2027-03-10 16:00'));

  expect(calculateMarch([duty])).toMatchObject({ reserveMin: 360, totalMin: 360 });
});

it('pays a called reserve until the flight starts', () => {
  const duty = createDuty(
    createReserve('2027-03-10 10:00', '2027-03-10 12:00'),
    createLeg('GRU-BSB', '2027-03-10 12:40', '2027-03-10 14:00'),
  );

  expect(calculateMarch([duty])).toMatchObject({ reserveMin: 160, groundMin: 0 });
});

it('does not count a reserve between two legs as ground time too', () => {
  const duty = createDuty(
    createLeg('BSB-GRU', '2027-03-10 10:00', '2027-03-10 11:30'),
    createReserve('2027-03-10 12:00', '2027-03-10 15:00'),
    createLeg('GRU-BSB', '2027-03-10 15:00', '2027-03-10 16:30'),
  );

  expect(calculateMarch([duty])).toMatchObject({ reserveMin: 180, groundMin: 30 });
});

it('pays a third of standby', () => {
  expect(calculateMarch([createStandby('2027-03-10 09:00', '2027-03-10 21:00')])).toMatchObject({
    standbyRawMin: 720,
    standbyPaidMin: 240,
    totalMin: 240,
  });
});

it('ends a called standby at the report', () => {
  const duty = createDuty(createLeg('GRU-BSB', '2027-03-10 12:30', '2027-03-10 14:00'));
  const standby = createStandby('2027-03-10 09:00', '2027-03-10 21:00');

  expect(calculateMarch([duty, standby]).standbyRawMin).toBe(180);
});

it("counts only the month's part of a flight over its last midnight", () => {
  const duty = createDuty(createLeg('GRU-REC', '2027-04-01 02:00', '2027-04-01 05:00'));

  expect(calculateMarch([duty]).flight.nightRawMin).toBe(60);
});

it('counts nothing that is still planned', () => {
  const entries = [
    createDuty(createLeg('GRU-BSB', '2027-03-10 12:00', '2027-03-10 13:30')),
    createStandby('2027-03-12 09:00', '2027-03-12 21:00'),
  ];

  expect(calculateMarch(entries, '2027-03-10 13:29').totalMin).toBe(0);
});

it('reports the duties whose legs were not entered', () => {
  const duty = {
    kind: 'duty',
    id: 'summary',
    reportUtc: toUtc('2027-03-10 10:00'),
    activities: [],
    summary: { cutoffUtc: toUtc('2027-03-10 18:00') },
  };

  expect(calculateMarch([duty]).summaryDutyCount).toBe(1);
});
