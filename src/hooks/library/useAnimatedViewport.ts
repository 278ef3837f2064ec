import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import {
  clampViewport,
  MIN_ZOOM,
  type PageLayout,
  revealRect,
  type Viewport,
} from '@/domain/documents/viewport';
import type { PageRect } from '@/models/documentText';

export interface AnimatedViewport extends Record<keyof Viewport, SharedValue<number>> {
  /** Added to `x` while a swipe is in progress. */
  swipeOffset: SharedValue<number>;
  getViewport(): Viewport;
  setViewport(viewport: Viewport): void;
}

/** The page's position and zoom. Each page starts at its top left, at the zoom of the last one. */
export function useAnimatedViewport(
  layout: PageLayout,
  page: number,
  focusRect: PageRect | undefined,
): AnimatedViewport {
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const zoom = useSharedValue(MIN_ZOOM);
  const swipeOffset = useSharedValue(0);
  const positionedPage = useRef(0);

  function getViewport(): Viewport {
    'worklet';
    return { x: x.get(), y: y.get(), zoom: zoom.get() };
  }

  function setViewport(viewport: Viewport): void {
    'worklet';
    x.set(viewport.x);
    y.set(viewport.y);
    zoom.set(viewport.zoom);
  }

  const positionPage = useEffectEvent(() => {
    const topLeft = { x: Infinity, y: Infinity, zoom: Math.min(zoom.get(), layout.maxZoom) };
    const viewport = clampViewport(
      positionedPage.current === page ? getViewport() : topLeft,
      layout,
    );
    setViewport(focusRect ? revealRect(viewport, focusRect, layout) : viewport);
    positionedPage.current = page;
  });
  useLayoutEffect(() => positionPage(), [layout, page, focusRect]);

  return { x, y, zoom, swipeOffset, getViewport, setViewport };
}
