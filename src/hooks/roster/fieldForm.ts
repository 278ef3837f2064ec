import type { DraftAction } from '@/domain/rosterForm/draftReducer';
import type { ActivityKind, DraftField, EntryDraft } from '@/domain/rosterForm/entryDraft';
import type { FieldErrorCode, ResolvedFields } from '@/domain/rosterForm/fieldResolver';
import type { FocusActions, FocusState } from './useFieldFocus';

/** What the fields show, as plain data. */
export interface FieldValues
  extends
    FocusState,
    Pick<ResolvedFields, 'times' | 'airports'>,
    Pick<EntryDraft, 'epochDay' | 'airportCodeKind'> {
  /** A missing value is listed only after an attempt to save. */
  errors: Partial<Record<DraftField, FieldErrorCode>>;
}

/** Each keeps its identity for the life of the form. */
export interface FieldActions extends FocusActions {
  dispatch(action: DraftAction): void;
  /** Moves the focus on from a finished field, and returns the field that takes it. */
  advanceFocus(field: DraftField): DraftField | null;
  addActivity(kind: ActivityKind): void;
}

/** The part of the entry form that its fields need. */
export interface FieldForm {
  values: FieldValues;
  actions: FieldActions;
}

/** Narrows `form` to `fields`, so that its values change only when one of those does. */
export function selectFields(
  { values, actions }: FieldForm,
  fields: readonly DraftField[],
): FieldForm {
  const isSelected = (field: string | null): boolean => fields.some((each) => each === field);
  const selectEntries = <ByField extends object>(byField: ByField): ByField =>
    Object.fromEntries(Object.entries(byField).filter(([field]) => isSelected(field))) as ByField;
  return {
    actions,
    values: {
      ...values,
      times: selectEntries(values.times),
      airports: selectEntries(values.airports),
      errors: selectEntries(values.errors),
      focusedField: isSelected(values.focusedField) ? values.focusedField : null,
      pendingField: isSelected(values.pendingField) ? values.pendingField : null,
    },
  };
}
