export interface Clipboard {
  /** Puts plain text on the clipboard. Rejects when the system refuses it. */
  copyText(text: string): Promise<void>;
}
