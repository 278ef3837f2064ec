import { expect } from '@playwright/test';
import { createFlightRecord } from '../totals/workRecords';
import { getHeadline, openApp, pressControl, test, typeInto } from './appFixture';
import { openTotals, openTotalsWith } from './totalsFixture';

test('a saved duty counts against the chosen regulation after a reload', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Jornada realizada');
  await typeInto(page, 'Apresentação', '0500');
  await typeInto(page, 'Corte final', '1410');
  await pressControl(page, 'Salvar');
  await expect(page.getByText('Cálculo salvo no histórico')).toBeVisible();

  await openApp(page);
  await openTotals(page);
  await pressControl(page, 'Escolher regulamento');
  await pressControl(page, 'Apêndice B');

  await expect(page.getByTestId('usage-duty-7 dias')).toContainText('Saldo máximo: 50:20');
  await expect(page.getByTestId('stat-Madrugadas')).toHaveText('Madrugadas1');
});

test('a flight across the first midnight of a month is split between the months', async ({
  page,
}) => {
  await openTotalsWith(page, [createFlightRecord('02-28 23:00', '3:00')]);
  await expect(getHeadline(page)).toHaveText('2:00');

  await pressControl(page, 'Mês anterior');

  await expect(getHeadline(page)).toHaveText('1:00');
});

test('a flight counts once the clock passes its end', async ({ page }) => {
  await openTotalsWith(page, [createFlightRecord('03-10 15:00', '2:00')]);
  await expect(page.getByText(/1 registro ainda não terminou/)).toBeVisible();

  await page.clock.fastForward('31:00');

  await expect(getHeadline(page)).toHaveText('2:00');
});

test('a citation opens its rule, and back returns to the same month', async ({ page }) => {
  await openTotalsWith(page, [createFlightRecord('02-10 10:00', '2:00')]);
  await pressControl(page, 'Mês anterior');

  await pressControl(page, 'Ler Lei 13.475, art. 33');

  await expect(page.getByTestId('reader-page')).toHaveAccessibleName(/art\. 33/i);
  await pressControl(page, 'Voltar');
  await expect(getHeadline(page)).toHaveText('2:00');
});
