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
    { keyPrefix: 'item:', schema: z.object({ id: z.string() }) },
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
