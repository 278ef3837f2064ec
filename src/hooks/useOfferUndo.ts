import { useCallback } from 'react';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useShowNotice } from './useShowNotice';

export type OfferUndo = (message: string, restore: () => Promise<boolean>) => void;

/** Shows `message` with "Desfazer". When `restore` resolves to false, it offers another try. */
export function useOfferUndo(): OfferUndo {
  const showNotice = useShowNotice();
  return useCallback(
    (message, restore) => {
      async function undoChange(): Promise<void> {
        if (await restore()) return;
        showNotice({
          message: COMMON_STRINGS.undoFailed,
          action: { label: COMMON_STRINGS.retry, onPress: undoChange },
        });
      }
      showNotice({ message, action: { label: COMMON_STRINGS.undo, onPress: undoChange } });
    },
    [showNotice],
  );
}
