import { screen } from '@testing-library/react-native';
import { pressControl, restartApp, typeInto } from '@test/app/appDriver';
import {
  getShownPage,
  importPdf,
  layOutReader,
  openDocument,
  openLibrary,
} from '@test/documents/readerDriver';
import { createAdaptersWithStoredLibrary, STORED_DOCUMENT } from '@test/documents/storedLibrary';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createFixedLinesExtractor } from '../../dev/documents/fixedLinesExtractor';

describe('search', () => {
  it('opens the reader at the chosen excerpt', async () => {
    await importPdf(await openLibrary(), 'MGO.pdf');

    await typeInto('Buscar nos documentos', 'tripulacao');
    await pressControl(/^Página 2: .*escala informa a tripulação/);
    await layOutReader();

    expect(screen.getByText('3 de 3')).toBeOnTheScreen();
    expect(getShownPage()).toBe(2);
  });

  it('remembers the page of the chosen excerpt', async () => {
    const adapters = await openLibrary();
    await importPdf(adapters, 'MGO.pdf');
    await typeInto('Buscar nos documentos', 'escala informa');
    await pressControl(/^Página 2: .*escala informa/);

    await restartApp(adapters);
    await pressControl('Biblioteca');
    await openDocument('MGO');

    expect(getShownPage()).toBe(2);
  });

  it('finds a document by its title', async () => {
    await importPdf(await openLibrary(), 'Acordo Coletivo 2027.pdf');

    await typeInto('Buscar nos documentos', 'acordo coletivo 2027');

    expect(screen.getByLabelText('Acordo Coletivo 2027. Encontrado no título')).toBeOnTheScreen();
  });

  it.each([
    [[['Capa'], [], []], 'Ficou de fora: Scan (páginas 2–3).'],
    [[[]], 'Ficou de fora: Scan.'],
  ])('names what it skipped in the pages %j', async (pages, expected) => {
    const pdfTextExtractor = createFixedLinesExtractor(pages);
    await importPdf(await openLibrary({ ...createFakeAdapters(), pdfTextExtractor }), 'Scan.pdf');

    await typeInto('Buscar nos documentos', 'hidroavião');

    expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
  });

  it('names a document that it could not read, and searches the others', async () => {
    const adapters = await openLibrary(createAdaptersWithStoredLibrary());
    adapters.fileStore.files.delete(adapters.fileStore.getDocumentUri('m1-mgo.txt'));

    await typeInto('Buscar nos documentos', 'jornada');

    expect(
      screen.getByText(`Não foi possível buscar em: ${STORED_DOCUMENT.title}.`),
    ).toBeOnTheScreen();
    expect(screen.getByText('Guia de limites')).toBeOnTheScreen();
  });
});
