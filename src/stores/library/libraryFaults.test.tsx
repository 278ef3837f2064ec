import { injectFault } from '@test/documents/injectFault';
import { createAdaptersWithStoredLibrary, STORED_DOCUMENT } from '@test/documents/storedLibrary';
import { createStores } from '@/stores/createStores';
import { createFixedPage } from '../../../dev/documents/fixedLinesExtractor';

const NEW_LINE = createFixedPage(['Linha nova']).lines[0];

/** Restarts, and returns each listed document as the user would find it, and every file's name. */
async function readLibrary(adapters) {
  const stores = createStores(adapters);
  await Promise.all([stores.documentActions.cleanUpOnce(), stores.highlights.getState().load()]);
  // Opening a version 1 document adds a file, so the files are counted first.
  const { documents: fileNames, staged } = adapters.fileStore.listFileNames();
  const documents = [];
  for (const document of stores.importedDocuments.getState().items) {
    const file = await stores.documentContent.openText({ ...document, bundled: false });
    const stored = stores.highlights.getState().items.find(({ id }) => id === document.id);
    documents.push({
      title: document.title,
      lastLine: (await file.loadPage(2)).lines.at(-1).text,
      highlights: stored?.highlights.map(({ text }) => text) ?? [],
    });
  }
  return { documents, fileCount: fileNames.length + staged.length };
}

const STORED = {
  title: 'Manual geral de operações',
  lastLine: 'Tripulação simples',
  highlights: ['Tripulação simples'],
};
const IMPORTED = {
  title: 'Novo',
  lastLine: 'A escala informa a tripulação de cada etapa.',
  highlights: [],
};

/** `run` resolves to whether the app reported success. `before` and `after` are the documents. */
const OPERATIONS = {
  import: {
    async run({ documentImport }, adapters) {
      adapters.documentPicker.queuePdf('Novo.pdf');
      return (await documentImport.getState().importDocument()).ok;
    },
    after: [STORED, IMPORTED],
  },
  rename: {
    run: ({ documentActions }) => documentActions.renameDocument(STORED_DOCUMENT, 'MGO'),
    after: [{ ...STORED, title: 'MGO' }],
  },
  delete: {
    async run({ documentActions }) {
      const outcome = await documentActions.deleteDocument(STORED_DOCUMENT);
      await documentActions.purgeDeletedDocuments();
      return outcome !== 'failed';
    },
    needsNoSpace: true,
    after: [],
  },
  'add a highlight': {
    run: async ({ highlightActions }) =>
      Boolean(
        await highlightActions.toggleSelection('m1-mgo', [{ page: 1, lines: [NEW_LINE] }], 'pink'),
      ),
    after: [{ ...STORED, highlights: ['Tripulação simples', 'Linha nova'] }],
  },
  'remove a highlight': {
    run: ({ highlightActions }) => highlightActions.removeHighlight('m1-mgo', 'm2-line'),
    after: [{ ...STORED, highlights: [] }],
  },
};

/** Runs the operation, and expects a restart to show it whole if reported done, else not at all. */
async function expectAllOrNothing({ run, after }, shouldFail) {
  const adapters = createAdaptersWithStoredLibrary();
  const isDone = await run(createStores(injectFault(adapters, shouldFail)), adapters);

  const documents = isDone ? after : [STORED];
  expect(await readLibrary(adapters)).toEqual({ documents, fileCount: 2 * documents.length });
  return isDone;
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  it('succeeds when no call fails', async () => {
    expect(await expectAllOrNothing(operation, () => false)).toBe(true);
  });

  it.each([
    ['that call fails', (callIndex, faultIndex) => callIndex === faultIndex],
    ['the app is killed at that call', (callIndex, faultIndex) => callIndex >= faultIndex],
  ])('is all or nothing at each storage and file call when %s', async (_title, isFaulty) => {
    let totalCallCount = 0;
    await expectAllOrNothing(operation, () => {
      totalCallCount++;
      return false;
    });

    expect(totalCallCount).toBeGreaterThan(1);
    for (let faultIndex = 0; faultIndex < totalCallCount; faultIndex++) {
      let callIndex = 0;
      await expectAllOrNothing(operation, () => isFaulty(callIndex++, faultIndex));
    }
  });

  it('succeeds on a full disk only if it needs no space', async () => {
    const isWrite = (method) => ['setItem', 'stageCopy', 'stageText'].includes(method);

    expect(await expectAllOrNothing(operation, isWrite)).toBe(operation.needsNoSpace ?? false);
  });
});

it.each(['getItem', 'setItem'])(
  'keeps the files for a second undo when %s fails',
  async (method) => {
    const adapters = createAdaptersWithStoredLibrary();
    const { documentActions } = createStores(adapters);
    await documentActions.deleteDocument(STORED_DOCUMENT);
    jest.spyOn(adapters.storage, method).mockRejectedValueOnce(new Error('disk full'));

    const isFirstUndoDone = await documentActions.restoreDocument(STORED_DOCUMENT);
    await documentActions.purgeDeletedDocuments();
    const isSecondUndoDone = await documentActions.restoreDocument(STORED_DOCUMENT);

    expect([isFirstUndoDone, isSecondUndoDone]).toEqual([false, true]);
    expect(await readLibrary(adapters)).toEqual({ documents: [STORED], fileCount: 2 });
  },
);

it('finds its files after the document directory moves', async () => {
  const adapters = createAdaptersWithStoredLibrary();
  await OPERATIONS.import.run(createStores(adapters), adapters);

  adapters.fileStore.moveDocumentDirectory();

  expect(await readLibrary(adapters)).toEqual({ documents: [STORED, IMPORTED], fileCount: 4 });
});

it.each([
  ['corrupt JSON', '{"version":1,"val'],
  ['an unknown format version', '{"version":2,"value":{}}'],
])('keeps the files and the entry of a record with %s', async (_name, entry) => {
  const adapters = createAdaptersWithStoredLibrary();
  adapters.storage.entries.set('document:m1-mgo', entry);

  expect(await readLibrary(adapters)).toEqual({ documents: [], fileCount: 2 });
  expect(adapters.storage.entries.get('document:m1-mgo')).toBe(entry);
});
