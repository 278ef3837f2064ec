import { CITATIONS, formatCitation } from '@/constants/citations';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import { resolveCitation } from '@/domain/documents/citationTarget';
import { parseTextIndex } from '@/domain/documents/textIndex';
import { createFixedPage } from '../../dev/documents/fixedLinesExtractor';
import { readCatalogue, readDocumentAsset } from './catalogue';
import { locateCitations } from './locateCitations';

it('skips the table of contents, cross-reference cells and references in a sentence', () => {
  const pages = [
    ['B117.9 Limites de jornada'],
    ['Tabela B.0: Alterações', 'B117.9'],
    ['Texto', 'B117.9 Limites de jornada'],
    ['B117.9 deste Apêndice', 'B117.9(a) Texto', 'B117.90 Outra seção'],
  ];

  expect(locateCitations('rbac-117', pages.map(createFixedPage))).toEqual({
    'B117.9': { page: 3, lineIndex: 1 },
  });
});

describe('the generated catalogue', () => {
  const catalogue = readCatalogue();
  const indexes = Object.fromEntries(
    catalogue.map(({ id, textFileName }) => [
      id,
      parseTextIndex(readDocumentAsset(textFileName).toString()),
    ]),
  );

  function readCitedLine(citationId, documents, lineOffset = 0) {
    const { documentId, page, lineIndex } = resolveCitation(citationId, documents);
    return indexes[documentId].getPage(page).lines[lineIndex + lineOffset]?.text ?? '';
  }

  it.each(Object.keys(CITATIONS))('resolves %s in the guide without official PDFs', (id) => {
    const guideOnly = catalogue.filter((entry) => entry.id === LIMITS_GUIDE_ID);

    expect(readCitedLine(id, guideOnly)).toBe(formatCitation(id));
  });

  const officialCitationIds = Object.keys(CITATIONS).filter(
    (id) => CITATIONS[id].documentId in indexes,
  );

  for (const id of officialCitationIds) {
    it(`resolves ${id} to its heading in the official PDF, past the contents`, () => {
      const { heading } = CITATIONS[id];

      expect(readCitedLine(id, catalogue).slice(0, heading.length)).toBe(heading);
      // In the table of contents, the next line would be the next section's heading.
      expect(readCitedLine(id, catalogue, 1)).not.toMatch(/^[A-E]117\.\d+ /);
    });
  }
});
