import { randomBytes } from 'node:crypto';
import { expect, type Page, test } from '@playwright/test';
import { degrees, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { EXTRACTOR_PAGE_FILE_NAME, MAX_PAGE_COUNT } from '@/constants/documents';
import { findMatches, getMatchRects } from '@/domain/documents/search';
import { buildSearchPage } from '@/domain/documents/searchText';
import { loadPages, openTextContent } from '@/domain/documents/textFile';
import { createExtractorConnection } from '@/services/documents/extractorConnection';
import { CHUNK_BYTE_COUNT, runExtraction } from '@/services/documents/runExtraction';
import { readDocumentAsset } from '../../scripts/documents/catalogue';
import {
  createInflatingPdf,
  createPasswordProtectedPdf,
  createPdfWithDamagedPage,
  createPdfWithMissingPage,
  createScannedPdf,
  createTextPdf,
  drawPdf,
  FONT_SIZE,
  PAGE_SIZE,
} from '../documents/createPdf';

/** Drives the real extractor page through the protocol that the phone's WebView uses. */
async function extractInPage(page: Page, file: Buffer) {
  const connection = createExtractorConnection((script) => void page.evaluate(script));
  await page.exposeFunction('sendToApp', connection.receiveMessage);
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.sendToApp }');
  const extraction = runExtraction(
    connection,
    {
      byteCount: file.length,
      readBase64: async (offset, length) => file.toString('base64', offset, offset + length),
    },
    { signal: new AbortController().signal, onProgress: () => {} },
  );
  await page.setContent(readDocumentAsset(EXTRACTOR_PAGE_FILE_NAME).toString());
  return extraction;
}

async function extractPages(page: Page, file: Buffer) {
  const result = await extractInPage(page, file);
  if (!result.ok) throw new Error(`Extraction failed with errorCode ${result.errorCode}`);
  return loadPages(await openTextContent(result.value));
}

async function extractLines(page: Page, file: Buffer) {
  const [{ lines }] = await extractPages(page, file);
  return lines.map((line) => line.text);
}

function findWordRect(textPage, query: string) {
  return getMatchRects(textPage, findMatches([buildSearchPage(textPage)], query)[0])[0];
}

test('extracts the lines of a file that spans several chunks', async ({ page }) => {
  const pdf = await PDFDocument.load(await createTextPdf([['Tripulação', 'simples']]));
  await pdf.attach(randomBytes(2.5 * CHUNK_BYTE_COUNT), 'padding.bin');

  const lines = await extractLines(page, Buffer.from(await pdf.save()));

  expect(lines).toEqual(['Tripulação', 'simples']);
});

test("positions a word by its font's glyph widths", async ({ page }) => {
  const font = await (await PDFDocument.create()).embedFont(StandardFonts.Helvetica);
  const [textPage] = await extractPages(
    page,
    await createTextPdf([['iiiiiiiiii llllll MMMM final']]),
  );

  const rect = findWordRect(textPage, 'mmmm');

  const expectedX = 60 + font.widthOfTextAtSize('iiiiiiiiii llllll ', FONT_SIZE);
  expect(rect.x * PAGE_SIZE.width).toBeCloseTo(expectedX, 0);
  expect(rect.w * PAGE_SIZE.width).toBeCloseTo(font.widthOfTextAtSize('MMMM', FONT_SIZE), 0);
});

// The word's centre is about 35 points from the crop box's left edge and 95 from its top.
for (const [rotation, expectedX, expectedY] of [
  [0, 35, 95],
  [90, 505, 35],
  [180, 365, 505],
  [270, 95, 365],
]) {
  test(`positions a word on a cropped page rotated by ${rotation} degrees`, async ({ page }) => {
    const file = await drawPdf(1, (pdfPage) => {
      pdfPage.setCropBox(100, 50, 400, 600);
      pdfPage.setRotation(degrees(rotation));
      pdfPage.drawText('voo noturno em rota', { x: 124, y: 550 });
    });
    const [textPage] = await extractPages(page, file);

    const { x, y, w, h } = findWordRect(textPage, 'voo');

    const { width, height } = textPage;
    const error = Math.hypot((x + w / 2) * width - expectedX, (y + h / 2) * height - expectedY);
    expect(error).toBeLessThan(1);
  });
}

test('keeps two columns on one baseline apart', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage) => {
    pdfPage.drawText('coluna da esquerda', { x: 60, y: 700 });
    pdfPage.drawText('coluna da direita', { x: 210, y: 700 });
  });

  expect(await extractLines(page, file)).toEqual(['coluna da esquerda', 'coluna da direita']);
});

test('joins a span that is drawn after the rest of its paragraph', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage, font) => {
    const x = 60 + font.widthOfTextAtSize('Nota', FONT_SIZE);
    pdfPage.drawText(': primeira linha', { x, y: 700 });
    pdfPage.drawText('segunda linha', { x: 60, y: 680 });
    pdfPage.drawText('Nota', { x: 60, y: 700 });
  });

  expect(await extractLines(page, file)).toEqual(['Nota: primeira linha', 'segunda linha']);
});

test('reads overprinted text once and skips a diagonal watermark', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage) => {
    pdfPage.drawText('Aviso importante', { x: 60, y: 700 });
    pdfPage.drawText('Aviso importante', { x: 60.3, y: 700 });
    pdfPage.drawText('CÓPIA', { x: 100, y: 300, size: 90, rotate: degrees(45) });
  });

  expect(await extractLines(page, file)).toEqual(['Aviso importante']);
});

test('returns markup and quotes as text', async ({ page }) => {
  const text = '</script><b>"a" \'b\' \\n ${c}';

  expect(await extractLines(page, await createTextPdf([[text]]))).toEqual([text]);
});

test('returns the page size of a file without text', async ({ page }) => {
  const [textPage] = await extractPages(page, await createTextPdf([[]]));

  expect(textPage).toMatchObject({ ...PAGE_SIZE, lines: [], isImage: true });
});

test('joins a subscript that is drawn after its line', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage, font) => {
    const x = 60 + font.widthOfTextAtSize('de CO', FONT_SIZE);
    pdfPage.drawText('de CO', { x: 60, y: 600 });
    pdfPage.drawText('para o bote', { x: x + 9, y: 600 });
    pdfPage.drawText('2', { x, y: 596, size: 9 });
  });

  expect(await extractLines(page, file)).toEqual(['de CO2 para o bote']);
});

test('flags the words that a stroke or a thin rectangle strikes through', async ({ page }) => {
  const file = await drawPdf(1, (pdfPage) => {
    for (const y of [600, 560, 520]) pdfPage.drawText('antigo novo', { x: 60, y });
    pdfPage.drawLine({ start: { x: 60, y: 604 }, end: { x: 98, y: 604 } });
    pdfPage.drawRectangle({ x: 102, y: 564, width: 30, height: 0.7, color: rgb(0, 0, 0) });
    pdfPage.drawLine({ start: { x: 60, y: 518 }, end: { x: 132, y: 518 } });
  });

  const [{ lines }] = await extractPages(page, file);

  expect(lines.map((line) => line.revokedWords)).toEqual([[0], [1], undefined]);
});

test('recognises a scan with a stamp of text on it', async ({ page }) => {
  const [textPage] = await extractPages(
    page,
    await createScannedPdf([{ stamp: 'Cópia controlada' }]),
  );

  expect(textPage).toMatchObject({ hasBodyText: true, isImage: true });
});

for (const [damage, createFile] of Object.entries({
  'has damaged content': createPdfWithDamagedPage,
  'is missing': createPdfWithMissingPage,
})) {
  test(`reads the other nine pages when one ${damage}`, async ({ page }) => {
    const pages = await extractPages(page, await createFile(10, 4));

    expect(pages.filter((textPage) => !textPage.isImage).map(({ number }) => number)).toEqual([
      1, 2, 3, 5, 6, 7, 8, 9, 10,
    ]);
  });
}

for (const [name, createFile, errorCode] of [
  ['no pages', () => drawPdf(0, () => {}), 'unreadable'],
  ['only a damaged page', () => createPdfWithDamagedPage(1, 1), 'unreadable'],
  ['content that inflates to 300 MB', () => createInflatingPdf(300), 'oversizedStream'],
] as const) {
  test(`refuses a file with ${name}`, async ({ page }) => {
    expect(await extractInPage(page, await createFile())).toEqual({ ok: false, errorCode });
  });
}

for (const [errorCode, createFile] of Object.entries({
  passwordProtected: createPasswordProtectedPdf,
  unreadable: async () => (await createTextPdf([['texto']])).subarray(0, 200),
  tooManyPages: () => drawPdf(MAX_PAGE_COUNT + 1, () => {}),
})) {
  test(`fails with errorCode ${errorCode}`, async ({ page }) => {
    expect(await extractInPage(page, await createFile())).toEqual({ ok: false, errorCode });
  });
}
