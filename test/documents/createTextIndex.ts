import { parseTextIndex, serializePage, serializeTextIndex } from '@/domain/documents/textIndex';
import { createFixedPage } from '../../dev/documents/fixedLinesExtractor';

/** Returns the index of a document with these lines on each page. */
export function createTextIndex(pages: string[][]) {
  return parseTextIndex(serializeTextIndex(pages.map(createFixedPage).map(serializePage)));
}
