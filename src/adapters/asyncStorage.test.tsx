import { asyncStorageModule } from '@test/native/asyncStorageModule';
import { asyncStorage } from './asyncStorage';

beforeEach(() => asyncStorageModule.reset());
afterEach(() => jest.restoreAllMocks());

it('reads back a written value', async () => {
  await asyncStorage.setItem('settings', '{"título":"Calço"}');

  expect(await asyncStorage.getItem('settings')).toBe('{"título":"Calço"}');
});

it('reads back values written together', async () => {
  await asyncStorage.setItems([
    ['a', '1'],
    ['b', '2'],
  ]);

  expect(await asyncStorage.getItems(['a', 'b'])).toEqual(['1', '2']);
});

it('lists only the keys that were not removed', async () => {
  await asyncStorage.setItem('a', '1');
  await asyncStorage.setItem('b', '2');
  await asyncStorage.removeItem('a');

  expect(await asyncStorage.getAllKeys()).toEqual(['b']);
});

it('returns values in the order of keys, with null for a missing key', async () => {
  asyncStorageModule.rows.set('a', '1').set('c', '3');

  expect(await asyncStorage.getItems(['c', 'b', 'a'])).toEqual(['3', null, '1']);
});

describe('with one unreadable row', () => {
  beforeEach(() => {
    asyncStorageModule.rows.set('readable', '1').set('unreadable', '2');
    asyncStorageModule.unreadableKeys.add('unreadable');
  });

  it('rejects getItems instead of reporting the row as missing', async () => {
    await expect(asyncStorage.getItems(['readable', 'unreadable'])).rejects.toThrow(
      'Failed to read',
    );
  });

  it('rejects only that row among concurrent getItem calls', async () => {
    const results = await Promise.allSettled(['unreadable', 'readable'].map(asyncStorage.getItem));

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: '1' }]);
  });
});

it('reads back a value of the maximum size', async () => {
  await asyncStorage.setItem('highlights', 'a'.repeat(2_000_000));

  expect(await asyncStorage.getItem('highlights')).toHaveLength(2_000_000);
});

it('rejects a value above the maximum size in UTF-8 and keeps the stored value', async () => {
  await asyncStorage.setItem('highlights', 'stored');

  await expect(asyncStorage.setItem('highlights', 'ç'.repeat(1_100_000))).rejects.toThrow(
    '2200000 bytes',
  );
  expect(await asyncStorage.getItem('highlights')).toBe('stored');
});

it('rejects setItems, with the array of errors of the library, when the disk is full', async () => {
  asyncStorageModule.isDiskFull = true;

  await expect(asyncStorage.setItems([['a', '1']])).rejects.toHaveLength(1);
});

it.each([
  ['setItem', () => asyncStorage.setItem('a', '1')],
  ['removeItem', () => asyncStorage.removeItem('a')],
])('rejects %s when the disk is full', async (_name, write) => {
  asyncStorageModule.isDiskFull = true;

  await expect(write()).rejects.toThrow('disk is full');
});
