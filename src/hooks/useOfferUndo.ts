import type { NoticeState } from '@/stores/noticeStore';
import { useStores } from './appContext';

export type OfferUndo = NoticeState['offerUndo'];

export function useOfferUndo(): OfferUndo {
  return useStores().notices.getState().offerUndo;
}
