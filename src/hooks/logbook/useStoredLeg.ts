import { useState } from 'react';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { findPreviousAircraft, getLegBounds, replaceLeg } from '@/domain/logbook/dutyLegs';
import { listLegs } from '@/domain/roster/entries';
import { useAdapters } from '@/hooks/appContext';
import { useRosterEntry } from '@/hooks/roster/useRosterEntry';
import type { RosterView } from '@/hooks/roster/useRosterPeriod';
import { useWriteRoster } from '@/hooks/roster/useWriteRoster';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import type { DutyEntry, Leg } from '@/models/roster';
import type { LegReference } from '@/models/routes/logbookRoutes';
import { getNowMin } from '@/services/clock';
import { toEntryReference } from '@/stores/roster/storedChange';
import { type LegForm, useLegForm } from './useLegForm';

export interface StoredLeg {
  duty: DutyEntry;
  leg: Leg;
}

export function toLegReference({ duty, leg }: StoredLeg): LegReference {
  return { ...toEntryReference(duty), legStartUtc: leg.startUtc };
}

/** Loads a leg with its duty, and follows the leg when a save changes its off-block. */
export function useStoredLeg(reference: LegReference): {
  roster: RosterView;
  storedLeg: StoredLeg | undefined;
} {
  const { roster, entry } = useRosterEntry(reference);
  const duty = entry?.kind === 'duty' ? entry : undefined;
  const legs = duty ? listLegs(duty) : [];
  const foundIndex = legs.findIndex(({ startUtc }) => startUtc === reference.legStartUtc);
  const [legIndex, setLegIndex] = useState(foundIndex);
  if (foundIndex !== -1 && foundIndex !== legIndex) setLegIndex(foundIndex);
  const leg = legs[legIndex];
  return { roster, storedLeg: duty && leg && { duty, leg } };
}

export interface StoredLegForm {
  form: LegForm;
  /** The leg's number among the duty's legs, from 1. */
  position: { number: number; count: number };
  saveLeg(): Promise<void>;
  /** Undefined on the last leg. */
  saveAndOpenNextLeg: (() => Promise<void>) | undefined;
  editDuty(): void;
}

export function useStoredLegForm({ duty, leg }: StoredLeg): StoredLegForm {
  const { clock } = useAdapters();
  const navigation = useAppNavigation();
  const writeRoster = useWriteRoster();
  const offerUndo = useOfferUndo();
  const form = useLegForm({
    leg,
    bounds: getLegBounds(duty, leg),
    previousAircraft: findPreviousAircraft(duty, leg),
  });
  const legs = listLegs(duty);
  const legNumber = legs.indexOf(leg) + 1;
  const nextLeg = legs[legNumber];

  async function storeLeg(editedLeg: Leg): Promise<boolean> {
    const undo = await writeRoster({ save: [replaceLeg(duty, leg, editedLeg, getNowMin(clock))] });
    if (undo) offerUndo(LEG_LOG_STRINGS.saved, undo);
    return undo !== null;
  }

  /** After a slow write the user may have left already. */
  async function saveAndLeave(leave: () => void): Promise<void> {
    if ((await form.submitLeg(storeLeg)) && navigation.isFocused()) leave();
  }

  return {
    form,
    position: { number: legNumber, count: legs.length },
    saveLeg: () => saveAndLeave(navigation.goBack),
    saveAndOpenNextLeg:
      nextLeg &&
      (() =>
        saveAndLeave(() => navigation.replace('LegLog', toLegReference({ duty, leg: nextLeg })))),
    editDuty: () =>
      navigation.replace('RosterEntryForm', {
        entry: toEntryReference(duty),
        activityIndex: duty.activities.indexOf(leg),
      }),
  };
}
