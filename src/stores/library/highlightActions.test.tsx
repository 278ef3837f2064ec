import { createPages, createTextFile } from '@test/documents/createTextFile';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { MAX_HIGHLIGHT_TEXT_LENGTH, MAX_HIGHLIGHTED_LINE_COUNT } from '@/constants/documents';
import { createRegisteredStores, STORE_DEFINITIONS } from '@/stores/registry';
import { createLibraryStores } from './createLibraryStores';

const [line] = createPages([['Jornada de 11 horas']])[0].lines;
const SELECTION = [{ page: 1, lines: [line] }];

function createStores() {
  const dependencies = { adapters: createFakeAdapters(), showNotice: jest.fn() };
  const collections = createRegisteredStores(STORE_DEFINITIONS, dependencies);
  const stores = { ...collections, ...createLibraryStores(collections, dependencies) };
  const getHighlights = () => stores.highlights.getState().items[0].highlights;
  return { ...dependencies, ...stores, getHighlights };
}

it('applies two quick taps on one line in order', async () => {
  const { highlightActions, getHighlights } = createStores();

  await Promise.all([1, 2].map(() => highlightActions.toggleSelection('a', SELECTION, 'yellow')));

  expect(getHighlights()).toEqual([]);
});

it('stores the new position of a highlight after a new edition', async () => {
  const { highlightActions, getHighlights } = createStores();
  await highlightActions.toggleSelection('a', SELECTION, 'yellow');

  await highlightActions.relocateHighlights('a', await createTextFile([['Capa'], [line.text]]));

  expect(getHighlights()).toMatchObject([{ page: 2, text: line.text }]);
});

it('refuses a highlight beyond the limit, which keeps the entry below 2 MB', async () => {
  const { adapters, highlights, highlightActions, getHighlights, showNotice } = createStores();
  const longLine = { ...line, text: 'operações '.repeat(MAX_HIGHLIGHT_TEXT_LENGTH) };
  await highlightActions.toggleSelection('a', [{ page: 2, lines: [longLine] }], 'yellow');
  const fullList = Array(MAX_HIGHLIGHTED_LINE_COUNT).fill(getHighlights()[0]);
  await highlights.getState().save({ id: 'a', highlights: fullList });

  await highlightActions.toggleSelection('a', SELECTION, 'yellow');

  expect(getHighlights()).toHaveLength(MAX_HIGHLIGHTED_LINE_COUNT);
  expect(showNotice).toHaveBeenCalledWith({ message: expect.stringContaining('4000 linhas') });
  expect(Buffer.byteLength(adapters.storage.entries.get('highlights:a'))).toBeLessThan(2_000_000);
});
