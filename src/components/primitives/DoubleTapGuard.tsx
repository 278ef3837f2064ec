import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { DOUBLE_TAP_SLOP, DOUBLE_TAP_TIMEOUT_MS, lastTapStore } from './guardPress';

/**
 * An invisible view over the last tap. It takes the second tap of a double tap, which could
 * otherwise reach a text field, a dialog's backdrop or a control of the next screen.
 */
export function DoubleTapGuard(): ReactElement | null {
  const { lastTap } = useStore(lastTapStore);

  // The timeout starts after the commit, so that a slow render does not use it up.
  useEffect(() => {
    if (!lastTap) return;
    const timer = setTimeout(() => lastTapStore.setState({ lastTap: null }), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  if (!lastTap) return null;
  return (
    <View
      collapsable={false}
      style={{
        position: 'absolute',
        left: lastTap.pageX - DOUBLE_TAP_SLOP,
        top: lastTap.pageY - DOUBLE_TAP_SLOP,
        width: 2 * DOUBLE_TAP_SLOP,
        height: 2 * DOUBLE_TAP_SLOP,
      }}
    />
  );
}
