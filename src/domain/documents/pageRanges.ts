/** Returns sorted `pages` as ranges, such as ["2–9", "12"]. */
export function listPageRanges(pages: readonly number[]): string[] {
  const ranges: [first: number, last: number][] = [];
  for (const page of pages) {
    const range = ranges.at(-1);
    if (range?.[1] === page - 1) range[1] = page;
    else ranges.push([page, page]);
  }
  return ranges.map(([first, last]) => (first === last ? `${first}` : `${first}–${last}`));
}
