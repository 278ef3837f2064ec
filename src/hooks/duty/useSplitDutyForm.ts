import { useState } from 'react';
import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import {
  calculateSplitDuty,
  getBreakRangeMin,
  type SplitDutyErrorCode,
} from '@/domain/duty/calculateSplitDuty';
import { getSplitDutyRuleSet } from '@/domain/rules/ruleSets';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import {
  createInvalidOutcome,
  createPendingOutcome,
  createReadyOutcome,
} from '@/hooks/calculatorOutcome';
import { useSettings } from '@/hooks/settings/useSettings';
import { getDifferingTimeZone, useDependentZone } from '@/hooks/time/useDependentZone';
import type { EntryZone } from '@/hooks/time/useEntryZone';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import type { SplitDutyInput } from '@/models/dutyInput';
import type { AppSettings } from '@/models/settings';
import { calculateLimitOutcome, type LimitForm } from './dutyOutcome';
import { useDutyForm } from './useDutyForm';

type FieldName = 'report' | 'breakStart' | 'breakEnd' | 'cutoff';
type Fields = Record<FieldName, TimeFieldState>;

export interface SplitDutyForm extends LimitForm, Fields {
  breakZone: EntryZone;
  serviceType: SplitDutyInput['serviceType'];
  setServiceType(serviceType: SplitDutyInput['serviceType']): void;
}

export function useSplitDutyForm(draft?: SplitDutyInput): SplitDutyForm {
  const settings = useSettings();
  const remembered = useRememberedChoices('split', draft);
  const [{ serviceType }, updateRemembered] = remembered;
  const [isPerformed, setIsPerformed] = useState(draft?.lastCutoffUtc !== undefined);
  const ruleSet = getSplitDutyRuleSet(settings);
  const form = useDutyForm({ ruleSet, remembered, draft, isPerformed });
  const { report, zone } = form;
  const breakZone = useDependentZone(zone, draft?.breakTimeZone);
  const breakStart = useTimeField({
    timeZone: breakZone.entryTimeZone,
    initialUtc: draft?.breakStartUtc,
    start: report,
  });
  const breakEnd = useTimeField({
    timeZone: breakZone.entryTimeZone,
    initialUtc: draft?.breakEndUtc,
    start: breakStart,
    dayOrigin: report,
  });
  const cutoff = useTimeField({
    timeZone: form.cutoffZone.entryTimeZone,
    initialUtc: draft?.lastCutoffUtc,
    start: breakEnd,
    dayOrigin: report,
  });
  // The report's date depends on the final cut-off, which is resolved after it.
  if (isPerformed !== (cutoff.text !== '')) setIsPerformed(!isPerformed);

  const fields: Fields = { report, breakStart, breakEnd, cutoff };
  const outcome = calculateLimitOutcome(form, (input, entries) => {
    const { breakStartPrompt, breakEndPrompt, finalCutoffPrompt } = DUTY_FORM_STRINGS;
    if (!breakStart.utc) return createPendingOutcome(breakStart.error, breakStartPrompt);
    if (!breakEnd.utc) return createPendingOutcome(breakEnd.error, breakEndPrompt);
    if (!cutoff.utc && cutoff.text.trim()) {
      return createPendingOutcome(cutoff.error, finalCutoffPrompt);
    }
    const inputs: SplitDutyInput = {
      ...input,
      serviceType,
      breakStartUtc: breakStart.utc,
      breakEndUtc: breakEnd.utc,
      breakTimeZone: getDifferingTimeZone(breakZone, zone),
      lastCutoffUtc: cutoff.utc ?? undefined,
    };
    const result = calculateSplitDuty(inputs, settings, entries);
    if (result.ok) {
      return createReadyOutcome({ kind: 'split', inputs, outputs: result.value, settings });
    }
    const [fieldName, message] = describeError(result.errorCode, inputs, fields, settings);
    return { ...createInvalidOutcome(message), fieldName };
  });

  const withError = (name: FieldName): TimeFieldState =>
    outcome.status === 'invalid' && outcome.fieldName === name
      ? { ...fields[name], error: outcome.message }
      : fields[name];
  return {
    ...form,
    breakStart: withError('breakStart'),
    breakEnd: withError('breakEnd'),
    cutoff: withError('cutoff'),
    breakZone,
    serviceType,
    setServiceType: (value) => updateRemembered({ serviceType: value }),
    outcome,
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
