import { expect, type Page } from '@playwright/test';
import {
  getControl,
  getHeadline,
  openConfiguredApp,
  pressControl,
  test,
  typeInto,
} from './appFixture';

const SECOND_TAP_DELAY_MS = 150;

/** Taps the centre of a control twice, wherever the first tap moves it. */
async function doubleTap(page: Page, label: string | RegExp) {
  const control = getControl(page, label);
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(SECOND_TAP_DELAY_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test.beforeEach(({ page }) => openConfiguredApp(page));

test('a double tap on "Calcular" does not start tracking', async ({ page }) => {
  await pressControl(page, 'Apêndice E Jatos privados');
  await pressControl(page, 'Operador com treinamento e autorização');
  await typeInto(page, 'Apresentação', '1500');
  await doubleTap(page, 'Calcular');

  await expect(getControl(page, 'Acompanhar')).toBeVisible();
  await expect(getControl(page, 'Salvar')).toBeEnabled();
});

test('a double tap on a tile presses nothing on the next screen', async ({ page }) => {
  await doubleTap(page, 'Calculadora de horas');

  await expect(getHeadline(page)).toHaveText('00:00');
});

test('a double tap on a row leaves its dialog open', async ({ page }) => {
  await pressControl(page, 'Ajustes');
  await doubleTap(page, /^Limites do táxi aéreo/);

  await expect(getControl(page, 'Operador')).toBeVisible();
});

test('a stepper counts both taps', async ({ page }) => {
  await pressControl(page, 'Descanso a bordo');
  await doubleTap(page, /^Aumentar: Tripulantes/);

  await expect(page.getByText('5', { exact: true })).toBeVisible();
});

test('the form stays in position while a choice changes the result card', async ({ page }) => {
  await pressControl(page, 'Táxi aéreo e executiva');
  const control = getControl(page, 'Operador');
  const boxWithoutResult = await control.boundingBox();
  await typeInto(page, 'Apresentação', '0600');
  await doubleTap(page, 'Operador');

  await expect(getHeadline(page)).toHaveText('18:30');
  expect(await control.boundingBox()).toEqual(boxWithoutResult);
});

test('a double tap on a choice that adds a field presses nothing else', async ({ page }) => {
  await pressControl(page, 'RBAC 117 Jornada máx.');
  await pressControl(page, 'Apêndice B');
  await typeInto(page, 'Apresentação', '0800');
  await doubleTap(page, 'Composta');

  await expect(getControl(page, 'Composta')).toBeChecked();
  await expect(getControl(page, 'Classe 3')).toBeChecked();
  await expect(getControl(page, 'Voo internacional')).not.toBeChecked();
  await expect(getControl(page, 'Sobreaviso desde')).toBeHidden();
});
