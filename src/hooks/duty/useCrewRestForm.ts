import { useState } from 'react';
import { CREW_REST_STRINGS } from '@/constants/strings/crewRest';
import { calculateCrewRest } from '@/domain/duty/calculateCrewRest';
import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { toMinutes } from '@/domain/time/duration';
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
import { POST_FLIGHT_RANGE_MIN } from '@/models/settings';

/** Lei 13.475, art. 17: two pilots more than a single crew. */
const DOUBLE_CREW_PILOT_COUNT = 4;
/** RBAC 117, B117.13(c)(2): a longer duty has higher rest minimums. */
const LONG_DUTY_THRESHOLD_MIN = toMinutes(16);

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

  const shortestDutyMin = PRE_FLIGHT_MIN + (flightTime.minutes ?? 0) + POST_FLIGHT_RANGE_MIN.min;
  const isDutyLengthKnown = shortestDutyMin > LONG_DUTY_THRESHOLD_MIN;
  const isDutyAbove16Hours = isMarkedAbove16Hours || isDutyLengthKnown;

  const form = {
    isDutyLengthKnown,
    setCrewType: (crewType: CrewRestInput['crewType']) =>
      updateChoices({
        crewType,
        crewCount: Math.max(choices.crewCount, crewType === 'double' ? DOUBLE_CREW_PILOT_COUNT : 0),
      }),
    zone,
    takeoff,
    flightTime,
    choices,
    updateChoices,
    setCrewCount: (crewCount: number) =>
      updateChoices({ crewCount, restGroupSize: Math.min(choices.restGroupSize, crewCount - 1) }),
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
