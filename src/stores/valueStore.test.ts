import { z } from 'zod';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { createValueStore } from './valueStore';

function createListStore(storedText?: string) {
  const storage = createMemoryStorage(storedText === undefined ? {} : { list: storedText });
  const showNotice = jest.fn();
  const store = createValueStore(
    { key: 'list', version: 1, schema: z.array(z.int()), defaultValue: [] },
    { adapters: { storage }, showNotice },
  );
  return { store, storage, showNotice };
}

it('stores a value with its format version', async () => {
  const { store, storage } = createListStore();
  await store.getState().update(() => [1]);

  expect(storage.entries.get('list')).toBe('{"version":1,"value":[1]}');
});

it('applies concurrent updates in order', async () => {
  const { store } = createListStore();
  await Promise.all([1, 2, 3].map((item) => store.getState().update((list) => [...list, item])));

  expect(store.getState().value).toEqual([1, 2, 3]);
});

it('keeps the earlier value in memory when the write fails', async () => {
  const { store, storage, showNotice } = createListStore('{"version":1,"value":[1]}');
  await store.getState().load();
  storage.shouldFail = (method) => method === 'setItem';

  expect(await store.getState().update(() => [2])).toBe(false);
  expect(store.getState().value).toEqual([1]);
  expect(showNotice).toHaveBeenCalledTimes(1);
});

it('refuses to store a value that it could not read back', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { store, storage } = createListStore();

  expect(await store.getState().update(() => [Number.NaN])).toBe(false);
  expect(storage.entries.size).toBe(0);
});

it('logs a value that fails its schema, and does not blame the disk', async () => {
  const logError = jest
    .spyOn(console, 'error')
    .mockClear()
    .mockImplementationOnce(() => undefined);
  const { store, showNotice } = createListStore();
  await store.getState().update(() => [Number.NaN]);

  expect(logError).toHaveBeenCalledTimes(1);
  expect(showNotice).toHaveBeenCalledWith({ message: expect.stringContaining('erro interno') });
});

it('builds on a stored value that failed to load earlier', async () => {
  const { store, storage } = createListStore('{"version":1,"value":[1]}');
  storage.shouldFail = () => true;
  await store.getState().load();
  storage.shouldFail = () => false;
  await store.getState().update((list) => [...list, 2]);

  expect(store.getState().value).toEqual([1, 2]);
});

describe.each([
  ['corrupt JSON', '{"version":1,"va'],
  ['an unknown format version', '{"version":2,"value":[1]}'],
  ['a value that fails the schema', '{"version":1,"value":["a"]}'],
])('an entry with %s', (_, storedText) => {
  it('loads as the default, with a notice', async () => {
    const { store, showNotice } = createListStore(storedText);
    await store.getState().load();

    expect(store.getState()).toMatchObject({ value: [], status: 'damaged' });
    expect(showNotice).toHaveBeenCalledTimes(1);
  });

  it('is backed up before its key is written again', async () => {
    const { store, storage } = createListStore(storedText);
    await store.getState().update(() => [2]);

    expect(storage.entries.get('unreadable:list:0')).toBe(storedText);
  });

  it('is left as it is when the backup fails', async () => {
    const { store, storage } = createListStore(storedText);
    storage.shouldFail = (_method, key) => key === 'unreadable:list:0';

    expect(await store.getState().update(() => [2])).toBe(false);
    expect(storage.entries.get('list')).toBe(storedText);
  });
});

it('keeps an earlier backup of the same key', async () => {
  const { store, storage } = createListStore('second');
  storage.entries.set('unreadable:list:0', 'first');
  await store.getState().update(() => [2]);

  expect([...storage.entries.values()]).toEqual(expect.arrayContaining(['first', 'second']));
});
