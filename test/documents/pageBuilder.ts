import { createFixedPage } from '../../dev/documents/fixedLinesExtractor';

/** Lengths are in points. Every character is CHARACTER_WIDTH wide. */
const PAGE = { width: 600, height: 800 };
export const CHARACTER_WIDTH = 5;
export const LINE_HEIGHT = 12;
export const LEFT = 50;
const PARAGRAPH_GAP = 8;

export function createLineAt(x: number, y: number, text: string, height = LINE_HEIGHT) {
  const w = (text.length * CHARACTER_WIDTH) / PAGE.width;
  const rect = { x: x / PAGE.width, y: y / PAGE.height, w, h: height / PAGE.height };
  return { ...createFixedPage([text]).lines[0], rect };
}

export function createRule(x1: number, y1: number, x2: number, y2: number) {
  const { width, height } = PAGE;
  return { x: x1 / width, y: y1 / height, w: (x2 - x1) / width, h: (y2 - y1) / height };
}

/** Returns a rule through `line` at `depth`, a fraction of its height from its top. */
export function createRuleOver({ rect }, depth = 0.5) {
  return { ...rect, y: rect.y + depth * rect.h, h: 0.001 };
}

export function createPage(lines, extras = {}) {
  return { ...PAGE, lines, ...extras };
}

/** Returns the lines of paragraphs set from `top` down. "\n" breaks a line within a paragraph. */
export function setParagraphs(paragraphs: string[], top = 200, x = LEFT) {
  let y = top - PARAGRAPH_GAP;
  return paragraphs.flatMap((paragraph) => {
    y += PARAGRAPH_GAP;
    return paragraph
      .split('\n')
      .map((text) => createLineAt(x, (y += LINE_HEIGHT) - LINE_HEIGHT, text));
  });
}

export function createProsePage(...paragraphs: string[]) {
  return createPage(setParagraphs(paragraphs));
}

/** Returns a table with columns of 100 and rows of 20 points. An empty cell has no line. */
export function setTable(rows: string[][], top = 300) {
  const [right, bottom] = [LEFT + 100 * rows[0].length, top + 20 * rows.length];
  const lines = rows.flatMap((row, rowIndex) =>
    row.flatMap((text, column) =>
      text ? createLineAt(LEFT + 100 * column + 5, top + 20 * rowIndex + 4, text) : [],
    ),
  );
  const rules = [
    ...[...rows, []].map((_row, i) => createRule(LEFT, top + 20 * i, right, top + 20 * i)),
    ...[...rows[0], ''].map((_cell, i) => createRule(LEFT + 100 * i, top, LEFT + 100 * i, bottom)),
  ];
  return { lines, rules };
}
