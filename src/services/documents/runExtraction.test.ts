import { MAX_TEXT_FILE_LENGTH } from '@/constants/documents';
import { createExtractorConnection, REPLY_TIMEOUT_MS } from './extractorConnection';
import { CHUNK_BYTE_COUNT, runExtraction } from './runExtraction';

/** Starts an extraction against a page whose replies the test sends by hand. */
function startExtraction({ byteCount = 10, readBase64 = async () => 'AAAA' } = {}) {
  const commands = [];
  const window = { runExtractorCommand: (command) => commands.push(command) };
  const connection = createExtractorConnection((script) => new Function('window', script)(window));
  const controller = new AbortController();
  const onProgress = jest.fn();
  const options = { signal: controller.signal, onProgress };
  const result = runExtraction(connection, { byteCount, readBase64 }, options);

  async function sendReplies(...replies) {
    for (const reply of replies) {
      connection.receiveMessage(JSON.stringify(reply));
      await jest.advanceTimersByTimeAsync(0);
    }
  }
  return { commands, connection, controller, onProgress, result, sendReplies };
}

const READY = { type: 'ready' };
const WRITTEN = { type: 'chunkWritten' };
const OPENED = { type: 'documentOpened', pageCount: 3 };
const createPagesReply = (...serializedPages) => ({ type: 'pagesExtracted', serializedPages });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends each chunk only after the previous one is acknowledged', async () => {
  const { commands, sendReplies } = startExtraction({ byteCount: 2 * CHUNK_BYTE_COUNT + 1 });

  await sendReplies(READY, WRITTEN);

  expect(commands.map((command) => command.offset)).toEqual([0, CHUNK_BYTE_COUNT]);
});

it('collects batches of pages and reports their progress', async () => {
  const { commands, onProgress, result, sendReplies } = startExtraction();

  await sendReplies(READY, WRITTEN, OPENED, createPagesReply('a', 'b'), createPagesReply('c'));

  expect(await result).toEqual({ ok: true, value: ['a', 'b', 'c'] });
  expect(commands.at(-1)).toEqual({ type: 'extractPages', firstPage: 3 });
  expect(onProgress.mock.calls.map(([{ fraction }]) => fraction)).toEqual([0.25, 0.75, 1]);
});

it('fails when no reply arrives within the timeout', async () => {
  const { result, sendReplies } = startExtraction();
  await sendReplies(READY);

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, errorCode: 'extractorStopped' });
});

it('restarts the timeout at each reply', async () => {
  const { result, sendReplies } = startExtraction();

  for (const reply of [READY, WRITTEN, OPENED, createPagesReply('a', 'b', 'c')]) {
    await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS - 1000);
    await sendReplies(reply);
  }

  expect(await result).toMatchObject({ ok: true });
});

it.each([
  ['the page reloads', READY],
  ['a reply is malformed', { type: 'chunkLost' }],
])('fails when %s', async (_name, reply) => {
  const { result, sendReplies } = startExtraction();

  await sendReplies(READY, reply);

  expect(await result).toEqual({ ok: false, errorCode: 'extractorStopped' });
});

it('stops without waiting for the page when cancelled', async () => {
  const { controller, result, sendReplies } = startExtraction();
  await sendReplies(READY);

  controller.abort();

  expect(await result).toEqual({ ok: false, errorCode: 'cancelled' });
  expect(jest.getTimerCount()).toBe(0);
});

it('refuses more text than a text file may hold', async () => {
  const { result, sendReplies } = startExtraction();

  await sendReplies(READY, WRITTEN, OPENED, createPagesReply('a'.repeat(MAX_TEXT_FILE_LENGTH + 1)));

  expect(await result).toEqual({ ok: false, errorCode: 'tooMuchText' });
});
