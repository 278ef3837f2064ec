import { getDocument, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextPage } from '@/models/documentText';
import { GlyphWidths } from './glyphWidths';
import { splitIntoFragments } from './textFragments';
import { buildLines } from './textLines';

/** Fonts without a Unicode mapping yield control characters. */
const CONTROL_CHARACTERS = /\p{Cc}/gu;

export interface OpenedPdf {
  pageCount: number;
  extractPage(pageNumber: number): Promise<TextPage>;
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
  const glyphWidths = new GlyphWidths();

  async function extractPage(pageNumber: number): Promise<TextPage> {
    const page = await pdf.getPage(pageNumber);
    const { width, height, transform } = page.getViewport({ scale: 1 });
    const content = await page.getTextContent({ disableNormalization: true });
    const items = content.items.filter((item) => 'str' in item);
    await glyphWidths.loadWidths(page, items);
    page.cleanup();

    const fragments = splitIntoFragments(
      items.map((item) => ({
        text: item.str.replace(CONTROL_CHARACTERS, ' '),
        transform: Util.transform(transform, item.transform),
        length: item.width * page.userUnit,
        getCharacterWidth: (character) => glyphWidths.getWidth(item.fontName, character),
      })),
    );
    return { width, height, lines: buildLines(fragments, { width, height }) };
  }

  return { pageCount: pdf.numPages, extractPage, close: () => pdf.destroy() };
}
