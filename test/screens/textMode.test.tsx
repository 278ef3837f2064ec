import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  launchApp,
  pressControl,
  restartApp,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import {
  createPage,
  createProsePage,
  createRuleOver,
  setParagraphs,
  setTable,
} from '@test/documents/pageBuilder';
import {
  chooseMode,
  FLOW_ITEM_HEIGHT,
  getShownPage,
  importPdf,
  layOutReader,
  listMarkedItems,
  openDocument,
  searchDocument,
  tapParagraph,
} from '@test/documents/readerDriver';
import { createAdaptersWithStoredLibrary } from '@test/documents/storedLibrary';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { serializeTextFile } from '@/domain/documents/textFileWriter';

const amendedLines = setParagraphs([
  'Art. 38. Função privativa antiga.',
  'Art. 38. Função privativa nova.',
]);
const table = setTable([
  ['Tipo', 'Jornada'],
  ['Padrão', '14'],
]);
const LAW_PAGES = [
  createProsePage('Seção VI', 'Dos Limites', 'Art. 36. Primeiro artigo.'),
  createProsePage('Art. 37. São assegurados estes limites\nde jornada:', 'I - 11 horas.'),
  createPage([...amendedLines, ...table.lines], {
    rules: [createRuleOver(amendedLines[0]), ...table.rules],
  }),
];

async function importLaw() {
  const adapters = createFakeAdapters();
  adapters.pdfTextExtractor.extractText = async () => ({
    ok: true,
    value: serializeTextFile(LAW_PAGES),
  });
  await launchApp({ adapters });
  await pressControl('Biblioteca');
  await importPdf(adapters, 'Lei.pdf');
  return adapters;
}

async function openLawAsText() {
  const adapters = await importLaw();
  await openDocument('Lei');
  await chooseMode('Texto');
  return adapters;
}

async function reopenLaw(adapters) {
  await restartApp(adapters);
  await pressControl('Biblioteca');
  await openDocument('Lei');
}

async function goToArticle(query) {
  await pressControl('Índice');
  await typeInto('Artigo, seção ou página', query);
  await submitField('Artigo, seção ou página');
  await layOutReader();
}

it('is the default for a bundled document', async () => {
  await launchApp();
  await pressControl('Biblioteca');

  await openDocument('Guia de limites');

  expect(screen.getByTestId('reader-text')).toBeOnTheScreen();
});

it('says that a citation opened the unofficial guide', async () => {
  await launchApp();
  await pressControl('Táxi aéreo e executiva');

  await pressControl('Ler a regra');
  await layOutReader();

  expect(screen.getByText(/^Guia não oficial/)).toBeOnTheScreen();
  expect(listMarkedItems()[0]).toHaveTextContent(/^Lei 13\.475, art\. 37/);
});

it('shows a document stored at version 1 with its highlight', async () => {
  await launchApp({ adapters: createAdaptersWithStoredLibrary() });
  await pressControl('Biblioteca');
  await openDocument('Manual geral de operações');

  await chooseMode('Texto');

  expect(screen.getByTestId('highlight-green')).toHaveTextContent('Tripulação simples');
});

it('goes to a typed article and marks all of it', async () => {
  await openLawAsText();

  await goToArticle('art 37');

  expect(getShownPage()).toBe(2);
  expect(listMarkedItems()).toHaveLength(2);
  expect(screen.getByTestId('reader-context')).toHaveTextContent('Seção VI · Dos Limites');
});

it('goes to a typed page', async () => {
  await openLawAsText();

  await goToArticle('pág 3');

  expect(getShownPage()).toBe(3);
});

it('remembers the mode and the line that was scrolled to', async () => {
  const adapters = await openLawAsText();
  await layOutReader();

  fireEvent.scroll(screen.getByTestId('reader-scroll'), {
    nativeEvent: { contentOffset: { y: 3 * FLOW_ITEM_HEIGHT } },
  });
  await flushUpdates();
  await reopenLaw(adapters);

  expect(screen.getByTestId('reader-text')).toBeOnTheScreen();
  expect(getShownPage()).toBe(2);
});

it('remembers the text size', async () => {
  const adapters = await openLawAsText();
  await pressControl('Ajustar o tamanho do texto');

  await pressControl(/^Aumentar/);
  await reopenLaw(adapters);

  expect(screen.getByText('Art. 36. Primeiro artigo.')).toHaveStyle({ fontSize: 18 });
});

it('shows a tapped paragraph as marked lines on its page', async () => {
  await openLawAsText();
  await goToArticle('37');
  await pressControl('Marcar linhas');

  await tapParagraph(/São assegurados/);
  await chooseMode('Página');

  expect(screen.getAllByTestId('highlight-yellow')).toHaveLength(2);
});

it('keeps the search and its selected match across a change of mode', async () => {
  await importLaw();
  await openDocument('Lei');
  await searchDocument('11 horas');
  await pressControl('Próxima ocorrência');

  await chooseMode('Texto');

  expect(screen.getByTestId('selected-match')).toHaveTextContent('11 horas.');
});

it('strikes revoked wording through', async () => {
  await openLawAsText();

  await goToArticle('38');

  expect(screen.getByText('Função privativa antiga.')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

it('names the article in results, with revoked wording last', async () => {
  await importLaw();

  await typeInto('Buscar nos documentos', 'função privativa');

  expect(
    screen.getAllByLabelText(/Função privativa/).map((row) => row.props.accessibilityLabel),
  ).toEqual([
    'Art. 38 · Página 3: Art. 38. Função privativa nova.',
    'Art. 38 · Página 3 · Revogado: Art. 38. Função privativa antiga.',
  ]);
});

it('opens the page of a table', async () => {
  await openLawAsText();
  await goToArticle('38');

  await pressControl('Ver na página 3');
  await layOutReader();

  expect(screen.getByTestId('pdf-page').props.page).toBe(3);
});
