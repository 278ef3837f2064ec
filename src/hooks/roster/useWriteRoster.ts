import { useStores } from '@/hooks/appContext';
import type { RosterState } from '@/stores/roster/rosterStore';

export function useWriteRoster(): RosterState['write'] {
  return useStores().roster.getState().write;
}
