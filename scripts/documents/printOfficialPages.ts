import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { OfficialDocument } from './manifest';

const NAVIGATION_TIMEOUT_MS = 120_000;
const PRINT_MARGIN = '12mm';

async function printPage(page: Page, { url, editionPattern }: OfficialDocument): Promise<Buffer> {
  const response = await page.goto(url, { timeout: NAVIGATION_TIMEOUT_MS });
  if (!response?.ok()) throw new Error(`${url} answered with status ${response?.status()}`);
  const text = (await page.locator('body').innerText()).replace(/\s+/g, ' ');
  if (text.search(editionPattern) === -1) {
    throw new Error(`${url} names no edition, so it is not the official text`);
  }
  return page.pdf({
    format: 'A4',
    margin: { top: PRINT_MARGIN, right: PRINT_MARGIN, bottom: PRINT_MARGIN, left: PRINT_MARGIN },
  });
}

/**
 * Prints each document's page into `outputDirectory` and returns one message per failure.
 * A failure keeps that document's earlier file.
 */
export async function printOfficialPages(
  page: Page,
  documents: readonly OfficialDocument[],
  outputDirectory: string,
): Promise<string[]> {
  const failures: string[] = [];
  for (const official of documents) {
    try {
      const pdfBytes = await printPage(page, official);
      // Created only now: an empty directory would hide the next one in the search order.
      mkdirSync(outputDirectory, { recursive: true });
      const outputFile = path.join(outputDirectory, official.fileName);
      writeFileSync(`${outputFile}.partial`, pdfBytes);
      renameSync(`${outputFile}.partial`, outputFile);
    } catch (error) {
      failures.push(`${official.fileName}: ${error instanceof Error ? error.message : error}`);
    }
  }
  return failures;
}
