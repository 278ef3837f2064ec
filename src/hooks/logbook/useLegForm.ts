import { useState } from 'react';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { getAircraft } from '@/domain/logbook/aircraft';
import {
  createLogDraft,
  type LegErrors,
  type LogDraft,
  parseLegDraft,
} from '@/domain/logbook/legDraft';
import {
  createLegTimeDrafts,
  getStoredInstants,
  LEG_TIME_FIELDS,
  type LegTimeField,
  resolveLegTimes,
} from '@/domain/logbook/legDraftTimes';
import { EMPTY_TIME } from '@/domain/rosterForm/entryDraft';
import type { ResolvedTime } from '@/domain/rosterForm/resolveTime';
import type { ClockSettings } from '@/domain/rosterView/entryClock';
import type { Interval } from '@/domain/time/interval';
import { useSettings } from '@/hooks/settings/useSettings';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { LegLog } from '@/models/legLog';
import type { RememberedAircraft } from '@/models/logbook';
import type { Leg } from '@/models/roster';
import type { RosterClock } from '@/models/rosterChoices';
import { useRememberedAircraft } from './useRememberedAircraft';

export interface LegFormOptions {
  leg: Leg;
  /** The time that the block times may take. Without it they cannot be edited. */
  bounds?: Interval;
  /** Fills in a leg that names no aircraft. Defaults to the last one remembered. */
  previousAircraft?: RememberedAircraft;
}

export interface LegForm {
  storedLeg: Leg;
  /** With the valid fields so far. Null while a block time is invalid. */
  editedLeg: Leg | null;
  canEditBlockTimes: boolean;
  /** False for cabin crew, and on a positioning leg. */
  hasPilotFields: boolean;
  clockSettings: ClockSettings;
  times: Record<LegTimeField, ResolvedTime>;
  log: LogDraft;
  /** Latest first. */
  rememberedAircraft: RememberedAircraft[];
  getError(field: keyof LegErrors): string | null;
  setTimeText(field: LegTimeField, text: string): void;
  /** Names the focused field, whose unfinished text is no error yet. */
  setTypedField(field: keyof LegErrors | null): void;
  updateLog(changes: Partial<LogDraft>): void;
  changeClock(clock: RosterClock): void;
  /** Passes a valid leg to `store`. Resolves to true, and allows leaving, once that stored it. */
  submitLeg(store: (leg: Leg) => Promise<boolean> | boolean): Promise<boolean>;
}

const NO_BOUNDS: Interval = { fromMin: -Infinity, toMin: Infinity };

/** Call it once the remembered aircraft have loaded. */
export function useLegForm({ leg, bounds, previousAircraft }: LegFormOptions): LegForm {
  const { baseTimeZone, crewRole } = useSettings();
  const [{ clock }, updateChoices] = useRememberedChoices('roster');
  const { aircraft: rememberedAircraft, rememberAircraft } = useRememberedAircraft();
  const showNotice = useShowNotice();
  const clockSettings = { clock, baseTimeZone };
  const hasPilotFields = crewRole === 'flight' && !leg.isPositioning;
  const [timeDrafts, setTimeDrafts] = useState(() =>
    createLegTimeDrafts(leg, clockSettings, getStoredInstants(leg)),
  );
  const [log, setLog] = useState(() =>
    createLogDraft(fillInAircraft(leg, previousAircraft ?? rememberedAircraft[0], hasPilotFields)),
  );
  const [typedField, setTypedField] = useState<keyof LegErrors | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const allowLeave = useConfirmLeave(isEdited);

  const typedTimeField = LEG_TIME_FIELDS.find((field) => field === typedField) ?? null;
  const times = resolveLegTimes(timeDrafts, leg, clockSettings, typedTimeField);
  const { leg: editedLeg, errors } = parseLegDraft(leg, times, log, bounds ?? NO_BOUNDS);

  function changeClock(nextClock: RosterClock): void {
    const instants = getStoredInstants(leg);
    for (const field of LEG_TIME_FIELDS) instants[field] = times[field].epochMin;
    const nextDrafts = createLegTimeDrafts(leg, { clock: nextClock, baseTimeZone }, instants);
    // Text that is no time yet stays as typed.
    for (const field of LEG_TIME_FIELDS) {
      if (instants[field] === null) nextDrafts[field] = timeDrafts[field];
    }
    setTimeDrafts(nextDrafts);
    updateChoices({ clock: nextClock });
  }

  return {
    storedLeg: leg,
    editedLeg,
    canEditBlockTimes: bounds !== undefined,
    hasPilotFields,
    clockSettings,
    times,
    log,
    rememberedAircraft,
    setTypedField,
    changeClock,
    getError(field) {
      const errorCode = errors[field];
      const isUnfinished = errorCode === 'missingTime' || errorCode === 'invalidDuration';
      if (!errorCode || (isUnfinished && field === typedField)) return null;
      return LEG_LOG_STRINGS.errors[errorCode];
    },
    setTimeText(field, text) {
      setTimeDrafts((current) => ({ ...current, [field]: { ...EMPTY_TIME, text } }));
      setIsEdited(true);
    },
    updateLog(changes) {
      setLog((current) => ({ ...current, ...changes }));
      setIsEdited(true);
    },
    async submitLeg(store) {
      setTypedField(null);
      const finalTimes = resolveLegTimes(timeDrafts, leg, clockSettings, null);
      const parsed = parseLegDraft(leg, finalTimes, log, bounds ?? NO_BOUNDS);
      if (!parsed.leg || Object.keys(parsed.errors).length > 0) {
        showNotice({ message: COMMON_STRINGS.fixErrors });
        return false;
      }
      if (!(await store(parsed.leg))) return false;
      rememberAircraft(parsed.leg.log);
      allowLeave();
      return true;
    },
  };
}

function fillInAircraft(
  { log = {}, isPositioning }: Leg,
  aircraft: RememberedAircraft | undefined,
  hasPilotFields: boolean,
): LegLog {
  if (!aircraft || isPositioning || getAircraft(log)) return log;
  return { ...aircraft, role: hasPilotFields ? aircraft.role : undefined, ...log };
}
