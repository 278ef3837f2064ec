import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  getResultCardQueries,
  launchApp,
  pressControl,
  pressText,
  restartApp,
} from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import {
  describeEntries,
  findAirport,
  IMPORT_SETTINGS,
  parseTable,
  readSample,
} from '@test/import/importFixtures';
import { storeRoster } from '@test/roster/storeRoster';
import { createTestApp } from '@test/storage/createTestApp';
import { parseRosterReport } from '@/domain/import/report/parseRosterReport';

const HEADER = 'Roster Report 20-Mar-2027 to 22-Mar-2027\n';
const DUTY_LINE = '20-Mar-2027 07:00 LA1 OP GRU 08:00 SDU 09:00 09:30 320\n';
const DAY_OFF_LINE = '22-Mar-2027 DO 02:51 GRU 02:51 GRU 02:50(+1) 02:50(+1)\n';
const REPORT = HEADER + DUTY_LINE + DAY_OFF_LINE;
const REPORT_ENTRIES = parseRosterReport(REPORT, findAirport).entries;

const readEntries = (adapters) => createTestApp(adapters).readEntries();

async function openMenuItem(title) {
  await pressControl('Escala');
  await pressControl('Mais opções');
  fireEvent.press((await screen.findAllByText(title)).at(-1));
  await flushUpdates();
}

async function launchWith(entries, menuTitle = 'Importar escala') {
  const adapters = createFakeAdapters();
  await storeRoster(adapters.storage, entries);
  await launchApp({ adapters, settings: IMPORT_SETTINGS });
  await openMenuItem(menuTitle);
  return adapters;
}

async function pickFile(adapters, content, overrides = {}) {
  adapters.fileTransfer.queueFile('arquivo', content, overrides);
  await pressControl('Escolher arquivo');
}

async function reviewFile(content, storedEntries = []) {
  const adapters = await launchWith(storedEntries);
  await pickFile(adapters, content);
  await screen.findByTestId('review-list');
  return adapters;
}

/** The button is disabled until the review follows the last answer. */
async function commitImport(label = 'Importar') {
  fireEvent.press(await screen.findByRole('button', { name: label, disabled: false }));
  await flushUpdates();
}

describe('choosing a file', () => {
  it.each([
    ['above 20 MB', 'x', { byteCount: 20 * 1024 * 1024 + 1 }, /limite é de 20 MB/],
    ['that is a workbook', 'PK\x03\x04', {}, /Salve a planilha como CSV/],
    ['that is another kind of PDF', '%PDF-1.7', {}, /não é um Roster Report/],
    ['that has disappeared', 'x', { uri: 'file:///missing' }, /Não foi possível ler o arquivo/],
  ])('explains a file %s', async (_name, content, overrides, expectedMessage) => {
    const adapters = await launchWith([]);

    await pickFile(adapters, content, overrides);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('asks before pasted text is discarded', async () => {
    const adapters = await launchWith([]);
    await pressControl('Colar texto');
    fireEvent.changeText(screen.getByLabelText('Texto da escala ou da planilha'), REPORT);

    await pressControl('Voltar');

    expect(adapters.confirm).toHaveBeenCalledTimes(1);
  });
});

describe('the review', () => {
  it('stores nothing until it is confirmed', async () => {
    const adapters = await reviewFile(REPORT);

    await pressControl('Voltar');

    expect(await readEntries(adapters)).toEqual([]);
  });

  it('keeps the entries that a revised roster lacks when the user asks', async () => {
    const adapters = await reviewFile(HEADER + DUTY_LINE.replace('07:00', '06:50'), REPORT_ENTRIES);
    fireEvent(screen.getByLabelText('Manter o que não está no arquivo'), 'valueChange', true);

    await commitImport();

    expect(await readEntries(adapters)).toMatchObject([
      { reportUtc: '2027-03-20T09:50:00.000Z' },
      { kind: 'dayOff' },
    ]);
  });

  it('names a line that was not understood', async () => {
    await reviewFile(REPORT.replace('08:00', '28:00'));

    await pressControl('Ver as linhas');

    expect(screen.getByText('Linha 2: “28:00” não é um horário.')).toBeVisible();
  });

  it('imports the airport that the user chose for an unknown code', async () => {
    const adapters = await reviewFile(HEADER + DUTY_LINE.replace('SDU', 'QQQ'));
    await pressControl('QQQ: Escolher');
    fireEvent.changeText(screen.getByDisplayValue('QQQ'), 'SBRJ');
    await pressControl(/^SBRJ/);

    await commitImport();

    expect(describeEntries(await readEntries(adapters))).toEqual(
      describeEntries(REPORT_ENTRIES.slice(0, 1)),
    );
  });

  it("remembers a code's meaning after a restart", async () => {
    const report = HEADER + DAY_OFF_LINE.replace('DO', 'DMO');
    const adapters = await reviewFile(report);
    await pressControl('Códigos de atividade');
    await pressControl('DMO: Trabalho em solo');
    await pressControl('Folga');
    await commitImport();
    await restartApp(adapters);
    await openMenuItem('Importar escala');

    await pickFile(adapters, report);

    expect(await screen.findByText('Sua escala já tem tudo isto')).toBeVisible();
    expect(await readEntries(adapters)).toMatchObject([{ kind: 'dayOff' }]);
  });

  it('stays open, and says so, when storage refuses the import', async () => {
    const adapters = await reviewFile(REPORT);
    adapters.storage.shouldFail = (method) => method === 'setItem';

    await commitImport();

    expect(await screen.findByText(/^Não foi possível salvar/)).toBeOnTheScreen();
    expect(await screen.findByTestId('review-list')).toBeVisible();
  });

  it('offers no import while a stored month is unread', async () => {
    const adapters = await launchWith(
      parseRosterReport(DUTY_LINE.replace('Mar', 'Aug'), findAirport).entries,
    );
    adapters.storage.shouldFail = (_method, key) => Boolean(key?.startsWith('roster:2027-08'));

    await pickFile(adapters, DUTY_LINE.replace('Mar', 'Aug'));

    expect(await screen.findByLabelText('Tentar de novo')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Importar' })).toBeNull();
  });
});

describe('a table', () => {
  it('cannot be reviewed until its clock and date order are chosen', async () => {
    await pickFile(await launchWith([]), readSample('logbook.csv'));

    await pressControl('UTC');

    expect(screen.getByText('Diga se o dia vem antes do mês.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Conferir' })).toBeDisabled();
  });

  it('is read with the column that the user corrected', async () => {
    const adapters = await launchWith([]);
    await pickFile(adapters, 'Data;De;Para;Partida UTC;Parou\n20/2/27;GRU;SDU;10:00;11:00');
    await pressControl('Parou: Ignorar');
    await pressControl('Corte ou fim');
    await pressControl('Conferir');

    await commitImport();

    expect(describeEntries(await readEntries(adapters))).toEqual([
      ['report 02-20 09:30', 'SBGR-SBRJ 02-20 10:00 to 02-20 11:00'],
    ]);
  });
});

describe('a saved import', () => {
  it("shows the file's month", async () => {
    await reviewFile(DUTY_LINE.replace('Mar', 'Aug'));

    await commitImport();

    expect(await screen.findByLabelText(/^20 de agosto, GRU · SDU/)).toBeVisible();
  });

  it('can be undone from Escala', async () => {
    const adapters = await reviewFile(REPORT);
    await commitImport();

    await pressControl('Desfazer');

    expect(await readEntries(adapters)).toEqual([]);
  });

  it('can still be undone from Importar after its banner was closed', async () => {
    const adapters = await reviewFile(REPORT);
    await commitImport();
    await pressControl('OK');
    await openMenuItem('Importar escala');

    await pressControl('Desfazer');

    expect(await readEntries(adapters)).toEqual([]);
  });
});

describe('an export', () => {
  const readSavedEntries = ({ fileTransfer }, fileName) =>
    parseTable(`${fileTransfer.savedFiles.get(fileName)}`).entries;

  it("saves the month's entries in the picked directory", async () => {
    const adapters = await launchWith(REPORT_ENTRIES, 'Exportar CSV');

    await pressControl('Salvar em uma pasta');

    expect(
      await screen.findByText('Salvo como calco-escala-2027-03-01-a-2027-03-31.csv.'),
    ).toBeVisible();
    expect(readSavedEntries(adapters, 'calco-escala-2027-03-01-a-2027-03-31.csv')).toEqual(
      REPORT_ENTRIES,
    );
  });

  it('counts only the entries that start in the chosen days', async () => {
    await launchWith(REPORT_ENTRIES, 'Exportar CSV');
    await pressText('Outras datas');
    await pressControl('De 1 mar 2027');

    fireEvent(screen.getByTestId('date-time-picker'), 'pick', {
      epochDay: Date.UTC(2027, 2, 23) / 86_400_000,
    });

    expect(await getResultCardQueries().findByText('Nada neste período.')).toBeVisible();
  });

  it.each(['pickDirectory', 'createStagedFile', 'write', 'close', 'saveStagedFile'])(
    'says that it failed, and leaves no file, when %s fails',
    async (failedCall) => {
      const adapters = await launchWith(REPORT_ENTRIES, 'Exportar CSV');
      adapters.fileTransfer.shouldFail = (call) => call === failedCall;

      await pressControl('Salvar em uma pasta');

      expect(await screen.findByText(/^Não foi possível salvar o arquivo/)).toBeVisible();
      expect([
        adapters.fileTransfer.savedFiles.size,
        adapters.fileStore.listFileNames().staged,
      ]).toEqual([0, []]);
    },
  );
});
