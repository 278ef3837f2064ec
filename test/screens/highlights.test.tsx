import { screen } from '@testing-library/react-native';
import { flushUpdates, pressControl, pressText, restartApp } from '@test/app/appDriver';
import {
  getPageView,
  getShownPage,
  layOutReader,
  openDocument,
  openImportedDocument,
  tapLine,
} from '@test/documents/readerDriver';

describe('highlight mode', () => {
  async function highlightLine() {
    await openImportedDocument();
    await pressControl('Marcar linhas');
    await pressControl('Rosa');
    await tapLine(1);
  }

  it('marks a tapped line in the chosen colour', async () => {
    await highlightLine();

    expect(screen.getByTestId('highlight-pink')).toHaveStyle({ top: '20%' });
  });

  it('removes a highlight on a second tap', async () => {
    await highlightLine();

    await tapLine(1);

    expect(screen.queryByTestId('highlight-pink')).toBeNull();
  });

  it('puts back both of two highlights removed by taps', async () => {
    await highlightLine();
    for (const lineIndex of [2, 1, 2]) await tapLine(lineIndex);

    await pressText('Desfazer');

    expect(screen.getAllByTestId('highlight-pink')).toHaveLength(2);
  });

  it('makes no duplicate when a line is marked again before "Desfazer"', async () => {
    await highlightLine();
    for (const lineIndex of [1, 1]) await tapLine(lineIndex);

    await pressText('Desfazer');

    expect(screen.getAllByTestId('highlight-pink')).toHaveLength(1);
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
    const adapters = await openImportedDocument();
    await pressControl('Marcar linhas');
    await tapLine(0);
    await pressControl('Próxima página');
    await pressControl('Marcações');
    await flushUpdates();
    return adapters;
  }

  it("jumps to a highlight's page", async () => {
    await openListWithHighlight();

    await pressControl('Página 1, Amarelo: Manual geral de operações');
    await layOutReader();

    expect(getPageView().props.page).toBe(1);
    expect(screen.getByTestId('focus-outline')).toBeOnTheScreen();
  });

  it('remembers the page that it opened', async () => {
    const adapters = await openListWithHighlight();
    await pressControl('Página 1, Amarelo: Manual geral de operações');

    await restartApp(adapters);
    await pressControl('Biblioteca');
    await openDocument('MGO');

    expect(getShownPage()).toBe(1);
  });

  it('deletes a highlight', async () => {
    await openListWithHighlight();

    await pressControl(/^Excluir marcação/);

    expect(screen.getByText('Nenhuma marcação')).toBeOnTheScreen();
  });

  it('undoes a deletion', async () => {
    await openListWithHighlight();
    await pressControl(/^Excluir marcação/);

    await pressText('Desfazer');

    expect(screen.getByLabelText(/^Página 1, Amarelo/)).toBeOnTheScreen();
  });
});
