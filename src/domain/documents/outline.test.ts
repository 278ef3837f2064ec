import { createPages } from '@test/documents/createTextFile';
import {
  createPage,
  createProsePage,
  createRuleOver,
  setParagraphs,
} from '@test/documents/pageBuilder';
import { buildOutline, filterOutline, getContextHeading, getProvisionName } from './outline';

const LAW_PAGES = createPages([
  createProsePage(
    'CAPÍTULO II',
    'Do Regime',
    'Art. 3º Texto.',
    'Seção VI',
    'Dos Limites',
    'Art. 37. São:',
  ),
  createProsePage(
    'I - 11 horas.',
    'Art. 370. Outro.',
    'B117.19 Limites de sobreaviso',
    '(a) Texto.',
    'Tabela B.1: Duração.',
  ),
]);
const listLabels = (entries) => entries.map(({ label, page }) => `${label}@${page}`);

it('lists chapters, sections, articles and tables with their pages', () => {
  expect(listLabels(buildOutline(LAW_PAGES))).toEqual([
    'CAPÍTULO II@1',
    'Art. 3º@1',
    'Seção VI@1',
    'Art. 37@1',
    'Art. 370@2',
    'B117.19@2',
    'Tabela B.1@2',
  ]);
});

it('skips a table of contents', () => {
  const headings = [1, 3, 5, 7, 9, 11].map((number) => `117.${number} Assunto`);
  const body = headings.flatMap((heading) => ['(a) Texto.', heading]);

  const outline = buildOutline(
    createPages([createProsePage(...headings), createProsePage(...body)]),
  );

  expect(outline.map((entry) => entry.page)).toEqual([2, 2, 2, 2, 2, 2]);
});

it('lists the wording in force instead of the revoked one', () => {
  const lines = setParagraphs([
    'Art. 156. Texto antigo.',
    'Art. 156. Texto novo.',
    'Art. 157. Extinto.',
  ]);
  const page = createPage(lines, {
    rules: [lines[0], lines[2]].map((line) => createRuleOver(line)),
  });

  expect(buildOutline(createPages([page]))).toEqual([
    expect.objectContaining({ title: 'Texto novo.', isRevoked: undefined }),
    expect.objectContaining({ label: 'Art. 157', isRevoked: true }),
  ]);
});

it.each([
  ['art 37', 'Art. 37'],
  ['Art. 37, § 1º', 'Art. 37'],
  ['artigo 3', 'Art. 3º'],
  ['37', 'Art. 37'],
  ['B117.19', 'B117.19'],
  ['b 117 19', 'B117.19'],
  ['B117.19(a)', 'B117.19'],
  ['tabela b1', 'Tabela B.1'],
  ['secao vi', 'Seção VI'],
  ['sobreaviso', 'B117.19'],
  ['art 99', undefined],
])('goes from %j to %j', (query, expected) => {
  expect(filterOutline(buildOutline(LAW_PAGES), query)[0]?.label).toBe(expected);
});

it('names the article of a line on the page after its heading', () => {
  expect(getProvisionName(LAW_PAGES[1], 0)).toBe('Art. 37');
});

it.each([
  ['an article', 5, 'Seção VI'],
  ["a section's own heading", 3, 'CAPÍTULO II'],
])('gives the enclosing division as the context of %s', (_name, lineIndex, expected) => {
  expect(getContextHeading(LAW_PAGES[0], lineIndex).label).toBe(expected);
});
