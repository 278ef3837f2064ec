import { createFailure, createSuccess } from '@/domain/result';
import type { ExtractionOptions, ExtractionResult } from './documentAdapters';
import { ExtractionError, type ExtractorConnection } from './extractorConnection';

/** One acknowledged chunk at a time keeps the file out of the app's memory. */
export const CHUNK_BYTE_COUNT = 768 * 1024;
const PROGRESS_SHARES = { transfer: 0.2, extraction: 0.65, layout: 0.15 };

export interface ChunkSource {
  byteCount: number;
  readBase64(offset: number, length: number): Promise<string>;
}

type ProgressListener = ExtractionOptions['onProgress'];

async function transferFile(
  connection: ExtractorConnection,
  { byteCount, readBase64 }: ChunkSource,
  onProgress: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const base64 = await readBase64(offset, length);
    await connection.sendCommand({ type: 'writeChunk', byteCount, offset, base64 }, 'chunkWritten');
    onProgress({ fraction: (PROGRESS_SHARES.transfer * (offset + length)) / byteCount });
  }
}

async function collectText(
  connection: ExtractorConnection,
  onProgress: ProgressListener,
): Promise<string> {
  const chunks: string[] = [];
  for (;;) {
    const command = { type: 'continueExtraction' } as const;
    const reply = await connection.sendCommand(command, 'progress', 'text', 'finished');
    if (reply.type === 'finished') return chunks.join('');
    if (reply.type === 'text') {
      chunks.push(reply.text);
    } else {
      const { pageCount, extractedCount, laidOutCount } = reply;
      const { transfer, extraction, layout } = PROGRESS_SHARES;
      const fraction = transfer + (extraction * extractedCount + layout * laidOutCount) / pageCount;
      onProgress({ fraction, pages: { extractedCount, totalCount: pageCount } });
    }
  }
}

/** Sends a file to an extractor page that is about to load, and collects its text file. */
export async function runExtraction(
  connection: ExtractorConnection,
  source: ChunkSource,
  { signal, onProgress }: ExtractionOptions,
): Promise<ExtractionResult> {
  if (signal.aborted) return createFailure('cancelled');
  signal.addEventListener('abort', () => connection.closeConnection('cancelled'));
  try {
    await connection.waitForReply('ready');
    await transferFile(connection, source, onProgress);
    return createSuccess(await collectText(connection, onProgress));
  } catch (error) {
    if (error instanceof ExtractionError) return createFailure(error.errorCode);
    throw error;
  }
}
