import type { ImportedDocument } from '@/models/document';
import type { FileStore, StagedFile } from './documentAdapters';
import { CHUNK_BYTE_COUNT } from './runExtraction';

async function hasSameBytes(
  fileStore: FileStore,
  file: StagedFile,
  otherUri: string,
): Promise<boolean> {
  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
    const [chunk, otherChunk] = await Promise.all(
      [file.uri, otherUri].map((uri) => fileStore.readBase64(uri, offset, CHUNK_BYTE_COUNT)),
    );
    if (chunk !== otherChunk) return false;
  }
  return true;
}

/** Returns the document whose PDF has the bytes of `file`. One that cannot be read does not count. */
export async function findIdenticalDocument(
  fileStore: FileStore,
  file: StagedFile,
  documents: readonly ImportedDocument[],
): Promise<ImportedDocument | undefined> {
  for (const document of documents.filter(({ byteCount }) => byteCount === file.byteCount)) {
    const uri = fileStore.getDocumentUri(document.fileName);
    if (await hasSameBytes(fileStore, file, uri).catch(() => false)) return document;
  }
  return undefined;
}
