import { layOutPages } from '@/domain/documents/layout/layOutPages';
import { openTextContent } from '@/domain/documents/textFile';
import { serializeTextFile } from '@/domain/documents/textFileWriter';
import type { ExtractedPage } from '@/models/documentText';
import { createFixedPage } from '../../dev/documents/fixedLinesExtractor';

type PageSource = ExtractedPage | string[];

const toPage = (page: PageSource) => (Array.isArray(page) ? createFixedPage(page) : page);

/** Returns the text file of these pages. A page of strings has one paragraph per string. */
export function createTextFile(pages: PageSource[]) {
  return openTextContent(serializeTextFile(pages.map(toPage)));
}

export function createPages(pages: PageSource[]) {
  return [...layOutPages(pages.map(toPage))];
}
