import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
} from '@test/app/appDriver';
import { fillSplitDuty } from '@test/app/forms';

it('gives the latest cut-off before the final cut-off is known', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1000', '1500');

  expect(getHeadline()).toHaveTextContent('18:52');
  expect(screen.getByText(/local de descanso separado do público/)).toBeVisible();
});

it('breaks down a duty that exceeds the limit', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1000', '1500', '2100');

  expect(getHeadline()).toHaveTextContent('13:26');
  expect(screen.getByText('Excedida em 2:26')).toBeVisible();
  expect(getFigure('Trabalho diurno')).toHaveTextContent(/7:00$/);
  expect(getFigure('Trabalho noturno (3:00), convertido')).toHaveTextContent(/3:26$/);
  expect(getFigure('Interrupção de 5:00, parte computada')).toHaveTextContent(/2:30$/);
});

it('does not call a duty within the limit when only the operator profile allows it', async () => {
  await launchApp({ settings: { ruleProfile: 'operator' } });
  await fillSplitDuty('0600', '1000', '1500', '2000');

  expect(screen.getByText('Excede a lei')).toBeVisible();
  expect(screen.getByText('Pela Lei 13.475, o corte é até 18:52 Brasília.')).toBeVisible();
});

it('selects the rest by counted duty with the whole interruption', async () => {
  await launchApp({ settings: { applicableRegulation: 'law' } });
  await fillSplitDuty('0600', '0900', '1300', '1745');

  expect(getHeadline()).toHaveTextContent('10:15');
  expect(getStat('Repouso mín.')).toHaveTextContent(/16:00$/);
});

it('says when the limit leaves no flight after the interruption', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1600', '2000');

  expect(screen.getByText(/não há voo permitido depois dela/)).toBeVisible();
  expect(screen.getByLabelText('Acompanhar')).toBeDisabled();
});

it.each([
  [['0600', '0800', '1800'], 'Fim da interrupção: ela dura 10:00, e o máximo é 9:59.'],
  [
    ['0600', '0600', '1000'],
    'Início da interrupção: precisa ser depois da apresentação, às 06:00.',
  ],
  [['0600', '1000', '1000'], 'Fim da interrupção: precisa ser depois do início, às 10:00.'],
  [
    ['0600', '1000', '1500', '1500'],
    'Corte final: precisa ser depois do fim da interrupção, às 15:00.',
  ],
])('names the field and the bound for %j', async (times, expectedMessage) => {
  await launchApp();
  await fillSplitDuty(...times);

  expect(getResultCardQueries().getByText(expectedMessage)).toBeVisible();
  expect(getHeadline()).toHaveTextContent('--:--');
});

it('accepts exactly 3 h only under the operator profile', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1000', '1300');
  expect(getHeadline()).toHaveTextContent('--:--');

  await pressControl('Operador');

  expect(getHeadline()).toHaveTextContent('20:00');
  expect(screen.getByText('Pela Lei 13.475, o corte é até 16:30 Brasília.')).toBeVisible();
});

it('takes a report as the next occurrence once no split duty could still be running', async () => {
  await launchApp();
  await fillSplitDuty('2200', '0100', '0500');

  expect(screen.getByLabelText('Data de Apresentação: Hoje, 10 mar')).toBeVisible();
});
