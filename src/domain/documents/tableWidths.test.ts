import { createPages } from '@test/documents/createTextFile';
import { createPage, setTable } from '@test/documents/pageBuilder';
import { getColumnWidths } from './tableWidths';

// At size 10, the hours take 64.8 dp, "13 (9,5)" takes 39.6 and "(9,5)" alone 23.6.
it.each([
  ['keeps a figure on one line and shares the spare width', 124.4, [74.8, 49.6]],
  ['wraps a figure when that makes the table fit', 90.4, [65.8, 24.6]],
  ['keeps a figure on one line in a table that scrolls anyway', 80, [64.8, 39.6]],
])('%s', (_name, availableWidth, expected) => {
  const { lines, rules } = setTable([
    ['Hora', '1-2'],
    ['06h00-06h59', '13 (9,5)'],
  ]);
  const [page] = createPages([createPage(lines, { rules })]);

  const widths = getColumnWidths([{ page, block: page.blocks[0] }], {
    fontSize: 10,
    padding: 0,
    availableWidth,
  });

  expect(widths).toEqual(expected.map((width) => expect.closeTo(width)));
});
