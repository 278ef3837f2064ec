import { createStore, type StoreApi } from 'zustand/vanilla';

/** A message for the app's one snackbar. */
export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface NoticeState {
  /** Counts the notices shown, so that each one restarts the snackbar's timer. */
  noticeCount: number;
  notice: Notice | null;
  showNotice(notice: Notice): void;
  dismissNotice(notice: Notice): void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>((set) => ({
    noticeCount: 0,
    notice: null,
    showNotice: (notice) => set((state) => ({ notice, noticeCount: state.noticeCount + 1 })),
    dismissNotice: (notice) => set((state) => (state.notice === notice ? { notice: null } : state)),
  }));
}
