import { expect, type Page } from '@playwright/test';
import { parseRosterReport } from '@/domain/import/report/parseRosterReport';
import { generateLogbookCsv } from '../import/generatedFiles';
import { findAirport, readSample } from '../import/importFixtures';
import { getControl, pressControl, test } from './appFixture';
import { captureScene } from './captureScene';
import {
  commitImport,
  getReview,
  openMenuItem,
  pasteText,
  pickFile,
  saveExport,
} from './importActions';
import { openRosterWith } from './rosterActions';

const PUBLISHED = readSample('published.txt');
const PUBLISHED_ENTRIES = parseRosterReport(PUBLISHED, findAirport).entries;

async function openImport(page: Page, entries = []) {
  await openRosterWith(page, entries, { crewRole: 'cabin' });
  await openMenuItem(page, 'Importar escala');
}

test('a first roster', async ({ page }) => {
  await openImport(page);
  await captureScene(page, 'import-start');
  await pickFile(page, 'escala.xlsx', 'PK\x03\x04');
  await captureScene(page, 'import-refused');
  await pasteText(page, 'Bom dia, segue a escala');
  await captureScene(page, 'import-paste-refused');
  await getControl(page, 'Texto da escala ou da planilha').fill(PUBLISHED);
  await pressControl(page, 'Conferir');
  await expect(getReview(page)).toBeVisible();
  await captureScene(page, 'import-review');
  await pressControl(page, 'Códigos de atividade');
  await captureScene(page, 'import-codes', { scrollTo: 'Códigos de atividade' });
  await commitImport(page);
  await captureScene(page, 'import-saved');
});

test('a revised roster', async ({ page }) => {
  const revised = PUBLISHED.replace('05:10(+1) LA9043', '00:10(+1) LA9043')
    .replace(/^13-Mar.*\n/m, '')
    .replace('BEL 17:45(+1)', 'QQQ 17:45(+1)');
  await openImport(page, PUBLISHED_ENTRIES);
  await pickFile(page, 'escala.txt', revised);
  await expect(getReview(page)).toBeVisible();
  await captureScene(page, 'import-revised');
  await pressControl(page, /^Alteradas/);
  await pressControl(page, /^16 de março/);
  await captureScene(page, 'import-changed', { scrollTo: 'Alteradas 1' });
  await pressControl(page, /^Removidas/);
  await captureScene(page, 'import-removed', { scrollTo: 'Removidas 1' });
  await pressControl(page, 'Ver as linhas');
  await expect(page.getByText(/^Linha 10/)).toBeInViewport();
  await captureScene(page, 'import-problems');
});

test('a logbook', async ({ page }) => {
  await openImport(page);
  await pickFile(page, 'diario.csv', readSample('logbook.csv'));
  await expect(getControl(page, 'UTC')).toBeVisible();
  await captureScene(page, 'import-columns');
  await pressControl(page, 'UTC');
  await pressControl(page, '9 de março de 2027');
  await captureScene(page, 'import-mapping', { scrollTo: 'O que há em cada coluna' });
  await pressControl(page, 'Conferir');
  await expect(getReview(page)).toBeVisible();
  await captureScene(page, 'import-logbook');
});

test('a table with no readable line', async ({ page }) => {
  await openImport(page);
  await pickFile(
    page,
    'diario.csv',
    'Data;De;Para;Partida UTC;Corte\n20/3/27;Fazenda Santa Maria do Araguaia;GYN;10:00;11:00\n21/3/27;GYN;BSB;10;11:00',
  );
  await pressControl(page, 'Conferir');
  await expect(getReview(page)).toBeVisible();
  await captureScene(page, 'import-nothing-read');
});

test('a whole career', async ({ page }) => {
  await openImport(page);
  await pickFile(page, 'diario.csv', generateLogbookCsv(25_000));
  await pressControl(page, 'Conferir');
  await expect(getReview(page)).toBeVisible({ timeout: 90_000 });
  await captureScene(page, 'import-career');
});

test('an export', async ({ page }) => {
  await openRosterWith(page, PUBLISHED_ENTRIES);
  await openMenuItem(page, 'Exportar CSV');
  await captureScene(page, 'export-month');
  await pressControl(page, 'Próximo mês');
  await captureScene(page, 'export-empty');
  await pressControl(page, 'Mês anterior');
  await pressControl(page, 'Outras datas');
  await saveExport(page);
  await captureScene(page, 'export-saved');
});
