import { createTextFile } from '@test/documents/createTextFile';
import { createPage, createProsePage, setParagraphs, setTable } from '@test/documents/pageBuilder';
import { loadPassage } from './passage';
import { focusOnPassage, focusOnRects } from './readerFocus';

const listFirstLines = (passage) =>
  passage.map(({ page, block }) => page.lines[block.startLine].text);

it('extends an article to the next one, across pages', async () => {
  const file = await createTextFile([
    ['Art. 36. Antes.', 'Art. 37. São:'],
    ['I - 11 horas.', 'Art. 38. Depois.'],
  ]);

  const passage = await loadPassage(file, { page: 1, lineIndex: 1 });

  expect(listFirstLines(passage)).toEqual(['Art. 37. São:', 'I - 11 horas.']);
});

it('shows the next page when a section has only its heading on the first', async () => {
  const file = await createTextFile([
    createProsePage('B117.23 Períodos de repouso', '(a) O repouso deve ser de:'),
    createProsePage('(1) 12 horas.'),
  ]);

  expect((await focusOnPassage(file, { page: 1, lineIndex: 0 })).page).toBe(2);
});

it('shows the page with the values of a table whose header ends a page', async () => {
  const header = setTable([['Tipo', 'Jornada']]);
  const values = setTable([
    ['Padrão', '14'],
    ['Longa', '15'],
  ]);
  const file = await createTextFile([
    createPage([...setParagraphs(['Tabela E.2: Duração.']), ...header.lines], {
      rules: header.rules,
    }),
    createPage([...values.lines, ...setParagraphs(['Nota: outra.'], 500)], { rules: values.rules }),
  ]);

  const focus = await focusOnPassage(file, { page: 1, lineIndex: 0 });

  expect(focus).toMatchObject({
    page: 2,
    areas: [{ page: 1 }, { page: 2, rect: { h: expect.closeTo(32 / 800) } }],
  });
});

it("finds the line of a highlight's rectangle", async () => {
  const file = await createTextFile([['Um.', 'Dois.']]);

  const focus = await focusOnRects(file, 1, [{ x: 0.1, y: 0.2, w: 0.3, h: 0.02 }]);

  expect(focus.location).toEqual({ page: 1, lineIndex: 1 });
});
