import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, readAsStringAsync } from 'expo-file-system/legacy';
import type { FileStore } from '@/services/documents/documentAdapters';

// Resolved on each call: iOS moves both base directories when it updates the app.
const getDocumentDirectory = (): Directory => new Directory(Paths.document, 'documents');
const getStagingDirectory = (): Directory => new Directory(Paths.cache, 'import');

function createFileIn(directory: Directory, fileName: string): File {
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

export const getStagedFile = (fileName: string): File =>
  createFileIn(getStagingDirectory(), fileName);

/** expo-file-system throws when it deletes a path that does not exist. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileStore: FileStore = {
  getDocumentUri: (fileName) => new File(getDocumentDirectory(), fileName).uri,

  readText: async (uri) => new File(uri).text(),

  // Only the legacy API encodes a byte range natively. Encoding it in JavaScript would block the UI.
  readBase64: (uri, position, length) =>
    readAsStringAsync(uri, { encoding: 'base64', position, length }),

  async stageCopy(sourceUri, fileName) {
    const stagedFile = getStagedFile(fileName);
    // From an Android provider, File.copy copies `channel.size()` bytes, which is 0 for a stream.
    if (sourceUri.startsWith('content:')) await copyAsync({ from: sourceUri, to: stagedFile.uri });
    else await new File(sourceUri).copy(stagedFile);
    return { uri: stagedFile.uri, byteCount: stagedFile.size };
  },

  stageText: async (text, fileName) => getStagedFile(fileName).write(text),

  commitStagedFile: async (fileName) =>
    new File(getStagingDirectory(), fileName).move(createFileIn(getDocumentDirectory(), fileName)),

  clearStaging: async () => deleteIfExists(getStagingDirectory()),

  deleteDocumentFile: async (fileName) =>
    deleteIfExists(new File(getDocumentDirectory(), fileName)),
};
