import { copyLegLog } from './legLog';

it('copies the aircraft and role of a leg, and none of its times or counts', () => {
  const aircraft = { registration: 'PR-ZZA', aircraftType: 'C208', role: 'copilot' };
  const log = {
    ...aircraft,
    takeoffUtc: '2027-03-10T20:00:00.000Z',
    landingCount: 1,
    remarks: 'Chuva',
  };

  expect(copyLegLog(log)).toStrictEqual(aircraft);
});
