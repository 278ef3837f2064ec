import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/domain/documents/pageGeometry';
import {
  clampViewport,
  convertToPagePoint,
  DOUBLE_TAP_ZOOM,
  getOffsetRange,
  getSwipeStep,
  MIN_ZOOM,
  type PageLayout,
  type Viewport,
  zoomAround,
} from '@/domain/documents/viewport';
import type { AnimatedViewport } from './useAnimatedViewport';

/** How far from a line a tap may land, in dp. */
const TAP_TOLERANCE = 12;
const MAX_TAP_MOVEMENT = 10;
/** The fraction of a swipe by which the page follows the finger. */
const SWIPE_FEEDBACK_RATIO = 0.35;

export interface PageGestureHandlers {
  onTurnPage(step: -1 | 1): void;
  /**
   * Receives page fractions, and the tolerance as a fraction of the page's width. While it is set,
   * double-tap zoom is off: a tap then acts at once, and quick taps on two lines mark both.
   */
  onTapPage?(point: Point, tolerance: number): void;
}

export function usePageGestures(
  { x, y, zoom, swipeOffset, getViewport, setViewport }: AnimatedViewport,
  layout: PageLayout,
  { onTurnPage, onTapPage }: PageGestureHandlers,
): ComposedGesture {
  const panStart = useSharedValue<Viewport>({ x: 0, y: 0, zoom: MIN_ZOOM });

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const focus = { x: focalX, y: focalY };
    setViewport(zoomAround(getViewport(), focus, zoom.get() * scaleChange, layout));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => panStart.set(getViewport()))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      const moved = { x: x.get() + changeX, y: y.get() + changeY, zoom: zoom.get() };
      setViewport(clampViewport(moved, layout));
      const sidewaysExcess = Math.max(0, Math.abs(translationX) - Math.abs(translationY));
      const feedback = Math.sign(translationX) * sidewaysExcess * SWIPE_FEEDBACK_RATIO;
      swipeOffset.set(moved.zoom === MIN_ZOOM ? feedback : 0);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isSuccessful) => {
      swipeOffset.set(withTiming(0));
      const step = getSwipeStep(panStart.get(), { x: translationX, y: translationY }, layout);
      const wasPinch = zoom.get() !== panStart.get().zoom;
      if (!isSuccessful || wasPinch) return;
      if (step !== 0) return scheduleOnRN(onTurnPage, step);
      const rangeX = getOffsetRange(layout.container.width, layout.page.width * zoom.get());
      const rangeY = getOffsetRange(layout.container.height, layout.page.height * zoom.get());
      x.set(withDecay({ velocity: velocityX, clamp: rangeX }));
      y.set(withDecay({ velocity: velocityY, clamp: rangeY }));
    });

  const doubleTap = Gesture.Tap()
    .enabled(!onTapPage)
    .numberOfTaps(2)
    .onStart((point) => {
      const nextZoom = zoom.get() > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM;
      const next = zoomAround(getViewport(), point, nextZoom, layout);
      x.set(withTiming(next.x));
      y.set(withTiming(next.y));
      zoom.set(withTiming(next.zoom));
    });

  const tap = Gesture.Tap()
    .withTestId('page-tap')
    .enabled(Boolean(onTapPage))
    .maxDistance(MAX_TAP_MOVEMENT)
    .runOnJS(true)
    .onStart((point) => {
      const viewport = getViewport();
      const tolerance = TAP_TOLERANCE / (layout.page.width * viewport.zoom);
      onTapPage?.(convertToPagePoint(point, viewport, layout), tolerance);
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap, tap);
}
