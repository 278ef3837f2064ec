import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** The double-tap timeout of Android's ViewConfiguration. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
/** The second tap of a double tap lands within this distance, in dp, of the first on each axis. */
export const DOUBLE_TAP_SLOP = 24;

interface TapPosition {
  pageX: number;
  pageY: number;
}

/** Holds the last tap until `DoubleTapGuard` clears it, DOUBLE_TAP_TIMEOUT_MS after it rendered. */
export const lastTapStore = createStore<{ lastTap: TapPosition | null }>(() => ({ lastTap: null }));

function isSecondTap({ pageX, pageY }: TapPosition): boolean {
  const { lastTap } = lastTapStore.getState();
  if (!lastTap) return false;
  return (
    Math.max(Math.abs(pageX - lastTap.pageX), Math.abs(pageY - lastTap.pageY)) < DOUBLE_TAP_SLOP
  );
}

/**
 * Wraps `onPress` so that a double tap counts once, whichever control the first tap brings under
 * the finger. A tap on an `isRepeatable` control, such as a key, does not block the next one.
 */
export function guardPress(
  onPress: () => void,
  isRepeatable = false,
): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A press from a keyboard or a screen reader has no position.
    if (event?.nativeEvent.pageX) {
      const { pageX, pageY } = event.nativeEvent;
      if (isSecondTap({ pageX, pageY })) return;
      if (!isRepeatable) lastTapStore.setState({ lastTap: { pageX, pageY } });
    }
    onPress();
  };
}
