import { COMMON_STRINGS } from '@/constants/strings/common';

const CONFIRMED = 'confirmed';

interface SystemDialogOptions {
  role: 'dialog' | 'alertdialog';
  title: string;
  content: HTMLElement;
  confirmLabel: string;
  isDestructive?: boolean;
  onClose(isConfirmed: boolean): void;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  children: Node[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/**
 * Opens a modal `<dialog>` in place of a dialog that the phone's system draws. Escape and a click
 * outside cancel it. Returns a function that removes it without calling `onClose`.
 */
export function openSystemDialog(options: SystemDialogOptions): () => void {
  const { role, title, content, confirmLabel, isDestructive, onClose } = options;
  const cancelButton = createElement('button', {
    type: 'button',
    textContent: COMMON_STRINGS.cancel,
    onclick: () => dialog.close(),
  });
  const confirmButton = createElement('button', {
    value: CONFIRMED,
    textContent: confirmLabel,
    className: isDestructive ? 'destructive' : '',
  });
  const form = createElement('form', { method: 'dialog' }, [
    createElement('h2', { textContent: title }),
    content,
    createElement('div', { className: 'actions' }, [cancelButton, confirmButton]),
  ]);
  const dialog = createElement('dialog', { role, ariaLabel: title, className: 'system-dialog' }, [
    form,
  ]);
  dialog.setAttribute('closedby', 'any');
  dialog.addEventListener('close', () => {
    dialog.remove();
    onClose(dialog.returnValue === CONFIRMED);
  });

  document.body.append(dialog);
  dialog.showModal();
  return () => dialog.remove();
}
