import type { FileStore } from '@/services/documents/documentAdapters';

const STAGING_DIRECTORY = 'file:///cache/import/';

export interface FakeFileStore extends FileStore {
  /** Contents by URI. */
  files: Map<string, Buffer>;
  listFileNames(): { documents: string[]; staged: string[] };
  /** Moves the document directory, as iOS does when it updates the app. */
  moveDocumentDirectory(): void;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Buffer>();
  let documentDirectory = 'file:///container/documents/';

  function readFile(uri: string) {
    const content = files.get(uri);
    if (!content) throw new Error(`No file at ${uri}`);
    return content;
  }

  function moveFile(sourceUri: string, destinationUri: string) {
    files.set(destinationUri, readFile(sourceUri));
    files.delete(sourceUri);
  }

  function listDirectory(directory: string) {
    const uris = [...files.keys()].filter((uri) => uri.startsWith(directory));
    return uris.map((uri) => uri.slice(directory.length)).sort();
  }

  return {
    files,
    listFileNames: () => ({
      documents: listDirectory(documentDirectory),
      staged: listDirectory(STAGING_DIRECTORY),
    }),
    moveDocumentDirectory() {
      const newDirectory = documentDirectory.replace('container', 'updated-container');
      for (const name of listDirectory(documentDirectory)) {
        moveFile(documentDirectory + name, newDirectory + name);
      }
      documentDirectory = newDirectory;
    },
    getDocumentUri: (fileName) => documentDirectory + fileName,
    readText: async (uri) => readFile(uri).toString(),
    readBase64: async (uri, offset, length) =>
      readFile(uri).toString('base64', offset, offset + length),
    async stageCopy(sourceUri, fileName) {
      const uri = STAGING_DIRECTORY + fileName;
      files.set(uri, readFile(sourceUri));
      return { uri, byteCount: readFile(uri).length };
    },
    async stageText(text, fileName) {
      files.set(STAGING_DIRECTORY + fileName, Buffer.from(text));
    },
    commitStagedFile: async (fileName) =>
      moveFile(STAGING_DIRECTORY + fileName, documentDirectory + fileName),
    async clearStaging() {
      for (const name of listDirectory(STAGING_DIRECTORY)) files.delete(STAGING_DIRECTORY + name);
    },
    async deleteDocumentFile(fileName) {
      files.delete(documentDirectory + fileName);
    },
  };
}
