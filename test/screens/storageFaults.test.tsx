import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  getHeadline,
  launchApp,
  pressControl,
  pressText,
  restartApp,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import { fillAirTaxi, fillCrewDuty, saveAndReturnHome } from '@test/app/forms';
import type { FakeAdapters } from '@test/fakes/createFakeAdapters';
import { App } from '@/App';

const WRITE_FAILED = /^Não foi possível salvar/;

let adapters: FakeAdapters;

function failCalls(failingMethod: string) {
  adapters.storage.shouldFail = (method) => method === failingMethod;
}

async function restartOnHistory() {
  adapters.storage.shouldFail = () => false;
  await restartApp(adapters);
  await pressControl('Histórico');
}

function countRows() {
  return screen.queryAllByLabelText(/^Excluir /).length;
}

beforeEach(async () => {
  adapters = await launchApp({ settings: { postFlightDomesticMin: 40 } });
  await fillCrewDuty('0800', '1810');
  await saveAndReturnHome();
});

describe.each(['getItem', 'setItem'])('when %s fails', (method) => {
  describe('a save', () => {
    beforeEach(async () => {
      await fillAirTaxi('1000');
      failCalls(method);
      await pressControl('Salvar');
    });

    it('keeps the form, with a message', () => {
      expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
      expect(getHeadline()).toHaveTextContent('20:02');
    });

    it('can be repeated', async () => {
      adapters.storage.shouldFail = () => false;
      await pressControl('Salvar');
      await restartOnHistory();

      expect(countRows()).toBe(2);
    });
  });

  it('a settings change keeps the dialog and the earlier value', async () => {
    const storedSettings = adapters.storage.entries.get('settings');
    await pressControl('Ajustes');
    await pressControl('Voo doméstico: 40 min');
    await typeInto('Minutos', '50');
    failCalls(method);
    await submitField('Minutos');

    expect(screen.getByLabelText('Minutos')).toHaveDisplayValue('50');
    expect(adapters.storage.entries.get('settings')).toBe(storedSettings);
  });

  it('an undo can be repeated', async () => {
    await pressControl('Histórico');
    await pressControl('Excluir Jornada realizada');
    failCalls(method);
    await pressText('Desfazer');
    adapters.storage.shouldFail = () => false;
    await pressText('Tentar de novo');
    await restartOnHistory();

    expect(countRows()).toBe(1);
  });
});

it('stays on the form when "Acompanhar" cannot be stored', async () => {
  await fillAirTaxi('1000');
  failCalls('setItem');
  await pressControl('Acompanhar');

  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  expect(getHeadline()).toHaveTextContent('20:02');
});

it('keeps a record whose deletion fails', async () => {
  await pressControl('Histórico');
  failCalls('removeItem');
  await pressControl('Excluir Jornada realizada');

  expect(screen.getByText(WRITE_FAILED)).toBeOnTheScreen();
  expect(countRows()).toBe(1);
});

it('stores one record on a double tap of "Salvar"', async () => {
  await fillAirTaxi('1000');
  const saveButton = screen.getByLabelText('Salvar');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();
  await restartOnHistory();

  expect(countRows()).toBe(2);
});

it('offers a retry when the history cannot be listed', async () => {
  failCalls('getAllKeys');
  await pressControl('Histórico');
  adapters.storage.shouldFail = () => false;
  await pressControl('Tentar de novo');

  expect(countRows()).toBe(1);
});

it('shows the other records, and a message, beside a corrupt one', async () => {
  adapters.storage.entries.set('calculation:corrupt', '{"version":1,"val');
  await restartOnHistory();

  expect(screen.getByText('1 cálculo não pôde ser lido. Nada foi apagado.')).toBeOnTheScreen();
  expect(countRows()).toBe(1);
});

it('does not call a history empty when none of its records can be read', async () => {
  await restartApp(adapters);
  adapters.storage.shouldFail = (_method, key) => key?.startsWith('calculation:');
  await pressControl('Histórico');

  expect(screen.getByText('Não foi possível ler os dados')).toBeVisible();
});

it('does not call the hour operations empty when they cannot be read', async () => {
  failCalls('getItem');
  await pressControl(/^Calculadora de horas/);

  expect(screen.getByText('Não foi possível ler os dados')).toBeVisible();
});

it('leaves another screen open when a slow deletion ends', async () => {
  await pressControl('Histórico');
  await pressControl(/^Jornada realizada, /);
  let finishRemoval;
  const removal = new Promise((resolve) => (finishRemoval = resolve));
  jest.spyOn(adapters.storage, 'removeItem').mockReturnValueOnce(removal);
  await pressControl('Excluir');
  await pressControl('Voltar');
  await pressControl('Cálculos');
  await fillAirTaxi('1000');
  finishRemoval();
  await flushUpdates();

  expect(getHeadline()).toHaveTextContent('20:02');
});

describe('the settings', () => {
  async function restartOnFailure() {
    screen.unmount();
    render(<App adapters={adapters} />);
    await screen.findByText('Não foi possível ler seus ajustes');
  }

  it('are read again after one failed read', async () => {
    jest.spyOn(adapters.storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
    await restartApp(adapters);
    await fillAirTaxi('1000');

    expect(getHeadline()).toHaveTextContent('20:02');
  });

  it('hide every calculator while they are unread', async () => {
    failCalls('getItem');
    await restartOnFailure();

    expect(screen.queryByLabelText('Táxi aéreo e executiva')).toBeNull();
  });

  it('apply once a retry has read them', async () => {
    failCalls('getItem');
    await restartOnFailure();
    adapters.storage.shouldFail = () => false;
    await pressControl('Tentar de novo');
    await fillAirTaxi('1000');

    expect(getHeadline()).toHaveTextContent('20:02');
  });

  it('can be reset when damaged, and their text is kept', async () => {
    adapters.storage.entries.set('settings', '{"version":2,"val');
    await restartOnFailure();
    await pressControl('Recomeçar os ajustes');

    expect(screen.getByLabelText('Táxi aéreo e executiva')).toBeVisible();
    expect(adapters.storage.entries.get('unreadable:settings:0')).toBe('{"version":2,"val');
  });
});
