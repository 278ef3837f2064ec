/**
 * Returns the largest integer in [low, high] that satisfies `isAccepted`, or `low` when none above
 * it does. `isAccepted` must be true up to some value and false after it.
 */
export function findLastAccepted(
  low: number,
  high: number,
  isAccepted: (value: number) => boolean,
): number {
  let accepted = low;
  let rejected = high + 1;
  while (rejected - accepted > 1) {
    const middle = Math.floor((accepted + rejected) / 2);
    if (isAccepted(middle)) accepted = middle;
    else rejected = middle;
  }
  return accepted;
}
