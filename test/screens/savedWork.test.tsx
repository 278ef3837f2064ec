import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, pressText } from '@test/app/appDriver';
import { fillCrewDuty, saveAndReturnHome } from '@test/app/forms';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import storedTexts from '@test/fixtures/calculations-v1.json';

/** Returns the figure of the month's card in Escala. */
async function openMonthStat(label) {
  await pressControl('Escala');
  return screen.getByTestId(new RegExp(`^stat-${label}`));
}

describe('a duty saved from its calculator', () => {
  beforeEach(async () => {
    await launchApp({ settings: { applicableRegulation: 'B' } });
    await pressControl('Escala');
    await pressControl('Cálculos');
    await fillCrewDuty('0800', '1500');
    await saveAndReturnHome();
  });

  async function deleteFromHistory() {
    await pressControl('Histórico');
    await pressControl('Excluir Jornada realizada');
  }

  it('counts in an Escala that was already open', async () => {
    expect(await openMonthStat('Trabalho')).toHaveTextContent(/7:30/);
  });

  it('leaves Escala when it is deleted from History', async () => {
    await deleteFromHistory();

    expect(await openMonthStat('Trabalho')).not.toHaveTextContent(/7:30/);
  });

  it('returns to Escala with "Desfazer"', async () => {
    await deleteFromHistory();
    await pressText('Desfazer');

    expect(await openMonthStat('Trabalho')).toHaveTextContent(/7:30/);
  });
});

describe('a flight that version 1 saved', () => {
  const createAdapters = () => ({
    ...createFakeAdapters(),
    storage: createMemoryStorage(storedTexts),
  });

  it('counts once in Escala', async () => {
    await launchApp({ adapters: createAdapters() });

    expect(await openMonthStat('Voo')).toHaveTextContent(/\D1:00/);
  });

  it('withholds the balance while its record cannot be read', async () => {
    const adapters = createAdapters();
    adapters.storage.shouldFail = (_method, key) => key === 'calculation:n12jwz1c-uhwpdfny';
    await launchApp({ adapters });

    expect(await openMonthStat('Voo')).not.toHaveTextContent(/\d:\d\d/);
    expect(screen.getByText(/^1 registro não pôde ser lido/)).toBeVisible();
  });
});
