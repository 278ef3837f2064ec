import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { scaleText } from './textScale';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  largeText: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
};

const LARGE_TEXT_SCALE = 1.3;

/** SCENE_VIEWPORTS=phone,small captures only those sizes. */
const VIEWPORT_NAMES = (process.env.SCENE_VIEWPORTS ?? 'tablet,small,largeText,phone').split(',');

/** Expo's development indicator is not part of the app. */
const HIDE_DEV_OVERLAY = '.__expo_fast_refresh { display: none !important; }';

/** Long enough for a layout pass and for Paper's label and dialog animations. */
const SETTLE_DELAY_MS = 350;

/**
 * Saves the current state as screenshots/<viewport>-<theme>/<name>.png at every size in both
 * themes, and fails on a serious axe violation. `scrollTo` names text to bring into view first.
 */
export async function captureScene(
  page: Page,
  name: string,
  options: { scrollTo?: string; waitUntilDrawn?(): Promise<void> } = {},
) {
  // Leaves no control in its hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewportName of VIEWPORT_NAMES) {
      await page.setViewportSize(VIEWPORTS[viewportName]);
      const restoreText = viewportName === 'largeText' ? await enlargeText(page) : undefined;
      if (options.scrollTo) {
        await page
          .getByText(options.scrollTo, { exact: true })
          .filter({ visible: true })
          .last()
          .evaluate((element) => {
            element.style.scrollMarginTop = '64px';
            element.scrollIntoView({ block: 'start' });
          });
      }
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await options.waitUntilDrawn?.();
      await page.screenshot({
        path: `screenshots/${viewportName}-${colorScheme}/${name}.png`,
        style: HIDE_DEV_OVERLAY,
      });
      await restoreText?.();
    }
    await page.setViewportSize(VIEWPORTS.phone);
    expect.soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }
}

/** Waits for the layout of the new width, since a later render would have unscaled text. */
async function enlargeText(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return scaleText(page, LARGE_TEXT_SCALE);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}
