import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  restartApp,
  selectZone,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import { fillAirTaxi, fillCrewDuty, fillSplitDuty, saveAndReturnHome } from '@test/app/forms';
import {
  chooseMode,
  importPdf,
  openDocument,
  searchDocument,
  tapLine,
  tapParagraph,
} from '@test/documents/readerDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { chooseAirport, enterLeg, openTool, pressKeys } from '@test/logbook/logbookDriver';

it('Crew Duty from 08:00 to 18:10 is 10:40', async () => {
  await launchApp();
  await fillCrewDuty('0800', '1810');

  expect(getHeadline()).toHaveTextContent('10:40');
});

it('Crew Duty from 08:00 to 18:10 is 10:55 when international', async () => {
  await launchApp();
  await fillCrewDuty('0800', '1810');
  await pressControl('Voo internacional');

  expect(getHeadline()).toHaveTextContent('10:55');
});

it('Air Taxi at 06:00 gives 16:30 by law', async () => {
  await launchApp();
  await fillAirTaxi('0600');

  expect(getHeadline()).toHaveTextContent('16:30');
});

it('Air Taxi at 06:00 gives 18:30 under the operator profile', async () => {
  await launchApp();
  await fillAirTaxi('0600');
  await pressControl('Operador');

  expect(getHeadline()).toHaveTextContent('18:30');
});

it('Split Duty converts 105 night minutes to 120', async () => {
  await launchApp();
  await fillSplitDuty('1000', '1300', '1700', '2245');
  await pressControl('Operador');

  expect(getFigure('Trabalho noturno (1:45), convertido')).toHaveTextContent(/2:00$/);
});

it('Split Duty rejects a 2 h interruption', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1000', '1200', '1600');

  expect(getResultCardQueries().getByRole('alert')).toHaveTextContent(
    'Fim da interrupção: ela dura 2:00, e o mínimo é 3:01.',
  );
  expect(getHeadline()).toHaveTextContent('--:--');
});

it('the Converter turns 1:45 into 1.75', async () => {
  await openTool(/^Conversor/);
  await typeInto('Horas e minutos', '1:45');

  expect(screen.getByLabelText('Horas decimais')).toHaveDisplayValue('1.75');
});

it('the Converter turns 2.5 into 2:30, over an earlier conversion', async () => {
  await openTool(/^Conversor/);
  await typeInto('Horas e minutos', '1:45');
  await typeInto('Horas decimais', '2.5');

  expect(screen.getByLabelText('Horas e minutos')).toHaveDisplayValue('2:30');
});

it('the Hour Calculator gives −01:15 for 01:30 − 02:45', async () => {
  await openTool('Calculadora de horas');
  await pressKeys('0130-0245=');

  expect(getHeadline()).toHaveTextContent('−01:15');
});

it('the Hour Calculator keeps an operation after a restart', async () => {
  const adapters = await openTool('Calculadora de horas');
  await pressKeys('0130-0245=');
  await restartApp(adapters);
  await pressControl('Calculadora de horas');

  expect(screen.getByLabelText('Reusar −01:15, de 01:30 − 02:45')).toBeVisible();
});

it('Flight Time in Manual mode from 17:00 to 19:30 has 1:00 of day and 1:30 of night', async () => {
  await openTool(/^Tempo de voo/);
  await pressControl('Manual');
  await selectZone(/^Fuso dos horários/, 'Brasília');
  await enterLeg('1700', '1930');
  await typeInto('Nascer do sol', '0600');
  await typeInto('Pôr do sol', '1800');

  expect(getHeadline()).toHaveTextContent('2:30');
  expect(getStat('Diurno')).toHaveTextContent(/Diurno1:00/);
  expect(getStat('Noturno')).toHaveTextContent(/Noturno1:30/);
});

it('Flight Time in Auto mode has no night at midday over the equator', async () => {
  await openTool(/^Tempo de voo/);
  await enterLeg('1200', '1300', ['SBBE', 'SBMQ']);

  expect(getHeadline()).toHaveTextContent('1:00');
  expect(getStat('Noturno')).toHaveTextContent(/Noturno0:00/);
});

describe('Flight Time at dusk', () => {
  beforeEach(async () => {
    const adapters = createFakeAdapters();
    adapters.clock.nowUtc = '2026-06-22T12:00:00.000Z';
    await openTool(/^Tempo de voo/, { adapters });
    await pressControl('Decolagem e pouso');
    await typeInto('Decolagem', '2000');
    await typeInto('Pouso', '2100');
    await chooseAirport('Origem', 'SBSP');
    await chooseAirport('Destino', 'SBRJ');
  });

  it('counts night from the end of civil twilight by default', () => {
    expect(getStat('Noturno')).toHaveTextContent(/Noturno0:16/);
  });

  it('counts more night from exact sunset', async () => {
    await pressControl(/^Início e fim do noturno/);
    await pressControl('Nascer e pôr do sol');

    expect(getStat('Noturno')).toHaveTextContent(/Noturno0:36/);
  });
});

it('Appendix E disables "Calcular" while the confirmation is off', async () => {
  await launchApp();
  await pressControl('Apêndice E Jatos privados');
  await typeInto('Apresentação', '0800');

  expect(screen.getByLabelText('Calcular')).toBeDisabled();
});

it.each([
  ['page', () => tapLine(1)],
  ['text', () => tapParagraph(/se apresenta/)],
])(
  'a highlight and the search of an imported PDF persist across a restart in %s mode',
  async (mode, tapPassage) => {
    const adapters = await openTool('Biblioteca');
    await importPdf(adapters, 'MGO.pdf');
    await openDocument('MGO');
    if (mode === 'text') await chooseMode('Texto');
    await pressControl('Marcar linhas');
    await tapPassage();

    await restartApp(adapters);
    await pressControl('Biblioteca');
    await openDocument('MGO');
    await searchDocument('tripulacao');

    expect(screen.getByTestId(`reader-${mode}`)).toBeOnTheScreen();
    expect(screen.getAllByTestId('highlight-yellow')).not.toHaveLength(0);
    expect(screen.getByText('3 ocorrências')).toBeOnTheScreen();
  },
);

it('deleting the only saved calculation empties History', async () => {
  await launchApp();
  await fillCrewDuty('0800', '1810');
  await saveAndReturnHome();
  await pressControl('Histórico');
  await pressControl('Excluir Jornada realizada');

  expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
});

it('Crew Duty from 08:00 to 18:10 is 10:50 when postFlightDomesticMin is 40', async () => {
  await launchApp();
  await pressControl('Ajustes');
  await pressControl('Voo doméstico: 30 min');
  await typeInto('Minutos', '40');
  await submitField('Minutos');
  await pressControl('Cálculos');
  await fillCrewDuty('0800', '1810');

  expect(getHeadline()).toHaveTextContent('10:50');
});
