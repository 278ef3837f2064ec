import { z } from 'zod';

/** Fractions of the page as displayed: cropped, rotated, with the origin at the top left. */
export const pageRectSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
});
export type PageRect = z.infer<typeof pageRectSchema>;

/** The unit of `TextLine.wordEdges`: a whole line is this long. */
export const WORD_EDGE_SCALE = 1000;

/** Clockwise quarter turns from left-to-right text. */
export type QuarterTurns = 0 | 1 | 2 | 3;

export interface TextLine {
  /** Words separated by single spaces. */
  text: string;
  rect: PageRect;
  turns: QuarterTurns;
  /** The start and end of each word in turn, measured in the reading direction. */
  wordEdges: number[];
  /** The indexes of the words that are struck through. */
  revokedWords?: number[];
  /** The indexes of the words that spell a link's address in a browser's print. */
  addressWords?: number[];
}

export interface TextPage {
  /** In PDF points, as displayed. */
  width: number;
  height: number;
  lines: TextLine[];
}

export interface LineLocation {
  page: number;
  lineIndex: number;
}

/** A page as the extractor reads it, with its lines in content order. */
export interface ExtractedPage extends TextPage {
  /** Thin horizontal and vertical strokes: table borders, underlines and strike lines. */
  rules?: PageRect[];
  hasPageImage?: boolean;
}

/** A half-open range of a page's lines. */
export interface LineRange {
  startLine: number;
  endLine: number;
}

/** An entry of a document's index. A lower `level` encloses a higher one. */
export interface Heading {
  level: number;
  /** Such as "Art. 37" or "Seção VI". Empty for an unnumbered heading. */
  label: string;
  title: string;
  isRevoked?: boolean;
}

export type OutlineEntry = Heading & LineLocation;

export interface ParagraphBlock extends LineRange {
  kind: 'paragraph' | 'heading' | 'caption';
  depth: number;
  /** How many leading words are its number, such as "Art. 37." or "(a)". */
  markerWordCount: number;
  heading?: Heading;
  /** Whether it continues the last block of the previous page. */
  isContinuation?: boolean;
}

export interface TableCell extends LineRange {
  column: number;
  columnSpan: number;
  /** Whether it is the lower part of the cell above, which has the text. */
  isSpanned?: boolean;
}

export interface TableBlock extends LineRange {
  kind: 'table';
  columnCount: number;
  /** Empty when the cells could not be told apart. */
  rows: TableCell[][];
  isContinuation?: boolean;
}

export type TextBlock = ParagraphBlock | TableBlock;

/** A laid-out page. Its lines are in reading order; headers and footers follow, in no block. */
export interface DocumentPage extends TextPage {
  number: number;
  blocks: TextBlock[];
  /** The headings in force at the top of the page, outermost first. */
  openHeadings: Heading[];
  /** Whether it has more text than running lines or a scanner's footer. */
  hasBodyText: boolean;
  /** Whether text is missing from it: a scan, a drawing, a blank or a damaged page. */
  isImage: boolean;
}
