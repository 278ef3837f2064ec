import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFOperatorList } from 'pdfjs-dist/types/src/display/api';

const GLYPH_UNITS_PER_EM = 1000;
const DEFAULT_WIDTH_EM = 0.5;
const DEFAULT_SPACE_WIDTH_EM = 0.25;

interface Glyph {
  unicode: string;
  width: number;
}

/** Returns a character's width in em. */
export type GetGlyphWidth = (fontName: string, character: string) => number;

/** pdf.js reports the width of a text run but not of its words. The operators have each glyph's. */
export function readGlyphWidths({ fnArray, argsArray }: PDFOperatorList): GetGlyphWidth {
  const widthsByFont = new Map<string, Map<string, number>>();
  const savedFontNames: string[] = [];
  let fontName = '';
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) savedFontNames.push(fontName);
    if (operator === OPS.restore) fontName = savedFontNames.pop() ?? fontName;
    if (operator === OPS.setFont) fontName = argsArray[index][0];
    if (operator !== OPS.showText) return;
    const widths = widthsByFont.get(fontName) ?? new Map<string, number>();
    widthsByFont.set(fontName, widths);
    // Numbers between the glyphs are kerning adjustments.
    for (const glyph of argsArray[index][0] as (Glyph | number)[]) {
      if (typeof glyph === 'object') widths.set(glyph.unicode, glyph.width / GLYPH_UNITS_PER_EM);
    }
  });
  return (name, character) =>
    widthsByFont.get(name)?.get(character) ??
    (character === ' ' ? DEFAULT_SPACE_WIDTH_EM : DEFAULT_WIDTH_EM);
}
