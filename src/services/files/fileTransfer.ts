import type { PickedFile } from '@/services/documents/documentAdapters';

export interface FileReader {
  byteCount: number;
  /** Reads up to `length` bytes from `offset`. The result is empty at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  /** Appends `bytes` to the file. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface PickedDirectory {
  /**
   * Copies a staged file into the directory and resolves to its name there, which is numbered if
   * `fileName` exists. It never overwrites a file, and removes a partial copy.
   */
  saveStagedFile(fileName: string): Promise<string>;
}

/**
 * Moves files in and out of the app through the system's pickers, by way of the file store's
 * staging directory. Every method rejects when the file system fails.
 */
export interface FileTransfer {
  /** Resolves to `null` when the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>;
  /** Resolves to `null` when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Opens a staged file or a document. A picked file may be a pipe, so it is staged first. */
  openFile(uri: string): Promise<FileReader>;
  /** Creates an empty file in the staging directory, replacing one of the same name. */
  createStagedFile(fileName: string): Promise<FileWriter>;
}
