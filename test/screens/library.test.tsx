import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  launchApp,
  pressControl,
  pressText,
  restartApp,
  typeInto,
} from '@test/app/appDriver';
import { importPdf, openLibrary } from '@test/documents/readerDriver';
import { createAdaptersWithStoredLibrary } from '@test/documents/storedLibrary';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

const STORED_TITLE = 'Manual geral de operações';
const NO_FILES = { documents: [], staged: [] };

async function deleteStoredDocument() {
  await pressControl(`Opções de ${STORED_TITLE}`);
  await pressControl('Excluir');
}

it('reads no library data at start-up', async () => {
  const adapters = createFakeAdapters();
  const getCatalogue = jest.spyOn(adapters.bundledAssets, 'getCatalogue');

  await launchApp({ adapters });

  expect(getCatalogue).not.toHaveBeenCalled();
});

it('lists the guide and no imported document on first launch', async () => {
  await openLibrary();

  expect(screen.getByText('Guia de limites')).toBeOnTheScreen();
  expect(screen.getByText('Nenhum PDF importado')).toBeOnTheScreen();
});

it('offers no rename or delete for a bundled document', async () => {
  await openLibrary();

  fireEvent(screen.getByLabelText(/^Guia de limites/), 'longPress');

  expect(await screen.findByText(/não podem ser renomeados/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Excluir')).toBeNull();
});

describe('import', () => {
  it("lists the document after a restart and deletes the picker's copy", async () => {
    const adapters = await openLibrary();

    await importPdf(adapters, 'MGO.pdf');
    await restartApp(adapters);
    await pressControl('Biblioteca');

    expect(screen.getByLabelText('MGO. Importado em 10/03/2027. 2 páginas')).toBeOnTheScreen();
    expect(adapters.fileStore.files.has('file:///picker/MGO.pdf')).toBe(false);
  });

  it('refuses a file above 50 MB without copying it', async () => {
    const adapters = await openLibrary();
    const stageCopy = jest.spyOn(adapters.fileStore, 'stageCopy');
    adapters.documentPicker.queuePdf('a.pdf', { byteCount: 50 * 2 ** 20 + 1 });

    await pressControl('Importar PDF');

    expect(screen.getByText(/O limite é de 50 MB/)).toBeOnTheScreen();
    expect(stageCopy).not.toHaveBeenCalled();
  });

  it.each([
    ['of unknown size above 50 MB', Buffer.alloc(50 * 2 ** 20 + 1), /O limite é de 50 MB/],
    ['that is not a PDF', Buffer.from('<html>'), /não é um PDF/],
    ['that is empty', Buffer.alloc(0), /não é um PDF/],
  ])('refuses a file %s and keeps nothing', async (_name, content, message) => {
    const adapters = await openLibrary();
    adapters.documentPicker.queuePdf('a.pdf', { content, byteCount: undefined });

    await pressControl('Importar PDF');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(adapters.fileStore.listFileNames()).toEqual(NO_FILES);
  });

  describe('in progress', () => {
    let adapters;

    beforeEach(async () => {
      adapters = await openLibrary();
      adapters.pdfTextExtractor.extractText = (_file, { signal, onProgress }) => {
        onProgress({ fraction: 0.5, pages: { extractedCount: 40, totalCount: 120 } });
        return new Promise((resolve) => {
          signal.addEventListener('abort', () => resolve({ ok: false, errorCode: 'cancelled' }));
        });
      };
      await importPdf(adapters, 'MGO.pdf');
    });

    it('shows the current page', () => {
      expect(screen.getByText('Página 40 de 120')).toBeOnTheScreen();
    });

    it('keeps nothing when cancelled', async () => {
      await pressControl('Cancelar');

      expect(screen.getByText('Nenhum PDF importado')).toBeOnTheScreen();
      expect(adapters.fileStore.listFileNames()).toEqual(NO_FILES);
    });
  });

  it.each([
    [false, 1],
    [true, 2],
  ])(
    'asks about the same file under another name, and on the answer %s lists %i',
    async (answer, expected) => {
      const adapters = await openLibrary();
      adapters.confirm.mockResolvedValue(answer);
      await importPdf(adapters, 'MGO.pdf');

      await importPdf(adapters, 'MGO (1).pdf');

      expect(adapters.confirm.mock.calls).toMatchObject([
        [{ message: 'É o mesmo arquivo de “MGO”.' }],
      ]);
      expect(screen.getAllByLabelText(/^Opções de/)).toHaveLength(expected);
    },
  );

  it('does not ask about another file of the same name and size', async () => {
    const adapters = await openLibrary();
    await importPdf(adapters, 'MGO.pdf');
    adapters.documentPicker.queuePdf('MGO.pdf', { content: Buffer.from('%PDF-1.4') });

    await pressControl('Importar PDF');

    expect(adapters.confirm).not.toHaveBeenCalled();
  });

  it('opens one picker for a double tap', async () => {
    const adapters = await openLibrary();
    const pickPdf = jest.spyOn(adapters.documentPicker, 'pickPdf');

    fireEvent.press(screen.getByLabelText('Importar PDF'));
    fireEvent.press(screen.getByLabelText('Importar PDF'));
    await flushUpdates();

    expect(pickPdf).toHaveBeenCalledTimes(1);
  });
});

it('renames a document from a long press', async () => {
  await openLibrary(createAdaptersWithStoredLibrary());

  fireEvent(screen.getByText(STORED_TITLE), 'longPress');
  await pressControl('Renomear');
  await typeInto('Nome', 'MGO rev. 3');
  await pressControl('Salvar');

  expect(screen.getByText('MGO rev. 3')).toBeOnTheScreen();
});

describe('delete', () => {
  it('unlists the document', async () => {
    await openLibrary(createAdaptersWithStoredLibrary());

    await deleteStoredDocument();

    expect(screen.queryByText(STORED_TITLE)).toBeNull();
  });

  it('is undone for both of two documents deleted in a row', async () => {
    await importPdf(await openLibrary(createAdaptersWithStoredLibrary()), 'Outro.pdf');
    await deleteStoredDocument();
    await pressControl('Opções de Outro');
    await pressControl('Excluir');

    await pressText('Desfazer');

    expect(screen.getAllByLabelText(/^Opções de/)).toHaveLength(2);
  });

  it('frees the space at once when storage is full', async () => {
    const adapters = await openLibrary(createAdaptersWithStoredLibrary());
    adapters.storage.shouldFail = (method) => method === 'setItem';

    await deleteStoredDocument();

    expect(screen.getByText('Documento excluído e espaço liberado')).toBeOnTheScreen();
    expect(adapters.fileStore.listFileNames()).toEqual(NO_FILES);
  });

  it('is undone with the highlights', async () => {
    const adapters = await openLibrary(createAdaptersWithStoredLibrary());
    await deleteStoredDocument();

    fireEvent.press(screen.getByText('Desfazer'));
    await flushUpdates();

    expect(screen.getByText('2 páginas · 1 marcação')).toBeOnTheScreen();
    expect(adapters.fileStore.listFileNames().documents).toHaveLength(2);
  });

  it('removes the files and every entry once the undo notice is gone', async () => {
    const adapters = await openLibrary(createAdaptersWithStoredLibrary());
    await deleteStoredDocument();

    act(() => fireEvent(screen.getByText('Documento excluído'), 'dismiss'));
    await flushUpdates();

    expect(adapters.fileStore.listFileNames()).toEqual(NO_FILES);
    expect([...adapters.storage.entries.keys()].join()).not.toContain('m1-mgo');
  });
});
