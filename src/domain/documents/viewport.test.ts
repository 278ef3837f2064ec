import fc from 'fast-check';
import {
  clampViewport,
  convertToPagePoint,
  getSwipeStep,
  layOutPage,
  revealRect,
  zoomAround,
} from './viewport';

// The page is 400 x 800 at zoom 1, with a margin of 8.
const layout = layOutPage({ width: 416, height: 500 }, { width: 100, height: 200 }, 1);
const topLeft = { x: 8, y: 8, zoom: 1 };

it('converts a container point to page fractions at any zoom', () => {
  const viewport = { x: -200, y: -300, zoom: 2 };

  expect(convertToPagePoint({ x: 200, y: 100 }, viewport, layout)).toEqual({ x: 0.5, y: 0.25 });
});

it('keeps the page point under the focus while zooming', () => {
  const focus = { x: 108, y: 208 };

  const zoomed = zoomAround(topLeft, focus, 2, layout);

  expect(convertToPagePoint(focus, zoomed, layout)).toEqual({ x: 0.25, y: 0.25 });
});

it.each([
  [0.2, 1],
  [9, 2.5],
])('clamps zoom %d to %d', (requestedZoom, expected) => {
  expect(zoomAround(topLeft, { x: 0, y: 0 }, requestedZoom, layout).zoom).toBe(expected);
});

it('stops panning at the margin', () => {
  expect(clampViewport({ x: 99, y: -999, zoom: 1 }, layout)).toEqual({ x: 8, y: -308, zoom: 1 });
});

it('centres a page that is shorter than the container', () => {
  const landscapeLayout = layOutPage(layout.container, { width: 200, height: 100 }, 1);

  expect(clampViewport(topLeft, landscapeLayout).y).toBe(150);
});

it('centres a rectangle that is out of view', () => {
  const rect = { x: 0.1, y: 0.65, w: 0.5, h: 0.025 };

  expect(revealRect(topLeft, rect, layout)).toEqual({ x: 8, y: -280, zoom: 1 });
});

it('does not move for a rectangle that is in view', () => {
  expect(revealRect(topLeft, { x: 0.1, y: 0.5, w: 0.5, h: 0.025 }, layout)).toEqual(topLeft);
});

it.each([
  ['a drag to the left', topLeft, { x: -80, y: 10 }, 1],
  ['a drag to the right', topLeft, { x: 80, y: 10 }, -1],
  ['a short drag', topLeft, { x: -30, y: 0 }, 0],
  ['a mostly vertical drag', topLeft, { x: -80, y: 120 }, 0],
  ['a pan across a zoomed page', { x: -100, y: 8, zoom: 2 }, { x: -400, y: 0 }, 0],
  ['a drag from the edge of a zoomed page', { x: -392, y: 8, zoom: 2 }, { x: -80, y: 0 }, 1],
])('returns the page step of %s', (_name, start, drag, expected) => {
  expect(getSwipeStep(start, drag, layout)).toBe(expected);
});

it("draws any page on any screen within Android's 120 tiles of 256 pixels", () => {
  const lengthArbitrary = fc.integer({ min: 50, max: 3000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 320, max: 1400 }),
      fc.record({ width: lengthArbitrary, height: lengthArbitrary }),
      fc.constantFrom(1, 2, 2.625, 2.75, 3, 3.5),
      (width, pageSize, pixelRatio) => {
        const { page, renderScale } = layOutPage({ width, height: 800 }, pageSize, pixelRatio);

        const countTiles = (length) =>
          Math.ceil(Math.ceil(length * renderScale * pixelRatio) / 256);
        expect(countTiles(page.width) * countTiles(page.height)).toBeLessThanOrEqual(120);
      },
    ),
    { seed: 15 },
  );
});

it('zooms the guide on a 1080-pixel phone only while it has 2 pixels per dp', () => {
  const { page, maxZoom } = layOutPage({ width: 360, height: 600 }, { width: 360, height: 640 }, 3);

  // 8 by 15 tiles cover it, so it is drawn 2,044 pixels wide.
  expect(page.width * maxZoom * 2).toBeCloseTo(2044);
});
