import { clipIntervals, mergeIntervals, partitionInterval } from './interval';

function createIntervals(...bounds) {
  return bounds.map(([fromMin, toMin]) => ({ fromMin, toMin }));
}

it('mergeIntervals sorts, and joins overlapping, contained and adjacent intervals', () => {
  const intervals = createIntervals([21, 30], [5, 10], [0, 6], [1, 2], [10, 20]);

  expect(mergeIntervals(intervals)).toEqual(createIntervals([0, 20], [21, 30]));
});

it('mergeIntervals leaves its argument unchanged', () => {
  const intervals = createIntervals([5, 10], [0, 6]);

  mergeIntervals(intervals);

  expect(intervals).toEqual(createIntervals([5, 10], [0, 6]));
});

it('clipIntervals drops intervals that only touch the range', () => {
  const intervals = createIntervals([0, 10], [5, 15], [20, 30]);

  expect(clipIntervals(intervals, { fromMin: 10, toMin: 20 })).toEqual(createIntervals([10, 15]));
});

it('partitionInterval covers the range without empty parts', () => {
  expect(partitionInterval({ fromMin: 0, toMin: 20 }, createIntervals([-5, 5], [10, 20]))).toEqual([
    { fromMin: 0, toMin: 5, isInside: true },
    { fromMin: 5, toMin: 10, isInside: false },
    { fromMin: 10, toMin: 20, isInside: true },
  ]);
});
