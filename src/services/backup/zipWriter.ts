import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { FileReader, FileWriter } from '@/services/files/fileTransfer';
import { forEachChunk } from '@/services/files/stagedTransfer';

/** Writes a ZIP archive one entry at a time, holding one chunk in memory. */
export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  addFile(name: string, reader: FileReader, onChunk: (byteCount: number) => void): Promise<void>;
  end(): Promise<void>;
}

/** Entries are not compressed: PDFs already are, and deflating in JavaScript blocks the interface. */
export function createZipWriter(write: FileWriter['write']): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await write(chunk);
  }

  function startEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    return entry;
  }

  return {
    addText(name, text) {
      startEntry(name).push(strToU8(text), true);
      return flushChunks();
    },

    async addFile(name, reader, onChunk) {
      const entry = startEntry(name);
      await forEachChunk(reader, async (chunk) => {
        entry.push(chunk);
        await flushChunks();
        onChunk(chunk.length);
      });
      entry.push(new Uint8Array(), true);
    },

    end() {
      zip.end();
      return flushChunks();
    },
  };
}
