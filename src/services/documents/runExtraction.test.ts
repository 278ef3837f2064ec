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
const FINISHED = { type: 'finished' };
const createProgress = (extractedCount, laidOutCount) => ({
  type: 'progress',
  pageCount: 4,
  extractedCount,
  laidOutCount,
});
const createText = (text) => ({ type: 'text', text });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends each chunk only after the previous one is acknowledged', async () => {
  const { commands, sendReplies } = startExtraction({ byteCount: 2 * CHUNK_BYTE_COUNT + 1 });

  await sendReplies(READY, WRITTEN);

  expect(commands.map((command) => command.offset)).toEqual([0, CHUNK_BYTE_COUNT]);
});

it('joins the pieces of the text file', async () => {
  const { result, sendReplies } = startExtraction();

  await sendReplies(
    READY,
    WRITTEN,
    createProgress(4, 0),
    createText('ab'),
    createText('c'),
    FINISHED,
  );

  expect(await result).toEqual({ ok: true, value: 'abc' });
});

it('reports the progress of transfer, extraction and layout', async () => {
  const { onProgress, sendReplies } = startExtraction();

  await sendReplies(READY, WRITTEN, createProgress(4, 0), createProgress(4, 4));

  expect(onProgress.mock.calls.map(([{ fraction }]) => fraction)).toEqual(
    [0.2, 0.85, 1].map((fraction) => expect.closeTo(fraction)),
  );
});

it('fails when no reply arrives within the timeout', async () => {
  const { result, sendReplies } = startExtraction();
  await sendReplies(READY);

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, errorCode: 'extractorStopped' });
});

it('restarts the timeout at each reply', async () => {
  const { result, sendReplies } = startExtraction();

  for (const reply of [READY, WRITTEN, createText('a'), FINISHED]) {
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

it("passes on the page's refusal", async () => {
  const { result, sendReplies } = startExtraction();

  await sendReplies(READY, WRITTEN, { type: 'failed', errorCode: 'tooMuchText' });

  expect(await result).toEqual({ ok: false, errorCode: 'tooMuchText' });
});
