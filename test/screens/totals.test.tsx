import { screen } from '@testing-library/react-native';
import { getHeadline, getStat, launchApp, pressControl, typeInto } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createDutyRecord, createFlightRecord } from '@test/totals/workRecords';
import { createStores } from '@/stores/createStores';

// The clock shows Wednesday 10 March 2027, 16:29 in Brasília.

async function launchWithRecords(records, settings = {}) {
  const adapters = createFakeAdapters();
  const { save } = createStores(adapters).history.getState();
  await Promise.all(records.map(save));
  return launchApp({ adapters, settings: { applicableRegulation: 'law', ...settings } });
}

async function openTotals() {
  await pressControl('Histórico');
  await pressControl('Totais');
}

async function showTotals(records, settings = {}) {
  await launchWithRecords(records, settings);
  await openTotals();
}

function getUsage(name) {
  return screen.getByTestId(`usage-${name}`);
}

function createDuties(days, report, duration) {
  return days.map((day) => createDutyRecord(`${day} ${report}`, duration));
}

const EVENING_FLIGHT = createFlightRecord('03-08 16:00', '3:10');

it('asks for the regulation, then totals under the chosen one', async () => {
  await showTotals([EVENING_FLIGHT], { applicableRegulation: null });

  await pressControl('Escolher regulamento');
  await pressControl('Apêndice B');
  await pressControl('Salvar');

  expect(getUsage('flight-28 dias')).toHaveTextContent(/3:10de 90 h11 fev a 10 mar/);
});

it('totals a duty saved in the calculator', async () => {
  await launchWithRecords([]);
  await pressControl('Jornada realizada');
  await typeInto('Apresentação', '0800');
  await typeInto('Corte final', '1410');
  await pressControl('Salvar');
  await pressControl('Voltar');

  await openTotals();

  expect(getStat('Jornada')).toHaveTextContent('Jornada6:40');
});

it('shows flight and night time, and the time remaining as a maximum', async () => {
  await showTotals([EVENING_FLIGHT]);

  expect(getHeadline()).toHaveTextContent('3:10');
  expect(getStat('Voo noturno')).toHaveTextContent('Voo noturno1:10');
  expect(getUsage('flight-Mês')).toHaveTextContent(/Saldo máximo: 76:50/);
  expect(screen.getByText(/Só entra o que você salvou/)).toBeOnTheScreen();
});

it('summarises the least time remaining of any period', async () => {
  await showTotals([EVENING_FLIGHT, createDutyRecord('03-09 08:00', '6:00')]);

  expect(screen.getByText('Saldo máximo: 76:50 de voo e 38:00 de jornada.')).toBeOnTheScreen();
});

it('changes the limit with the aircraft chip', async () => {
  await showTotals([createFlightRecord('03-08 10:00', '2:00', {}, { aircraftCategory: 'piston' })]);

  await pressControl('Aeronave: Jato');
  await pressControl('Convencional');

  expect(getUsage('flight-Mês')).toHaveTextContent(/de 100 h/);
});

it('names the category whose lower limit applies', async () => {
  await showTotals([EVENING_FLIGHT], { aircraftCategory: 'piston' });

  expect(getUsage('flight-Mês')).toHaveTextContent(/de 80 h/);
  expect(screen.getByText(/Vale o menor limite \(Jato\)/)).toBeOnTheScreen();
});

it('warns that takeoff-to-landing records understate block time', async () => {
  await showTotals([createFlightRecord('03-08 10:00', '2:00', { basis: 'air' })]);

  expect(screen.getByText(/1 voo deste mês foi salvo de decolagem a pouso/)).toBeOnTheScreen();
});

it.each([
  ['8:48', /Limite atingido/],
  ['9:00', /Excedido em 1:00/],
])('after five duties of %s in 7 days says %s', async (duration, status) => {
  await showTotals(createDuties(['03-05', '03-06', '03-07', '03-08', '03-09'], '08:00', duration));

  expect(getUsage('duty-7 dias')).toHaveTextContent(status);
});

it('still shows an excess from earlier in the month', async () => {
  await showTotals(createDuties(['02-26', '02-27', '02-28', '03-01', '03-02'], '08:00', '9:00'));

  expect(getUsage('duty-7 dias')).toHaveTextContent(/Excedido em 1:00 \(26 fev a 4 mar\)/);
  expect(screen.getByText(/passam de um limite/)).toBeOnTheScreen();
});

it('counts consecutive madrugadas', async () => {
  await showTotals(createDuties(['03-08', '03-09', '03-10'], '04:00', '6:00'));

  expect(getUsage('earlyMorning-Seguidas')).toHaveTextContent(/3de 2.*Excedido em 1/);
  expect(getUsage('earlyMorning-Em 168 h')).toHaveTextContent(/3de 4.*Saldo máximo: 1/);
});

it('moves between the first month with work and the current one', async () => {
  await showTotals([createFlightRecord('02-10 10:00', '2:00'), EVENING_FLIGHT]);
  expect(screen.getByLabelText('Próximo mês')).toBeDisabled();

  await pressControl('Mês anterior');

  expect(getHeadline()).toHaveTextContent('2:00');
  expect(screen.getByLabelText('Mês anterior')).toBeDisabled();

  await pressControl('Próximo mês');

  expect(getHeadline()).toHaveTextContent('3:10');
});

it('gives no verdict on a past month under its limits', async () => {
  await showTotals([createFlightRecord('02-10 10:00', '2:00')]);

  await pressControl('Mês anterior');

  expect(getUsage('flight-Mês')).toHaveTextContent('Mês2:00de 80 h1 fev a 28 fev');
});

it('describes the chart of the selected metric and lists its days', async () => {
  await showTotals([EVENING_FLIGHT, createDutyRecord('03-09 08:00', '6:00')]);
  expect(screen.getByLabelText('Voo em 1 dia. Máximo de 3:10, em 8 mar.')).toBeOnTheScreen();

  await pressControl('Jornada');
  await pressControl('Dia a dia');

  expect(screen.getByLabelText('Jornada em 1 dia. Máximo de 6:00, em 9 mar.')).toBeOnTheScreen();
  expect(screen.getByTestId('day-8')).toHaveTextContent(/Voo3:101:10 noturno/);
});

it('offers to record a duty when nothing is saved', async () => {
  await showTotals([]);

  await pressControl('Registrar uma jornada');

  expect(screen.getByLabelText('Corte final')).toBeOnTheScreen();
});

it('explains that an unfinished duty is not counted yet', async () => {
  await showTotals([createDutyRecord('03-10 12:00', '6:00')]);

  expect(screen.getByText(/1 registro ainda não terminou/)).toBeOnTheScreen();
});

it('shows no totals after a failed read, and retries', async () => {
  const { storage } = await launchWithRecords([EVENING_FLIGHT]);
  storage.shouldFail = (method) => method === 'getAllKeys';
  await openTotals();
  expect(screen.queryByTestId('result-headline')).toBeNull();

  storage.shouldFail = () => false;
  await pressControl('Tentar de novo');

  expect(getHeadline()).toHaveTextContent('3:10');
});

it('asks for another base when the device lacks its zone', async () => {
  await showTotals([EVENING_FLIGHT], { baseTimeZone: 'Mars/Gale' });

  expect(screen.getByText(/não reconhece o fuso da base/)).toBeOnTheScreen();
});
