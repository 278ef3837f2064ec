import { createStore, del, get, set } from 'idb-keyval';

import type { FileStore } from '@/services/documents/documentAdapters';

const DOCUMENT_SCHEME = 'document:';
const STAGING_SCHEME = 'staging:';

const documentFiles = createStore('calco-documents', 'files');
const stagedFiles = new Map<string, Blob>();

/** Reads a stored file, a staged file, a picked file's object URL or an asset that Metro serves. */
export async function readBlob(uri: string): Promise<Blob> {
  let blob: Blob | undefined;
  if (uri.startsWith(DOCUMENT_SCHEME)) {
    blob = await get<Blob>(uri, documentFiles);
  } else if (uri.startsWith(STAGING_SCHEME)) {
    blob = stagedFiles.get(uri);
  } else {
    const response = await fetch(uri);
    if (response.ok) blob = await response.blob();
  }
  if (!blob) throw new Error(`No file at ${uri}`);
  return blob;
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps documents in IndexedDB, so that they survive a reload. */
export const previewFileStore: FileStore = {
  getDocumentUri: (fileName) => DOCUMENT_SCHEME + fileName,
  readText: async (uri) => (await readBlob(uri)).text(),
  readBase64: async (uri, offset, length) =>
    encodeBase64((await readBlob(uri)).slice(offset, offset + length)),
  async stageCopy(sourceUri, fileName) {
    const blob = await readBlob(sourceUri);
    stagedFiles.set(STAGING_SCHEME + fileName, blob);
    return { uri: STAGING_SCHEME + fileName, byteCount: blob.size };
  },
  async stageText(text, fileName) {
    stagedFiles.set(STAGING_SCHEME + fileName, new Blob([text]));
  },
  commitStagedFile: async (fileName) =>
    set(DOCUMENT_SCHEME + fileName, await readBlob(STAGING_SCHEME + fileName), documentFiles),
  clearStaging: async () => stagedFiles.clear(),
  deleteDocumentFile: (fileName) => del(DOCUMENT_SCHEME + fileName, documentFiles),
};
