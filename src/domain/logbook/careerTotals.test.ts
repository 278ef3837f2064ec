import { createDuty, createLeg } from '@test/logbook/legFixtures';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { groupCareer, summarizeLegs, toCareerPart } from './careerTotals';
import { listFlownLegs } from './flownLegs';

const CAPTAIN = { aircraftType: 'C208', role: 'pilotInCommand' };
const DUTIES = [
  createLeg('GRU-BSB', '2026-12-30 12:00', '2026-12-30 13:00', { ...CAPTAIN, role: 'copilot' }),
  createLeg('GRU-BSB', '2027-03-10 12:00', '2027-03-10 14:00', CAPTAIN),
  createLeg('GRU-BSB', '2027-03-11 12:00', '2027-03-11 12:30'),
].map((leg) => createDuty(leg));
const BALANCE = { ...CAPTAIN, aircraftType: 'c208', blockMin: 6000 };
const PARTS = [
  toCareerPart(BALANCE),
  ...summarizeLegs(listFlownLegs(DUTIES, DEFAULT_SETTINGS, Infinity)),
];

it.each([
  ['aircraftType', { C208: 6180, '': 30 }],
  ['role', { pilotInCommand: 6120, copilot: 60, '': 30 }],
  ['year', { '': 6000, 2027: 150, 2026: 60 }],
])('adds the legs to the opening balance by %s', (field, expected) => {
  const groups = groupCareer(PARTS, field).map(({ key, totals }) => [key, totals.blockMin]);

  expect(Object.fromEntries(groups)).toEqual(expected);
});
