import { createTextIndex } from '@test/documents/createTextIndex';
import { changeQuery, createReaderState, selectAdjacentMatch, showPage } from './readerState';

const index = createTextIndex([['voo', 'voo'], ['nada'], ['capa', 'voo'], ['fim']]);
const openAt = (target) => createReaderState(index, { documentId: 'a', ...target }, 2);

it('opens at the default page without a target page', () => {
  expect(openAt({}).page).toBe(2);
});

it('opens at the last page when the target page is beyond it', () => {
  expect(openAt({ page: 9 }).page).toBe(4);
});

it("outlines the target's line", () => {
  expect(openAt({ page: 3, lineIndex: 1 }).focusRects).toMatchObject([{ y: 0.2 }]);
});

it("selects the target's match", () => {
  const state = openAt({ search: { query: 'voo', matchIndex: 2 } });

  expect(state).toMatchObject({ page: 3, query: 'voo', matchIndex: 2 });
});

it.each([
  [2, 3],
  [4, 1],
])('searches from page %i onwards and lands on page %i', (page, expected) => {
  expect(changeQuery(openAt({ page }), index, 'voo').page).toBe(expected);
});

it('stays on the page and outlines nothing when the query has no match', () => {
  const state = changeQuery(openAt({ page: 3, lineIndex: 1 }), index, 'ausente');

  expect(state).toMatchObject({ page: 3, matches: [], focusRects: [] });
});

it.each([
  [2, 1, 0],
  [0, -1, 2],
])('wraps from match %i by step %i to match %i', (matchIndex, step, expected) => {
  const state = openAt({ search: { query: 'voo', matchIndex } });

  expect(selectAdjacentMatch(state, index, step).matchIndex).toBe(expected);
});

it.each([
  [1, 2],
  [-1, 1],
])('steps by %i from a page that the user turned to', (step, expected) => {
  const state = showPage(openAt({ search: { query: 'voo', matchIndex: 0 } }), index, 2);

  expect(selectAdjacentMatch(state, index, step).matchIndex).toBe(expected);
});
