import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/appContext';

/** An empty view to put above fixed controls. The snackbar stays above it on the focused screen. */
export function SnackbarAnchor(): ReactElement {
  const { notices } = useStores();
  const isNoticeShown = useStore(notices, ({ notice }) => notice !== null);
  const isFocused = useIsFocused();
  const { height } = useSafeAreaFrame();
  const anchorId = useId();
  const viewRef = useRef<View>(null);
  const [layoutY, setLayoutY] = useState(0);

  useEffect(() => {
    if (!isNoticeShown || !isFocused) return;
    const { setAnchorOffset } = notices.getState();
    let isCurrent = true;
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => {
      if (isCurrent) setAnchorOffset(anchorId, height - pageY);
    });
    return () => {
      isCurrent = false;
      setAnchorOffset(anchorId, null);
    };
  }, [notices, anchorId, isNoticeShown, isFocused, height, layoutY]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={({ nativeEvent }) => setLayoutY(nativeEvent.layout.y)}
    />
  );
}
