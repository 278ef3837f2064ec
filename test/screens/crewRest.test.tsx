import { screen } from '@testing-library/react-native';
import {
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  submitField,
  typeInto,
} from '@test/app/appDriver';
import { fillCrewRest } from '@test/app/forms';

beforeEach(async () => {
  await launchApp();
});

it('lists the slots in local time and UTC', async () => {
  await fillCrewRest('2200', '1100');
  await pressControl('Antes do pouso: 45 min');
  await typeInto('Minutos', '50');
  await submitField('Minutos');

  expect(getHeadline()).toHaveTextContent('3:13');
  expect(screen.getByText('22:30 a 01:43 +1 Brasília')).toBeVisible();
  expect(screen.getByText('01:30 a 04:43 UTC')).toBeVisible();
});

it('shares a slot among a group', async () => {
  await fillCrewRest('2200', '1100');
  await pressControl('Aumentar: Tripulantes no rodízio');
  await pressControl('Aumentar: Descansam juntos');

  expect(getHeadline()).toHaveTextContent('4:52');
  expect(screen.getAllByText('2 tripulantes')).toHaveLength(2);
});

it('shows an error when the excluded minutes cover the flight', async () => {
  await fillCrewRest('2200', '115');

  expect(getResultCardQueries().getByText(/Não sobra tempo de descanso/)).toBeVisible();
  expect(getHeadline()).toHaveTextContent('--:--');
});

it('compares the slot with the minimums for a duty above 16 h', async () => {
  await fillCrewRest('2200', '845');
  await pressControl('Jornada acima de 16 h');

  expect(screen.getByText('Cada tripulante: atende ao mínimo de 2:00.')).toBeVisible();
  expect(screen.getByText('Pilotos do pouso: faltam 0:30 para o mínimo de 3:00.')).toBeVisible();
});

it('applies the minimums above 16 h when the flight alone implies such a duty', async () => {
  await fillCrewRest('2200', '1501');

  expect(
    screen.getByRole('switch', { name: 'Jornada acima de 16 h', checked: true }),
  ).toBeDisabled();
});

it('returns to 3 pilots when a double crew becomes an augmented one', async () => {
  await fillCrewRest('2200', '1100');
  await pressControl('Revezamento');
  await pressControl('Composta');

  expect(getStat('Turnos')).toHaveTextContent(/3$/);
});

it("warns of a flight above the crew's flight time limit", async () => {
  await fillCrewRest('2200', '1201');

  expect(screen.getByText('O voo passa do limite de 12:00 desta tripulação.')).toBeVisible();
});
