import { expect, type Page } from '@playwright/test';
import { AIRLINE_SETTINGS, createDuty, createLeg, createThreeLegDuty } from '../today/dutyBuilders';
import { openApp, pressControl, saveCalculation, test, typeInto } from './appFixture';
import { openAppWith } from './openAppWith';

async function openTotals(page: Page) {
  await pressControl(page, 'Histórico');
  await pressControl(page, 'Totais');
}

test('a saved duty counts after a reload, and prior hours complete the period', async ({
  page,
}) => {
  await openAppWith(page, { settings: AIRLINE_SETTINGS });
  await pressControl(page, 'Jornada realizada');
  await typeInto(page, 'Apresentação', '0500');
  await typeInto(page, 'Corte final', '1410');
  await saveCalculation(page);

  await openApp(page);
  await openTotals(page);
  await expect(page.getByTestId('usage-work-7 dias')).toContainText('9:40');
  await expect(page.getByText('Madrugadas: 1 no mês')).toBeVisible();
  await expect(page.getByTestId('balance')).toContainText('Voo: período incompleto');

  await pressControl(page, 'Informar horas anteriores');
  await typeInto(page, 'Voo em fev 2027', '6230');
  await pressControl(page, 'Zerar vazios');
  await pressControl(page, 'Salvar');
  await expect(page.getByTestId('balance')).toContainText('Voo: 27:30');
});

test('planned hours become performed as the clock passes them', async ({ page }) => {
  await openAppWith(page, { entries: [createThreeLegDuty()], settings: AIRLINE_SETTINGS });
  await openTotals(page);
  await expect(page.getByTestId('stat-Voo realizado')).toContainText('4:25+ 3:20 programado');

  await page.clock.fastForward('05:00:00');

  await expect(page.getByTestId('stat-Voo realizado')).toHaveText('Voo realizado7:45');
});

test('a citation opens its rule, and back returns to the same month', async ({ page }) => {
  const duty = createDuty('02-10 09:00', [createLeg('GRU-BSB', '02-10 10:00', '02-10 12:00')]);
  await openAppWith(page, {
    entries: [duty],
    settings: { ...AIRLINE_SETTINGS, applicableRegulation: 'law' },
  });
  await openTotals(page);
  await pressControl(page, 'Mês anterior');

  await pressControl(page, 'Ler Lei 13.475, art. 33');
  await expect(page.getByRole('heading', { name: 'Totais' })).toBeHidden();
  await pressControl(page, 'Voltar');

  await expect(page.getByTestId('stat-Voo realizado')).toContainText('2:00');
});
