import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  getFigure,
  getStat,
  pressControl,
  restartApp,
  typeInto,
} from '@test/app/appDriver';
import { createStoredAdapters } from '@test/logbook/createStoredAdapters';
import {
  chooseAirport,
  enterLeg,
  openAirports,
  openTool,
  pressKeys,
  pressUndo,
} from '@test/logbook/logbookDriver';
import { createTestApp } from '@test/storage/createTestApp';

const CUSTOM_ROW = 'ZZ01, Fazenda Três Ipês';
const FAILURE_NOTICE = /^Não foi possível (salvar|desfazer)/;

const openCalculator = (adapters) => openTool('Calculadora de horas', { adapters });
const openFlightTime = (adapters) => openTool(/^Tempo de voo/, { adapters });

async function openCustomAirport(adapters) {
  await openAirports({ adapters });
  await pressControl(CUSTOM_ROW);
}

async function deleteOperation() {
  fireEvent(screen.getByLabelText(/^Reusar −01:15/), 'accessibilityAction');
  await flushUpdates();
}

/** Reads the roster through its index, because a failed commit can leave an unindexed shard. */
async function readStoredData(adapters) {
  return {
    rosterEntries: await createTestApp(adapters).readEntries(),
    otherEntries: new Map(
      [...adapters.storage.entries].filter(([key]) => !key.startsWith('roster:')),
    ),
  };
}

/** Each write: the steps that lead up to it, the action, and the storage calls that it makes. */
const WRITES = {
  'storing an operation': [openCalculator, () => pressKeys('1+1='), 2],
  'deleting an operation': [openCalculator, deleteOperation, 2],
  'clearing the operations': [openCalculator, () => pressControl('Limpar'), 2],
  'restoring an operation': [
    (adapters) => openCalculator(adapters).then(deleteOperation),
    pressUndo,
    2,
  ],
  'editing an airport': [
    async (adapters) => {
      await openCustomAirport(adapters);
      await pressControl('Editar');
      await typeInto('Nome', 'Outra');
    },
    () => pressControl('Salvar'),
    2,
  ],
  'deleting an airport': [openCustomAirport, () => pressControl('Excluir'), 1],
  'restoring an airport': [
    (adapters) => openCustomAirport(adapters).then(() => pressControl('Excluir')),
    pressUndo,
    2,
  ],
  'remembering an airport': [
    (adapters) => openFlightTime(adapters).then(() => pressControl(/^Origem: /)),
    () => pressControl(CUSTOM_ROW),
    2,
  ],
  'remembering a choice': [openFlightTime, () => pressControl('Manual'), 2],
  'saving a flight': [
    async (adapters) => {
      await openFlightTime(adapters);
      await pressControl('Partida e corte');
      await enterLeg('1200', '1300', ['SBSP', 'SBRJ']);
    },
    () => pressControl('Salvar'),
    2,
  ],
};

describe.each(Object.entries(WRITES))('%s', (_, [arrange, act, callCount]) => {
  describe.each([...Array(callCount).keys()])('when storage call %i fails', (failingIndex) => {
    let adapters;
    let earlierData;

    beforeEach(async () => {
      adapters = createStoredAdapters();
      await arrange(adapters);
      earlierData = await readStoredData(adapters);
      let callIndex = 0;
      adapters.storage.shouldFail = () => callIndex++ === failingIndex;
      await act();
    });

    it('shows a notice', () => {
      expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
    });

    it('has the earlier data after a restart', async () => {
      await restartApp(adapters);
      await pressControl('Calculadora de horas');

      expect(screen.getByLabelText(/^Reusar 91:52/)).toBeOnTheScreen();
      expect(await readStoredData(adapters)).toEqual(earlierData);
    });
  });
});

it('keeps the airport form open with its text after a failed write', async () => {
  const adapters = createStoredAdapters();
  await WRITES['editing an airport'][0](adapters);
  adapters.storage.shouldFail = (method) => method === 'setItem';

  await pressControl('Salvar');

  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Outra');
});

it('keeps unreadable operations in storage when a new one is stored', async () => {
  const adapters = createStoredAdapters();
  adapters.storage.entries.set('hourOperations', '{"version":1,"value":[{"id"');
  await openCalculator(adapters);

  await pressKeys('1+1=');

  expect([...adapters.storage.entries.values()]).toContain('{"version":1,"value":[{"id"');
});

describe('format version 1', () => {
  it('opens hour operations', async () => {
    await openCalculator(createStoredAdapters());

    expect(screen.getByLabelText('Reusar −01:15, de 01:30 − 02:45')).toBeOnTheScreen();
    expect(screen.getByText('Ontem, 9 mar · 21:04')).toBeOnTheScreen();
  });

  it('opens custom and recent airports', async () => {
    await openAirports({ adapters: createStoredAdapters() });

    expect(screen.getAllByLabelText(/^(SBEG|SBRF|ZZ01), /)).toHaveLength(3);
  });

  it('opens flight choices', async () => {
    await openFlightTime(createStoredAdapters());

    await typeInto('Decolagem', '1400');
    await typeInto('Pouso', '1500');
    await chooseAirport('Origem', 'ZZ01');
    await chooseAirport('Destino', 'SBCY');

    expect(getFigure('Velocidade média')).toHaveTextContent(/140 kt/);
    expect(screen.getByText(/NM · nascer e pôr do sol/)).toBeOnTheScreen();
  });

  it('opens a saved flight', async () => {
    await openTool('Histórico', { adapters: createStoredAdapters() });

    await pressControl(/^SBRF . SBEG/);

    expect(getStat('Noturno')).toHaveTextContent(/2:32/);
    expect(screen.getByLabelText(/^Altura do sol/)).toBeOnTheScreen();
  });
});
