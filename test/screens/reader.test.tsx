import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl, restartApp, typeInto } from '@test/app/appDriver';
import {
  getPageView,
  getShownPage,
  layOutReader,
  openDocument,
  openImportedDocument,
  searchDocument,
} from '@test/documents/readerDriver';
import { createAdaptersWithStoredLibrary } from '@test/documents/storedLibrary';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createFixedLinesExtractor } from '../../dev/documents/fixedLinesExtractor';

it('opens stored data of format version 1', async () => {
  await launchApp({ adapters: createAdaptersWithStoredLibrary() });
  await pressControl('Biblioteca');

  await openDocument('Manual geral de operações');
  await searchDocument('tripulacao');

  expect(getShownPage()).toBe(2);
  expect(screen.getByText('1 ocorrência')).toBeOnTheScreen();
  expect(screen.getByTestId('highlight-green')).toHaveStyle({ left: '10%', width: '20%' });
});

it('mounts a new page view for each page', async () => {
  await openImportedDocument();
  const firstView = getPageView();

  await pressControl('Próxima página');

  expect(getPageView().props.page).toBe(2);
  expect(getPageView() === firstView).toBe(false);
});

it('reopens at the last page after a restart', async () => {
  const adapters = await openImportedDocument();
  await pressControl('Próxima página');

  await restartApp(adapters);
  await pressControl('Biblioteca');
  await openDocument('MGO');

  expect(getPageView().props.page).toBe(2);
});

it.each([
  ['2', 2],
  ['3', 1],
  ['0', 1],
])('goes to the typed page %j only if it exists', async (text, expectedPage) => {
  await openImportedDocument();

  await pressControl(/^Página 1( de 2)?$/);
  await typeInto('Página', text);
  await pressControl('Ir');

  expect(getPageView().props.page).toBe(expectedPage);
});

describe('search', () => {
  it('counts the matches and marks those on the page', async () => {
    await openImportedDocument();

    await searchDocument('tripulacao');

    expect(screen.getByText('3 ocorrências')).toBeOnTheScreen();
    expect(screen.getAllByTestId('search-match')).toHaveLength(2);
  });

  it.each(['escala', 'escala ausente'])('turns no page while %j is typed', async (query) => {
    await openImportedDocument();
    const firstView = getPageView();

    await searchDocument(query);

    expect(getPageView() === firstView).toBe(true);
  });

  it('steps across pages', async () => {
    await openImportedDocument();
    await searchDocument('tripulacao');

    await pressControl('Ocorrência anterior');

    expect(screen.getByText('3 de 3')).toBeOnTheScreen();
    expect(getPageView().props.page).toBe(2);
  });
});

describe('a document with an image page', () => {
  const createAdapters = () => ({
    ...createFakeAdapters(),
    pdfTextExtractor: createFixedLinesExtractor([['Capa'], [], []]),
  });

  it('shows a notice on that page', async () => {
    await openImportedDocument(createAdapters());

    await pressControl('Próxima página');

    expect(screen.getByText(/^Página sem texto pesquisável/)).toBeOnTheScreen();
  });

  it('names the pages that a search skipped', async () => {
    await openImportedDocument(createAdapters());

    await searchDocument('jornada');

    expect(screen.getByText('Fora da busca, sem texto: páginas 2–3.')).toBeOnTheScreen();
  });
});

it('opens a PDF without text with a notice, and without search or highlights', async () => {
  await openImportedDocument({
    ...createFakeAdapters(),
    pdfTextExtractor: createFixedLinesExtractor([[]]),
  });

  expect(getPageView()).toBeOnTheScreen();
  expect(screen.getByText(/A busca e as marcações ficam desativadas/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Buscar')).toBeNull();
  expect(screen.queryByLabelText('Marcar linhas')).toBeNull();
});

it('opens on another try after the text file could not be read', async () => {
  const adapters = await launchApp();
  jest.spyOn(adapters.fileStore, 'readBase64').mockRejectedValueOnce(new Error('I/O error'));
  await pressControl('Biblioteca');
  await pressControl(/^Guia de limites/);

  await pressControl('Tentar de novo');
  await layOutReader();

  expect(screen.getByText(/^Este guia não é oficial/)).toBeOnTheScreen();
});

describe('a page that cannot be drawn', () => {
  async function failFirstPage() {
    await openImportedDocument();
    fireEvent(getPageView(), 'error');
    await flushUpdates();
  }

  it('shows an error', async () => {
    await failFirstPage();

    expect(screen.getByText('Não foi possível mostrar a página')).toBeOnTheScreen();
  });

  it('does not hide the other pages', async () => {
    await failFirstPage();

    await pressControl('Próxima página');

    expect(getPageView().props.page).toBe(2);
  });
});
