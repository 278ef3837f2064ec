import { useState } from 'react';
import { Keyboard } from 'react-native';
import { type DraftAction, reduceDraft } from '@/domain/rosterForm/draftReducer';
import type {
  ActivityKind,
  DraftContext,
  DraftField,
  EntryDraft,
} from '@/domain/rosterForm/entryDraft';
import { findNextEmptyField, opensNextLeg } from '@/domain/rosterForm/fieldOrder';
import { isMissingValue } from '@/domain/rosterForm/fieldResolver';
import { type ResolvedDraft, resolveDraft } from '@/domain/rosterForm/resolveDraft';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { FieldForm } from './fieldForm';
import { useFieldFocus } from './useFieldFocus';

export interface EntryDraftState extends FieldForm {
  draft: EntryDraft;
  resolved: ResolvedDraft;
  changeKind(kind: EntryDraft['kind']): void;
  /** Returns the draft as it would be saved. With errors it shows them and focuses the first. */
  validateDraft(): ResolvedDraft;
}

/** Connects `draft` to its fields: their values, their errors and the way of the focus. */
export function useEntryDraft(
  draft: EntryDraft,
  setDraft: (getNextDraft: (draft: EntryDraft) => EntryDraft) => void,
  baseContext: Omit<DraftContext, 'focusedField'>,
  initialField: DraftField | null,
): EntryDraftState {
  const [focus, focusActions] = useFieldFocus(initialField);
  const { focusField } = focusActions;
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const context = { ...baseContext, focusedField: focus.focusedField };
  const resolved = resolveDraft(draft, context);
  const errors = Object.fromEntries(
    [...resolved.errors].filter(([, errorCode]) => hasTriedSaving || !isMissingValue(errorCode)),
  );

  const dispatch = useStableCallback((action: DraftAction) => {
    setDraft((current) => reduceDraft(current, action, context));
  });

  const addActivity = useStableCallback((kind: ActivityKind) => {
    const action = { type: 'addActivity', kind } as const;
    dispatch(action);
    const nextDraft = reduceDraft(draft, action, context);
    const key = nextDraft.activities.at(-1)?.key ?? 0;
    const hasOrigin = resolveDraft(nextDraft, context).airports[`${key}.origin`]?.airport;
    focusField(hasOrigin ? `${key}.start` : `${key}.origin`);
  });

  const advanceFocus = useStableCallback((field: DraftField) => {
    // The focus stays with a mistake, beside its message.
    if (field in errors) return null;
    const nextField = findNextEmptyField(draft, resolved, field);
    if (nextField) focusField(nextField);
    else if (opensNextLeg(draft, field)) addActivity('leg');
    else Keyboard.dismiss();
    return nextField;
  });

  function changeKind(kind: EntryDraft['kind']): void {
    dispatch({ type: 'setKind', kind });
    // Days off and leave start complete.
    if (kind === 'standby') focusField('periodStart');
    else Keyboard.dismiss();
  }

  function validateDraft(): ResolvedDraft {
    const finalDraft = resolveDraft(draft, { ...context, focusedField: null });
    const [firstErrorField] = finalDraft.errors.keys();
    if (firstErrorField) {
      setHasTriedSaving(true);
      focusField(firstErrorField);
    }
    return finalDraft;
  }

  const { times, airports } = resolved;
  const { epochDay, airportCodeKind } = draft;
  return {
    values: { ...focus, times, airports, errors, epochDay, airportCodeKind },
    actions: { ...focusActions, dispatch, addActivity, advanceFocus },
    draft,
    resolved,
    changeKind,
    validateDraft,
  };
}
