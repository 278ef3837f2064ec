import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  selectZone,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import { fillCrewDuty, saveAndReturnHome } from '@test/app/forms';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';

it('takes an undated report as its most recent past occurrence', async () => {
  await launchApp();
  await fillCrewDuty('2000', '2300');

  expect(screen.getByLabelText('Data de Apresentação: Ontem, 9 mar')).toBeVisible();
});

it('rolls an earlier cut-off over to the next day', async () => {
  await launchApp();
  await fillCrewDuty('2000', '0410');

  expect(getHeadline()).toHaveTextContent('8:40');
  expect(screen.getByText('+1')).toBeVisible();
});

it('reads the cut-off in its own zone', async () => {
  await launchApp();
  await fillCrewDuty('0800', '1700');
  await selectZone('Fuso de Corte final: Brasília', 'Rio Branco');

  expect(getHeadline()).toHaveTextContent('11:30');
});

it('rejects a cut-off equal to the report', async () => {
  await launchApp();
  await fillCrewDuty('0800', '0800');

  expect(
    getResultCardQueries().getByText('O corte final precisa ser depois da apresentação.'),
  ).toBeVisible();
  expect(getHeadline()).toHaveTextContent('--:--');
});

it('shows counted duty beside elapsed duty under the law', async () => {
  await launchApp({ settings: { applicableRegulation: 'law' } });
  await fillCrewDuty('1000', '2011');

  expect(getHeadline()).toHaveTextContent('10:41');
  expect(getStat('Computada')).toHaveTextContent(/11:00$/);
});

describe('the minimum rest', () => {
  it('asks for the regulation until one is chosen', async () => {
    await launchApp();
    await fillCrewDuty('0800', '1810');
    await pressControl('Repouso após a jornada');

    expect(screen.getByText(/Escolha o regulamento do seu operador/)).toBeVisible();
    expect(screen.queryByTestId('figure-Repouso mínimo')).toBeNull();
  });

  it('adds twice the duty beyond 12 h under Appendix B', async () => {
    await launchApp({ settings: { applicableRegulation: 'B' } });
    await fillCrewDuty('0800', '2030');

    expect(getStat('Repouso mín.')).toHaveTextContent(/14:00$/);
    expect(getStat('Reapresentação')).toHaveTextContent(/11:00 \+1$/);
  });

  it('counts the zones between report and cut-off', async () => {
    await launchApp({ settings: { applicableRegulation: 'B' } });
    await fillCrewDuty('0800', '2100');
    await selectZone('Fuso de Corte final: Brasília', 'Paris');
    await pressControl('Repouso após a jornada');

    expect(getFigure('Pelos fusos cruzados')).toHaveTextContent(/4:00$/);
  });
});

it('keeps the report in local time when only the cut-off is typed in UTC', async () => {
  const adapters = createFakeAdapters();
  Object.assign(adapters.clock, {
    nowUtc: '2027-10-31T08:00:00.000Z',
    deviceTimeZone: 'Europe/Paris',
  });
  await launchApp({ adapters });
  await fillCrewDuty('1900', '0230');
  await pressControl('Digitar em UTC');
  await typeInto('Corte final', '0130');

  // 19:00 in Paris is 17:00 UTC.
  expect(getHeadline()).toHaveTextContent('9:00');
});

it('prompts for the international switch when a zone is outside Brazil', async () => {
  await launchApp();
  await fillCrewDuty('0800', '2100');
  await selectZone('Fuso de Corte final: Brasília', 'Paris');

  expect(screen.getByText(/fica fora do Brasil/)).toBeVisible();
});

it('shows the next report in the zone of the cut-off', async () => {
  await launchApp({ settings: { applicableRegulation: 'B' } });
  await fillCrewDuty('0800', '1500');
  await selectZone('Fuso de Corte final: Brasília', 'Manaus');

  expect(getStat('Reapresentação')).toHaveTextContent(/03:30 \+1Manaus$/);
});

it('inherits no state of acclimatisation from a look-up in RBAC 117', async () => {
  await launchApp({ settings: { applicableRegulation: 'B' } });
  await pressControl('RBAC 117 Jornada máx.');
  await pressControl('Mais opções');
  await pressControl('Aclimatado');
  await pressControl('Voltar');
  await fillCrewDuty('0800', '1800');

  expect(getStat('Repouso mín.')).toHaveTextContent(/12:00$/);
});

it('warns of a cut-off that rolls over to nearly a whole day', async () => {
  await launchApp();
  await fillCrewDuty('0800', '0710');

  expect(getResultCardQueries().getByText(/Jornada de 23:40: confira/)).toBeVisible();
});

it('keeps the date and name of a duplicate whose report changes', async () => {
  await launchApp();
  await fillCrewDuty('1800', '2300');
  await saveAndReturnHome();
  await pressControl('Histórico');
  await pressControl(/^Jornada realizada, /);
  await pressControl('Renomear');
  await typeInto('Nome', 'Ponte aérea');
  await submitField('Nome');
  await pressControl('Duplicar');
  await typeInto('Apresentação', '1500');
  await saveAndReturnHome();
  await pressControl(/^Ponte aérea, .*15:00 a 23:00/);

  expect(getFigure('Apresentação')).toHaveTextContent(/9 mar, 15:00 Brasília$/);
});
