import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import type { RuleInput } from '@/domain/rules/ruleSet';
import { createPendingOutcome, type PendingOutcome } from '@/hooks/calculatorOutcome';
import { type TimeFieldState, useTimeField } from '@/hooks/time/useTimeField';
import type { DutyInput } from '@/models/dutyInput';

type PrecedingInput = Pick<DutyInput, 'standby' | 'reserveStartUtc' | 'originalReportUtc'>;

/** The optional times before the report. A field is null while it does not apply. */
export interface PrecedingTimes {
  standbyStart: TimeFieldState | null;
  standbyEnd: TimeFieldState | null;
  reserveStart: TimeFieldState;
  originalReport: TimeFieldState | null;
  input: PrecedingInput;
  /** Set while one of them is unfinished or invalid. */
  pendingOutcome: PendingOutcome | null;
}

/** Each time is its last occurrence at or before the one that follows it. */
export function usePrecedingTimes(
  report: TimeFieldState,
  usesInput: (name: RuleInput) => boolean,
  draft?: PrecedingInput,
): PrecedingTimes {
  const shared = { timeZone: report.timeZone, end: report, dayOrigin: report };
  const reserveStart = useTimeField({ ...shared, initialUtc: draft?.reserveStartUtc });
  const originalReport = useTimeField({ ...shared, initialUtc: draft?.originalReportUtc });
  const standbyEnd = useTimeField({ ...shared, initialUtc: draft?.standby?.toUtc });
  const standbyStart = useTimeField({
    ...shared,
    end: standbyEnd.utc ? standbyEnd : report,
    initialUtc: draft?.standby?.fromUtc,
  });

  const fields = {
    reserveStart,
    standbyStart: usesInput('standby') ? standbyStart : null,
    standbyEnd: usesInput('standby') ? standbyEnd : null,
    // A duty that starts with a reserve has no report to delay.
    originalReport: usesInput('delay') && reserveStart.text === '' ? originalReport : null,
  };
  // Without its end, a standby is taken to last until the report.
  const fromUtc = fields.standbyStart?.utc;
  const toUtc = standbyEnd.utc ?? report.utc;
  const input = {
    standby: fromUtc && toUtc ? { fromUtc, toUtc } : undefined,
    reserveStartUtc: reserveStart.utc ?? undefined,
    originalReportUtc: fields.originalReport?.utc ?? undefined,
  };

  function getPendingOutcome(): PendingOutcome | null {
    const unfinishedField = Object.values(fields).find((field) => field?.text && !field.utc);
    if (unfinishedField) {
      return createPendingOutcome(unfinishedField.error, DUTY_FORM_STRINGS.precedingPrompt);
    }
    const lacksStart = fields.standbyEnd?.utc && !fromUtc;
    return lacksStart ? createPendingOutcome(null, DUTY_FORM_STRINGS.standbyStartPrompt) : null;
  }

  return { ...fields, input, pendingOutcome: getPendingOutcome() };
}
