import type { ExtractionErrorCode } from '@/models/document';
import {
  type ExtractorCommand,
  type ExtractorReply,
  extractorReplySchema,
  formatCommandScript,
} from './extractorProtocol';

export const REPLY_TIMEOUT_MS = 60_000;
/** Timers stop while the app is in the background, so the timeout counts ticks, not clock time. */
const TIMEOUT_TICK_MS = 1000;

type StopCode = ExtractionErrorCode | 'cancelled';
type ReplyType = ExtractorReply['type'];
type ReplyOf<Type extends ReplyType> = Extract<ExtractorReply, { type: Type }>;

export class ExtractionError extends Error {
  constructor(readonly errorCode: StopCode) {
    super(`Text extraction failed with errorCode ${errorCode}`);
  }
}

/** The app's end of the conversation with one load of the extractor page. */
export interface ExtractorConnection {
  /** Rejects with an `ExtractionError` on any other reply, on a timeout and after `closeConnection`. */
  waitForReply<Type extends ReplyType>(...types: Type[]): Promise<ReplyOf<Type>>;
  sendCommand<Type extends ReplyType>(
    command: ExtractorCommand,
    ...replyTypes: Type[]
  ): Promise<ReplyOf<Type>>;
  receiveMessage(message: string): void;
  closeConnection(errorCode: StopCode): void;
}

function parseReply(message: string): ExtractorReply | ExtractionError {
  try {
    const reply = extractorReplySchema.parse(JSON.parse(message));
    return reply.type === 'failed' ? new ExtractionError(reply.errorCode) : reply;
  } catch {
    return new ExtractionError('extractorStopped');
  }
}

export function createExtractorConnection(
  injectScript: (script: string) => void,
): ExtractorConnection {
  let settlePendingReply: ((outcome: ExtractorReply | ExtractionError) => void) | undefined;
  let closeError: ExtractionError | undefined;

  function closeConnection(errorCode: StopCode): void {
    closeError ??= new ExtractionError(errorCode);
    settlePendingReply?.(closeError);
  }

  async function waitForReply<Type extends ReplyType>(...types: Type[]): Promise<ReplyOf<Type>> {
    if (closeError) throw closeError;
    let elapsedMs = 0;
    const timer = setInterval(() => {
      elapsedMs += TIMEOUT_TICK_MS;
      if (elapsedMs >= REPLY_TIMEOUT_MS) closeConnection('extractorStopped');
    }, TIMEOUT_TICK_MS);
    const outcome = await new Promise<ExtractorReply | ExtractionError>((resolve) => {
      settlePendingReply = resolve;
    });
    clearInterval(timer);
    if (outcome instanceof ExtractionError) throw outcome;
    // For example `ready`, when the system reloads the page halfway.
    if (!types.some((type) => type === outcome.type)) throw new ExtractionError('extractorStopped');
    return outcome as ReplyOf<Type>;
  }

  return {
    waitForReply,
    sendCommand(command, ...replyTypes) {
      const reply = waitForReply(...replyTypes);
      if (!closeError) injectScript(formatCommandScript(command));
      return reply;
    },
    receiveMessage: (message) => settlePendingReply?.(parseReply(message)),
    closeConnection,
  };
}
