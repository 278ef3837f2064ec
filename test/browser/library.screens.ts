import { expect } from '@playwright/test';
import { rgb } from 'pdf-lib';
import { readCatalogue } from '../../scripts/documents/catalogue';
import { createPasswordProtectedPdf, createTextPdf, drawPdf } from '../documents/createPdf';
import { pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import { importAndOpen, openDocument, openLibrary, pickFile, tapPage } from './libraryActions';

const LONG_TITLE = 'Manual Geral de Operações, revisão 12, com boletins e anexos de 2027';

test('Library', async ({ page }) => {
  await openLibrary(page);
  await captureScene(page, 'library');
  await captureScene(page, 'library-empty', { scrollTo: 'Nenhum PDF importado' });
  await typeInto(page, 'Buscar nos documentos', 'tripulacao composta');
  await captureScene(page, 'library-search');
  await typeInto(page, 'Buscar nos documentos', 'hidroavião a vapor');
  await captureScene(page, 'library-search-empty');
});

test('imported documents', async ({ page }) => {
  await openLibrary(page);
  await pickFile(page, 'Protegido.pdf', await createPasswordProtectedPdf());
  await expect(page.getByText('Não foi possível abrir o arquivo')).toBeVisible();
  await captureScene(page, 'library-import-error');
  await pressControl(page, 'Fechar');
  await pickFile(page, `${LONG_TITLE}.pdf`, await createTextPdf([['Manual']]));
  await expect(page.getByText('Documento importado')).toBeVisible();
  await captureScene(page, 'library-imported');
  await pressControl(page, /^Opções de/);
  await captureScene(page, 'library-options');
  await pressControl(page, 'Renomear');
  await captureScene(page, 'library-rename');
});

test('import progress', async ({ page }) => {
  const file = await createTextPdf(Array(1000).fill(Array(25).fill('Manual de voo')));
  await openLibrary(page);
  await pickFile(page, `${LONG_TITLE}.pdf`, file);
  await expect(page.getByText(/^Página \d+ de 1000$/)).toBeVisible();
  // Stopping the extractor holds the dialog at its current progress.
  await page.locator('iframe').evaluate((frame) => frame.setAttribute('srcdoc', ''));
  await captureScene(page, 'library-import-progress');
});

test('reader and highlights', async ({ page }) => {
  await openLibrary(page);
  await openDocument(page, readCatalogue()[0].title);
  await captureScene(page, 'reader');
  await pressControl(page, 'Marcações');
  await captureScene(page, 'highlights-empty');
  await pressControl(page, 'Voltar');
  await pressControl(page, /Ir para a página$/);
  await typeInto(page, 'Página', '7');
  await captureScene(page, 'reader-go-to-page');
  await pressControl(page, 'Ir');
  await typeInto(page, 'Buscar no documento', 'jornada');
  for (const [color, y] of Object.entries({ Rosa: 0.22, Verde: 0.45, Amarelo: 0.59 })) {
    await pressControl(page, color);
    await tapPage(page, { x: 0.3, y });
  }
  await captureScene(page, 'reader-search-and-highlights');
  await pressControl(page, 'Marcações');
  await captureScene(page, 'highlights');
});

test('reader without text', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage) => {
    pdfPage.drawRectangle({ x: 60, y: 440, width: 480, height: 300, color: rgb(0.8, 0.8, 0.8) });
  });
  await importAndOpen(page, LONG_TITLE, file);
  await captureScene(page, 'reader-no-text');
});

test('reader with a damaged text file', async ({ page }) => {
  await page.route(/limits-guide-text\.txt/, (route) => route.fulfill({ body: '' }));
  await openLibrary(page);
  await pressControl(page, /^Guia de limites/);
  await expect(page.getByText('Não foi possível abrir o arquivo')).toBeVisible();
  await captureScene(page, 'reader-error');
});
