import type { Page } from '@playwright/test';
import { toMin } from '../today/dutyBuilders';

/** Runs the page's clock forward to the first second of `time`, which fires the minute's timer. */
export async function advanceClockTo(page: Page, time: string) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.fastForward(toMin(time) * 60_000 - nowMs + 1000);
}
