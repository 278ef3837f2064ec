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

/**
 * The same within `maxDistance` of `estimate`. It takes two calls of `predicate` when the estimate
 * is exact, and about two more each time its error doubles.
 */
export function findLastSatisfyingNear(
  estimate: number,
  maxDistance: number,
  predicate: (value: number) => boolean,
): number {
  const isBelowBoundary = predicate(estimate);
  const direction = isBelowBoundary ? 1 : -1;
  let nearDistance = 0;
  let farDistance = 1;
  while (
    farDistance < maxDistance &&
    predicate(estimate + direction * farDistance) === isBelowBoundary
  ) {
    nearDistance = farDistance;
    farDistance *= 2;
  }
  return isBelowBoundary
    ? findLastSatisfying(estimate + nearDistance, estimate + farDistance - 1, predicate)
    : findLastSatisfying(estimate - farDistance, estimate - nearDistance - 1, predicate);
}
