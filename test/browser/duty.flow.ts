import { expect, type Page } from '@playwright/test';
import {
  getControl,
  getHeadline,
  openApp,
  pressControl,
  saveCalculation,
  test,
  typeInto,
} from './appFixture';

async function fillCrewDuty(page: Page) {
  await pressControl(page, 'Jornada realizada');
  await typeInto(page, 'Apresentação', '0800');
  await typeInto(page, 'Corte final', '1810');
}

async function fillAirTaxi(page: Page, reportTime: string) {
  await pressControl(page, 'Táxi aéreo e executiva');
  await typeInto(page, 'Apresentação', reportTime);
}

async function swipeLeft(page: Page, rowLabel: RegExp) {
  const box = await getControl(page, rowLabel).boundingBox();
  if (!box) throw new Error(`Row ${rowLabel} has no bounding box`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 160, y, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => openApp(page));

test('Crew Duty adds 30 min, or 45 min when international', async ({ page }) => {
  await fillCrewDuty(page);
  await expect(getHeadline(page)).toHaveText('10:40');

  await pressControl(page, 'Voo internacional');

  await expect(getHeadline(page)).toHaveText('10:55');
});

test('Air Taxi at 06:00 gives 16:30 by law and 18:30 for the operator', async ({ page }) => {
  await fillAirTaxi(page, '0600');
  await expect(getHeadline(page)).toHaveText('16:30');

  await pressControl(page, 'Operador');

  await expect(getHeadline(page)).toHaveText('18:30');
  await expect(page.getByText('Pela Lei 13.475, o corte é até 16:30 Brasília.')).toBeVisible();
});

test('a swipe deletes the saved calculation', async ({ page }) => {
  await fillCrewDuty(page);
  await saveCalculation(page);
  await pressControl(page, 'Voltar');
  await pressControl(page, 'Histórico');
  await swipeLeft(page, /^Jornada realizada, /);
  await pressControl(page, 'Excluir Jornada realizada');

  await expect(page.getByText('Nenhum cálculo salvo')).toBeVisible();
});

test('Crew Duty adds the post-flight time set in Ajustes', async ({ page }) => {
  await pressControl(page, 'Ajustes');
  await pressControl(page, 'Voo doméstico: 30 min');
  await typeInto(page, 'Minutos', '40');
  await pressControl(page, 'Salvar');
  await pressControl(page, 'Cálculos');
  await fillCrewDuty(page);

  await expect(getHeadline(page)).toHaveText('10:50');
});

test('a saved limit is in History after a reload', async ({ page }) => {
  await fillAirTaxi(page, '1000');
  await saveCalculation(page);
  await openApp(page);
  await pressControl(page, 'Histórico');
  await pressControl(page, /^Táxi aéreo, /);

  await expect(getHeadline(page)).toHaveText('20:11');
});

test('one tap and twelve digits fill in Split Duty, with the focus advancing', async ({ page }) => {
  await pressControl(page, 'Interrupção de jornada');
  await expect(getControl(page, 'Apresentação')).toBeFocused();
  await page.keyboard.type('060010001500', { delay: 100 });

  await expect(getControl(page, 'Início da interrupção')).toHaveValue('10:00');
  await expect(getHeadline(page)).toHaveText('18:52');
});

test('Split Duty shows a result in at most 142 words', async ({ page }) => {
  await pressControl(page, 'Interrupção de jornada');
  await typeInto(page, 'Apresentação', '0600');
  await typeInto(page, 'Início da interrupção', '1000');
  await typeInto(page, 'Fim da interrupção', '1500');
  await pressControl(page, 'Confirmar');
  await expect(getControl(page, 'Confirmar')).toBeHidden();

  const text = await page.locator('body').innerText();
  const words = text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));
  expect(words.length, words.join(' ')).toBeLessThanOrEqual(142);
});
