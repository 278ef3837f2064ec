import { listLineWords, unrotateRect } from '@/domain/documents/pageGeometry';
import type { PageRect, TextLine } from '@/models/documentText';

/** The band of a line's height, from its top, that a strike crosses. An underline lies below it. */
const STRIKE_BAND = { top: 0.3, bottom: 0.7 };
const ADDRESS_START = /^\((?:\.\.\/|https?:\/\/|[a-z]+(?:\.[a-z]+){2,}\/)/;
/** How many lines an address may continue on. */
const MAX_ADDRESS_PIECE_COUNT = 4;

/** Returns `line` with the words that one of `rules` strikes through. */
export function flagRevokedWords(line: TextLine, rules: readonly PageRect[]): TextLine {
  const lineRect = unrotateRect(line.rect, line.turns);
  const strikes = rules
    .map((rule) => unrotateRect(rule, line.turns))
    .filter(({ y, h }) => {
      const depth = (y + h / 2 - lineRect.y) / lineRect.h;
      return h < lineRect.h / 4 && depth > STRIKE_BAND.top && depth < STRIKE_BAND.bottom;
    });
  if (strikes.length === 0) return line;

  const revokedWords = listLineWords(line).flatMap((word, wordIndex) => {
    const { x, w } = unrotateRect(word.rect, line.turns);
    const centre = x + w / 2;
    return strikes.some((strike) => centre > strike.x && centre < strike.x + strike.w)
      ? wordIndex
      : [];
  });
  return revokedWords.length > 0 ? { ...line, revokedWords } : line;
}

/**
 * Returns a function that flags the parenthesised address which a print adds after each link. It
 * takes the document's lines in reading order, because an address wraps across lines and pages.
 */
export function createAddressFlagger(): (line: TextLine) => TextLine {
  let remainingPieceCount = 0;
  return (line) => {
    const addressWords = line.text.split(' ').flatMap((word, wordIndex) => {
      if (ADDRESS_START.test(word)) remainingPieceCount = MAX_ADDRESS_PIECE_COUNT;
      else if (wordIndex > 0) remainingPieceCount = 0;
      if (remainingPieceCount === 0) return [];
      remainingPieceCount = word.includes(')') ? 0 : remainingPieceCount - 1;
      return wordIndex;
    });
    return addressWords.length > 0 ? { ...line, addressWords } : line;
  };
}
