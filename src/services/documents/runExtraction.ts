import { MAX_PAGE_COUNT, MAX_TEXT_FILE_LENGTH } from '@/constants/documents';
import { createFailure, createSuccess } from '@/domain/result';
import type { ExtractionOptions, ExtractionResult } from './documentAdapters';
import { ExtractionError, type ExtractorConnection } from './extractorConnection';

/** One acknowledged chunk at a time keeps the file out of the app's memory. */
export const CHUNK_BYTE_COUNT = 768 * 1024;
const TRANSFER_SHARE_OF_PROGRESS = 0.25;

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
    onProgress({ fraction: (TRANSFER_SHARE_OF_PROGRESS * (offset + length)) / byteCount });
  }
}

async function collectPages(
  connection: ExtractorConnection,
  onProgress: ProgressListener,
): Promise<ExtractionResult> {
  const { pageCount } = await connection.sendCommand({ type: 'openDocument' }, 'documentOpened');
  if (pageCount > MAX_PAGE_COUNT) return createFailure('tooManyPages');

  const pages: string[] = [];
  let textLength = 0;
  while (pages.length < pageCount) {
    const { serializedPages } = await connection.sendCommand(
      { type: 'extractPages', firstPage: pages.length + 1 },
      'pagesExtracted',
    );
    pages.push(...serializedPages);
    textLength += serializedPages.reduce((sum, page) => sum + page.length, 0);
    if (textLength > MAX_TEXT_FILE_LENGTH) return createFailure('tooMuchText');
    onProgress({
      fraction: 1 - (1 - TRANSFER_SHARE_OF_PROGRESS) * (1 - pages.length / pageCount),
      pages: { extractedCount: pages.length, totalCount: pageCount },
    });
  }
  return createSuccess(pages);
}

/** Sends a file to an extractor page that is about to load, and collects its pages. */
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
    return await collectPages(connection, onProgress);
  } catch (error) {
    if (error instanceof ExtractionError) return createFailure(error.errorCode);
    throw error;
  }
}
