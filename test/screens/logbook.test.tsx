import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getStat,
  pressControl,
  restartApp,
  typeInto,
} from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createDuty, createLeg } from '@test/logbook/legFixtures';
import { enterLeg, openLogbook, openTool, pressUndo } from '@test/logbook/logbookDriver';
import {
  DECEMBER_DUTY,
  LOGGED_DUTY,
  PLANNED_DUTY,
  UNLOGGED_DUTY,
} from '@test/logbook/sampleLogbook';

describe('the month', () => {
  it('totals the flown legs, and no planned one', async () => {
    await openLogbook([LOGGED_DUTY, PLANNED_DUTY]);

    expect(getHeadline()).toHaveTextContent('3:45');
    expect(getStat('No ar')).toHaveTextContent(/3:15/);
    expect(getStat('Noturno (sol)')).toHaveTextContent(/2:00/);
    expect(getStat('Pousos')).toHaveTextContent(/2$/);
  });

  it("gives a day's subtotal", async () => {
    await openLogbook([LOGGED_DUTY]);

    expect(screen.getByTestId('day-subtotal')).toHaveTextContent(/^2 etapas · 3:15 no ar.*3:45$/);
  });

  it('shows the four times in UTC once that clock is chosen', async () => {
    await openLogbook([LOGGED_DUTY]);
    await pressControl(/^Horários em: /);

    await pressControl('UTC');

    const times = /Partida 23:00, Decolagem 23:08, Pouso 00:53 \+1, Corte 01:00 \+1/;
    expect(screen.getByLabelText(times)).toBeOnTheScreen();
  });

  it("shows cabin crew none of the pilots' figures", async () => {
    await openLogbook([LOGGED_DUTY], { crewRole: 'cabin' });

    expect(screen.queryByText(/Comandante|pouso|IFR|oturno|Recência/)).toBeNull();
    expect(getHeadline()).toHaveTextContent('3:45');
  });

  it('gives no total while the month cannot be read', async () => {
    const adapters = createFakeAdapters();
    adapters.storage.shouldFail = (method, key) => method !== 'setItem' && /^roster:/.test(key);

    await openLogbook([LOGGED_DUTY], {}, adapters);

    expect(getHeadline()).toHaveTextContent('—');
    expect(screen.getByLabelText('Tentar de novo')).toBeOnTheScreen();
  });

  it('lists a flight saved from Flight Time with its basis and night time', async () => {
    await openTool(/^Tempo de voo/);
    await pressControl('Manual');
    await enterLeg('2000', '2230');
    await typeInto('Nascer do sol', '0900');
    await typeInto('Pôr do sol', '2100');
    await pressControl('Decolagem e pouso');
    await pressControl('Salvar');

    for (const label of ['Voltar', 'Escala', 'Diário']) await pressControl(label);

    expect(getStat('No ar')).toHaveTextContent(/2:30/);
    expect(getStat('Noturno (sol)')).toHaveTextContent(/1:30/);
  });
});

describe('the career', () => {
  async function addBalance() {
    const adapters = await openLogbook([DECEMBER_DUTY, LOGGED_DUTY, UNLOGGED_DUTY, PLANNED_DUTY]);
    await pressControl('Carreira');
    await pressControl('Adicionar saldo');
    await typeInto('Tipo', 'c208');
    await pressControl('Copiloto');
    await typeInto('Horas totais', '3000');
    await pressControl('Salvar');
    return adapters;
  }

  it('adds the flown legs to an opening balance by type and role, after a restart', async () => {
    await restartApp(await addBalance());

    for (const label of ['Escala', 'Diário', 'Carreira']) await pressControl(label);

    expect(await screen.findByTestId('career-C208')).toHaveTextContent(/3004:45$/);
    expect(screen.getByTestId('career-Comandante')).toHaveTextContent(/4:45$/);
    expect(getHeadline()).toHaveTextContent('3006:50');
  });

  it('restores a deleted balance on undo', async () => {
    await addBalance();
    await pressControl('C208: 3000:00');
    await pressControl('Excluir');

    await pressUndo();

    expect(getHeadline()).toHaveTextContent('3006:50');
  });

  it('refuses more night hours than hours', async () => {
    await addBalance();
    await pressControl('C208: 3000:00');
    await typeInto('Horas noturnas', '3001');

    await pressControl('Salvar');

    expect(screen.getByRole('alert')).toHaveTextContent('Maior que as horas totais.');
  });
});

describe('recency', () => {
  it.each([
    ['2027-03-11T02:59:00.000Z', /^Diurna: hoje é o último dia/],
    ['2027-03-11T03:00:00.000Z', /^Diurna: valeu até 10 mar/],
  ])('at %s, 90 days after 10 December at base, says %s', async (nowUtc, expectedText) => {
    const adapters = createFakeAdapters();
    adapters.clock.nowUtc = nowUtc;
    await openLogbook(
      [DECEMBER_DUTY, LOGGED_DUTY],
      { baseTimeZone: 'America/Sao_Paulo' },
      adapters,
    );

    await pressControl('Recência');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/135\.247\(b\).*instrumentos/)).toBeOnTheScreen();
  });

  it('counts two types together once they share a class', async () => {
    const log = { aircraftType: 'C172', landingCount: 1 };
    const cessnaDuty = createDuty(
      createLeg('GRU-GRU', '2027-03-01 13:00', '2027-03-01 14:00', log),
    );
    await openLogbook([cessnaDuty, LOGGED_DUTY]);
    await pressControl('Recência');

    for (const label of [/^C172: /, 'MNTE', /^C208: /, 'MNTE']) await pressControl(label);

    expect(screen.getByText(/^Diurna: vale até 30 mai/)).toBeOnTheScreen();
  });
});

it("gives the month's payable hours with the night hour reduced", async () => {
  await openLogbook([LOGGED_DUTY, PLANNED_DUTY]);

  await pressControl('A pagar');

  expect(getFigure('Voo noturno de pagamento\n(2:00 no relógio)')).toHaveTextContent(/2:17$/);
  expect(getFigure('Em solo entre etapas')).toHaveTextContent(/8:15$/);
  expect(getHeadline()).toHaveTextContent('4:02');
});
