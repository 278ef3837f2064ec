import { expect } from '@playwright/test';
import { createPasswordProtectedPdf, createTextPdf } from '../documents/createPdf';
import { pressControl, test, typeInto } from './appFixture';
import { captureScene } from './captureScene';
import { openLibrary, pickFile } from './libraryActions';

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
