import { screen } from '@testing-library/react-native';
import { getStat, launchApp, pressControl, restartApp, typeInto } from '@test/app/appDriver';
import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createFlightDay,
  createThreeLegDuty,
} from '@test/today/dutyBuilders';
import { createAdaptersWith, launchWithRoster } from '@test/today/launchWithRoster';

async function openTotals() {
  await pressControl('Histórico');
  await pressControl('Totais');
}

async function openTotalsWith(entries, settings = AIRLINE_SETTINGS) {
  const adapters = await launchWithRoster(entries, '16:29', settings);
  await openTotals();
  return adapters;
}

it('shows performed and planned hours apart', async () => {
  await openTotalsWith([createThreeLegDuty()]);

  expect(getStat('Voo realizado')).toHaveTextContent('Voo realizado4:25+ 3:20 programado');
});

it('opens from Escala on the month shown there', async () => {
  await launchWithRoster([createFlightDay('02-10')]);
  await pressControl('Escala');
  await pressControl('Mês anterior');

  await pressControl('Totais');

  expect(getStat('Voo realizado')).toHaveTextContent('Voo realizado8:00');
});

it('names the day on which a limit would be passed', async () => {
  const days = ['01', '03', '05', '08', '10', '12', '15', '17', '19', '22', '24'];

  await openTotalsWith(
    days.map((day) => createFlightDay(`03-${day}`)),
    AIR_TAXI_SETTINGS,
  );

  expect(screen.getByTestId('usage-flight-Mês')).toHaveTextContent(
    /88:00de 80 h.*Passa do limite em 24 mar/,
  );
});

it('gives one balance for each measure, and none for an incomplete period', async () => {
  await openTotalsWith([createFlightDay('02-20'), createFlightDay('03-08')]);

  expect(screen.getByTestId('balance')).toHaveTextContent(
    'Saldo máximoVoo: período incompletoTrabalho: 51:00',
  );
});

it('describes the chart of the selected measure', async () => {
  await openTotalsWith([createFlightDay('03-08'), createThreeLegDuty()]);

  await pressControl('Trabalho');

  expect(screen.getByLabelText('Trabalho em 2 dias. Máximo de 12:35, em 10 mar.')).toBeVisible();
});

it('lists the days of the chart', async () => {
  await openTotalsWith([createFlightDay('03-12')]);

  await pressControl('Dia a dia');

  expect(screen.getByTestId('day-12')).toHaveTextContent(/Voo8:00Trabalho9:00Programado/);
});

describe('prior hours', () => {
  async function openPriorHours() {
    const adapters = await openTotalsWith([createFlightDay('03-08')]);
    await pressControl('Informar horas anteriores');
    return adapters;
  }

  it('complete the period, and count after a restart', async () => {
    const adapters = await openPriorHours();
    await typeInto('Voo em fev 2027', '5000');
    await pressControl('Zerar vazios');
    await pressControl('Salvar');

    await restartApp(adapters);
    await openTotals();

    expect(screen.getByTestId('balance')).toHaveTextContent(/Voo: 32:00/);
  });

  it('refuse a number that could be hours or minutes', async () => {
    await openPriorHours();
    await typeInto('Voo em fev 2027', '45');

    await pressControl('Salvar');

    expect(screen.getByText('Digite horas e minutos, como 4500 para 45:00.')).toBeVisible();
  });

  it('ask before typed hours are discarded', async () => {
    const adapters = await openPriorHours();
    await typeInto('Trabalho em mar 2027', '4000');

    await pressControl('Voltar');

    expect(adapters.confirm).toHaveBeenCalledTimes(1);
  });
});

describe('while a month cannot be read', () => {
  async function openTotalsWithUnreadMonth() {
    const adapters = await createAdaptersWith(['02-20', '02-22', '03-08'].map(createFlightDay));
    adapters.storage.shouldFail = (_method, key) => key?.startsWith('roster:2027-02') ?? false;
    await launchApp({ adapters, settings: AIRLINE_SETTINGS });
    await openTotals();
    return adapters;
  }

  it('gives no balance, and says how many entries are missing', async () => {
    await openTotalsWithUnreadMonth();

    expect([
      screen.queryByTestId('balance'),
      screen.queryAllByText(/^2 registros não puderam/).length,
    ]).toEqual([null, 1]);
  });

  it('shows the totals after another try', async () => {
    const adapters = await openTotalsWithUnreadMonth();
    adapters.storage.shouldFail = () => false;

    await pressControl('Tentar de novo');

    expect(screen.getByTestId('usage-flight-28 dias')).toHaveTextContent(/24:00de 90 h/);
  });
});

it.each([
  [
    'asks for the regulation',
    { applicableRegulation: null },
    'Qual regulamento seu operador segue?',
  ],
  ['leads to Escala when there is nothing to add up', {}, 'Abrir a escala'],
  [
    'asks for another base when the device lacks its zone',
    { baseTimeZone: 'Mars/Olympus' },
    /não reconhece o fuso/,
  ],
])('%s', async (_title, settings, expectedText) => {
  await openTotalsWith([], { ...AIRLINE_SETTINGS, ...settings });

  expect(screen.getByText(expectedText)).toBeVisible();
});
