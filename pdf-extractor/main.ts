// Defines globalThis.pdfjsWorker, which pdf.js then runs in this page instead of fetching a worker.
// A WebView has its own process, so the app's interface is not blocked.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type {
  ExtractorCommand,
  ExtractorGlobals,
  ExtractorReply,
} from '@/services/documents/extractorProtocol';
import { extractText } from './extractText';

const globals = window as Window & typeof globalThis & ExtractorGlobals;
let fileBytes = new Uint8Array();
let extraction: ReturnType<typeof extractText> | undefined;

function writeChunk(byteCount: number, offset: number, base64: string): void {
  if (offset === 0) fileBytes = new Uint8Array(byteCount);
  const chunk = atob(base64);
  for (let index = 0; index < chunk.length; index++) {
    fileBytes[offset + index] = chunk.charCodeAt(index);
  }
}

async function runCommand(command: ExtractorCommand): Promise<ExtractorReply> {
  switch (command.type) {
    case 'writeChunk':
      writeChunk(command.byteCount, command.offset, command.base64);
      return { type: 'chunkWritten' };
    case 'continueExtraction':
      extraction ??= extractText(fileBytes);
      return (await extraction.next()).value;
  }
}

function sendReply(reply: ExtractorReply): void {
  globals.ReactNativeWebView.postMessage(JSON.stringify(reply));
}

function sendFailure(error: unknown): void {
  const isPasswordError = error instanceof Error && error.name === 'PasswordException';
  sendReply({ type: 'failed', errorCode: isPasswordError ? 'passwordProtected' : 'unreadable' });
}

globals.runExtractorCommand = (command) => void runCommand(command).then(sendReply, sendFailure);
window.addEventListener('load', () => sendReply({ type: 'ready' }));
