import { expect, type Page } from '@playwright/test';
import { toUtc } from '../today/dutyBuilders';
import {
  getControl,
  getHeadline,
  openApp,
  pressControl,
  saveCalculation,
  test,
  typeInto,
} from './appFixture';
import { chooseAirport, fillAirportForm, searchAirports } from './logbookActions';
import { advanceClockTo } from './todayActions';

function getCard(page: Page) {
  return page.getByTestId('result-card').filter({ visible: true });
}

async function pressMenuAction(page: Page, label: string) {
  await pressControl(page, 'Mais ações');
  await pressControl(page, label);
}

async function submitLeg(page: Page, blockTime: string) {
  await typeInto(page, 'Tempo de voo', blockTime);
  await pressControl(page, 'Adicionar');
  await expect(getCard(page)).toBeVisible();
}

async function expectTotals(page: Page) {
  await pressControl(page, 'Totais');
  await expect.soft(page.getByTestId('stat-Voo realizado')).toContainText('4:00');
  await expect.soft(page.getByTestId('usage-work-7 dias')).toContainText('15:16');
  await pressControl(page, 'Voltar');
}

// The expected figures follow Lei 13.475, arts. 37 to 39 and 48. The clock is set in Brasília
// time, and the farm strip is in Cuiabá's zone, an hour behind.
test('an air taxi captain waits for a late client at a farm strip', async ({ page }) => {
  test.setTimeout(480_000);
  await page.clock.setSystemTime(toUtc('09:30'));
  await openApp(page);

  await test.step('sets up the profile', async () => {
    await pressControl(page, 'Configurar');
    await chooseAirport(page, 'Base contratual', 'SBGO');
    await pressControl(page, /^Aeronave: /);
    await pressControl(page, 'Turboélice');
    await pressControl(page, 'Táxi aéreo e outras');
    await pressControl(page, 'Lei 13.475');
    await pressControl(page, 'Salvar');
  });

  await test.step('looks the limit up, changes the inputs and tracks the duty', async () => {
    await pressControl(page, 'Táxi aéreo e executiva');
    await typeInto(page, 'Apresentação', '0900');
    // 9:00 by day, 78 night minutes that count as 90, and 30 min of post-flight time.
    await expect.soft(getHeadline(page)).toHaveText('19:18');
    await typeInto(page, 'Apresentação', '1000');
    await pressControl(page, 'Operador');
    await expect.soft(getHeadline(page)).toHaveText('22:30');
    await pressControl(page, 'Lei 13.475');
    await expect.soft(getHeadline(page)).toHaveText('20:11');
    await getControl(page, 'Acompanhar').dblclick({ delay: 75 });
    await expect(getCard(page)).toContainText('Corte até20:11');
  });

  await test.step('adds the strip, and a leg each way', async () => {
    await pressControl(page, 'Adicionar etapa');
    await chooseAirport(page, 'Origem', 'SBGO');
    await pressControl(page, /^Destino: /);
    await searchAirports(page, 'ZZ01');
    await pressControl(page, 'Cadastrar aeródromo');
    await fillAirportForm(page, 'ZZ01');
    await pressControl(page, 'Salvar');
    await submitLeg(page, '200');
    await pressMenuAction(page, 'Adicionar etapa');
    await chooseAirport(page, 'Destino', 'SBGO');
    await submitLeg(page, '200');
    await advanceClockTo(page, '10:00');
    await expect.soft(getHeadline(page)).toHaveText('15:41');
  });

  await test.step('gets no addition for an interruption at the base', async () => {
    await pressMenuAction(page, 'Iniciar interrupção');
    await expect(getControl(page, 'Retomar')).toBeVisible();
    await expect.soft(getHeadline(page)).toHaveText('15:41');
    await pressControl(page, 'Retomar');
    await expect(getControl(page, 'Saí agora')).toBeVisible();
  });

  await test.step('flies to the strip and starts the interruption', async () => {
    await advanceClockTo(page, '10:30');
    await pressControl(page, 'Saí agora');
    await advanceClockTo(page, '12:30');
    await pressControl(page, 'Cortei agora');
    await expect.soft(getHeadline(page)).toHaveText('17:11');
    await pressMenuAction(page, 'Iniciar interrupção');
    // From 13:00 to 22:08 it adds 4:34, and the 180 night minutes after it count as 206.
    await expect.soft(getHeadline(page)).toHaveText('21:38');
  });

  await test.step('keeps the legs when the strip is deleted', async () => {
    await pressControl(page, 'Ajustes');
    await pressControl(page, 'Aeródromos');
    await pressControl(page, /^ZZ01, /);
    await pressControl(page, 'Excluir');
    await expect(page.getByText('Aeródromo excluído')).toBeVisible();
    await openApp(page);
    await expect.soft(getCard(page)).toContainText('Última saída de ZZ01 até');
    await expect.soft(getHeadline(page)).toHaveText('21:38');
  });

  await test.step('waits through the delays', async () => {
    await advanceClockTo(page, '17:00');
    await pressControl(page, 'Atraso');
    await pressControl(page, 'Atraso de 2:00, para 18:30');
    await expect.soft(getCard(page)).toContainText('margem 3:08');
    await advanceClockTo(page, '21:50');
    await expect.soft(getCard(page)).toContainText('prevista 21:20');
    // 8:50 of interruption add 4:25, which leaves 188 night minutes.
    await pressControl(page, 'Retomar');
    await expect.soft(getHeadline(page)).toHaveText('21:28');
  });

  await test.step('gets the same cut-off from Split Duty and from Home', async () => {
    await pressControl(page, 'Interrupção de jornada');
    await typeInto(page, 'Apresentação', '1000');
    await typeInto(page, 'Início da interrupção', '1300');
    await typeInto(page, 'Fim da interrupção', '2150');
    await expect.soft(getHeadline(page)).toContainText('00:28');
    await pressControl(page, 'Voltar');
    await advanceClockTo(page, '22:20');
    await pressControl(page, 'Saí agora');
    await expect.soft(getHeadline(page)).toContainText('00:28');
  });

  await test.step('ends the duty after midnight', async () => {
    await advanceClockTo(page, '03-11 00:20');
    await pressControl(page, 'Cortei agora');
    await pressControl(page, 'Encerrar');
    // The rest follows the whole 15:16, which is above 15 h.
    await expect.soft(getCard(page)).toContainText('10:51de 11:00');
    await expect.soft(getCard(page)).toContainText('até 00:50 +1 Brasília');
  });

  await test.step('is refused a report within the rest', async () => {
    await advanceClockTo(page, '03-11 09:00');
    await pressControl(page, 'Táxi aéreo e executiva');
    await typeInto(page, 'Apresentação', '1800');
    await expect.soft(getCard(page)).toContainText('a partir de 00:50');
    await pressControl(page, 'Voltar');
  });

  await test.step('saves the same duty in Crew Duty, where it counts once', async () => {
    await pressControl(page, 'Jornada realizada');
    await typeInto(page, 'Apresentação', '1000');
    await typeInto(page, 'Corte final', '0020');
    await expect.soft(getHeadline(page)).toHaveText('14:50');
    await expect.soft(getCard(page)).toContainText('10:51');
    await saveCalculation(page);
    await pressControl(page, 'Voltar');
    await pressControl(page, 'Histórico');
    await expectTotals(page);
  });

  await test.step('keeps the tracked duty when the record is deleted', async () => {
    await pressControl(page, /^Jornada realizada, /);
    await pressControl(page, 'Excluir');
    await expect(page.getByText('Nenhum cálculo salvo')).toBeVisible();
    await pressControl(page, 'Escala');
    await expect.soft(getControl(page, /^10 de março, GYN · ZZ01 · GYN, .*10:51/)).toBeVisible();
    await expectTotals(page);
  });

  await test.step('is warned of the travel to Goiânia once the profile has another base', async () => {
    await pressControl(page, 'Ajustes');
    await pressControl(page, /^Seu perfil/);
    await chooseAirport(page, 'Base contratual', 'SBGR');
    await pressControl(page, 'Salvar');
    await pressControl(page, 'Escala');
    await expect.soft(getControl(page, /^10 de março, .*Início fora da base/)).toBeVisible();
  });
});
