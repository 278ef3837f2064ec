import { normalizeText } from '@/domain/text/normalizeText';
import type { Airport } from '@/models/airport';

const MAX_QUERY_LENGTH = 80;

/** Words that users type but that the bundled names omit. */
const GENERIC_WORDS = ['aeroporto', 'aerodromo', 'airport', 'internacional', 'international'];
const CONNECTIVES = ['de', 'do', 'da'];

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the words that a match must contain: "Aeroporto de Confins" gives only "confins". */
export function parseQuery(query: string): string[] {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const specificWords = words.filter(
    (word, index) =>
      !GENERIC_WORDS.includes(word) &&
      !(CONNECTIVES.includes(word) && GENERIC_WORDS.includes(words[index - 1] ?? '')),
  );
  return specificWords.length > 0 ? specificWords : words;
}

/** Returns the distinct searchable words of `airport`, each preceded by a space. */
export function createKeywords(airport: Airport, alias = ''): string {
  const { icao, iata, formerIcao, name, city } = airport;
  const words = splitWords([icao, iata, formerIcao, name, city, alias].join(' '));
  return ` ${[...new Set(words)].join(' ')}`;
}

/** Returns a test of whether each of `queryWords` starts a word of a createKeywords() result. */
export function createKeywordMatcher(queryWords: readonly string[]): (keywords: string) => boolean {
  const wordStarts = queryWords.map((word) => ` ${word}`);
  return (keywords) => wordStarts.every((wordStart) => keywords.includes(wordStart));
}
