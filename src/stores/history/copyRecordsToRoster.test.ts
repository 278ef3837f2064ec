import storedTexts from '@test/fixtures/calculations-v1.json';
import { createDataAdapters, createTestApp } from '@test/storage/createTestApp';
import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import { toEntryReference } from '@/stores/roster/storedChange';

const RECORD_COUNT = 600;
const FLIGHT_ENVELOPE = Object.values(storedTexts)
  .map((text) => JSON.parse(text))
  .find(({ value }) => value.kind === 'flight');

const getKey = (index) => `calculation:${String(index).padStart(4, '0')}`;

/** Returns adapters that hold one version 1 flight a day. */
function createAdaptersWithFlights(flightCount) {
  const texts = Array.from({ length: flightCount }, (_, index) => {
    const startMin = toEpochMin('2025-01-01T12:00:00Z') + index * 1440;
    const span = { startUtc: toUtcIso(startMin), endUtc: toUtcIso(startMin + 60) };
    const { value } = FLIGHT_ENVELOPE;
    const id = getKey(index).replace('calculation:', '');
    const record = { ...value, id, inputs: { ...value.inputs, ...span } };
    return [getKey(index), JSON.stringify({ version: 1, value: record })];
  });
  return createDataAdapters(Object.fromEntries(texts));
}

/** Returns the array that the keys of later History reads are added to. */
function recordHistoryReads(storage) {
  const keys = [];
  storage.shouldFail = (method, key) => {
    if (method === 'getAllKeys' || key.startsWith('calculation:')) keys.push(key ?? method);
    return false;
  };
  return keys;
}

it('copies each flight of version 1 once', async () => {
  const { readEntries } = createTestApp(createAdaptersWithFlights(RECORD_COUNT));

  expect(await readEntries()).toHaveLength(RECORD_COUNT);
});

it('reads no record at a later start', async () => {
  const adapters = createAdaptersWithFlights(3);
  await createTestApp(adapters).readEntries();
  const readKeys = recordHistoryReads(adapters.storage);
  await createTestApp(adapters).readEntries();

  expect(readKeys).toEqual([]);
});

it('does not copy again a flight that was deleted in Escala', async () => {
  const { adapters, stores, readEntries } = createTestApp(createAdaptersWithFlights(3));
  const [first] = await readEntries();
  await stores.roster.getState().write({ remove: [toEntryReference(first)] });

  expect(await createTestApp(adapters).readEntries()).toHaveLength(2);
});

it('resumes after a kill, without the batches that it completed', async () => {
  const adapters = createAdaptersWithFlights(RECORD_COUNT);
  let isKilled = false;
  adapters.storage.shouldFail = (_method, key) => (isKilled ||= key === getKey(300));
  await createTestApp(adapters).readEntries();
  const readKeys = recordHistoryReads(adapters.storage);
  const entries = await createTestApp(adapters).readEntries();

  expect(entries).toHaveLength(RECORD_COUNT);
  expect(readKeys).not.toContain(getKey(0));
});

describe('with 9 of 30 records unreadable', () => {
  let app;

  beforeEach(async () => {
    app = createTestApp(createAdaptersWithFlights(30));
    app.adapters.storage.shouldFail = (_method, key) => /^calculation:000[1-9]/.test(key);
    await app.readEntries();
  });

  it('keeps the roster closed, and counts them', () => {
    expect(app.stores.roster.getState()).toMatchObject({
      isOpen: false,
      openError: { entryCount: 9 },
    });
  });

  it('gives all 30 on a later try', async () => {
    app.adapters.storage.shouldFail = () => false;

    expect(await app.readEntries()).toHaveLength(30);
  });
});

it('opens the roster once the user gives up on a damaged record, and keeps its text', async () => {
  const { adapters, stores, readEntries } = createTestApp(createAdaptersWithFlights(3));
  adapters.storage.entries.set(getKey(1), '{"version":1,"val');
  await readEntries();
  await stores.roster.getState().discardDamaged();

  expect(await readEntries()).toHaveLength(2);
  expect(adapters.storage.entries.get(`unreadable:${getKey(1)}:0`)).toBe('{"version":1,"val');
});
