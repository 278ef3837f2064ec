import { createTextFile } from '@test/documents/createTextFile';
import { mergeHighlights, relocateHighlight, sortHighlights } from './highlights';

const highlight = {
  id: 'h1',
  page: 2,
  rects: [{ x: 0.1, y: 0.1, w: 0.8, h: 0.02 }],
  text: 'Jornada de 11 horas',
  color: 'yellow',
  createdAt: '2027-03-10T12:00:00.000Z',
};

describe('relocateHighlight', () => {
  it('returns the same object while its line is at the same coordinates', async () => {
    const file = await createTextFile([['Capa'], ['Jornada de 11 horas']]);

    expect(await relocateHighlight(highlight, file)).toBe(highlight);
  });

  it('follows its text to the nearest page', async () => {
    const file = await createTextFile([
      [],
      ['Novo'],
      ['Novo', highlight.text],
      [],
      [highlight.text],
    ]);

    expect(await relocateHighlight(highlight, file)).toMatchObject({
      page: 3,
      rects: [{ y: 0.2 }],
    });
  });

  it('keeps its text but marks nothing when the wording changed', async () => {
    const file = await createTextFile([['Jornada de 12 horas']]);

    expect(await relocateHighlight(highlight, file)).toEqual({ ...highlight, page: 1, rects: [] });
  });
});

it('sorts highlights by page, then from top to bottom', () => {
  const lower = { ...highlight, id: 'lower', rects: [{ ...highlight.rects[0], y: 0.5 }] };
  const earlier = { ...lower, id: 'earlier', page: 1 };

  expect(sortHighlights([lower, highlight, earlier])).toEqual([earlier, highlight, lower]);
});

it.each([
  ['with its id', { ...highlight, page: 5 }],
  ['on its line', { ...highlight, id: 'other', color: 'pink' }],
])('does not merge a highlight when there is one %s', (_name, existing) => {
  expect(mergeHighlights([existing], [highlight])).toEqual([existing]);
});
