import type { DocumentPage } from '@/models/documentText';

/** Joins the halves of a word that a line break hyphenates. Folded text has no other hyphen. */
export const HYPHENATION_MARK = '-';

const NON_ASCII_CHARACTER = /[^\0-\x7f]/gu;
/** Combining marks, accents that TeX draws as separate glyphs, and the soft hyphen. */
const ACCENTS = /[\u0300-\u036f]|[`¨´¸ˆ˜\u00ad]/g;
/** Punctuation, except between digits, where it is part of a number such as 13.475 or 12:30. */
const SEPARATORS = /(\d[.,:/](?=\d))|[^\p{L}\p{N}§%]+/gu;
const TRAILING_HYPHEN = /\p{L}\p{M}*[-\u00ad\u2010]$/u;

/** On Hermes, `normalize` is a native call, so each distinct character is normalised once. */
const foldedCharacters = new Map([
  ['ı', 'i'],
  ['°', 'o'],
]);

function foldCharacter(character: string): string {
  const folded =
    foldedCharacters.get(character) ??
    character.replace(ACCENTS, '').normalize('NFKD').toLowerCase().replace(ACCENTS, '');
  foldedCharacters.set(character, folded);
  return folded;
}

/** Removes case, accents, ligatures and punctuation. Words stay separated by single spaces. */
export function foldText(text: string): string {
  return text
    .replace(NON_ASCII_CHARACTER, foldCharacter)
    .replaceAll('`', '')
    .toLowerCase()
    .replace(SEPARATORS, (_separator, numberPart?: string) => numberPart ?? ' ')
    .trim();
}

export function endsInHyphen(word: string): boolean {
  return TRAILING_HYPHEN.test(word);
}

export interface PageWord {
  text: string;
  lineIndex: number;
  wordIndex: number;
  isRevoked: boolean;
  /** The word's range in the page's search text. Empty for a word that is only punctuation. */
  start: number;
  end: number;
}

/** What a search scans on one page. */
export interface SearchPage {
  /** The folded words of the page's blocks. */
  text: string;
  /** The half-open ranges of `text` that are struck through. */
  revokedRanges: [start: number, end: number][];
}

/** Returns the page's search text, and the range of each word in it. */
export function buildSearchPage(page: DocumentPage): SearchPage & { words: PageWord[] } {
  const words: PageWord[] = [];
  const revokedRanges: SearchPage['revokedRanges'] = [];
  let searchText = '';
  page.lines.slice(0, page.blocks.at(-1)?.endLine ?? 0).forEach((line, lineIndex) => {
    line.text.split(' ').forEach((text, wordIndex, lineWords) => {
      if (line.addressWords?.includes(wordIndex)) return;
      const foldedWord = foldText(text);
      const start = searchText.length;
      const end = start + foldedWord.length;
      const isRevoked = line.revokedWords?.includes(wordIndex) ?? false;
      const openRange = words.at(-1)?.isRevoked ? revokedRanges.at(-1) : undefined;
      if (isRevoked && openRange) openRange[1] = end;
      else if (isRevoked) revokedRanges.push([start, end]);
      words.push({ text, lineIndex, wordIndex, isRevoked, start, end });
      if (foldedWord === '') return;
      const isHyphenated = wordIndex === lineWords.length - 1 && endsInHyphen(text);
      searchText += foldedWord + (isHyphenated ? HYPHENATION_MARK : ' ');
    });
  });
  return { text: searchText, revokedRanges, words };
}
