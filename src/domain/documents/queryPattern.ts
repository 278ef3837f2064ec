import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@/constants/documents';
import { foldText, HYPHENATION_MARK } from './searchText';

const THOUSANDS_POINT = /(\d)\.(?=\d{3}(?!\d))/g;
const THOUSANDS_BOUNDARY = /\B(?=(?:\d{3})+$)/g;
/** A number with its inner punctuation, a sign, or a run of letters. */
const QUERY_TOKEN = /\d+(?:[.,:/]\d+)*|[§%]|[^\d§% ]+/g;
const SEPARATOR = `[ ${HYPHENATION_MARK}]`;

export function isSearchableQuery(query: string): boolean {
  return foldText(query).length >= MIN_QUERY_LENGTH;
}

function isWord(token: string): boolean {
  return !/^[\d§%]/.test(token);
}

function compileToken(token: string): string {
  // A line-end hyphen may split one word or join two, so the pattern accepts both readings.
  if (isWord(token)) return [...token].join(`${HYPHENATION_MARK}?`).replaceAll('.', '\\.');
  return token
    .replace(THOUSANDS_POINT, '$1')
    .replaceAll('.', '\\.')
    .replace(/\d{4,}/g, (digits) => digits.replace(THOUSANDS_BOUNDARY, '\\.?'));
}

/** Two words, or two numbers, are always separated. "§1º", "25%" and "b1" may be or not. */
function compileSeparator(left: string, right: string): string {
  const isRequired = (isWord(left) && isWord(right)) || (/^\d/.test(left) && /^\d/.test(right));
  return isRequired ? SEPARATOR : `${SEPARATOR}?`;
}

/** Returns a global pattern that finds the phrase `query` in folded text. */
export function compileQuery(query: string): RegExp {
  const tokens = foldText(query.slice(0, MAX_QUERY_LENGTH)).match(QUERY_TOKEN) ?? [];
  const source = tokens.map((token, index) => {
    const previous = tokens[index - 1];
    return (previous ? compileSeparator(previous, token) : '') + compileToken(token);
  });
  return new RegExp(source.join('') || '(?!)', 'g');
}
