import { z } from 'zod';

/**
 * The messages between the app and the extractor page. The page sends `ready` once it has loaded,
 * then exactly one reply to each command, and the app waits for that reply before it sends more.
 */
export type ExtractorCommand =
  | { type: 'writeChunk'; byteCount: number; offset: number; base64: string }
  | { type: 'openDocument' }
  | { type: 'extractPages'; firstPage: number };

export const extractorReplySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('chunkWritten') }),
  z.object({ type: z.literal('documentOpened'), pageCount: z.number().int().positive() }),
  z.object({ type: z.literal('pagesExtracted'), serializedPages: z.array(z.string()).min(1) }),
  z.object({ type: z.literal('failed'), errorCode: z.enum(['passwordProtected', 'unreadable']) }),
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
