import { screen } from '@testing-library/react-native';
import {
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  typeInto,
} from '@test/app/appDriver';

const AUTHORISATION = 'Operador com treinamento e autorização';

async function fillAppendixE(reportTime: string) {
  await launchApp({ settings: { hasAgreementAbove12Hours: true } });
  await pressControl('Apêndice E Jatos privados');
  await pressControl(AUTHORISATION);
  await typeInto('Apresentação', reportTime);
}

it('withholds the first result until "Calcular"', async () => {
  await fillAppendixE('0800');

  expect(getHeadline()).toHaveTextContent('--:--');
});

it('reveals the result on "Calcular"', async () => {
  await fillAppendixE('0800');
  await pressControl('Calcular');

  expect(getHeadline()).toHaveTextContent('21:30');
});

it('needs only the report on a repeat use', async () => {
  await fillAppendixE('0800');
  await pressControl('Voltar');
  await pressControl('Apêndice E Jatos privados');
  await typeInto('Apresentação', '0900');

  expect(getHeadline()).toHaveTextContent('22:30');
});

it('updates live after "Calcular"', async () => {
  await fillAppendixE('0800');
  await pressControl('Calcular');
  await pressControl('Mais opções');
  await pressControl('Jornada longa');

  expect(getHeadline()).toHaveTextContent('22:30');
  expect(getStat('Voo máx.')).toHaveTextContent(/Sem limite$/);
});

it('withdraws the result when the authorisation is switched off', async () => {
  await fillAppendixE('0800');
  await pressControl('Calcular');
  await pressControl(AUTHORISATION);

  expect(getHeadline()).toHaveTextContent('--:--');
  expect(screen.getByText('Confirme que o operador tem treinamento e autorização.')).toBeVisible();
});

it('explains when the WOCL ends the duty', async () => {
  await fillAppendixE('1300');
  await pressControl('Calcular');

  expect(getHeadline()).toHaveTextContent('01:29');
  expect(getResultCardQueries().getByText(/A WOCL encerra esta jornada/)).toBeVisible();
});

it('says when the extension gains nothing because of the WOCL', async () => {
  await fillAppendixE('1300');
  await pressControl('Calcular');
  await pressControl('Extensão do comandante');

  expect(screen.getByText('Aqui a extensão não permite um corte mais tarde.')).toBeVisible();
});

it('gives an augmented crew 20 h', async () => {
  await fillAppendixE('0800');
  await pressControl('Calcular');
  await pressControl('Composta');

  expect(getStat('Jornada máx.')).toHaveTextContent(/20:00$/);
  expect(screen.getByText(/No máximo 14 h na cabine de comando/)).toBeVisible();
});
