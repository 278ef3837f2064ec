import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/appContext';

/** In dp from the window's bottom: the tab bar, a snackbar of two lines and a row of buttons. */
const COVERED_HEIGHT = 220;

interface SnackbarAnchorProps {
  /** For controls that scroll, which count only where the snackbar would cover them. */
  isInScrollView?: boolean;
}

/** An empty view to put above controls. The snackbar stays above it on the focused screen. */
export function SnackbarAnchor({ isInScrollView = false }: SnackbarAnchorProps): ReactElement {
  const { notices } = useStores();
  const isNoticeShown = useStore(notices, ({ notice }) => notice !== null);
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const anchorId = useId();
  const viewRef = useRef<View>(null);
  const [layoutY, setLayoutY] = useState(0);

  useEffect(() => {
    if (!isNoticeShown || !isFocused) return;
    const { setAnchorY } = notices.getState();
    let isCurrent = true;
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => {
      const isObstacle = !isInScrollView || pageY > height - COVERED_HEIGHT;
      if (isCurrent && isObstacle) setAnchorY(anchorId, pageY);
    });
    return () => {
      isCurrent = false;
      setAnchorY(anchorId, null);
    };
  }, [notices, anchorId, isNoticeShown, isFocused, height, layoutY, isInScrollView]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={({ nativeEvent }) => setLayoutY(nativeEvent.layout.y)}
    />
  );
}
