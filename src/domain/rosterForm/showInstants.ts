import type { DraftContext, EntryDraft, TimeField } from './entryDraft';
import type { Instants } from './fieldResolver';
import { resolveDraft } from './resolveDraft';

/** Returns `draft` with the date and the digits that show `instants` on its clock. */
export function showInstants(
  draft: EntryDraft,
  context: DraftContext,
  instants: Instants,
): EntryDraft {
  const readTimes = (epochDay: number): ReturnType<typeof resolveDraft>['times'] =>
    resolveDraft({ ...draft, epochDay }, context, instants).times;

  // The date is that of the first time, and the other dates are stored relative to it.
  const [firstField] = Object.keys(instants) as TimeField[];
  const epochDay =
    (firstField && readTimes(draft.epochDay)[firstField]?.epochDay) ?? draft.epochDay;
  const resolvedTimes = readTimes(epochDay);
  const times = { ...draft.times };
  for (const field of Object.keys(instants) as TimeField[]) {
    const time = resolvedTimes[field];
    if (time) times[field] = { text: time.text, dayOffset: time.dayOffset, isUtc: time.isUtc };
  }
  return { ...draft, epochDay, times };
}

/** Returns the instants of the draft's valid times, in the order of the form. */
export function readInstants(draft: EntryDraft, context: DraftContext): Instants {
  const times = Object.entries(resolveDraft(draft, context).times);
  return Object.fromEntries(
    times.flatMap(([field, time]) =>
      time && time.epochMin !== null ? [[field, time.epochMin]] : [],
    ),
  );
}
