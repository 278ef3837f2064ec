/**
 * Returns the largest integer in [low, high] that satisfies `predicate`, or `low` when none above
 * it does. `predicate` must be true up to some value and false after it.
 */
export function findLastSatisfying(
  low: number,
  high: number,
  predicate: (value: number) => boolean,
): number {
  let lastTrue = low;
  let firstFalse = high + 1;
  while (firstFalse - lastTrue > 1) {
    const middle = Math.floor((lastTrue + firstFalse) / 2);
    if (predicate(middle)) lastTrue = middle;
    else firstFalse = middle;
  }
  return lastTrue;
}
