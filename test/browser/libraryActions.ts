import { expect, type Page } from '@playwright/test';
import { openApp, pressControl, typeInto } from './appFixture';

export async function openLibrary(page: Page) {
  await openApp(page);
  await pressControl(page, 'Biblioteca');
}

export async function pickFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Importar PDF');
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

/** The canvas, once pdf.js has drawn on it. */
export function getDrawnPage(page: Page, pageNumber?: number) {
  return page.locator(`canvas[data-drawn-page${pageNumber ? `="${pageNumber}"` : ''}]`);
}

export async function openDocument(page: Page, title: string) {
  await pressControl(page, new RegExp(`^${title}\\. `));
  await expect(getDrawnPage(page).or(page.getByTestId('reader-context'))).toBeVisible();
}

export async function importAndOpen(page: Page, title: string, buffer: Buffer) {
  await openLibrary(page);
  await pickFile(page, `${title}.pdf`, buffer);
  await page.getByRole('button', { name: 'Abrir' }).click();
  await expect(getDrawnPage(page)).toBeVisible();
}

/** Converts page fractions to the screen, wherever the page is drawn now. */
export async function locatePagePoint(page: Page, point: { x: number; y: number }) {
  const box = await getDrawnPage(page).boundingBox();
  return { x: box.x + point.x * box.width, y: box.y + point.y * box.height };
}

export async function tapPage(page: Page, point: { x: number; y: number }) {
  const { x, y } = await locatePagePoint(page, point);
  await page.mouse.click(x, y);
}

export async function searchDocument(page: Page, query: string) {
  await pressControl(page, 'Buscar');
  await typeInto(page, 'Buscar no documento', query);
}

export function getModeSegment(page: Page, label: 'Texto' | 'Página') {
  return page.getByRole('radio', { name: new RegExp(`^${label}`) });
}

/** Goes to the first entry of the index that `query` finds. */
export async function goToEntry(page: Page, query: string) {
  await pressControl(page, 'Índice');
  await page.getByLabel('Artigo, seção ou página').fill(query);
  await expect(
    page
      .getByRole('dialog')
      .getByLabel(/Página \d+$/)
      .first(),
  ).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The paragraphs and tables that the margin marks as the cited passage. */
export function getMarkedItems(page: Page) {
  return page.getByTestId('flow-item').filter({ has: page.getByTestId('passage-bar') });
}
