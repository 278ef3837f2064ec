import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  getFigure,
  getHeadline,
  getStat,
  launchApp,
  pressControl,
  pressText,
  restartApp,
  selectZone,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import {
  fillAirTaxi,
  fillCrewDuty,
  fillCrewRest,
  fillSplitDuty,
  saveAndReturnHome,
} from '@test/app/forms';

const DUTY_ROW = /^Jornada realizada, 08:00 a 18:10/;

async function launchWithSavedDuty() {
  const adapters = await launchApp();
  await fillCrewDuty('0800', '1810');
  await saveAndReturnHome();
  return adapters;
}

async function fillRbac117() {
  await pressControl('RBAC 117 Jornada máx.');
  await pressControl('Apêndice B');
  await typeInto('Apresentação', '0800');
}

async function fillAppendixE() {
  await pressControl('Apêndice E Jatos privados');
  await pressControl('Operador com treinamento e autorização');
  await typeInto('Apresentação', '0800');
  await pressControl('Calcular');
}

describe.each([
  ['RBAC 117 · Apêndice B', fillRbac117, '19:30'],
  ['Apêndice E', fillAppendixE, '19:30'],
  ['Táxi aéreo', () => fillAirTaxi('1000'), '20:11'],
  ['Interrupção de jornada', () => fillSplitDuty('0600', '1000', '1500', '2100'), '13:26'],
  ['Jornada realizada', () => fillCrewDuty('2000', '0410'), '8:40'],
  ['Descanso a bordo', () => fillCrewRest('2200', '1100'), '3:15'],
])('a saved "%s"', (title, fillForm, expectedHeadline) => {
  beforeEach(async () => {
    const adapters = await launchApp();
    await fillForm();
    await pressControl('Salvar');
    adapters.clock.nowUtc = '2027-04-20T12:00:00.000Z';
    await restartApp(adapters);
    await pressControl('Histórico');
    await pressControl(new RegExp(`^${title}, `));
  });

  it('reopens read-only after a restart', () => {
    expect(getHeadline()).toHaveTextContent(expectedHeadline);
    expect(screen.queryByLabelText('Salvar')).toBeNull();
  });

  it('duplicates into a filled-in form', async () => {
    await pressControl('Duplicar');

    expect(getHeadline()).toHaveTextContent(expectedHeadline);
    expect(screen.getByLabelText('Salvar')).toBeEnabled();
  });
});

it('keeps the saved figures when the settings change', async () => {
  const adapters = await launchWithSavedDuty();
  screen.unmount();
  await launchApp({ adapters, settings: { postFlightDomesticMin: 60 } });
  await pressControl('Histórico');
  await pressControl(DUTY_ROW);

  expect(getHeadline()).toHaveTextContent('10:40');
  expect(getFigure('Após o corte')).toHaveTextContent(/0:30$/);
});

it('shows the statutory cut-off on an operator-profile row', async () => {
  await launchApp({ settings: { ruleProfile: 'operator' } });
  await fillAirTaxi('0600');
  await saveAndReturnHome();
  await pressControl('Histórico');

  expect(screen.getByText('Pela lei: 16:30')).toBeVisible();
});

it('groups and sorts by the day of the duty, not of the save', async () => {
  const adapters = await launchApp();
  adapters.clock.nowUtc = '2027-04-01T11:00:00.000Z';
  await fillAirTaxi('0700');
  await saveAndReturnHome();
  adapters.clock.nowUtc = '2027-04-01T12:00:00.000Z';
  await fillCrewDuty('2200', '0400');
  await saveAndReturnHome();
  await pressControl('Histórico');

  const texts = screen.getAllByText(/^(\S+ de 2027|Táxi aéreo|Jornada realizada)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Abril de 2027',
    'Táxi aéreo',
    'Março de 2027',
    'Jornada realizada',
  ]);
  expect(screen.getByLabelText(/^Jornada realizada, .*31 de março de 2027$/)).toBeVisible();
});

it('gives the year of a record from another year', async () => {
  const adapters = await launchWithSavedDuty();
  adapters.clock.nowUtc = '2028-01-05T12:00:00.000Z';
  await restartApp(adapters);
  await pressControl('Histórico');
  await pressControl(DUTY_ROW);

  expect(getFigure('Apresentação')).toHaveTextContent(/10 mar 2027, 08:00/);
});

it('filters by kind', async () => {
  await launchWithSavedDuty();
  await fillAirTaxi('1000');
  await saveAndReturnHome();
  await pressControl('Histórico');
  await pressControl('Limites');

  expect(screen.getByLabelText(/^Táxi aéreo, /)).toBeVisible();
  expect(screen.queryByLabelText(DUTY_ROW)).toBeNull();
});

describe('renaming', () => {
  async function renameDuty(title: string) {
    const adapters = await launchWithSavedDuty();
    await pressControl('Histórico');
    await pressControl(DUTY_ROW);
    await pressControl('Renomear');
    await typeInto('Nome', title);
    await submitField('Nome');
    return adapters;
  }

  it('stores the trimmed title', async () => {
    await restartApp(await renameDuty(' <b>Ponte aérea</b> '));
    await pressControl('Histórico');

    expect(screen.getByText('<b>Ponte aérea</b>')).toBeVisible();
  });

  it('rejects a blank title', async () => {
    await renameDuty('  ');

    expect(screen.getByText('Digite um nome de até 80 caracteres.')).toBeVisible();
  });
});

describe('deleting', () => {
  it('is undone by "Desfazer", also after a restart', async () => {
    const adapters = await launchWithSavedDuty();
    await pressControl('Histórico');
    await pressControl('Excluir Jornada realizada');
    await pressText('Desfazer');
    await restartApp(adapters);
    await pressControl('Histórico');

    expect(screen.getByLabelText(DUTY_ROW)).toBeVisible();
  });

  it('is undone for two records in a row by one "Desfazer"', async () => {
    await launchWithSavedDuty();
    await fillAirTaxi('1000');
    await saveAndReturnHome();
    await pressControl('Histórico');
    await pressControl('Excluir Jornada realizada');
    await pressControl('Excluir Táxi aéreo');
    await pressText('Desfazer');

    expect(screen.getAllByLabelText(/^Excluir /)).toHaveLength(2);
  });

  it('is available as an accessibility action', async () => {
    await launchWithSavedDuty();
    await pressControl('Histórico');
    fireEvent(screen.getByLabelText(DUTY_ROW), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await flushUpdates();

    expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
  });

  it('returns to the list from an open record', async () => {
    await launchWithSavedDuty();
    await pressControl('Histórico');
    await pressControl(DUTY_ROW);
    await pressControl('Excluir');

    expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
  });
});

describe('a duplicate', () => {
  async function duplicateOnALaterDay() {
    const adapters = await launchWithSavedDuty();
    adapters.clock.nowUtc = '2027-03-15T23:00:00.000Z';
    await pressControl('Histórico');
    await pressControl(DUTY_ROW);
    await pressControl('Duplicar');
  }

  it('moves to today with one chip', async () => {
    await duplicateOnALaterDay();
    await pressControl('Mudar a data para Hoje, 15 mar');

    expect(screen.getByLabelText('Data de Corte final: Hoje, 15 mar')).toBeVisible();
  });

  it('leaves the remembered choices unchanged', async () => {
    await duplicateOnALaterDay();
    await pressControl('Voo internacional');
    await pressControl('Voltar');
    await pressControl('Cálculos');
    await pressControl('Jornada realizada');

    expect(screen.getByRole('switch', { name: 'Voo internacional' })).not.toBeChecked();
  });

  it('counts the zones to a new cut-off zone', async () => {
    await duplicateOnALaterDay();
    await pressControl('Regulamento: Escolher');
    await pressControl('Apêndice B');
    await pressControl('Salvar');
    await selectZone('Fuso de Corte final: Brasília', 'Paris');

    expect(getStat('Repouso mín.')).toHaveTextContent(/16:00$/);
  });
});
