import { z } from 'zod';
import { PDF_ERROR_CODES } from '@/models/document';

/**
 * The messages between the app and the extractor page. The page sends `ready` once it has loaded,
 * then exactly one reply to each command, and the app waits for that reply before it sends more.
 */
export type ExtractorCommand =
  | { type: 'writeChunk'; byteCount: number; offset: number; base64: string }
  | { type: 'continueExtraction' };

export const extractorReplySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('chunkWritten') }),
  z.object({
    type: z.literal('progress'),
    pageCount: z.number().int().positive(),
    extractedCount: z.number(),
    laidOutCount: z.number(),
  }),
  /** The next piece of the text file. */
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('finished') }),
  z.object({ type: z.literal('failed'), errorCode: z.enum(PDF_ERROR_CODES) }),
]);
export type ExtractorReply = z.infer<typeof extractorReplySchema>;

/** The globals through which the page and the WebView reach each other. */
export interface ExtractorGlobals {
  runExtractorCommand(command: ExtractorCommand): void;
  ReactNativeWebView: { postMessage(message: string): void };
}

/** Returns the script to inject. A command holds only numbers and base64, never a name or text. */
export function formatCommandScript(command: ExtractorCommand): string {
  return `window.runExtractorCommand(${JSON.stringify(command)}); true;`;
}
