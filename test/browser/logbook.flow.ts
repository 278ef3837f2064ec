import { expect } from '@playwright/test';
import { getControl, getHeadline, openApp, pressControl, test, typeInto } from './appFixture';
import {
  chooseAirport,
  enterLeg,
  fillAirportForm,
  openAirports,
  openTool,
  pressKeys,
  searchAirports,
} from './logbookActions';

test('logs two legs and reopens the first after a reload', async ({ page }) => {
  await openTool(page, /^Tempo de voo/);
  await enterLeg(page, '0100', '0410', ['SBGR', 'SBRF']);
  await expect(page.getByTestId('stat-Noturno')).toContainText('3:10');
  await pressControl(page, 'Salvar');
  await expect(getControl(page, 'Salvo')).toBeVisible();

  await pressControl(page, 'Próxima etapa');
  await expect(getControl(page, 'Partida')).toBeFocused();
  await enterLeg(page, '1200', '1330');
  await chooseAirport(page, 'Destino', 'SBFZ');
  await expect(getControl(page, 'De SBRF para SBFZ')).toBeVisible();
  await expect(page.getByTestId('stat-Diurno')).toContainText('1:30');

  await openApp(page);
  await pressControl(page, 'Histórico');
  await pressControl(page, /^SBGR . SBRF/);
  await expect(getHeadline(page)).toHaveText('3:10');
  await expect(getControl(page, /^Altura do sol/)).toBeVisible();
});

test('converts in both directions key by key', async ({ page }) => {
  await openTool(page, /^Conversor/);

  await typeInto(page, 'Horas e minutos', '1:45');
  await expect(getControl(page, 'Horas decimais')).toHaveValue('1.75');
  await typeInto(page, 'Horas decimais', '2,5');

  await expect(getControl(page, 'Horas e minutos')).toHaveValue('2:30');
  await expect(getControl(page, 'Horas decimais')).toHaveValue('2,5');
});

test('keeps an hour operation across a reload and deletes it with a swipe', async ({ page }) => {
  await openTool(page, 'Calculadora de horas');
  await pressKeys(page, '130-245=');
  await expect(getHeadline(page)).toHaveText('−01:15');
  const row = getControl(page, /^Reusar −01:15/);
  await expect(row).toBeVisible();

  await openTool(page, 'Calculadora de horas');
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 150, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await pressControl(page, 'Excluir 01:30 − 02:45');

  await expect(row).toBeHidden();
  await expect(page.getByText('Operação excluída')).toBeVisible();
});

test('adds, edits and deletes a custom airport', async ({ page }) => {
  await openAirports(page);
  await pressControl(page, 'Cadastrar aeródromo');
  await fillAirportForm(page, 'zz01');
  await pressControl(page, 'Salvar');
  await searchAirports(page, 'tres ipes');
  await pressControl(page, 'ZZ01, Fazenda Três Ipês');
  await expect(page.getByTestId('stat-Longitude')).toContainText('056 15 00W');

  await pressControl(page, 'Editar');
  await typeInto(page, 'Latitude', '-16');
  await pressControl(page, 'Salvar');
  await expect(page.getByTestId('stat-Latitude')).toContainText('16 00 00S');
  await pressControl(page, 'Excluir');

  await expect(page.getByText('Aeródromo excluído')).toBeVisible();
  await expect(getControl(page, /^ZZ01, /)).toBeHidden();
});
