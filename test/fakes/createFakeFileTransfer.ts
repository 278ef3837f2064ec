import type { PickedFile } from '@/services/documents/documentAdapters';
import type { FileTransfer } from '@/services/files/fileTransfer';
import { numberFileName } from '@/services/files/numberFileName';
import type { FakeFileStore } from './createFakeFileStore';

const STAGING_DIRECTORY = 'file:///cache/import/';

type FileCall = keyof FileTransfer | 'read' | 'write' | 'close' | 'saveStagedFile';

export interface FakeFileTransfer extends FileTransfer {
  /** Makes the next pick return this file. With an empty queue, the user cancels. */
  queueFile(name: string, content: Buffer | string, overrides?: Partial<PickedFile>): void;
  /** The content of the picked directory, by file name. */
  savedFiles: Map<string, Buffer>;
  isDirectoryPickCancelled: boolean;
  /** Each call, those of readers, writers and directories too, rejects while this returns true. */
  shouldFail(call: FileCall): boolean;
}

export function createFakeFileTransfer({ files }: FakeFileStore): FakeFileTransfer {
  const queuedFiles: PickedFile[] = [];

  function addFault<Parameters extends unknown[], Value>(
    call: FileCall,
    implementation: (...parameters: Parameters) => Value,
  ) {
    return async (...parameters: Parameters) => {
      if (fileTransfer.shouldFail(call)) throw new Error(`Injected fault in ${call}`);
      return implementation(...parameters);
    };
  }

  function getContent(uri: string) {
    const content = files.get(uri);
    if (!content) throw new Error(`No file at ${uri}`);
    return content;
  }

  function saveStagedFile(fileName: string) {
    let copyNumber = 1;
    while (fileTransfer.savedFiles.has(numberFileName(fileName, copyNumber))) copyNumber++;
    const savedName = numberFileName(fileName, copyNumber);
    fileTransfer.savedFiles.set(savedName, getContent(STAGING_DIRECTORY + fileName));
    return savedName;
  }

  const fileTransfer: FakeFileTransfer = {
    savedFiles: new Map(),
    isDirectoryPickCancelled: false,
    shouldFail: () => false,
    queueFile(name, content, overrides) {
      const uri = `file:///picker/${name}`;
      files.set(uri, Buffer.from(content));
      const release = async () => void files.delete(uri);
      queuedFiles.push({ uri, name, byteCount: getContent(uri).length, release, ...overrides });
    },
    pickFile: addFault('pickFile', () => queuedFiles.shift() ?? null),
    pickDirectory: addFault('pickDirectory', () =>
      fileTransfer.isDirectoryPickCancelled
        ? null
        : { saveStagedFile: addFault('saveStagedFile', saveStagedFile) },
    ),
    openFile: addFault('openFile', (uri: string) => {
      const content = getContent(uri);
      return {
        byteCount: content.length,
        read: addFault('read', (offset: number, length: number) =>
          Uint8Array.from(content.subarray(offset, offset + length)),
        ),
        close: addFault('close', () => undefined),
      };
    }),
    createStagedFile: addFault('createStagedFile', (fileName: string) => {
      const chunks: Buffer[] = [];
      files.set(STAGING_DIRECTORY + fileName, Buffer.alloc(0));
      return {
        write: addFault('write', (bytes: Uint8Array) => void chunks.push(Buffer.from(bytes))),
        close: addFault('close', () => {
          files.set(STAGING_DIRECTORY + fileName, Buffer.concat(chunks));
        }),
      };
    }),
  };
  return fileTransfer;
}
