import { type Color, type PDFFont, type PDFPage, rgb } from 'pdf-lib';
import { COLORS, type ColorToken } from '@/constants/colors';
import type { GuideTable } from './guideContent';

/** Lengths are in points. At 9:16, one page fills a phone's width and needs no zoom. */
export const PAGE = { width: 360, height: 640, margin: 20, footerHeight: 32 };
const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

const LINE_HEIGHT_RATIO = 1.36;
const CELL_PADDING = 5;

export interface TextStyle {
  font: PDFFont;
  size: number;
  color: ColorToken;
}

export interface GuideFonts {
  regular: PDFFont;
  bold: PDFFont;
}

/** A measured piece of a page. `top` is the distance from the page's bottom edge. */
export interface Box {
  height: number;
  draw(page: PDFPage, top: number): void;
}

function getColor(token: ColorToken): Color {
  const value = Number.parseInt(COLORS.light[token].slice(1), 16);
  return rgb((value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255);
}

export function createGap(height: number): Box {
  return { height, draw: () => undefined };
}

export function stackBoxes(boxes: readonly Box[]): Box {
  return {
    height: boxes.reduce((height, box) => height + box.height, 0),
    draw(page, top) {
      let boxTop = top;
      for (const box of boxes) {
        box.draw(page, boxTop);
        boxTop -= box.height;
      }
    },
  };
}

/** Draws `boxes` side by side, each centred on the height of the tallest. */
export function overlayBoxes(boxes: readonly Box[]): Box {
  const height = Math.max(...boxes.map((box) => box.height));
  return {
    height,
    draw: (page, top) => boxes.forEach((box) => box.draw(page, top - (height - box.height) / 2)),
  };
}

/** Pads `box` above and below and fills its background, `inset` from the page's sides. */
export function fillBox(box: Box, color: ColorToken, padding: number, inset = PAGE.margin): Box {
  const height = box.height + 2 * padding;
  return {
    height,
    draw(page, top) {
      const width = PAGE.width - 2 * inset;
      page.drawRectangle({ x: inset, y: top - height, width, height, color: getColor(color) });
      box.draw(page, top - padding);
    },
  };
}

export function createLine(text: string, style: TextStyle, x = PAGE.margin): Box {
  const { font, size, color } = style;
  return {
    height: size * LINE_HEIGHT_RATIO,
    draw: (page, top) =>
      page.drawText(text, { x, y: top - size, font, size, color: getColor(color) }),
  };
}

export function measureText(text: string, style: TextStyle): number {
  return style.font.widthOfTextAtSize(text, style.size);
}

export function createParagraph(text: string, style: TextStyle, indent = 0): Box {
  const lines: string[] = [];
  // A number stays on the line of its unit.
  for (const word of text.split(/ (?!(?:h|min|s)(?!\p{L}))/u)) {
    const lastLine = lines.at(-1);
    const extendedLine = `${lastLine} ${word}`;
    if (lastLine && measureText(extendedLine, style) <= CONTENT_WIDTH - 2 * indent) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return stackBoxes(lines.map((line) => createLine(line, style, PAGE.margin + indent)));
}

export function createTable({ header, rows }: GuideTable, fonts: GuideFonts): Box {
  const labelStyle: TextStyle = { font: fonts.regular, size: 10.5, color: 'onSurface' };
  const valueStyle: TextStyle = { font: fonts.bold, size: 11.5, color: 'onSurface' };
  const headerStyle: TextStyle = { font: fonts.bold, size: 9.5, color: 'onPrimaryContainer' };
  const secondaryStyle: TextStyle = { font: fonts.regular, size: 9.5, color: 'onSurfaceVariant' };

  const labelWidth =
    2 * CELL_PADDING +
    Math.max(...[header, ...rows].map(([label = '']) => measureText(label, labelStyle)));
  const columnWidth = (CONTENT_WIDTH - labelWidth) / (header.length - 1);

  const createCell = (text: string, columnIndex: number, firstLineStyle: TextStyle): Box => {
    const centre = PAGE.margin + labelWidth + (columnIndex + 0.5) * columnWidth;
    return stackBoxes(
      text.split('\n').map((line, lineIndex) => {
        const style = lineIndex === 0 ? firstLineStyle : secondaryStyle;
        return createLine(line, style, centre - measureText(line, style) / 2);
      }),
    );
  };
  const createRow = ([label = '', ...cells]: string[], isHeader: boolean): Box =>
    overlayBoxes([
      createLine(label, isHeader ? headerStyle : labelStyle, PAGE.margin + CELL_PADDING),
      ...cells.map((cell, index) => createCell(cell, index, isHeader ? headerStyle : valueStyle)),
    ]);

  return stackBoxes([
    fillBox(createRow(header, true), 'primaryContainer', 3),
    ...rows.map((row, rowIndex) =>
      fillBox(createRow(row, false), rowIndex % 2 === 0 ? 'background' : 'surface', 2),
    ),
  ]);
}
