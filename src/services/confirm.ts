export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Asks the user to confirm an action. Cancelling or dismissing the dialog resolves to false. */
export type Confirm = (request: ConfirmRequest) => Promise<boolean>;
