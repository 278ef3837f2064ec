import { createLeg, toUtc } from '@test/logbook/legFixtures';
import { EMPTY_TIME } from '@/domain/rosterForm/entryDraft';
import { toEpochMin } from '@/domain/time/instant';
import { createLogDraft, parseLegDraft } from './legDraft';
import { createLegTimeDrafts, getStoredInstants, resolveLegTimes } from './legDraftTimes';

const LOCAL_CLOCK = { clock: 'local', baseTimeZone: 'America/Sao_Paulo' };
const NO_BOUNDS = { fromMin: -Infinity, toMin: Infinity };
/** From 23:50 in São Paulo to 01:05 in Cuiabá, an hour behind. */
const LEG = createLeg('GRU-CGB', '2027-03-11 02:50', '2027-03-11 05:05');

function parseEdit({ times = {}, log = {}, leg = LEG, bounds = NO_BOUNDS }) {
  const drafts = createLegTimeDrafts(leg, LOCAL_CLOCK, getStoredInstants(leg));
  for (const [field, text] of Object.entries(times)) drafts[field] = { ...EMPTY_TIME, text };
  const resolvedTimes = resolveLegTimes(drafts, leg, LOCAL_CLOCK, null);
  return parseLegDraft(leg, resolvedTimes, { ...createLogDraft(leg.log ?? {}), ...log }, bounds);
}

it('returns an unedited leg as it was, with every log field', () => {
  const log = {
    flightNumber: 'LA3000',
    takeoffUtc: toUtc('2027-03-11 03:02'),
    landingUtc: toUtc('2027-03-11 05:00'),
    registration: 'PR-ZZA',
    aircraftType: 'C208',
    aircraftCategory: 'turboprop',
    role: 'copilot',
    ifrMin: 20,
    takeoffCount: 0,
    landingCount: 1,
    nightMin: 0,
    nightTakeoffCount: 0,
    nightLandingCount: 1,
    remarks: 'Chuva',
  };
  const leg = { ...LEG, log };

  expect(parseEdit({ leg })).toEqual({ leg, errors: {} });
});

it('keeps an on-block that daylight saving repeats', () => {
  const leg = createLeg('GRU-MIA', '2026-10-31 22:00', '2026-11-01 06:30');

  expect(parseEdit({ leg })).toEqual({ leg, errors: {} });
});

it("reads the takeoff at the origin's clock and the landing at the destination's", () => {
  expect(parseEdit({ times: { takeoff: '00:02', landing: '01:00' } }).leg.log).toEqual({
    takeoffUtc: toUtc('2027-03-11 03:02'),
    landingUtc: toUtc('2027-03-11 05:00'),
  });
});

it.each([
  ['00:05', '2027-03-11 03:05'],
  ['23:40', '2027-03-11 02:40'],
])('dates a corrected off-block of %s nearest to the stored one', (offBlock, expected) => {
  expect(parseEdit({ times: { offBlock } }).leg.startUtc).toBe(toUtc(expected));
});

it.each([
  [{ takeoff: '23:45', landing: '01:00' }, { takeoff: 'outsideBlock' }],
  [{ landing: '01:06' }, { landing: 'outsideBlock' }],
  [{ takeoff: '00:30', landing: '23:20' }, { landing: 'outsideBlock' }],
  [{ takeoff: '25:00' }, { takeoff: 'invalidTime' }],
  [{ onBlock: '' }, { onBlock: 'missingTime' }],
  [{ onBlock: '22:50' }, { onBlock: 'endNotAfterStart' }],
])('refuses the times %j', (times, expectedErrors) => {
  expect(parseEdit({ times }).errors).toEqual(expectedErrors);
});

it('refuses block times outside the bounds', () => {
  const bounds = { fromMin: toEpochMin(LEG.startUtc), toMin: toEpochMin(LEG.endUtc) };

  expect(parseEdit({ times: { offBlock: '23:49', onBlock: '01:06' }, bounds }).errors).toEqual({
    offBlock: 'beforePrevious',
    onBlock: 'afterNext',
  });
});

it.each([
  [{ ifr: '2:16' }, { ifr: 'aboveBlock' }],
  [{ night: '2' }, { night: 'invalidDuration' }],
])('refuses the durations %j', (log, expectedErrors) => {
  expect(parseEdit({ log }).errors).toEqual(expectedErrors);
});

it('normalises typed text and drops blank fields', () => {
  const log = { registration: ' przza', aircraftType: 'c208 ', flightNumber: ' ', remarks: '' };

  expect(parseEdit({ log }).leg.log).toStrictEqual({
    registration: 'PR-ZZA',
    aircraftType: 'C208',
  });
});

it('stores no takeoff for a leg with only its landing at the controls', () => {
  expect(parseEdit({ log: { landingCount: 1 } }).leg.log.takeoffCount).toBe(0);
});
