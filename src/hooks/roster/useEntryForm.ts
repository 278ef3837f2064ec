import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import type { RosterCheck } from '@/domain/roster/results';
import { hasDraftChanged } from '@/domain/rosterForm/entryDraft';
import { type ChangePreview, previewChange } from '@/domain/rosterForm/previewChange';
import { findMemberAirport } from '@/domain/rosterForm/suggestions';
import { getEntryDay, selectTimeZone } from '@/domain/rosterView/entryClock';
import { formatShortDay } from '@/domain/time/calendarDay';
import { getMonthOfDay } from '@/domain/time/calendarMonth';
import { findDayStartMin } from '@/domain/time/zone';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { RosterEntry } from '@/models/roster';
import type { RosterClock } from '@/models/rosterChoices';
import type { RosterEntryFormParams } from '@/models/routes/rosterRoutes';
import { type EntryDraftState, useEntryDraft } from './useEntryDraft';
import { type FormSource, useInitialDraft } from './useInitialDraft';
import { type RosterView, useRosterForMonth } from './useRosterPeriod';
import { useRosterToday } from './useRosterToday';
import { useWriteRoster } from './useWriteRoster';

const NO_ENTRIES: RosterEntry[] = [];

export interface EntryForm extends EntryDraftState {
  roster: RosterView;
  /** The entries around the draft's date. Empty until they are read. */
  storedEntries: readonly RosterEntry[];
  /** Null until the draft holds an entry and the roster is read. */
  preview: ChangePreview | null;
  todayEpochDay: number;
  expandedActivityKey: number | undefined;
  /** Returns the date of a check's entry, unless that is the draft. */
  formatOtherEntryDate(check: RosterCheck): string | undefined;
  changeClock(clock: RosterClock): void;
  saveDraft(): Promise<void>;
}

export function useEntryForm(params: RosterEntryFormParams, source: FormSource | null): EntryForm {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const writeRoster = useWriteRoster();
  const offerUndo = useOfferUndo();
  const [, rememberChoices] = useRememberedChoices('roster');
  const todayEpochDay = useRosterToday();
  const initial = useInitialDraft(params, source);
  const [draft, setDraft] = useState(initial.draft);
  const isSavingRef = useRef(false);
  const { id, epochDay } = draft;
  const { baseTimeZone } = settings;

  const roster = useRosterForMonth(getMonthOfDay(epochDay));
  const storedEntries = roster.status === 'loaded' ? roster.entries : NO_ENTRIES;
  const startAirport = useMemo(() => {
    const dayEndMin = findDayStartMin(
      epochDay + 1,
      selectTimeZone({ clock: 'base', baseTimeZone }),
    );
    return findMemberAirport(
      storedEntries.filter((entry) => entry.id !== id),
      dayEndMin,
      settings,
    );
  }, [storedEntries, id, epochDay, baseTimeZone, settings]);
  const state = useEntryDraft(
    draft,
    setDraft,
    { baseTimeZone, startAirport },
    initial.focusedField,
  );

  // Most keystrokes leave the entries as they were, and their text tells when.
  const entriesJson = JSON.stringify(state.resolved.entries);
  const isLoaded = roster.status === 'loaded';
  const preview = useMemo(() => {
    const draftEntries: RosterEntry[] = JSON.parse(entriesJson);
    return isLoaded && draftEntries.length > 0
      ? previewChange(storedEntries, draftEntries, settings)
      : null;
  }, [entriesJson, isLoaded, storedEntries, settings]);

  const allowLeave = useConfirmLeave(hasDraftChanged(initial.draft, draft));

  function formatOtherEntryDate({ entryId }: RosterCheck): string | undefined {
    const entry = preview?.entries.find((other) => other.id === entryId && other.id !== id);
    return (
      entry &&
      formatShortDay(getEntryDay(entry, { clock: draft.clock, baseTimeZone }), todayEpochDay)
    );
  }

  function changeClock(clock: RosterClock): void {
    state.actions.dispatch({ type: 'setClock', clock });
    rememberChoices({ clock });
  }

  function closeForm(): void {
    allowLeave();
    const isOpenedFromTab = navigation.getState().routes.at(-2)?.name === 'Tabs';
    if (params.mode === 'duplicate' || (!source && isOpenedFromTab)) {
      navigation.popTo('Tabs', {
        screen: 'Roster',
        params: { month: getMonthOfDay(epochDay), epochDay },
      });
    } else navigation.goBack();
  }

  async function saveDraft(): Promise<void> {
    const { entries, errors } = state.validateDraft();
    if (errors.size > 0 || isSavingRef.current) return;
    Keyboard.dismiss();
    isSavingRef.current = true;
    const undoSave = await writeRoster({ save: entries });
    isSavingRef.current = false;
    if (!undoSave) return;
    rememberChoices({ airportCodeKind: draft.airportCodeKind });
    offerUndo(ROSTER_FORM_STRINGS.saved, undoSave);
    if (navigation.isFocused()) closeForm();
  }

  return {
    ...state,
    roster,
    storedEntries,
    preview,
    todayEpochDay,
    formatOtherEntryDate,
    expandedActivityKey: params.activityIndex,
    changeClock,
    saveDraft,
  };
}
