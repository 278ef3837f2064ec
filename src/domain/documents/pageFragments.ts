import type { PageRect, QuarterTurns, TextPage } from '@/models/documentText';
import { getWordRangeRect } from './pageGeometry';

/** One word, in points from the top left of its page once the page is turned upright. */
export interface PageFragment {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the direction in which most of the page's characters run. */
export function getDominantTurns({ lines }: TextPage): QuarterTurns {
  const lengths = [0, 0, 0, 0];
  for (const { turns, text } of lines) lengths[turns] = (lengths[turns] ?? 0) + text.length;
  return lengths.indexOf(Math.max(...lengths)) as QuarterTurns;
}

/** Undoes `turns` clockwise quarter turns of the page that `rect` is a fraction of. */
export function unrotateRect(rect: PageRect, turns: number): PageRect {
  if (turns === 0) return rect;
  return unrotateRect({ x: rect.y, y: 1 - rect.x - rect.w, w: rect.h, h: rect.w }, turns - 1);
}

/** Returns the words that run in the page's dominant direction, in no guaranteed order. */
export function listPageFragments(page: TextPage): PageFragment[] {
  const turns = getDominantTurns(page);
  const [width, height] = turns % 2 === 0 ? [page.width, page.height] : [page.height, page.width];
  return page.lines
    .filter((line) => line.turns === turns)
    .flatMap((line) =>
      line.text.split(' ').map((text, wordIndex) => {
        const { x, y, w, h } = unrotateRect(getWordRangeRect(line, wordIndex, wordIndex), turns);
        return { text, x: x * width, y: y * height, width: w * width, height: h * height };
      }),
    );
}
