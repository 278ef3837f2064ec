import { createTextIndex } from '@test/documents/createTextIndex';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { MAX_HIGHLIGHT_COUNT, MAX_HIGHLIGHT_TEXT_LENGTH } from '@/constants/documents';
import { createRegisteredStores, STORE_DEFINITIONS } from '@/stores/registry';
import { createLibraryStores } from './createLibraryStores';

const [line] = createTextIndex([['Jornada de 11 horas']]).getPage(1).lines;

function createStores() {
  const dependencies = { adapters: createFakeAdapters(), showNotice: jest.fn() };
  const collections = createRegisteredStores(STORE_DEFINITIONS, dependencies);
  const stores = { ...collections, ...createLibraryStores(collections, dependencies) };
  const getHighlights = () => stores.highlights.getState().items[0].highlights;
  return { ...dependencies, ...stores, getHighlights };
}

it('applies two quick taps on one line in order', async () => {
  const { highlightActions, getHighlights } = createStores();

  await Promise.all([1, 2].map(() => highlightActions.toggleLine('a', 1, line, 'yellow')));

  expect(getHighlights()).toEqual([]);
});

it('stores the new position of a highlight after a new edition', async () => {
  const { highlightActions, getHighlights } = createStores();
  await highlightActions.toggleLine('a', 1, line, 'yellow');

  await highlightActions.relocateHighlights('a', createTextIndex([['Capa'], [line.text]]));

  expect(getHighlights()).toMatchObject([{ page: 2, text: line.text }]);
});

it('refuses a highlight beyond the limit, which keeps the entry below 2 MB', async () => {
  const { adapters, highlights, highlightActions, getHighlights, showNotice } = createStores();
  const longLine = { ...line, text: 'operações '.repeat(MAX_HIGHLIGHT_TEXT_LENGTH) };
  await highlightActions.toggleLine('a', 2, longLine, 'yellow');
  const fullList = Array(MAX_HIGHLIGHT_COUNT).fill(getHighlights()[0]);
  await highlights.getState().save({ id: 'a', highlights: fullList });

  await highlightActions.toggleLine('a', 1, line, 'yellow');

  expect(getHighlights()).toHaveLength(MAX_HIGHLIGHT_COUNT);
  expect(showNotice).toHaveBeenCalledWith({ message: expect.stringContaining('4000 marcações') });
  expect(Buffer.byteLength(adapters.storage.entries.get('highlights:a'))).toBeLessThan(2_000_000);
});
