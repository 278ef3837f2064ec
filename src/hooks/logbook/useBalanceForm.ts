import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { CAREER_STRINGS } from '@/constants/strings/logbook';
import {
  type BalanceDraft,
  createBalanceDraft,
  parseBalanceDraft,
} from '@/domain/logbook/openingBalance';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import { createId } from '@/services/createId';

export interface BalanceForm {
  draft: BalanceDraft;
  /** Errors show from the first attempt to save. */
  getError(field: keyof BalanceDraft): string | undefined;
  updateDraft(changes: Partial<BalanceDraft>): void;
  saveBalance(): Promise<void>;
  /** Undefined for a new balance. */
  deleteBalance: (() => Promise<void>) | undefined;
}

/** Edits the loaded balance `balanceId`, or adds one. */
export function useBalanceForm(balanceId: string | undefined): BalanceForm {
  const { clock } = useAdapters();
  const navigation = useAppNavigation();
  const offerUndo = useOfferUndo();
  const { items, save, remove } = useStores().openingBalances.getState();
  const [storedBalance] = useState(() => items.find(({ id }) => id === balanceId));
  // The id is fixed on mount, so that a double tap on "Salvar" writes one balance.
  const [id] = useState(() => balanceId ?? createId(clock));
  const [draft, setDraft] = useState(() => createBalanceDraft(storedBalance));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeave = useConfirmLeave(!shallow(draft, createBalanceDraft(storedBalance)));
  const { balance, errors } = parseBalanceDraft(draft);

  function leaveForm(): void {
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    draft,
    getError(field) {
      const errorCode = isSubmitted ? errors[field] : undefined;
      return errorCode && CAREER_STRINGS.errors[errorCode];
    },
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    async saveBalance() {
      setIsSubmitted(true);
      if (Object.keys(errors).length === 0 && (await save({ ...balance, id }))) leaveForm();
    },
    deleteBalance:
      storedBalance &&
      (async () => {
        if (!(await remove(id))) return;
        offerUndo(CAREER_STRINGS.deleted, () => save(storedBalance));
        leaveForm();
      }),
  };
}
