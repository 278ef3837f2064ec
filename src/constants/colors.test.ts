import { COLORS, type ColorToken } from './colors';

/** WCAG 2.2, "relative luminance". */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON_CONTAINER: [ColorToken, ColorToken][] = [
  ['onPrimaryContainer', 'primaryContainer'],
  ['standby', 'standbyContainer'],
  ['ground', 'groundContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onSurfaceVariant', 'background'],
];

describe.each(['light', 'dark'] as const)('the %s theme', (theme) => {
  it.each(TEXT_ON_CONTAINER)('gives %s on %s a contrast of at least 4.5', (text, container) => {
    const luminances = [text, container].map((token) => getLuminance(COLORS[theme][token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
