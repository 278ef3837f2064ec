import { createDuty, createLeg, toUtc } from '@test/roster/entryBuilders';
import { createTestApp } from '@test/storage/createTestApp';
import { createSampleRecord } from '@test/storage/sampleRecords';
import { toEntryReference } from '@/stores/roster/storedChange';

const createFlight = (id, start, end) =>
  createSampleRecord('flight', id, { startUtc: toUtc(start), endUtc: toUtc(end) });

const FLIGHT = createFlight('flight', '2027-03-10T12:00', '2027-03-10T13:00');
const DUTY = createSampleRecord('duty', 'duty', {
  reportUtc: toUtc('2027-03-10T11:00'),
  lastCutoffUtc: toUtc('2027-03-10T21:00'),
});

let app;
let historyActions;
let writeRoster;

beforeEach(() => {
  app = createTestApp();
  historyActions = app.stores.historyActions;
  writeRoster = app.stores.roster.getState().write;
});

/** Restarts, and returns each entry as its id and its number of legs. */
async function listEntries() {
  const entries = await createTestApp(app.adapters).readEntries();
  return entries.map(({ id, activities }) => [id, activities.length]);
}

const listRecordKeys = () =>
  [...app.adapters.storage.entries.keys()].filter((key) => key.startsWith('calculation:'));

describe('saving', () => {
  it.each([
    ['flight first', [FLIGHT, DUTY]],
    ['duty first', [DUTY, FLIGHT]],
  ])('makes a flight a leg of its duty: %s', async (_, records) => {
    for (const record of records) await historyActions.saveRecord(record);

    expect(await listEntries()).toEqual([['duty', 1]]);
  });

  it.each([
    ['a limit', createSampleRecord('taxi', 'taxi'), 0],
    ['a split duty with a cut-off', createSampleRecord('split', 'split'), 1],
    ['a split duty without one', createSampleRecord('split', 'a', { lastCutoffUtc: undefined }), 0],
  ])('counts only work that was done: %s', async (_, record, expectedCount) => {
    await historyActions.saveRecord(record);

    expect(await listEntries()).toHaveLength(expectedCount);
  });

  it('names the duty of the month before that took the flight', async () => {
    const leg = createLeg('2027-03-31T23:00', '2027-04-01T03:00');
    const duty = createDuty('typed', '2027-03-31T22:00', [leg]);
    await writeRoster({ save: [duty] });
    const flight = createFlight('flight', '2027-04-01T04:00', '2027-04-01T05:00');

    expect((await historyActions.saveRecord(flight)).entry).toEqual(toEntryReference(duty));
  });

  it('replaces an earlier record in History and in the roster', async () => {
    await historyActions.saveRecord(FLIGHT);
    const corrected = createFlight('corrected', '2027-03-09T12:00', '2027-03-09T13:00');
    await historyActions.saveRecord(corrected, FLIGHT);

    expect(listRecordKeys()).toEqual(['calculation:corrected']);
    expect(await listEntries()).toEqual([['corrected', 1]]);
  });

  it.each(['calculation:', 'roster'])('stores nothing if the "%s" key fails', async (prefix) => {
    const { storage } = app.adapters;
    storage.shouldFail = (method, key) => method === 'setItem' && key.startsWith(prefix);
    const saved = await historyActions.saveRecord(FLIGHT);

    expect([saved, listRecordKeys(), await listEntries()]).toEqual([null, [], []]);
  });
});

describe('deleting a record', () => {
  beforeEach(async () => {
    await historyActions.saveRecord(DUTY);
    await historyActions.saveRecord(FLIGHT);
  });

  it('removes a flight from its duty', async () => {
    await historyActions.deleteRecord(FLIGHT);

    expect(await listEntries()).toEqual([['duty', 0]]);
  });

  it('reports that the roster lost its work', async () => {
    expect(await historyActions.deleteRecord(FLIGHT)).toMatchObject({ hasRemovedWork: true });
  });

  it('leaves the flights of a duty in the roster', async () => {
    await historyActions.deleteRecord(DUTY);

    expect(await listEntries()).toEqual([['flight', 1]]);
  });

  it('is undone in the roster too', async () => {
    const { undo } = await historyActions.deleteRecord(FLIGHT);
    await undo();

    expect(await listEntries()).toEqual([['duty', 1]]);
  });

  it('keeps the record when the roster cannot be written', async () => {
    app.adapters.storage.shouldFail = (method, key) =>
      method === 'setItem' && key === 'rosterIndex';
    await historyActions.deleteRecord(FLIGHT);

    expect(listRecordKeys()).toHaveLength(2);
  });
});

describe('after a change in Escala', () => {
  let entry;

  beforeEach(async () => {
    await historyActions.saveRecord(DUTY);
    await historyActions.saveRecord(FLIGHT);
    [entry] = await app.readEntries();
  });

  it('counts only the edit', async () => {
    await writeRoster({ save: [{ ...entry, activities: [] }] });

    expect(await listEntries()).toEqual([['duty', 0]]);
  });

  it('keeps the edit when its records are deleted', async () => {
    await writeRoster({ save: [{ ...entry, crewType: 'augmented' }] });
    await historyActions.deleteRecord(DUTY);
    await historyActions.deleteRecord(FLIGHT);

    expect(await listEntries()).toEqual([['duty', 1]]);
  });

  it('reports no removed work when an edited record is deleted', async () => {
    await writeRoster({ save: [{ ...entry, crewType: 'augmented' }] });

    expect(await historyActions.deleteRecord(FLIGHT)).toMatchObject({ hasRemovedWork: false });
  });

  it('keeps the records of a deleted entry, which no longer count', async () => {
    await writeRoster({ remove: [toEntryReference(entry)] });

    expect([listRecordKeys().length, await listEntries()]).toEqual([2, []]);
  });

  it('does not bring a deleted entry back with the undo of its record', async () => {
    await writeRoster({ remove: [toEntryReference(entry)] });
    const { undo } = await historyActions.deleteRecord(FLIGHT);
    await undo();

    expect(await listEntries()).toEqual([]);
  });

  it('follows the records again once the change is undone', async () => {
    const undo = await writeRoster({ remove: [toEntryReference(entry)] });
    await undo();
    await historyActions.deleteRecord(FLIGHT);

    expect(await listEntries()).toEqual([['duty', 0]]);
  });
});
