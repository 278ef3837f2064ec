import { createStore, del, get, set } from 'idb-keyval';
import type { FileStore } from '@/services/documents/documentAdapters';

const DOCUMENT_SCHEME = 'document:';
const STAGING_SCHEME = 'staging:';

const documentFiles = createStore('calco-documents', 'files');
/** Picked and staged files by URI. A picked file stays on disk until it is read. */
export const temporaryFiles = new Map<string, Blob>();

/** Assets that Metro has served, by URI. A phone reads them in ranges without a request. */
const fetchedAssets = new Map<string, Blob>();

/** Reads a temporary file, a stored file or an asset that Metro serves. */
export async function readBlob(uri: string): Promise<Blob> {
  const blob =
    temporaryFiles.get(uri) ?? fetchedAssets.get(uri) ?? (await get<Blob>(uri, documentFiles));
  if (blob) return blob;
  if (uri.startsWith(DOCUMENT_SCHEME)) throw new Error(`No file at ${uri}`);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Reading ${uri} failed with status ${response.status}`);
  const asset = await response.blob();
  fetchedAssets.set(uri, asset);
  return asset;
}

/** Keeps documents in IndexedDB, so that they persist across a reload. */
export const previewFileStore: FileStore = {
  getDocumentUri: (fileName) => DOCUMENT_SCHEME + fileName,
  readText: async (uri) => (await readBlob(uri)).text(),
  async readBase64(uri, offset, length) {
    const chunk = (await readBlob(uri)).slice(offset, offset + length);
    return new Uint8Array(await chunk.arrayBuffer()).toBase64();
  },
  async stageCopy(sourceUri, fileName) {
    const blob = await readBlob(sourceUri);
    temporaryFiles.set(STAGING_SCHEME + fileName, blob);
    return { uri: STAGING_SCHEME + fileName, byteCount: blob.size };
  },
  async stageText(text, fileName) {
    temporaryFiles.set(STAGING_SCHEME + fileName, new Blob([text]));
  },
  commitStagedFile: async (fileName) =>
    set(DOCUMENT_SCHEME + fileName, await readBlob(STAGING_SCHEME + fileName), documentFiles),
  async clearStaging() {
    for (const uri of temporaryFiles.keys()) {
      if (uri.startsWith(STAGING_SCHEME)) temporaryFiles.delete(uri);
    }
  },
  deleteDocumentFile: (fileName) => del(DOCUMENT_SCHEME + fileName, documentFiles),
};
