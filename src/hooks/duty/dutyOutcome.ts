import { DUTY_ERROR_STRINGS, DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { addStoredStart } from '@/domain/duty/addStoredStart';
import type { AppendixEErrorCode } from '@/domain/duty/calculateAppendixELimit';
import {
  type CalculatorOutcome,
  createInvalidOutcome,
  createPendingOutcome,
  type PendingOutcome,
} from '@/hooks/calculatorOutcome';
import type { CutoffCalculation } from '@/models/calculationRecord';
import type { DutyInput } from '@/models/dutyInput';
import type { RosterEntry } from '@/models/roster';
import type { DutyForm } from './useDutyForm';

export type LimitOutcome = CalculatorOutcome<CutoffCalculation>;

/** A calculator whose result is a latest cut-off. */
export interface LimitForm extends DutyForm {
  outcome: LimitOutcome;
}

/** Calls `calculate` once the input is complete. An unread roster could hide an earlier cut-off. */
export function calculateLimitOutcome(
  { input, roster }: DutyForm,
  calculate: (input: DutyInput, entries: readonly RosterEntry[]) => LimitOutcome,
): LimitOutcome {
  if ('status' in input) return input;
  if (roster.status === 'loaded') {
    return calculate(addStoredStart(input, roster.entries), roster.entries);
  }
  const error = roster.status === 'failed' ? DUTY_ERROR_STRINGS.rosterUnread : null;
  return createPendingOutcome(error, DUTY_FORM_STRINGS.rosterLoading);
}

export function describeLimitError(errorCode: AppendixEErrorCode): PendingOutcome {
  return createInvalidOutcome(DUTY_ERROR_STRINGS[errorCode]);
}
