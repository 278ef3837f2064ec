import { getUpgradedTextFileName } from '@/domain/documents/documentFiles';
import type { SearchPage } from '@/domain/documents/searchText';
import {
  openTextContent,
  openTextFile,
  type ReadRange,
  type TextFile,
} from '@/domain/documents/textFile';
import { sumValues } from '@/domain/sumValues';
import type { LibraryDocument } from '@/models/document';
import type { DocumentAdapters } from './documentAdapters';
import { upgradeTextContent, VERSION_1_PREFIX } from './textFileUpgrade';

/** In characters, which Hermes stores in one byte each: about 25 manuals of 1,000 pages. */
const MAX_CACHED_SEARCH_LENGTH = 80_000_000;

/** Reads the files of bundled and imported documents alike. The promises reject on failure. */
export interface DocumentContent {
  resolvePdfUri(document: LibraryDocument): Promise<string>;
  openText(document: LibraryDocument): Promise<TextFile>;
  /** Frees what is cached of a deleted document. */
  evictDocument(documentId: string): void;
}

export function createDocumentContent({
  fileStore,
  bundledAssets,
}: Pick<DocumentAdapters, 'fileStore' | 'bundledAssets'>): DocumentContent {
  const openedFiles = new Map<string, Promise<TextFile>>();
  const searchCache = new Map<string, { pages: SearchPage[]; length: number }>();

  async function resolveUri({ bundled }: LibraryDocument, fileName: string): Promise<string> {
    return bundled ? bundledAssets.resolveUri(fileName) : fileStore.getDocumentUri(fileName);
  }

  function createRangeReader(uri: string): ReadRange {
    return async (offset, length) => atob(await fileStore.readBase64(uri, offset, length));
  }

  /** Keeps the result beside the original, which stays the file that a backup copies. */
  async function upgradeTextFile(uri: string, upgradedFileName: string): Promise<TextFile> {
    const content = await upgradeTextContent(await fileStore.readText(uri));
    try {
      await fileStore.stageText(content, upgradedFileName);
      await fileStore.commitStagedFile(upgradedFileName);
      return await openTextFile(createRangeReader(fileStore.getDocumentUri(upgradedFileName)));
    } catch {
      // With storage full, the document opens from memory and is converted again on the next run.
      return openTextContent(content);
    }
  }

  async function openAnyVersion(document: LibraryDocument): Promise<TextFile> {
    const uri = await resolveUri(document, document.textFileName);
    const readRange = createRangeReader(uri);
    if ((await readRange(0, VERSION_1_PREFIX.length)) !== VERSION_1_PREFIX) {
      return openTextFile(readRange);
    }
    const upgradedFileName = getUpgradedTextFileName(document.id);
    const upgradedUri = fileStore.getDocumentUri(upgradedFileName);
    return openTextFile(createRangeReader(upgradedUri)).catch(() =>
      upgradeTextFile(uri, upgradedFileName),
    );
  }

  /** A full cache takes no more: a search scans every document, so evicting one would miss on all. */
  async function loadSearchPages(documentId: string, file: TextFile): Promise<SearchPage[]> {
    const cachedPages = searchCache.get(documentId)?.pages;
    if (cachedPages) return cachedPages;
    const pages = await file.loadSearchPages();
    const length = sumValues(pages.map((page) => page.text.length));
    const totalLength = length + sumValues([...searchCache.values()].map((entry) => entry.length));
    if (totalLength <= MAX_CACHED_SEARCH_LENGTH) searchCache.set(documentId, { pages, length });
    return pages;
  }

  async function openCachedText(document: LibraryDocument): Promise<TextFile> {
    try {
      const file = await openAnyVersion(document);
      return { ...file, loadSearchPages: () => loadSearchPages(document.id, file) };
    } catch (error) {
      openedFiles.delete(document.id);
      throw error;
    }
  }

  return {
    resolvePdfUri: (document) => resolveUri(document, document.fileName),
    openText(document) {
      const file = openedFiles.get(document.id) ?? openCachedText(document);
      openedFiles.set(document.id, file);
      return file;
    },
    evictDocument(documentId) {
      openedFiles.delete(documentId);
      searchCache.delete(documentId);
    },
  };
}
