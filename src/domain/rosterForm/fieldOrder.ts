import {
  type DraftField,
  type EntryDraft,
  isAirportField,
  isBlankActivity,
  listActivityFields,
} from './entryDraft';
import { isMissingValue, type ResolvedFields } from './fieldResolver';

/** The runs of fields through which the focus advances. */
function listFieldRuns(draft: EntryDraft): DraftField[][] {
  const cutoffFields: DraftField[] = draft.summary ? ['cutoff'] : [];
  return [
    ['report', ...cutoffFields, ...draft.activities.flatMap(listActivityFields)],
    ['interruptionStart', 'interruptionEnd'],
    ['periodStart', 'periodEnd'],
  ];
}

/** Returns the first empty field after `field`, or null. */
export function findNextEmptyField(
  draft: EntryDraft,
  { times, airports }: ResolvedFields,
  field: DraftField,
): DraftField | null {
  const run = listFieldRuns(draft).find((fields) => fields.includes(field)) ?? [];
  const isEmpty = (nextField: DraftField): boolean =>
    !(isAirportField(nextField) ? airports[nextField] : times[nextField])?.text;
  return run.slice(run.indexOf(field) + 1).find(isEmpty) ?? null;
}

/** Whether finishing `field` opens another leg: it is the on-block of a new last leg. */
export function opensNextLeg(draft: EntryDraft, field: DraftField): boolean {
  const lastActivity = draft.activities.at(-1);
  return (
    lastActivity?.kind === 'leg' && !lastActivity.source && field === `${lastActivity.key}.end`
  );
}

/** Whether the draft lacks nothing but fields at its end that are still to be typed. */
export function isCompleteSoFar(draft: EntryDraft, { errors }: ResolvedFields): boolean {
  const lastActivity = draft.activities.at(-1);
  const pendingFields: DraftField[] = [
    'cutoff',
    ...(lastActivity ? listActivityFields(lastActivity) : []),
  ];
  if (draft.activities.every((activity) => isBlankActivity(draft, activity)))
    pendingFields.push('report');
  return [...errors].every(
    ([field, errorCode]) => isMissingValue(errorCode) && pendingFields.includes(field),
  );
}
