import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, TextInput } from 'react-native';
import {
  flushUpdates,
  getFigure,
  getHeadline,
  getStat,
  pressControl,
  restartApp,
  typeInto,
} from '@test/app/appDriver';
import { createStoredAdapters } from '@test/logbook/createStoredAdapters';
import {
  chooseZoneByAirport,
  enterLeg,
  openAirports,
  openTool,
  pressUndo,
  searchAirports,
} from '@test/logbook/logbookDriver';

const CUSTOM_ROW = 'ZZ01, Fazenda Três Ipês';

async function fillForm(code: string, latitude = '23 26 08S') {
  await pressControl('Cadastrar aeródromo');
  await typeInto('Código', code);
  await typeInto('Nome', 'Pista do Sítio');
  await typeInto('Latitude', latitude);
  await typeInto('Longitude', '-46,5');
  await chooseZoneByAirport(/^Fuso horário: /, 'SBSP');
}

it('finds a bundled airport by name and shows its data', async () => {
  await openAirports();

  await searchAirports('GUARAPUAVA tancredo');
  await pressControl(/^SSGG, /);

  expect(getStat('Latitude')).toHaveTextContent(/25 23 18S/);
  expect(getFigure('Código anterior')).toHaveTextContent(/SBGU/);
  expect(getFigure('Hora local')).toHaveTextContent(/16:29 · UTC−3/);
  expect(screen.queryByLabelText('Excluir')).toBeNull();
});

it('says so when nothing matches', async () => {
  await openAirports();

  await searchAirports('qqqq');

  expect(screen.getByText('Nenhum aeródromo encontrado')).toBeOnTheScreen();
});

it('lists a new custom airport without a confirmation', async () => {
  const adapters = await openAirports();
  await fillForm('zz02');

  await pressControl('Salvar');

  expect(adapters.confirm).not.toHaveBeenCalled();
  expect(screen.getByLabelText('ZZ02, Pista do Sítio')).toBeOnTheScreen();
});

it('lets a flight use a custom airport after a restart', async () => {
  const adapters = await openAirports();
  await fillForm('zz02');
  await pressControl('Salvar');

  await restartApp(adapters);
  await pressControl(/^Tempo de voo/);
  await enterLeg('1200', '1300', ['ZZ02', 'SBRJ']);

  expect(getStat('Diurno')).toHaveTextContent(/1:00/);
  expect(screen.getByText('ZZ02 usa os dados que você cadastrou.')).toBeOnTheScreen();
});

it('stores one airport on a double tap', async () => {
  const { storage } = await openAirports();
  await fillForm('ZZ02');

  const saveButton = screen.getByLabelText('Salvar');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect([...storage.entries.keys()].filter((key) => key.startsWith('airport:'))).toHaveLength(1);
  expect(screen.getByLabelText('ZZ02, Pista do Sítio')).toBeOnTheScreen();
});

it('shows an error beside each empty field', async () => {
  await openAirports();
  await pressControl('Cadastrar aeródromo');

  await pressControl('Salvar');

  expect(screen.getAllByRole('alert')).toHaveLength(5);
});

it.each([
  ['ZZ01', '23 26 08S', /já cadastrou/],
  ['ZZ02', '23 26 08', /Falta o hemisfério/],
])('refuses code %s with latitude %j and keeps the text', async (code, latitude, message) => {
  await openAirports({ adapters: createStoredAdapters() });
  await fillForm(code, latitude);

  await pressControl('Salvar');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(latitude);
});

it('stays on an edited form when discarding is declined', async () => {
  const { confirm } = await openAirports();
  confirm.mockResolvedValue(false);
  await pressControl('Cadastrar aeródromo');
  await typeInto('Nome', 'Pista');

  await pressControl('Voltar');

  expect(confirm).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Pista');
});

describe('an override of a bundled airport', () => {
  beforeEach(async () => {
    await openAirports();
    await searchAirports('GRU');
    await pressControl(/^SBGR, /);
    await pressControl('Corrigir dados');
    await typeInto('Nome', 'Cumbica');
    await pressControl('Salvar');
  });

  it('is shown with a notice', () => {
    expect(screen.getByText(/Seu cadastro substitui SBGR/)).toBeOnTheScreen();
    expect(screen.getByText('Cumbica')).toBeOnTheScreen();
  });

  it('restores the bundled airport when deleted', async () => {
    await pressControl('Excluir');

    expect(screen.getByLabelText(/^SBGR, São Paulo/)).toBeOnTheScreen();
  });
});

it('edits a custom airport under the same id', async () => {
  await openAirports({ adapters: createStoredAdapters() });
  await pressControl(CUSTOM_ROW);
  await pressControl('Editar');

  await typeInto('Código', 'ZZ09');
  await pressControl('Salvar');

  expect(getHeadline()).toHaveTextContent('ZZ09');
});

describe('a deleted airport', () => {
  beforeEach(async () => {
    await openAirports({ adapters: createStoredAdapters() });
    await pressControl(CUSTOM_ROW);
    await pressControl('Excluir');
  });

  it('is removed from the list', () => {
    expect(screen.queryByLabelText(CUSTOM_ROW)).toBeNull();
  });

  it('is restored on undo', async () => {
    await pressUndo();

    expect(screen.getByLabelText(CUSTOM_ROW)).toBeOnTheScreen();
  });
});

it('keeps a saved flight after its custom airport is deleted', async () => {
  await openTool(/^Tempo de voo/, { adapters: createStoredAdapters() });
  await pressControl('Partida e corte');
  await enterLeg('1400', '1500', ['ZZ01', 'SBCY']);
  await pressControl('Salvar');
  for (const label of ['Voltar', 'Ajustes', 'Aeródromos', CUSTOM_ROW, 'Excluir', 'Voltar']) {
    await pressControl(label);
  }

  await pressControl('Histórico');
  await pressControl(/^ZZ01 . SBCY/);
  await pressControl('Duplicar');

  expect(screen.getByLabelText('Origem: ZZ01')).toBeOnTheScreen();
  expect(getStat('Diurno')).toHaveTextContent(/1:00/);
});

it('duplicates a flight with the corrected position of its custom airport', async () => {
  await openTool(/^Tempo de voo/, { adapters: createStoredAdapters() });
  await pressControl('Partida e corte');
  await enterLeg('1400', '1500', ['ZZ01', 'SBCY']);
  for (const label of ['Salvar', 'Voltar', 'Ajustes', 'Aeródromos', CUSTOM_ROW, 'Editar']) {
    await pressControl(label);
  }
  // One degree of latitude, 60 NM, north of SBCY.
  await typeInto('Latitude', '-14,6529');
  await typeInto('Longitude', '-56,1167');
  for (const label of ['Salvar', 'Voltar', 'Voltar', 'Histórico', /^ZZ01 . SBCY/]) {
    await pressControl(label);
  }

  await pressControl('Duplicar');

  expect(getFigure('Distância ortodrômica')).toHaveTextContent(/60 NM/);
});

it('offers a retry instead of the form while custom airports cannot be read', async () => {
  const adapters = await openTool('Ajustes');
  adapters.storage.shouldFail = (method) => method === 'getAllKeys';
  await pressControl('Aeródromos');
  await pressControl('Cadastrar aeródromo');
  adapters.storage.shouldFail = () => false;

  await pressControl('Tentar de novo');
  await flushUpdates();

  expect(screen.getByLabelText('Código')).toBeOnTheScreen();
});

describe('the airport picker', () => {
  async function openFormFromPicker(query: string) {
    await openTool(/^Tempo de voo/);
    await pressControl(/^Origem: /);
    await searchAirports(query);
    await pressControl('Cadastrar aeródromo');
  }

  it('selects an airport added from it, under the typed code', async () => {
    await openFormFromPicker('zz07');
    await typeInto('Nome', 'Pista do Sítio');
    await typeInto('Latitude', '0030S');
    await typeInto('Longitude', '04628W');
    await chooseZoneByAirport(/^Fuso horário: /, 'SBBE');

    await pressControl('Salvar');

    expect(screen.getByLabelText('Origem: ZZ07')).toBeOnTheScreen();
  });

  it('starts the name of a new airport from a longer query', async () => {
    await openFormFromPicker('Sítio Qqq');

    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Sítio Qqq');
  });

  it('returns with its query when the form is left', async () => {
    await openFormFromPicker('zz07');

    await pressControl('Voltar');

    expect(screen.getByLabelText('Código, nome ou cidade')).toHaveDisplayValue('zz07');
  });

  it('focuses the search once its window is shown', async () => {
    await openTool(/^Tempo de voo/);
    await pressControl(/^Origem: /);
    const searchInput = screen.UNSAFE_getByType(Modal).findByType(TextInput).instance;
    searchInput.focus = jest.fn();

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');

    expect(searchInput.focus).toHaveBeenCalledTimes(1);
  });
});

describe('the zone picker', () => {
  it('announces the missing zone of a new airport', async () => {
    await openAirports();
    await pressControl('Cadastrar aeródromo');

    await pressControl('Salvar');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Escolha o fuso.');
  });

  it('constructs no Intl formatter when it opens', async () => {
    await openAirports();
    await pressControl('Cadastrar aeródromo');
    const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

    await pressControl(/^Fuso horário: /);

    expect(constructorSpy).not.toHaveBeenCalled();
    constructorSpy.mockRestore();
  });

  it("lists a state's zone before airports with a similar name", async () => {
    await openAirports();
    await pressControl('Cadastrar aeródromo');
    await pressControl(/^Fuso horário: /);

    await typeInto('Cidade, estado ou aeródromo', 'parana');

    expect(screen.getAllByLabelText(/: UTC/)[0]).toHaveAccessibleName('Brasília: UTC−3');
  });
});
