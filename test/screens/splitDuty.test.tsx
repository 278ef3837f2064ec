import { screen } from '@testing-library/react-native';
import {
  getFigure,
  getHeadline,
  getResultCardQueries,
  getStat,
  launchApp,
  pressControl,
  selectZone,
} from '@test/app/appDriver';
import { fillSplitDuty } from '@test/app/forms';

it('gives the latest cut-off before the final cut-off is known', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1000', '1500');

  expect(getHeadline()).toHaveTextContent('18:52');
  expect(screen.getByText(/Local reservado, com luz e temperatura/)).toBeVisible();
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
  [['0600', '1000', '1300'], 'Fim da interrupção: ela dura 3:00, e o mínimo é 3:01.'],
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

it('accepts exactly 3 h under the operator profile', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1000', '1300');
  await pressControl('Operador');

  expect(getHeadline()).toHaveTextContent('20:00');
  expect(screen.getByText('Pela Lei 13.475, o corte é até 16:30 Brasília.')).toBeVisible();
});

it('dates a report by its nearest occurrence', async () => {
  await launchApp();
  await fillSplitDuty('2200', '0100', '0500');

  expect(screen.getByLabelText('Data de Apresentação: Hoje, 10 mar')).toBeVisible();
});

it('dates a report with a final cut-off by its last occurrence', async () => {
  await launchApp();
  await fillSplitDuty('2200', '0100', '0500', '0800');

  expect(screen.getByLabelText('Data de Apresentação: Ontem, 9 mar')).toBeVisible();
});

it('counts "+1" from the report in every later field', async () => {
  await launchApp();
  await fillSplitDuty('2200', '0100', '0500', '0800');

  expect(screen.getAllByText('+1')).toHaveLength(3);
});

it('reads the interruption in a zone of its own', async () => {
  await launchApp();
  await fillSplitDuty('0600', '1400', '1800', '2100');
  await selectZone('Fuso de Início da interrupção: Brasília', 'Manaus');

  // The interruption ends at 19:00 in Brasília, which leaves 2 h of night flight instead of 3.
  expect(getFigure('Trabalho noturno (2:00), convertido')).toBeVisible();
});
