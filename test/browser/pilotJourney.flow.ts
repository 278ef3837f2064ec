import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { createTextPdf } from '../documents/createPdf';
import { getControl, getHeadline, openApp, pressControl, test, typeInto } from './appFixture';
import { makeBackup, openBackupScreen, pickBackupFile } from './backupActions';
import { commitImport, getReview, openMenuItem, pickFile, saveExport } from './importActions';
import { getModeSegment, importAndOpen, openDocument } from './libraryActions';
import { enterLeg, fillAirportForm, searchAirports } from './logbookActions';

/** Windows-1252, in UTC. February has 3:20, all at night, and March 2:49, all by day. */
const LOGBOOK_CSV = Buffer.from(
  [
    'Diário de voo;;;;;;;;',
    'Data;Matrícula;Tipo;De;Para;Partida;Corte;Função;Pousos',
    '20/2/27;PR-ZZA;C208;SBGO;SBBR;100;150;Comandante;1',
    ';PR-ZZA;C208;bsb;GYN;2:30;3:20;Comandante;1',
    '24/02/2027;PR-ZZA;c208;SBGO;SBCY;0:20;2:00;Comandante;1',
    ';;;;;;;;',
    '2/3/27;PR-ZZA;C208;SBCY;SBBR;12:00;14:08;Comandante;1',
    '2/3/27;PR-ZZA;C208;SBBR;SBGO;15:05;15:46;Copiloto;1',
    'Total;;;;;;;;5',
  ].join('\r\n'),
  'latin1',
);

/** 00:05 on 11 March in Brasília. */
const AFTER_MIDNIGHT = new Date('2027-03-11T03:05:00Z');

const goBack = (page: Page) => pressControl(page, 'Voltar');

async function openLogbook(page: Page) {
  await pressControl(page, 'Escala');
  await pressControl(page, 'Diário');
}

async function expectHeadline(page: Page, text: string) {
  await expect(getHeadline(page).last()).toHaveText(text);
}

/** Starts and ends on a tab. */
async function expectMonthHours(page: Page, text: string) {
  await openLogbook(page);
  await expectHeadline(page, text);
  await goBack(page);
}

async function setUpProfile(page: Page) {
  await openApp(page);
  await pressControl(page, 'Configurar');
  await pressControl(page, /^Base contratual/);
  await page.getByRole('textbox').fill('SBGO');
  await pressControl(page, /^SBGO/);
  await pressControl(page, 'Táxi aéreo e outras');
  await pressControl(page, /^Lei/);
  await pressControl(page, 'Salvar');
}

async function addOpeningBalance(page: Page) {
  await openLogbook(page);
  await pressControl(page, 'Carreira');
  await pressControl(page, 'Adicionar saldo');
  await typeInto(page, 'Tipo', 'c208');
  await pressControl(page, 'Comandante');
  await typeInto(page, 'Horas totais', '3.000');
  await typeInto(page, 'Horas noturnas', '410:30');
  await getControl(page, 'Salvar').dblclick();
  await expectHeadline(page, '3000:00');
  await goBack(page);
  await goBack(page);
}

async function importUndoAndReimportLogbook(page: Page) {
  await openMenuItem(page, 'Importar escala');
  await pickFile(page, 'diário.csv', LOGBOOK_CSV);
  await pressControl(page, 'UTC');
  await pressControl(page, 'Conferir');
  await expect(getReview(page).getByTestId('stat-Voo')).toHaveText('Voo6:09');
  await commitImport(page);
  await pressControl(page, 'Desfazer');
  await expectMonthHours(page, '0:00');

  await openMenuItem(page, 'Importar escala');
  await pickFile(page, 'diário.csv', LOGBOOK_CSV);
  await commitImport(page);
  await pressControl(page, 'OK');
}

async function saveAndCorrectFlights(page: Page) {
  await pressControl(page, 'Cálculos');
  await pressControl(page, /^Tempo de voo/);
  await enterLeg(page, '0100', '0140', ['SBGO', 'SBBR']);
  await getControl(page, 'Salvar').dblclick();
  await expect(getControl(page, 'Salvo')).toBeVisible();
  await typeInto(page, 'Corte', '0145');
  await pressControl(page, 'Salvar');
  await pressControl(page, 'Substituir');
  await expect(getControl(page, 'Salvo')).toBeVisible();

  await pressControl(page, 'Próxima etapa');
  await enterLeg(page, '1500', '1730');
  await pressControl(page, /^Destino: /);
  await searchAirports(page, 'zz01');
  await pressControl(page, 'Cadastrar aeródromo');
  await fillAirportForm(page, 'zz01');
  await pressControl(page, 'Salvar');
  await expect(getControl(page, 'De SBBR para ZZ01')).toBeVisible();
  await pressControl(page, 'Salvar');
  await expect(getControl(page, 'Salvo')).toBeVisible();
  await goBack(page);
}

async function correctNightLegInLogbook(page: Page) {
  await openLogbook(page);
  await expectHeadline(page, '6:04');
  await pressControl(page, /^9 de março, GYN a BSB/);
  await typeInto(page, 'Corte', '2255');
  await typeInto(page, 'Matrícula', 'przza');
  await typeInto(page, 'Tipo', 'c208');
  await pressControl(page, 'Aumentar: Decolagens');
  await pressControl(page, 'Aumentar: Pousos');
  await pressControl(page, 'Salvar');
  await expectHeadline(page, '6:14');
  await expect(getControl(page, /^9 de março, GYN a BSB/)).toHaveAccessibleName(/0:55\snoturno/);
  await goBack(page);
}

async function deleteRecordsAndAirport(page: Page) {
  // Without a restart, "Desfazer" could also revert the correction that it still offers.
  await openApp(page);
  await pressControl(page, 'Histórico');
  await expect(getControl(page, /^SB\w\w . \w{4}, /)).toHaveCount(2);
  await pressControl(page, /^SBBR . ZZ01, /);
  await pressControl(page, 'Excluir');
  await expect(page.getByText('Excluído também da Escala')).toBeVisible();
  await page.getByRole('button', { name: 'Desfazer' }).click();
  await expect(getControl(page, /^SBBR . ZZ01, /)).toBeVisible();
  // This flight was corrected in the Diário, so it stays there.
  await pressControl(page, /^SBGO . SBBR, /);
  await pressControl(page, 'Excluir');

  await pressControl(page, 'Ajustes');
  await pressControl(page, 'Aeródromos');
  await pressControl(page, /^ZZ01, /);
  await pressControl(page, 'Excluir');
  await expect(getControl(page, /^ZZ01, /)).toBeHidden();
  await goBack(page);
  await expectMonthHours(page, '6:14');
}

async function highlightManual(page: Page) {
  const lines = ['Art. 1. O comandante registra cada etapa.', 'Art. 2. O repouso é de 12 horas.'];
  await importAndOpen(page, 'Manual', await createTextPdf([lines]));
  await getModeSegment(page, 'Texto').click();
  await pressControl(page, 'Marcar linhas');
  await page.getByTestId('flow-item').filter({ hasText: 'Art. 2.' }).click();
  await expect(page.getByTestId('highlight-yellow').first()).toBeVisible();
}

/** Returns the text of the focused screen, once it shows `loadedText`. */
async function readScreen(page: Page, loadedText: string | RegExp) {
  await expect(page.getByText(loadedText).filter({ visible: true }).last()).toBeVisible();
  return page.locator('#root').ariaSnapshot();
}

/** Restarts the app, and reads every screen that shows the pilot's data. */
async function readScreens(page: Page) {
  await openApp(page);
  await openLogbook(page);
  const logbook = await readScreen(page, '6:14');
  await pressControl(page, 'Carreira');
  const career = await readScreen(page, '3009:34');
  await goBack(page);
  await pressControl(page, 'Recência');
  // The third latest night landing is at 00:20 on 20 February at base; its takeoff, on the 19th.
  const recency = await readScreen(page, /^Noturna: vale até 20 mai/);
  await goBack(page);
  await pressControl(page, 'A pagar');
  // 5:19 by day, and 0:55 at 52.5 min to the hour.
  const payableHours = await readScreen(page, '6:22');
  await goBack(page);
  await goBack(page);
  await pressControl(page, 'Totais');
  await expect(page.getByTestId('stat-Voo realizado')).toContainText('6:14');
  const totals = await readScreen(page, '6:14');
  await goBack(page);

  await openMenuItem(page, 'Exportar CSV');
  await pressControl(page, 'Tudo');
  const exportText = readFileSync(await (await saveExport(page)).path(), 'utf8');

  await openApp(page);
  await pressControl(page, 'Histórico');
  const history = await readScreen(page, /SBBR . ZZ01/);
  await pressControl(page, 'Biblioteca');
  await openDocument(page, 'Manual');
  await pressControl(page, 'Marcar linhas');
  await pressControl(page, 'Marcações');
  const highlights = await readScreen(page, 'O repouso é de 12 horas');
  return { logbook, career, recency, payableHours, totals, exportText, history, highlights };
}

test('a pilot brings 3,000 hours, and finds the same figures on a new phone', async ({
  page,
  browser,
}) => {
  test.slow();
  await setUpProfile(page);
  await addOpeningBalance(page);
  await importUndoAndReimportLogbook(page);
  await saveAndCorrectFlights(page);
  await correctNightLegInLogbook(page);
  await deleteRecordsAndAirport(page);
  await highlightManual(page);
  await page.clock.setSystemTime(AFTER_MIDNIGHT);
  const expectedScreens = await readScreens(page);
  await openApp(page);
  await openBackupScreen(page);
  const backupPath = await makeBackup(page);

  const newPage = await browser.newPage();
  await newPage.clock.setSystemTime(AFTER_MIDNIGHT);
  await openApp(newPage);
  await openBackupScreen(newPage);
  await pickBackupFile(newPage, backupPath);
  await expect(newPage.getByText('O que ele contém')).toBeVisible();
  await getControl(newPage, 'Restaurar').dblclick();
  await expect(newPage.getByText('Backup restaurado.')).toBeVisible();

  expect(await readScreens(newPage)).toEqual(expectedScreens);
  await newPage.close();
});
