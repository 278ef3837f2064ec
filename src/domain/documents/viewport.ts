import type { PageRect } from '@/models/documentText';
import type { Point } from './pageGeometry';

// The functions marked 'worklet' also run in gesture callbacks, on the UI thread.

export const MIN_ZOOM = 1;
export const DOUBLE_TAP_ZOOM = 2.5;
const PAGE_MARGIN = 8;

const PREFERRED_RENDER_SCALE = 2.5;
/** AndroidPdfViewer renders a view in tiles, and leaves those past this count blurred. */
const MAX_TILE_COUNT = 120;
const TILE_PIXELS = 256;
/** Keeps a rounded-up view size from starting another row or column of tiles. */
const TILE_MARGIN_PIXELS = 4;
/** Text drawn at this many pixels per dp still looks sharp. */
const SHARP_PIXEL_RATIO = 2;

export interface Size {
  width: number;
  height: number;
}

/** In density-independent pixels. `page` is the page's size at zoom 1. */
export interface PageLayout {
  container: Size;
  page: Size;
  /** How much larger than `page` it is drawn, so that zooming in stays sharp. */
  renderScale: number;
  maxZoom: number;
}

/** The page is scaled by `zoom`, and its top left corner is at (`x`, `y`) in the container. */
export interface Viewport extends Point {
  zoom: number;
}

export type OffsetRange = [minimum: number, maximum: number];

/** Returns the largest scale at which some grid of at most MAX_TILE_COUNT tiles covers `page`. */
function getMaxRenderScale(page: Size, pixelRatio: number): number {
  const getScale = (tileCount: number, length: number): number =>
    (tileCount * TILE_PIXELS - TILE_MARGIN_PIXELS) / (length * pixelRatio);
  const scales = Array.from({ length: MAX_TILE_COUNT }, (_scale, index) => {
    const columnCount = index + 1;
    const rowCount = Math.floor(MAX_TILE_COUNT / columnCount);
    return Math.min(getScale(columnCount, page.width), getScale(rowCount, page.height));
  });
  return Math.max(...scales);
}

/** Fits the page's width to the container, on a screen with `pixelRatio` pixels per dp. */
export function layOutPage(container: Size, pageSize: Size, pixelRatio: number): PageLayout {
  const width = container.width - 2 * PAGE_MARGIN;
  const page = { width, height: (width * pageSize.height) / pageSize.width };
  const renderScale = Math.min(PREFERRED_RENDER_SCALE, getMaxRenderScale(page, pixelRatio));
  const maxZoom = Math.max(MIN_ZOOM, renderScale * Math.max(1, pixelRatio / SHARP_PIXEL_RATIO));
  return { container, page, renderScale, maxZoom };
}

function clampValue(value: number, [minimum, maximum]: OffsetRange): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the offsets that keep the page in view along one axis. A page that fits is centred. */
export function getOffsetRange(containerLength: number, pageLength: number): OffsetRange {
  'worklet';
  const freeLength = containerLength - pageLength;
  return freeLength >= 2 * PAGE_MARGIN
    ? [freeLength / 2, freeLength / 2]
    : [freeLength - PAGE_MARGIN, PAGE_MARGIN];
}

export function clampViewport({ x, y, zoom }: Viewport, { container, page }: PageLayout): Viewport {
  'worklet';
  return {
    x: clampValue(x, getOffsetRange(container.width, page.width * zoom)),
    y: clampValue(y, getOffsetRange(container.height, page.height * zoom)),
    zoom,
  };
}

/** Sets the zoom while the page point under `focus` stays there, as far as the edges allow. */
export function zoomAround(
  viewport: Viewport,
  focus: Point,
  requestedZoom: number,
  layout: PageLayout,
): Viewport {
  'worklet';
  const zoom = clampValue(requestedZoom, [MIN_ZOOM, layout.maxZoom]);
  const ratio = zoom / viewport.zoom;
  const x = focus.x - (focus.x - viewport.x) * ratio;
  const y = focus.y - (focus.y - viewport.y) * ratio;
  return clampViewport({ x, y, zoom }, layout);
}

/** Converts a point in the container to page fractions. */
export function convertToPagePoint(point: Point, viewport: Viewport, { page }: PageLayout): Point {
  return {
    x: (point.x - viewport.x) / (page.width * viewport.zoom),
    y: (point.y - viewport.y) / (page.height * viewport.zoom),
  };
}

/** Keeps `offset` if the span is visible. Otherwise centres the span, or shows its start. */
function revealSpan(offset: number, start: number, length: number, visibleLength: number): number {
  const isVisible = offset + start >= 0 && offset + start + length <= visibleLength;
  return isVisible ? offset : Math.max(PAGE_MARGIN, (visibleLength - length) / 2) - start;
}

/** Pans, without zooming, until `rect` is in view. */
export function revealRect(viewport: Viewport, rect: PageRect, layout: PageLayout): Viewport {
  const width = layout.page.width * viewport.zoom;
  const height = layout.page.height * viewport.zoom;
  const x = revealSpan(viewport.x, rect.x * width, rect.w * width, layout.container.width);
  const y = revealSpan(viewport.y, rect.y * height, rect.h * height, layout.container.height);
  return clampViewport({ x, y, zoom: viewport.zoom }, layout);
}

const SWIPE_DISTANCE = 56;
const EDGE_TOLERANCE = 1;

/**
 * Returns 1 or -1 when a drag turns the page, else 0. It must be mostly horizontal and start with
 * the page already against that edge, so that panning a zoomed page never turns it.
 */
export function getSwipeStep(start: Viewport, drag: Point, layout: PageLayout): -1 | 0 | 1 {
  'worklet';
  if (Math.abs(drag.x) < Math.max(SWIPE_DISTANCE, Math.abs(drag.y))) return 0;
  const [minimum, maximum] = getOffsetRange(layout.container.width, layout.page.width * start.zoom);
  if (drag.x < 0) return start.x <= minimum + EDGE_TOLERANCE ? 1 : 0;
  return start.x >= maximum - EDGE_TOLERANCE ? -1 : 0;
}
