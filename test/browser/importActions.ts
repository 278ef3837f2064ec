import { expect, type Page } from '@playwright/test';
import { getControl, pressControl } from './appFixture';

/** Opens Import or Export from Escala's menu. */
export async function openMenuItem(page: Page, title: string) {
  await pressControl(page, 'Mais opções');
  await getControl(page, title).last().click();
}

export async function pickFile(page: Page, name: string, content: Buffer | string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Escolher arquivo');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function pasteText(page: Page, text: string) {
  await pressControl(page, 'Colar texto');
  await getControl(page, 'Texto da escala ou da planilha').fill(text);
  await pressControl(page, 'Conferir');
}

export function getReview(page: Page) {
  return page.getByTestId('review-list');
}

export async function commitImport(page: Page) {
  await pressControl(page, 'Importar');
  await expect(page.getByText(/^Importação salva/).filter({ visible: true })).toBeVisible();
}

/** Saves the export that the screen is set to, and returns the download. */
export async function saveExport(page: Page) {
  await pressControl(page, 'Salvar em uma pasta');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Usar esta pasta' }).click();
  return download;
}
