import { expect, type Page } from '@playwright/test';
import { degrees } from 'pdf-lib';
import {
  createPasswordProtectedPdf,
  createTextPdf,
  drawPdf,
  getLinePoint,
} from '../documents/createPdf';
import { getControl, openApp, pressControl, test, typeInto } from './appFixture';
import {
  getDrawnPage,
  getMarkedItems,
  importAndOpen,
  locatePagePoint,
  openDocument,
  openLibrary,
  pickFile,
  searchDocument,
  tapPage,
} from './libraryActions';

const MANUAL_PAGES = [
  ['Manual de voo', 'A tripulação se apresenta cedo.', 'O repouso da tripu-', 'lação vem depois.'],
  ['Escala', 'Cada TRIPULAÇÃO recebe a sua.'],
];

async function importManual(page: Page) {
  await importAndOpen(page, 'Manual', await createTextPdf(MANUAL_PAGES));
}

async function getPageWidth(page: Page) {
  return Math.round((await getDrawnPage(page).boundingBox()).width);
}

async function dragPage(page: Page, deltaX: number, deltaY: number) {
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(200 + deltaX, 400 + deltaY, { steps: 8 });
  await page.mouse.up();
}

async function expectHighlightAt(page: Page, point: { x: number; y: number }) {
  const box = await page.getByTestId('highlight-yellow').boundingBox();
  const { x, y } = await locatePagePoint(page, point);
  expect(x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height).toBe(true);
}

async function expectListedHighlight(page: Page, text: string) {
  await pressControl(page, 'Índice');
  await page.getByRole('dialog').getByLabel('Marcações').click();
  await expect(getControl(page, /^Página \d, Amarelo/)).toHaveText(`Página 1${text}`);
}

// The fixture blocks every request to another origin, and fails the test if there is one.
test('a highlight and search persist across a restart in page mode, offline', async ({ page }) => {
  await importManual(page);
  await searchDocument(page, 'tripulacao');
  await expect(page.getByText('3 ocorrências')).toBeVisible();
  await pressControl(page, 'Marcar linhas');
  await tapPage(page, getLinePoint(1));
  await expect(page.getByTestId('highlight-yellow')).toBeVisible();

  await openLibrary(page);
  await openDocument(page, 'Manual');

  await expectHighlightAt(page, getLinePoint(1));
  await searchDocument(page, 'tripulacao');
  await expect(page.getByText('3 ocorrências')).toBeVisible();
  await expectListedHighlight(page, 'A tripulação se apresenta cedo.');
});

test('a swipe turns the page both ways', async ({ page }) => {
  await importManual(page);

  await dragPage(page, -150, 10);
  await expect(getDrawnPage(page, 2)).toBeVisible();
  await dragPage(page, 150, 10);
  await expect(getDrawnPage(page, 1)).toBeVisible();
});

test('a tap marks the line under it after a double-tap zoom', async ({ page }) => {
  await importManual(page);
  const { x, y } = await locatePagePoint(page, getLinePoint(3));
  await page.mouse.dblclick(x, y, { delay: 30 });
  await expect.poll(() => getPageWidth(page)).toBe(935);

  await pressControl(page, 'Marcar linhas');
  await tapPage(page, getLinePoint(2));

  await expectHighlightAt(page, getLinePoint(2));
  await expectListedHighlight(page, 'O repouso da tripu-');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms without turning the page or marking a line', async ({ page }) => {
    await importManual(page);
    await pressControl(page, 'Marcar linhas');
    const session = await page.context().newCDPSession(page);
    const { y } = await locatePagePoint(page, getLinePoint(1));
    const getTouchPoints = (spread) => [-spread, spread].map((x, id) => ({ id, x: 130 + x, y }));

    for (let spread = 20; spread <= 120; spread += 10) {
      const type = spread === 20 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: getTouchPoints(spread) });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(() => getPageWidth(page)).toBeGreaterThan(700);
    await expect(getDrawnPage(page, 1)).toBeVisible();
    await expect(page.getByTestId('highlight-yellow')).toHaveCount(0);
  });
});

test('a tap marks one column of a rotated and cropped page', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage) => {
    pdfPage.setCropBox(100, 100, 400, 600);
    pdfPage.setRotation(degrees(90));
    pdfPage.drawText('coluna da esquerda', { x: 120, y: 400 });
    pdfPage.drawText('coluna da direita', { x: 320, y: 400 });
  });
  await importAndOpen(page, 'Girado', file);
  // Rotated clockwise, the crop box's y runs to the right and its x runs down.
  const point = { x: (404 - 100) / 600, y: (360 - 100) / 400 };

  await pressControl(page, 'Marcar linhas');
  await tapPage(page, point);

  await expectHighlightAt(page, point);
  await expectListedHighlight(page, 'coluna da direita');
});

test('a password-protected file is refused and not saved', async ({ page }) => {
  await openLibrary(page);

  await pickFile(page, 'Protegido.pdf', await createPasswordProtectedPdf());

  await expect(page.getByText('Não foi possível abrir o arquivo')).toBeVisible();
  await openLibrary(page);
  await expect(page.getByText('Nenhum PDF importado')).toBeVisible();
});

test('markup in a file name or in the text is shown as text', async ({ page }) => {
  const markup = '<img src=x onerror=alert(1)>';
  await openLibrary(page);
  await pickFile(page, `${markup}.pdf`, await createTextPdf([[`trecho ${markup}`]]));
  await expect(page.getByText('Documento importado')).toBeVisible();

  await typeInto(page, 'Buscar nos documentos', 'onerror');

  await expect(page.getByText(markup, { exact: true }).first()).toBeVisible();
  await expect(getControl(page, /^Página 1: trecho <img/)).toContainText(markup);
});

test('a citation opens its heading, and back returns to the filled-in form', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Táxi aéreo e executiva');
  await typeInto(page, 'Apresentação', '1000');

  await pressControl(page, 'Regras aplicadas');
  await getControl(page, /Lei 13\.475, art\. 37/)
    .first()
    .click();

  await expect(getMarkedItems(page).first()).toContainText(/art\. 37/i);
  await expect(getMarkedItems(page).first()).toBeInViewport();
  await pressControl(page, 'Voltar');
  await expect(getControl(page, 'Apresentação')).toHaveValue('10:00');
});
