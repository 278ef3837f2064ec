import type { ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { BOTTOM_BAR_HEIGHT, CONTENT_MAX_WIDTH } from '@/constants/layout';
import { useStores } from '@/hooks/appContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

const WRAPPER_STYLE = {
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
} as const;
const SNACKBAR_STYLE = { borderRadius: 8, marginHorizontal: 16 };

export function AppSnackbar(): ReactElement | null {
  const { notice, noticeCount, dismissNotice } = useStore(useStores().notices);
  const keyboardHeight = useKeyboardHeight();
  if (!notice) return null;
  return (
    // A new Portal is the topmost, so the notice also shows over an open dialog.
    <Portal key={noticeCount}>
      <Snackbar
        visible
        onDismiss={() => dismissNotice(notice)}
        action={notice.action}
        duration={notice.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        wrapperStyle={[WRAPPER_STYLE, { bottom: Math.max(BOTTOM_BAR_HEIGHT, keyboardHeight) }]}
        style={SNACKBAR_STYLE}
      >
        {notice.message}
      </Snackbar>
    </Portal>
  );
}
