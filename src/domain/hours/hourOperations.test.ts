import { MAX_HOUR_OPERATION_COUNT } from '@/models/hourOperation';
import { mergeOperations } from './hourOperations';

const createOperation = (id) => ({ id, createdAt: new Date(id * 1000).toISOString() });

it('lists each operation once, newest first', () => {
  const merged = mergeOperations([3, 1].map(createOperation), [3, 2].map(createOperation));

  expect(merged.map(({ id }) => id)).toEqual([3, 2, 1]);
});

it('drops no kept operation for a newer added one', () => {
  const kept = [...Array(MAX_HOUR_OPERATION_COUNT).keys()].reverse().map(createOperation);

  expect(mergeOperations(kept, [createOperation(999)])).toEqual(kept);
});
