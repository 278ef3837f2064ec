import { useStore } from 'zustand';
import { useStores } from '@/hooks/appContext';
import type { ImportSessionState } from '@/stores/import/importSessionStore';

export function useImportSession(): ImportSessionState {
  return useStore(useStores().importSession);
}
