import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import {
  calculateSplitDuty,
  getBreakRangeMin,
  type SplitDutyErrorCode,
} from '@/domain/duty/calculateSplitDuty';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import {
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { useEntryZone } from '@/hooks/time/useEntryZone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import { type UpdateChoices, useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { SplitDutyInput } from '@/models/dutyInput';
import type { FormChoices } from '@/models/formChoices';
import type { AppSettings } from '@/models/settings';
import type { LimitForm } from './useLimitForm';

type FieldName = 'report' | 'breakStart' | 'breakEnd' | 'cutoff';
type Fields = Record<FieldName, TimeFieldState>;

export interface SplitDutyForm extends LimitForm, Fields {
  choices: FormChoices['split'];
  updateChoices: UpdateChoices<FormChoices['split']>;
}

export function useSplitDutyForm(draft?: SplitDutyInput): SplitDutyForm {
  const settings = useSettings();
  const [choices, updateChoices] = useRememberedChoices('split', draft);
  const [zonesCrossed, setZonesCrossed] = useState(draft?.zonesCrossed ?? 0);
  const zone = useEntryZone(draft?.timeZone);
  const timeZone = zone.entryTimeZone;
  const [hasCutoff, setHasCutoff] = useState(false);
  const report = useTimeField({
    timeZone,
    initialUtc: draft?.reportUtc,
    occurrence: hasCutoff ? 'past' : 'nearest',
  });
  const breakStart = useTimeField({ timeZone, initialUtc: draft?.breakStartUtc, start: report });
  const breakEnd = useTimeField({
    timeZone,
    initialUtc: draft?.breakEndUtc,
    start: breakStart,
    dayOrigin: report,
  });
  const cutoff = useTimeField({
    timeZone,
    initialUtc: draft?.lastCutoffUtc,
    start: breakEnd,
    dayOrigin: report,
  });
  // The report's date depends on this field, which is resolved after it.
  if (hasCutoff !== (cutoff.text !== '')) setHasCutoff(!hasCutoff);
  const fields = { report, breakStart, breakEnd, cutoff };
  const form = { ...fields, zone, choices, updateChoices, zonesCrossed, setZonesCrossed };

  function createPendingForm(field: TimeFieldState, prompt: string): SplitDutyForm {
    return { ...form, outcome: createPendingOutcome(field.error, prompt) };
  }
  if (!report.utc) return createPendingForm(report, DUTY_FORM_STRINGS.reportPrompt);
  if (!breakStart.utc) return createPendingForm(breakStart, DUTY_FORM_STRINGS.breakStartPrompt);
  if (!breakEnd.utc) return createPendingForm(breakEnd, DUTY_FORM_STRINGS.breakEndPrompt);
  if (!cutoff.utc && cutoff.text.trim()) {
    return createPendingForm(cutoff, DUTY_FORM_STRINGS.finalCutoffPrompt);
  }

  const inputs: SplitDutyInput = {
    ...choices,
    zonesCrossed,
    timeZone: zone.localTimeZone,
    reportUtc: report.utc,
    breakStartUtc: breakStart.utc,
    breakEndUtc: breakEnd.utc,
    lastCutoffUtc: cutoff.utc ?? undefined,
  };
  const result = calculateSplitDuty(inputs, settings);
  if (result.ok) {
    const outputs = result.value;
    return { ...form, outcome: createReadyOutcome({ kind: 'split', inputs, outputs, settings }) };
  }
  const [fieldName, error] = describeError(result.errorCode, inputs, fields, settings);
  return {
    ...form,
    [fieldName]: { ...fields[fieldName], error },
    outcome: createInvalidOutcome(error),
  };
}

/** Returns the field to outline, and a message that names it and the bound it crossed. */
function describeError(
  errorCode: SplitDutyErrorCode,
  inputs: SplitDutyInput,
  fields: Fields,
  settings: AppSettings,
): [FieldName, string] {
  const { formatNotAfter, reportBound, breakStartBound, breakEndBound } = DUTY_ERROR_STRINGS;
  const breakText = formatDuration(
    toEpochMin(inputs.breakEndUtc) - toEpochMin(inputs.breakStartUtc),
  );
  const { min, max } = getBreakRangeMin(settings);
  switch (errorCode) {
    case 'breakStartNotAfterReport':
      return [
        'breakStart',
        formatNotAfter(DUTY_FORM_STRINGS.breakStart, reportBound, fields.report.text),
      ];
    case 'breakEndNotAfterStart':
      return [
        'breakEnd',
        formatNotAfter(DUTY_FORM_STRINGS.breakEnd, breakStartBound, fields.breakStart.text),
      ];
    case 'cutoffNotAfterBreak':
      return [
        'cutoff',
        formatNotAfter(DUTY_FORM_STRINGS.finalCutoff, breakEndBound, fields.breakEnd.text),
      ];
    case 'breakTooShort':
      return ['breakEnd', DUTY_ERROR_STRINGS.formatBreakTooShort(breakText, formatDuration(min))];
    case 'breakTooLong':
      return ['breakEnd', DUTY_ERROR_STRINGS.formatBreakTooLong(breakText, formatDuration(max))];
    case 'spanTooLong':
      return [inputs.lastCutoffUtc ? 'cutoff' : 'breakEnd', DUTY_ERROR_STRINGS.spanTooLong];
    default:
      return ['report', DUTY_ERROR_STRINGS[errorCode]];
  }
}
