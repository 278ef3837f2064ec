import { focusOnPosition } from './readerFocus';
import { changeMode, findAdjacentMatch, showFocus } from './readerState';

const matches = [1, 1, 3].map((page) => ({ page, isRevoked: false }));
/** A table whose caption ends page 50, and whose values are on page 51. */
const tableFocus = { kind: 'passage', location: { page: 50, lineIndex: 40 }, page: 51, areas: [] };

it.each([
  ['text', { page: 50, lineIndex: 40 }],
  ['page', { page: 51, lineIndex: 0 }],
])('shows a passage in %s mode at %j', (mode, expected) => {
  expect(showFocus(mode, tableFocus).position).toEqual(expected);
});

it("changes to the page with a passage's values while the user has not moved", () => {
  expect(changeMode(showFocus('text', tableFocus), 'page').position.page).toBe(51);
});

it('keeps the line that the user scrolled to across two changes of mode', () => {
  const position = { page: 7, lineIndex: 12 };
  const state = { ...showFocus('text', focusOnPosition({ page: 1, lineIndex: 0 })), position };

  expect(changeMode(changeMode(state, 'page'), 'text').position).toEqual(position);
});

it.each([
  ['the first match from the current page', null, 2, 1, 2],
  ['the first match when none follows', null, 4, 1, 0],
  ['the match before the current page', null, 2, -1, 1],
  ['the first match after the last', 2, 3, 1, 0],
  ['the last match before the first', 0, 1, -1, 2],
  ['the next match from a page that the user turned to', 0, 2, 1, 2],
])('steps to %s', (_name, selectedIndex, page, step, expected) => {
  expect(findAdjacentMatch(matches, selectedIndex, page, step)).toBe(expected);
});

it('starts at current wording even when a revoked match is nearer', () => {
  expect(findAdjacentMatch([...matches, { page: 5, isRevoked: true }], null, 5, 1)).toBe(0);
});
