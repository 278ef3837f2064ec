import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl, restartApp, typeInto } from '@test/app/appDriver';
import { importPdf, layOutReader, openDocument, tapLine } from '@test/documents/readerDriver';
import { createAdaptersWithStoredLibrary } from '@test/documents/storedLibrary';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/createFakeAdapters';
import { createFixedLinesExtractor } from '../../dev/documents/fixedLinesExtractor';

async function openImportedDocument(adapters: FakeAdapters = createFakeAdapters()) {
  await launchApp({ adapters });
  await pressControl('Biblioteca');
  await importPdf(adapters, 'MGO.pdf');
  await openDocument('MGO');
  return adapters;
}

const getPageView = () => screen.getByTestId('pdf-page');

it('opens stored data of format version 1', async () => {
  await launchApp({ adapters: createAdaptersWithStoredLibrary() });
  await pressControl('Biblioteca');

  await openDocument('Manual geral de operações');
  await typeInto('Buscar no documento', 'tripulacao');

  expect(screen.getByText('Página 2 de 2')).toBeOnTheScreen();
  expect(screen.getByText('1 de 1')).toBeOnTheScreen();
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

  await pressControl(/Ir para a página$/);
  await typeInto('Página', text);
  await pressControl('Ir');

  expect(getPageView().props.page).toBe(expectedPage);
});

it('counts matches, marks those on the page and steps across pages', async () => {
  await openImportedDocument();

  await typeInto('Buscar no documento', 'tripulacao');
  expect(screen.getByText('1 de 3')).toBeOnTheScreen();
  expect(screen.getAllByTestId('search-match')).toHaveLength(2);

  await pressControl('Ocorrência anterior');
  expect(screen.getByText('3 de 3')).toBeOnTheScreen();
  expect(getPageView().props.page).toBe(2);
});

describe('highlight mode', () => {
  it('marks a tapped line in the chosen colour, and unmarks it on a second tap', async () => {
    await openImportedDocument();
    await pressControl('Rosa');

    await tapLine(1);
    expect(screen.getByTestId('highlight-pink')).toHaveStyle({ top: '20%' });

    await tapLine(1);
    expect(screen.queryByTestId('highlight-pink')).toBeNull();
  });

  it('shows an error and no highlight when the write fails', async () => {
    const adapters = await openImportedDocument();
    await pressControl('Marcar linhas');
    adapters.storage.shouldFail = (method) => method === 'setItem';

    await tapLine(1);

    expect(screen.getByText(/Não foi possível salvar/)).toBeOnTheScreen();
    expect(screen.queryByTestId('highlight-yellow')).toBeNull();
  });
});

describe('highlights list', () => {
  async function openListWithHighlight() {
    await openImportedDocument();
    await pressControl('Marcar linhas');
    await tapLine(0);
    await pressControl('Próxima página');
    await pressControl('Marcações');
  }

  it("jumps to a highlight's page", async () => {
    await openListWithHighlight();

    await pressControl('Página 1, Amarelo: Manual geral de operações');

    expect(getPageView().props.page).toBe(1);
    expect(screen.getByTestId('focus-outline')).toBeOnTheScreen();
  });

  it('deletes a highlight and undoes that', async () => {
    await openListWithHighlight();

    await pressControl(/^Excluir marcação/);
    expect(screen.getByText('Nenhuma marcação')).toBeOnTheScreen();

    fireEvent.press(screen.getByText('Desfazer'));
    expect(await screen.findByText('Manual geral de operações')).toBeOnTheScreen();
  });
});

it('opens a PDF without text with a notice, and without search or highlights', async () => {
  await openImportedDocument({
    ...createFakeAdapters(),
    pdfTextExtractor: createFixedLinesExtractor([[]]),
  });

  expect(getPageView()).toBeOnTheScreen();
  expect(screen.getByText(/A busca e as marcações ficam desativadas/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Buscar no documento')).toBeNull();
  expect(screen.queryByLabelText('Marcar linhas')).toBeNull();
});

it('offers another try when the text file cannot be read', async () => {
  const adapters = await launchApp();
  jest.spyOn(adapters.fileStore, 'readText').mockRejectedValueOnce(new Error('I/O error'));
  await pressControl('Biblioteca');
  await pressControl(/^Guia de limites/);
  expect(screen.getByText('Não foi possível abrir o arquivo')).toBeOnTheScreen();

  await pressControl('Tentar de novo');
  await layOutReader();

  expect(getPageView().props.page).toBe(1);
});

it('shows the other pages when one cannot be drawn', async () => {
  await openImportedDocument();

  fireEvent(getPageView(), 'error');
  await flushUpdates();
  expect(screen.getByText('Não foi possível mostrar a página')).toBeOnTheScreen();

  await pressControl('Próxima página');
  expect(getPageView().props.page).toBe(2);
});
