import { expect, type Page } from '@playwright/test';
import {
  AIR_TAXI_SETTINGS,
  AIRLINE_SETTINGS,
  createDayTrip,
  createDuty,
  createLeg,
  createPeriodEntry,
  createThreeLegDuty,
  toUtc,
} from '../today/dutyBuilders';
import { getControl, getHeadline, openApp, pressControl, test, typeInto } from './appFixture';
import { openAppWith } from './openAppWith';
import { advanceClockTo } from './todayActions';

function getCard(page: Page) {
  return page.getByTestId('result-card').filter({ visible: true });
}

async function openHomeAt(page: Page, time: string, entries, settings = AIRLINE_SETTINGS) {
  await page.clock.setSystemTime(toUtc(time));
  await openAppWith(page, { entries, settings });
}

async function selectAirport(page: Page, label: string, icao: string) {
  await pressControl(page, new RegExp(`^${label}`));
  await getControl(page, 'Código, nome ou cidade').fill(icao);
  await pressControl(page, new RegExp(`^${icao}`));
}

async function addLeg(page: Page, destination: string, blockTime: string) {
  await selectAirport(page, 'Destino', destination);
  await typeInto(page, 'Tempo de voo', blockTime);
  await pressControl(page, 'Adicionar');
  await expect(getCard(page)).toBeVisible();
}

async function pressMenuAction(page: Page, label: string) {
  await pressControl(page, 'Mais ações');
  await pressControl(page, label);
}

test('a day from standby to the rest, with a delay and a restart', async ({ page }) => {
  test.slow();
  const nextDuty = createDuty('03-11 07:00', [createLeg('GRU-CNF', '03-11 07:45', '03-11 09:00')]);
  await openHomeAt(page, '08:00', [createPeriodEntry('standby', '02:00', '14:00'), nextDuty]);
  // Standby and duty share 16 h, so a later call moves the report but not the cut-off.
  await expect(getCard(page)).toContainText('Apresentação09:30');
  await advanceClockTo(page, '09:30');
  await expect(getCard(page)).toContainText('Apresentação11:00');
  await expect(getHeadline(page)).toHaveText('19:00');

  await pressControl(page, 'Fui acionado');
  await expect(getCard(page)).toContainText('Corte até19:00');
  await pressControl(page, 'Adicionar etapa');
  await selectAirport(page, 'Origem', 'SBGR');
  await addLeg(page, 'SBBR', '145');
  await pressMenuAction(page, 'Adicionar etapa');
  await addLeg(page, 'SBCF', '115');
  await pressMenuAction(page, 'Adicionar etapa');
  await addLeg(page, 'SBGR', '115');

  // 4:15 of flight and two turnarounds of 0:30 must end by 19:00.
  await advanceClockTo(page, '11:00');
  await expect(getHeadline(page)).toHaveText('13:45');
  await advanceClockTo(page, '11:40');
  await pressControl(page, 'Saí agora');
  await expect(getCard(page)).toContainText('Última saída de BSB até');
  await expect(getHeadline(page)).toHaveText('16:00');
  await advanceClockTo(page, '13:25');
  await pressControl(page, 'Cortei agora');

  await pressControl(page, 'Atraso');
  await pressControl(page, 'Atraso de 2:00, para 15:55');
  await expect(getCard(page)).toContainText('margem 0:05');
  await expect(page.getByTestId('finding-alert')).toContainText('a partir de 07:25');

  await openApp(page);
  await expect(getCard(page)).toContainText('prevista 15:55');
  await advanceClockTo(page, '15:50');
  await pressControl(page, 'Saí agora');
  await advanceClockTo(page, '17:05');
  await pressControl(page, 'Cortei agora');
  await expect(getHeadline(page)).toHaveText('17:45');
  await advanceClockTo(page, '17:30');
  await pressControl(page, 'Saí agora');
  await expect(getCard(page)).toContainText('Corte dos motores até');
  await advanceClockTo(page, '18:45');
  await pressControl(page, 'Cortei agora');

  await pressControl(page, 'Encerrar');
  await expect(getCard(page)).toContainText('até 07:15 +1 Brasília');
  await expect(getHeadline(page)).toHaveText('12:30');
  await advanceClockTo(page, '03-11 00:15');
  await expect(getCard(page)).toContainText('até 07:15 Brasília');
  await expect(getHeadline(page)).toHaveText('7:00');
});

test('a double tap on "Saí agora" records no on-block', async ({ page }) => {
  await openHomeAt(page, '17:45', [createThreeLegDuty()]);

  await getControl(page, 'Saí agora').dblclick({ delay: 75 });

  await expect(page.getByText('Saída registrada', { exact: true })).toBeVisible();
  await expect(getCard(page)).toContainText('Em voo');
});

test('a late client: the interruption lengthens the limit until it ends', async ({ page }) => {
  await openHomeAt(page, '09:30', [createDayTrip()], AIR_TAXI_SETTINGS);
  await expect(getHeadline(page)).toHaveText('16:00');

  await pressMenuAction(page, 'Iniciar interrupção');
  await expect(getHeadline(page)).toHaveText('19:59');
  await advanceClockTo(page, '16:30');
  await expect(getCard(page)).toContainText('prevista 17:00');

  // 7 h of interruption add 3:30. A 19:17 off-block has 90 night minutes, which count as 103.
  await pressControl(page, 'Retomar');
  await expect(getHeadline(page)).toHaveText('19:17');
  await pressControl(page, 'Escala');
  await expect(page.getByText('GRU · BSB · GRU')).toBeVisible();
});

test('a tracked duty counts down across a reload, and its late cut-off is entered in Escala', async ({
  page,
}) => {
  await openHomeAt(page, '12:00', [], AIR_TAXI_SETTINGS);
  await pressControl(page, 'Táxi aéreo e executiva');
  await typeInto(page, 'Apresentação', '1000');
  await pressControl(page, 'Acompanhar');
  await expect(page.getByText('Jornada adicionada à escala')).toBeVisible();

  await openApp(page);
  await advanceClockTo(page, '19:41');
  await expect(getCard(page)).toContainText('faltam 0:30');
  await advanceClockTo(page, '20:12');
  await expect(getCard(page)).toContainText('vencido há 0:01');

  await advanceClockTo(page, '03-11 06:00');
  await pressControl(page, 'Informar o corte');
  await typeInto(page, 'Corte final', '2000');
  await pressControl(page, 'Salvar');
  await expect(getCard(page)).toContainText('até 08:30 Brasília');
});
