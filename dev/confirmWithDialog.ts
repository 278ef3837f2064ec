import type { Confirm } from '@/services/confirm';
import { createElement, openSystemDialog } from './systemDialog';

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export const confirmWithDialog: Confirm = ({ message, ...request }) =>
  new Promise((resolve) => {
    openSystemDialog({
      ...request,
      role: 'alertdialog',
      content: createElement('p', { textContent: message }),
      onClose: resolve,
    });
  });
