import { screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl, restartApp } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createOneLegDuty } from '@test/roster/entryBuilders';
import { storeRoster } from '@test/roster/storeRoster';
import { createBackupFile } from '@test/storage/backupDriver';
import { createUsedApp } from '@test/storage/createUsedApp';

const REMINDER = 'Há registros novos sem backup.';

async function openBackupScreen() {
  await pressControl('Ajustes');
  await pressControl(/^Backup e restauração: /);
}

async function makeBackup() {
  await openBackupScreen();
  await pressControl('Fazer backup');
  await screen.findByText('Backup salvo: calco-backup-2027-03-10.zip');
  await pressControl('Voltar');
}

async function launchWithDuty(date) {
  const adapters = createFakeAdapters();
  await storeRoster(adapters.storage, [createOneLegDuty('own', date)]);
  return launchApp({ adapters });
}

describe('backing up', () => {
  it('shows its date in Ajustes, also after a restart', async () => {
    const adapters = await launchApp();
    await makeBackup();
    await restartApp(adapters);
    await pressControl('Ajustes');

    expect(screen.getByLabelText('Backup e restauração: 10 mar')).toBeVisible();
  });

  it('says so when the directory refuses the file', async () => {
    const { fileTransfer } = await launchApp();
    fileTransfer.shouldFail = (call) => call === 'saveStagedFile';
    await openBackupScreen();
    await pressControl('Fazer backup');

    expect(await screen.findByText(/^Não foi possível salvar o backup/)).toBeVisible();
  });
});

describe('restoring', () => {
  async function openReview(adapters) {
    adapters.fileTransfer.queueFile('backup.zip', await createBackupFile(await createUsedApp()));
    await openBackupScreen();
    await pressControl('Restaurar');
    await screen.findByText('O que ele contém');
  }

  it('shows what the file holds', async () => {
    await openReview(await launchApp());

    expect(screen.getByTestId('figure-Registros da escala')).toHaveTextContent(/4$/);
    expect(screen.getByTestId('figure-Cálculos salvos')).toHaveTextContent(/2$/);
  });

  it('fills a History that was already open, and applies the settings of an empty app', async () => {
    const adapters = await launchApp();
    await pressControl('Histórico');
    await openReview(adapters);
    await pressControl('Restaurar');
    await screen.findByText('Backup restaurado.');
    await pressControl('Voltar');
    const postFlightRow = screen.queryByLabelText('Voo doméstico: 40 min');
    await pressControl('Histórico');

    expect(postFlightRow).not.toBeNull();
    expect(screen.getByLabelText(/^SBBE – SBMQ, /)).toBeVisible();
  });

  it('offers to keep the settings of a used app', async () => {
    await openReview(await launchWithDuty('2027-03-01'));

    expect(screen.getByRole('switch', { name: 'Usar os ajustes do backup' })).not.toBeChecked();
  });

  it.each(['Cancelar', 'Voltar'])('stores and leaves nothing after "%s"', async (label) => {
    const adapters = await launchApp();
    await openReview(adapters);
    const storedBefore = new Map(adapters.storage.entries);
    await pressControl(label);
    await flushUpdates();

    expect(adapters.storage.entries).toEqual(storedBefore);
    expect(adapters.fileStore.files.size).toBe(0);
  });

  it('names a file that is not a backup', async () => {
    const { fileTransfer } = await launchApp();
    fileTransfer.queueFile('escala.csv', 'Data;Origem;Destino');
    await openBackupScreen();
    await pressControl('Restaurar');

    expect(await screen.findByText(/^Este arquivo não é um backup do Calço/)).toBeVisible();
  });
});

describe('the reminder in Escala', () => {
  async function openRoster() {
    await pressControl('Escala');
    await flushUpdates();
  }

  it('appears once a month with no backup has ended', async () => {
    await launchWithDuty('2027-02-10');
    await openRoster();

    expect(screen.getByText(REMINDER)).toBeVisible();
  });

  it('waits for the end of the first month', async () => {
    await launchWithDuty('2027-03-01');
    await openRoster();

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it.each([
    ['stays away while nothing is new', [], '2027-06-10', 0],
    ['stays away for 30 days after a backup', ['2027-03-20'], '2027-04-05', 0],
    ['returns 30 days after a backup, with new entries', ['2027-03-20'], '2027-04-10', 1],
  ])('%s', async (_, newDutyDates, today, expectedCount) => {
    const adapters = await launchWithDuty('2027-02-10');
    await makeBackup();
    const newDuties = newDutyDates.map((date) => createOneLegDuty(date, date));
    await storeRoster(adapters.storage, newDuties);
    adapters.clock.nowUtc = `${today}T15:00:00.000Z`;
    await restartApp(adapters);
    await openRoster();

    expect(screen.queryAllByText(REMINDER)).toHaveLength(expectedCount);
  });
});
