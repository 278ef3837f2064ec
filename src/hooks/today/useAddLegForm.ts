import { useState } from 'react';
import { ADD_LEG_STRINGS, TODAY_ACTION_STRINGS } from '@/constants/strings/today';
import { MINUTES_PER_DAY } from '@/constants/time';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import { getDestination } from '@/domain/roster/entries';
import { formatDuration, isAmbiguousTime } from '@/domain/time/typedTime';
import { addLeg } from '@/domain/today/legChanges';
import { type DurationFieldState, useDurationField } from '@/hooks/time/useDurationField';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import type { Airport } from '@/models/airport';
import type { DutyEntry } from '@/models/roster';
import { useRosterAction } from './useRosterAction';

const MAX_BLOCK_MIN = MINUTES_PER_DAY;

export interface AddLegForm {
  origin: Airport | undefined;
  destination: Airport | undefined;
  blockTime: DurationFieldState;
  setOrigin(airport: Airport | undefined): void;
  setDestination(airport: Airport | undefined): void;
  /** Absent until the leg is complete. */
  submit?(): Promise<void>;
}

export function useAddLegForm(duty: DutyEntry): AddLegForm {
  const navigation = useAppNavigation();
  const runAction = useRosterAction();
  const [origin, setOrigin] = useState(() => findLastAirport(duty));
  const [destination, setDestination] = useState<Airport>();
  const field = useDurationField();
  const allowLeave = useConfirmLeave(destination !== undefined || field.text !== '');

  const typedMin = isAmbiguousTime(field.text) ? null : field.minutes;
  const isOutOfRange = typedMin !== null && (typedMin === 0 || typedMin > MAX_BLOCK_MIN);
  const blockTime = isOutOfRange
    ? { ...field, error: ADD_LEG_STRINGS.formatBlockTimeError(formatDuration(MAX_BLOCK_MIN)) }
    : field;
  const form = { origin, destination, blockTime, setOrigin, setDestination };
  if (!origin || !destination || typedMin === null || isOutOfRange) return form;

  return {
    ...form,
    async submit() {
      const isStored = await runAction(TODAY_ACTION_STRINGS.notices.legAdded, (nowMin) => ({
        save: [addLeg(duty, { origin, destination, blockMin: typedMin }, nowMin)],
      }));
      if (!isStored) return;
      allowLeave();
      navigation.popTo('Tabs', { screen: 'Home' });
    },
  };
}

function findLastAirport({ activities }: DutyEntry): Airport | undefined {
  const lastActivity = activities.at(-1);
  const airport = lastActivity && getDestination(lastActivity);
  return airport && !isPlaceholderAirport(airport) ? airport : undefined;
}
