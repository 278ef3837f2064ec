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
