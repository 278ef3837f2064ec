import { DUTY_SUMMARY_STRINGS } from '@/constants/strings/dutySummary';
import { TODAY_ACTION_STRINGS as STRINGS } from '@/constants/strings/today';
import type { DutyResult } from '@/domain/roster/results';
import type { EpochMin } from '@/domain/time/instant';
import {
  callFromReserve,
  callFromStandby,
  endDuty,
  endInterruption,
  resumeInterruption,
  startInterruption,
} from '@/domain/today/dutyChanges';
import type { IndexedLeg } from '@/domain/today/dutyProgress';
import {
  delayRemainingLegs,
  dropLeg,
  recordOffBlock,
  recordOnBlock,
} from '@/domain/today/legChanges';
import { moveOffBlock } from '@/domain/today/moveLeg';
import { getEndMin, getStartMin } from '@/domain/today/spans';
import { useAdapters } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import { createId } from '@/services/createId';
import { toEntryReference } from '@/stores/roster/storedChange';
import { useCopyDutySummary } from './useCopyDutySummary';
import { useRosterAction } from './useRosterAction';

export interface DayAction {
  label: string;
  icon: DayActionIcon;
  onPress(): void;
}

type DayActionIcon =
  | 'airplane-landing'
  | 'airplane-takeoff'
  | 'bed-outline'
  | 'clock-plus-outline'
  | 'close'
  | 'content-copy'
  | 'flag-checkered'
  | 'format-list-checks'
  | 'pencil-outline'
  | 'phone-outline'
  | 'play-outline'
  | 'plus';

export interface EntryActions {
  openEntry: DayAction;
  edit: DayAction;
  stopTracking: DayAction;
}

export interface LegActions {
  recordOffBlock: DayAction;
  recordOnBlock: DayAction;
  /** Records the leg's expected off-block, or its expected on-block once it has left. */
  recordOnTime: DayAction;
  /** Brings back a leg that was assumed to have been flown. */
  markNotDeparted: DayAction;
}

export interface DutyActions extends EntryActions {
  addLeg: DayAction;
  copySummary: DayAction;
  endDuty: DayAction;
  startInterruption: DayAction;
  resumeInterruption: DayAction;
  endInterruption: DayAction;
  callFromReserve: DayAction;
  createDropLegAction(legIndex: number, legName: string): DayAction;
  createLegActions(indexedLeg: IndexedLeg): LegActions;
  delayLegs(delayMin: number): Promise<boolean>;
}

export function useEntryActions(entry: RosterEntry): EntryActions {
  const navigation = useAppNavigation();
  const runAction = useRosterAction();
  const reference = toEntryReference(entry);
  return {
    openEntry: {
      label: STRINGS.openEntry,
      icon: 'format-list-checks',
      onPress: () => navigation.navigate('RosterEntry', reference),
    },
    edit: {
      label: STRINGS.edit,
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('RosterEntryForm', { entry: reference }),
    },
    stopTracking: {
      label: STRINGS.stopTracking,
      icon: 'close',
      onPress: () => runAction(STRINGS.notices.removed, () => ({ remove: [reference] })),
    },
  };
}

export function useStandbyCall(entry: PeriodEntry): DayAction {
  const { clock } = useAdapters();
  const settings = useSettings();
  const runAction = useRosterAction();
  return {
    label: STRINGS.call,
    icon: 'phone-outline',
    onPress: () =>
      runAction(STRINGS.notices.called, (nowMin) => {
        const { standby, duty } = callFromStandby(entry, nowMin, createId(clock), settings);
        return { save: [standby, duty] };
      }),
  };
}

/** Each change applies to the stored `entry`, at the minute of the tap. */
export function useDutyActions(
  entry: DutyEntry,
  result: DutyResult,
  forecast: DutyEntry = entry,
): DutyActions {
  const navigation = useAppNavigation();
  const runAction = useRosterAction();
  const copyDutySummary = useCopyDutySummary();
  const { notices } = STRINGS;
  const { postFlightMin, startTimeZone } = result;

  const saveChange = (notice: string, change: (nowMin: EpochMin) => DutyEntry): Promise<boolean> =>
    runAction(notice, (nowMin) => ({ save: [change(nowMin)] }));

  function createAction(
    label: string,
    icon: DayActionIcon,
    notice: string,
    change: (nowMin: EpochMin) => DutyEntry,
  ): DayAction {
    return { label, icon, onPress: () => saveChange(notice, change) };
  }

  function createLegActions({ leg, legIndex }: IndexedLeg): LegActions {
    return {
      recordOffBlock: createAction(
        STRINGS.offBlock,
        'airplane-takeoff',
        notices.offBlock,
        (nowMin) => recordOffBlock(entry, legIndex, nowMin),
      ),
      recordOnBlock: createAction(STRINGS.onBlock, 'airplane-landing', notices.onBlock, (nowMin) =>
        recordOnBlock(entry, legIndex, nowMin),
      ),
      recordOnTime: leg.progress
        ? createAction(STRINGS.onBlockOnTime, 'airplane-landing', notices.onBlock, () =>
            recordOnBlock(entry, legIndex, getEndMin(leg)),
          )
        : createAction(STRINGS.offBlockOnTime, 'airplane-takeoff', notices.offBlock, () =>
            recordOffBlock(entry, legIndex, getStartMin(leg)),
          ),
      markNotDeparted: createAction(
        STRINGS.notDeparted,
        'clock-plus-outline',
        notices.delay,
        (nowMin) => moveOffBlock(entry, legIndex, nowMin, nowMin),
      ),
    };
  }

  return {
    ...useEntryActions(entry),
    createLegActions,
    addLeg: {
      label: STRINGS.addLeg,
      icon: 'plus',
      onPress: () => navigation.navigate('AddLeg', toEntryReference(entry)),
    },
    copySummary: {
      label: DUTY_SUMMARY_STRINGS.copy,
      icon: 'content-copy',
      onPress: () => copyDutySummary(forecast, result),
    },
    endDuty: createAction(STRINGS.endDuty, 'flag-checkered', notices.dutyEnded, (nowMin) =>
      endDuty(entry, nowMin, postFlightMin),
    ),
    startInterruption: createAction(
      STRINGS.startInterruption,
      'bed-outline',
      notices.interruptionStarted,
      (nowMin) => startInterruption(entry, nowMin, postFlightMin),
    ),
    resumeInterruption: createAction(
      STRINGS.resumeInterruption,
      'bed-outline',
      notices.interruptionStarted,
      (nowMin) => resumeInterruption(entry, nowMin),
    ),
    endInterruption: createAction(
      STRINGS.endInterruption,
      'play-outline',
      notices.interruptionEnded,
      (nowMin) => endInterruption(entry, nowMin),
    ),
    callFromReserve: createAction(STRINGS.call, 'phone-outline', notices.called, (nowMin) =>
      callFromReserve(entry, nowMin, startTimeZone),
    ),
    createDropLegAction: (legIndex, legName) =>
      createAction(STRINGS.formatDropLeg(legName), 'close', notices.legDropped, () =>
        dropLeg(entry, legIndex),
      ),
    delayLegs: (delayMin) =>
      saveChange(notices.delay, (nowMin) => delayRemainingLegs(entry, delayMin, nowMin)),
  };
}
