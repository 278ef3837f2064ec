import { useState } from 'react';
import { useSettings } from '@/hooks/settings/useSettings';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import type { DutyInput } from '@/models/dutyInput';

/** The inputs of a duty that are chosen rather than typed. */
export type DutyChoices = Required<
  Pick<
    DutyInput,
    | 'crewType'
    | 'international'
    | 'legCount'
    | 'crewRole'
    | 'restClass'
    | 'pilotCount'
    | 'zonesCrossed'
    | 'isLongDuty'
    | 'usesLocalWocl'
    | 'isTrainingFlight'
  >
> &
  Pick<DutyInput, 'endsTripAtBase'>;

/** The result of `useRememberedChoices` for one of the duty calculators. */
export type RememberedDutyChoices = [Partial<DutyChoices>, UpdateChoices<DutyChoices>];

/** Adds to a calculator's remembered choices the others, which last for one use. */
export function useDutyChoices(
  [rememberedChoices, updateRememberedChoices]: RememberedDutyChoices,
  draft: Partial<DutyChoices> = {},
): [DutyChoices, UpdateChoices<DutyChoices>] {
  const { crewRole } = useSettings();
  const [ownChoices, setOwnChoices] = useState<Partial<DutyChoices>>({});

  function updateChoices(changes: Partial<DutyChoices>): void {
    const isRemembered = Object.keys(changes).every((name) => name in rememberedChoices);
    if (isRemembered) updateRememberedChoices(changes);
    else setOwnChoices({ ...ownChoices, ...changes });
  }

  const choices = {
    crewType: draft.crewType ?? 'single',
    international: draft.international ?? false,
    legCount: draft.legCount ?? 2,
    crewRole: draft.crewRole ?? crewRole,
    restClass: draft.restClass ?? 3,
    pilotCount: draft.pilotCount ?? 1,
    zonesCrossed: draft.zonesCrossed ?? 0,
    isLongDuty: draft.isLongDuty ?? false,
    usesLocalWocl: draft.usesLocalWocl ?? false,
    isTrainingFlight: draft.isTrainingFlight ?? false,
    endsTripAtBase: draft.endsTripAtBase,
    ...ownChoices,
    ...rememberedChoices,
  };
  return [choices, updateChoices];
}
