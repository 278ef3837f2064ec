import { writeTextFile } from '@/domain/documents/textFileWriter';
import type { TextPage } from '@/models/documentText';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

export const VERSION_1_PREFIX = '{"version":1,';
const PAGES_PER_TASK = 10;

/**
 * Converts a text file of version 1: a header line, then for each page a line of search text and a
 * line with its `TextPage`. Rejects when `content` is truncated.
 */
export async function upgradeTextContent(content: string): Promise<string> {
  const [header, ...lines] = content.split('\n');
  const pageLines = lines.filter((_line, index) => index % 2 === 1);
  if (header !== JSON.stringify({ version: 1, pageCount: pageLines.length })) {
    throw new Error(`Text file with header ${header} has ${pageLines.length} pages`);
  }
  const pages: TextPage[] = [];
  for (const line of pageLines) {
    pages.push(JSON.parse(line));
    if (pages.length % PAGES_PER_TASK === 0) await yieldToEventLoop();
  }
  const steps = writeTextFile(pages);
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (step.value % PAGES_PER_TASK === 0) await yieldToEventLoop();
  }
  return step.value;
}
