import { AnnotationMode, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

const GLYPH_UNITS_PER_EM = 1000;
const DEFAULT_WIDTH_EM = 0.5;
const DEFAULT_SPACE_WIDTH_EM = 0.25;

interface Glyph {
  unicode: string;
  width: number;
}

/**
 * pdf.js reports the width of a text run but not of its words. The drawing operators have each
 * glyph's width, so they are read for the pages that use a character not yet seen in its font.
 */
export class GlyphWidths {
  private readonly widthsByFont = new Map<string, Map<string, number>>();

  /** Returns the width in em. */
  getWidth(fontName: string, character: string): number {
    if (character === ' ') return this.getFontWidths(fontName).get(' ') ?? DEFAULT_SPACE_WIDTH_EM;
    return this.getFontWidths(fontName).get(character) ?? DEFAULT_WIDTH_EM;
  }

  async loadWidths(page: PDFPageProxy, items: readonly TextItem[]): Promise<void> {
    const newItems = items.filter(({ str, fontName }) => {
      const widths = this.getFontWidths(fontName);
      return [...str].some((character) => character !== ' ' && !widths.has(character));
    });
    if (newItems.length === 0) return;

    // A character that no glyph maps to keeps the default, and is not looked for again.
    for (const { str, fontName } of newItems) {
      const widths = this.getFontWidths(fontName);
      for (const character of str) widths.set(character, this.getWidth(fontName, character));
    }
    await this.readOperators(page);
  }

  private getFontWidths(fontName: string): Map<string, number> {
    const widths = this.widthsByFont.get(fontName) ?? new Map<string, number>();
    this.widthsByFont.set(fontName, widths);
    return widths;
  }

  private async readOperators(page: PDFPageProxy): Promise<void> {
    const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
    const savedFontNames: string[] = [];
    let fontName = '';
    operators.fnArray.forEach((operator, index) => {
      if (operator === OPS.save) savedFontNames.push(fontName);
      if (operator === OPS.restore) fontName = savedFontNames.pop() ?? fontName;
      if (operator === OPS.setFont) fontName = operators.argsArray[index][0];
      if (operator !== OPS.showText) return;
      const widths = this.getFontWidths(fontName);
      // Numbers between the glyphs are kerning adjustments.
      for (const glyph of operators.argsArray[index][0] as (Glyph | number)[]) {
        if (typeof glyph === 'object') widths.set(glyph.unicode, glyph.width / GLYPH_UNITS_PER_EM);
      }
    });
  }
}
