import { useState } from 'react';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { calculateRbac117Limit } from '@/domain/duty/calculateRbac117Limit';
import { toEpochMin } from '@/domain/time/instant';
import { countZonesBetween, isKnownTimeZone } from '@/domain/time/zone';
import { createPendingOutcome } from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import type { UpdateChoices } from '@/hooks/useRememberedChoices';
import type { Appendix, Rbac117Input } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';
import { isInternational, type LimitForm, useLimitForm } from './useLimitForm';

/** RBAC 117, 117.5(c): from this many zones on, a crew member stays acclimatised to the origin. */
const ACCLIMATISATION_ZONE_COUNT = 3;

export interface Rbac117Choices {
  choices: FormChoices['rbac117'] & { appendix: Appendix };
  updateChoices: UpdateChoices<FormChoices['rbac117']>;
}

export interface Rbac117Form extends LimitForm {
  /** The zone that selects Appendix B's row. Appendix C needs it to be near the local zone. */
  acclimatisationZone: string;
  setAcclimatisationZone(timeZone: string): void;
  /** True while the duty is too far from the base to assume either zone. There is no result then. */
  needsAcclimatisationZone: boolean;
}

export function usesAcclimatisation(appendix: Appendix): boolean {
  return appendix === 'B' || appendix === 'C';
}

function areFarApart(utc: string, zoneA: string, zoneB: string): boolean {
  return (
    [zoneA, zoneB].every(isKnownTimeZone) &&
    countZonesBetween(toEpochMin(utc), zoneA, zoneB) >= ACCLIMATISATION_ZONE_COUNT
  );
}

export function useRbac117Form(
  choices: Rbac117Choices['choices'],
  draft?: Rbac117Input,
): Rbac117Form {
  const { baseTimeZone } = useSettings();
  const [chosenZone, setAcclimatisationZone] = useState(draft?.acclimatisationTimeZone);
  // In the unknown state the last acclimatisation was elsewhere, most likely at the base.
  const getAcclimatisationZone = (localTimeZone: string): string =>
    chosenZone ?? (choices.acclimatised ? localTimeZone : baseTimeZone);

  const form = useLimitForm({
    kind: 'rbac117',
    draft,
    createInput(reportInput) {
      const input = { ...reportInput, ...choices, international: isInternational(choices) };
      const timeZone = getAcclimatisationZone(input.timeZone);
      if (choices.appendix === 'C') {
        const acclimatised =
          choices.acclimatised && !areFarApart(input.reportUtc, timeZone, input.timeZone);
        // Appendix C has no field for zones, so a count entered under another appendix is dropped.
        return { ...input, acclimatised, zonesCrossed: 0 };
      }
      return choices.appendix === 'B' && timeZone !== input.timeZone
        ? { ...input, acclimatisationTimeZone: timeZone }
        : input;
    },
    calculate: calculateRbac117Limit,
  });

  const { zone, report } = form;
  const needsAcclimatisationZone =
    usesAcclimatisation(choices.appendix) &&
    choices.acclimatised &&
    !chosenZone &&
    report.utc !== null &&
    areFarApart(report.utc, zone.localTimeZone, baseTimeZone);
  return {
    ...form,
    outcome: needsAcclimatisationZone
      ? createPendingOutcome(null, DUTY_FORM_STRINGS.acclimatisationPrompt)
      : form.outcome,
    acclimatisationZone: getAcclimatisationZone(zone.localTimeZone),
    setAcclimatisationZone,
    needsAcclimatisationZone,
  };
}
