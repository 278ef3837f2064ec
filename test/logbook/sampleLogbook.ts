import type { LegLog } from '@/models/legLog';
import { createDuty, createLeg, toUtc } from './legFixtures';

const CARAVAN: LegLog = {
  registration: 'PR-ZZA',
  aircraftType: 'C208',
  aircraftCategory: 'turboprop',
  role: 'pilotInCommand',
  takeoffCount: 1,
  landingCount: 1,
};

/** 9 March 2027: 1:45 by day, and 2:00 that starts at 20:00 in Brasília. */
export const LOGGED_DUTY = createDuty(
  createLeg('GRU-BSB', '2027-03-09 13:00', '2027-03-09 14:45', {
    ...CARAVAN,
    takeoffUtc: toUtc('2027-03-09 13:10'),
    landingUtc: toUtc('2027-03-09 14:40'),
    ifrMin: 40,
  }),
  createLeg('BSB-GRU', '2027-03-09 23:00', '2027-03-10 01:00', {
    ...CARAVAN,
    takeoffUtc: toUtc('2027-03-09 23:08'),
    landingUtc: toUtc('2027-03-10 00:53'),
  }),
);

/** 8 March 2027, with no logbook fields: 09:00 to 10:00 and 11:00 to 12:05 in Brasília. */
export const UNLOGGED_DUTY = createDuty(
  createLeg('GRU-SDU', '2027-03-08 12:00', '2027-03-08 13:00'),
  createLeg('SDU-GRU', '2027-03-08 14:00', '2027-03-08 15:05'),
);

export const DECEMBER_DUTY = createDuty(
  createLeg('GRU-GRU', '2026-12-10 13:00', '2026-12-10 14:00', CARAVAN),
);

export const PLANNED_DUTY = createDuty(
  createLeg('GRU-REC', '2027-03-20 12:00', '2027-03-20 15:00', CARAVAN),
);
