import { listPageFragments } from './pageFragments';

// Upright, the page is 200 x 100 points and the line spans x 20-120 and y 10-20.
it.each([
  [0, { width: 200, height: 100 }, { x: 0.1, y: 0.1, w: 0.5, h: 0.1 }],
  [1, { width: 100, height: 200 }, { x: 0.8, y: 0.1, w: 0.1, h: 0.5 }],
  [2, { width: 200, height: 100 }, { x: 0.4, y: 0.8, w: 0.5, h: 0.1 }],
  [3, { width: 100, height: 200 }, { x: 0.1, y: 0.4, w: 0.1, h: 0.5 }],
])('returns upright word positions for text at %i quarter turns', (turns, size, rect) => {
  const line = { text: 'GRU 09:45', rect, turns, wordEdges: [0, 300, 500, 1000] };

  const fragments = listPageFragments({ ...size, lines: [line] });

  const row = { y: expect.closeTo(10), height: expect.closeTo(10) };
  expect(fragments).toEqual([
    { text: 'GRU', x: expect.closeTo(20), width: expect.closeTo(30), ...row },
    { text: '09:45', x: expect.closeTo(70), width: expect.closeTo(50), ...row },
  ]);
});
