import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { OFFICIAL_DOCUMENTS } from '../../scripts/documents/manifest';
import { printOfficialPages } from '../../scripts/documents/printOfficialPages';

const MOCK_PAGES = {
  '/law': '<title>Lei</title><p>Art. 1º Exemplo. (Incluído pela Lei nº 14.163, de 2021)</p>',
  '/challenge': '<p>Confirme que você é humano.</p>',
};
let server: Server;

function createMockDocument(urlPath: string) {
  const { port } = server.address() as AddressInfo;
  return {
    ...OFFICIAL_DOCUMENTS[0],
    fileName: 'law.pdf',
    url: `http://127.0.0.1:${port}${urlPath}`,
  };
}

test.beforeAll(async () => {
  server = createServer((request, response) => {
    const html = MOCK_PAGES[request.url];
    response.writeHead(html ? 200 : 404, { 'Content-Type': 'text/html; charset=utf-8' });
    response.end(html ?? 'Not found');
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
});

test.afterAll(() => server.close());

test("prints a page under the manifest's file name", async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('laws');

  const failures = await printOfficialPages(page, [createMockDocument('/law')], directory);

  expect(failures).toEqual([]);
  expect(readdirSync(directory)).toEqual(['law.pdf']);
  const pdf = await PDFDocument.load(readFileSync(path.join(directory, 'law.pdf')));
  expect(pdf.getTitle()).toBe('Lei');
});

test('keeps the earlier file when the page is not the official text', async ({
  page,
}, testInfo) => {
  const directory = testInfo.outputPath('laws');
  mkdirSync(directory);
  writeFileSync(path.join(directory, 'law.pdf'), 'earlier');

  const failures = await printOfficialPages(page, [createMockDocument('/challenge')], directory);

  expect(failures).toEqual([expect.stringContaining('names no edition')]);
  expect(readFileSync(path.join(directory, 'law.pdf'), 'utf8')).toBe('earlier');
});

test('creates no directory when every page fails', async ({ page }, testInfo) => {
  const directory = testInfo.outputPath('laws');

  const failures = await printOfficialPages(page, [createMockDocument('/missing')], directory);

  expect(failures).toEqual([expect.stringContaining('status 404')]);
  expect(existsSync(directory)).toBe(false);
});
