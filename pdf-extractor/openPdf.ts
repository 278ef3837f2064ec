import { AnnotationMode, getDocument, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { ExtractedPage } from '@/models/documentText';
import { readGlyphWidths } from './glyphWidths';
import { readPageGraphics } from './pageGraphics';
import { splitIntoFragments } from './textFragments';
import { buildLines } from './textLines';

/** Fonts without a Unicode mapping yield control characters, and icon fonts private ones. */
const UNREADABLE_CHARACTERS = /[\p{Cc}\p{Co}]/gu;
/** The bullets of the Symbol and Wingdings fonts, which word processors use for lists. */
const SYMBOL_BULLETS = /[\uf0b7\uf0a7]/g;

export interface OpenedPdf {
  pageCount: number;
  extractPage(pageNumber: number): Promise<ExtractedPage>;
  close(): Promise<void>;
}

/** Takes ownership of `data`. Rejects with pdf.js's error if the file cannot be opened. */
export async function openPdf(data: Uint8Array): Promise<OpenedPdf> {
  const pdf = await getDocument({
    data,
    isEvalSupported: false,
    // Nothing is drawn, so no font is installed and no image is decoded.
    disableFontFace: true,
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;

  async function extractPage(pageNumber: number): Promise<ExtractedPage> {
    const page = await pdf.getPage(pageNumber);
    const { width, height, transform } = page.getViewport({ scale: 1 });
    const content = await page.getTextContent({ disableNormalization: true });
    const items = content.items.filter((item) => 'str' in item);
    const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
    page.cleanup();
    const getGlyphWidth = readGlyphWidths(operators);

    const fragments = splitIntoFragments(
      items.map((item) => ({
        text: item.str.replace(SYMBOL_BULLETS, '•').replace(UNREADABLE_CHARACTERS, ' '),
        transform: Util.transform(transform, item.transform),
        length: item.width * page.userUnit,
        getCharacterWidth: (character) => getGlyphWidth(item.fontName, character),
      })),
    );
    const size = { width, height };
    return {
      ...size,
      lines: buildLines(fragments, size),
      ...readPageGraphics(operators, transform, size),
    };
  }

  return { pageCount: pdf.numPages, extractPage, close: () => pdf.destroy() };
}
