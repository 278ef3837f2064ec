import type { Page } from '@playwright/test';

/**
 * Emulates the system's font scale, which react-native-web lacks, within each text's
 * `maxFontSizeMultiplier`. Resolves to a function that restores the sizes.
 */
export async function scaleText(page: Page, fontScale: number) {
  const previousStyles = await page.evaluateHandle((scale) => {
    function findScaleLimit(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    // Every size is read before any is changed, because nested text inherits it.
    const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, cssText: element.style.cssText };
      },
    );
    for (const { element, fontSize, lineHeight } of texts) {
      const factor = Math.min(scale, findScaleLimit(element));
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    return texts;
  }, fontScale);

  return () =>
    previousStyles.evaluate((texts) => {
      for (const { element, cssText } of texts) element.style.cssText = cssText;
    });
}
