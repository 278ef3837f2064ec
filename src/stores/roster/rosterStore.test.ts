import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { createTestRoster } from '@test/roster/createTestRoster';
import { createOneLegDuty, toUtc } from '@test/roster/entryBuilders';
import { generateCareer } from '@test/roster/generateCareer';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { storeRoster } from '@test/roster/storeRoster';
import { findLoadProblem } from './rosterSelection';
import { toEntryReference } from './storedChange';

const JANUARY = createOneLegDuty('january', '2027-01-10');
const MARCH = createOneLegDuty('march', '2027-03-10');
const JUNE = createOneLegDuty('june', '2027-06-10');
const MARCH_PERIOD = { fromUtc: toUtc('2027-03-01T03:00'), toUtc: toUtc('2027-04-01T03:00') };

async function createStoredRoster(entries) {
  const storage = createMemoryStorage();
  await storeRoster(storage, entries);
  return createTestRoster(storage);
}

const readAfterRestart = (storage, period) => createTestRoster(storage).readEntries(period);
const findShardKey = (storage, month) =>
  [...storage.entries.keys()].find((key) => key.startsWith(`roster:${month}`));

describe('writing', () => {
  it('reads a year back after a restart', async () => {
    const career = generateCareer(1);
    const { storage, write } = createTestRoster();
    await write({ save: career });

    expect(await readAfterRestart(storage)).toEqual(career);
  });

  it('moves an edited entry to its new month', async () => {
    const { storage, write, readEntries } = await createStoredRoster([MARCH]);
    const movedEntry = { ...JUNE, id: MARCH.id };
    await readEntries();
    await write({ save: [movedEntry] });

    expect(await readAfterRestart(storage)).toEqual([movedEntry]);
  });

  it('leaves no shard of a month whose last entry is removed', async () => {
    const { storage, write } = await createStoredRoster([MARCH]);
    await write({ remove: [toEntryReference(MARCH)] });

    expect([...storage.entries.keys()]).toEqual(['rosterIndex']);
  });

  it('undoes an addition, an edit and a removal together', async () => {
    const { storage, write } = await createStoredRoster([JANUARY, MARCH]);
    const undo = await write({
      save: [JUNE, { ...MARCH, crewType: 'double' }],
      remove: [toEntryReference(JANUARY)],
    });
    await undo();

    expect(await readAfterRestart(storage)).toEqual([JANUARY, MARCH]);
  });

  it('keeps both of two concurrent writes to one month', async () => {
    const { storage, write } = createTestRoster();
    const nextDay = createOneLegDuty('next', '2027-03-11');
    await Promise.all([write({ save: [MARCH] }), write({ save: [nextDay] })]);

    expect(await readAfterRestart(storage)).toEqual([MARCH, nextDay]);
  });

  it('keeps two versions of one custom airport apart', async () => {
    const corrected = createOneLegDuty('corrected', '2027-03-11');
    corrected.activities[0].origin = { ...AIRPORTS.GRU, lat: 1 };
    const { storage } = await createStoredRoster([MARCH, corrected]);

    expect(await readAfterRestart(storage)).toEqual([MARCH, corrected]);
  });

  it('logs an entry that fails its schema, and does not blame the disk', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const { write, showNotice } = createTestRoster();
    await write({ save: [{ ...MARCH, crewType: 'solo' }] });

    expect(logError).toHaveBeenCalledTimes(1);
    expect(showNotice.mock.calls).toEqual([[{ message: expect.stringContaining('erro interno') }]]);
  });
});

describe.each([
  ['fails', (callIndex, faultIndex) => callIndex === faultIndex],
  ['is the first after a kill', (callIndex, faultIndex) => callIndex >= faultIndex],
])('when each storage call of a write in turn %s', (_, isFaulty) => {
  it('stores the whole change or none of it, as it reports', async () => {
    const editedEntry = { ...MARCH, crewType: 'double' };
    const change = { save: [JUNE, editedEntry], remove: [toEntryReference(JANUARY)] };
    const outcomes = new Set();
    for (let faultIndex = 0; faultIndex < 12; faultIndex++) {
      const { storage, write } = await createStoredRoster([JANUARY, MARCH]);
      let callIndex = 0;
      storage.shouldFail = () => isFaulty(callIndex++, faultIndex);
      const isStored = (await write(change)) !== null;
      storage.shouldFail = () => false;

      const expectedEntries = isStored ? [editedEntry, JUNE] : [JANUARY, MARCH];
      expect(await readAfterRestart(storage)).toEqual(expectedEntries);
      outcomes.add(isStored);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });
});

describe('reading a period', () => {
  it('gives only the entries that overlap it', async () => {
    const february = createOneLegDuty('february', '2027-02-27');
    const { readEntries } = await createStoredRoster([february, MARCH, JUNE]);

    expect(await readEntries(MARCH_PERIOD)).toEqual([MARCH]);
  });

  it('includes a leave that began months earlier', async () => {
    const span = { startUtc: toUtc('2026-10-01T03:00'), endUtc: toUtc('2027-03-05T03:00') };
    const leave = { kind: 'leave', id: 'leave', ...span };
    const { readEntries } = await createStoredRoster([leave]);

    expect(await readEntries(MARCH_PERIOD)).toEqual([leave]);
  });

  it('reads the same keys with 30 years stored as with one', async () => {
    const listReadKeys = async (yearCount) => {
      const { storage, readEntries } = await createStoredRoster(generateCareer(yearCount));
      const keys = [];
      storage.shouldFail = (method, key) => void keys.push(key ?? method);
      await readEntries(MARCH_PERIOD);
      return keys;
    };

    expect(await listReadKeys(30)).toEqual(await listReadKeys(1));
  });
});

it('fits 30 years with full logbook fields in a quarter of the 64 MB database', async () => {
  const log = {
    flightNumber: 'JJ3456',
    takeoffUtc: toUtc('2027-03-10T11:10'),
    landingUtc: toUtc('2027-03-10T11:55'),
    registration: 'PR-XBA',
    aircraftType: 'A320',
    aircraftCategory: 'jet',
    role: 'pilotInCommand',
    ifrMin: 45,
    takeoffCount: 1,
    landingCount: 1,
  };
  const logLeg = (leg) => ({ ...leg, log, progress: 'arrived', planned: leg });
  const career = generateCareer(30).map((entry) =>
    entry.kind === 'duty' ? { ...entry, activities: entry.activities.map(logLeg) } : entry,
  );
  const { storage } = await createStoredRoster(career);

  expect(Buffer.byteLength([...storage.entries].flat().join(''))).toBeLessThan(16 * 2 ** 20);
});

describe('with an unreadable month', () => {
  let roster;

  beforeEach(async () => {
    roster = await createStoredRoster([JANUARY, MARCH, createOneLegDuty('next', '2027-03-11')]);
    roster.storage.shouldFail = (_method, key) => key?.startsWith('roster:2027-03');
  });

  it('names the month and counts its entries', async () => {
    await roster.store.getState().load(null);

    expect(findLoadProblem(roster.store.getState(), ['2027-01', '2027-03'])).toEqual({
      unreadMonths: ['2027-03'],
      unreadEntryCount: 2,
      isDamaged: false,
    });
  });

  it('reads it on a later try', async () => {
    await roster.readEntries();
    roster.storage.shouldFail = () => false;

    expect(await roster.readEntries()).toHaveLength(3);
  });

  it('refuses to write over it', async () => {
    expect(await roster.write({ save: [createOneLegDuty('new', '2027-03-20')] })).toBeNull();
  });
});

describe('with damaged data', () => {
  it('keeps a copy of a month that the user gives up on', async () => {
    const { storage, store, readEntries } = await createStoredRoster([JANUARY, MARCH]);
    const shardKey = findShardKey(storage, '2027-03');
    storage.entries.set(shardKey, '{"version":1,"val');
    await readEntries();
    await store.getState().discardDamaged();

    expect(await readAfterRestart(storage)).toEqual([JANUARY]);
    expect(storage.entries.get(`unreadable:${shardKey}:0`)).toBe('{"version":1,"val');
  });

  it('rebuilds the index from the months', async () => {
    const { storage } = await createStoredRoster([JANUARY, MARCH]);
    storage.entries.set('rosterIndex', '{"version":1,"val');

    expect(await readAfterRestart(storage)).toEqual([JANUARY, MARCH]);
  });
});
