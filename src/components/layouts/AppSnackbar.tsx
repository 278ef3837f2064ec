import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CONTENT_MAX_WIDTH } from '@/constants/layout';
import { useStores } from '@/hooks/appContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { KEYBOARD_TOOLBAR_HEIGHT } from './AppKeyboardToolbar';

const WRAPPER_STYLE = {
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
  paddingBottom: 0,
} as const;
const SNACKBAR_STYLE = { borderRadius: 8, marginHorizontal: 16 };

export function AppSnackbar(): ReactElement | null {
  const { notice, noticeCount, isSuspended, anchorYs, dismissNotice } = useStore(
    useStores().notices,
  );
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  if (!notice || isSuspended) return null;

  const keyboardOffset = keyboardHeight > 0 ? keyboardHeight + KEYBOARD_TOOLBAR_HEIGHT : 0;
  const bottom = Math.max(insets.bottom, keyboardOffset);
  const anchorY = Math.min(...Object.values(anchorYs));
  const maxHeight = Number.isFinite(anchorY) ? anchorY : undefined;
  return (
    // A new Portal is the topmost, so a notice raised by an open dialog shows over it.
    <Portal key={noticeCount}>
      {/* Reaches from the top of the window to the first obstacle, and lets touches pass. */}
      <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, { bottom, maxHeight }]}>
        <Snackbar
          visible
          onDismiss={() => dismissNotice(notice)}
          action={notice.action}
          duration={notice.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          wrapperStyle={WRAPPER_STYLE}
          style={SNACKBAR_STYLE}
        >
          {notice.message}
        </Snackbar>
      </View>
    </Portal>
  );
}
