import type { DocumentPage, ExtractedPage } from '@/models/documentText';
import { layOutPages } from './layout/layOutPages';
import { buildOutline } from './outline';
import { buildSearchPage } from './searchText';
import { type Directory, HEADER_LENGTH, headerSchema } from './textFile';

function toAsciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Yields each page's number once it is laid out, so that a caller can pause, and returns the file. */
export function* writeTextFile(pages: readonly ExtractedPage[]): Generator<number, string> {
  const directory: Directory = { pageEnds: [], imagePages: [], hasText: false };
  const pageBlocks: Pick<DocumentPage, 'number' | 'blocks'>[] = [];
  const searchPages: string[] = [];
  const serializedPages: string[] = [];

  for (const page of layOutPages(pages)) {
    const { number, blocks, isImage } = page;
    const { text, revokedRanges } = buildSearchPage(page);
    const serializedPage = `${toAsciiJson(page)}\n`;
    serializedPages.push(serializedPage);
    searchPages.push(toAsciiJson({ text, revokedRanges }));
    pageBlocks.push({ number, blocks });
    directory.pageEnds.push((directory.pageEnds.at(-1) ?? 0) + serializedPage.length);
    directory.hasText ||= page.hasBodyText;
    if (isImage) directory.imagePages.push(number);
    yield number;
  }

  const directoryJson = `${toAsciiJson(directory)}\n`;
  const outlineJson = `${toAsciiJson(buildOutline(pageBlocks))}\n`;
  const searchJson = `[${searchPages.join()}]\n`;
  const header = JSON.stringify({
    version: headerSchema.shape.version.value,
    directoryLength: directoryJson.length,
    outlineLength: outlineJson.length,
    searchLength: searchJson.length,
  });
  const headerLine = `${header.padEnd(HEADER_LENGTH - 1)}\n`;
  return [headerLine, directoryJson, outlineJson, searchJson, ...serializedPages].join('');
}

/** Returns the text file of a document, without pausing. */
export function serializeTextFile(pages: readonly ExtractedPage[]): string {
  const steps = writeTextFile(pages);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
