import { createFixedPage } from '../../dev/documents/fixedLinesExtractor';
import { isManifestEdition, listCatalogueProblems } from './editions';
import { OFFICIAL_DOCUMENTS } from './manifest';

const completeCatalogue = OFFICIAL_DOCUMENTS.map(({ id, edition }) => ({ id, edition }));

it.each([
  ['lei-13475', ['(Incluído pela Lei nº', '14.163, de 2021)', 'pela Lei nº 7.565'], true],
  ['lei-13475', ['pela Lei nº 14.163', '(Redação dada pela Lei nº 15.300, de 2027)'], false],
  ['lei-13475', ['Texto original'], false],
  ['rbac-117', ['EMENDA Nº 01'], true],
  ['rbac-117', ['EMENDA Nº 02'], false],
])('compares the edition of %s with the text %j', (documentId, lines, expected) => {
  const official = OFFICIAL_DOCUMENTS.find(({ id }) => id === documentId);

  expect(isManifestEdition(official, [createFixedPage(lines)])).toBe(expected);
});

it('lists no problem for a complete catalogue', () => {
  expect(listCatalogueProblems(completeCatalogue)).toEqual([]);
});

it('says in one line how to get the missing files', () => {
  expect(listCatalogueProblems([])).toEqual([expect.stringContaining('npm run laws:download')]);
});

it('asks for a review of the limit tables when an edition differs', () => {
  const [law, ...others] = completeCatalogue;

  expect(listCatalogueProblems([{ ...law, edition: null }, ...others])).toEqual([
    expect.stringMatching(/^lei-13475-2017\.pdf .* review the limit tables/),
  ]);
});
