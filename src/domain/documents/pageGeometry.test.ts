import { findLineAt, getWordRangeRect } from './pageGeometry';

function createLine(text, rect, turns = 0) {
  return { text, rect, turns, wordEdges: [0, 250, 500, 1000] };
}

describe('getWordRangeRect', () => {
  it.each([
    [0, { x: 0, y: 0, w: 0.25, h: 1 }],
    [1, { x: 0, y: 0, w: 1, h: 0.25 }],
    [2, { x: 0.75, y: 0, w: 0.25, h: 1 }],
    [3, { x: 0, y: 0.75, w: 1, h: 0.25 }],
  ])('positions the first word of a line with %i quarter turns', (turns, expected) => {
    const line = createLine('a bb', { x: 0, y: 0, w: 1, h: 1 }, turns);

    expect(getWordRangeRect(line, 0, 0)).toEqual(expected);
  });
});

describe('findLineAt', () => {
  const page = {
    width: 500,
    height: 1000,
    lines: [
      createLine('left', { x: 0.1, y: 0.1, w: 0.35, h: 0.02 }),
      createLine('right', { x: 0.55, y: 0.1, w: 0.35, h: 0.02 }),
      createLine('overlapping', { x: 0.1, y: 0.116, w: 0.35, h: 0.02 }),
    ],
  };

  it.each([
    ['the left column', { x: 0.44, y: 0.11 }, 'left'],
    ['the right column', { x: 0.56, y: 0.11 }, 'right'],
    ['the nearer of two overlapping lines', { x: 0.2, y: 0.119 }, 'overlapping'],
    ['a line within the tolerance', { x: 0.7, y: 0.091 }, 'right'],
    ['nothing beyond the tolerance', { x: 0.7, y: 0.089 }, undefined],
  ])('finds %s', (_name, point, expected) => {
    expect(findLineAt(page, point, 0.02)?.text).toBe(expected);
  });
});
