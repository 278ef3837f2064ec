import { Platform } from 'react-native';

/**
 * The native half of expo-file-system, written from FileSystemPath, FileSystemFile,
 * FileSystemFileHandle and CopyMoveStrategy in its Kotlin and Swift sources. The library's JavaScript runs on top of it.
 */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

/** An Android provider that serves its documents through a pipe. */
export const STREAMING_PROVIDER = 'content://com.example.cloud/';

export const deviceState = {
  /** What the directory picker returns. With `null`, the user cancels. */
  pickedDirectoryUri: null as string | null,
  /** A copy into a directory writes one byte, then fails. */
  isDestinationFull: false,
  openHandleCount: 0,
};

/** Expo derives `code` from the name of the native exception class. */
function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

class FileSystemFileHandle {
  offset = 0;
  isOpen = true;
  uri: string;
  mode: string;
  constructor(uri: string, mode: string) {
    this.uri = uri;
    this.mode = mode;
    deviceState.openHandleCount++;
  }
  requireMode(mode: string) {
    if (!this.isOpen) throw new Error('file handle is closed');
    if (!this.mode.includes(mode)) throw new Error(`File opened in mode ${this.mode}`);
  }
  readBytes(length: number) {
    this.requireMode('r');
    const bytes = requireFile(this.uri).subarray(this.offset, this.offset + length);
    this.offset += bytes.length;
    return Uint8Array.from(bytes);
  }
  writeBytes(bytes: Uint8Array) {
    this.requireMode('w');
    const content = requireFile(this.uri);
    const end = this.offset + bytes.length;
    files.set(
      this.uri,
      Buffer.concat([content.subarray(0, this.offset), bytes, content.subarray(end)]),
    );
    this.offset = end;
  }
  close() {
    this.isOpen = false;
    deviceState.openHandleCount--;
  }
}

function requireFile(uri: string) {
  const content = files.get(uri);
  if (!content) throw new Error(`uri '${uri}' does not exist`);
  return content;
}

function requireParentDirectory(uri: string) {
  if (!directories.has(uri.slice(0, uri.lastIndexOf('/') + 1))) {
    throw new Error('The destination path does not exist');
  }
}

class FileSystemFile {
  uri: string;
  constructor(uri: string) {
    this.uri = uri;
  }
  validatePath() {}
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? null;
  }
  async text() {
    return requireFile(this.uri).toString();
  }
  write(content: string) {
    requireParentDirectory(this.uri);
    files.set(this.uri, Buffer.from(content));
  }
  delete() {
    requireFile(this.uri);
    files.delete(this.uri);
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('Unable to create: it already exists');
    this.write('');
  }
  open(mode = 'rw') {
    requireFile(this.uri);
    return new FileSystemFileHandle(this.uri, mode);
  }
  rename(newName: string) {
    const newUri = this.uri.replace(/[^/]+$/, newName);
    files.set(newUri, requireFile(this.uri));
    this.delete();
    this.uri = newUri;
  }
  copyIntoDirectory(directory: FileSystemDirectory) {
    const uri = directory.getChildPrefix() + this.uri.split('/').at(-1);
    if (files.has(uri)) {
      throw Platform.OS === 'android'
        ? createCodedError('ERR_DESTINATION_ALREADY_EXISTS')
        : new Error('An item with the same name already exists');
    }
    const content = requireFile(this.uri);
    files.set(uri, deviceState.isDestinationFull ? content.subarray(0, 1) : content);
    if (deviceState.isDestinationFull) throw new Error('No space left on device');
  }
  async copy(destination: FileSystemFile | FileSystemDirectory) {
    // The copy runs on another thread.
    await new Promise((resolve) => setTimeout(resolve));
    if (destination instanceof FileSystemDirectory) return this.copyIntoDirectory(destination);
    requireParentDirectory(destination.uri);
    if (destination.exists) throw new Error('Destination already exists');
    // From copyFileViaChannel: a pipe's channel has size 0, and copying 0 bytes counts as success.
    const content = requireFile(this.uri);
    files.set(destination.uri, this.uri.startsWith(STREAMING_PROVIDER) ? Buffer.alloc(0) : content);
  }
  async move(destination: FileSystemFile) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }
}

class FileSystemDirectory {
  uri: string;
  constructor(uri: string) {
    this.uri = uri.endsWith('/') ? uri : `${uri}/`;
  }
  validatePath() {}
  get exists() {
    return directories.has(this.uri);
  }
  /** A document of an Android tree is not addressed by appending its name to the tree's URI. */
  getChildPrefix() {
    const treeId = /^content:.*\/tree\/([^/]+)\/$/.exec(this.uri)?.[1];
    return treeId ? `${this.uri}document/${treeId}%2F` : this.uri;
  }
  listAsRecords() {
    const uris = [...files.keys()].filter((uri) => uri.startsWith(this.getChildPrefix()));
    return uris.map((uri) => ({ uri, isDirectory: false }));
  }
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Unable to create: it already exists');
    directories.add(this.uri);
  }
  delete() {
    if (!directories.delete(this.uri)) throw new Error(`uri '${this.uri}' does not exist`);
    for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
  }
}

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  async pickDirectoryAsync() {
    if (deviceState.pickedDirectoryUri)
      return new FileSystemDirectory(deviceState.pickedDirectoryUri);
    throw createCodedError(
      Platform.OS === 'android' ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED',
    );
  },
  cacheDirectory: 'file:///app/cache/',
  documentDirectory: 'file:///app/files/',
};

/** From FileSystemLegacyReader.kt: a range applies only when both of its options are set. */
export async function readAsStringAsync(uri: string, { encoding = 'utf8', position, length }) {
  const hasRange = position !== undefined && length !== undefined;
  const content = requireFile(uri);
  return (hasRange ? content.subarray(position, position + length) : content).toString(encoding);
}

/** From FileSystemLegacyModule.kt: a content URI is read as a stream, to its end. */
export async function copyAsync({ from, to }) {
  requireParentDirectory(to);
  files.set(to, requireFile(from));
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
  Object.assign(deviceState, {
    pickedDirectoryUri: null,
    isDestinationFull: false,
    openHandleCount: 0,
  });
}
