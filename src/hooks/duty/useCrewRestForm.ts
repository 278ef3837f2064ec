import { useState } from 'react';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import {
  calculateCrewRest,
  impliesDutyAbove16Hours,
  PILOT_COUNTS,
} from '@/domain/duty/calculateCrewRest';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { type DurationFieldState, useDurationField } from '@/hooks/time/useDurationField';
import { type EntryZone, useEntryZone } from '@/hooks/time/useEntryZone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { CrewRestInput } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';

export interface CrewRestForm {
  zone: EntryZone;
  takeoff: TimeFieldState;
  flightTime: DurationFieldState;
  choices: FormChoices['rest'];
  updateChoices: UpdateChoices<FormChoices['rest']>;
  setCrewCount(crewCount: number): void;
  setCrewType(crewType: CrewRestInput['crewType']): void;
  isDutyAbove16Hours: boolean;
  /** Whether the flight alone takes the duty above 16 h. */
  isDutyLengthKnown: boolean;
  setIsDutyAbove16Hours(isDutyAbove16Hours: boolean): void;
  outcome: CalculatorOutcome;
}

export function useCrewRestForm(draft?: CrewRestInput): CrewRestForm {
  const settings = useSettings();
  const [choices, updateChoices] = useRememberedChoices('rest', draft);
  const [isMarkedAbove16Hours, setIsDutyAbove16Hours] = useState(
    draft?.isDutyAbove16Hours ?? false,
  );
  const zone = useEntryZone(draft?.timeZone);
  const flightTime = useDurationField(draft?.flightMin);
  const takeoff = useTimeField({
    timeZone: zone.entryTimeZone,
    initialUtc: draft?.takeoffUtc,
    occurrence: 'nearest',
  });

  const isDutyLengthKnown = impliesDutyAbove16Hours(flightTime.minutes ?? 0);
  const isDutyAbove16Hours = isMarkedAbove16Hours || isDutyLengthKnown;

  function getCountChoices(crewCount: number): Partial<FormChoices['rest']> {
    return { crewCount, restGroupSize: Math.min(choices.restGroupSize, crewCount - 1) };
  }

  /** A count of pilots follows the crew type. A larger one, as of a cabin crew, stays. */
  function setCrewType(crewType: CrewRestInput['crewType']): void {
    const isPilotCount = choices.crewCount <= PILOT_COUNTS[choices.crewType];
    const crewCount = isPilotCount ? PILOT_COUNTS[crewType] : choices.crewCount;
    updateChoices({ crewType, ...getCountChoices(crewCount) });
  }

  const form = {
    isDutyLengthKnown,
    setCrewType,
    zone,
    takeoff,
    flightTime,
    choices,
    updateChoices,
    setCrewCount: (crewCount: number) => updateChoices(getCountChoices(crewCount)),
    isDutyAbove16Hours,
    setIsDutyAbove16Hours,
  };
  if (!takeoff.utc) {
    return {
      ...form,
      outcome: createPendingOutcome(takeoff.error, CREW_REST_STRINGS.takeoffPrompt),
    };
  }
  if (flightTime.minutes === null) {
    return {
      ...form,
      outcome: createPendingOutcome(flightTime.error, CREW_REST_STRINGS.flightTimePrompt),
    };
  }

  const inputs: CrewRestInput = {
    ...choices,
    isDutyAbove16Hours,
    takeoffUtc: takeoff.utc,
    timeZone: zone.localTimeZone,
    flightMin: flightTime.minutes,
  };
  const result = calculateCrewRest(inputs, settings);
  if (!result.ok) {
    const error = CREW_REST_STRINGS.errors[result.errorCode];
    return { ...form, flightTime: { ...flightTime, error }, outcome: createInvalidOutcome(error) };
  }
  const outputs = result.value;
  return { ...form, outcome: createReadyOutcome({ kind: 'rest', inputs, outputs, settings }) };
}
