import { CITATIONS, formatCitation } from '@/constants/citations';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import { resolveCitation } from '@/domain/documents/citationTarget';
import { loadPassage } from '@/domain/documents/passage';
import { openTextContent } from '@/domain/documents/textFile';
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

  async function loadCitedPassage(citationId, documents) {
    const { documentId, ...location } = resolveCitation(citationId, documents);
    const { textFileName } = catalogue.find(({ id }) => id === documentId);
    const passage = await loadPassage(
      await openTextContent(readDocumentAsset(textFileName).toString()),
      location,
    );
    const lines = passage.flatMap(({ page, block }) =>
      page.lines.slice(block.startLine, block.endLine),
    );
    return {
      firstLine: lines[0].text,
      isRevoked: Boolean(lines[0].revokedWords),
      hasContent: passage.some(({ block }) => block.kind === 'paragraph' || block.rows?.length > 0),
    };
  }

  it.each(Object.keys(CITATIONS))(
    'resolves %s to a rule of the guide without official PDFs',
    async (id) => {
      const guideOnly = catalogue.filter((entry) => entry.id === LIMITS_GUIDE_ID);

      expect(await loadCitedPassage(id, guideOnly)).toMatchObject({
        firstLine: formatCitation(id),
        hasContent: true,
      });
    },
  );

  const officialCitationIds = Object.keys(CITATIONS).filter((id) =>
    catalogue.some((entry) => entry.id === CITATIONS[id].documentId),
  );

  for (const id of officialCitationIds) {
    it(`resolves ${id} to its wording in force in the official PDF, with its text or table`, async () => {
      const { firstLine, ...passage } = await loadCitedPassage(id, catalogue);

      expect(firstLine.startsWith(CITATIONS[id].heading)).toBe(true);
      expect(passage).toEqual({ isRevoked: false, hasContent: true });
    });
  }
});
