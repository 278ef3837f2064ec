import { expect, type Page } from '@playwright/test';
import { readCatalogue } from '../../scripts/documents/catalogue';
import { createScannedPdf, createTextPdf } from '../documents/createPdf';
import { readTopItemText } from '../documents/readTopItemText';
import { openApp, pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import {
  getMarkedItems,
  getModeSegment,
  goToEntry,
  importAndOpen,
  openDocument,
  openLibrary,
  searchDocument,
  tapPage,
} from './libraryActions';

const LONG_TITLE = 'Manual Geral de Operações, revisão 12, com boletins e anexos de 2027';

/** Opens the official text, or the guide in a build without it. */
async function openBundled(page: Page, documentId: string) {
  const catalogue = readCatalogue();
  await openLibrary(page);
  await openDocument(
    page,
    (catalogue.find(({ id }) => id === documentId) ?? catalogue.at(-1)).title,
  );
}

/** A change of size lays the text out again, which can outlast the scene's own delay. */
function captureText(page: Page, name: string) {
  const waitUntilDrawn = () => expect.poll(() => page.evaluate(readTopItemText)).not.toBe('');
  return captureScene(page, name, { waitUntilDrawn });
}

test('text mode and its tools', async ({ page }) => {
  await openBundled(page, 'lei-13475');
  await pressControl(page, 'Índice');
  await captureScene(page, 'reader-index');
  await page.getByLabel('Artigo, seção ou página').fill('art 999');
  await captureScene(page, 'reader-index-no-match');
  await page.getByRole('dialog').getByLabel('Voltar').click();
  await goToEntry(page, 'art 37');
  await pressControl(page, 'Marcar linhas');
  await getMarkedItems(page).nth(1).click();
  await pressControl(page, 'Rosa');
  await getMarkedItems(page).nth(2).click();
  await captureText(page, 'reader-text-highlighting');
  await pressControl(page, 'Marcar linhas');
  await captureText(page, 'reader-text');
  await pressControl(page, 'Ajustar o tamanho do texto');
  for (let count = 0; count < 9; count++) await pressControl(page, /^Aumentar/);
  await captureText(page, 'reader-text-size');
});

test('tables', async ({ page }) => {
  await openBundled(page, 'rbac-117');
  for (const entry of ['Tabela B.1', 'Tabela B.2', 'Tabela E.2', 'B117.23']) {
    await goToEntry(page, entry);
    await captureText(page, `reader-${entry.replace(/\W/g, '-').toLowerCase()}`);
  }
});

test('search and revoked wording', async ({ page }) => {
  await openLibrary(page);
  await typeInto(
    page,
    'Buscar nos documentos',
    readCatalogue().length > 1 ? 'privativa de titulares' : 'repouso',
  );
  await captureScene(page, 'library-search-revoked');
  await page
    .getByLabel(/Página \d+.*: /)
    .last()
    .click();
  await captureText(page, 'reader-text-search');
});

test('page mode and highlights', async ({ page }) => {
  await openBundled(page, 'lei-13475');
  await getModeSegment(page, 'Página').click();
  await pressControl(page, 'Marcar linhas');
  await pressControl(page, 'Marcações');
  await captureScene(page, 'highlights-empty');
  await pressControl(page, 'Voltar');
  await getModeSegment(page, 'Página').click();
  await typeInto(page, 'Página', '7');
  await captureScene(page, 'reader-go-to-page');
  await pressControl(page, 'Ir');
  await searchDocument(page, 'jornada');
  await pressControl(page, 'Próxima ocorrência');
  for (const [color, y] of Object.entries({ Rosa: 0.22, Verde: 0.45, Amarelo: 0.59 })) {
    await pressControl(page, color);
    await tapPage(page, { x: 0.3, y });
  }
  await captureScene(page, 'reader-search-and-highlights');
  await pressControl(page, 'Marcações');
  await captureScene(page, 'highlights');
});

test('a citation without the official PDFs', async ({ page }) => {
  // Renames the law in the bundled catalogue, so that the citation does not find it.
  await page.route(/index\.bundle/, async (route) => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replace(/"id": ?"lei-13475"/, '"id":"absent"'),
    });
  });
  await openApp(page);
  await pressControl(page, 'Táxi aéreo e executiva');
  await pressControl(page, 'Ler a regra');
  await expect(page.getByText(/^Guia não oficial/)).toBeVisible();
  await captureText(page, 'reader-unofficial-guide');
});

test('a scan', async ({ page }) => {
  await importAndOpen(page, LONG_TITLE, await createScannedPdf([{}]));
  await captureScene(page, 'reader-no-text');
});

test('a scan with a typed cover', async ({ page }) => {
  await importAndOpen(
    page,
    'Acordo coletivo',
    await createScannedPdf([{ stamp: 'Acordo coletivo de 2027' }, {}, {}]),
  );
  await pressControl(page, 'Próxima página');
  await searchDocument(page, 'hidroavião');
  await captureScene(page, 'reader-image-page');
  await getModeSegment(page, 'Texto').click();
  await captureText(page, 'reader-text-image-pages');
  await pressControl(page, 'Voltar');
  await typeInto(page, 'Buscar nos documentos', 'hidroavião a vapor');
  await captureScene(page, 'library-search-skipped');
});

test('a document without headings', async ({ page }) => {
  await importAndOpen(page, 'Aviso', await createTextPdf([['Sem títulos.']]));
  await pressControl(page, 'Índice');
  await captureScene(page, 'reader-index-empty');
});

test('a damaged text file', async ({ page }) => {
  await page.route(/limits-guide-text\.txt/, (route) => route.fulfill({ body: '' }));
  await openLibrary(page);
  await pressControl(page, /^Guia de limites/);
  await expect(page.getByText('Não foi possível abrir o arquivo')).toBeVisible();
  await captureScene(page, 'reader-error');
});
