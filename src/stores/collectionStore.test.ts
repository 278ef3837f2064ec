import { z } from 'zod';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import { createCollectionStore } from './collectionStore';

function createItemStore() {
  const storage = createMemoryStorage({
    'item:a': '{"version":1,"value":{"id":"a"}}',
    'item:b': '{"version":1,"value":{"id":"b"}}',
    'other:c': '{"version":1,"value":{"id":"c"}}',
  });
  const store = createCollectionStore(
    { keyPrefix: 'item:', version: 1, schema: z.object({ id: z.string() }) },
    { adapters: { storage }, showNotice: jest.fn() },
  );
  const getIds = () =>
    store
      .getState()
      .items.map(({ id }) => id)
      .sort();
  return { store, storage, getIds };
}

it('loads only the keys with its prefix', async () => {
  const { store, getIds } = createItemStore();
  await store.getState().load();

  expect(getIds()).toEqual(['a', 'b']);
});

it('loads the other rows when one row rejects the batch read', async () => {
  const { store, storage, getIds } = createItemStore();
  storage.shouldFail = (_method, key) => key === 'item:a';
  await store.getState().load();

  expect(getIds()).toEqual(['b']);
});

it('includes an item that is saved while loading', async () => {
  const { store, getIds } = createItemStore();
  await Promise.all([store.getState().load(), store.getState().save({ id: 'd' })]);

  expect(getIds()).toEqual(['a', 'b', 'd']);
});

it('applies a removal and a save of one key in call order', async () => {
  const { store, storage } = createItemStore();
  await Promise.all([store.getState().remove('a'), store.getState().save({ id: 'a' })]);

  expect(storage.entries.has('item:a')).toBe(true);
});

it('shows the newest items before a large collection has loaded', async () => {
  const { store, storage } = createItemStore();
  for (let index = 1000; index < 1600; index++) {
    storage.entries.set(`item:z${index}`, `{"version":1,"value":{"id":"z${index}"}}`);
  }
  const states = [];
  store.subscribe(({ items, status }) =>
    states.push([status, items.length, items.some(({ id }) => id === 'z1599')]),
  );
  await store.getState().load();

  expect(states).toEqual([
    ['loading', 250, true],
    ['loaded', 602, true],
  ]);
});

it('stores an item before a long load has ended', async () => {
  const { store, storage } = createItemStore();
  for (let index = 0; index < 1000; index++) storage.entries.set(`item:${index}`, '');
  const getItems = jest.spyOn(storage, 'getItems');
  void store.getState().load();
  await new Promise((resolve) => store.subscribe(resolve));
  await store.getState().save({ id: 'd' });

  expect(getItems.mock.calls.length).toBeLessThan(4);
});

it('stays usable when every entry is damaged', async () => {
  const { store, storage } = createItemStore();
  storage.entries.set('item:a', '{"ver').set('item:b', '{"ver');
  await store.getState().load();

  expect(store.getState()).toMatchObject({ status: 'loaded', items: [], unreadCount: 2 });
});

it('reads the missing rows on a second load', async () => {
  const { store, storage, getIds } = createItemStore();
  storage.shouldFail = (_method, key) => key === 'item:a';
  await store.getState().load();
  storage.shouldFail = () => false;
  await store.getState().load();

  expect([getIds(), store.getState().unreadCount]).toEqual([['a', 'b'], 0]);
});

it('reads a large collection in batches of at most 250 keys', async () => {
  const { store, storage } = createItemStore();
  for (let index = 0; index < 499; index++) storage.entries.set(`item:${index}`, '');
  const getItems = jest.spyOn(storage, 'getItems');
  await store.getState().load();

  expect(getItems.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 1]);
});
