import { strFromU8, ZipPassThrough } from 'fflate';
import type { FileReader } from '@/services/files/fileTransfer';
import { forEachChunk } from '@/services/files/stagedTransfer';
import { BackupError } from './backupError';

// fflate's streaming reader checks no CRC, and finds the end of an entry by searching for a
// signature, which the bytes of a PDF can contain. So entries are located through the central
// directory. The sizes and offsets are those of PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 };
const CENTRAL_HEADER = { size: 46, crc: 16, byteCount: 20, nameLength: 28, headerOffset: 42 };
const END_RECORD = { size: 22, signature: 0x06054b50, directorySize: 12, directoryOffset: 16 };

const MAX_DIRECTORY_BYTE_COUNT = 8 * 1024 * 1024;

export interface ZipEntry {
  name: string;
  crc: number;
  byteCount: number;
  headerOffset: number;
}

/** Whether the archive's first entry is `name`. It also answers for a truncated archive. */
export async function startsWithEntry(reader: FileReader, name: string): Promise<boolean> {
  return strFromU8(await reader.read(LOCAL_HEADER.size, name.length), true) === name;
}

/** Lists the entries of an archive from `createZipWriter`, which has no comment or extra field. */
export async function listZipEntries(reader: FileReader): Promise<ZipEntry[]> {
  const endOffset = reader.byteCount - END_RECORD.size;
  const endRecord = await readRange(reader, endOffset, END_RECORD.size);
  const directorySize = endRecord.getUint32(END_RECORD.directorySize, true);
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  const isValid =
    endRecord.getUint32(0, true) === END_RECORD.signature &&
    directorySize <= MAX_DIRECTORY_BYTE_COUNT &&
    directoryOffset + directorySize === endOffset;
  if (!isValid) throw new BackupError('damaged', 'in the end of central directory record');

  const directory = await readRange(reader, directoryOffset, directorySize);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + CENTRAL_HEADER.size <= directorySize) {
    const nameOffset = offset + CENTRAL_HEADER.size;
    const nameEnd = nameOffset + directory.getUint16(offset + CENTRAL_HEADER.nameLength, true);
    const { buffer, byteOffset } = directory;
    entries.push({
      name: strFromU8(new Uint8Array(buffer, byteOffset).subarray(nameOffset, nameEnd), true),
      crc: directory.getUint32(offset + CENTRAL_HEADER.crc, true),
      byteCount: directory.getUint32(offset + CENTRAL_HEADER.byteCount, true),
      headerOffset: directory.getUint32(offset + CENTRAL_HEADER.headerOffset, true),
    });
    offset = nameEnd;
  }
  if (offset !== directorySize) throw new BackupError('damaged', 'in the central directory');
  return entries;
}

/** Passes each chunk of `entry` to `onChunk`, then rejects if their CRC is wrong. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const { byteCount, headerOffset } = entry;
  const header = await readRange(reader, headerOffset, LOCAL_HEADER.size);
  const contentOffset =
    headerOffset +
    LOCAL_HEADER.size +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  assertRange(reader, contentOffset, byteCount);
  const read: FileReader['read'] = (offset, length) =>
    reader.read(contentOffset + offset, Math.min(length, byteCount - offset));

  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;
  await forEachChunk({ ...reader, byteCount, read }, (chunk) => {
    checksum.push(chunk);
    return onChunk(chunk);
  });
  checksum.push(new Uint8Array(), true);
  if (checksum.crc >>> 0 !== entry.crc) throw new BackupError('damaged', `in "${entry.name}"`);
}

async function readRange(reader: FileReader, offset: number, length: number): Promise<DataView> {
  assertRange(reader, offset, length);
  const { buffer, byteOffset, byteLength } = await reader.read(offset, length);
  return new DataView(buffer, byteOffset, byteLength);
}

function assertRange({ byteCount }: FileReader, offset: number, length: number): void {
  if (offset >= 0 && offset + length <= byteCount) return;
  throw new BackupError('damaged', `at offset ${offset}: the file has ${byteCount} bytes`);
}
