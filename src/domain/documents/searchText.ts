import type { TextPage } from '@/models/documentText';

/** Joins the halves of a word that a line break hyphenates. Folded text has no other hyphen. */
export const HYPHENATION_MARK = '-';

/** Accents that TeX draws as separate glyphs, and the soft hyphen. */
const SPACING_ACCENTS = /[`¨´¸ˆ˜\u00ad]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Punctuation, except between digits, where it is part of a number such as 13.475 or 12:30. */
const SEPARATORS = /(\d[.,:/](?=\d))|[^\p{L}\p{N}§%]+/gu;
const TRAILING_HYPHEN = /\p{L}\p{M}*[-\u00ad\u2010]$/u;

/** Removes case, accents, ligatures and punctuation. Words stay separated by single spaces. */
export function foldText(text: string): string {
  return text
    .replace(SPACING_ACCENTS, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('°', 'o')
    .replace(SEPARATORS, (_separator, numberPart?: string) => numberPart ?? ' ')
    .trim();
}

export interface PageWord {
  text: string;
  lineIndex: number;
  wordIndex: number;
  /** The word's range in the page's search text. Empty for a word that is only punctuation. */
  start: number;
  end: number;
}

/** Returns the page's folded text as one line, and the range of each word in it. */
export function buildSearchText(page: TextPage): { searchText: string; words: PageWord[] } {
  const words: PageWord[] = [];
  let searchText = '';
  page.lines.forEach((line, lineIndex) => {
    line.text.split(' ').forEach((text, wordIndex, lineWords) => {
      const foldedWord = foldText(text);
      const start = searchText.length;
      words.push({ text, lineIndex, wordIndex, start, end: start + foldedWord.length });
      if (foldedWord === '') return;
      const isHyphenated = wordIndex === lineWords.length - 1 && TRAILING_HYPHEN.test(text);
      searchText += foldedWord + (isHyphenated ? HYPHENATION_MARK : ' ');
    });
  });
  return { searchText, words };
}
