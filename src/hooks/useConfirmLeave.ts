import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { FORM_STRINGS } from '@/constants/strings/forms';
import { useAdapters } from './appContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before the screen is removed while `hasChanges`: by the back button, the iOS gesture,
 * Android's back or a navigation action. Call the returned `allowLeave` after a save, before
 * navigating, because `hasChanges` is still true until the next render.
 */
export function useConfirmLeave(hasChanges: boolean): () => void {
  const { confirm } = useAdapters();
  const navigation = useAppNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    const canLeave =
      isLeaveAllowedRef.current ||
      (await confirm({
        title: FORM_STRINGS.discardTitle,
        message: FORM_STRINGS.discardMessage,
        confirmLabel: FORM_STRINGS.discard,
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  });

  return function allowLeave() {
    isLeaveAllowedRef.current = true;
  };
}
