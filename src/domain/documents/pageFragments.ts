import type { TextPage } from '@/models/documentText';
import { getDominantTurns, getWordRangeRect, unrotateRect } from './pageGeometry';

/** One word, in points from the top left of its page once the page is turned upright. */
export interface PageFragment {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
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
