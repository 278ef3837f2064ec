import { copyLegLog, createFlightLegLog } from './legLog';

const TIMES = { startUtc: '2027-03-10T20:00:00.000Z', endUtc: '2027-03-10T22:30:00.000Z' };

it('copies the aircraft and role of a leg, and none of its times or counts', () => {
  const aircraft = { registration: 'PR-ZZA', aircraftType: 'C208', role: 'copilot' };
  const log = { ...aircraft, takeoffUtc: TIMES.startUtc, landingCount: 1, remarks: 'Chuva' };

  expect(copyLegLog(log)).toStrictEqual(aircraft);
});

it('keeps the night time of a saved flight, and no aircraft category', () => {
  const flight = { inputs: { basis: 'block', ...TIMES }, outputs: { nightMin: 90 } };

  expect(createFlightLegLog(flight)).toEqual({ nightMin: 90 });
});

it('keeps the times of a flight saved on the air basis as its takeoff and landing', () => {
  const flight = { inputs: { basis: 'air', ...TIMES }, outputs: { nightMin: 0 } };

  expect(createFlightLegLog(flight)).toMatchObject({
    takeoffUtc: TIMES.startUtc,
    landingUtc: TIMES.endUtc,
  });
});
