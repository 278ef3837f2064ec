import type { Notice } from '@/stores/noticeStore';
import { useStores } from './appContext';

export function useShowNotice(): (notice: Notice) => void {
  return useStores().notices.getState().showNotice;
}
