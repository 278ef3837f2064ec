import { createFixedPage } from '../../../dev/documents/fixedLinesExtractor';
import { parseTextIndex, serializePage, serializeTextIndex } from './textIndex';

const pages = [createFixedPage(['Linha "um"']), createFixedPage([])];
const content = serializeTextIndex(pages.map(serializePage));

it('restores each serialized page', () => {
  const index = parseTextIndex(content);

  expect([index.getPage(1), index.getPage(2)]).toEqual(pages);
});

it('reports hasText false when no page has text', () => {
  expect(parseTextIndex(serializeTextIndex([serializePage(pages[1])])).hasText).toBe(false);
});

it('rejects content truncated at any length', () => {
  for (let length = 0; length < content.length; length++) {
    expect(() => parseTextIndex(content.slice(0, length))).toThrow('truncated');
  }
});

it('rejects another format version', () => {
  expect(() => parseTextIndex(content.replace('"version":1', '"version":2'))).toThrow('version');
});
