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
import { type FieldErrorCode, isMissingValue } from '@/domain/rosterForm/fieldResolver';
import { type ResolvedDraft, resolveDraft } from '@/domain/rosterForm/resolveDraft';
import { type FieldFocus, useFieldFocus } from './useFieldFocus';

export interface EntryDraftState extends FieldFocus {
  draft: EntryDraft;
  resolved: ResolvedDraft;
  dispatch(action: DraftAction): void;
  /** A missing value is an error only after an attempt to save. */
  getVisibleError(field: DraftField): FieldErrorCode | null;
  /** Moves the focus on from a finished field, and returns the field that takes it. */
  advanceFocus(field: DraftField): DraftField | null;
  addActivity(kind: ActivityKind): void;
  changeKind(kind: EntryDraft['kind']): void;
  /** Returns the draft as it would be saved. With errors it shows them and focuses the first. */
  validateDraft(): ResolvedDraft;
}

export function useEntryDraft(
  draft: EntryDraft,
  setDraft: (getNextDraft: (draft: EntryDraft) => EntryDraft) => void,
  baseContext: Omit<DraftContext, 'focusedField'>,
  initialField: DraftField | null,
): EntryDraftState {
  const focus = useFieldFocus(initialField);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const context = { ...baseContext, focusedField: focus.focusedField };
  const resolved = resolveDraft(draft, context);

  function dispatch(action: DraftAction): void {
    setDraft((current) => reduceDraft(current, action, context));
  }

  function getVisibleError(field: DraftField): FieldErrorCode | null {
    const errorCode = resolved.errors.get(field) ?? null;
    return isMissingValue(errorCode) && !hasTriedSaving ? null : errorCode;
  }

  function addActivity(kind: ActivityKind): void {
    const action = { type: 'addActivity', kind } as const;
    dispatch(action);
    const nextDraft = reduceDraft(draft, action, context);
    const key = nextDraft.activities.at(-1)?.key ?? 0;
    const hasOrigin = resolveDraft(nextDraft, context).airports[`${key}.origin`]?.airport;
    focus.focusField(hasOrigin ? `${key}.start` : `${key}.origin`);
  }

  function changeKind(kind: EntryDraft['kind']): void {
    dispatch({ type: 'setKind', kind });
    // Days off and leave start complete.
    if (kind === 'standby') focus.focusField('periodStart');
    else Keyboard.dismiss();
  }

  function advanceFocus(field: DraftField): DraftField | null {
    // The focus stays with a mistake, beside its message.
    if (resolved.errors.has(field) && getVisibleError(field)) return null;
    const nextField = findNextEmptyField(draft, resolved, field);
    if (nextField) focus.focusField(nextField);
    else if (opensNextLeg(draft, field)) addActivity('leg');
    else Keyboard.dismiss();
    return nextField;
  }

  function validateDraft(): ResolvedDraft {
    const finalDraft = resolveDraft(draft, { ...context, focusedField: null });
    const [firstErrorField] = finalDraft.errors.keys();
    if (firstErrorField) {
      setHasTriedSaving(true);
      focus.focusField(firstErrorField);
    }
    return finalDraft;
  }

  return {
    ...focus,
    draft,
    resolved,
    dispatch,
    getVisibleError,
    advanceFocus,
    addActivity,
    changeKind,
    validateDraft,
  };
}
