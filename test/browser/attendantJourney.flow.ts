import { expect, type Page } from '@playwright/test';
import { readSample } from '../import/importFixtures';
import { toUtc } from '../today/dutyBuilders';
import { getControl, openApp, pressControl, test, typeInto } from './appFixture';
import { commitImport, getReview, openMenuItem, pasteText } from './importActions';
import { getDayCell } from './rosterActions';
import { advanceClockTo } from './todayActions';

// The duty of 4 March reports at 16:40 for GRU-BSB-MAO, so Table B.1 allows 10 h. With 30 min after
// the cut-off, that is 02:10 in Brasília and 01:10 in Manaus. The next report is at 14:05 in Manaus.
const PUBLISHED_ROSTER = readSample('published.txt');
const REVISED_ROSTER = PUBLISHED_ROSTER.replace(
  '14:05(+1) LA9022 OP MAO 14:35(+1) BEL 17:45(+1)',
  '14:45(+1) LA9022 OP MAO 15:15(+1) BEL 18:25(+1)',
).replace('DH : 75:34', 'DH : 74:54');

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Ignores the screens and tabs under the current one. */
function getVisible(page: Page, testId: string) {
  return page
    .getByTestId(testId)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

async function setUpProfile(page: Page) {
  await pressControl(page, 'Configurar');
  await pressControl(page, 'Comissário');
  await pressControl(page, /^Base contratual/);
  await page.getByRole('textbox').fill('GRU');
  await pressControl(page, /^SBGR/);
  await pressControl(page, /Apêndice B/);
  await pressControl(page, 'Não há');
  await pressControl(page, 'Salvar');
}

async function reviewRoster(page: Page, text: string) {
  await pressControl(page, 'Escala');
  await openMenuItem(page, 'Importar escala');
  await pasteText(page, text);
}

async function setPostFlightTime(page: Page, minutes: string) {
  await pressControl(page, 'Ajustes');
  await pressControl(page, /^Voo doméstico/);
  await getControl(page, 'Minutos').fill(minutes);
  await pressControl(page, 'Salvar');
  await pressControl(page, 'Cálculos');
}

async function setRegulation(page: Page, label: RegExp) {
  await pressControl(page, 'Ajustes');
  await pressControl(page, /^Seu perfil/);
  await pressControl(page, label);
  await pressControl(page, 'Salvar');
  await pressControl(page, 'Cálculos');
}

test('a flight attendant imports a month, flies a delayed duty and imports the revision', async ({
  page,
}) => {
  test.slow();
  const card = getVisible(page, 'result-card');
  const headline = getVisible(page, 'result-headline');
  const alerts = getVisible(page, 'finding-alert');
  await page.clock.setSystemTime(toUtc('03-04 15:00'));
  await openApp(page);
  await setUpProfile(page);

  await test.step('Escala and Totais agree on the imported month', async () => {
    await reviewRoster(page, PUBLISHED_ROSTER);
    await commitImport(page);
    await expect(getVisible(page, 'stat-Trabalho no mês')).toContainText('75:35');
    await pressControl(page, 'Totais');
    await expect(getVisible(page, 'stat-Trabalho realizado')).toContainText('4:20+ 71:15');
    await pressControl(page, 'Voltar');
  });

  await test.step('Home and the RBAC 117 calculator agree on the cut-off', async () => {
    await pressControl(page, 'Cálculos');
    await expect(card).toContainText('Corte até02:10 +1');
    await pressControl(page, /^RBAC 117/);
    await typeInto(page, 'Apresentação', '1640');
    await expect(headline).toHaveText('02:10');
    await pressControl(page, 'Voltar');
  });

  await test.step('delays pass the limit and shorten the next rest', async () => {
    await advanceClockTo(page, '03-04 16:50');
    await expect(headline).toHaveText('19:20');
    await pressControl(page, 'Atraso');
    await pressControl(page, 'Atraso de 2:00, para 19:30');
    await expect(card).toContainText('excede 0:10');
    await advanceClockTo(page, '03-04 19:40');
    await getControl(page, 'Saí agora').dblclick({ delay: 75 });
    await expect(card).toContainText('Em voo');
    await advanceClockTo(page, '03-04 21:30');
    await pressControl(page, 'Cortei agora');
    await expect(card).toContainText('prevista 23:35');

    await advanceClockTo(page, '03-05 00:05');
    await expect(card).toContainText('Com a extensão do comandante, cabe sair até 00:10.');
    await pressControl(page, 'Saí agora');
    await expect(headline).toHaveText('01:10');
    await expect(alerts).toContainText(['Amanhã: faltam 0:30 de repouso']);
    await advanceClockTo(page, '03-05 03:05');
    await pressControl(page, 'Cortei agora');
    await expect(card).toContainText('até 14:35 Manaus');
  });

  await test.step('the summary, Escala, the duty and Totais agree with Home after a restart', async () => {
    await openApp(page);
    await expect(getVisible(page, 'stat-Jornada')).toContainText('10:55de 10:00');
    await pressControl(page, 'Copiar resumo');
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/motores até: 02:10 \+1.*Jornada: 10:55 de 10:00.*5 mar, 15:35 Brasília/s);

    await pressControl(page, 'Escala');
    await expect(page.getByText('Repouso de 11:30; o mínimo é 12:00')).toBeVisible();
    await expect(getVisible(page, 'stat-Trabalho no mês')).toContainText('78:20');
    await pressControl(page, 'Totais');
    await expect(page.getByText('78:20').last()).toBeVisible();
    await pressControl(page, 'Voltar');
    await getDayCell(page, 4).click();
    await expect(headline).toHaveText('01:10');
    await expect(getVisible(page, 'finding-list')).toContainText('11:30 de 12:00; faltam 0:30');
  });

  await test.step("a leg has no pilot's field", async () => {
    await pressControl(page, /^GRU a BSB, 19:40/);
    await expect(page.getByText(/IFR|Pousos|Função/).filter({ visible: true })).toHaveCount(0);
    await pressControl(page, 'Voltar');
    await pressControl(page, 'Voltar');
  });

  await test.step('the calculator warns of a report inside the rest', async () => {
    await advanceClockTo(page, '03-05 09:00');
    await pressControl(page, 'Cálculos');
    await pressControl(page, /^RBAC 117/);
    await typeInto(page, 'Apresentação', '1505');
    await expect(getVisible(page, 'finding-list')).toContainText('faltam 0:30');
    await pressControl(page, 'Voltar');
  });

  await test.step('the rest follows the post-flight time', async () => {
    await setPostFlightTime(page, '45');
    await expect(alerts.first()).toContainText('Hoje: faltam 0:45 de repouso');
    await setPostFlightTime(page, '30');
  });

  await test.step('the limit follows the regulation', async () => {
    await setRegulation(page, /^Apêndice A/);
    await expect(getVisible(page, 'stat-Jornada')).toContainText('de 9:00');
    await expect(alerts.first()).toContainText('Hoje: faltam 0:30 de repouso');
    await setRegulation(page, /^Apêndice B/);
  });

  await test.step('the revision restores the rest and keeps the actual times', async () => {
    await reviewRoster(page, REVISED_ROSTER);
    await expect(getReview(page)).toContainText('1 alterada');
    await commitImport(page);
    await expect(card).toContainText('1 fora do limite');
    await pressControl(page, 'Cálculos');
    await expect(getVisible(page, 'stat-Apresentação')).toContainText('14:45');
    await expect(getVisible(page, 'stat-Jornada')).toContainText('10:55');
    await expect(alerts).toContainText(['Ontem · Jornada']);
  });

  await test.step('Home follows the deletion of the duty, and its undo', async () => {
    await alerts.click();
    await pressControl(page, 'Excluir');
    await expect(card).toContainText('Apresentação · Hoje');
    await page.getByText('Desfazer').filter({ visible: true }).last().click();
    await expect(card).toContainText('até 14:35 Manaus');
  });
});
