import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { FileStore, PickedFile, StagedFile } from '@/services/documents/documentAdapters';
import type { FileReader, FileTransfer, FileWriter, PickedDirectory } from './fileTransfer';

const PICKED_FILE_NAME = 'picked-file';
const CHUNK_BYTE_COUNT = 256 * 1024;

export interface FileAdapters {
  fileStore: FileStore;
  fileTransfer: FileTransfer;
}

/** A leftover in the cache is harmless, so a failed clean-up does not replace the task's outcome. */
async function cleanUp(...steps: (() => Promise<void>)[]): Promise<void> {
  for (const step of steps) await step().catch(() => undefined);
}

/** Runs `readContent` on an open staged file or document, and closes it. */
export async function readFile<Value>(
  { fileTransfer }: FileAdapters,
  uri: string,
  readContent: (reader: FileReader) => Promise<Value>,
): Promise<Value> {
  const reader = await fileTransfer.openFile(uri);
  try {
    return await readContent(reader);
  } finally {
    await cleanUp(reader.close);
  }
}

/** Passes each chunk of the file to `onChunk`, in order. */
export async function forEachChunk(
  reader: FileReader,
  onChunk: (chunk: Uint8Array, isLast: boolean) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTE_COUNT) {
    const isLast = offset + CHUNK_BYTE_COUNT >= reader.byteCount;
    await onChunk(await reader.read(offset, CHUNK_BYTE_COUNT), isLast);
  }
}

/**
 * Runs `readContent` on a local copy of `pickedFile`, then empties the staging directory.
 * The size is checked twice, because a provider may report none before the copy.
 */
export async function readPickedFile<Value>(
  adapters: FileAdapters,
  pickedFile: PickedFile,
  maxByteCount: number,
  readContent: (reader: FileReader, stagedFile: StagedFile) => Promise<Value>,
): Promise<Result<Value, 'tooLarge'>> {
  const { fileStore } = adapters;
  try {
    if ((pickedFile.byteCount ?? 0) > maxByteCount) return createFailure('tooLarge');
    await fileStore.clearStaging();
    const stagedFile = await fileStore.stageCopy(pickedFile.uri, PICKED_FILE_NAME);
    if (stagedFile.byteCount > maxByteCount) return createFailure('tooLarge');
    return createSuccess(
      await readFile(adapters, stagedFile.uri, (reader) => readContent(reader, stagedFile)),
    );
  } finally {
    await cleanUp(pickedFile.release, fileStore.clearStaging);
  }
}

/** Creates a staged file with what `writeContent` writes, and closes it. */
export async function writeStagedFile(
  { fileTransfer }: FileAdapters,
  fileName: string,
  writeContent: (write: FileWriter['write']) => Promise<void>,
): Promise<void> {
  const writer = await fileTransfer.createStagedFile(fileName);
  try {
    await writeContent(writer.write);
  } finally {
    await writer.close();
  }
}

/**
 * Saves what `writeContent` writes in `directory`, and resolves to the file's name there.
 * The file appears only once it is complete: to cancel, reject `writeContent`.
 */
export async function saveFile(
  adapters: FileAdapters,
  directory: PickedDirectory,
  fileName: string,
  writeContent: (write: FileWriter['write']) => Promise<void>,
): Promise<string> {
  try {
    await writeStagedFile(adapters, fileName, writeContent);
    return await directory.saveStagedFile(fileName);
  } finally {
    await cleanUp(adapters.fileStore.clearStaging);
  }
}
