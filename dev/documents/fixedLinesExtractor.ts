import { serializeTextFile } from '@/domain/documents/textFileWriter';
import { createSuccess } from '@/domain/result';
import { type TextPage, WORD_EDGE_SCALE } from '@/models/documentText';
import type { PdfTextExtractor } from '@/services/documents/documentAdapters';

/** The lines of each page. "tripulação" occurs three times: twice on page 1, once on page 2. */
export const FIXED_LINES = [
  [
    'Manual geral de operações',
    'A tripulação se apresenta no local de trabalho.',
    'O repouso da tripulação começa após a jornada.',
  ],
  ['Escala de voo', 'A escala informa a tripulação de cada etapa.'],
];

/** Returns an A4 page whose line `n` spans x 0.1-0.9 and y 0.1(n + 1) to 0.1(n + 1) + 0.02. */
export function createFixedPage(texts: readonly string[]): TextPage {
  const lines = texts.map((text, lineIndex) => ({
    text,
    rect: { x: 0.1, y: (lineIndex + 1) / 10, w: 0.8, h: 0.02 },
    turns: 0 as const,
    wordEdges: [...text.matchAll(/\S+/g)]
      .flatMap((word) => [word.index, word.index + word[0].length])
      .map((offset) => Math.round((offset / text.length) * WORD_EDGE_SCALE)),
  }));
  return { width: 595, height: 842, lines };
}

/** Returns the same lines and rectangles for every file. */
export function createFixedLinesExtractor(
  pages: readonly (readonly string[])[] = FIXED_LINES,
): PdfTextExtractor {
  return {
    Host: () => null,
    extractText: async () => createSuccess(serializeTextFile(pages.map(createFixedPage))),
  };
}
