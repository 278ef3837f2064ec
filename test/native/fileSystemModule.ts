/**
 * The native half of expo-file-system, written from FileSystemPath, FileSystemFile and
 * CopyMoveStrategy in its Kotlin and Swift sources. The library's JavaScript runs on top of it.
 */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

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
  async copy(destination: FileSystemFile) {
    // The copy runs on another thread.
    await new Promise((resolve) => setTimeout(resolve));
    requireParentDirectory(destination.uri);
    if (destination.exists) throw new Error('Destination already exists');
    files.set(destination.uri, requireFile(this.uri));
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
  cacheDirectory: 'file:///app/cache/',
  documentDirectory: 'file:///app/files/',
};

/** From FileSystemLegacyReader.kt: a range applies only when both of its options are set. */
export async function readAsStringAsync(uri: string, { encoding = 'utf8', position, length }) {
  const hasRange = position !== undefined && length !== undefined;
  const content = requireFile(uri);
  return (hasRange ? content.subarray(position, position + length) : content).toString(encoding);
}

export function resetFileSystem() {
  files.clear();
  directories.clear();
}
