import { useState } from 'react';
import { createDraftFromEntry, createEmptyDraft } from '@/domain/rosterForm/createDraft';
import { reduceDraft } from '@/domain/rosterForm/draftReducer';
import { duplicateEntry } from '@/domain/rosterForm/duplicateEntry';
import type { DraftField, EntryDraft } from '@/domain/rosterForm/entryDraft';
import { findFreeDay } from '@/domain/rosterForm/suggestions';
import { useAdapters, useStores } from '@/hooks/appContext';
import type { RosterEntry } from '@/models/roster';
import type { RosterEntryFormParams } from '@/models/routes/rosterRoutes';
import { createId } from '@/services/createId';
import { useClockSettings, useRosterChoices } from './useRosterChoices';
import { useRosterToday } from './useRosterToday';

/** The stored entry that the form edits or duplicates, among its neighbours. */
export interface FormSource {
  entry: RosterEntry;
  entries: readonly RosterEntry[];
}

export interface InitialDraft {
  draft: EntryDraft;
  focusedField: DraftField | null;
}

/** Returns what the form opens with. Later changes of the arguments are ignored. */
export function useInitialDraft(
  params: RosterEntryFormParams,
  source: FormSource | null,
): InitialDraft {
  const { clock } = useAdapters();
  const { customAirports } = useStores();
  const choices = useRosterChoices();
  const clockSettings = useClockSettings();
  const todayEpochDay = useRosterToday();

  const [initialDraft] = useState((): InitialDraft => {
    if (!source) {
      const epochDay = params.epochDay ?? todayEpochDay;
      return {
        draft: createEmptyDraft({ ...choices, id: createId(clock), epochDay }),
        focusedField: 'report',
      };
    }
    const context = {
      baseTimeZone: clockSettings.baseTimeZone,
      startAirport: null,
      focusedField: null,
    };
    if (params.mode === 'duplicate') {
      const copy = duplicateEntry(source.entry, createId(clock), customAirports.getState().items);
      const draft = createDraftFromEntry(copy, choices, context);
      const epochDay =
        params.epochDay ?? findFreeDay(source.entries, draft.epochDay + 1, clockSettings);
      return { draft: { ...draft, epochDay }, focusedField: null };
    }
    const draft = createDraftFromEntry(source.entry, choices, context);
    if (params.mode !== 'addLeg') return { draft, focusedField: null };
    const key = draft.nextActivityKey;
    return {
      draft: reduceDraft(draft, { type: 'addActivity', kind: 'leg' }, context),
      focusedField: key > 0 ? `${key}.start` : `${key}.origin`,
    };
  });
  return initialDraft;
}
