import { expect, type Page } from '@playwright/test';
import { type CitationId, CITATIONS } from '@/constants/citations';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import { readCatalogue } from '../../scripts/documents/catalogue';
import { createTextPdf } from '../documents/createPdf';
import { readTopItemText } from '../documents/readTopItemText';
import { pressControl, test } from './appFixture';
import {
  getDrawnPage,
  getMarkedItems,
  getModeSegment,
  goToEntry,
  importAndOpen,
  openDocument,
  openLibrary,
  searchDocument,
} from './libraryActions';

const ARTICLES_PER_PAGE = 8;

async function openManualAsText(page: Page, pageCount: number) {
  const pages = Array.from({ length: pageCount }, (_page, pageIndex) =>
    Array.from({ length: ARTICLES_PER_PAGE }, (_article, index) => [
      `Art. ${pageIndex * ARTICLES_PER_PAGE + index + 1}. O operador deve garantir o repouso de`,
      `cada tripulação, conforme a regra ${pageIndex}/${index}.`,
    ]).flat(),
  );
  await importAndOpen(page, 'Manual', await createTextPdf(pages));
  await getModeSegment(page, 'Texto').click();
}

const getArticle = (page: Page, number: number) =>
  page.getByTestId('flow-item').filter({ hasText: `Art. ${number}.` });

/** Returns the number of the article at the top of the text. */
async function readTopArticle(page: Page) {
  return Number(/\d+/.exec(await page.evaluate(readTopItemText))?.[0]);
}

// The fixture blocks every request to another origin, and fails the test if there is one.
test('a highlight and search persist across a restart in text mode, offline', async ({ page }) => {
  await openManualAsText(page, 2);
  await pressControl(page, 'Marcar linhas');
  await getArticle(page, 2).click();
  await expect(getArticle(page, 2).getByTestId('highlight-yellow').first()).toBeVisible();

  await openLibrary(page);
  await openDocument(page, 'Manual');

  await expect(getArticle(page, 2).getByTestId('highlight-yellow').first()).toBeInViewport();
  await searchDocument(page, 'tripulacao');
  await expect(page.getByText('16 ocorrências')).toBeVisible();
  await pressControl(page, 'Ocorrência anterior');
  await expect(getArticle(page, 16).getByTestId('selected-match')).toBeInViewport();
  await getModeSegment(page, 'Página').click();
  await expect(getDrawnPage(page, 2)).toBeVisible();
  await pressControl(page, 'Página anterior');
  await expect(page.getByTestId('highlight-yellow')).toHaveCount(2);
});

for (const step of [-1, 1]) {
  test(`scrolling by ${step * 400} px at a time passes the articles in order, with few mounted`, async ({
    page,
  }) => {
    await openManualAsText(page, 60);
    await goToEntry(page, 'art 240');
    await expect.poll(() => readTopArticle(page)).toBe(240);
    await page.mouse.move(200, 400);

    for (let index = 0, previous = 240; index < 25; index++) {
      await page.mouse.wheel(0, step * 400);
      await expect
        .poll(async () => step * ((await readTopArticle(page)) - previous), { intervals: [80] })
        .toBeGreaterThan(2);
      await page.waitForTimeout(80);
      const current = await readTopArticle(page);
      expect(step * (current - previous)).toBeLessThan(8);
      previous = current;
    }

    expect(await page.getByTestId('flow-item').count()).toBeLessThanOrEqual(11 * ARTICLES_PER_PAGE);
  });
}

test('the line at the top stays through a change of size, of mode and a restart', async ({
  page,
}) => {
  await openManualAsText(page, 10);
  await goToEntry(page, 'art 43');

  await pressControl(page, 'Ajustar o tamanho do texto');
  for (let count = 0; count < 4; count++) await pressControl(page, /^Aumentar/);
  await expect.poll(() => readTopArticle(page)).toBe(43);
  await getModeSegment(page, 'Página').click();
  await expect(getDrawnPage(page, 6)).toBeVisible();
  await getModeSegment(page, 'Texto').click();
  await expect.poll(() => readTopArticle(page)).toBe(43);
  await openLibrary(page);
  await openDocument(page, 'Manual');

  await expect.poll(() => readTopArticle(page)).toBe(43);
});

/** With the official PDFs, the citations open in those; the guide is checked in any case. */
for (const { id, title, citations } of readCatalogue()) {
  const citationIds = Object.keys(citations) as CitationId[];
  if (citationIds.length === 0) continue;

  test(`every cited passage of ${id} opens marked, with its content in view at 320 dp`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 320, height: 568 });
    await openLibrary(page);
    await openDocument(page, title);

    for (const citationId of citationIds) {
      const { section, heading } = CITATIONS[citationId];
      await goToEntry(page, section);
      const items = getMarkedItems(page);
      await expect(items.first()).toContainText(id === LIMITS_GUIDE_ID ? section : heading);
      await expect(items.first()).toBeInViewport();
      if (section.startsWith('Tabela')) {
        const firstValue = items
          .getByTestId('flow-table')
          .getByText(/^\d+(?:[:,]\d+|\s\(|$)/)
          .first();
        await expect(firstValue, section).toBeInViewport();
      }
    }
  });
}
