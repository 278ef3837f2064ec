import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileTransfer } from '@/services/files/fileTransfer';
import { numberFileName } from '@/services/files/numberFileName';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import { deleteIfExists, getStagedFile } from './documents/nativeFileStore';

/** Android's code, then iOS's. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
const DESTINATION_EXISTS_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** A failed copy returns no URI. A local Android document's URI ends with its encoded path. */
function deletePartialCopy(directory: Directory, fileName: string): void {
  const partialCopy = directory.list().find(({ name }) => name === fileName);
  partialCopy?.delete();
}

/** Resolves to `false`, having written nothing, if `directory` has a file of the same name. */
async function copyIfAbsent(file: File, directory: Directory): Promise<boolean> {
  // An Android document cannot be addressed by name. There the copy itself reports the conflict.
  if (Platform.OS === 'ios' && new File(directory, file.name).exists) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (getErrorCode(error) === DESTINATION_EXISTS_CODE) return false;
    deletePartialCopy(directory, file.name);
    throw error;
  }
}

/**
 * A native copy is the one write that suits every Android provider. A file handle on a content://
 * URI drops its ParcelFileDescriptor, whose finalizer closes the file, and appending is optional.
 */
async function saveStagedFile(directory: Directory, fileName: string): Promise<string> {
  const stagedFile = getStagedFile(fileName);
  for (let copyNumber = 2; !(await copyIfAbsent(stagedFile, directory)); copyNumber++) {
    stagedFile.rename(numberFileName(fileName, copyNumber));
  }
  return stagedFile.name;
}

/** A file handle blocks the JavaScript thread, so each read and write yields first. */
export const nativeFileTransfer: FileTransfer = {
  async pickFile(mimeTypes) {
    // The picker's cache copy would be made on the UI thread, before the size can be checked.
    const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      byteCount: asset.size ?? undefined,
      async release() {
        // iOS always hands over a temporary copy. On Android the URI is the user's own file.
        if (Platform.OS === 'ios') deleteIfExists(new File(asset.uri));
      },
    };
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { saveStagedFile: (fileName) => saveStagedFile(directory, fileName) };
    } catch (error) {
      if (PICKER_CANCELLED_CODES.includes(getErrorCode(error))) return null;
      throw error;
    }
  },

  async openFile(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      async read(offset, length) {
        await yieldToEventLoop();
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async createStagedFile(fileName) {
    const file = getStagedFile(fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      async write(bytes) {
        await yieldToEventLoop();
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
};
