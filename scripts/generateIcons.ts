import path from 'node:path';
import { chromium } from '@playwright/test';
import { COLORS } from '@/constants/colors';
import { getChromiumLaunchOptions } from './chromium';
import { PROJECT_ROOT } from './generatedAssets';

const IMAGE_SIZE_PX = 1024;
const { primary, onPrimary, day } = COLORS.light;

const AIRCRAFT_PATH =
  'M0-10C1.1-10 1.6-8.6 1.6-7.4V-3.2L10 2.4V4.4L1.6 2V6.4L4 8.4V10L0 9L-4 10V8.4L-1.6 6.4V2' +
  'L-10 4.4V2.4L-1.6-3.2V-7.4C-1.6-8.6-1.1-10 0-10Z';
/** The face is an arc concentric with the tyre, and the base is level with the tyre's lowest point. */
const CHOCK_PATH = 'M15 20.5A25.4 25.4 0 0 0 24.4 7L30 20.5Z';

interface IconImage {
  fileName: string;
  /** The side of the image in drawing units. The mark lies within 35 units of the centre. */
  viewBoxSize: number;
  chockColor: string;
  backgroundColor?: string;
}

/** Android's safe zone is a circle of 66 dp in a 108 dp layer: a radius of 38 units at this size. */
const ADAPTIVE_VIEW_BOX_SIZE = 124;

const IMAGES: IconImage[] = [
  { fileName: 'icon.png', viewBoxSize: 74, chockColor: day, backgroundColor: primary },
  {
    fileName: 'adaptive-icon-foreground.png',
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    chockColor: day,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    chockColor: onPrimary,
  },
  { fileName: 'splash-icon.png', viewBoxSize: 84, chockColor: day },
];

/** Draws a chock against a tyre that has an aircraft for its hub. */
function drawMark({ viewBoxSize, chockColor, backgroundColor = 'none' }: IconImage): string {
  const origin = -viewBoxSize / 2;
  return `
    <svg viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}" style="background: ${backgroundColor}">
      <g transform="translate(-3.5 -0.5)" stroke-linejoin="round">
        <circle r="18.5" fill="none" stroke="${onPrimary}" stroke-width="7" />
        <path d="${AIRCRAFT_PATH}" transform="rotate(45) scale(1.08) translate(0 -0.4)"
          fill="${onPrimary}" stroke="${onPrimary}" stroke-width="0.6" />
        <path d="${CHOCK_PATH}" fill="${chockColor}" stroke="${chockColor}" stroke-width="3" />
      </g>
    </svg>`;
}

/** Writes the launcher and splash images to assets/. They are committed: a build needs no browser. */
async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const image of IMAGES) {
      await page.setContent(`<body style="margin: 0">${drawMark(image)}`);
      await page.screenshot({
        path: path.join(PROJECT_ROOT, 'assets', image.fileName),
        omitBackground: !image.backgroundColor,
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
