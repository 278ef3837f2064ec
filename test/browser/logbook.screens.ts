import { getControl, pressControl, saveCalculation, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import {
  chooseAirport,
  enterLeg,
  fillAirportForm,
  openAirports,
  openTool,
  pressKeys,
  searchAirports,
} from './logbookActions';

test('Flight Time, automatic', async ({ page }) => {
  await openTool(page, /^Tempo de voo/);
  await captureScene(page, 'flight-empty');
  await enterLeg(page, '1930', '2350');
  await captureScene(page, 'flight-missing-airport');
  await chooseAirport(page, 'Origem', 'SBRF');
  await chooseAirport(page, 'Destino', 'SBEG');
  await page.getByTestId('result-card').evaluate((card) => card.scrollIntoView({ block: 'end' }));
  await captureScene(page, 'flight-result');
  await captureScene(page, 'flight-details', { scrollTo: 'Automático' });
});

test('Flight Time, warning and saved record', async ({ page }) => {
  await openTool(page, /^Tempo de voo/);
  await enterLeg(page, '1900', '0730', ['SBGR', 'EDDF']);
  await captureScene(page, 'flight-warning');
  await pressControl(page, 'Salvar');
  await page.getByRole('button', { name: 'Salvar como prevista' }).click();
  await getControl(page, 'Salvo').waitFor();
  await pressControl(page, 'Voltar');
  await pressControl(page, 'Histórico');
  await pressControl(page, /^SBGR . EDDF/);
  await captureScene(page, 'flight-record');
});

test('Flight Time, mistyped and corrected legs', async ({ page }) => {
  await openTool(page, /^Tempo de voo/);
  await enterLeg(page, '0130', '0120', ['SBGO', 'SBBR']);
  await captureScene(page, 'flight-too-long', { scrollTo: '88 NM · crepúsculo civil' });
  await typeInto(page, 'Corte', '0210');
  await saveCalculation(page);
  await typeInto(page, 'Corte', '0215');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'flight-replace');
  await pressControl(page, 'Substituir');
  await getControl(page, 'Salvo').waitFor();
  await pressControl(page, 'Próxima etapa');
  await typeInto(page, 'Partida', '0205');
  await captureScene(page, 'flight-overlap');
  await pressControl(page, /^Fuso de Partida/);
  await captureScene(page, 'zone-picker-list');
  await typeInto(page, 'Cidade, estado ou aeródromo', 'parana');
  await captureScene(page, 'zone-picker-state');
});

test('Flight Time, pickers and dialogs', async ({ page }) => {
  await openTool(page, /^Tempo de voo/);
  await chooseAirport(page, 'Origem', 'SBRF');
  await pressControl(page, /^Destino: /);
  await captureScene(page, 'airport-picker-recent');
  await searchAirports(page, 'qqq');
  await captureScene(page, 'airport-picker-no-match');
  await pressControl(page, 'Limpar busca');
  await pressControl(page, /^SBRF, /);
  await pressControl(page, /^Velocidade média: /);
  await captureScene(page, 'flight-speed-dialog');
  await pressControl(page, 'Cancelar');
  await pressControl(page, /^Início e fim do noturno: /);
  await captureScene(page, 'flight-sun-type-dialog');
});

test('Flight Time, manual', async ({ page }) => {
  await openTool(page, /^Tempo de voo/);
  await pressControl(page, 'Manual');
  await chooseAirport(page, 'Origem', 'SBSP');
  await enterLeg(page, '1700', '1930');
  await typeInto(page, 'Nascer do sol', '0600');
  await typeInto(page, 'Pôr do sol', '1800');
  await captureScene(page, 'flight-manual', { scrollTo: 'Manual' });
  await typeInto(page, 'Corte', '2560');
  await captureScene(page, 'flight-error');
});

test('Converter', async ({ page }) => {
  await openTool(page, /^Conversor/);
  await captureScene(page, 'converter-empty');
  await typeInto(page, 'Horas e minutos', '145');
  await captureScene(page, 'converter-result');
  await pressControl(page, '1 casa');
  await captureScene(page, 'converter-tie', { scrollTo: '1 casa' });
  await typeInto(page, 'Horas e minutos', '175');
  await captureScene(page, 'converter-error');
});

test('Hour Calculator', async ({ page }) => {
  await openTool(page, 'Calculadora de horas');
  await captureScene(page, 'hours-empty');
  await pressKeys(page, '8235+917=420+310+147=130-245=');
  await captureScene(page, 'hours-result');
  await pressKeys(page, '999959+999959+420+310');
  await captureScene(page, 'hours-large-total');
  await pressKeys(page, 'C175+');
  await captureScene(page, 'hours-error');
});

test('Airports', async ({ page }) => {
  await openAirports(page);
  await captureScene(page, 'airports-empty');
  await searchAirports(page, 'sao paulo');
  await captureScene(page, 'airports-search');
  await pressControl(page, /^SBGR, /);
  await captureScene(page, 'airport-bundled');
});

test('Custom airport', async ({ page }) => {
  await openAirports(page);
  await pressControl(page, 'Cadastrar aeródromo');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'airport-form-errors');
  await fillAirportForm(page, 'SBCY');
  await captureScene(page, 'airport-form-override');
  await pressControl(page, 'Salvar');
  await captureScene(page, 'airports-custom');
  await pressControl(page, /^SBCY, /);
  await captureScene(page, 'airport-custom');
});
