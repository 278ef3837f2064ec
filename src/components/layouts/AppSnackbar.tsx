import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { BOTTOM_BAR_HEIGHT, CONTENT_MAX_WIDTH } from '@/constants/layout';
import { useStores } from '@/hooks/appContext';

const WRAPPER_STYLE = {
  bottom: BOTTOM_BAR_HEIGHT,
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
} as const;
const SNACKBAR_STYLE = { borderRadius: 8, marginHorizontal: 16 };

export function AppSnackbar(): ReactElement | null {
  const { notice, noticeCount, dismissNotice } = useStore(useStores().notices);
  if (!notice) return null;
  return (
    <Snackbar
      key={noticeCount}
      visible
      onDismiss={() => dismissNotice(notice)}
      action={notice.action}
      duration={notice.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      wrapperStyle={WRAPPER_STYLE}
      style={SNACKBAR_STYLE}
    >
      {notice.message}
    </Snackbar>
  );
}
