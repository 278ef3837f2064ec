import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { UTC_TIME_ZONE } from '@/constants/time';
import { toEpochMin } from '@/domain/time/instant';
import { isKnownTimeZone } from '@/domain/time/zone';
import {
  createInvalidOutcome,
  createPendingOutcome,
  type PendingOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { type DurationFieldState, useDurationField } from '@/hooks/time/useDurationField';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import type { DutyInput } from '@/models/dutyInput';

type AcclimatisationInput = Pick<DutyInput, 'acclimatised' | 'acclimatisationTimeZone' | 'trip'>;

export interface AcclimatisationState {
  isAcclimatised: boolean;
  /** Also forgets the stated zone, which answered another question. */
  setIsAcclimatised(isAcclimatised: boolean): void;
  /** Undefined until the user states one. */
  statedTimeZone: string | undefined;
  setStatedTimeZone(timeZone: string): void;
  /** Far from the base, and until the user states a zone, the trip decides the state. */
  asksForTrip: boolean;
  tripStart: TimeFieldState;
  tripRest: DurationFieldState;
  input: AcclimatisationInput;
  pendingOutcome: PendingOutcome | null;
}

interface AcclimatisationOptions {
  report: TimeFieldState;
  localTimeZone: string;
  /** Whether no state can be assumed for a report in `localTimeZone`. */
  needsAnswer: boolean;
  draft?: AcclimatisationInput;
}

/** RBAC 117, 117.5. No answer is remembered, and none outlives a change of the report's zone. */
export function useAcclimatisation(options: AcclimatisationOptions): AcclimatisationState {
  const { report, localTimeZone, needsAnswer, draft } = options;
  const { baseTimeZone } = useSettings();
  const [isAcclimatised, setIsAcclimatised] = useState(draft?.acclimatised ?? true);
  const [statedTimeZone, setStatedTimeZone] = useState(draft?.acclimatisationTimeZone);
  const tripRest = useDurationField(draft?.trip?.restMin);
  const tripStart = useTimeField({
    timeZone: isKnownTimeZone(baseTimeZone) ? baseTimeZone : UTC_TIME_ZONE,
    initialUtc: draft?.trip?.startUtc,
    end: report,
    dayOrigin: report,
  });

  const [answeredTimeZone, setAnsweredTimeZone] = useState(localTimeZone);
  if (answeredTimeZone !== localTimeZone) {
    setAnsweredTimeZone(localTimeZone);
    setIsAcclimatised(true);
    setStatedTimeZone(undefined);
    tripRest.setText('');
    tripStart.clearEntry();
  }

  const asksForTrip = needsAnswer && !statedTimeZone;
  const trip =
    asksForTrip && tripStart.utc && tripRest.minutes !== null
      ? { startUtc: tripStart.utc, restMin: tripRest.minutes }
      : undefined;

  function getPendingOutcome(): PendingOutcome | null {
    if (!asksForTrip || !report.utc) return null;
    if (!trip) {
      return createPendingOutcome(tripStart.error ?? tripRest.error, DUTY_FORM_STRINGS.tripPrompt);
    }
    const tripMin = toEpochMin(report.utc) - toEpochMin(trip.startUtc);
    return trip.restMin < tripMin ? null : createInvalidOutcome(DUTY_ERROR_STRINGS.restExceedsTrip);
  }

  return {
    isAcclimatised,
    setIsAcclimatised(nextIsAcclimatised) {
      setIsAcclimatised(nextIsAcclimatised);
      setStatedTimeZone(undefined);
    },
    statedTimeZone,
    setStatedTimeZone,
    asksForTrip,
    tripStart,
    tripRest,
    input: { acclimatised: isAcclimatised, acclimatisationTimeZone: statedTimeZone, trip },
    pendingOutcome: getPendingOutcome(),
  };
}
