import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layOutPage, type Size } from '@/domain/documents/viewport';
import { useAdapters } from '@/hooks/appContext';
import { useAnimatedViewport } from '@/hooks/library/useAnimatedViewport';
import { type PageGestureHandlers, usePageGestures } from '@/hooks/library/usePageGestures';
import type { PageRect } from '@/models/documentText';
import { PAGE_COLORS } from './PageOverlay';

interface ZoomablePageProps extends PageGestureHandlers {
  uri: string;
  page: number;
  pageSize: Size;
  containerSize: Size;
  focusRect: PageRect | undefined;
  onError(): void;
  /** Drawn over the page. */
  children: ReactNode;
}

/**
 * react-native-pdf reports no pan offset, so it only draws the page, at a fixed size. One transform
 * pans and zooms the page together with its overlay, and taps are mapped through its inverse.
 */
export function ZoomablePage(props: ZoomablePageProps): ReactElement {
  const { uri, page, pageSize, containerSize, focusRect, onError, children, ...handlers } = props;
  const { PdfPageView } = useAdapters();
  // Android's page view returns to page 1 after another screen has covered it, so it is remounted.
  const isFocused = useIsFocused();
  const layout = useMemo(
    () => layOutPage(containerSize, pageSize, PixelRatio.get()),
    [containerSize, pageSize],
  );
  const viewport = useAnimatedViewport(layout, page, focusRect);
  const gesture = usePageGestures(viewport, layout, handlers);

  const { renderScale } = layout;
  const width = layout.page.width * renderScale;
  const height = layout.page.height * renderScale;
  const { x, y, zoom, swipeOffset } = viewport;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + swipeOffset.get() },
      { translateY: y.get() },
      { scale: zoom.get() / renderScale },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.page, { width, height }, transformStyle]}>
          {isFocused && (
            <PdfPageView key={`${page}:${width}`} {...{ uri, page, width, height, onError }} />
          )}
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    transformOrigin: 'top left',
    pointerEvents: 'none',
    backgroundColor: PAGE_COLORS.surface,
  },
});
